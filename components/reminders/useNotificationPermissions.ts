import { useStore } from 'zustand';

import { useReminderSync } from './ReminderSyncProvider';

/** The notification and exact-alarm permissions. Each request also reschedules the reminders. */
export function useNotificationPermissions() {
  const sync = useReminderSync();
  const { permission, hasExactAlarms } = useStore(sync.status);

  async function requestMissingPermissions(): Promise<void> {
    await sync.requestPermission();
    const status = sync.status.getState();
    if (status.permission === 'granted' && !status.hasExactAlarms) {
      await sync.requestExactAlarmPermission();
    }
  }

  return {
    permission,
    hasExactAlarms,
    requestMissingPermissions,
    requestExactAlarmPermission: () => sync.requestExactAlarmPermission(),
  };
}
