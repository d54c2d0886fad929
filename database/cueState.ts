import { z } from 'zod';

import type { RecordStorage } from './recordStorage';
import { openRecord, type RecordStore } from './recordStores';

const cueStateSchema = z.object({
  /** True from a spoken "glasses off" until the spoken "glasses on", across restarts. */
  isGlassesOnPending: z.boolean(),
});

type CueState = z.infer<typeof cueStateSchema>;

export function openCueState(storage: RecordStorage): RecordStore<CueState> {
  return openRecord(storage, 'cueState:v1', cueStateSchema, { isGlassesOnPending: false });
}
