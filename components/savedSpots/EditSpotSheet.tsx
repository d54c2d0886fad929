import { useTranslation } from 'react-i18next';

import type { SavedSpot } from '../../database/savedSpots';
import { getObservation } from '../../services/places/observation';
import { getSavedPlace } from '../../services/savedSpots/savedPlace';
import { updateSpot } from '../../services/savedSpots/spotActions';
import { useDatabase, useServices } from '../root/appContext';
import { SpotFormSheet } from './SpotFormSheet';

/** Renames a spot and edits its note. Open while it is mounted. */
export function EditSpotSheet({ spot, onClose }: { spot: SavedSpot; onClose: () => void }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const database = useDatabase();
  return (
    <SpotFormSheet
      title={t('savedSpots.edit')}
      observation={getObservation(spot.eventId, getSavedPlace(spot))}
      initialText={spot}
      onSubmit={(text) => updateSpot(database, spot, text, clock.getTimeMs())}
      onClose={onClose}
    />
  );
}
