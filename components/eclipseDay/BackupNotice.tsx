import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useNotificationPermissions } from '../reminders/useNotificationPermissions';
import { useDeviceActions } from '../root/useDeviceActions';
import { Notice } from '../ui/Notice';
import { useSessionState } from './eclipseDayContext';

/** Says why the "glasses on" notification cannot be scheduled. Renders nothing when it can. */
export function BackupNotice() {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceActions();
  const { hasBackupFailed } = useSessionState();
  const { permission, hasExactAlarms, requestMissingPermissions } = useNotificationPermissions();
  const isPermissionMissing =
    permission === 'denied' ||
    permission === 'undetermined' ||
    (permission === 'granted' && !hasExactAlarms);
  if (!isPermissionMissing && !hasBackupFailed) return null;

  const permissionAction =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: openAppSettings }
      : { label: t('glasses.backup.allow'), onPress: () => void requestMissingPermissions() };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('glasses.backup.title')}
      body={t(isPermissionMissing ? 'glasses.backup.notPermitted' : 'glasses.backup.failed')}
      action={isPermissionMissing ? permissionAction : undefined}
    />
  );
}
