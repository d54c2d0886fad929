import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { getCloudHistory } from '../../services/climate/cloudHistory';
import { getDistanceKm } from '../../services/geo/sphere';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { MonthlyCloudChart } from './MonthlyCloudChart';

export function CloudHistoryCard({ observation }: { observation: Observation }) {
  const { t, formatPlaceName, formatDistance } = useFormatter();
  const { eventId, place } = observation;
  const history = getCloudHistory(place);
  if (!history) {
    return (
      <Notice
        tone="info"
        icon={CloudAlert}
        title={t('cloudHistory.missing.title')}
        body={t('cloudHistory.missing.body')}
      />
    );
  }
  const { monthlyPct, sourceTown } = history;
  return (
    <Card testID="cloud-history">
      <CardHeading
        title={t('cloudHistory.year.title')}
        subtitle={t('cloudHistory.year.subtitle')}
      />
      <MonthlyCloudChart eventId={eventId} monthlyPct={monthlyPct} />
      {sourceTown && (
        <Text variant="footnote" color="muted">
          {t('cloudHistory.year.sourceTown', {
            town: formatPlaceName(sourceTown),
            distance: formatDistance(getDistanceKm(place, sourceTown)),
          })}
        </Text>
      )}
    </Card>
  );
}
