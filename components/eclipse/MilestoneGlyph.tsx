import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SKY_COLORS } from '../../constants/theme';
import { MS_PER_MINUTE } from '../../constants/units';
import { getSkyGeometry, type Milestone } from '../../services/eclipse';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import type { Observation } from '../../services/places/observation';
import { Icon } from '../ui/Icon';
import { useColors, useThemeName } from '../ui/theme';

const SIZE = 22;
/** At C1 and C4 the disks only touch, so their glyphs show a moment this far inside the eclipse. */
const CONTACT_INSET_MS = 12 * MS_PER_MINUTE;

function getDepictedTimeMs({ id, timeMs }: Milestone, maxMs: number): number {
  if (id === 'c1') return Math.min(timeMs + CONTACT_INSET_MS, maxMs);
  if (id === 'c4') return Math.max(timeMs - CONTACT_INSET_MS, maxMs);
  return timeMs;
}

export function MilestoneGlyph({
  observation,
  milestone,
}: {
  observation: Observation;
  milestone: Milestone;
}) {
  const colors = useColors();
  const sunColor = useThemeName() === 'night' ? SKY_COLORS.sun : SKY_COLORS.sunOnLight;
  const { id } = milestone;
  if (id === 'sunrise' || id === 'sunset') {
    return <Icon icon={id === 'sunrise' ? Sunrise : Sunset} size={SIZE} color="accent" />;
  }

  const { eventId, place, circumstances } = observation;
  const geometry = getSkyGeometry(
    eventId,
    place,
    getDepictedTimeMs(milestone, circumstances.max ?? milestone.timeMs),
  );
  const isTotality = circumstances.status === 'total' && id !== 'c1' && id !== 'c4';
  const beadAngle = Math.atan2(-geometry.moonY, -geometry.moonX);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-1.35 -1.35 2.7 2.7">
        {isTotality ? (
          <Circle r={0.92} fill={SKY_COLORS.moon} stroke={sunColor} strokeWidth={0.18} />
        ) : (
          <>
            <Circle r={1} fill={colors.line} />
            <Path
              d={getVisibleSunPath(geometry)}
              fill={sunColor}
              stroke={sunColor}
              strokeWidth={0.08}
              strokeLinejoin="round"
            />
          </>
        )}
        {isTotality && id !== 'max' && (
          <Circle
            cx={0.92 * Math.cos(beadAngle)}
            cy={0.92 * Math.sin(beadAngle)}
            r={0.36}
            fill={sunColor}
          />
        )}
      </Svg>
    </View>
  );
}
