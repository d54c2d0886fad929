import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';

import { RADII } from '../../constants/theme';
import { findComparedPlace } from '../../services/compare/comparison';
import type { Observation } from '../../services/places/observation';
import { useComparison } from '../compare/useComparison';
import { useFormatter } from '../root/LocaleProvider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const COMPARE_TOGGLE_WIDTH = 52;

/** Adds a place to its event's comparison, or removes it. */
export function CompareToggle({ observation: { eventId, place } }: { observation: Observation }) {
  const { t, formatPlaceName } = useFormatter();
  const styles = useStyles();
  const router = useRouter();
  const { places, addPlace, removePlace } = useComparison(eventId);
  const comparedPlace = findComparedPlace(places, place);
  const color = comparedPlace ? 'background' : 'muted';

  function togglePlace() {
    if (comparedPlace) removePlace(comparedPlace);
    else addPlace(place, { label: t('compare.title'), onPress: () => router.navigate('/compare') });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={comparedPlace !== undefined}
      aria-label={t('spots.comparePlace', { place: formatPlaceName(place) })}
      onPress={togglePlace}
    >
      <Row justify="center" style={[styles.pill, comparedPlace && styles.checkedPill]}>
        <Icon icon={comparedPlace ? Check : Plus} size={13} color={color} />
        <Icon icon={Scale} size={17} color={color} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    width: COMPARE_TOGGLE_WIDTH,
    height: 30,
    gap: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.raised,
  },
  checkedPill: { backgroundColor: colors.text },
}));
