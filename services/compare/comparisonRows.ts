import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getEventMonthCloudPct } from '../climate/cloudHistory';
import { getObservation, type Observation } from '../places/observation';
import { getRating } from '../spots/rating';
import type { Rating } from '../spots/rule';
import { getTieBreakKey } from '../spots/spotQuery';
import type { CloudOutlooks } from '../weather/cloudOutlook';

const BEST_VALUE_SELECTORS = {
  quality: Math.max,
  durationS: Math.max,
  altitudeDeg: Math.max,
  clearSkyPct: Math.max,
  forecastCloudPct: Math.min,
};

export type Metric = keyof typeof BEST_VALUE_SELECTORS;

const METRICS = Object.keys(BEST_VALUE_SELECTORS) as Metric[];

/** Rounded as displayed, so that equal figures tie. Null is unknown or cannot be best. */
type MetricValues = Record<Metric, number | null>;

export interface ComparisonRow {
  observation: Observation;
  rating: Rating;
  values: MetricValues;
  bestMetrics: Metric[];
}

function roundKnownValue(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

function measureMetrics(observation: Observation, outlooks: CloudOutlooks): MetricValues {
  const { eventId, place, circumstances } = observation;
  const { status, durationS, sunAltMaxDeg, isSunUpAtMax } = circumstances;
  const cloudPct = roundKnownValue(getEventMonthCloudPct(eventId, place));
  return {
    quality: status === 'total' ? getRating(observation).quality : null,
    durationS: roundKnownValue(durationS),
    altitudeDeg: status === 'none' || !isSunUpAtMax ? null : Math.round(Math.max(0, sunAltMaxDeg)),
    clearSkyPct: status === 'none' || cloudPct === null ? null : 100 - cloudPct,
    forecastCloudPct: roundKnownValue(outlooks.get(place.key)?.cloudAtMaxPct ?? null),
  };
}

function compareByRating(first: ComparisonRow, second: ComparisonRow): number {
  return (
    second.rating.score - first.rating.score ||
    getTieBreakKey(second.observation) - getTieBreakKey(first.observation)
  );
}

/** One row per place, the best rated first. */
export function createComparisonRows(
  eventId: EventId,
  places: readonly Place[],
  outlooks: CloudOutlooks,
): ComparisonRow[] {
  const rows = places.map((place) => {
    const observation = getObservation(eventId, place);
    return {
      observation,
      rating: getRating(observation),
      values: measureMetrics(observation, outlooks),
    };
  });

  function isBest(values: MetricValues, metric: Metric): boolean {
    const knownValues = rows.flatMap((row) => row.values[metric] ?? []);
    return rows.length > 1 && values[metric] === BEST_VALUE_SELECTORS[metric](...knownValues);
  }

  return rows
    .map((row) => ({
      ...row,
      bestMetrics: METRICS.filter((metric) => isBest(row.values, metric)),
    }))
    .sort(compareByRating);
}
