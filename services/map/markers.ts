import { MARKER_KINDS, MARKER_RADIUS, type MarkerKind } from '../../constants/map';
import type { Point } from '../../database/bundled/mapGeometry';
import type { Place } from '../../database/place';
import { toScreenPoint, type Viewport } from './camera';
import { CollisionIndex } from './collisionIndex';
import { getBoundsAround, intersectsBounds, padBounds } from './planar';
import { projectCoordinates } from './projection';

/** Recommendations are thinned out more than the user's own places. */
const MIN_GAP_PT: Record<MarkerKind, number> = { selected: 0, saved: 0, best: 8, great: 14 };

export interface MapMarker {
  kind: MarkerKind;
  place: Place;
  /** In world units from `listMarkers`, in screen points from `placeMarkers`. */
  point: Point;
}

/** Ordered by priority. */
export function listMarkers(placesByKind: Partial<Record<MarkerKind, Place[]>>): MapMarker[] {
  return MARKER_KINDS.flatMap((kind) =>
    (placesByKind[kind] ?? []).map((place) => ({ kind, place, point: projectCoordinates(place) })),
  );
}

/** Keeps the markers in `viewport` that are at least MIN_GAP_PT from all of higher priority. */
export function placeMarkers(markers: MapMarker[], viewport: Viewport): MapMarker[] {
  const collisions = new CollisionIndex();
  const placedMarkers: MapMarker[] = [];
  for (const marker of markers) {
    const point = toScreenPoint(viewport, marker.point);
    const box = getBoundsAround(point, MARKER_RADIUS);
    if (!intersectsBounds(box, [0, 0, viewport.width, viewport.height])) continue;
    if (!collisions.isFree(padBounds(box, MIN_GAP_PT[marker.kind]))) continue;
    collisions.addBox(box);
    placedMarkers.push({ ...marker, point });
  }
  return placedMarkers;
}
