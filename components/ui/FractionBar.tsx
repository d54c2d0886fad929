import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { clamp } from '../../services/math/clamp';
import { createThemedStyles, useColors } from './theme';

/** Illustrates a figure that stands beside it. `fraction` is clamped to 0..1. */
export function FractionBar({ fraction, color }: { fraction: number; color?: string }) {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = color ?? colors.sun;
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
