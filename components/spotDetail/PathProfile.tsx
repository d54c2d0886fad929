import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '../ui/theme';
import { useElementSize } from '../ui/useElementSize';

const HEIGHT = 92;
const INSET = 12;
const GROUND_Y = HEIGHT - INSET;
const PEAK_HEIGHT = GROUND_Y - INSET;
/** Half the drawing's width, in half-widths of the path. A place further out is not to scale. */
const MIN_EXTENT = 1.15;
const MAX_EXTENT = 3;

/**
 * A cross-section of the path. The duration of totality is a chord of the umbra, so it follows a
 * half ellipse. `offset` is the place's distance from the central line in half-widths of the path.
 */
export function PathProfile({ offset, label }: { offset: number; label: string }) {
  const colors = useColors();
  const gradientId = useId();
  const [{ width }, handleLayout] = useElementSize();
  const drawnOffset = Math.min(offset, MAX_EXTENT);
  const centerX = width / 2;
  const halfWidth = (centerX - INSET) / Math.max(drawnOffset, MIN_EXTENT);
  const placeX = centerX - drawnOffset * halfWidth;
  const placeY = GROUND_Y - PEAK_HEIGHT * Math.sqrt(Math.max(0, 1 - offset ** 2));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accentFill} stopOpacity={0.42} />
              <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0.06} />
            </LinearGradient>
          </Defs>
          <Line x2={width} y1={GROUND_Y} y2={GROUND_Y} stroke={colors.line} strokeWidth={2} />
          <Path
            d={`M${centerX - halfWidth} ${GROUND_Y}a${halfWidth} ${PEAK_HEIGHT} 0 0 1 ${2 * halfWidth} 0`}
            fill={`url(#${gradientId})`}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          <Line
            x1={centerX}
            x2={centerX}
            y1={INSET}
            y2={GROUND_Y}
            stroke={colors.accent}
            strokeDasharray="4 4"
          />
          <Line
            x1={placeX}
            x2={placeX}
            y1={placeY}
            y2={GROUND_Y}
            stroke={colors.text}
            strokeWidth={2}
          />
          <Circle cx={placeX} cy={placeY} r={INSET} fill={colors.text} opacity={0.16} />
          <Circle
            cx={placeX}
            cy={placeY}
            r={6}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}
