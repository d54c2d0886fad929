import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { MAX_COMPARISON_SIZE } from '../../constants/limits';
import type { Place } from '../../database/place';
import { findComparedPlace } from '../../services/compare/comparison';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { getWeatherSortKey, type CloudOutlooks } from '../../services/weather/cloudOutlook';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { CardHeading } from './CardHeading';
import { CloudBarRow } from './CloudBarRow';
import { WeatherBasisNote } from './WeatherBasisNote';

interface Props {
  observation: Observation;
  comparedPlaces: Place[];
  outlooks: CloudOutlooks;
}

/** The selected place beside the comparison set, clearest first. */
export function ComparisonCloudCard({ observation, comparedPlaces, outlooks }: Props) {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
  const router = useRouter();
  const openSpot = useOpenSpot();
  const { eventId } = observation;
  const selectedPlace = findComparedPlace(comparedPlaces, observation.place) ?? observation.place;
  const rows = [...new Set([selectedPlace, ...comparedPlaces])]
    .map((place) => ({ place, outlook: outlooks.get(place.key)! }))
    .sort((first, second) => getWeatherSortKey(second.outlook) - getWeatherSortKey(first.outlook));
  const hasForecast = rows.some(({ outlook }) => outlook.basis === 'forecast');
  const hasOtherPlaces = rows.length > 1;
  const month = formatEventDate(eventId, 'month');
  return (
    <Card testID="weather-comparison">
      <CardHeading
        title={t('weather.comparison.title')}
        subtitle={t(hasOtherPlaces ? 'weather.comparison.subtitle' : 'weather.comparison.empty')}
      />
      {hasOtherPlaces && (
        <>
          <Column gap="sm">
            {rows.map(({ place, outlook }) => (
              <CloudBarRow
                key={place.key}
                label={formatPlaceName(place)}
                detail={joinDetails(
                  place === selectedPlace && t('spots.selectedPlace'),
                  hasForecast &&
                    outlook.basis === 'history' &&
                    t('weather.comparison.average', { month }),
                )}
                cloudPct={outlook.cloudPct}
                isHighlighted={place === selectedPlace}
                onPress={() => openSpot(eventId, place)}
              />
            ))}
          </Column>
          <WeatherBasisNote eventId={eventId} outlooks={rows.map(({ outlook }) => outlook)} />
        </>
      )}
      {comparedPlaces.length < MAX_COMPARISON_SIZE && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('compare.add')}
          onPress={() =>
            router.push({ pathname: '/search', params: { purpose: 'compare', event: eventId } })
          }
        />
      )}
    </Card>
  );
}
