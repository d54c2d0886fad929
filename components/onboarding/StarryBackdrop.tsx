import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { SKY_COLORS } from '../../constants/theme';

/** An illustration: x and y in percent of the screen, and the radius in points. */
const STARS = [
  [8, 9, 1.1],
  [21, 4, 0.7],
  [16, 21, 0.6],
  [5, 37, 0.8],
  [13, 47, 1],
  [38, 7, 0.6],
  [67, 4, 0.8],
  [83, 11, 1.6],
  [94, 6, 0.6],
  [92, 25, 0.7],
  [86, 44, 0.9],
  [96, 50, 0.6],
] as const;

/** The sky during totality, behind the welcome screen. */
export function StarryBackdrop() {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="26%" fx="50%" fy="26%" r="70%">
            <Stop offset={0} stopColor={SKY_COLORS.twilight} />
            <Stop offset={1} stopColor={SKY_COLORS.twilight} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {STARS.map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={SKY_COLORS.sunCore}
            opacity={0.6}
          />
        ))}
      </Svg>
    </View>
  );
}
