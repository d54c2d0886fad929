import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { padTwoDigits } from '../../services/i18n/timeFormats';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { useRemainingTime } from './useCountdown';

function CountdownUnit({ value, label }: { value: string; label: string }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column style={styles.unit}>
      <Text variant="figureLarge" style={isNarrow && styles.narrowDigits}>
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
  // Keeps four groups of digits apart at 320 pt with the largest text size.
  narrowDigits: { fontSize: 30, lineHeight: 36 },
});
