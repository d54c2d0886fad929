import { useSelection } from '../../components/plans/useSelection';
import { AfterFirstPaint } from '../../components/ui/AfterFirstPaint';
import { Screen } from '../../components/ui/Screen';
import { TwilightBackdrop } from '../../components/ui/TwilightBackdrop';
import { CloudHistoryCard } from '../../components/weather/CloudHistoryCard';
import { ComparisonCloudCard } from '../../components/weather/ComparisonCloudCard';
import { ForecastSections } from '../../components/weather/ForecastSections';
import { ForecastStatusNotice } from '../../components/weather/ForecastStatusNotice';
import { HistoryHero } from '../../components/weather/HistoryHero';
import { HistoryLimitsCard } from '../../components/weather/HistoryLimitsCard';
import { PathCloudCard } from '../../components/weather/PathCloudCard';
import { useSelectionWeather } from '../../components/weather/useSelectionWeather';
import { WeatherHeader } from '../../components/weather/WeatherHeader';

export default function WeatherRoute() {
  const observation = useSelection();
  const { place, circumstances } = observation;
  const { weather, comparedPlaces, nearbySpots } = useSelectionWeather(observation);
  const outlook = weather.outlooks.get(place.key);
  const hasForecast = outlook?.basis === 'forecast' && circumstances.status !== 'none';
  const statusNotice = <ForecastStatusNotice observation={observation} weather={weather} />;
  const comparisonCard = (
    <ComparisonCloudCard
      observation={observation}
      comparedPlaces={comparedPlaces}
      outlooks={weather.outlooks}
    />
  );
  return (
    <Screen backdrop={<TwilightBackdrop />} testID="weather-screen">
      <WeatherHeader
        observation={observation}
        isUpdating={hasForecast && weather.refresh.isFetching}
      />
      {hasForecast ? (
        <>
          <ForecastSections
            observation={observation}
            circumstances={circumstances}
            outlook={outlook}
            nearbySpots={nearbySpots}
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
          <AfterFirstPaint>
            <PathCloudCard observation={observation} />
            <HistoryLimitsCard />
          </AfterFirstPaint>
        </>
      )}
    </Screen>
  );
}
