import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';

import { useDeviceActions } from '../root/useDeviceActions';
import { Notice } from '../ui/Notice';
import { useEclipseDay, useSessionState } from './eclipseDayContext';

/** Says why the device's position is not confirmed. Before the day, only the permission counts. */
export function PositionNotice() {
  const { t } = useTranslation();
  const { openAppSettings } = useDeviceActions();
  const { locationPermission, requestLocation } = useEclipseDay();
  const fixStatus = useSessionState().live?.fixStatus;
  const handleRequest = () => void requestLocation();
  if (fixStatus === 'trusted' || locationPermission === undefined) return null;

  if (locationPermission !== 'granted') {
    return (
      <Notice
        tone="warning"
        icon={LocateOff}
        title={t('glasses.position.noPermission.title')}
        body={t('glasses.position.noPermission.body')}
        action={
          locationPermission === 'denied'
            ? { label: t('common.openSettings'), onPress: openAppSettings }
            : { label: t('glasses.position.allow'), onPress: handleRequest }
        }
      />
    );
  }
  if (fixStatus === undefined) return null;
  const isClockSlow = fixStatus === 'futureDated';
  const problem = isClockSlow ? 'slowClock' : 'noFix';
  return (
    <Notice
      tone={isClockSlow ? 'danger' : 'warning'}
      icon={isClockSlow ? ClockAlert : Locate}
      title={t(`glasses.position.${problem}.title`)}
      body={t(`glasses.position.${problem}.body`)}
      action={{ label: t('common.retry'), onPress: handleRequest }}
    />
  );
}
