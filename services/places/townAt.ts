import { getCellId, getTown, loadTownTable, type Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import { findNearestTown } from './nearbyTowns';

/** Maximum distance at which a point uses a town's skyline and cloud rows. */
const TOWN_DATA_RADIUS_KM = 0.1;

function findTownByKey({ key, lat, lon }: Place): Town | null {
  const [kind, id] = key.split(':');
  if (kind !== 'town') return null;
  const { cells, ids } = loadTownTable();
  const index = cells[getCellId(lat, lon)]?.find((candidate) => String(ids[candidate]) === id);
  return index === undefined ? null : getTown(index);
}

/** The bundled town that `place` is a stored copy of, or whose coordinates it has. */
export const findTownAt = memoizeByIdentity(
  (place: Place): Town | null =>
    findTownByKey(place) ?? findNearestTown(place, TOWN_DATA_RADIUS_KM)?.town ?? null,
);
