import { StyleSheet, View } from 'react-native';

import type { EventId } from '../../constants/eclipses';
import { getEventMonthIndex } from '../../services/eclipse';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useChartColors } from './useChartColors';

/** Twelve larger labels would touch on a narrow phone. */
const MAX_LABEL_SCALE = 1.2;

/** Twelve bars on a fixed 0..100% scale, so that the charts of two places can be compared. */
export function MonthlyCloudChart({
  eventId,
  monthlyPct,
}: {
  eventId: EventId;
  monthlyPct: number[];
}) {
  const { formatDate, formatNumber, formatPercent } = useFormatter();
  const colors = useChartColors();
  const eventDate = new Date(eventId);
  const months = monthlyPct.map((cloudPct, index) => ({
    cloudPct,
    startMs: Date.UTC(eventDate.getUTCFullYear(), index),
    isEventMonth: index === getEventMonthIndex(eventId),
  }));
  const spokenLabel = months
    .map(({ startMs, cloudPct }) => `${formatDate(startMs, 0, 'month')} ${formatPercent(cloudPct)}`)
    .join(', ');
  return (
    <Row accessible role="img" aria-label={spokenLabel}>
      {months.map(({ cloudPct, startMs, isEventMonth }) => {
        const labelProps = {
          variant: isEventMonth ? 'footnoteStrong' : 'footnote',
          color: isEventMonth ? 'accent' : 'muted',
          maxFontSizeMultiplier: MAX_LABEL_SCALE,
        } as const;
        const backgroundColor = isEventMonth ? colors.sun : colors.cloud;
        return (
          <Column key={startMs} isFlexible align="center" gap="xs">
            <Text {...labelProps} style={styles.value}>
              {formatNumber(cloudPct)}
            </Text>
            <View style={[styles.track, { backgroundColor: colors.raised }]}>
              <View style={[styles.bar, { height: `${cloudPct}%`, backgroundColor }]} />
            </View>
            <Text {...labelProps}>{formatDate(startMs, 0, 'monthInitial').toUpperCase()}</Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 11 },
  track: {
    width: '72%',
    height: 112,
    justifyContent: 'flex-end',
    borderRadius: 5,
    overflow: 'hidden',
  },
  bar: { minHeight: 2 },
});
