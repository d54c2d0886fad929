import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { RADII, SPACING } from '../../constants/theme';
import { useComparison } from '../compare/useComparison';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** The bottom padding that lets a list scroll clear of the shortcuts. */
export const SHORTCUTS_CLEARANCE = 80;

/** Floats over the bottom of its parent and opens the map or Compare. */
export function SpotShortcuts({ eventId }: { eventId: EventId }) {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const comparedCount = useComparison(eventId).places.length;
  return (
    <Row style={styles.bar}>
      <Touchable onPress={() => router.navigate('/map')} style={styles.shortcut}>
        <Icon icon={MapIcon} size={18} color="background" />
        <Text variant="captionStrong" color="background" numberOfLines={1}>
          {t('spots.map')}
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        onPress={() => router.navigate('/compare')}
        style={styles.shortcut}
        testID="open-compare"
      >
        <Icon icon={Scale} size={18} color="background" />
        <Text variant="captionStrong" color="background" numberOfLines={1}>
          {t('compare.title')}
        </Text>
        {comparedCount > 0 && (
          <View style={styles.count}>
            <Text variant="footnoteStrong" isCentered>
              {comparedCount}
            </Text>
          </View>
        )}
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  shortcut: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  divider: { width: 1, height: 20, backgroundColor: colors.muted },
  count: { minWidth: 20, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.background },
}));
