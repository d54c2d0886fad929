import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useReminderSync } from '../reminders/ReminderSyncProvider';
import { useServices } from '../root/appContext';
import { Notice } from '../ui/Notice';

/** Offers the permission that the Android widget's timer needs. Renders nothing once granted. */
export function WidgetTimerNotice() {
  const { t } = useTranslation();
  const platform = useServices().widget.getPlatform();
  const reminderSync = useReminderSync();
  const { hasExactAlarms } = useStore(reminderSync.status);
  if (platform !== 'android' || hasExactAlarms) return null;
  return (
    <Notice
      tone="info"
      icon={Timer}
      title={t('widget.timerNotice.title')}
      body={t('widget.timerNotice.body')}
      action={{
        label: t('reminders.inexact.allow'),
        onPress: () => void reminderSync.requestExactAlarmPermission(),
      }}
    />
  );
}
