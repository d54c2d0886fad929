import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { RADII, SKY_COLORS } from '../../constants/theme';
import { Corona } from '../eclipse/Corona';

const DURATION_MS = 2600;
/** The Moon's initial distance from the Sun along each axis, in solar radii. */
const INITIAL_MOON_OFFSET = 0.3;

/** The last bead of sunlight, centred on the Sun's upper left limb. */
function Bead({ sunRadius }: { sunRadius: number }) {
  const gradientId = useId();
  const offset = -Math.SQRT1_2 * sunRadius;
  return (
    <View style={{ transform: [{ translateX: offset }, { translateY: offset }] }}>
      <Svg width={2 * sunRadius} height={2 * sunRadius} viewBox="-1 -1 2 2">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.1} stopColor={SKY_COLORS.sunCore} />
            <Stop offset={0.24} stopColor={SKY_COLORS.sunCore} stopOpacity={0.5} />
            <Stop offset={0.55} stopColor={SKY_COLORS.sun} stopOpacity={0.12} />
            <Stop offset={1} stopColor={SKY_COLORS.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The Moon closes over the Sun and the corona appears. With Reduce Motion it starts at the end. */
export function TotalityAnimation({ sunRadius }: { sunRadius: number }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  const moonStyle = useAnimatedStyle(() => {
    const offset = interpolate(
      progress.get(),
      [0, 0.8],
      [INITIAL_MOON_OFFSET * sunRadius, 0],
      'clamp',
    );
    return { transform: [{ translateX: offset }, { translateY: offset }] };
  });
  const beadStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.5, 0.8, 1], [0, 1, 0], 'clamp'),
  }));
  const coronaStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.6, 1], [0, 1], 'clamp'),
  }));

  return (
    <View style={{ width: 2 * sunRadius, height: 2 * sunRadius }}>
      <Animated.View style={[StyleSheet.absoluteFill, coronaStyle]}>
        <Corona sunRadius={sunRadius} />
      </Animated.View>
      <View style={[styles.disk, styles.sun]}>
        <Animated.View style={[styles.disk, styles.moon, moonStyle]} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, beadStyle]}>
        <Bead sunRadius={sunRadius} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  disk: { flex: 1, borderRadius: RADII.pill },
  sun: { backgroundColor: SKY_COLORS.sun, overflow: 'hidden' },
  moon: { backgroundColor: SKY_COLORS.moon },
});
