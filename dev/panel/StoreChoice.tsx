import { useStore, type StoreApi } from 'zustand';

import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';

interface Props<State, Field extends keyof State & string> {
  store: StoreApi<State>;
  field: Field;
  values: readonly State[Field][];
}

/** A row of chips that sets one field of a stand-in's store. */
export function StoreChoice<State, Field extends keyof State & string>({
  store,
  field,
  values,
}: Props<State, Field>) {
  const selectedValue = useStore(store, (state) => state[field]);
  return (
    <Column>
      <Text variant="caption" color="muted">
        {field}
      </Text>
      <Row isWrapping gap="xs" role="radiogroup" aria-label={field}>
        {values.map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={String(value)}
            isSelected={value === selectedValue}
            onPress={() => store.setState((state) => ({ ...state, [field]: value }))}
          />
        ))}
      </Row>
    </Column>
  );
}
