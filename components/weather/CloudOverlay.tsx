import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CLOUD_COLORS } from '../../constants/weather';
import type { CloudVerdict } from '../../services/weather/conditions';

/** A cumulus outline, 100 wide and 50 high. */
const CUMULUS_PATH =
  'M14 50A14 14 0 0 1 14.5 22A13 13 0 0 1 31 15A22 22 0 0 1 73 18A17 17 0 1 1 84 50Z';
const CIRRUS_PATH =
  'M6 45Q34 47 62 35T92 22M2 58Q40 60 70 48T98 40M16 69Q48 71 90 57M34 79Q56 80 78 72';

type Cumulus = [x: number, y: number, scale: number, shade: 'front' | 'back'];

/** In paint order, on a 100 × 100 canvas. */
const CUMULUS_LAYOUTS: Record<CloudVerdict, Cumulus[]> = {
  clear: [],
  highCloud: [],
  mostlyClear: [[2, 67, 0.42, 'front']],
  partlyCloudy: [
    [60, 14, 0.38, 'back'],
    [1, 55, 0.68, 'front'],
  ],
  mostlyCloudy: [
    [36, 26, 0.63, 'back'],
    [1, 46, 0.84, 'front'],
  ],
  overcast: [
    [1, 12, 0.7, 'back'],
    [27, 20, 0.72, 'back'],
    [1, 36, 0.97, 'front'],
  ],
};

/** Illustrates `verdict` over a square parent. */
export function CloudOverlay({ verdict }: { verdict: CloudVerdict }) {
  const gradientIds = { front: useId(), back: useId() };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientIds.front} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={CLOUD_COLORS.lit} />
            <Stop offset={1} stopColor={CLOUD_COLORS.shaded} />
          </LinearGradient>
          <LinearGradient id={gradientIds.back} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={CLOUD_COLORS.shaded} />
            <Stop offset={1} stopColor={CLOUD_COLORS.dark} />
          </LinearGradient>
        </Defs>
        {CUMULUS_LAYOUTS[verdict].map(([x, y, scale, shade], index) => (
          <Path
            key={index}
            d={CUMULUS_PATH}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={`url(#${gradientIds[shade]})`}
          />
        ))}
        {verdict === 'highCloud' && (
          <Path
            d={CIRRUS_PATH}
            fill="none"
            stroke={CLOUD_COLORS.lit}
            strokeOpacity={0.45}
            strokeWidth={3}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}
