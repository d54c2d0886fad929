import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { FONTS, MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import { clamp } from '../../services/math/clamp';
import type { PathCloud } from '../../services/weather/pathCloud';
import { useFormatter } from '../root/LocaleProvider';
import { useElementSize } from '../ui/useElementSize';
import { LABEL_ROW_COUNT, placeAxisLabels } from './axisLabels';
import { CloudArea } from './CloudArea';
import { useChartColors } from './useChartColors';

const PLOT_TOP = 10;
const PLOT_BOTTOM = 140;
const MARKER_RADIUS = 6;
const GRID_STEP_PCT = 25;
/** The axis extends this far past the outermost towns. A place beyond it is marked at the end. */
const MARGIN_DEG = 2;
/** Bands further apart than this are not joined by a solid line. */
const MAX_JOINED_SPAN_DEG = 4;
const LABEL_FONT_SIZE = 11;
/** In multiples of the font size. The character width is an upper estimate of the mean. */
const LABEL_METRICS = { lineHeight: 1.5, characterWidth: 0.62, gutterWidth: 3 };

interface Props {
  pathCloud: PathCloud;
  /** The selected place. Null when it has no cloud history. */
  marker: { lon: number; cloudPct: number } | null;
  spokenLabel: string;
}

export function PathCloudChart({ pathCloud: { bands, countries }, marker, spokenLabel }: Props) {
  const { formatCountry, formatPercent } = useFormatter();
  const colors = useChartColors();
  const [{ width }, handleLayout] = useElementSize();
  const fontSize =
    LABEL_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const font = { fontFamily: FONTS.regular, fontSize, fill: colors.muted };
  const lineHeight = fontSize * LABEL_METRICS.lineHeight;
  const plotLeft = fontSize * LABEL_METRICS.gutterWidth;
  const height = PLOT_BOTTOM + (LABEL_ROW_COUNT + 0.5) * lineHeight;

  const westLon = bands[0]!.lon - MARGIN_DEG;
  const eastLon = bands[bands.length - 1]!.lon + MARGIN_DEG;
  const maxPct = Math.max(marker?.cloudPct ?? 0, ...bands.map(({ cloudPct }) => cloudPct));
  const stepCount = Math.ceil(maxPct / GRID_STEP_PCT);
  const getX = (lon: number) =>
    plotLeft + ((width - plotLeft) * (lon - westLon)) / (eastLon - westLon);
  const getY = (cloudPct: number) =>
    PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * cloudPct) / (stepCount * GRID_STEP_PCT);
  const getRule = (cloudPct: number) => ({
    x1: plotLeft,
    x2: width,
    y1: getY(cloudPct),
    y2: getY(cloudPct),
  });

  const gridPercents = Array.from({ length: stepCount + 1 }, (_, index) => index * GRID_STEP_PCT);
  const points = bands.map(({ lon, cloudPct }, index) => ({
    x: getX(lon),
    y: getY(cloudPct),
    followsGap: lon - (bands[index - 1]?.lon ?? lon) > MAX_JOINED_SPAN_DEG,
  }));
  const labels = [...countries]
    .sort((first, second) => second.townCount - first.townCount)
    .map(({ key, lon }) => {
      const text = formatCountry(key);
      return { text, x: getX(lon), width: text.length * fontSize * LABEL_METRICS.characterWidth };
    });

  return (
    <View accessible role="img" aria-label={spokenLabel} onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height}>
        {gridPercents.map((percent) => (
          <Fragment key={percent}>
            <Line {...getRule(percent)} stroke={colors.line} />
            <SvgText {...font} y={getY(percent) + fontSize / 3}>
              {formatPercent(percent)}
            </SvgText>
          </Fragment>
        ))}
        <CloudArea points={points} baselineY={PLOT_BOTTOM} />
        {marker && <Line {...getRule(marker.cloudPct)} stroke={colors.sun} strokeDasharray="3 4" />}
        {marker && (
          <Circle
            cx={clamp(getX(marker.lon), plotLeft, width - MARKER_RADIUS)}
            cy={getY(marker.cloudPct)}
            r={MARKER_RADIUS}
            fill={colors.sun}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
        {placeAxisLabels(labels, width).map((label) => (
          <SvgText
            key={label.text}
            {...font}
            x={label.left + label.width / 2}
            y={PLOT_BOTTOM + (label.rowIndex + 1.15) * lineHeight}
            textAnchor="middle"
          >
            {label.text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
