import {
  MAX_CLOCK_LAG_MS,
  MAX_FIX_ACCURACY_M,
  MAX_FIX_AGE_MS,
  MIN_MOVEMENT_M,
} from '../../constants/eclipseDay';
import type { Place } from '../../database/place';
import { getDistanceKm, type Coordinates } from '../geo/sphere';
import type { LocationFix } from '../location/location';
import { createPointPlace } from '../places/pointPlace';

export interface Position {
  fix: LocationFix;
  /** The device clock when `fix` arrived. */
  receivedMs: number;
  place: Place;
}

export type FixStatus = 'trusted' | 'missing' | 'stale' | 'inaccurate' | 'futureDated';

export function getFixStatus(position: Position | null, nowMs: number): FixStatus {
  if (!position) return 'missing';
  const { fix, receivedMs } = position;
  // Comparing with receivedMs keeps the fix untrusted after a slow clock has passed its timestamp.
  if (fix.timeMs - Math.min(receivedMs, nowMs) > MAX_CLOCK_LAG_MS) return 'futureDated';
  if (nowMs - fix.timeMs >= MAX_FIX_AGE_MS) return 'stale';
  return fix.accuracyM !== null && fix.accuracyM <= MAX_FIX_ACCURACY_M ? 'trusted' : 'inaccurate';
}

function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistanceKm(from, to) * 1000;
}

function isAtPlace(fix: LocationFix, place: Place): boolean {
  const climbM = (fix.elevationM ?? place.elevationM) - place.elevationM;
  return Math.hypot(getDistanceM(place, fix), climbM) < MIN_MOVEMENT_M;
}

/** Returns the position after `fix`. An inaccurate fix replaces a trusted one only by refuting it. */
export function applyFix(current: Position | null, fix: LocationFix, nowMs: number): Position {
  const place = current && isAtPlace(fix, current.place) ? current.place : createPointPlace(fix);
  const next = { fix, receivedMs: nowMs, place };
  const isRedundant =
    current !== null &&
    getFixStatus(current, nowMs) === 'trusted' &&
    getFixStatus(next, nowMs) === 'inaccurate' &&
    getDistanceM(current.fix, fix) <= (fix.accuracyM ?? MAX_FIX_ACCURACY_M);
  return isRedundant ? current : next;
}
