import type { OverlayKind } from '../../constants/map';
import type { Bounds, Line } from '../../database/bundled/mapGeometry';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import { listVisibleTiles, type BaseLayer } from './baseTiles';
import { getScale, type Viewport } from './camera';
import { getOverlayGeometry } from './overlays';
import { createShape, formatFillPath, formatStrokePath, type Shape } from './pathData';

/** Rivers and lakes are accurate to a few kilometres: closer in, a town could change banks. */
const INLAND_WATER_MAX_ZOOM = 8.5;
const RIVER_MIN_ZOOM = 3.5;
/** In world units. The Arctic Ocean and Antarctica continue this far beyond the tiles. */
const POLAR_EXTENT = 2;

/** SVG path data in screen points. */
export interface Scene extends Record<BaseLayer | 'land', string> {
  overlays: { kind: OverlayKind; fillPath: string; strokePath: string }[];
}

function createRectangle([left, top, right, bottom]: Bounds): Shape {
  return createShape([
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]);
}

const ARCTIC_OCEAN = createRectangle([0, -POLAR_EXTENT, 1, 0]);

/** The sea is drawn over this shape. The inset keeps land from showing along the world's edge. */
function createLandShape(zoom: number): Shape {
  const inset = 1 / getScale(zoom);
  return createRectangle([inset, inset, 1 - inset, 1 + POLAR_EXTENT]);
}

function listLayersAtZoom(zoom: number): BaseLayer[] {
  const layers: BaseLayer[] = ['sea', 'coast', 'borders'];
  if (zoom > INLAND_WATER_MAX_ZOOM) return layers;
  return zoom < RIVER_MIN_ZOOM ? [...layers, 'lakes'] : [...layers, 'lakes', 'rivers'];
}

/** A base layer that is not in `layers` gets empty path data. */
export function buildScene(
  viewport: Viewport,
  overlays: PathOverlay[],
  layers = listLayersAtZoom(viewport.camera.zoom),
): Scene {
  const tiles = listVisibleTiles(viewport);
  const getShapes = (layer: BaseLayer) =>
    layers.includes(layer) ? tiles.flatMap((tile) => tile[layer]) : [];
  return {
    land: formatFillPath([createLandShape(viewport.camera.zoom)], viewport),
    sea: formatFillPath([ARCTIC_OCEAN, ...getShapes('sea')], viewport),
    coast: formatStrokePath(getShapes('coast'), viewport),
    lakes: formatFillPath(getShapes('lakes'), viewport),
    rivers: formatStrokePath(getShapes('rivers'), viewport),
    borders: formatStrokePath(getShapes('borders'), viewport),
    overlays: overlays.map((overlay) => {
      const { fillRings, outlines } = getOverlayGeometry(overlay);
      const toShape = (line: Line) => ({ line, bounds: overlay.bounds });
      return {
        kind: overlay.kind,
        fillPath: formatFillPath(fillRings.map(toShape), viewport),
        strokePath: formatStrokePath(outlines.map(toShape), viewport),
      };
    }),
  };
}
