import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { M_PER_KM } from '../../constants/units';
import type { Camera } from '../../services/map/camera';
import { getScaleBar } from '../../services/map/scaleBar';
import { useFormatter } from '../root/LocaleProvider';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';

const MAX_BAR_WIDTH = 84;
const ATTRIBUTION = '© OpenStreetMap';

/** The scale bar, and the credit for the bundled coasts. */
export function MapFooter({ camera, hasAttribution }: { camera: Camera; hasAttribution: boolean }) {
  const { t, formatLength } = useFormatter();
  const styles = useStyles();
  const { distanceKm, width } = getScaleBar(camera, MAX_BAR_WIDTH);
  const distance = formatLength(distanceKm * M_PER_KM);
  return (
    <Row gap="xs" justify="space-between" style={styles.footer}>
      <Row
        accessible
        role="img"
        aria-label={t('map.scale', { distance })}
        gap="sm"
        style={styles.label}
        testID="map-scale"
      >
        <View style={[styles.bar, { width }]} />
        <Text variant="footnote">{distance}</Text>
      </Row>
      {hasAttribution && (
        <Text
          variant="footnote"
          color="muted"
          numberOfLines={1}
          style={[styles.label, styles.attribution]}
        >
          {ATTRIBUTION}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { pointerEvents: 'none' },
  label: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  bar: { height: 5, borderColor: colors.text, borderWidth: 1, borderTopWidth: 0 },
  attribution: { fontSize: 10 },
}));
