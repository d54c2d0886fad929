import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { useNotificationPermissions } from '../reminders/useNotificationPermissions';
import { useServices } from '../root/appContext';
import { Notice } from '../ui/Notice';

/** Offers the permission that the Android widget's timer needs. Renders nothing once granted. */
export function WidgetTimerNotice() {
  const { t } = useTranslation();
  const platform = useServices().widget.getPlatform();
  const { hasExactAlarms, requestExactAlarmPermission } = useNotificationPermissions();
  if (platform !== 'android' || hasExactAlarms) return null;
  return (
    <Notice
      tone="info"
      icon={Timer}
      title={t('widget.timerNotice.title')}
      body={t('widget.timerNotice.body')}
      action={{
        label: t('reminders.inexact.allow'),
        onPress: () => void requestExactAlarmPermission(),
      }}
    />
  );
}
