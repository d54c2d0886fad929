import { useStore } from 'zustand';

import type { EventId } from '../../constants/eclipses';
import { REMINDER_PHASES } from '../../constants/reminders';
import { MS_PER_SECOND } from '../../constants/units';
import type { ReminderChoices } from '../../database/reminders';
import type { Circumstances } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import {
  getReminderChoices,
  updateReminderChoices,
} from '../../services/reminders/reminderChoices';
import { planReminders, type PlannedReminder } from '../../services/reminders/reminderPlan';
import { useDatabase } from '../root/appContext';
import { useClockValue } from '../root/useClockValue';
import { useReminderSync } from './ReminderSyncProvider';

export function useReminderChoices(eventId: EventId): ReminderChoices {
  return useStore(useDatabase().reminders, (records) => getReminderChoices(records, eventId));
}

/** Re-renders only when a reminder's time passes. */
export function usePlannedReminders(
  circumstances: Circumstances,
  choices: ReminderChoices,
): PlannedReminder[] {
  const nextTriggerMs = useClockValue(
    (nowMs) => planReminders(circumstances, choices, nowMs)[0]?.triggerMs,
  );
  if (nextTriggerMs === undefined) return [];
  return planReminders(circumstances, choices, nextTriggerMs - MS_PER_SECOND);
}

/** Returns a function that stores changes, and asks for the permission when it enables a phase. */
export function useUpdateReminders(observation: Observation) {
  const database = useDatabase();
  const sync = useReminderSync();
  const choices = useReminderChoices(observation.eventId);
  return (changes: Partial<ReminderChoices>): void => {
    updateReminderChoices(database, observation, changes);
    const isEnabling = REMINDER_PHASES.some(
      (phase) => changes[phase]?.isEnabled && !choices[phase].isEnabled,
    );
    if (isEnabling && sync.status.getState().permission !== 'granted')
      void sync.requestPermission();
  };
}
