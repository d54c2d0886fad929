import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Circumstances } from '../../services/eclipse';
import { useClockValue } from '../root/useClockValue';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CountdownDigits } from './CountdownDigits';
import { PassedCard } from './PassedCard';
import { useCountdownTarget } from './useCountdown';

export function Countdown({ circumstances }: { circumstances: Circumstances }) {
  const { t } = useTranslation();
  const target = useCountdownTarget(circumstances);
  const hasStarted = useClockValue(
    (nowMs) => circumstances.c1 !== null && nowMs >= circumstances.c1,
  );
  if (target === 'notVisible') return null;
  if (target === 'passed') return <PassedCard eventId={circumstances.eventId} />;
  return (
    <Column>
      <Text variant="caption" color="muted">
        {t(`eclipse.countdownTo.${target.id}`)}
      </Text>
      <CountdownDigits targetMs={target.timeMs} />
      {hasStarted && (
        <Text variant="bodyStrong" color="accent" style={styles.glassesRule}>
          {t('safety.summary.glasses.title')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  glassesRule: { marginTop: SPACING.sm },
});
