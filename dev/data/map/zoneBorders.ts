/** Country borders from the bundled zone shapes, which are the ones that give a pin its clock. */
import type { Bounds, Line } from '../../../database/bundled/mapGeometry';
import { getTimeZoneRow } from '../../../database/bundled/timeZones';
import {
  decodeZoneTile,
  loadZoneShapes,
  type ZoneNode,
} from '../../../database/bundled/zoneShapes';
import { removeClipEdges } from '../../../services/map/planar';
import { projectCoordinates } from '../../../services/map/projection';

/** Covers the rounding of the stored rings. */
const TILE_EDGE_TOLERANCE_DEG = 0.0003;

/** One country's outline is left out, because its neighbours' outlines already follow it. */
function listTileBorders(tile: string, boundsDeg: Bounds): Line[] {
  const { zones } = loadZoneShapes();
  const shapes = decodeZoneTile(tile).map(({ zoneIndex, rings }) => ({
    countryCode: getTimeZoneRow(zones[zoneIndex]!).countryCode,
    rings: rings.map((ring): Line => ring.map(([lat, lon]) => [lon, lat])),
  }));
  return shapes
    .filter(({ countryCode }) => countryCode !== shapes[0]!.countryCode)
    .flatMap(({ rings }) => rings)
    .flatMap((ring) => removeClipEdges(ring, boundsDeg, TILE_EDGE_TOLERANCE_DEG))
    .map((line) => line.map(([lon, lat]) => projectCoordinates({ lat, lon })));
}

function listNodeBorders(node: ZoneNode, boundsDeg: Bounds): Line[] {
  if (typeof node === 'string') return listTileBorders(node, boundsDeg);
  if (!Array.isArray(node)) return [];
  const [west, south, east, north] = boundsDeg;
  const lon = (west + east) / 2;
  const lat = (south + north) / 2;
  const quadrants: Bounds[] = [
    [west, south, lon, lat],
    [lon, south, east, lat],
    [west, lat, lon, north],
    [lon, lat, east, north],
  ];
  return node.flatMap((child, index) => listNodeBorders(child, quadrants[index]!));
}

/** Includes maritime borders, which the map hides by drawing the sea over them. */
export function readZoneBorders(): Line[] {
  return listNodeBorders(loadZoneShapes().root, [-180, -90, 180, 90]);
}
