import { REMINDER_PHASES, type LeadTimeMin, type ReminderPhase } from '../../constants/reminders';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import type { ReminderChoices } from '../../database/reminders';
import type { Circumstances, Milestone } from '../eclipse';

export interface ReminderMilestone extends Milestone {
  id: ReminderPhase;
}

export interface PlannedReminder {
  milestone: ReminderMilestone;
  leadTimeMin: LeadTimeMin;
  /** A whole second, because iOS truncates trigger dates. */
  triggerMs: number;
}

/** The phases that a location offers reminders for. A partial location has no C2 or C3. */
export function listReminderMilestones({ milestones }: Circumstances): ReminderMilestone[] {
  return milestones.filter((milestone): milestone is ReminderMilestone =>
    REMINDER_PHASES.some((phase) => phase === milestone.id),
  );
}

/** The reminders that will fire after `nowMs`, in chronological order. */
export function planReminders(
  circumstances: Circumstances,
  choices: ReminderChoices,
  nowMs: number,
): PlannedReminder[] {
  return listReminderMilestones(circumstances)
    .filter(({ id, isVisible }) => isVisible && choices[id].isEnabled)
    .flatMap((milestone) => {
      const phaseMs = Math.round(milestone.timeMs / MS_PER_SECOND) * MS_PER_SECOND;
      return choices[milestone.id].leadTimesMin.map((leadTimeMin) => ({
        milestone,
        leadTimeMin,
        triggerMs: phaseMs - leadTimeMin * MS_PER_MINUTE,
      }));
    })
    .filter(({ triggerMs }) => triggerMs > nowMs)
    .sort((first, second) => first.triggerMs - second.triggerMs);
}
