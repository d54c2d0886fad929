import simplify from 'simplify-js';

import type { Line } from '../../../database/bundled/mapGeometry';

/** Douglas–Peucker simplification. `tolerance` is in the units of `line`. */
export function simplifyLine(line: Line, tolerance: number): Line {
  const points = line.map(([x, y]) => ({ x, y }));
  return simplify(points, tolerance, true).map(({ x, y }) => [x, y]);
}
