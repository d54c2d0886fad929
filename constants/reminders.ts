/** In chronological order. */
export const REMINDER_PHASES = ['c1', 'c2', 'max', 'c3'] as const;

export const LEAD_TIMES_MIN = [5, 15, 30, 60, 1440] as const;

export type ReminderPhase = (typeof REMINDER_PHASES)[number];
export type LeadTimeMin = (typeof LEAD_TIMES_MIN)[number];
