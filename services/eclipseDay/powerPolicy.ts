/** When the screen and the location receiver stay on. */
import { MS_PER_HOUR } from '../../constants/units';
import type { Circumstances } from '../eclipse';

/** How long before C1 the cues keep the screen on outside Sky. */
const KEEP_AWAKE_LEAD_MS = MS_PER_HOUR;
/** How long after C4 the cues track the position: C4 can be later where the device is. */
const TRACKING_MARGIN_MS = MS_PER_HOUR;

interface Activity {
  /** Undefined except on the day of an eclipse. */
  circumstances: Circumstances | undefined;
  isSkyActive: boolean;
  areCuesActive: boolean;
}

export function shouldKeepAwake(activity: Activity, nowMs: number): boolean {
  const { circumstances, isSkyActive, areCuesActive } = activity;
  if (!circumstances || circumstances.status === 'none' || nowMs > circumstances.c4) return false;
  return isSkyActive || (areCuesActive && nowMs >= circumstances.c1 - KEEP_AWAKE_LEAD_MS);
}

export function shouldTrackPosition(activity: Activity, nowMs: number): boolean {
  const { circumstances, isSkyActive, areCuesActive } = activity;
  if (!circumstances) return false;
  // With no eclipse at the selected place, the device may still be somewhere that has one.
  const hasEnded = circumstances.c4 !== null && nowMs >= circumstances.c4 + TRACKING_MARGIN_MS;
  return isSkyActive || (areCuesActive && !hasEnded);
}
