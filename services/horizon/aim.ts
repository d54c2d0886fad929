import { RAD_PER_DEG } from '../../constants/units';
import { normalizeBearing, normalizeSignedAngle } from '../geo/sphere';
import { clamp } from '../math/clamp';
import type { Attitude } from '../orientation/orientation';

/** Where the holder of the device is looking. */
export interface Aim {
  /** Clockwise from true north. */
  headingDeg: number;
  /** The altitude that the back of the device faces: −90 flat, 0 upright, 90 at the zenith. */
  altitudeDeg: number;
  /** The screen's clockwise turn from level. Fades to zero towards flat, where it is undefined. */
  rollDeg: number;
}

export type Turn = 'left' | 'right' | 'around' | 'aligned';

interface Vector {
  east: number;
  north: number;
  up: number;
}

/** Altitude ranges over which the heading's reference changes from the back to the top edge. */
const DOWNWARD_BLEND_DEG = { start: -30, end: -60 };
const UPWARD_BLEND_DEG = { start: 70, end: 85 };

const ALIGNED_LIMIT_DEG = 5;
const TURN_AROUND_LIMIT_DEG = 150;
const TURN_HYSTERESIS_DEG = 3;

function combineVectors(
  first: Vector,
  firstScale: number,
  second: Vector,
  secondScale: number,
): Vector {
  return {
    east: first.east * firstScale + second.east * secondScale,
    north: first.north * firstScale + second.north * secondScale,
    up: first.up * firstScale + second.up * secondScale,
  };
}

/** The interface's right and top directions and the back's normal, in world axes. */
function getScreenAxes({ yawRad, pitchRad, rollRad, screenRotationDeg }: Attitude) {
  const sinYaw = Math.sin(yawRad);
  const cosYaw = Math.cos(yawRad);
  const sinPitch = Math.sin(pitchRad);
  const cosPitch = Math.cos(pitchRad);
  const unrolledX = { east: cosYaw, north: sinYaw, up: 0 };
  const unrolledZ = { east: sinYaw * sinPitch, north: -cosYaw * sinPitch, up: cosPitch };
  const deviceX = combineVectors(unrolledX, Math.cos(rollRad), unrolledZ, -Math.sin(rollRad));
  const deviceY = { east: -sinYaw * cosPitch, north: cosYaw * cosPitch, up: sinPitch };
  const screenRad = screenRotationDeg * RAD_PER_DEG;
  return {
    right: combineVectors(deviceX, Math.cos(screenRad), deviceY, -Math.sin(screenRad)),
    top: combineVectors(deviceX, Math.sin(screenRad), deviceY, Math.cos(screenRad)),
    back: combineVectors(unrolledX, -Math.sin(rollRad), unrolledZ, -Math.cos(rollRad)),
  };
}

/**
 * The back's bearing is undefined when the device is flat, and the top edge's when it is upright.
 * Blending the two keeps the heading constant while the device tilts from flat to skyward.
 */
export function getAim(attitude: Attitude, declinationDeg: number): Aim {
  const { right, top, back } = getScreenAxes(attitude);
  const altitudeDeg = Math.asin(clamp(back.up, -1, 1)) / RAD_PER_DEG;
  const { start, end } = altitudeDeg < 0 ? DOWNWARD_BLEND_DEG : UPWARD_BLEND_DEG;
  const topWeight = clamp((altitudeDeg - start) / (end - start), 0, 1);
  // Dividing by the cosine gives the back's horizontal part unit length, so the blend is even.
  const backScale = (1 - topWeight) / Math.cos(altitudeDeg * RAD_PER_DEG);
  // With the back facing the sky, the top edge points behind the holder.
  const forward = combineVectors(back, backScale, top, altitudeDeg < 0 ? topWeight : -topWeight);
  return {
    headingDeg: normalizeBearing(
      Math.atan2(forward.east, forward.north) / RAD_PER_DEG + declinationDeg,
    ),
    altitudeDeg,
    rollDeg: ((1 - topWeight) * Math.atan2(-right.up, top.up)) / RAD_PER_DEG,
  };
}

/** The equivalent of `angleDeg` nearest to `previousDeg`, so that 359° → 1° animates over 2°. */
export function unwrapAngle(angleDeg: number, previousDeg: number): number {
  return previousDeg + normalizeSignedAngle(angleDeg - previousDeg);
}

/** `previousTurn` widens its own range, so that sensor noise cannot alternate two results. */
export function getTurn(headingDeg: number, azimuthDeg: number, previousTurn: Turn | null): Turn {
  const offsetDeg = normalizeSignedAngle(azimuthDeg - headingDeg);
  const getMarginDeg = (turn: Turn) => (turn === previousTurn ? TURN_HYSTERESIS_DEG : 0);
  if (Math.abs(offsetDeg) <= ALIGNED_LIMIT_DEG + getMarginDeg('aligned')) return 'aligned';
  if (Math.abs(offsetDeg) >= TURN_AROUND_LIMIT_DEG - getMarginDeg('around')) return 'around';
  return offsetDeg < 0 ? 'left' : 'right';
}
