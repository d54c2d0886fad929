import type { PermissionState } from '../device/permission';

export interface LocalNotification {
  /** Each feature uses its own prefix, and cancels only ids with that prefix. */
  id: string;
  /** UTC epoch milliseconds. Must be in the future. */
  timeMs: number;
  title: string;
  body: string;
  /** Uses Android's alarm clock delivery, which battery saving cannot defer. */
  isTimeCritical: boolean;
}

export interface NotificationService {
  /** Creates or renames the Android channel. The root layout calls it at launch. */
  setChannelName(name: string): Promise<void>;
  /** `undetermined` means that `requestPermission` can still show the system prompt. */
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Always true on iOS. */
  hasExactAlarmPermission(): Promise<boolean>;
  /** Opens Android's "Alarms & reminders" setting and resolves when the user returns. */
  requestExactAlarmPermission(): Promise<void>;
  /** Calls `listener` whenever either permission may have changed. */
  subscribeToPermissionChanges(listener: () => void): () => void;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Does nothing when `id` is not scheduled. */
  cancel(id: string): Promise<void>;
  /** Calls `listener` once per tap, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): () => void;
}
