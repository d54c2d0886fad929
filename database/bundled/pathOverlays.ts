import type { EventId } from '../../constants/eclipses';
import type { OverlayKind } from '../../constants/map';
import type { Bounds } from './mapGeometry';

/** 4 m at the equator. */
export const OVERLAY_DECIMALS = 7;

export interface PathOverlay {
  kind: OverlayKind;
  /** Seconds for a duration line, percent for a coverage line, otherwise 0. */
  value: number;
  /** Below this zoom the line would crowd its neighbours. */
  minZoom: number;
  bounds: Bounds;
  /** In world units. The band and the duration lines are rings. */
  encodedLines: string;
}

type PathOverlayTable = Record<EventId, PathOverlay[]>;

/** Required on first use to keep it out of start-up. */
export function loadPathOverlays(eventId: EventId): PathOverlay[] {
  return (require('./pathOverlays.json') as PathOverlayTable)[eventId];
}
