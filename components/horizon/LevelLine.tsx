import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { projectAltitude, type SkyProjection } from '../../services/horizon/skyWindow';
import { createThemedStyles } from '../ui/theme';
import { GAUGE_WIDTH } from './AltitudeGauge';
import type { AnimatedAim } from './useCompass';

const THICKNESS = 2;
/** Beyond the gauge's range the line rests this far outside it, dimmed. */
const OVERRUN = 6;
const OUT_OF_RANGE_OPACITY = 0.35;

/** Stays parallel to the true horizon, at the altitude that the back of the device faces. */
export function LevelLine({ aim, projection }: { aim: AnimatedAim; projection: SkyProjection }) {
  const styles = useStyles();
  const { altitudeDeg, rollDeg } = aim;
  const animatedStyle = useAnimatedStyle(() => {
    const y = projectAltitude(projection, altitudeDeg.get());
    const clampedY = clamp(y, OVERRUN, projection.horizonY + OVERRUN);
    return {
      opacity: y === clampedY ? 1 : OUT_OF_RANGE_OPACITY,
      transform: [{ translateY: clampedY }, { rotate: `${-rollDeg.get()}deg` }],
    };
  });
  return (
    <Animated.View style={[styles.line, animatedStyle]} testID="level-line">
      <View style={styles.segment} />
      <View style={styles.segment} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: -THICKNESS / 2,
    left: GAUGE_WIDTH,
    right: GAUGE_WIDTH,
    flexDirection: 'row',
    gap: 56,
  },
  segment: {
    flex: 1,
    height: THICKNESS,
    borderRadius: THICKNESS,
    backgroundColor: colors.positive,
  },
}));
