import { MS_PER_SECOND } from '../../constants/units';
import type { Circumstances, TimeWindow } from '../eclipse';
import { createCue, listCues, type Cue } from './cueSchedule';

const LEAD_IN_MS = 70 * MS_PER_SECOND;
const LEAD_OUT_MS = 25 * MS_PER_SECOND;

const REHEARSAL_CUE_IDS = [
  'totalityInOneMinute',
  'totalityInFifteenSeconds',
  'totality',
  'totalMaximum',
  'warning',
  'glassesOn',
  'maximumInOneMinute',
  'edgeMaximumInOneMinute',
  'maximum',
] as const;

export type RehearsalCueId = (typeof REHEARSAL_CUE_IDS)[number];

export interface Rehearsal extends TimeWindow {
  cues: Cue<RehearsalCueId>[];
}

/** The minutes around totality or a partial maximum. Null when the maximum is not visible. */
export function planRehearsal(circumstances: Circumstances): Rehearsal | null {
  if (circumstances.status === 'none' || circumstances.visiblePeak.id !== 'max') return null;
  const { c2, max, c3 } = circumstances;
  const cues = listCues(circumstances, true).flatMap((cue) => {
    const id = REHEARSAL_CUE_IDS.find((candidate) => candidate === cue.id);
    // The rehearsal announces the start of totality itself, which precedes the sure window.
    return id ? [createCue(id, id === 'totality' && c2 !== null ? c2 : cue.timeMs)] : [];
  });
  return { startMs: (c2 ?? max) - LEAD_IN_MS, endMs: (c3 ?? max) + LEAD_OUT_MS, cues };
}
