import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { clamp } from '../../services/math/clamp';
import { createThemedStyles } from '../ui/theme';

/** Illustrates a figure that stands beside it. `fraction` is clamped to 0..1. */
export function FractionBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${100 * clamp(fraction, 0, 1)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
