/** Plane geometry. Hot loops index points directly, because destructuring is slow without a JIT. */
import type { Bounds, Line, Point } from '../../database/bundled/mapGeometry';

export function getBounds(points: Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    if (point[0] < bounds[0]) bounds[0] = point[0];
    if (point[1] < bounds[1]) bounds[1] = point[1];
    if (point[0] > bounds[2]) bounds[2] = point[0];
    if (point[1] > bounds[3]) bounds[3] = point[1];
  }
  return bounds;
}

export function getBoundsAround(center: Point, halfWidth: number, halfHeight = halfWidth): Bounds {
  return [
    center[0] - halfWidth,
    center[1] - halfHeight,
    center[0] + halfWidth,
    center[1] + halfHeight,
  ];
}

export function getBoundsCenter(bounds: Bounds): Point {
  return [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2];
}

export function padBounds(bounds: Bounds, padding: number): Bounds {
  return [bounds[0] - padding, bounds[1] - padding, bounds[2] + padding, bounds[3] + padding];
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first[0] < second[2] && first[2] > second[0] && first[1] < second[3] && first[3] > second[1]
  );
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Splits `line` into the runs of consecutive segments that satisfy `isKept`. */
export function filterSegments(line: Line, isKept: (start: Point, end: Point) => boolean): Line[] {
  const runs: Line[] = [];
  let run: Line | null = null;
  for (let index = 1; index < line.length; index++) {
    const start = line[index - 1]!;
    const end = line[index]!;
    if (!isKept(start, end)) run = null;
    else if (run) run.push(end);
    else runs.push((run = [start, end]));
  }
  return runs;
}

/** Removes the segments that clipping added along the sides of `bounds`. */
export function removeClipEdges(ring: Line, bounds: Bounds, tolerance: number): Line[] {
  const isOnSide = (start: number, end: number, side: number) =>
    Math.abs(start - side) <= tolerance && Math.abs(end - side) <= tolerance;
  return filterSegments(
    ring,
    (start, end) =>
      !isOnSide(start[0], end[0], bounds[0]) &&
      !isOnSide(start[1], end[1], bounds[1]) &&
      !isOnSide(start[0], end[0], bounds[2]) &&
      !isOnSide(start[1], end[1], bounds[3]),
  );
}
