import type { EventId } from '../../../constants/eclipses';
import type { ReminderChoices } from '../../../database/reminders';
import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import { toggleLeadTime } from '../../../services/reminders/reminderChoices';
import { createReminderNotification } from '../../../services/reminders/reminderNotifications';
import { planReminders } from '../../../services/reminders/reminderPlan';
import { findTown } from '../../support/places';
import { createChoices } from '../../support/reminderChoices';

const ALL_PHASES = createChoices({ c1: [5], c2: [5], max: [5], c3: [5] });
const formatter = createFormatter({ language: 'en', timeFormat: '24' });

function planNotifications(
  town: string,
  eventId: EventId,
  choices: ReminderChoices,
  now = '2026-01-01T00:00:00Z',
) {
  const observation = getObservation(eventId, findTown(town));
  return planReminders(observation.circumstances, choices, Date.parse(now)).map((reminder) => ({
    phase: reminder.milestone.id,
    ...createReminderNotification(formatter, observation, reminder),
  }));
}

// Expected times are those of fixtures/towns.csv.
describe('planReminders', () => {
  test('subtracts each lead time from its phase and sorts by trigger', () => {
    const choices = createChoices({ c1: [5], max: [15, 1440], c3: [60] });
    const notifications = planNotifications('Tarifa', '2027-08-02', choices);
    expect(notifications.map(({ timeMs }) => new Date(timeMs).toISOString())).toEqual([
      '2027-08-01T08:47:28.000Z',
      '2027-08-02T07:35:54.000Z',
      '2027-08-02T07:49:48.000Z',
      '2027-08-02T08:32:28.000Z',
    ]);
  });

  test.each([
    { town: 'Seville', eventId: '2027-08-02', expected: ['c1', 'max'] },
    { town: 'Tunis', eventId: '2026-08-12', expected: ['c1'] },
    { town: 'Cairo', eventId: '2026-08-12', expected: [] },
  ] as const)('plans only the phases that $town sees', ({ town, eventId, expected }) => {
    expect(planNotifications(town, eventId, ALL_PHASES).map(({ phase }) => phase)).toEqual(
      expected,
    );
  });

  test('skips triggers at or before nowMs', () => {
    const notifications = planNotifications(
      'Tarifa',
      '2027-08-02',
      ALL_PHASES,
      '2027-08-02T08:42:28Z',
    );
    expect(notifications.map(({ phase }) => phase)).toEqual(['c3']);
  });
});

describe('createReminderNotification', () => {
  test('states the place and the local clock time of the phase', () => {
    expect(planNotifications('Tangier', '2027-08-02', createChoices({ c3: [5] }))).toMatchObject([
      {
        title: 'Totality ends at 08:49:35',
        body: 'Tangier · Mon 2 Aug · UTC+0\nEclipse glasses must be on before then, and whenever any bright Sun shows.',
      },
    ]);
  });

  test.each([
    { town: 'Seville', eventId: '2027-08-02' },
    { town: 'Bilbao', eventId: '2026-08-12' },
  ] as const)('keeps glasses on throughout at $town', ({ town, eventId }) => {
    const adviceLines = planNotifications(town, eventId, ALL_PHASES).map(
      ({ body }) => body.split('\n')[1],
    );
    expect(new Set(adviceLines)).toEqual(new Set(['Keep eclipse glasses on throughout.']));
  });

  test('marks only lead times up to 15 minutes as time-critical', () => {
    const notifications = planNotifications(
      'Tarifa',
      '2027-08-02',
      createChoices({ c2: [30, 15, 5] }),
    );
    expect(notifications.map(({ isTimeCritical }) => isTimeCritical)).toEqual([false, true, true]);
  });
});

describe('toggleLeadTime', () => {
  test('adds a missing lead time', () => {
    expect(toggleLeadTime({ isEnabled: true, leadTimesMin: [5] }, 60).leadTimesMin).toEqual([
      5, 60,
    ]);
  });

  test('removes a present lead time', () => {
    expect(toggleLeadTime({ isEnabled: true, leadTimesMin: [5, 60] }, 5).leadTimesMin).toEqual([
      60,
    ]);
  });

  test('disables the phase instead of removing its last lead time', () => {
    expect(toggleLeadTime({ isEnabled: true, leadTimesMin: [5] }, 5)).toEqual({
      isEnabled: false,
      leadTimesMin: [5],
    });
  });
});
