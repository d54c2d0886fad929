import type { EventId } from '../../constants/eclipses';
import { OVERLAY_KINDS, type OverlayKind } from '../../constants/map';
import { decodeLines, type Line } from '../../database/bundled/mapGeometry';
import {
  loadPathOverlays,
  OVERLAY_DECIMALS,
  type PathOverlay,
} from '../../database/bundled/pathOverlays';
import { memoizeByIdentity } from '../cache/memoizeByIdentity';
import { getWorldBounds, type Viewport } from './camera';
import { intersectsBounds, removeClipEdges } from './planar';
import { WORLD_BOUNDS } from './projection';

const WORLD_EDGE_TOLERANCE = 1e-4;
const FILLED_KINDS: OverlayKind[] = ['band', 'duration'];

/** In world units. */
interface OverlayGeometry {
  /** Empty for a kind that has no fill. */
  fillRings: Line[];
  /** Without the segments that close a ring along the antimeridian or a pole. */
  outlines: Line[];
}

export const getOverlayGeometry = memoizeByIdentity(
  ({ kind, encodedLines }: PathOverlay): OverlayGeometry => {
    const lines = decodeLines(encodedLines, OVERLAY_DECIMALS);
    return {
      fillRings: FILLED_KINDS.includes(kind) ? lines : [],
      outlines: lines.flatMap((line) => removeClipEdges(line, WORLD_BOUNDS, WORLD_EDGE_TOLERANCE)),
    };
  },
);

export function getOverlay(eventId: EventId, kind: 'band' | 'centralLine'): PathOverlay {
  return loadPathOverlays(eventId).find((overlay) => overlay.kind === kind)!;
}

/** In drawing order. */
export function listOverlaysAtZoom(eventId: EventId, zoom: number): PathOverlay[] {
  const overlays = loadPathOverlays(eventId).filter(({ minZoom }) => minZoom <= zoom);
  return OVERLAY_KINDS.flatMap((kind) => overlays.filter((overlay) => overlay.kind === kind));
}

export function listVisibleOverlays(eventId: EventId, viewport: Viewport): PathOverlay[] {
  const viewBounds = getWorldBounds(viewport);
  return listOverlaysAtZoom(eventId, viewport.camera.zoom).filter(({ bounds }) =>
    intersectsBounds(bounds, viewBounds),
  );
}
