import type { EventId } from '../../constants/eclipses';
import { MAX_SUGGESTIONS, WELL_KNOWN_TOWN_KEYS } from '../../constants/search';
import type { Place } from '../../database/place';
import { listShortlistTowns, rateSpot } from '../spots/recommendedSpots';

/** Lists Best and Great Spots by descending score, the well-known ones first. */
export function listSuggestedPlaces(eventId: EventId): Place[] {
  const towns = listShortlistTowns(eventId);
  const wellKnownTowns = towns.filter(({ key }) => WELL_KNOWN_TOWN_KEYS.has(key));
  return [...new Set([...wellKnownTowns, ...towns])]
    .slice(0, MAX_SUGGESTIONS)
    .filter((town) => rateSpot(eventId, town).rating.badge !== null);
}
