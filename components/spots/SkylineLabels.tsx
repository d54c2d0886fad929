import { G, Text as SvgText } from 'react-native-svg';

import { FONTS, SPACING, THEMES } from '../../constants/theme';
import { getBoundsCenter } from '../../services/map/planar';
import type { Observation } from '../../services/places/observation';
import {
  layOutChartLabels,
  LINE_HEIGHT,
  type MarkerLabel,
} from '../../services/skyline/chartLabels';
import type { SkylineChart } from '../../services/skyline/skylineChart';
import { useFormatter } from '../root/LocaleProvider';

const COLORS = THEMES.night;
const FONT_SIZE = 11;
/** The distance from a line's baseline to its bottom. */
const FONT_DESCENT = 3;

function MarkerText({ marker, name, time, bounds }: MarkerLabel) {
  const [x, centerY] = getBoundsCenter(bounds);
  return (
    <G textAnchor="middle" fill={marker.isPeak ? COLORS.accent : COLORS.text}>
      <SvgText x={x} y={centerY - FONT_DESCENT}>
        {name}
      </SvgText>
      <SvgText x={x} y={centerY - FONT_DESCENT + LINE_HEIGHT} fontFamily={FONTS.semibold}>
        {time}
      </SvgText>
    </G>
  );
}

interface Props {
  observation: Observation;
  chart: SkylineChart;
  height: number;
}

/** The text layer of the skyline drawing: both axes, and each marker's name and time. */
export function SkylineLabels({ observation, chart, height }: Props) {
  const formatter = useFormatter();
  const { markerLabels, labelledGridLines } = layOutChartLabels(formatter, observation, chart);
  return (
    <G fontFamily={FONTS.regular} fontSize={FONT_SIZE} fill={COLORS.muted}>
      {labelledGridLines.map(({ y, altitudeDeg }) => (
        <SvgText key={altitudeDeg} x={SPACING.sm} y={y + LINE_HEIGHT}>
          {formatter.formatDegrees(altitudeDeg)}
        </SvgText>
      ))}
      {chart.azimuthTicks.map(({ x, azimuthDeg }) => (
        <SvgText key={azimuthDeg} x={x} y={height - SPACING.sm} textAnchor="middle">
          {formatter.formatAzimuth(azimuthDeg)}
        </SvgText>
      ))}
      {markerLabels.map((label) => (
        <MarkerText key={label.marker.milestone.id} {...label} />
      ))}
    </G>
  );
}
