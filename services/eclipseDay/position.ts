import {
  CLOCK_LAG_MARGIN_MS,
  MAX_CLOCK_LAG_MS,
  MAX_FIX_AGE_MS,
  MIN_MOVEMENT_M,
} from '../../constants/eclipseDay';
import { MAX_FIX_ACCURACY_M } from '../../constants/limits';
import { M_PER_KM, MS_PER_SECOND } from '../../constants/units';
import type { Place } from '../../database/place';
import { getDistanceKm, type Coordinates } from '../geo/sphere';
import type { LocationFix } from '../location/location';
import { clamp } from '../math/clamp';
import { createPointPlace } from '../places/pointPlace';

export interface Position {
  fix: LocationFix;
  /** The device clock when `fix` arrived. */
  receivedMs: number;
  /** The furthest ahead that any fix was dated on arrival. Only some fixes carry satellite time. */
  peakClockLagMs: number;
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

/** The device clock's lag beyond CLOCK_LAG_MARGIN_MS, rounded up to whole seconds. */
export function getExcessLagMs(position: Position | null, nowMs: number): number {
  if (!position) return 0;
  const lagMs = Math.max(position.peakClockLagMs, position.fix.timeMs - nowMs);
  const excessMs = clamp(lagMs, CLOCK_LAG_MARGIN_MS, MAX_CLOCK_LAG_MS) - CLOCK_LAG_MARGIN_MS;
  return Math.ceil(excessMs / MS_PER_SECOND) * MS_PER_SECOND;
}

function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistanceKm(from, to) * M_PER_KM;
}

function isAtPlace(fix: LocationFix, place: Place): boolean {
  const climbM = (fix.elevationM ?? place.elevationM) - place.elevationM;
  return Math.hypot(getDistanceM(place, fix), climbM) < MIN_MOVEMENT_M;
}

/** True for a cached or delayed `fix` that predates the one in use. */
function isOutOfOrder(current: Position, fix: LocationFix, nowMs: number): boolean {
  return Math.min(current.fix.timeMs, nowMs) - fix.timeMs > MAX_CLOCK_LAG_MS;
}

/** Returns the position after `fix`. An inaccurate fix replaces a trusted one only by refuting it. */
export function applyFix(current: Position | null, fix: LocationFix, nowMs: number): Position {
  if (current && isOutOfOrder(current, fix, nowMs)) return current;
  const place = current && isAtPlace(fix, current.place) ? current.place : createPointPlace(fix);
  const peakClockLagMs = Math.max(current?.peakClockLagMs ?? 0, fix.timeMs - nowMs);
  const next = { fix, receivedMs: nowMs, peakClockLagMs, place };
  const isRedundant =
    current !== null &&
    getFixStatus(current, nowMs) === 'trusted' &&
    getFixStatus(next, nowMs) === 'inaccurate' &&
    getDistanceM(current.fix, fix) <= (fix.accuracyM ?? MAX_FIX_ACCURACY_M);
  return isRedundant ? current : next;
}
