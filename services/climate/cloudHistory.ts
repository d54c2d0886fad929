import type { EventId } from '../../constants/eclipses';
import { readMonthlyCloudPct } from '../../database/bundled/cloud';
import type { Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import { getEventMonthIndex } from '../eclipse';
import { findNearestTown } from '../places/nearbyTowns';
import { findTownAt } from '../places/townAt';

const MAX_SOURCE_DISTANCE_KM = 200;

interface CloudHistory {
  /** Mean total cloud cover in percent, January to December. */
  monthlyPct: number[];
  /** The town that the figures belong to, or null when they are the place's own. */
  sourceTown: Town | null;
}

/** Null when no town lies within 200 km of `place`. Loads the town and cloud tables. */
export const getCloudHistory = memoizeByIdentity((place: Place): CloudHistory | null => {
  const ownTown = findTownAt(place);
  const town = ownTown ?? findNearestTown(place, MAX_SOURCE_DISTANCE_KM)?.town;
  return town ? { monthlyPct: readMonthlyCloudPct(town), sourceTown: ownTown ? null : town } : null;
});

/** Mean cloud cover in the month of `eventId`, or null when `place` has no cloud history. */
export function getEventMonthCloudPct(eventId: EventId, place: Place): number | null {
  return getCloudHistory(place)?.monthlyPct[getEventMonthIndex(eventId)] ?? null;
}
