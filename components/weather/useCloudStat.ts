import { useMemo } from 'react';

import { NO_VALUE } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import type { CloudOutlook } from '../../services/weather/cloudOutlook';
import { useFormatter } from '../root/LocaleProvider';
import { useHasPainted } from '../ui/AfterFirstPaint';
import type { Stat } from '../ui/StatGrid';
import { useCloudOutlooks } from './useCloudOutlooks';

/** Undefined on the first render, so that the first paint loads no town or cloud table. */
export function useDeferredOutlook({ eventId, place }: Observation): CloudOutlook | undefined {
  const hasPainted = useHasPainted();
  const places = useMemo(() => (hasPainted ? [place] : []), [hasPainted, place]);
  return useCloudOutlooks(eventId, places).get(place.key);
}

/** A place's cloud figure, labelled with its basis. Render `CloudStatCredit` beside it. */
export function useCloudStat(observation: Observation): Stat {
  const { t, formatPercent, formatEventDate } = useFormatter();
  const { basis = 'unknown', cloudPct = null } = useDeferredOutlook(observation) ?? {};
  return {
    value: cloudPct === null ? NO_VALUE : formatPercent(cloudPct),
    label: t(`weather.stat.${basis}`, { month: formatEventDate(observation.eventId, 'month') }),
    testID: 'stat-cloud',
  };
}
