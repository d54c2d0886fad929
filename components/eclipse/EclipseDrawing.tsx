import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { RADII, SKY_COLORS, THEMES } from '../../constants/theme';
import { getSkyGeometry, type SkyGeometry } from '../../services/eclipse';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { useThemeName } from '../ui/theme';
import { Corona } from './Corona';

/** Half the drawing's width, in solar radii. */
const EXTENT = 1.75;
const FRAMED_TOTALITY_EXTENT = 2.2;
/** Drawn below its true position, where it would hide the whole disk at sunrise and sunset. */
const HORIZON_Y = 0.7;
/** A soft halo, then a hairline that keeps a 99.9% crescent visible. */
const CRESCENT_STROKES = [
  ...[0.5, 0.4, 0.31, 0.23, 0.16, 0.1].map((strokeWidth) => ({
    strokeWidth,
    strokeOpacity: 0.008 / strokeWidth,
  })),
  { strokeWidth: 0.03, strokeOpacity: 1 },
];
/** Below this size the halo is invisible and the hairline too thin. */
const MIN_HALO_SIZE = 64;
const THUMBNAIL_STROKES = [{ strokeWidth: 0.1, strokeOpacity: 1 }];

function HorizonGlow({ opacity }: { opacity: number }) {
  const gradientId = useId();
  const color = SKY_COLORS.horizonGlow;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.7} stopColor={color} stopOpacity={opacity / 4} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cy={HORIZON_Y} rx={2.8} ry={1.9} fill={`url(#${gradientId})`} />
    </>
  );
}

function Disks({ geometry, size }: { geometry: SkyGeometry; size: number }) {
  if (geometry.isSunCovered) {
    return (
      <Circle
        cx={geometry.moonX}
        cy={geometry.moonY}
        r={geometry.moonRadius}
        fill={SKY_COLORS.moon}
      />
    );
  }
  // The Sun is only outlined and the Moon is not drawn, so that a crescent never reads as total.
  const path = getVisibleSunPath(geometry);
  const strokes = size < MIN_HALO_SIZE ? THUMBNAIL_STROKES : CRESCENT_STROKES;
  return (
    <>
      <Circle
        r={1}
        fill="none"
        stroke={THEMES.night.muted}
        strokeWidth={0.02}
        strokeOpacity={0.5}
        strokeDasharray="0.05 0.08"
      />
      {strokes.map((stroke) => (
        <Path
          key={stroke.strokeWidth}
          d={path}
          fill={SKY_COLORS.sun}
          stroke={SKY_COLORS.sun}
          strokeLinejoin="round"
          {...stroke}
        />
      ))}
    </>
  );
}

/** The deepest visible moment of the eclipse at a place, from its real geometry. */
export function EclipseDrawing({ observation, size }: { observation: Observation; size: number }) {
  const { t, formatPlaceName, formatVerdict } = useFormatter();
  const { eventId, place, circumstances } = observation;
  const { visiblePeak } = circumstances;
  const geometry = visiblePeak && getSkyGeometry(eventId, place, visiblePeak.timeMs);
  const isTotal = circumstances.status === 'total';
  const hasHorizon = !circumstances.isSunUpAtMax;
  const isFramed = useThemeName() === 'daylight' || hasHorizon || !isTotal;
  const extent = isTotal && isFramed ? FRAMED_TOTALITY_EXTENT : EXTENT;

  return (
    <View
      accessible
      role="img"
      aria-label={t('eclipse.drawing', {
        place: formatPlaceName(place),
        verdict: formatVerdict(circumstances),
      })}
      style={[styles.drawing, { width: size, height: size }, isFramed && styles.frame]}
    >
      {isTotal && <Corona sunRadius={size / (2 * extent)} />}
      <View>
        <Svg
          width={size}
          height={size}
          viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`}
        >
          {hasHorizon && <HorizonGlow opacity={geometry ? 0.7 : 0.3} />}
          {geometry && <Disks geometry={geometry} size={size} />}
          {!geometry && !hasHorizon && <Circle r={1} fill={SKY_COLORS.sun} />}
          {hasHorizon && (
            <Rect
              x={-extent}
              y={HORIZON_Y}
              width={2 * extent}
              height={extent}
              fill={THEMES.night.card}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  frame: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: SKY_COLORS.twilight },
});
