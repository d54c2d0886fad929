import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SKY_COLORS } from '../../constants/theme';

/** An illustration: x and y in percent of the parent, and the radius in points. */
const STARS = [
  [4, 16, 1.1],
  [19, 7, 0.7],
  [11, 35, 0.6],
  [1, 64, 0.8],
  [9, 86, 1],
  [38, 11, 0.6],
  [69, 7, 0.8],
  [86, 19, 1.6],
  [98, 10, 0.6],
  [96, 43, 0.7],
  [89, 80, 0.9],
  [72, 93, 0.6],
] as const;

export function Stars() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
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
