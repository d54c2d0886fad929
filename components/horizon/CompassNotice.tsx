import CompassIcon from 'lucide-react-native/icons/compass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useDeviceActions } from '../root/useDeviceActions';
import { Notice } from '../ui/Notice';
import type { Compass } from './useCompass';

/** Says why the compass is static or unreliable. Renders nothing while it works. */
export function CompassNotice({ compass: { status, restart } }: { compass: Compass }) {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceActions();
  if (status === null || status === 'calibrated') return null;

  const texts = {
    title: t(`horizon.status.${status}.title`),
    body: t(`horizon.status.${status}.body`),
  };
  if (status === 'uncalibrated') return <Notice tone="warning" icon={InfinityIcon} {...texts} />;
  if (status === 'locationDenied') {
    const action = { label: t('common.openSettings'), onPress: openAppSettings };
    return <Notice tone="info" icon={MapPinOff} action={action} {...texts} />;
  }
  return (
    <Notice
      tone="info"
      icon={CompassIcon}
      action={{ label: t('common.retry'), onPress: restart }}
      {...texts}
    />
  );
}
