import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useReminderSync } from '../reminders/ReminderSyncProvider';
import { useDeviceActions } from '../root/useDeviceActions';
import { Notice } from '../ui/Notice';
import { useSessionState } from './eclipseDayContext';
import { useCueSetup } from './useCueSetup';

/** Says why the "glasses on" notification cannot be scheduled. Renders nothing when it can. */
export function BackupNotice() {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceActions();
  const { requestBackupPermissions } = useCueSetup();
  const { hasBackupFailed } = useSessionState();
  const { permission, hasExactAlarms } = useStore(useReminderSync().status);
  const isPermissionMissing =
    permission === 'denied' ||
    permission === 'undetermined' ||
    (permission === 'granted' && !hasExactAlarms);
  if (!isPermissionMissing && !hasBackupFailed) return null;

  const permissionAction =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: openAppSettings }
      : { label: t('glasses.backup.allow'), onPress: () => void requestBackupPermissions() };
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
