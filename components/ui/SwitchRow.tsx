import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { THEMES } from '../../constants/theme';
import { ListRow } from './ListRow';
import { useColors } from './theme';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          style={styles.control}
          trackColor={{ false: THEMES.daylight.muted, true: colors.accent }}
          thumbColor={THEMES.daylight.card}
          // react-native-web ignores thumbColor while the switch is on.
          {...{ activeThumbColor: THEMES.daylight.card }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, Switch defaults to `alignSelf: 'flex-start'`.
  control: { alignSelf: 'center' },
});
