import { useRouter } from 'expo-router';

import type { EventId } from '../../constants/eclipses';
import { NEARBY_RADIUS_KM } from '../../constants/weather';
import { joinDetails } from '../../services/i18n/formatter';
import {
  MIN_IMPROVEMENT_PCT,
  selectClearerSpots,
  type ForecastSpot,
} from '../../services/weather/clearerNearby';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { WeatherBasisNote } from './WeatherBasisNote';

interface Props {
  eventId: EventId;
  /** Forecast cloud at the selected place. */
  cloudPct: number;
  spots: ForecastSpot[];
}

/** Renders nothing when there is no spot to compare, or too little cloud to improve on. */
export function ClearerNearbyCard({ eventId, cloudPct, spots }: Props) {
  const {
    t,
    formatPlaceName,
    formatCountry,
    formatDisplacement,
    formatDistance,
    formatExtent,
    formatPercent,
  } = useFormatter();
  const router = useRouter();
  const openSpot = useOpenSpot();
  if (spots.length === 0 || cloudPct < MIN_IMPROVEMENT_PCT) return null;
  const clearerSpots = selectClearerSpots(spots, cloudPct);
  const radius = formatDistance(NEARBY_RADIUS_KM);

  if (clearerSpots.length === 0) {
    return (
      <Card testID="clearer-nearby">
        <CardHeading
          title={t('forecast.nearby.noneTitle')}
          subtitle={t('forecast.nearby.noneBody', { radius })}
        />
        <Button
          variant="secondary"
          label={t('forecast.nearby.allSpots')}
          onPress={() => router.navigate('/spots')}
        />
      </Card>
    );
  }
  return (
    <Card testID="clearer-nearby">
      <CardHeading
        title={t('forecast.nearby.title')}
        subtitle={t('forecast.nearby.subtitle', { radius })}
      />
      <Column>
        {clearerSpots.map(({ observation: { place, circumstances }, outlook, ...spot }) => (
          <ListRow
            key={place.key}
            title={formatPlaceName(place)}
            detail={joinDetails(
              formatCountry(place.countryCode),
              formatDisplacement(spot.distanceKm, spot.bearingDeg),
              formatExtent(circumstances),
            )}
            trailing={
              <Text variant="figure" color="positive">
                {formatPercent(outlook.cloudPct)}
              </Text>
            }
            onPress={() => openSpot(eventId, place)}
          />
        ))}
      </Column>
      <WeatherBasisNote eventId={eventId} outlooks={clearerSpots.map(({ outlook }) => outlook)} />
    </Card>
  );
}
