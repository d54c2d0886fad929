import { useMemo } from 'react';

import { NO_VALUE } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import type { CloudOutlook } from '../../services/weather/cloudOutlook';
import { useFormatter } from '../root/LocaleProvider';
import { useHasPainted } from '../ui/AfterFirstPaint';
import { Card } from '../ui/Card';
import { StatGrid } from '../ui/StatGrid';
import { useCloudOutlooks } from '../weather/useCloudOutlooks';
import { WeatherBasisNote } from '../weather/WeatherBasisNote';

/** Undefined on the first render, so that the first paint loads no town or cloud table. */
function useDeferredOutlook({ eventId, place }: Observation): CloudOutlook | undefined {
  const hasPainted = useHasPainted();
  const places = useMemo(() => (hasPainted ? [place] : []), [hasPainted, place]);
  return useCloudOutlooks(eventId, places).get(place.key);
}

/** Duration, the Sun's position and cloud, with the age and credit of a forecast. */
export function ObservationStats({ observation }: { observation: Observation }) {
  const {
    t,
    formatDuration,
    formatSunAltitude,
    formatAzimuth,
    formatOptionalPercent,
    formatEventDate,
  } = useFormatter();
  const outlook = useDeferredOutlook(observation);
  const { basis = 'unknown', cloudPct = null } = outlook ?? {};
  const { eventId, circumstances } = observation;
  const { durationS, isSunUpAtMax, sunAzMaxDeg } = circumstances;
  const stats = [
    {
      value: durationS === null ? NO_VALUE : formatDuration(durationS),
      label: t('eclipse.totality'),
      testID: 'stat-duration',
    },
    {
      value: formatSunAltitude(circumstances),
      label: t(isSunUpAtMax ? 'eclipse.sunAltitude' : 'eclipse.belowHorizon'),
      testID: 'stat-altitude',
    },
    { value: formatAzimuth(sunAzMaxDeg), label: t('eclipse.azimuth'), testID: 'stat-azimuth' },
    {
      value: formatOptionalPercent(cloudPct),
      label: t(`weather.stat.${basis}`, { month: formatEventDate(eventId, 'month') }),
      testID: 'stat-cloud',
    },
  ];
  return (
    <>
      <Card>
        <StatGrid stats={stats} />
      </Card>
      {outlook?.basis === 'forecast' && <WeatherBasisNote eventId={eventId} outlooks={[outlook]} />}
    </>
  );
}
