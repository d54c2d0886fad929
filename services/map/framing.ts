/** Chooses cameras that show a place, the path, or both. */
import type { EventId } from '../../constants/eclipses';
import { MIN_ZOOM, REGIONAL_ZOOM } from '../../constants/map';
import type { Bounds, Point } from '../../database/bundled/mapGeometry';
import { getDistanceKm, type Coordinates } from '../geo/sphere';
import { clamp } from '../math/clamp';
import {
  getScale,
  panCamera,
  toScreenPoint,
  type Camera,
  type Viewport,
  type ViewSize,
} from './camera';
import { getOverlay, getOverlayGeometry } from './overlays';
import { getBounds, interpolatePoint } from './planar';
import { projectCoordinates, unprojectPoint } from './projection';

const THUMBNAIL_MAX_ZOOM = 5.8;
const THUMBNAIL_PADDING_PT = 36;
/** The central part of the view that the controls leave clear. */
const PLACE_AREA_FRACTIONS = { width: 0.7, height: 0.45 };

function findNearestCentralPoint(eventId: EventId, place: Coordinates): Point {
  const points = getOverlayGeometry(getOverlay(eventId, 'centralLine')).outlines.flat();
  const distancesKm = points.map((point) => getDistanceKm(place, unprojectPoint(point)));
  return points[distancesKm.indexOf(Math.min(...distancesKm))]!;
}

/** Centres on `worldBounds` at the largest zoom, up to `maxZoom`, that fits it in `area`. */
function fitCamera(worldBounds: Bounds, area: ViewSize, maxZoom: number): Camera {
  const [minX, minY, maxX, maxY] = worldBounds;
  const scale = Math.min(area.width / (maxX - minX), area.height / (maxY - minY));
  const zoom = Math.log2(clamp(scale, getScale(MIN_ZOOM), getScale(maxZoom)) / getScale(0));
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2, zoom };
}

/** `clearArea` is the part of the view that no control covers. */
export function getWholePathCamera(eventId: EventId, size: ViewSize, clearArea: Bounds): Camera {
  const [left, top, right, bottom] = clearArea;
  const area = { width: right - left, height: bottom - top };
  const camera = fitCamera(getOverlay(eventId, 'band').bounds, area, REGIONAL_ZOOM);
  return panCamera(camera, (left + right - size.width) / 2, (top + bottom - size.height) / 2);
}

/** Centres on `place`, zoomed out far enough to reach the path. */
export function getPlaceCamera(eventId: EventId, place: Coordinates, size: ViewSize): Camera {
  const nearest = findNearestCentralPoint(eventId, place);
  const opposite = interpolatePoint(nearest, projectCoordinates(place), 2);
  const area = {
    width: size.width * PLACE_AREA_FRACTIONS.width,
    height: size.height * PLACE_AREA_FRACTIONS.height,
  };
  return fitCamera(getBounds([nearest, opposite]), area, REGIONAL_ZOOM);
}

/** Shows `place` together with the nearest part of the path. */
export function getThumbnailCamera(eventId: EventId, place: Coordinates, size: ViewSize): Camera {
  const bounds = getBounds([projectCoordinates(place), findNearestCentralPoint(eventId, place)]);
  const area = {
    width: size.width - 2 * THUMBNAIL_PADDING_PT,
    height: size.height - 2 * THUMBNAIL_PADDING_PT,
  };
  return fitCamera(bounds, area, THUMBNAIL_MAX_ZOOM);
}

/** Pans just enough to bring `place` up to the screen row `maxY`. */
export function revealPoint(viewport: Viewport, place: Coordinates, maxY: number): Camera {
  const [, y] = toScreenPoint(viewport, projectCoordinates(place));
  return y > maxY ? panCamera(viewport.camera, 0, maxY - y) : viewport.camera;
}
