import { MS_PER_MINUTE, MS_PER_SECOND } from './units';

export const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;

/** A fix this old is renewed by request, because a stationary device can stop reporting. */
export const FIX_REFRESH_AGE_MS = MS_PER_MINUTE;

/** A fix dated ahead shows a slow device clock. GLASSES_ON_LEAD_MS absorbs this much lag. */
export const CLOCK_LAG_MARGIN_MS = 2 * MS_PER_SECOND;

/** Lag up to this brings "glasses on" forward. With more, the fix is not trusted. */
export const MAX_CLOCK_LAG_MS = 10 * MS_PER_SECOND;

/** Smaller movements are receiver noise. They shift the sure window by under a second. */
export const MIN_MOVEMENT_M = 20;

/** From the start of the sure window to "glasses off". Absorbs MIN_MOVEMENT_M. */
export const GLASSES_OFF_DELAY_MS = MS_PER_SECOND;

/**
 * From "glasses on" to the end of the sure window: CLOCK_LAG_MARGIN_MS, 3 s for speech to start
 * and be heard, and 5 s to put glasses on.
 */
export const GLASSES_ON_LEAD_MS = 10 * MS_PER_SECOND;

/** After "glasses on", the time for which no new fix or clock correction can revert it. */
export const GLASSES_ON_HOLD_MS = 30 * MS_PER_SECOND;
