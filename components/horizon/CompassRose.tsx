import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { RAD_PER_DEG } from '../../constants/units';
import { useFormatter } from '../root/LocaleProvider';
import { useColors } from '../ui/theme';

/** The dial's layers share this coordinate system, with the centre at the origin. */
export const DIAL_VIEW_BOX = '-100 -100 200 200';

const TICK_OUTER_RADIUS = 94;

function listBearings(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function getTicksPath(stepDeg: number, length: number): string {
  return listBearings(stepDeg)
    .map((bearingDeg) => {
      const x = Math.sin(bearingDeg * RAD_PER_DEG);
      const y = -Math.cos(bearingDeg * RAD_PER_DEG);
      const [outer, inner] = [TICK_OUTER_RADIUS, TICK_OUTER_RADIUS - length].map(
        (radius) => `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`,
      );
      return `M${outer}L${inner}`;
    })
    .join('');
}

export function CompassRose() {
  const colors = useColors();
  const { formatCompassPoint, formatNumber } = useFormatter();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle r={99} fill={colors.background} stroke={colors.line} />
      <Path d={getTicksPath(5, 4)} stroke={colors.muted} strokeWidth={0.7} opacity={0.7} />
      <Path d={getTicksPath(30, 9)} stroke={colors.text} strokeWidth={1.3} />
      {listBearings(30).map((bearingDeg) => {
        const isCardinal = bearingDeg % 90 === 0;
        const cardinalColor = bearingDeg === 0 ? colors.danger : colors.text;
        return (
          <SvgText
            key={bearingDeg}
            y={isCardinal ? -68 : -72}
            transform={`rotate(${bearingDeg})`}
            textAnchor="middle"
            fontFamily={isCardinal ? FONTS.serif : FONTS.regular}
            fontSize={isCardinal ? 17 : 9.5}
            fill={isCardinal ? cardinalColor : colors.muted}
          >
            {isCardinal ? formatCompassPoint(bearingDeg) : formatNumber(bearingDeg)}
          </SvgText>
        );
      })}
    </Svg>
  );
}
