import { z } from 'zod';

import { LEAD_TIMES_MIN, REMINDER_PHASES } from '../constants/reminders';
import type { RecordStorage } from './recordStorage';
import { openCollection, type RecordCollection } from './recordStores';

const phaseChoiceSchema = z.object({
  isEnabled: z.boolean(),
  /** Kept while the phase is disabled, so that enabling it again restores them. */
  leadTimesMin: z.array(z.literal(LEAD_TIMES_MIN)).min(1),
});

const reminderChoicesSchema = z.record(z.enum(REMINDER_PHASES), phaseChoiceSchema);

export type PhaseChoice = z.infer<typeof phaseChoiceSchema>;
export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

export const DEFAULT_REMINDER_CHOICES: ReminderChoices = {
  c1: { isEnabled: false, leadTimesMin: [15] },
  c2: { isEnabled: false, leadTimesMin: [5] },
  max: { isEnabled: false, leadTimesMin: [15] },
  c3: { isEnabled: false, leadTimesMin: [5] },
};

/** The reminder choices of each event, by event id. */
export function openReminders(storage: RecordStorage): RecordCollection<ReminderChoices> {
  return openCollection(storage, 'reminders:v1:', reminderChoicesSchema);
}
