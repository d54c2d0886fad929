/** Traces the outline of a region that is known only through a point-in-region predicate. */
import { contours } from 'd3-contour';

import type { Line, Point } from '../../../database/bundled/mapGeometry';
import { getPointDistance, interpolatePoint } from '../../../services/map/planar';
import { WORLD_BOUNDS } from '../../../services/map/projection';
import { simplifyLine } from './simplifyLine';

const [, WORLD_TOP, , WORLD_BOTTOM] = WORLD_BOUNDS;
const COLUMN_COUNT = 1024;
const ROW_COUNT = Math.floor((WORLD_BOTTOM - WORLD_TOP) * COLUMN_COUNT);
const CELL_SIZE = 1 / COLUMN_COUNT;
/** Shorter rings are artefacts of the grid at the narrow tip of a region. */
const MIN_RING_LENGTH = 24;
const MAX_SUBDIVISION_DEPTH = 16;
/** In chord lengths. The tip of a duration line is many times longer than it is wide. */
const MAX_ARC_HEIGHT = 24;

type Predicate = (point: Point) => boolean;

function toWorldPoint(column: number, row: number): Point {
  return [column * CELL_SIZE, WORLD_TOP + row * CELL_SIZE];
}

/** Evaluates `getValue` at the centre of every grid cell, in row-major order. */
export function sampleGrid<Value>(getValue: (point: Point) => Value): Value[] {
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) =>
    getValue(toWorldPoint((index % COLUMN_COUNT) + 0.5, Math.floor(index / COLUMN_COUNT) + 0.5)),
  );
}

/** Finds the boundary between `from` and `to`, which lie on opposite sides of it. */
function bisectBoundary(isInside: Predicate, from: Point, to: Point, tolerance: number): Point {
  const isFromInside = isInside(from);
  let [near, far] = [from, to];
  while (getPointDistance(near, far) > tolerance / 10) {
    const middle = interpolatePoint(near, far, 0.5);
    if (isInside(middle) === isFromInside) near = middle;
    else far = middle;
  }
  return near;
}

/** Moves a marching-squares vertex, which lies between two cell centres, onto the boundary. */
function snapVertex(isInside: Predicate, [column, row]: Point, tolerance: number): Point {
  const [columnStep, rowStep] = Number.isInteger(column) ? [0.5, 0] : [0, 0.5];
  return bisectBoundary(
    isInside,
    toWorldPoint(column - columnStep, row - rowStep),
    toWorldPoint(column + columnStep, row + rowStep),
    tolerance,
  );
}

/** Finds the nearest boundary point on the perpendicular bisector of a chord. */
function findArcMiddle(isInside: Predicate, start: Point, end: Point, tolerance: number) {
  const middle = interpolatePoint(start, end, 0.5);
  const isMiddleInside = isInside(middle);
  const length = getPointDistance(start, end);
  const normalEnd: Point = [middle[0] + start[1] - end[1], middle[1] + end[0] - start[0]];
  for (let distance = tolerance; distance < MAX_ARC_HEIGHT * length; distance *= 1.5) {
    for (const side of [-1, 1]) {
      const probe = interpolatePoint(middle, normalEnd, (side * distance) / length);
      if (isInside(probe) !== isMiddleInside) {
        return bisectBoundary(isInside, middle, probe, tolerance);
      }
    }
  }
  return middle;
}

/** Lists the boundary points after `start`, up to and including `end`. */
function subdivideChord(
  isInside: Predicate,
  [start, end]: [Point, Point],
  tolerance: number,
  depth = 0,
): Line {
  const arcMiddle = findArcMiddle(isInside, start, end, tolerance);
  const deviation = getPointDistance(arcMiddle, interpolatePoint(start, end, 0.5));
  if (deviation < tolerance || depth === MAX_SUBDIVISION_DEPTH) return [end];
  return [
    ...subdivideChord(isInside, [start, arcMiddle], tolerance, depth + 1),
    ...subdivideChord(isInside, [arcMiddle, end], tolerance, depth + 1),
  ];
}

/**
 * Returns the rings around the points that satisfy `isInRegion`, cut at the antimeridian.
 * `mask` is `sampleGrid(isInRegion)`, and `tolerance` is in world units.
 */
export function traceRegion(isInRegion: Predicate, mask: boolean[], tolerance: number): Line[] {
  const isInside: Predicate = ([x, y]) =>
    x >= 0 && x <= 1 && y >= WORLD_TOP && y <= WORLD_BOTTOM && isInRegion([x, y]);
  const generator = contours().size([COLUMN_COUNT, ROW_COUNT]).smooth(false);
  const gridRings = generator.contour(mask.map(Number), 0.5).coordinates.flat() as Line[];
  return gridRings
    .filter((gridRing) => gridRing.length >= MIN_RING_LENGTH)
    .map((gridRing) => {
      const ring = gridRing.map((vertex) => snapVertex(isInside, vertex, tolerance));
      const refinedRing = ring.flatMap((end, index) =>
        index === 0 ? [end] : subdivideChord(isInside, [ring[index - 1]!, end], tolerance),
      );
      return simplifyLine(refinedRing, tolerance);
    });
}
