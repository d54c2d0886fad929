import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Keyboard, View } from 'react-native';

import { MAX_FIX_ACCURACY_M } from '../../constants/limits';
import { M_PER_KM } from '../../constants/units';
import type { Place } from '../../database/place';
import { requestCurrentFix, type LocationFailure } from '../../services/location/currentFix';
import type { LocationFix } from '../../services/location/location';
import { createPointPlace } from '../../services/places/pointPlace';
import { useServices } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useDeviceActions } from '../root/useDeviceActions';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { useShowToast } from '../ui/Toast';

export function MyLocationButton({ onPick }: { onPick: (place: Place) => void }) {
  const { t, formatDistance } = useFormatter();
  const { location } = useServices();
  const { openAppSettings } = useDeviceActions();
  const showToast = useShowToast();
  const { mutate, data, isPending } = useMutation({
    mutationFn: () => requestCurrentFix(location),
    networkMode: 'always',
  });
  const failure = typeof data === 'string' ? data : null;
  const settingsAction = { label: t('common.openSettings'), onPress: openAppSettings };

  function handleResult(result: LocationFix | LocationFailure): void {
    if (typeof result === 'string') return;
    if (result.accuracyM !== null && result.accuracyM > MAX_FIX_ACCURACY_M) {
      const distance = formatDistance(result.accuracyM / M_PER_KM);
      showToast({
        message: t('search.location.approximate', { distance }),
        action: settingsAction,
      });
    }
    onPick(createPointPlace(result));
  }

  function handlePress(): void {
    Keyboard.dismiss();
    // A callback passed to `mutate` is dropped on unmount, so a late fix overrides no other choice.
    mutate(undefined, { onSuccess: handleResult });
  }

  return (
    <Column gap="md">
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t(isPending ? 'search.location.busy' : 'search.location.action')}
        isBusy={isPending}
        onPress={handlePress}
      />
      {failure && (
        <View role="alert">
          <Notice
            tone="warning"
            icon={LocateOff}
            title={t(`search.location.${failure}.title`)}
            body={t(`search.location.${failure}.body`)}
            action={failure === 'denied' ? settingsAction : undefined}
          />
        </View>
      )}
    </Column>
  );
}
