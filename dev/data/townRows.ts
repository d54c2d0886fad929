import { createHash } from 'node:crypto';

import { getTown, loadTownTable, type Town } from '../../database/bundled/towns';

export function listTowns(): Town[] {
  return loadTownTable().ids.map((_, index) => getTown(index));
}

/** Changes when a town row is added, removed, reordered or moved, but not when it is renamed. */
export function getTownFingerprint(): string {
  const { ids, lats, lons, elevationsM } = loadTownTable();
  return createHash('sha256')
    .update(JSON.stringify([ids, lats, lons, elevationsM]))
    .digest('hex');
}
