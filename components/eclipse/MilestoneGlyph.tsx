import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SKY_COLORS } from '../../constants/theme';
import type { Milestone } from '../../services/eclipse';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import { getMilestoneGeometry } from '../../services/eclipse/milestoneGeometry';
import type { Observation } from '../../services/places/observation';
import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme';

const SIZE = 22;

export function MilestoneGlyph({
  observation,
  milestone,
}: {
  observation: Observation;
  milestone: Milestone;
}) {
  const colors = useColors();
  const { id } = milestone;
  if (id === 'sunrise' || id === 'sunset') {
    return <Icon icon={id === 'sunrise' ? Sunrise : Sunset} size={SIZE} color="accent" />;
  }

  const { place, circumstances } = observation;
  const { geometry, isTotality, beadAngle } = getMilestoneGeometry(circumstances, place, milestone);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-1.35 -1.35 2.7 2.7">
        {isTotality ? (
          <Circle r={0.92} fill={SKY_COLORS.moon} stroke={colors.sun} strokeWidth={0.18} />
        ) : (
          <>
            <Circle r={1} fill={colors.line} />
            <Path
              d={getVisibleSunPath(geometry)}
              fill={colors.sun}
              stroke={colors.sun}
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
            fill={colors.sun}
          />
        )}
      </Svg>
    </View>
  );
}
