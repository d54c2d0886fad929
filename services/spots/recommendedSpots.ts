import type { EventId } from '../../constants/eclipses';
import { loadSpotTable } from '../../database/bundled/spots';
import { getTown, type Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import { getObservation, type Observation } from '../places/observation';
import { getRating } from './rating';
import type { Rating } from './rule';

interface RatedSpot {
  observation: Observation;
  rating: Rating;
}

export function rateSpot(eventId: EventId, place: Place): RatedSpot {
  const observation = getObservation(eventId, place);
  return { observation, rating: getRating(observation) };
}

export function listShortlistTowns(eventId: EventId): Town[] {
  return loadSpotTable().events[eventId].shortlist.map(getTown);
}

/**
 * The shortlist, highest score first. Some have no badge: the top towns of a cloudy country, and
 * places that people look for.
 */
export function listRecommendedSpots(eventId: EventId): RatedSpot[] {
  return listShortlistTowns(eventId).map((town) => rateSpot(eventId, town));
}
