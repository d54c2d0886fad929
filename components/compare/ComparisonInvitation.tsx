import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';

import type { EventId } from '../../constants/eclipses';
import { MAX_COMPARISON_SIZE, MIN_COMPARISON_SIZE } from '../../constants/limits';
import { findComparedPlace } from '../../services/compare/comparison';
import { useOptionalSelection } from '../plans/useSelection';
import { useFormatter } from '../root/LocaleProvider';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useComparison } from './useComparison';

/** Shown while there are too few places to compare. It offers the selected place as a shortcut. */
export function ComparisonInvitation({ eventId }: { eventId: EventId }) {
  const { t, formatPlaceName } = useFormatter();
  const { places, addPlace } = useComparison(eventId);
  const selection = useOptionalSelection();
  const state = places.length === 0 ? 'empty' : 'single';
  return (
    <>
      <EmptyState
        icon={Scale}
        title={t(`compare.${state}.title`)}
        body={t(`compare.${state}.body`, { min: MIN_COMPARISON_SIZE, max: MAX_COMPARISON_SIZE })}
      />
      {selection?.eventId === eventId && !findComparedPlace(places, selection.place) && (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t('compare.addSelected', { name: formatPlaceName(selection.place) })}
          onPress={() => addPlace(selection.place)}
        />
      )}
    </>
  );
}
