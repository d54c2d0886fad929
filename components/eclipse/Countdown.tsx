import { useTranslation } from 'react-i18next';

import type { Circumstances } from '../../services/eclipse';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CountdownDigits } from './CountdownDigits';
import { PassedCard } from './PassedCard';
import { useCountdownTarget } from './useCountdown';

export function Countdown({ circumstances }: { circumstances: Circumstances }) {
  const { t } = useTranslation();
  const target = useCountdownTarget(circumstances);
  if (target === 'notVisible') return null;
  if (target === 'passed') return <PassedCard eventId={circumstances.eventId} />;
  return (
    <Column>
      <Text variant="caption" color="muted">
        {t(`eclipse.countdownTo.${target.id}`)}
      </Text>
      <CountdownDigits targetMs={target.timeMs} />
    </Column>
  );
}
