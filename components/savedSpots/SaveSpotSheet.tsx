import { randomUUID } from 'expo-crypto';

import type { EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import type { SpotText } from '../../database/savedSpots';
import { getObservation } from '../../services/places/observation';
import { getSavedPlace } from '../../services/savedSpots/savedPlace';
import { createSpot } from '../../services/savedSpots/spotActions';
import { useDatabase, useServices } from '../root/appContext';
import { useFormatter } from '../root/LocaleProvider';
import { useShowToast } from '../ui/Toast';
import { SpotFormSheet } from './SpotFormSheet';

interface Props {
  eventId: EventId;
  place: Place;
  /** Also called on saving, before `onSaved`. */
  onClose: () => void;
  onSaved?: (savedPlace: Place) => void;
}

/** Saves `place` as a new spot. Open while it is mounted. */
export function SaveSpotSheet({ eventId, place, onClose, onSaved }: Props) {
  const { t, formatPlaceName } = useFormatter();
  const { clock } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();

  function saveSpot(text: SpotText): void {
    const id = randomUUID();
    const spot = createSpot(database, { id, eventId, place, text }, clock.getTimeMs());
    showToast({ message: t('savedSpots.saved', { name: spot.name }) });
    onSaved?.(getSavedPlace(spot));
  }

  return (
    <SpotFormSheet
      title={t('savedSpots.save')}
      observation={getObservation(eventId, place)}
      initialText={{ name: formatPlaceName(place), note: '' }}
      onSubmit={saveSpot}
      onClose={onClose}
    />
  );
}
