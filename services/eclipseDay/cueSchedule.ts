import { GLASSES_ON_LEAD_MS } from '../../constants/eclipseDay';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import {
  isSunUpAt,
  type Circumstances,
  type TimeWindow,
  type TotalCircumstances,
  type VisibleCircumstances,
} from '../eclipse';
import type { VibrationPattern } from '../vibration/vibration';
import { getGlassesOffWindow } from './glasses';

/** The time that a cue has to itself, and the longest delay with which it is still spoken. */
const CUE_SLOT_MS = 5 * MS_PER_SECOND;
const WARNING_LEAD_MS = 15 * MS_PER_SECOND;

export type CueId =
  | 'c1'
  | 'sunrise'
  | 'totalityInTenMinutes'
  | 'totalityInOneMinute'
  | 'totalityInFifteenSeconds'
  | 'totality'
  | 'totalMaximum'
  | 'warning'
  | 'glassesOn'
  | 'maximumInTenMinutes'
  | 'maximumInOneMinute'
  | 'edgeMaximumInOneMinute'
  | 'maximum'
  | 'sunset'
  | 'c4';

export interface Cue<Id = CueId> {
  id: Id;
  timeMs: number;
  /** From this time the cue is dropped instead of spoken. */
  expiryMs: number;
}

export function createCue<const Id extends CueId>(id: Id, timeMs: number): Cue<Id> {
  return { id, timeMs, expiryMs: timeMs + CUE_SLOT_MS };
}

function listTotalityCues(
  { c2, max }: TotalCircumstances,
  offWindow: TimeWindow,
  isConfirmed: boolean,
): Cue[] {
  const announcements = [
    createCue('totalityInTenMinutes', c2 - 10 * MS_PER_MINUTE),
    createCue('totalityInOneMinute', c2 - MS_PER_MINUTE),
    createCue('totality', offWindow.startMs),
  ];
  if (!isConfirmed) return announcements;

  // A short totality moves the warning later, and then omits the cues that have no slot.
  const firstFreeMs = offWindow.startMs + CUE_SLOT_MS;
  const warningMs = Math.max(offWindow.endMs - WARNING_LEAD_MS, firstFreeMs);
  const hasMaximumSlot = firstFreeMs <= max && max + CUE_SLOT_MS <= warningMs;
  const hasWarningSlot = warningMs + CUE_SLOT_MS <= offWindow.endMs;
  return [
    ...announcements,
    createCue('totalityInFifteenSeconds', c2 - 15 * MS_PER_SECOND),
    ...(hasMaximumSlot ? [createCue('totalMaximum', max)] : []),
    ...(hasWarningSlot ? [createCue('warning', warningMs)] : []),
  ];
}

function listMaximumCues({ max, isAtEdge, visiblePeak }: VisibleCircumstances): Cue[] {
  if (visiblePeak.id !== 'max') return [];
  return [
    createCue('maximumInTenMinutes', max - 10 * MS_PER_MINUTE),
    createCue(isAtEdge ? 'edgeMaximumInOneMinute' : 'maximumInOneMinute', max - MS_PER_MINUTE),
    createCue('maximum', max),
  ];
}

function listBoundaryCues({ milestones }: VisibleCircumstances): Cue[] {
  return milestones.flatMap(({ id, timeMs, isVisible }) =>
    isVisible && id !== 'c2' && id !== 'max' && id !== 'c3' ? [createCue(id, timeMs)] : [],
  );
}

/** An edge place gets this cue too, for an observer who removed their glasses unprompted. */
function createGlassesOnCue(
  { max, c3, c4 }: TotalCircumstances,
  offWindow: TimeWindow | null,
): Cue {
  const timeMs = offWindow?.endMs ?? Math.max(c3 - GLASSES_ON_LEAD_MS, max + CUE_SLOT_MS);
  return { id: 'glassesOn', timeMs, expiryMs: c4 };
}

/** In chronological order. `isConfirmed` is true when `circumstances` are those of a trusted fix. */
export function listCues(
  circumstances: Circumstances,
  isConfirmed: boolean,
  excessLagMs = 0,
): Cue[] {
  if (circumstances.status === 'none') return [];
  const isTotal = circumstances.status === 'total';
  const offWindow = getGlassesOffWindow(circumstances, excessLagMs);
  const peakCues =
    isTotal && offWindow
      ? listTotalityCues(circumstances, offWindow, isConfirmed)
      : listMaximumCues(circumstances);
  const mainCues = [
    ...peakCues.filter(({ timeMs }) => isSunUpAt(circumstances, timeMs)),
    ...(isTotal ? [createGlassesOnCue(circumstances, offWindow)] : []),
  ];
  // A boundary cue is omitted where it would interrupt a main cue.
  const boundaryCues = listBoundaryCues(circumstances).filter(({ timeMs }) =>
    mainCues.every((cue) => Math.abs(cue.timeMs - timeMs) >= CUE_SLOT_MS),
  );
  return [...mainCues, ...boundaryCues].sort((first, second) => first.timeMs - second.timeMs);
}

export function getVibrationPattern(id: CueId | 'glassesOff'): VibrationPattern {
  return id === 'glassesOn' ? 'urgent' : 'single';
}
