import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { PermissionState } from '../device/permission';
import type { NotificationService } from './notifications';

const CHANNEL_ID = 'eclipse';

function toPermissionState({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PermissionState {
  // Android 13+ reports `denied` before the first prompt, so canAskAgain decides. It also reports
  // `denied` with `granted` set when the permission is held but notifications are switched off.
  return !granted && canAskAgain ? 'undetermined' : status;
}

export const expoNotifications: NotificationService = {
  async setChannelName(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
    });
  },
  getPermission: async () => toPermissionState(await getPermissionsAsync()),
  async requestPermission() {
    return toPermissionState(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  async hasExactAlarmPermission() {
    return (await getExactAlarmPermissionsAsync()).granted;
  },
  async requestExactAlarmPermission() {
    await requestExactAlarmPermissionsAsync();
  },
  subscribeToPermissionChanges(listener) {
    // Neither system has a change event, but its prompts and settings both deactivate the app.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  async listScheduledIds() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  async schedule({ id, timeMs, title, body, isTimeCritical }) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID,
        delivery: isTimeCritical ? 'alarmClock' : 'bestEffort',
      },
    });
  },
  cancel: (id) => cancelScheduledNotificationAsync(id),
  subscribeToTaps(listener) {
    function consumeTap(): void {
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(consumeTap);
    // The tap that launched the app was emitted before any listener existed.
    if (getLastNotificationResponse()) consumeTap();
    return () => subscription.remove();
  },
};
