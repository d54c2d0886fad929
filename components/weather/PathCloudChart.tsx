import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../constants/theme';
import type { PathCloud } from '../../services/weather/pathCloud';
import { useFormatter } from '../root/LocaleProvider';
import { useElementSize } from '../ui/useElementSize';
import { LABEL_ROW_COUNT, placeAxisLabels } from './axisLabels';
import { useChartColors } from './useChartColors';

const PLOT_HEIGHT = 148;
const INSET = 8;
const GRID_PERCENTS = [0, 50, 100];
/** The axis extends this far past the outermost towns, so that a place near an end is marked. */
const MARGIN_DEG = 3;
const LABEL_FONT_SIZE = 11;
const LABEL_LINE_HEIGHT = 17;
/** An upper estimate of a label's mean character width. */
const LABEL_CHARACTER_WIDTH = 7.2;
const MAX_LABEL_SCALE = 1.3;

function getY(cloudPct: number): number {
  return INSET + (1 - cloudPct / 100) * (PLOT_HEIGHT - 2 * INSET);
}

interface Props {
  pathCloud: PathCloud;
  /** The selected place. Null when it has no cloud history. */
  marker: { lon: number; cloudPct: number } | null;
}

export function PathCloudChart({ pathCloud: { bands, countries }, marker }: Props) {
  const { formatCountry, formatPercent } = useFormatter();
  const colors = useChartColors();
  const [{ width }, handleLayout] = useElementSize();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const westLon = bands[0]!.key - MARGIN_DEG;
  const eastLon = bands[bands.length - 1]!.key + 1 + MARGIN_DEG;
  const bandWidth = width / (eastLon - westLon);
  const getX = (lon: number) => (lon - westLon) * bandWidth;
  const barPath = bands
    .map(({ key, cloudPct }) => `M${getX(key + 0.5)} ${getY(0)}V${getY(Math.max(cloudPct, 1))}`)
    .join('');
  const labels = placeAxisLabels(
    [...countries]
      .sort((first, second) => second.townCount - first.townCount)
      .map(({ key, lon }) => {
        const text = formatCountry(key);
        return { text, x: getX(lon), width: text.length * LABEL_CHARACTER_WIDTH * labelScale };
      }),
    width,
  );
  const spokenLabel = countries
    .map(({ key, cloudPct }) => `${formatCountry(key)} ${formatPercent(cloudPct)}`)
    .join(', ');
  const lineHeight = LABEL_LINE_HEIGHT * labelScale;
  const height = PLOT_HEIGHT + LABEL_ROW_COUNT * lineHeight;
  const font = {
    fontFamily: FONTS.regular,
    fontSize: LABEL_FONT_SIZE * labelScale,
    fill: colors.muted,
  };
  return (
    <View accessible role="img" aria-label={spokenLabel} onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height}>
        {GRID_PERCENTS.map((percent) => (
          <Line
            key={percent}
            x2={width}
            y1={getY(percent)}
            y2={getY(percent)}
            stroke={colors.line}
          />
        ))}
        <Path d={barPath} stroke={colors.cloud} strokeWidth={bandWidth * 0.72} />
        {GRID_PERCENTS.slice(1).map((percent) => (
          <SvgText
            key={percent}
            {...font}
            x={width / 2}
            y={getY(percent) + font.fontSize + 2}
            textAnchor="middle"
          >
            {formatPercent(percent)}
          </SvgText>
        ))}
        {marker && (
          <>
            <Line
              x2={width}
              y1={getY(marker.cloudPct)}
              y2={getY(marker.cloudPct)}
              stroke={colors.highlight}
              strokeDasharray="3 4"
            />
            <Circle
              cx={getX(marker.lon)}
              cy={getY(marker.cloudPct)}
              r={6}
              fill={colors.highlight}
              stroke={colors.card}
              strokeWidth={2}
            />
          </>
        )}
        {labels.map((label) => (
          <SvgText
            key={label.text}
            {...font}
            x={label.left + label.width / 2}
            y={PLOT_HEIGHT + font.fontSize + label.rowIndex * lineHeight}
            textAnchor="middle"
          >
            {label.text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
