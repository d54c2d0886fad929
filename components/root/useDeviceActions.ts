import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/Toast';
import { useServices } from './appContext';

/** The device's hand-offs as event handlers that report a failure in a toast. */
export function useDeviceActions() {
  const { device } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();

  function reportFailure(action: Promise<void>): void {
    action.catch(() => showToast({ message: t('common.openFailed') }));
  }

  return {
    openUrl: (url: string) => reportFailure(device.openUrl(url)),
    openAppSettings: () => reportFailure(device.openAppSettings()),
    shareText: (text: string) => reportFailure(device.shareText(text)),
  };
}
