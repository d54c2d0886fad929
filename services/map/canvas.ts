import type { EventId } from '../../constants/eclipses';
import type { Viewport } from './camera';
import { getOverlay, listVisibleOverlays } from './overlays';
import { buildScene } from './scene';

/** Drawn beyond each side of the view. Android holds the whole drawing as a bitmap. */
export const OVERSCAN_PT = 56;

/** At half the view's size and an eighth of its scale, the backdrop spans four views. */
const BACKDROP_SIZE_FACTOR = 0.5;
export const BACKDROP_SCALE = 1 / 8;

/** The bundled map's geometry: a sharp scene, and a coarse backdrop that a gesture uncovers. */
export function buildCanvas(eventId: EventId, { camera, width, height }: Viewport) {
  const viewport = { camera, width: width + 2 * OVERSCAN_PT, height: height + 2 * OVERSCAN_PT };
  const overlays = listVisibleOverlays(eventId, viewport);
  const backdropViewport = {
    camera: { ...camera, zoom: camera.zoom + Math.log2(BACKDROP_SCALE) },
    width: width * BACKDROP_SIZE_FACTOR,
    height: height * BACKDROP_SIZE_FACTOR,
  };
  return {
    viewport,
    overlays,
    scene: buildScene(viewport, overlays),
    backdropViewport,
    backdropScene: buildScene(backdropViewport, [getOverlay(eventId, 'band')], ['sea']),
  };
}
