/** Static drawings centred on their parent's origin. Their SVG units are solar radii. */
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient } from 'react-native-svg';

import { SCENE_COLORS } from '../../../constants/skyScene';
import { SKY_COLORS } from '../../../constants/theme';
import { RAD_PER_DEG } from '../../../constants/units';
import { renderStops, type GradientStop } from './Atmosphere';

interface ShapeProps {
  sunRadius: number;
}

/** `extent` is half the canvas width, in solar radii. */
export function SolarCanvas({
  sunRadius,
  extent,
  children,
}: ShapeProps & { extent: number; children: ReactNode }) {
  // A whole number of points keeps every canvas on the same pixel grid.
  const halfSize = Math.ceil(sunRadius * extent);
  const halfView = halfSize / sunRadius;
  return (
    <View style={{ position: 'absolute', left: -halfSize, top: -halfSize }}>
      <Svg
        width={2 * halfSize}
        height={2 * halfSize}
        viewBox={`${-halfView} ${-halfView} ${2 * halfView} ${2 * halfView}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const RADIAL_SHAPES = {
  sun: {
    radius: 1,
    stops: [
      [0.45, SCENE_COLORS.sunCenter, 1],
      [0.85, SKY_COLORS.sunCore, 1],
      [1, SCENE_COLORS.sunLimb, 1],
    ],
  },
  lowSun: {
    radius: 1,
    stops: [
      [0.3, SCENE_COLORS.lowSunCenter, 1],
      [1, SCENE_COLORS.lowSunLimb, 1],
    ],
  },
  glow: {
    radius: 2.5,
    stops: [
      [0.38, SKY_COLORS.sunCore, 0.5],
      [0.48, SKY_COLORS.sunCore, 0.22],
      [0.7, SKY_COLORS.sunCore, 0.06],
      [1, SKY_COLORS.sunCore, 0],
    ],
  },
  flare: {
    radius: 1.1,
    stops: [
      [0.11, SCENE_COLORS.glare, 1],
      [0.2, SKY_COLORS.sunCore, 0.7],
      [0.45, SKY_COLORS.sunCore, 0.2],
      [1, SKY_COLORS.sunCore, 0],
    ],
  },
} satisfies Record<string, { radius: number; stops: GradientStop[] }>;

export function RadialShape({
  kind,
  sunRadius,
}: ShapeProps & { kind: keyof typeof RADIAL_SHAPES }) {
  const gradientId = useId();
  const { radius, stops } = RADIAL_SHAPES[kind];
  return (
    <SolarCanvas sunRadius={sunRadius} extent={radius}>
      <Defs>
        <RadialGradient id={gradientId}>{renderStops(stops)}</RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </SolarCanvas>
  );
}

export function FlatDisk({ sunRadius, color }: ShapeProps & { color: string }) {
  return (
    <SolarCanvas sunRadius={sunRadius} extent={1}>
      <Circle r={1} fill={color} />
    </SolarCanvas>
  );
}

/** A lens on the limb at +x that spans ±`halfAngleDeg` and is `width` thick in its middle. */
function getSliverPath(halfAngleDeg: number, width: number): string {
  const x = Math.cos(halfAngleDeg * RAD_PER_DEG);
  const y = Math.sin(halfAngleDeg * RAD_PER_DEG);
  const [outer, inner] = [1 - x + width / 2, 1 - x - width / 2].map(
    (sagitta) => (y * y + sagitta * sagitta) / (2 * sagitta),
  );
  return `M${x} ${-y}A${outer} ${outer} 0 0 1 ${x} ${y}A${inner} ${inner} 0 0 0 ${x} ${-y}Z`;
}

const SLIVER_LAYERS = [
  { d: getSliverPath(46, 0.11), opacity: 0.08 },
  { d: getSliverPath(46, 0.06), opacity: 0.2 },
  { d: getSliverPath(44, 0.026), opacity: 1 },
];

export function Sliver({ sunRadius }: ShapeProps) {
  return (
    <SolarCanvas sunRadius={sunRadius} extent={1.1}>
      {SLIVER_LAYERS.map((layer) => (
        <Path key={layer.d} {...layer} fill={SKY_COLORS.sunCore} />
      ))}
    </SolarCanvas>
  );
}

const SPIKES = [
  { angleDeg: 20, length: 0.95 },
  { angleDeg: 65, length: 0.5 },
  { angleDeg: 110, length: 0.95 },
  { angleDeg: 155, length: 0.5 },
];

export function Diamond({ sunRadius }: ShapeProps) {
  return (
    <>
      <RadialShape kind="flare" sunRadius={sunRadius} />
      <SolarCanvas sunRadius={sunRadius} extent={1}>
        {SPIKES.map(({ angleDeg, length }) => (
          <Path
            key={angleDeg}
            d={`M${-length} 0L0 0.02L${length} 0L0 -0.02Z`}
            transform={`rotate(${angleDeg})`}
            fill={SCENE_COLORS.glare}
            opacity={0.7}
          />
        ))}
      </SolarCanvas>
    </>
  );
}
