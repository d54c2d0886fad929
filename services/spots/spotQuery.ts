import { getDistanceKm, type Coordinates } from '../geo/sphere';
import type { Observation } from '../places/observation';
import { getWeatherSortKey, type CloudOutlooks } from '../weather/cloudOutlook';
import { getRating } from './rating';

export const SPOT_SORTS = ['quality', 'duration', 'weather', 'distance', 'altitude'] as const;

export type SpotSort = (typeof SPOT_SORTS)[number];

export interface SpotQuery {
  sort: SpotSort;
  /** Null matches every country. */
  countryCode: string | null;
  /** The point that the distance sort measures from. */
  origin: Coordinates;
  outlooks: CloudOutlooks;
}

const NADIR_ALTITUDE_DEG = -90;

/** A higher key sorts first. */
function getSortKey(observation: Observation, { sort, origin, outlooks }: SpotQuery): number {
  const { place, circumstances } = observation;
  const isVisible = circumstances.status !== 'none';
  switch (sort) {
    case 'quality':
      return getRating(observation).quality;
    case 'duration':
      return circumstances.durationS ?? 0;
    case 'weather':
      return getWeatherSortKey(isVisible ? outlooks.get(place.key) : undefined);
    case 'distance':
      return -getDistanceKm(origin, place);
    case 'altitude':
      return isVisible ? circumstances.sunAltMaxDeg : NADIR_ALTITUDE_DEG;
  }
}

/** The duration where there is one. Other places follow, the most covered first. */
export function getTieBreakKey({ circumstances }: Observation): number {
  return circumstances.durationS ?? circumstances.visibleObscuration - 1;
}

/** Filters and sorts `observations`, leaving the array unchanged. */
export function querySpots(observations: Observation[], query: SpotQuery): Observation[] {
  return observations
    .filter(({ place }) => query.countryCode === null || place.countryCode === query.countryCode)
    .map((observation) => ({
      observation,
      key: getSortKey(observation, query),
      tieBreakKey: getTieBreakKey(observation),
    }))
    .sort((first, second) => second.key - first.key || second.tieBreakKey - first.tieBreakKey)
    .map(({ observation }) => observation);
}

interface CountrySummary {
  countryCode: string;
  spotCount: number;
  /** Null when none of the country's spots is total. */
  longestDurationS: number | null;
}

/** One entry per country in `observations`, longest totality first. Spots at sea have no entry. */
export function summarizeCountries(observations: Observation[]): CountrySummary[] {
  const summaries = new Map<string, CountrySummary>();
  const longestFirst = [...observations].sort(
    (first, second) => getTieBreakKey(second) - getTieBreakKey(first),
  );
  for (const { place, circumstances } of longestFirst) {
    const { countryCode } = place;
    if (countryCode === null) continue;
    const summary = summaries.get(countryCode) ?? {
      countryCode,
      spotCount: 0,
      longestDurationS: circumstances.durationS,
    };
    summary.spotCount += 1;
    summaries.set(countryCode, summary);
  }
  return [...summaries.values()];
}
