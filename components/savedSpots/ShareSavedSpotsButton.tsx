import Share2 from 'lucide-react-native/icons/share-2';

import type { EventId } from '../../constants/eclipses';
import { formatSavedSpotsShareText } from '../../services/links/shareText';
import { useFormatter } from '../root/LocaleProvider';
import { useDeviceActions } from '../root/useDeviceActions';
import { IconButton } from '../ui/IconButton';
import { useSavedSpots } from './useSavedPlaces';

/** An icon button for the heading of a list. Renders nothing when the event has no saved spot. */
export function ShareSavedSpotsButton({ eventId }: { eventId: EventId }) {
  const formatter = useFormatter();
  const { shareText } = useDeviceActions();
  const spots = useSavedSpots(eventId);
  if (spots.length === 0) return null;
  return (
    <IconButton
      icon={Share2}
      label={formatter.t('savedSpots.shareAll')}
      onPress={() => shareText(formatSavedSpotsShareText(formatter, eventId, spots))}
    />
  );
}
