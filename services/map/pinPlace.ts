import type { Place } from '../../database/place';
import { isSamePosition } from '../geo/samePosition';
import { createPointPlace } from '../places/pointPlace';
import { getSavedSpotId } from '../savedSpots/savedPlace';

/** A pin on a saved spot follows its renaming, and becomes a plain point when it is deleted. */
export function resolvePinPlace(pin: Place, savedPlaces: Place[]): Place {
  const savedPlace = savedPlaces.find((place) => isSamePosition(place, pin));
  if (savedPlace) return savedPlace;
  return getSavedSpotId(pin) === null ? pin : createPointPlace(pin);
}
