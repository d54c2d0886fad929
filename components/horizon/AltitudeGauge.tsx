import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import { projectAltitude, type SkyProjection } from '../../services/horizon/skyWindow';
import { useFormatter } from '../root/LocaleProvider';
import { useColors } from '../ui/theme';

const TICK_COUNT = 15;
const TICKS_PER_LABEL = 5;
const BADGE = { width: 40, height: 22, margin: 16 };
export const GAUGE_WIDTH = BADGE.margin + BADGE.width;
const TEXT_BASELINE_OFFSET = 4.5;

/** The altitude scale along the window's right edge, with the target's altitude marked. */
export function AltitudeGauge({
  projection,
  altitudeDeg,
}: {
  projection: SkyProjection;
  altitudeDeg: number;
}) {
  const colors = useColors();
  const { formatDegrees } = useFormatter();
  const { width, horizonY, maxAltitudeDeg } = projection;
  const targetY = projectAltitude(projection, altitudeDeg);
  const badgeX = width - GAUGE_WIDTH;
  return (
    <Svg width={width} height={horizonY + BADGE.height} style={StyleSheet.absoluteFill}>
      {Array.from({ length: TICK_COUNT }, (_, index) => {
        const tickDeg = ((index + 1) * maxAltitudeDeg) / TICK_COUNT;
        const y = projectAltitude(projection, tickDeg);
        const isMajor = (index + 1) % TICKS_PER_LABEL === 0;
        return (
          <Fragment key={index}>
            <Line
              x1={width - (isMajor ? 12 : 6)}
              y1={y}
              x2={width}
              y2={y}
              stroke={colors.text}
              opacity={0.6}
            />
            {isMajor && (
              <Line x1={0} y1={y} x2={badgeX} y2={y} stroke={colors.text} opacity={0.08} />
            )}
            {isMajor && Math.abs(y - targetY) > BADGE.height * 0.8 && (
              <SvgText
                x={width - BADGE.margin}
                y={y + TEXT_BASELINE_OFFSET}
                textAnchor="end"
                fontFamily={FONTS.regular}
                fontSize={12}
                fill={colors.text}
              >
                {formatDegrees(tickDeg)}
              </SvgText>
            )}
          </Fragment>
        );
      })}
      <Line
        x1={badgeX}
        y1={targetY}
        x2={width}
        y2={targetY}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Rect
        x={badgeX}
        y={targetY - BADGE.height / 2}
        width={BADGE.width}
        height={BADGE.height}
        rx={BADGE.height / 2}
        fill={colors.accentFill}
        stroke={colors.accent}
      />
      <SvgText
        x={badgeX + BADGE.width / 2}
        y={targetY + TEXT_BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={FONTS.semibold}
        fontSize={13}
        fill={colors.onAccent}
      >
        {formatDegrees(altitudeDeg)}
      </SvgText>
    </Svg>
  );
}
