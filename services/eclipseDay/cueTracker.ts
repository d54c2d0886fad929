import { MS_PER_SECOND } from '../../constants/units';
import type { Cue } from './cueSchedule';

/** A taken cue that is this far ahead again, after a clock or place change, is due once more. */
const REPEAT_THRESHOLD_MS = 5 * MS_PER_SECOND;

/** Returns each cue id once per time it becomes due. The schedule can change between calls. */
export function createCueTracker<Id>() {
  const takenIds = new Set<Id>();
  return {
    /** Returns the latest cue that is due, unexpired and not yet taken. */
    takeDueCue(cues: readonly Cue<Id>[], nowMs: number): Id | null {
      let dueId: Id | null = null;
      for (const { id, timeMs, expiryMs } of cues) {
        if (timeMs - nowMs > REPEAT_THRESHOLD_MS) takenIds.delete(id);
        if (timeMs <= nowMs && nowMs < expiryMs && !takenIds.has(id)) {
          takenIds.add(id);
          dueId = id;
        }
      }
      return dueId;
    },
  };
}
