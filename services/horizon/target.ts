import { AT_HORIZON_ALTITUDE_DEG } from '../../constants/eclipses';
import { RAD_PER_DEG } from '../../constants/units';
import { getSkyGeometry, type Milestone } from '../eclipse';
import type { Observation } from '../places/observation';

/** From this altitude, facing the wrong way is at most a 30° error on the sky. */
const MIN_OVERHEAD_ALTITUDE_DEG = 75;

/** Conventional widths at arm's length. */
const FIST_WIDTH_DEG = 10;
const FINGER_WIDTH_DEG = 2;
const MAX_FINGER_COUNT = 4;

/** Where the Sun is at the deepest visible moment of the eclipse. */
export interface HorizonTarget {
  /** The maximum, or the sunrise or sunset when the maximum is below the horizon. */
  milestone: Milestone;
  azimuthDeg: number;
  /** Geometric, and at least zero. */
  altitudeDeg: number;
  kind: 'onHorizon' | 'raised' | 'overhead';
}

function getTargetKind(altitudeDeg: number): HorizonTarget['kind'] {
  if (altitudeDeg < AT_HORIZON_ALTITUDE_DEG) return 'onHorizon';
  return altitudeDeg < MIN_OVERHEAD_ALTITUDE_DEG ? 'raised' : 'overhead';
}

/** Null when the eclipse is not visible. */
export function getHorizonTarget({
  eventId,
  place,
  circumstances,
}: Observation): HorizonTarget | null {
  const milestone = circumstances.visiblePeak;
  if (!milestone) return null;
  const { sunAltDeg, sunAzDeg } = getSkyGeometry(eventId, place, milestone.timeMs);
  const altitudeDeg = Math.max(0, sunAltDeg);
  return { milestone, azimuthDeg: sunAzDeg, altitudeDeg, kind: getTargetKind(altitudeDeg) };
}

/** An altitude in whole fingers or, from about one fist, to the nearest half fist. */
export function getHandMeasure(altitudeDeg: number): { unit: 'fingers' | 'fists'; count: number } {
  const fingerCount = Math.max(1, Math.round(altitudeDeg / FINGER_WIDTH_DEG));
  return fingerCount <= MAX_FINGER_COUNT
    ? { unit: 'fingers', count: fingerCount }
    : { unit: 'fists', count: Math.round((2 * altitudeDeg) / FIST_WIDTH_DEG) / 2 };
}

/**
 * The least distance at which an obstacle `heightM` above the observer's eyes is below
 * `altitudeDeg`, rounded up to a whole metre and to two significant digits.
 */
export function getClearDistanceM(heightM: number, altitudeDeg: number): number {
  const distanceM = heightM / Math.tan(altitudeDeg * RAD_PER_DEG);
  const stepM = 10 ** Math.max(0, Math.floor(Math.log10(distanceM)) - 1);
  return Math.ceil(distanceM / stepM) * stepM;
}
