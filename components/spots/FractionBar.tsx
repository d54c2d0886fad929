import { View } from 'react-native';

import { RADII, SKY_COLORS } from '../../constants/theme';
import { clamp } from '../../services/math/clamp';
import { createThemedStyles, useThemeName } from '../ui/theme';

/** Illustrates a figure that stands beside it. `fraction` is clamped to 0..1. */
export function FractionBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const backgroundColor = useThemeName() === 'night' ? SKY_COLORS.sun : SKY_COLORS.sunOnLight;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { backgroundColor, width: `${100 * clamp(fraction, 0, 1)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: RADII.pill },
}));
