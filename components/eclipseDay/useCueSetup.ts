import { useReminderSync } from '../reminders/ReminderSyncProvider';
import { useDatabase, useServices } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useEclipseDay } from './eclipseDayContext';

export function useCueSetup() {
  const { t, language } = useFormatter();
  const { speech } = useServices();
  const { settings } = useDatabase();
  const { requestLocation } = useEclipseDay();
  const reminderSync = useReminderSync();

  async function requestBackupPermissions(): Promise<void> {
    await reminderSync.requestPermission();
    const { permission, hasExactAlarms } = reminderSync.status.getState();
    if (permission === 'granted' && !hasExactAlarms) {
      await reminderSync.requestExactAlarmPermission();
    }
  }

  async function setCuesEnabled(cuesEnabled: boolean): Promise<void> {
    settings.update({ cuesEnabled });
    if (!cuesEnabled) return;
    speech.speak(t('cues.soundCheck'), language);
    await requestLocation();
    await requestBackupPermissions();
  }

  return { setCuesEnabled, requestBackupPermissions };
}
