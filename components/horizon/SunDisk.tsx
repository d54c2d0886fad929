import { useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { HORIZON_COLORS } from '../../constants/horizonColors';
import { SKY_COLORS } from '../../constants/theme';
import { getVisibleSunPath } from '../../services/eclipse/crescent';
import type { SunImage } from '../../services/horizon/skyWindow';
import { useThemeName } from '../ui/theme';

interface Props extends SunImage {
  radius: number;
  /** Adds the Moon's disk and a glow. */
  isEmphasized?: boolean;
}

export function SunDisk({ x, y, geometry, radius, isEmphasized }: Props) {
  const glowId = useId();
  const { sun } = HORIZON_COLORS[useThemeName()];
  const glowColor = geometry.isSunCovered ? SKY_COLORS.sunCore : SKY_COLORS.sun;
  const crescentColor = isEmphasized ? SKY_COLORS.sun : sun;
  return (
    <G transform={`translate(${x} ${y}) scale(${radius})`}>
      {isEmphasized && (
        <>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.38} stopColor={glowColor} />
              <Stop offset={0.58} stopColor={glowColor} stopOpacity={0.28} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={2.6} fill={`url(#${glowId})`} opacity={geometry.isSunCovered ? 1 : 0.25} />
          <Circle r={1} fill={SKY_COLORS.moon} />
        </>
      )}
      {!geometry.isSunCovered && (
        <Path
          d={getVisibleSunPath(geometry)}
          fill={crescentColor}
          stroke={crescentColor}
          strokeWidth={0.1}
          strokeLinejoin="round"
        />
      )}
    </G>
  );
}
