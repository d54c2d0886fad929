/** Converts world geometry to SVG path data in screen points. */
import { clipPolygon, clipPolyline } from 'lineclip';

import type { Bounds, Line } from '../../database/bundled/mapGeometry';
import { getScale, getWorldBounds, type Viewport } from './camera';
import { containsBounds, getBounds, intersectsBounds, padBounds } from './planar';

/** Keeps the cut ends of strokes outside the view. */
const CLIP_MARGIN_PT = 4;

export interface Shape {
  line: Line;
  bounds: Bounds;
}

export function createShape(line: Line): Shape {
  return { line, bounds: getBounds(line) };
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

  function formatLine(line: Line): string {
    const values: number[] = [];
    for (const point of line) {
      values.push(
        Math.round((point[0] - left) * scale * 10) / 10,
        Math.round((point[1] - top) * scale * 10) / 10,
      );
    }
    return `M${values.join(' ')}`;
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
