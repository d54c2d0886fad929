import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { SavedSpot } from '../../database/savedSpots';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';

const KEY_PREFIX = 'spot:';

/** Returns the same object for the same `spot` object, so that its observations stay cached. */
export const getSavedPlace = memoizeByIdentity((spot: SavedSpot): Place => {
  const { id, name, lat, lon, elevationM, timeZone, countryCode } = spot;
  const label = { kind: 'text', text: name } as const;
  return { key: KEY_PREFIX + id, label, lat, lon, elevationM, timeZone, countryCode };
});

/** Null unless `place` is a saved spot. */
export function getSavedSpotId(place: Place): string | null {
  return place.key.startsWith(KEY_PREFIX) ? place.key.slice(KEY_PREFIX.length) : null;
}

/** The spots of one event, newest first. */
export function listSavedSpots(
  spots: ReadonlyMap<string, SavedSpot>,
  eventId: EventId,
): SavedSpot[] {
  return [...spots.values()]
    .filter((spot) => spot.eventId === eventId)
    .sort((first, second) => (first.createdAt > second.createdAt ? -1 : 1));
}
