import type { EventId } from '../../constants/eclipses';
import type { LeadTimeMin } from '../../constants/reminders';
import type { Database } from '../../database';
import {
  DEFAULT_REMINDER_CHOICES,
  type PhaseChoice,
  type ReminderChoices,
} from '../../database/reminders';
import type { Circumstances } from '../eclipse';
import type { Observation } from '../places/observation';

export function getReminderChoices(
  choicesByEvent: ReadonlyMap<string, ReminderChoices>,
  eventId: EventId,
): ReminderChoices {
  return choicesByEvent.get(eventId) ?? DEFAULT_REMINDER_CHOICES;
}

export function updateReminderChoices(
  { reminders, selections }: Database,
  { eventId, place }: Observation,
  changes: Partial<ReminderChoices>,
): void {
  // Without a selection of its own, this event's reminders would follow the other event's place.
  if (!selections.getState().has(eventId)) selections.put(eventId, place);
  reminders.put(eventId, { ...getReminderChoices(reminders.getState(), eventId), ...changes });
}

/** Removing the last lead time disables the phase instead. */
export function toggleLeadTime(choice: PhaseChoice, leadTimeMin: LeadTimeMin): PhaseChoice {
  const leadTimesMin = choice.leadTimesMin.includes(leadTimeMin)
    ? choice.leadTimesMin.filter((candidate) => candidate !== leadTimeMin)
    : [...choice.leadTimesMin, leadTimeMin];
  return leadTimesMin.length === 0 ? { ...choice, isEnabled: false } : { ...choice, leadTimesMin };
}

/** The day before, shortly before first contact, and shortly before the main phase. */
export function getSuggestedChoices({ status }: Circumstances): Partial<ReminderChoices> {
  const c1: PhaseChoice = { isEnabled: true, leadTimesMin: [15, 1440] };
  const mainPhase: PhaseChoice = { isEnabled: true, leadTimesMin: [5] };
  return status === 'total' ? { c1, c2: mainPhase } : { c1, max: mainPhase };
}
