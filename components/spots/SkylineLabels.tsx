import { G, Text as SvgText } from 'react-native-svg';

import { FONTS, SPACING, THEMES } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import type { ChartMarker, SkylineChart } from '../../services/skyline/skylineChart';
import { useFormatter } from '../root/LocaleProvider';

const COLORS = THEMES.night;
const FONT_SIZE = 11;
const LINE_HEIGHT = 14;
/** SVG text cannot be measured before it is drawn, so its width is estimated. */
const CHARACTER_WIDTH = 5.8;
const MARKER_OFFSET = { x: 4, above: 14, below: 36 };

interface Props {
  observation: Observation;
  width: number;
}

function MarkerLabel({ observation, width, marker }: Props & { marker: ChartMarker }) {
  const { t, formatTime } = useFormatter();
  const { circumstances, utcOffsetMin } = observation;
  const { milestone, isPeak, isLabelOnLeft, isLabelBelow } = marker;
  const isTotality = isPeak && circumstances.status === 'total';
  const name = isTotality ? t('eclipse.totality') : t(`eclipse.milestone.${milestone.id}`);
  const timesMs = isTotality ? [circumstances.c2, circumstances.c3] : [milestone.timeMs];
  const time = [...new Set(timesMs.map((timeMs) => formatTime(timeMs, utcOffsetMin)))].join('–');

  const minEdgeDistance = Math.max(name.length, time.length) * CHARACTER_WIDTH + SPACING.xs;
  const x = isLabelOnLeft
    ? Math.max(marker.x - MARKER_OFFSET.x, minEdgeDistance)
    : Math.min(marker.x + MARKER_OFFSET.x, width - minEdgeDistance);
  const y = isLabelBelow ? marker.y + MARKER_OFFSET.below : marker.y - MARKER_OFFSET.above;
  return (
    <G textAnchor={isLabelOnLeft ? 'end' : 'start'} fill={isPeak ? COLORS.accent : COLORS.text}>
      <SvgText x={x} y={y - LINE_HEIGHT}>
        {name}
      </SvgText>
      <SvgText x={x} y={y} fontFamily={FONTS.semibold}>
        {time}
      </SvgText>
    </G>
  );
}

/** The text layer of the skyline drawing: both axes, and each marker's name and time. */
export function SkylineLabels({
  observation,
  width,
  height,
  chart,
}: Props & { height: number; chart: SkylineChart }) {
  const { formatDegrees, formatAzimuth } = useFormatter();
  // The altitude axis takes the side that the peak's label leaves free.
  const isAxisOnRight = chart.markers.some(({ isPeak, isLabelOnLeft }) => isPeak && isLabelOnLeft);
  return (
    <G fontFamily={FONTS.regular} fontSize={FONT_SIZE} fill={COLORS.muted}>
      {chart.gridLines.map(({ y, altitudeDeg }) => (
        <SvgText
          key={altitudeDeg}
          x={isAxisOnRight ? width - SPACING.sm : SPACING.sm}
          y={y + LINE_HEIGHT}
          textAnchor={isAxisOnRight ? 'end' : 'start'}
        >
          {formatDegrees(altitudeDeg)}
        </SvgText>
      ))}
      {chart.azimuthTicks.map(({ x, azimuthDeg }) => (
        <SvgText key={azimuthDeg} x={x} y={height - SPACING.sm} textAnchor="middle">
          {formatAzimuth(azimuthDeg)}
        </SvgText>
      ))}
      {chart.markers.map((marker) => (
        <MarkerLabel
          key={marker.milestone.id}
          observation={observation}
          width={width}
          marker={marker}
        />
      ))}
    </G>
  );
}
