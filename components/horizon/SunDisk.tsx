import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { HORIZON_COLORS } from '../../constants/horizonColors';
import { SKY_COLORS } from '../../constants/theme';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import type { SunImage } from '../../services/horizon/skyWindow';
import { useThemeName } from '../ui/theme';

function Totality() {
  const glowId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0.38} stopColor={SKY_COLORS.sunCore} />
          <Stop offset={0.58} stopColor={SKY_COLORS.sunCore} stopOpacity={0.28} />
          <Stop offset={1} stopColor={SKY_COLORS.sunCore} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={2.6} fill={`url(#${glowId})`} />
      <Circle r={1} fill={SKY_COLORS.moon} />
    </>
  );
}

export function SunDisk({ x, y, geometry, radius }: SunImage & { radius: number }) {
  const { sun } = HORIZON_COLORS[useThemeName()];
  return (
    <G transform={`translate(${x} ${y}) scale(${radius})`}>
      {geometry.isSunCovered ? (
        <Totality />
      ) : (
        <>
          <Circle r={1} fill={sun} opacity={0.14} />
          <Path
            d={getVisibleSunPath(geometry)}
            fill={sun}
            stroke={sun}
            strokeWidth={0.1}
            strokeLinejoin="round"
          />
        </>
      )}
    </G>
  );
}
