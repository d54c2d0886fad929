import { clipPolygon, clipPolyline } from 'lineclip';

import { TILE_EXTENT, type EncodedTile, type TileSquare } from '../../../database/bundled/baseMap';
import { encodeLines, type Bounds, type Line } from '../../../database/bundled/mapGeometry';
import { getBounds, intersectsBounds } from '../../../services/map/planar';
import { simplifyLine } from './simplifyLine';

/** A ring is dropped when its bounding box is under this many tolerances across. */
const MIN_RING_SPAN = 5;

/** Geometry in world units. */
export interface TileLayers {
  sea: Line[];
  lakes: Line[];
  rivers: Line[];
  borders: Line[];
}

export function clipLines(lines: Line[], bounds: Bounds): Line[] {
  return lines.flatMap((line) => clipPolyline(line, bounds));
}

function clipRings(rings: Line[], bounds: Bounds): Line[] {
  return rings
    .filter((ring) => intersectsBounds(getBounds(ring), bounds))
    .map((ring) => clipPolygon(ring, bounds))
    .filter((ring) => ring.length >= 3)
    .map((ring) => [...ring, ring[0]!]);
}

export function clipLayers(layers: TileLayers, bounds: Bounds): TileLayers {
  return {
    sea: clipRings(layers.sea, bounds),
    lakes: clipRings(layers.lakes, bounds),
    rivers: clipLines(layers.rivers, bounds),
    borders: clipLines(layers.borders, bounds),
  };
}

/** Keeps every point on the tile's edge, so that lines meet those of the neighbouring tile. */
function simplifyInsideTile(line: Line, tolerance: number): Line {
  const simplified = line.slice(0, 1);
  let startIndex = 0;
  for (let index = 1; index < line.length; index++) {
    const isOnEdge = line[index]!.some((value) => value === 0 || value === TILE_EXTENT);
    if (!isOnEdge && index < line.length - 1) continue;
    simplified.push(...simplifyLine(line.slice(startIndex, index + 1), tolerance).slice(1));
    startIndex = index;
  }
  return simplified;
}

/** `tolerance` is in tile coordinates. */
export function encodeTile(layers: TileLayers, square: TileSquare, tolerance: number): EncodedTile {
  const scale = TILE_EXTENT / square.size;
  const convertLines = (lines: Line[]) =>
    lines
      .map((line): Line => line.map(([x, y]) => [(x - square.x) * scale, (y - square.y) * scale]))
      .map((line) => simplifyInsideTile(line, tolerance));
  const convertRings = (rings: Line[]) =>
    convertLines(rings).filter((ring) => {
      const [minX, minY, maxX, maxY] = getBounds(ring);
      return ring.length > 3 && Math.hypot(maxX - minX, maxY - minY) > MIN_RING_SPAN * tolerance;
    });
  return [
    encodeLines(convertRings(layers.sea), 0),
    encodeLines(convertRings(layers.lakes), 0),
    encodeLines(convertLines(layers.rivers), 0),
    encodeLines(convertLines(layers.borders), 0),
  ];
}
