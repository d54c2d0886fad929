import Svg, { Path } from 'react-native-svg';

import { MARKER_RADIUS, type MarkerKind } from '../../constants/map';
import type { Point } from '../../database/bundled/mapGeometry';
import { useMapColors } from './useMapColors';

const GLOW_RADIUS = 12;

function getCirclePath(radius: number): string {
  return `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

/** Path data relative to the marker's centre. Each kind has its own shape as well as its colour. */
const SHAPES: Record<MarkerKind, { body: string; cutout?: string; glow?: string }> = {
  selected: { body: getCirclePath(5), glow: getCirclePath(GLOW_RADIUS) },
  saved: { body: 'm0 -7.5l7.5 7.5l-7.5 7.5l-7.5 -7.5z' },
  best: {
    body: getCirclePath(MARKER_RADIUS - 0.5),
    cutout:
      'm0 -5l1.3 3.2l3.5 0.3l-2.7 2.2l0.8 3.3l-2.9 -1.8l-2.9 1.8l0.8 -3.3l-2.7 -2.2l3.5 -0.3z',
  },
  great: { body: getCirclePath(5.5), cutout: getCirclePath(2.6) },
};

/** All markers of one kind as a single path, so that their count does not add native views. */
export function MarkerGlyphs({ kind, points }: { kind: MarkerKind; points: Point[] }) {
  const { markers, markerOutline } = useMapColors();
  const { body, cutout, glow } = SHAPES[kind];
  const repeatShape = (shape: string) =>
    points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}${shape}`).join('');
  if (points.length === 0) return null;
  return (
    <>
      {glow !== undefined && <Path d={repeatShape(glow)} fill={markers[kind]} fillOpacity={0.2} />}
      <Path
        d={repeatShape(body)}
        fill={markers[kind]}
        stroke={markerOutline}
        strokeWidth={1.2}
        testID={`markers-${kind}`}
      />
      {cutout !== undefined && <Path d={repeatShape(cutout)} fill={markerOutline} />}
    </>
  );
}

export function MarkerIcon({ kind }: { kind: MarkerKind }) {
  return (
    <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
      <MarkerGlyphs kind={kind} points={[[GLOW_RADIUS, GLOW_RADIUS]]} />
    </Svg>
  );
}
