/** Camera arithmetic. The worklets also run on the UI thread during a gesture. */
import { MAX_ZOOM, MIN_ZOOM, WORLD_SIZE_AT_ZOOM_0 } from '../../constants/map';
import type { Bounds, Point } from '../../database/bundled/mapGeometry';
import { clamp } from '../math/clamp';
import { getBoundsAround } from './planar';
import { WORLD_BOUNDS } from './projection';

/** `x` and `y` are the world point at the centre of the view. */
export type Camera = { x: number; y: number; zoom: number };

/** In screen points. */
export interface ViewSize {
  width: number;
  height: number;
}

export interface Viewport extends ViewSize {
  camera: Camera;
}

/** Screen points per world unit. */
export function getScale(zoom: number): number {
  'worklet';
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function toScreenPoint({ camera, width, height }: Viewport, point: Point): Point {
  'worklet';
  const scale = getScale(camera.zoom);
  return [(point[0] - camera.x) * scale + width / 2, (point[1] - camera.y) * scale + height / 2];
}

export function toWorldPoint({ camera, width, height }: Viewport, point: Point): Point {
  'worklet';
  const scale = getScale(camera.zoom);
  return [camera.x + (point[0] - width / 2) / scale, camera.y + (point[1] - height / 2) / scale];
}

/** Moves the map's content by a screen distance, keeping the centre inside the world. */
export function panCamera({ x, y, zoom }: Camera, deltaX: number, deltaY: number): Camera {
  'worklet';
  const scale = getScale(zoom);
  return {
    x: clamp(x - deltaX / scale, WORLD_BOUNDS[0], WORLD_BOUNDS[2]),
    y: clamp(y - deltaY / scale, WORLD_BOUNDS[1], WORLD_BOUNDS[3]),
    zoom,
  };
}

/** Zooms about the point that is `focusX` and `focusY` screen points from the view's centre. */
export function zoomCamera(camera: Camera, zoomChange: number, focusX = 0, focusY = 0): Camera {
  'worklet';
  const zoom = clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panCamera({ x: camera.x, y: camera.y, zoom }, focusX * shift, focusY * shift);
}

export function getWorldBounds({ camera, width, height }: Viewport): Bounds {
  const scale = getScale(camera.zoom);
  return getBoundsAround([camera.x, camera.y], width / 2 / scale, height / 2 / scale);
}
