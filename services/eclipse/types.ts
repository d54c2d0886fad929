/** All times are UTC epoch milliseconds, unrounded. */
import type { EventId, Phase } from '../../constants/eclipses';

export type MilestoneId = Phase | 'sunrise' | 'sunset';

/** A contact, the maximum, or a horizon crossing during the eclipse. */
export interface Milestone {
  id: MilestoneId;
  timeMs: number;
  /** False when the Sun is below the horizon. Hidden milestones get no countdown or reminder. */
  isVisible: boolean;
}

export interface TimeWindow {
  startMs: number;
  endMs: number;
}

interface BaseCircumstances {
  locationKey: string;
  eventId: EventId;
  /** Geometric values at maximum, also when the Sun is below the horizon. */
  magnitude: number;
  obscuration: number;
  sunAltMaxDeg: number;
  sunAzMaxDeg: number;
  /** True when `sunAltMaxDeg` is above HORIZON_ALTITUDE_DEG. */
  isSunUpAtMax: boolean;
  /** The largest covered fraction of the Sun's area while the Sun is up, 0..1. */
  visibleObscuration: number;
  /** True when the lunar limb could decide between total and partial. */
  isAtEdge: boolean;
  /** In chronological order. Empty when the eclipse is not visible. */
  milestones: Milestone[];
}

interface BaseVisibleCircumstances extends BaseCircumstances {
  c1: number;
  max: number;
  c4: number;
  /** The milestone at which `visibleObscuration` occurs: the maximum, sunrise or sunset. */
  visiblePeak: Milestone;
}

export interface TotalCircumstances extends BaseVisibleCircumstances {
  status: 'total';
  c2: number;
  c3: number;
  durationS: number;
  /** The only interval in which eye protection may be removed. Null when `isAtEdge`. */
  sureWindow: TimeWindow | null;
}

interface NoTotality {
  c2: null;
  c3: null;
  durationS: null;
  sureWindow: null;
}

interface PartialCircumstances extends BaseVisibleCircumstances, NoTotality {
  status: 'partial';
}

interface NotVisibleCircumstances extends BaseCircumstances, NoTotality {
  status: 'none';
  c1: null;
  max: null;
  c4: null;
  visiblePeak: null;
}

export type VisibleCircumstances = TotalCircumstances | PartialCircumstances;
export type Circumstances = VisibleCircumstances | NotVisibleCircumstances;
