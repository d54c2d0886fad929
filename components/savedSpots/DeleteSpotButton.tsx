import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { SavedSpot } from '../../database/savedSpots';
import { deleteSpot } from '../../services/savedSpots/spotActions';
import { useDatabase } from '../root/appContext';
import { IconButton } from '../ui/IconButton';
import { useShowToast } from '../ui/Toast';
import { useGoBack } from '../ui/useGoBack';
import { useNavigateOnce } from '../ui/useNavigateOnce';

/** Deletes at once, leaves the spot's screen and offers an undo. */
export function DeleteSpotButton({ spot }: { spot: SavedSpot }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const navigateOnce = useNavigateOnce();

  function deleteWithUndo(): void {
    const undoDeletion = deleteSpot(database, spot);
    showToast({
      message: t('savedSpots.deleted', { name: spot.name }),
      action: { label: t('savedSpots.undo'), onPress: undoDeletion },
    });
    goBack();
  }

  return (
    <IconButton
      icon={Trash}
      label={t('savedSpots.delete')}
      onPress={() => navigateOnce(deleteWithUndo)}
    />
  );
}
