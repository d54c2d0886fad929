/** Rates every town in each path, from the committed town, cloud and skyline tables. */
import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import type { EventSpots, SpotTable } from '../../../database/bundled/spots';
import { findCentralLine, localCircumstances } from '../../../services/eclipse';
import { getDestination } from '../../../services/geo/sphere';
import { getObservation } from '../../../services/places/observation';
import { measureFactors } from '../../../services/spots/rating';
import { rateFactors, SAFE_MARGIN_KM } from '../../../services/spots/rule';
import { selectShortlist } from '../shortlist';
import featuredTowns from '../sources/featuredTowns.json';
import viewingSites from '../sources/viewingSites.json';
import { writeBundledTable } from '../step';
import { getTownFingerprint, listTowns } from '../townRows';

const SEARCH_GRID_STEP_DEG = 10;
const FEATURED_KEYS = new Set([...featuredTowns, ...viewingSites].map(({ id }) => `town:${id}`));

/** Samples the central line at its nearest point to each node of a global grid. */
function findLongestDurationS(eventId: EventId): number {
  let longestDurationS = 0;
  for (let lat = -80; lat <= 80; lat += SEARCH_GRID_STEP_DEG) {
    for (let lon = -180; lon < 180; lon += SEARCH_GRID_STEP_DEG) {
      const vector = findCentralLine(eventId, { lat, lon, elevationM: 0 });
      if (!vector) continue;
      const point = getDestination({ lat, lon }, vector.bearingDeg, vector.distanceKm);
      const { durationS } = localCircumstances(eventId, { ...point, elevationM: 0 });
      longestDurationS = Math.max(longestDurationS, durationS ?? 0);
    }
  }
  return Number(longestDurationS.toFixed(1));
}

export function buildEventSpots(eventId: EventId): EventSpots {
  const longestDurationS = findLongestDurationS(eventId);
  const measuredTowns = listTowns()
    .filter((town) => getObservation(eventId, town).circumstances.status === 'total')
    .map((town) => ({ town, factors: measureFactors(getObservation(eventId, town)) }));

  const topScoreByCountry: Record<string, number> = {};
  for (const { town, factors } of measuredTowns) {
    const { score } = rateFactors(factors, { longestDurationS, countryTopScore: null });
    const topScore = topScoreByCountry[town.countryCode] ?? 0;
    topScoreByCountry[town.countryCode] = Math.max(topScore, Number(score.toFixed(3)));
  }

  const ratedTowns = measuredTowns.map(({ town, factors }) => {
    const countryTopScore = topScoreByCountry[town.countryCode]!;
    return { town, rating: rateFactors(factors, { longestDurationS, countryTopScore }) };
  });
  const featured = ratedTowns.filter(({ town }) => FEATURED_KEYS.has(town.key));
  return {
    longestDurationS,
    topScoreByCountry,
    shortlist: selectShortlist(ratedTowns, featured).map(({ town }) => town.index),
    destinations: ratedTowns
      .filter(
        ({ rating }) => rating.exclusion === null && rating.factors.marginKm >= SAFE_MARGIN_KM,
      )
      .map(({ town }) => town.index),
  };
}

export function runStep(): void {
  const events = EVENT_IDS.map((eventId) => [eventId, buildEventSpots(eventId)]);
  const table: SpotTable = {
    townFingerprint: getTownFingerprint(),
    events: Object.fromEntries(events) as SpotTable['events'],
  };
  writeBundledTable('spots.json', table);
}
