import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCENE_COLORS } from '../../../constants/skyScene';
import { SKY_COLORS } from '../../../constants/theme';
import type { SceneLayout } from './sceneLayout';

export type GradientStop = readonly [offset: number, color: string, opacity: number];

export function renderStops(stops: readonly GradientStop[]) {
  return stops.map(([offset, color, opacity]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
}

/** `coverage` is the band's height as a fraction of the sky's. Stops run down to the horizon. */
const BANDS = {
  twilight: {
    coverage: 0.85,
    stops: [
      [0, SKY_COLORS.twilight, 0],
      [0.65, SKY_COLORS.twilight, 0.8],
      [1, SCENE_COLORS.dusk, 1],
    ],
  },
  haze: {
    coverage: 0.7,
    stops: [
      [0, SCENE_COLORS.dayHaze, 0],
      [0.6, SCENE_COLORS.dayHaze, 0.16],
      [1, SCENE_COLORS.dayHaze, 0.6],
    ],
  },
  glow: {
    coverage: 0.36,
    stops: [
      [0, SKY_COLORS.horizonGlow, 0],
      [0.4, SKY_COLORS.horizonGlow, 0.12],
      [0.78, SKY_COLORS.horizonGlow, 0.52],
      [1, SCENE_COLORS.afterglow, 0.82],
    ],
  },
} as const;

export function HorizonBand({ kind, layout }: { kind: keyof typeof BANDS; layout: SceneLayout }) {
  const gradientId = useId();
  const { coverage, stops } = BANDS[kind];
  const size = { width: layout.width, height: Math.round(layout.horizonY * coverage) };
  return (
    <View style={styles.band}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {renderStops(stops)}
          </LinearGradient>
        </Defs>
        <Rect {...size} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Decorative, not a star chart. Irrational strides scatter the points without a random source. */
const STARS = Array.from({ length: 44 }, (_, index) => ({
  x: (index * index * Math.SQRT2 + 0.3) % 1,
  y: (index * Math.E) % 1,
  brightness: 0.25 + 0.75 * ((index * Math.LN2) % 1) ** 2,
}));

export function Stars({ layout: { width, horizonY } }: { layout: SceneLayout }) {
  return (
    <View style={styles.band}>
      <Svg width={width} height={horizonY}>
        {STARS.map(({ x, y, brightness }) => (
          <Circle
            key={x}
            cx={x * width}
            cy={(0.2 + 0.65 * y) * horizonY}
            r={0.5 + brightness}
            fill={SCENE_COLORS.glare}
            opacity={brightness}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', bottom: 0 },
});
