import { EVENT_IDS } from '../../constants/eclipses';
import type { ReminderPhase } from '../../constants/reminders';
import type { Database } from '../../database';
import type { Circumstances } from '../eclipse';
import { joinDetails, type Formatter } from '../i18n/formatter';
import type { LocalNotification } from '../notifications/notifications';
import { getObservation, type Observation } from '../places/observation';
import { getSelectedPlace } from '../plans/selection';
import { planReminders, type PlannedReminder } from './reminderPlan';

export const REMINDER_ID_PREFIX = 'reminder:';

/** Up to this lead time, a deferral of several minutes could outlast the phase. */
const MAX_TIME_CRITICAL_LEAD_MIN = 15;

function getAdviceKey({ sureWindow }: Circumstances, phase: ReminderPhase) {
  if (sureWindow === null) return 'throughout';
  if (phase === 'c1') return 'beforeLooking';
  return phase === 'c3' ? 'beforeEnd' : 'whileSunShows';
}

/** The text states a clock time, never a remaining time, so it stays true when delivered late. */
export function createReminderNotification(
  { t, formatTime, formatDate, formatUtcOffset, formatPlaceName }: Formatter,
  { eventId, place, circumstances, utcOffsetMin }: Observation,
  { milestone, leadTimeMin, triggerMs }: PlannedReminder,
): LocalNotification {
  const details = joinDetails(
    formatPlaceName(place),
    formatDate(milestone.timeMs, utcOffsetMin, 'weekday'),
    formatUtcOffset(utcOffsetMin),
  );
  return {
    // With the trigger in the id, an outdated reminder is cancelled even if its replacement fails.
    id: `${REMINDER_ID_PREFIX}${eventId}:${milestone.id}:${leadTimeMin}:${triggerMs}`,
    timeMs: triggerMs,
    title: t(`reminders.notification.${milestone.id}`, {
      time: formatTime(milestone.timeMs, utcOffsetMin, 'second'),
    }),
    body: `${details}\n${t(`reminders.advice.${getAdviceKey(circumstances, milestone.id)}`)}`,
    isTimeCritical: leadTimeMin <= MAX_TIME_CRITICAL_LEAD_MIN,
  };
}

/** The pending reminders of every event, whichever event is on screen. */
export function listReminderNotifications(
  database: Database,
  formatter: Formatter,
  nowMs: number,
): LocalNotification[] {
  return EVENT_IDS.flatMap((eventId) => {
    const choices = database.reminders.getState().get(eventId);
    const place = getSelectedPlace(database.selections.getState(), eventId);
    if (!choices || !place) return [];
    const observation = getObservation(eventId, place);
    return planReminders(observation.circumstances, choices, nowMs).map((reminder) =>
      createReminderNotification(formatter, observation, reminder),
    );
  });
}
