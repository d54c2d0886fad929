import type { PermissionState } from '../../services/device/permission';
import type {
  LocalNotification,
  NotificationService,
} from '../../services/notifications/notifications';

/** An in-memory system scheduler. Each call takes effect only after `waitForSystem` resolves. */
export function createFakeNotifications(waitForSystem = () => Promise.resolve()) {
  const system = {
    scheduled: new Map<string, LocalNotification & { isExact: boolean }>(),
    permission: 'granted' as PermissionState,
    hasExactAlarms: true,
    isSchedulingFailing: false,
    channelName: null as string | null,
    channelNameAtPrompt: null as string | null,
  };
  const permissionListeners = new Set<() => void>();

  async function callSystem<Result>(operation: () => Result): Promise<Result> {
    await waitForSystem();
    return operation();
  }

  const notifications: NotificationService = {
    setChannelName: (name) =>
      callSystem(() => {
        system.channelName = name;
      }),
    getPermission: () => callSystem(() => system.permission),
    requestPermission: () =>
      callSystem(() => {
        system.channelNameAtPrompt = system.channelName;
        system.permission = 'granted';
        return system.permission;
      }),
    hasExactAlarmPermission: () => callSystem(() => system.hasExactAlarms),
    requestExactAlarmPermission: () =>
      callSystem(() => {
        system.hasExactAlarms = true;
      }),
    subscribeToPermissionChanges(listener) {
      permissionListeners.add(listener);
      return () => permissionListeners.delete(listener);
    },
    listScheduledIds: () => callSystem(() => [...system.scheduled.keys()]),
    schedule: (notification) =>
      callSystem(() => {
        if (system.isSchedulingFailing) throw new Error(`Cannot schedule ${notification.id}`);
        system.scheduled.set(notification.id, { ...notification, isExact: system.hasExactAlarms });
      }),
    cancel: (id) =>
      callSystem(() => {
        system.scheduled.delete(id);
      }),
    subscribeToTaps: jest.fn(),
  };

  function setPermission(permission: PermissionState): void {
    system.permission = permission;
    permissionListeners.forEach((listener) => listener());
  }

  return { notifications, system, setPermission };
}
