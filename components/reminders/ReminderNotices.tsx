import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDeviceActions } from '../root/useDeviceActions';
import { Notice } from '../ui/Notice';
import { useReminderSync } from './ReminderSyncProvider';

/** Says why reminders will not arrive. Renders nothing when they will. */
export function DeliveryNotice({ hasReminders }: { hasReminders: boolean }) {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceActions();
  const sync = useReminderSync();
  const { permission, hasFailed } = useStore(sync.status);

  if (permission === 'denied' || (permission === 'undetermined' && hasReminders)) {
    return (
      <Notice
        tone="danger"
        icon={BellOff}
        title={t('reminders.blocked.title')}
        body={t('reminders.blocked.body')}
        action={
          permission === 'denied'
            ? { label: t('common.openSettings'), onPress: openAppSettings }
            : { label: t('reminders.blocked.allow'), onPress: () => void sync.requestPermission() }
        }
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={t('reminders.failed.title')}
      body={t('reminders.failed.body')}
      action={{ label: t('common.retry'), onPress: () => void sync.reconcile() }}
    />
  );
}

export function ExactAlarmNotice() {
  const { t } = useTranslation();
  const sync = useReminderSync();
  const { permission, hasExactAlarms } = useStore(sync.status);
  if (permission !== 'granted' || hasExactAlarms) return null;
  return (
    <Notice
      tone="warning"
      icon={AlarmClock}
      title={t('reminders.inexact.title')}
      body={t('reminders.inexact.body')}
      action={{
        label: t('reminders.inexact.allow'),
        onPress: () => void sync.requestExactAlarmPermission(),
      }}
    />
  );
}
