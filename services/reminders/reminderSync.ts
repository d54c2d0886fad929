import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '../../database';
import type { AppServices } from '../appServices';
import type { PermissionState } from '../device/permission';
import { createFormatter } from '../i18n/formatter';
import { listReminderNotifications, REMINDER_ID_PREFIX } from './reminderNotifications';

const RETRY_DELAY_MS = 15_000;

interface ReminderSyncStatus {
  /** Null until the first pass has ended. */
  permission: PermissionState | null;
  hasExactAlarms: boolean;
  hasFailed: boolean;
}

/** Keeps the system's scheduled reminders equal to the plan. No method rejects. */
export interface ReminderSync {
  status: StoreApi<ReminderSyncStatus>;
  /** Reconciles now and after every relevant change. Returns a function that stops it. */
  start(): () => void;
  /** Resolves after a pass that saw every change made before the call. */
  reconcile(): Promise<void>;
  requestPermission(): Promise<void>;
  requestExactAlarmPermission(): Promise<void>;
}

export function createReminderSync(
  { clock, notifications }: Pick<AppServices, 'clock' | 'notifications'>,
  database: Database,
): ReminderSync {
  const status = createStore<ReminderSyncStatus>(() => ({
    permission: null,
    hasExactAlarms: true,
    hasFailed: false,
  }));
  let lastPass = Promise.resolve();
  let isPassQueued = false;

  async function runPass(): Promise<void> {
    const formatter = createFormatter(database.settings.getState());
    await notifications.setChannelName(formatter.t('reminders.channelName'));
    const [permission, hasExactAlarms, scheduledIds] = await Promise.all([
      notifications.getPermission(),
      notifications.hasExactAlarmPermission(),
      notifications.listScheduledIds(),
    ]);
    const planned = listReminderNotifications(database, formatter, clock.getTimeMs());
    const orphanIds = scheduledIds.filter(
      (id) => id.startsWith(REMINDER_ID_PREFIX) && !planned.some((reminder) => reminder.id === id),
    );
    // Listed reminders are scheduled again: Android still lists those whose alarms a force stop
    // cleared, and does not upgrade an inexact alarm when the permission is granted.
    const schedulable = permission === 'granted' ? planned : [];
    const results = await Promise.allSettled([
      ...orphanIds.map((id) => notifications.cancel(id)),
      ...schedulable.map((reminder) => notifications.schedule(reminder)),
    ]);
    const hasFailed = results.some((result) => result.status === 'rejected');
    status.setState({ permission, hasExactAlarms, hasFailed });
  }

  /** Passes never overlap, and all calls made during one pass share the next. */
  function reconcile(): Promise<void> {
    if (isPassQueued) return lastPass;
    isPassQueued = true;
    lastPass = lastPass.then(() => {
      isPassQueued = false;
      return runPass().catch(reportFailure);
    });
    return lastPass;
  }

  function reportFailure(): void {
    status.setState({ hasFailed: true });
  }

  function handleChange(): void {
    void reconcile();
  }

  return {
    status,
    reconcile,
    start() {
      const unsubscribers = [
        database.reminders.subscribe(handleChange),
        database.selections.subscribe(handleChange),
        database.settings.subscribe(handleChange),
        notifications.subscribeToPermissionChanges(handleChange),
      ];
      const retryTimer = setInterval(() => {
        if (status.getState().hasFailed) handleChange();
      }, RETRY_DELAY_MS);
      handleChange();
      return () => {
        clearInterval(retryTimer);
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
    // Android 13+ shows its prompt only once a channel exists, and every pass creates the channel.
    requestPermission: () =>
      lastPass.then(() => notifications.requestPermission()).then(reconcile, reportFailure),
    requestExactAlarmPermission: () =>
      notifications.requestExactAlarmPermission().then(reconcile, reportFailure),
  };
}
