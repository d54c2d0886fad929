import { View } from 'react-native';

import { normalizeBearing } from '../../services/geo/sphere';
import type { SkyProjection } from '../../services/horizon/skyWindow';
import { useFormatter } from '../root/LocaleProvider';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';

const STEP_DEG = 15;
const COMPASS_POINT_STEP_DEG = 45;
const MARK_WIDTH = 40;

/** Bearings along the window's top edge. They overlap a full turn, so panning wraps unseen. */
export function BearingTape({
  azimuthDeg,
  projection,
}: {
  azimuthDeg: number;
  projection: SkyProjection;
}) {
  const styles = useStyles();
  const { formatCompassPoint, formatDegrees } = useFormatter();
  const { width, azimuthScale } = projection;
  const stepDeg = STEP_DEG * azimuthScale < MARK_WIDTH ? COMPASS_POINT_STEP_DEG : STEP_DEG;
  const halfSpanDeg = 180 + width / 2 / azimuthScale;
  const firstDeg = Math.floor((azimuthDeg - halfSpanDeg) / stepDeg) * stepDeg;
  return Array.from({ length: Math.ceil((2 * halfSpanDeg) / stepDeg) + 1 }, (_, index) => {
    const bearingDeg = firstDeg + index * stepDeg;
    const left = (width - MARK_WIDTH) / 2 + (bearingDeg - azimuthDeg) * azimuthScale;
    const isCompassPoint = bearingDeg % COMPASS_POINT_STEP_DEG === 0;
    return (
      <View key={index} style={[styles.mark, { left }, !isCompassPoint && styles.minorMark]}>
        <View style={styles.tick} />
        <Text variant={isCompassPoint ? 'footnoteStrong' : 'footnote'} allowFontScaling={false}>
          {isCompassPoint
            ? formatCompassPoint(bearingDeg)
            : formatDegrees(normalizeBearing(bearingDeg))}
        </Text>
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  mark: { position: 'absolute', top: 0, width: MARK_WIDTH, alignItems: 'center', gap: 1 },
  minorMark: { opacity: 0.7 },
  tick: { width: 1, height: 6, backgroundColor: colors.text },
}));
