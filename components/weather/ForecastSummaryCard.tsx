import { useMemo } from 'react';

import type { Observation } from '../../services/places/observation';
import { getCloudVerdict } from '../../services/weather/conditions';
import { getForecastConfidence } from '../../services/weather/confidence';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { CardHeading } from './CardHeading';
import { ForecastAdvice } from './ForecastAdvice';
import { ForecastStats } from './ForecastStats';
import { ForecastStatusNotice } from './ForecastStatusNotice';
import { UncertaintyBadge } from './UncertaintyBadge';
import { useWeather } from './useWeather';
import { WeatherBasisNote } from './WeatherBasisNote';

/** The forecast at maximum, or why there is none. Renders nothing for a past or unseen eclipse. */
export function ForecastSummaryCard({ observation }: { observation: Observation }) {
  const { t, formatTime } = useFormatter();
  const { eventId, place, circumstances, utcOffsetMin } = observation;
  const places = useMemo(() => [place], [place]);
  const weather = useWeather(eventId, places);
  const outlook = weather.outlooks.get(place.key);
  if (circumstances.status === 'none' || weather.getStatus(observation) === 'closed') return null;
  const { max } = circumstances;
  return (
    <>
      <ForecastStatusNotice observation={observation} weather={weather} />
      {outlook?.basis === 'forecast' && (
        <>
          <Card testID="forecast-summary">
            <CardHeading
              title={t(`forecast.verdict.${getCloudVerdict(outlook, max)}`)}
              subtitle={t('forecast.atMaximum', { time: formatTime(max, utcOffsetMin) })}
            />
            <UncertaintyBadge confidence={getForecastConfidence(outlook.forecast, max)} />
            <ForecastStats outlook={outlook} maxMs={max} />
            <WeatherBasisNote eventId={eventId} outlooks={[outlook]} />
          </Card>
          <ForecastAdvice outlook={outlook} circumstances={circumstances} />
        </>
      )}
    </>
  );
}
