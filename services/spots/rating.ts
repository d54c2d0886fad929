import type { EventId } from '../../constants/eclipses';
import { loadSpotTable } from '../../database/bundled/spots';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import { getEventMonthCloudPct } from '../climate/cloudHistory';
import { getEdgeDistanceKm } from '../eclipse';
import type { Observation } from '../places/observation';
import { getSkyline } from '../skyline/skyline';
import { rateFactors, type Factors, type Rating } from './rule';

export function measureFactors(observation: Observation): Factors {
  const { eventId, place, circumstances } = observation;
  return {
    durationS: circumstances.durationS,
    cloudPct: getEventMonthCloudPct(eventId, place),
    sunAltitudeDeg: circumstances.sunAltMaxDeg,
    clearanceDeg: getSkyline(observation)?.clearanceDeg ?? null,
    marginKm: circumstances.status === 'total' ? (getEdgeDistanceKm(eventId, place) ?? 0) : 0,
    isAtEdge: circumstances.isAtEdge,
  };
}

export function getLongestDurationS(eventId: EventId): number {
  return loadSpotTable().events[eventId].longestDurationS;
}

/** Rates any town or point. Loads the town, cloud and skyline tables. */
export const getRating = memoizeByIdentity((observation: Observation): Rating => {
  const { longestDurationS, topScoreByCountry } = loadSpotTable().events[observation.eventId];
  const { countryCode } = observation.place;
  const countryTopScore = countryCode === null ? null : (topScoreByCountry[countryCode] ?? null);
  return rateFactors(measureFactors(observation), { longestDurationS, countryTopScore });
});
