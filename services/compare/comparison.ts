import { MAX_COMPARISON_SIZE } from '../../constants/limits';
import type { Place } from '../../database/place';
import { isSamePosition } from '../geo/samePosition';

/** The entry that stands for `place`, which may have another key and name. */
export function findComparedPlace(places: readonly Place[], place: Place): Place | undefined {
  return places.find((entry) => isSamePosition(entry, place));
}

/** Why `place` cannot join `places`, or null when it can. */
export function getRefusalReason(
  places: readonly Place[],
  place: Place,
): 'duplicate' | 'full' | null {
  if (findComparedPlace(places, place)) return 'duplicate';
  return places.length >= MAX_COMPARISON_SIZE ? 'full' : null;
}
