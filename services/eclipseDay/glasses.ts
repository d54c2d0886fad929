/** The one rule for eye protection. The screen and the spoken cues both derive from it. */
import { GLASSES_OFF_DELAY_MS, GLASSES_ON_LEAD_MS } from '../../constants/eclipseDay';
import type { Circumstances, TimeWindow } from '../eclipse';
import type { Stage } from '../sky/stage';

/** Every state but `off` means glasses on, and names the reason. */
export type GlassesState =
  'off' | 'beforeTotality' | 'afterTotality' | 'unconfirmed' | 'edge' | 'partial';

/**
 * The sure window less its margins. Null at partial and edge places. `excessLagMs` moves only the
 * end, so that the window is safe whether the device clock or the fix has the right time.
 */
export function getGlassesOffWindow(
  { sureWindow }: Circumstances,
  excessLagMs = 0,
): TimeWindow | null {
  return (
    sureWindow && {
      startMs: sureWindow.startMs + GLASSES_OFF_DELAY_MS,
      endMs: sureWindow.endMs - GLASSES_ON_LEAD_MS - excessLagMs,
    }
  );
}

/** `isConfirmed` is true when `circumstances` are those of a trusted fix. */
export function getGlassesState(
  circumstances: Circumstances,
  isConfirmed: boolean,
  nowMs: number,
  excessLagMs: number,
): GlassesState {
  const offWindow = getGlassesOffWindow(circumstances, excessLagMs);
  if (!offWindow) return circumstances.isAtEdge ? 'edge' : 'partial';
  if (nowMs >= offWindow.endMs) return 'afterTotality';
  if (!isConfirmed) return 'unconfirmed';
  return nowMs >= offWindow.startMs ? 'off' : 'beforeTotality';
}

/** Describing the corona invites a look with the naked eye, so it requires glasses to be off. */
export function isHintSafe(stage: Stage, areGlassesOff: boolean): boolean {
  return stage !== 'totality' || areGlassesOff;
}
