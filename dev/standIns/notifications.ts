import type {
  LocalNotification,
  NotificationService,
} from '../../services/notifications/notifications';
import { createDevStore } from '../devStore';
import { devClock } from './clock';
import { getDevPermission, permissionStore, requestDevPermission } from './permissions';

export interface DevNotificationState {
  channelName: string | null;
  scheduled: LocalNotification[];
  delivered: LocalNotification[];
  /** True from a tap until the app handles it. Set before launch, it simulates a cold start. */
  hasPendingTap: boolean;
  isSchedulingFailing: boolean;
}

export const notificationStore = createDevStore<DevNotificationState>('notifications', {
  channelName: null,
  scheduled: [],
  delivered: [],
  hasPendingTap: false,
  isSchedulingFailing: false,
});

function deliverDueNotifications(): void {
  const nowMs = devClock.getTimeMs();
  const { scheduled, delivered } = notificationStore.getState();
  const due = scheduled.filter(({ timeMs }) => timeMs <= nowMs);
  if (due.length === 0) return;
  const isGranted = permissionStore.getState().notifications === 'granted';
  notificationStore.setState({
    scheduled: scheduled.filter(({ timeMs }) => timeMs > nowMs),
    delivered: isGranted ? [...delivered, ...due] : delivered,
  });
}

devClock.subscribe(deliverDueNotifications);

function listScheduledExcept(id: string): LocalNotification[] {
  return notificationStore.getState().scheduled.filter((notification) => notification.id !== id);
}

export const devNotifications: NotificationService = {
  setChannelName(channelName) {
    notificationStore.setState({ channelName });
    return Promise.resolve();
  },
  getPermission: () => getDevPermission('notifications'),
  requestPermission: () => requestDevPermission('notifications'),
  hasExactAlarmPermission: async () => (await getDevPermission('exactAlarms')) === 'granted',
  async requestExactAlarmPermission() {
    await requestDevPermission('exactAlarms');
  },
  subscribeToPermissionChanges: (listener) => permissionStore.subscribe(listener),
  listScheduledIds: () =>
    Promise.resolve(notificationStore.getState().scheduled.map(({ id }) => id)),
  schedule(notification) {
    if (notificationStore.getState().isSchedulingFailing)
      return Promise.reject(new Error(`Simulated failure while scheduling ${notification.id}`));
    const scheduled = [...listScheduledExcept(notification.id), notification];
    scheduled.sort((first, second) => first.timeMs - second.timeMs);
    notificationStore.setState({ scheduled });
    return Promise.resolve();
  },
  cancel(id) {
    notificationStore.setState({ scheduled: listScheduledExcept(id) });
    return Promise.resolve();
  },
  subscribeToTaps(listener) {
    function consumePendingTap(): void {
      if (!notificationStore.getState().hasPendingTap) return;
      notificationStore.setState({ hasPendingTap: false });
      listener();
    }
    consumePendingTap();
    return notificationStore.subscribe(consumePendingTap);
  },
};
