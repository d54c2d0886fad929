import { useRef, useState } from 'react';

import { MAX_SPOT_NAME_LENGTH, MAX_SPOT_NOTE_LENGTH } from '../../constants/limits';
import { countCharacters, spotTextSchema, type SpotText } from '../../database/savedSpots';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  title: string;
  observation: Observation;
  initialText: SpotText;
  /** Called at most once, with valid and trimmed text. */
  onSubmit: (text: SpotText) => void;
  onClose: () => void;
}

/** The name and note of a spot. It asks before closing with unsaved text. */
export function SpotFormSheet({ title, observation, initialText, onSubmit, onClose }: Props) {
  const { t, formatVerdict, formatCoordinates } = useFormatter();
  const [text, setText] = useState(initialText);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSubmitted = useRef(false);

  function submitForm(): void {
    setHasTriedToSubmit(true);
    const result = spotTextSchema.safeParse(text);
    if (!result.success || isSubmitted.current) return;
    isSubmitted.current = true;
    onClose();
    onSubmit(result.data);
  }

  function requestClose(): void {
    if (text.name === initialText.name && text.note === initialText.note) onClose();
    else setIsConfirmingDiscard(true);
  }

  function getFieldError(field: keyof SpotText, maxLength: number): string | undefined {
    const issue = spotTextSchema.shape[field].safeParse(text[field]).error?.issues[0];
    if (!issue) return undefined;
    if (issue.code !== 'too_small') return t('savedSpots.form.tooLong', { max: maxLength });
    return hasTriedToSubmit ? t('savedSpots.form.nameRequired') : undefined;
  }

  function getFieldProps(field: keyof SpotText, maxLength: number) {
    return {
      label: t(`savedSpots.form.${field}`),
      value: text[field],
      hint: `${countCharacters(text[field])}/${maxLength}`,
      error: getFieldError(field, maxLength),
      onChangeText: (value: string) => setText((current) => ({ ...current, [field]: value })),
    };
  }

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet title={t('savedSpots.discard.title')} onClose={keepEditing}>
        <Text color="muted">{t('savedSpots.discard.body')}</Text>
        <Button label={t('savedSpots.discard.keep')} onPress={keepEditing} />
        <Button variant="danger" label={t('savedSpots.discard.confirm')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={requestClose}>
      <Text variant="caption" color="muted">
        {joinDetails(
          formatVerdict(observation.circumstances),
          formatCoordinates(observation.place),
        )}
      </Text>
      <TextField
        {...getFieldProps('name', MAX_SPOT_NAME_LENGTH)}
        selectTextOnFocus={text.name === initialText.name}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <TextField
        {...getFieldProps('note', MAX_SPOT_NOTE_LENGTH)}
        multiline
        placeholder={t('savedSpots.form.notePlaceholder')}
      />
      <Button label={t('savedSpots.form.submit')} onPress={submitForm} />
    </Sheet>
  );
}
