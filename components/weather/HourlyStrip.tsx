import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/theme';
import { MS_PER_HOUR } from '../../constants/units';
import type { ForecastHour } from '../../database/forecast';
import type { Milestone, VisibleCircumstances } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import { MilestoneGlyph } from '../eclipse/MilestoneGlyph';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useElementSize } from '../ui/useElementSize';
import { HourlyCloudPlot, PLOT_HEIGHT } from './HourlyCloudPlot';

const GLYPH_SIZE = 22;
/** In narrower columns, values lose their percent sign and only alternate hours are labelled. */
const MIN_LABELLED_COLUMN_WIDTH = 40;

interface Props {
  observation: Observation;
  circumstances: VisibleCircumstances;
  hours: ForecastHour[];
  /** The milestones that get a glyph above the plot. */
  markers: Milestone[];
}

export function HourlyStrip({ observation, circumstances, hours, markers }: Props) {
  const { formatTime, formatOptionalPercent, formatNumber } = useFormatter();
  const [{ width }, handleLayout] = useElementSize();
  const columnWidth = width / hours.length;
  const isNarrow = columnWidth / useWindowDimensions().fontScale < MIN_LABELLED_COLUMN_WIDTH;
  const getX = (timeMs: number) => ((timeMs - hours[0]!.timeMs) / MS_PER_HOUR + 0.5) * columnWidth;
  const formatHour = (timeMs: number) => formatTime(timeMs, observation.utcOffsetMin, 'hour');
  const labelledHours = hours.filter((_, index) => !isNarrow || index % 2 === 1);
  const spokenLabel = hours
    .map((hour) => `${formatHour(hour.timeMs)} ${formatOptionalPercent(hour.cloudTotalPct)}`)
    .join(', ');

  /** Moves a glyph outwards where it would overlap the glyph of the peak. */
  function getGlyphX({ timeMs }: Milestone): number {
    const peakX = getX(circumstances.visiblePeak.timeMs);
    const offsetX = getX(timeMs) - peakX;
    return peakX + Math.sign(offsetX) * Math.max(Math.abs(offsetX), GLYPH_SIZE);
  }

  return (
    <Column
      accessible
      role="img"
      aria-label={spokenLabel}
      onLayout={handleLayout}
      testID="hourly-strip"
    >
      <View style={styles.glyphs}>
        {markers.map((milestone) => (
          <View
            key={milestone.id}
            style={[styles.glyph, { left: getGlyphX(milestone) - GLYPH_SIZE / 2 }]}
          >
            <MilestoneGlyph observation={observation} milestone={milestone} />
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        {width > 0 && (
          <HourlyCloudPlot hours={hours} circumstances={circumstances} width={width} getX={getX} />
        )}
      </View>
      <Row>
        {hours.map(({ timeMs, cloudTotalPct }) => (
          <Text
            key={timeMs}
            variant="captionStrong"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {isNarrow && cloudTotalPct !== null
              ? formatNumber(cloudTotalPct)
              : formatOptionalPercent(cloudTotalPct)}
          </Text>
        ))}
      </Row>
      <Row style={isNarrow && { paddingHorizontal: columnWidth / 2 }}>
        {labelledHours.map(({ timeMs }) => (
          <Text
            key={timeMs}
            variant="footnote"
            color="muted"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {formatHour(timeMs)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  glyphs: { height: GLYPH_SIZE },
  glyph: { position: 'absolute' },
  plot: { height: PLOT_HEIGHT },
  label: { flex: 1 },
});
