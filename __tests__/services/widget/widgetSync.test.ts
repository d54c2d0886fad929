import { MS_PER_DAY, MS_PER_MINUTE } from '../../../constants/units';
import type { Settings } from '../../../database/settings';
import { getCurrentEntry, type WidgetTimeline } from '../../../services/widget/widget';
import { startWidgetSync } from '../../../services/widget/widgetSync';
import { openTestDatabase } from '../../support/memoryStore';
import { findTown } from '../../support/places';

jest.useFakeTimers();

function startSync() {
  let nowMs = Date.parse('2027-01-08T12:00:00Z');
  const listeners = new Set<() => void>();
  const clock = {
    getTimeMs: () => nowMs,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const writeTimeline = jest.fn<Promise<void>, [WidgetTimeline]>().mockResolvedValue();
  const database = openTestDatabase();
  database.selections.put('2027-08-02', findTown('Tarifa'));
  return {
    ...startWidgetSync({ clock, widget: { getPlatform: () => 'ios', writeTimeline } }, database),
    database,
    writeTimeline,
    getWrittenEntry: () => getCurrentEntry(writeTimeline.mock.lastCall![0], nowMs),
    moveClock: (offsetMs: number) => {
      nowMs += offsetMs;
      listeners.forEach((listener) => listener());
    },
  };
}

async function startSyncAndWaitForWrite() {
  const sync = startSync();
  await jest.runAllTimersAsync();
  return sync;
}

test('writes once after launch, but not during it', async () => {
  const { writeTimeline } = startSync();
  expect(writeTimeline).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(writeTimeline).toHaveBeenCalledTimes(1);
});

test('writes rapid place changes once, with the last place', async () => {
  const { database, writeTimeline, getWrittenEntry } = await startSyncAndWaitForWrite();
  database.selections.put('2027-08-02', findTown('Seville'));
  database.selections.put('2027-08-02', findTown('Luxor'));
  await jest.runAllTimersAsync();
  expect(writeTimeline).toHaveBeenCalledTimes(2);
  expect(getWrittenEntry().summary.cityName).toBe('Luxor');
});

test.each<[Partial<Settings>, number]>([
  [{ eventOverride: '2026-08-12' }, 2],
  [{ language: 'ro' }, 2],
  [{ timeFormat: '12' }, 2],
  [{ theme: 'daylight' }, 1],
])('after the change %j the write count is %i', async (changes, expectedCount) => {
  const { database, writeTimeline } = await startSyncAndWaitForWrite();
  database.settings.update(changes);
  await jest.runAllTimersAsync();
  expect(writeTimeline).toHaveBeenCalledTimes(expectedCount);
});

test('flush writes nothing when nothing changed', async () => {
  const { flush, moveClock, writeTimeline } = await startSyncAndWaitForWrite();
  moveClock(MS_PER_MINUTE);
  flush();
  expect(writeTimeline).toHaveBeenCalledTimes(1);
});

test('flush writes a pending change at once', async () => {
  const { database, flush, getWrittenEntry } = await startSyncAndWaitForWrite();
  database.selections.put('2027-08-02', findTown('Luxor'));
  flush();
  expect(getWrittenEntry().summary.cityName).toBe('Luxor');
});

test('rewrites when the clock is set back', async () => {
  const { moveClock, getWrittenEntry } = await startSyncAndWaitForWrite();
  moveClock(-10 * MS_PER_DAY);
  expect(getWrittenEntry().snapshot.value).toBe('215');
});

test('retries a failed write until it succeeds', async () => {
  const { writeTimeline } = startSync();
  writeTimeline.mockRejectedValueOnce(new Error('Rejected')).mockImplementationOnce(() => {
    throw new Error('Thrown');
  });
  await jest.runAllTimersAsync();
  expect(writeTimeline).toHaveBeenCalledTimes(3);
});

test('writes nothing after stop', async () => {
  const { database, stop, writeTimeline } = startSync();
  stop();
  database.settings.update({ language: 'es' });
  await jest.runAllTimersAsync();
  expect(writeTimeline).not.toHaveBeenCalled();
});
