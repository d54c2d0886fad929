import type { OverlayKind } from '../../constants/map';
import type { Line } from '../../database/bundled/mapGeometry';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import { listVisibleTiles, type BaseLayer } from './baseTiles';
import { getScale, type Viewport } from './camera';
import { getOverlayGeometry } from './overlays';
import { createShape, formatFillPath, formatStrokePath, type Shape } from './pathData';

/** Rivers and lakes are accurate to a few kilometres: closer in, a town could change banks. */
const INLAND_WATER_MAX_ZOOM = 8.5;
const RIVER_MIN_ZOOM = 3.5;
/** In world units. Antarctica continues below the last row of tiles. */
const LAND_BOTTOM = 3;

/** SVG path data in screen points. */
export interface Scene extends Record<BaseLayer | 'land', string> {
  overlays: { kind: OverlayKind; fillPath: string; strokePath: string }[];
}

/** The sea is drawn over this shape. The inset keeps land from showing along the world's edge. */
function createLandShape(zoom: number): Shape {
  const min = 1 / getScale(zoom);
  const max = 1 - min;
  return createShape([
    [min, min],
    [max, min],
    [max, LAND_BOTTOM],
    [min, LAND_BOTTOM],
  ]);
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
    sea: formatFillPath(getShapes('sea'), viewport),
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
