/** Converts world geometry to SVG path data in screen points. */
import { clipPolygon, clipPolyline } from 'lineclip';

import type { Bounds, Line } from '../../database/bundled/mapGeometry';
import { getScale, getWorldBounds, type Viewport } from './camera';
import { containsBounds, getBounds, intersectsBounds, padBounds } from './planar';

/** Keeps the cut ends of strokes outside the view. */
const CLIP_MARGIN_PT = 4;
const MIN_STEP_PT = 1.5;
const STEPS_PER_PT = 4;

export interface Shape {
  line: Line;
  bounds: Bounds;
}

export function createShape(line: Line): Shape {
  return { line, bounds: getBounds(line) };
}

const coordinateTexts = new Map<number, string>();

/** Cached, because converting numbers to text dominates a redraw. */
function formatCoordinate(value: number): string {
  const step = Math.round(value * STEPS_PER_PT);
  let text = coordinateTexts.get(step);
  if (text === undefined) {
    text = `${step / STEPS_PER_PT} `;
    coordinateTexts.set(step, text);
  }
  return text;
}

function formatShapes(
  shapes: Shape[],
  viewport: Viewport,
  clipLine: (line: Line, bounds: Bounds) => Line[],
): string {
  const scale = getScale(viewport.camera.zoom);
  const viewBounds = getWorldBounds(viewport);
  const [left, top] = viewBounds;
  const clipBounds = padBounds(viewBounds, CLIP_MARGIN_PT / scale);
  const minStep = MIN_STEP_PT / scale;

  /** Both ends of a long segment are kept, because moving one would open a seam between tiles. */
  function formatLine(line: Line): string {
    let pathData = 'M';
    let lastX = Infinity;
    let lastY = Infinity;
    for (let index = 0; index < line.length; index++) {
      const x = line[index]![0];
      const y = line[index]![1];
      const next = line[index + 1];
      const isRedundant =
        next !== undefined &&
        Math.abs(x - lastX) + Math.abs(y - lastY) < minStep &&
        Math.abs(next[0] - x) + Math.abs(next[1] - y) < 2 * minStep;
      if (isRedundant) continue;
      pathData += formatCoordinate((x - left) * scale) + formatCoordinate((y - top) * scale);
      lastX = x;
      lastY = y;
    }
    return pathData;
  }

  return shapes
    .filter(({ bounds }) => intersectsBounds(bounds, clipBounds))
    .flatMap(({ line, bounds }) =>
      containsBounds(clipBounds, bounds) ? [line] : clipLine(line, clipBounds),
    )
    .filter((line) => line.length > 1)
    .map(formatLine)
    .join('');
}

export function formatStrokePath(shapes: Shape[], viewport: Viewport): string {
  return formatShapes(shapes, viewport, clipPolyline);
}

export function formatFillPath(shapes: Shape[], viewport: Viewport): string {
  return formatShapes(shapes, viewport, (ring, bounds) => [clipPolygon(ring, bounds)]);
}
