import type { EventId } from '../../constants/eclipses';
import type { Database } from '../../database';
import type { Observer } from '../../services/eclipse';
import { createEclipseDaySession } from '../../services/eclipseDay/session';
import type { LocationFix } from '../../services/location/location';
import { createFakeNotifications } from './fakeNotifications';
import { openTestDatabase } from './memoryStore';
import { findTown } from './places';

interface Options {
  startMs: number;
  town?: string;
  eventId?: EventId;
  /** The database of an earlier harness, to simulate a restart. */
  database?: Database;
}

/** Runs a real session, with cues enabled, on a manual clock and recording services. */
export function createEclipseDayHarness({
  startMs,
  town = 'Tarifa',
  eventId = '2027-08-02',
  database = openTestDatabase(),
}: Options) {
  let nowMs = startMs;
  const listeners = new Set<() => void>();
  const { notifications, system: notificationState } = createFakeNotifications();
  const { scheduled } = notificationState;
  const utterances: { text: string; timeMs: number; backupTimeMs: number | undefined }[] = [];
  const vibrate = jest.fn();

  database.selections.put(eventId, findTown(town));
  database.settings.update({ cuesEnabled: true });
  const session = createEclipseDaySession(
    {
      clock: {
        getTimeMs: () => nowMs,
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      speech: {
        prepare: jest.fn(),
        stop: jest.fn(),
        speak: (text) =>
          utterances.push({
            text,
            timeMs: nowMs,
            backupTimeMs: [...scheduled.values()][0]?.timeMs,
          }),
      },
      vibration: { vibrate },
      notifications,
    },
    database,
  );
  session.start();

  /** Ticks twice, so that the second tick sees the outcome of any scheduling. */
  async function setClock(timeMs: number): Promise<void> {
    nowMs = timeMs;
    listeners.forEach((listener) => listener());
    await new Promise((resolve) => setImmediate(resolve));
    listeners.forEach((listener) => listener());
  }

  return {
    session,
    database,
    utterances,
    scheduled,
    notificationState,
    vibrate,
    setClock,
    sendFix({ lat, lon, elevationM }: Observer, overrides: Partial<LocationFix> = {}) {
      session.receiveFix({ lat, lon, elevationM, accuracyM: 10, timeMs: nowMs, ...overrides });
      return setClock(nowMs);
    },
    getGlassesState: () => session.store.getState().live?.glasses,
    listSpokenTexts: () => utterances.map(({ text }) => text),
  };
}
