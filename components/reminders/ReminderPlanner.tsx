import type { Observation } from '../../services/places/observation';
import { NextReminderCard } from './NextReminderCard';
import { PhaseChoices } from './PhaseChoices';
import { DeliveryNotice, ExactAlarmNotice } from './ReminderNotices';
import { ReminderSchedule } from './ReminderSchedule';
import { usePlannedReminders, useReminderChoices } from './useReminders';

export function ReminderPlanner({ observation }: { observation: Observation }) {
  const choices = useReminderChoices(observation.eventId);
  const reminders = usePlannedReminders(observation.circumstances, choices);
  const hasReminders = reminders.length > 0;
  return (
    <>
      <DeliveryNotice hasReminders={hasReminders} />
      <NextReminderCard observation={observation} reminder={reminders[0]} />
      <PhaseChoices observation={observation} reminders={reminders} />
      {hasReminders && (
        <>
          <ExactAlarmNotice />
          <ReminderSchedule observation={observation} reminders={reminders} />
        </>
      )}
    </>
  );
}
