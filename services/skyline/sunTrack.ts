import { getSkyGeometry } from '../eclipse';
import { normalizeSignedAngle } from '../geo/sphere';
import { clamp } from '../math/clamp';
import type { Observation } from '../places/observation';
import { getApparentAltitudeDeg } from './refraction';

export interface SkyPoint {
  /** Azimuth relative to the Sun's azimuth at maximum, positive to the right. */
  offsetDeg: number;
  /** Apparent altitude. */
  altitudeDeg: number;
}

export function getSunPoint(
  { eventId, place, circumstances }: Observation,
  timeMs: number,
): SkyPoint {
  const { sunAltDeg, sunAzDeg } = getSkyGeometry(eventId, place, timeMs);
  return {
    offsetDeg: normalizeSignedAngle(sunAzDeg - circumstances.sunAzMaxDeg),
    altitudeDeg: getApparentAltitudeDeg(sunAltDeg),
  };
}

const TRACK_SEGMENT_COUNT = 48;
const MIN_HALF_SPAN_DEG = 20;
const MAX_HALF_SPAN_DEG = 180;
const SPAN_PADDING_FACTOR = 1.3;

/** The Sun's path from first to last contact. Empty when the eclipse is not visible. */
export function getSunTrack(observation: Observation): SkyPoint[] {
  const { c1, c4 } = observation.circumstances;
  if (c1 === null) return [];
  return Array.from({ length: TRACK_SEGMENT_COUNT + 1 }, (_, index) =>
    getSunPoint(observation, c1 + ((c4 - c1) * index) / TRACK_SEGMENT_COUNT),
  );
}

/** The azimuth range on each side of maximum that contains `track` with a margin. */
export function getHalfSpanDeg(track: SkyPoint[]): number {
  const maxOffsetDeg = Math.max(...track.map(({ offsetDeg }) => Math.abs(offsetDeg)));
  return clamp(maxOffsetDeg * SPAN_PADDING_FACTOR, MIN_HALF_SPAN_DEG, MAX_HALF_SPAN_DEG);
}
