import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { padTwoDigits } from '../../services/i18n/timeFormats';
import { useRemainingTime } from '../eclipse/useCountdown';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Four groups of digits must stay apart on a 320 pt screen. */
const MAX_DIGIT_SCALE = 1.1;

function CountdownUnit({ value, label }: { value: string; label: string }) {
  return (
    <Column style={styles.unit}>
      <Text variant="figureLarge" maxFontSizeMultiplier={MAX_DIGIT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

export function CountdownDigits({ targetMs }: { targetMs: number }) {
  const { t } = useTranslation();
  const { days, hours, minutes, seconds } = useRemainingTime(targetMs);
  return (
    <Row accessible role="timer" gap="sm" testID="countdown">
      {days > 0 && (
        <CountdownUnit value={String(days)} label={t('eclipse.unit.days', { count: days })} />
      )}
      <CountdownUnit
        value={padTwoDigits(hours)}
        label={t('eclipse.unit.hours', { count: hours })}
      />
      <CountdownUnit value={padTwoDigits(minutes)} label={t('eclipse.unit.minutes')} />
      <CountdownUnit value={padTwoDigits(seconds)} label={t('eclipse.unit.seconds')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1, maxWidth: 96 },
});
