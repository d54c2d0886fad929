import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';

import { useComparison } from '../../components/compare/useComparison';
import { useSelection } from '../../components/plans/useSelection';
import { useFormatter } from '../../components/root/LocaleProvider';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TwilightBackdrop } from '../../components/ui/TwilightBackdrop';
import { CloudHistoryCard } from '../../components/weather/CloudHistoryCard';
import { ComparisonCloudCard } from '../../components/weather/ComparisonCloudCard';
import { ForecastSections } from '../../components/weather/ForecastSections';
import { ForecastStatusNotice } from '../../components/weather/ForecastStatusNotice';
import { HistoryHero } from '../../components/weather/HistoryHero';
import { HistoryLimitsCard } from '../../components/weather/HistoryLimitsCard';
import { PathCloudCard } from '../../components/weather/PathCloudCard';
import { useWeather } from '../../components/weather/useWeather';
import { joinDetails } from '../../services/i18n/formatter';
import { listForecastSpots, listNearbySpots } from '../../services/weather/clearerNearby';

export default function WeatherRoute() {
  const { t, formatPlaceName, formatEventDate } = useFormatter();
  const router = useRouter();
  const observation = useSelection();
  const { eventId, place, circumstances } = observation;
  const comparedPlaces = useComparison(eventId).places;
  const nearbySpots = useMemo(() => listNearbySpots(observation), [observation]);
  const places = useMemo(
    () => [place, ...comparedPlaces, ...nearbySpots.map((spot) => spot.observation.place)],
    [place, comparedPlaces, nearbySpots],
  );
  const weather = useWeather(eventId, places, { includesModels: true });
  const outlook = weather.outlooks.get(place.key);
  const placeName = formatPlaceName(place);
  const statusNotice = <ForecastStatusNotice observation={observation} weather={weather} />;
  const comparisonCard = (
    <ComparisonCloudCard
      observation={observation}
      comparedPlaces={comparedPlaces}
      outlooks={weather.outlooks}
    />
  );
  const header = (
    <ScreenHeader
      title={t('common.tabs.weather')}
      subtitle={joinDetails(placeName, formatEventDate(eventId, 'long'))}
      trailing={
        <IconButton
          icon={Search}
          label={t('home.changePlace', { place: placeName })}
          onPress={() => router.navigate('/search')}
        />
      }
    />
  );
  return (
    <Screen backdrop={<TwilightBackdrop />} header={header} testID="weather-screen">
      {outlook?.basis === 'forecast' && circumstances.status !== 'none' ? (
        <>
          <ForecastSections
            observation={observation}
            circumstances={circumstances}
            outlook={outlook}
            nearbySpots={listForecastSpots(nearbySpots, weather.outlooks)}
            statusNotice={statusNotice}
          />
          {comparisonCard}
          <CloudHistoryCard observation={observation} />
        </>
      ) : (
        <>
          <HistoryHero observation={observation} />
          {statusNotice}
          <CloudHistoryCard observation={observation} />
          {comparisonCard}
          <PathCloudCard observation={observation} />
          <HistoryLimitsCard />
        </>
      )}
    </Screen>
  );
}
