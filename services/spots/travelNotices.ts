import type { Place } from '../../database/place';
import { findNearestTown } from '../places/nearbyTowns';

const ADVISORY_COUNTRY_CODES = new Set(['LY', 'SD', 'SO', 'YE']);
const MECCA = { key: 'town:104515', countryCode: 'SA', radiusKm: 25 };

type TravelNotice = 'advisory' | 'mecca';

/** What a visitor must know before planning a trip to `place`. It never affects a rating. */
export function getTravelNotice(place: Place): TravelNotice | null {
  if (ADVISORY_COUNTRY_CODES.has(place.countryCode ?? '')) return 'advisory';
  const isInMecca =
    place.countryCode === MECCA.countryCode &&
    findNearestTown(place, MECCA.radiusKm, (town) => town.key === MECCA.key) !== null;
  return isInMecca ? 'mecca' : null;
}
