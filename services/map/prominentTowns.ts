import { COORDINATE_SCALE, getTown, loadTownTable, type Town } from '../../database/bundled/towns';
import { getScale, getWorldBounds, type Viewport } from './camera';
import { projectCoordinates, unprojectPoint } from './projection';

const CELL_SIZE_PT = 64;
/** The population threshold falls with the area in view, to zero at ALL_TOWNS_ZOOM. */
const MIN_POPULATION_AT_ZOOM_0 = 30_000_000;
const ALL_TOWNS_ZOOM = 7.5;

/**
 * Lists the most populous town in each cell of a grid over the view, largest first. The grid is
 * fixed to the world, so that panning does not change which towns are chosen.
 */
export function listProminentTowns(viewport: Viewport): Town[] {
  const { lats, lons, populations } = loadTownTable();
  const { zoom } = viewport.camera;
  const [left, top, right, bottom] = getWorldBounds(viewport);
  const { lat: north, lon: west } = unprojectPoint([left, top]);
  const { lat: south, lon: east } = unprojectPoint([right, bottom]);
  const minPopulation = zoom >= ALL_TOWNS_ZOOM ? 0 : MIN_POPULATION_AT_ZOOM_0 / 4 ** zoom;
  const columnCount = Math.ceil(getScale(zoom) / CELL_SIZE_PT);

  const townByCell = new Map<number, Town>();
  for (let index = 0; index < lats.length && populations[index]! >= minPopulation; index++) {
    const lat = lats[index]! / COORDINATE_SCALE;
    if (lat < south || lat > north) continue;
    const lon = lons[index]! / COORDINATE_SCALE;
    if (lon < west || lon > east) continue;
    const point = projectCoordinates({ lat, lon });
    const cell =
      Math.floor(point[1] * columnCount) * columnCount + Math.floor(point[0] * columnCount);
    if (!townByCell.has(cell)) townByCell.set(cell, getTown(index));
  }
  return [...townByCell.values()];
}
