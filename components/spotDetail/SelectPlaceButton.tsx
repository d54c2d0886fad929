import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../services/places/observation';
import { useIsSelected } from '../plans/useIsSelected';
import { useEventId } from '../plans/useSelection';
import { useDatabase } from '../root/appContext';
import { Button } from '../ui/Button';

/** Selects the place and its event, then shows them on Home. */
export function SelectPlaceButton({ observation }: { observation: Observation }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { selections, settings } = useDatabase();
  const { eventId, place } = observation;
  const isCurrentEvent = useEventId() === eventId;
  const isSelected = useIsSelected(observation);

  function selectPlace(): void {
    selections.put(eventId, place);
    if (!isCurrentEvent) settings.update({ eventOverride: eventId });
    router.dismissTo('/');
  }

  return (
    <Button
      variant={isSelected ? 'secondary' : 'primary'}
      icon={isSelected ? Check : MapPin}
      label={t(isSelected ? 'spotDetail.selected' : 'spotDetail.select')}
      onPress={selectPlace}
    />
  );
}
