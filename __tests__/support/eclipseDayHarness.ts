import type { EventId } from '../../constants/eclipses';
import type { Database } from '../../database';
import type { PermissionState } from '../../services/device/permission';
import type { Observer } from '../../services/eclipse';
import { createEclipseDaySession } from '../../services/eclipseDay/session';
import type { LocationFix } from '../../services/location/location';
import type {
  LocalNotification,
  NotificationService,
} from '../../services/notifications/notifications';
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
  const scheduled = new Map<string, LocalNotification>();
  const utterances: { text: string; timeMs: number; backupTimeMs: number | undefined }[] = [];
  const notificationState = {
    permission: 'granted' as PermissionState,
    hasExactAlarms: true,
    isFailing: false,
  };
  const notifications: Partial<NotificationService> = {
    getPermission: () => Promise.resolve(notificationState.permission),
    hasExactAlarmPermission: () => Promise.resolve(notificationState.hasExactAlarms),
    schedule: (notification) =>
      notificationState.isFailing
        ? Promise.reject(new Error('Simulated scheduling failure'))
        : Promise.resolve(void scheduled.set(notification.id, notification)),
    cancel: (id) => Promise.resolve(void scheduled.delete(id)),
  };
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
      notifications: notifications as NotificationService,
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
