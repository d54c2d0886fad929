import type { EventId } from '../../constants/eclipses';
import { getNextEventId } from '../../services/eclipse';
import { useDatabase } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useClockValue } from '../root/useClockValue';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function PassedCard({ eventId }: { eventId: EventId }) {
  const { t, formatEventDate } = useFormatter();
  const { settings } = useDatabase();
  const nextEventId = useClockValue((nowMs) => getNextEventId(eventId, nowMs));
  return (
    <Card title={t('eclipse.passed')}>
      <Text color="muted">
        {t(nextEventId ? 'home.nextEclipse' : 'home.lookBack', {
          date: formatEventDate(nextEventId ?? eventId, 'long'),
        })}
      </Text>
      {nextEventId && (
        <Button
          label={t('home.planNext')}
          onPress={() => settings.update({ eventOverride: nextEventId })}
        />
      )}
    </Card>
  );
}
