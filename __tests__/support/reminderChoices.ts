import type { LeadTimeMin, ReminderPhase } from '../../constants/reminders';
import { DEFAULT_REMINDER_CHOICES, type ReminderChoices } from '../../database/reminders';

/** Enables exactly the phases of `leadTimesByPhase`. */
export function createChoices(
  leadTimesByPhase: Partial<Record<ReminderPhase, LeadTimeMin[]>>,
): ReminderChoices {
  const enabledChoices = Object.entries(leadTimesByPhase).map(
    ([phase, leadTimesMin]) => [phase, { isEnabled: true, leadTimesMin }] as const,
  );
  return { ...DEFAULT_REMINDER_CHOICES, ...Object.fromEntries(enabledChoices) };
}
