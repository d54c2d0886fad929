import * as fc from 'fast-check';

import { LANGUAGES } from '../../../constants/languages';
import { LEAD_TIMES_MIN } from '../../../constants/reminders';
import type { SavedSpot } from '../../../database/savedSpots';
import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import { updateReminderChoices } from '../../../services/reminders/reminderChoices';
import { listReminderNotifications } from '../../../services/reminders/reminderNotifications';
import { createReminderSync } from '../../../services/reminders/reminderSync';
import { getSavedPlace } from '../../../services/savedSpots/savedPlace';
import { deleteSpot } from '../../../services/savedSpots/spotActions';
import { eventIdArbitrary } from '../../support/arbitraries';
import { createFakeNotifications } from '../../support/fakeNotifications';
import { openTestDatabase } from '../../support/memoryStore';
import { findTown } from '../../support/places';
import { createChoices } from '../../support/reminderChoices';

const NOW_MS = Date.parse('2026-06-01T00:00:00Z');
const OTHER_NOTIFICATION = {
  timeMs: NOW_MS + 1,
  title: 'Other',
  body: '',
  isTimeCritical: true,
  isExact: true,
};

function createFixture(waitForSystem?: () => Promise<void>) {
  const fake = createFakeNotifications(waitForSystem);
  const database = openTestDatabase();
  const clock = { getTimeMs: () => NOW_MS, subscribe: jest.fn() };
  database.selections.put('2027-08-02', findTown('Tarifa'));
  database.reminders.put('2027-08-02', createChoices({ max: [15] }));
  return {
    ...fake,
    database,
    sync: createReminderSync({ clock, notifications: fake.notifications }, database),
    listTitles: () => [...fake.system.scheduled.values()].map(({ title }) => title),
  };
}

type Change = (fixture: ReturnType<typeof createFixture>) => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('cancels an orphaned reminder but not a notification with another prefix', async () => {
  const { sync, system, database } = createFixture();
  database.reminders.remove('2027-08-02');
  for (const id of ['reminder:orphan', 'cue:glassesOn'])
    system.scheduled.set(id, { ...OTHER_NOTIFICATION, id });
  await sync.reconcile();
  expect([...system.scheduled.keys()]).toEqual(['cue:glassesOn']);
});

test('keeps the reminders of 2027 while 2026 is viewed from another town', async () => {
  const { sync, database, listTitles } = createFixture();
  database.selections.remove('2027-08-02');
  database.selections.put('2026-08-12', findTown('Tarifa'));
  updateReminderChoices(
    database,
    getObservation('2027-08-02', findTown('Tarifa')),
    createChoices({ max: [5] }),
  );
  database.settings.update({ eventOverride: '2026-08-12' });
  database.selections.put('2026-08-12', findTown('Palma'));
  await sync.reconcile();
  expect(listTitles()).toEqual(['Maximum at 10:47:28']);
});

test('stops naming a selected spot once it is deleted', async () => {
  const { sync, system, database } = createFixture();
  const createdAt = new Date(NOW_MS).toISOString();
  const spot: SavedSpot = {
    ...findTown('Tarifa'),
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Ridge',
    note: '',
    eventId: '2027-08-02',
    createdAt,
    updatedAt: createdAt,
  };
  const listBodies = () => [...system.scheduled.values()].map(({ body }) => body);
  database.selections.put('2027-08-02', getSavedPlace(spot));
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  expect(listBodies()).toEqual([expect.stringMatching(/^Ridge/)]);

  deleteSpot(database, spot);
  await jest.advanceTimersByTimeAsync(0);
  expect(listBodies()).toEqual([expect.stringMatching(/^Near Tarifa/)]);
});

test('creates the localised channel before the permission prompt', async () => {
  const { sync, system, database } = createFixture();
  system.permission = 'undetermined';
  database.settings.update({ language: 'es' });
  sync.start();
  await sync.requestPermission();
  expect(system.channelNameAtPrompt).toBe('Avisos del eclipse');
});

test('upgrades inexact reminders when exact alarms are granted', async () => {
  const { sync, system } = createFixture();
  system.hasExactAlarms = false;
  await sync.reconcile();
  await sync.requestExactAlarmPermission();
  expect([...system.scheduled.values()]).toMatchObject([{ isExact: true }]);
});

test('cancels the reminders of the previous place even when scheduling fails', async () => {
  const { sync, system, database, listTitles } = createFixture();
  await sync.reconcile();
  system.isSchedulingFailing = true;
  database.selections.put('2027-08-02', findTown('Luxor'));
  await sync.reconcile();
  expect(listTitles()).toEqual([]);
});

test('reports a failure until an automatic retry succeeds', async () => {
  const { sync, system, listTitles } = createFixture();
  system.isSchedulingFailing = true;
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  expect(sync.status.getState().hasFailed).toBe(true);

  system.isSchedulingFailing = false;
  await jest.advanceTimersByTimeAsync(15_000);
  expect(sync.status.getState().hasFailed).toBe(false);
  expect(listTitles()).toEqual(['Maximum at 10:47:28']);
});

test('rapid changes with out-of-order system calls leave no duplicate or orphan', async () => {
  const towns = ['Tarifa', 'Luxor', 'Seville', 'Palma', 'Tunis', 'Cairo'].map((name) =>
    findTown(name),
  );
  const leadTimes = fc.subarray([...LEAD_TIMES_MIN], { minLength: 1 });
  const choicesArbitrary = fc
    .record({ c1: leadTimes, c2: leadTimes, max: leadTimes, c3: leadTimes }, { requiredKeys: [] })
    .map(createChoices);
  const settingsArbitrary = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    timeFormat: fc.constantFrom('12', '24'),
    eventOverride: eventIdArbitrary,
  });
  const changeArbitrary = fc.oneof(
    fc
      .tuple(eventIdArbitrary, fc.constantFrom(...towns))
      .map<Change>((args) => (fixture) => fixture.database.selections.put(...args)),
    eventIdArbitrary.map<Change>(
      (eventId) => (fixture) => fixture.database.selections.remove(eventId),
    ),
    fc
      .tuple(eventIdArbitrary, choicesArbitrary)
      .map<Change>((args) => (fixture) => fixture.database.reminders.put(...args)),
    settingsArbitrary.map<Change>(
      (settings) => (fixture) => fixture.database.settings.update(settings),
    ),
    fc
      .constantFrom('granted', 'denied')
      .map<Change>((permission) => (fixture) => fixture.setPermission(permission)),
  );
  const stepsArbitrary = fc.array(fc.tuple(changeArbitrary, fc.nat(60)), {
    minLength: 2,
    maxLength: 12,
  });
  const latenciesArbitrary = fc.array(fc.nat(40), { minLength: 7, maxLength: 7 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, latenciesArbitrary, async (steps, latenciesMs) => {
      let callCount = 0;
      const fixture = createFixture(
        () =>
          new Promise((resolve) =>
            setTimeout(resolve, latenciesMs[callCount++ % latenciesMs.length]),
          ),
      );
      const { sync, system, database } = fixture;
      const stopSync = sync.start();
      for (const [applyChange, delayMs] of steps) {
        applyChange(fixture);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      if (system.permission === 'denied') fixture.setPermission('granted');
      await jest.advanceTimersByTimeAsync(1000);
      stopSync();

      const planned = listReminderNotifications(
        database,
        createFormatter(database.settings.getState()),
        NOW_MS,
      );
      expect(system.scheduled.size).toBe(planned.length);
      expect(planned.map(({ id }) => system.scheduled.get(id))).toMatchObject(planned);
    }),
    { numRuns: 40 },
  );
});
