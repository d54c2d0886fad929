import { useNotificationPermissions } from '../reminders/useNotificationPermissions';
import { useDatabase, useServices } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useEclipseDay } from './eclipseDayContext';

export function useCueSetup() {
  const { t, language } = useFormatter();
  const { speech } = useServices();
  const { settings } = useDatabase();
  const { requestLocation } = useEclipseDay();
  const { requestMissingPermissions } = useNotificationPermissions();

  async function setCuesEnabled(cuesEnabled: boolean): Promise<void> {
    settings.update({ cuesEnabled });
    if (!cuesEnabled) return;
    speech.speak(t('cues.soundCheck'), language);
    await requestLocation();
    await requestMissingPermissions();
  }

  return { setCuesEnabled };
}
