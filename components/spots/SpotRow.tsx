import Cloud from 'lucide-react-native/icons/cloud';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorRole } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { Observation } from '../../services/places/observation';
import { getLongestDurationS, getRating } from '../../services/spots/rating';
import {
  formatCloudFigure,
  formatSpotLocation,
  formatSpotWarning,
} from '../../services/spots/spotSummary';
import type { CloudOutlook } from '../../services/weather/cloudOutlook';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Card } from '../ui/Card';
import { FractionBar } from '../ui/FractionBar';
import { Icon, type IconComponent } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { COMPARE_TOGGLE_WIDTH, CompareToggle } from './CompareToggle';
import { QualityDots } from './QualityDots';
import { RecommendationBadge } from './RecommendationBadge';

function Fact({
  icon,
  text,
  color = 'muted',
}: {
  icon: IconComponent;
  text: string;
  color?: ColorRole;
}) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  observation: Observation;
  /** The place that the distance is measured from. */
  origin: Place;
  outlook: CloudOutlook | undefined;
  /** True when other rows show forecasts, so that an average must be marked as one. */
  isAmongForecasts: boolean;
}

export const SpotRow = memo(function SpotRow({
  observation,
  origin,
  outlook,
  isAmongForecasts,
}: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const openSpot = useOpenSpot();
  const { eventId, place, circumstances } = observation;
  const { badge, quality } = getRating(observation);
  const warning = formatSpotWarning(formatter, observation);
  const altitude = formatter.formatSunAltitude(circumstances);
  return (
    <View style={styles.row} testID="spot-row">
      <Card onPress={() => openSpot(eventId, place)} style={styles.card}>
        <Column>
          <Row isWrapping justify="space-between" style={styles.wrappingRow}>
            <Text variant="heading" testID="spot-name">
              {formatter.formatPlaceName(place)}
            </Text>
            <RecommendationBadge badge={badge} />
          </Row>
          <Text variant="caption" color="muted">
            {formatSpotLocation(formatter, place, origin)}
          </Text>
        </Column>
        {warning !== null && <Fact icon={TriangleAlert} text={warning} color="danger" />}
        {circumstances.status === 'total' ? (
          <Row gap="sm">
            <Column isFlexible>
              <FractionBar fraction={circumstances.durationS / getLongestDurationS(eventId)} />
            </Column>
            <Text variant="figure" style={styles.duration} testID="spot-duration">
              {formatter.formatDuration(circumstances.durationS)}
            </Text>
          </Row>
        ) : (
          <Text variant="bodyStrong">{formatter.formatVerdict(circumstances)}</Text>
        )}
        <Row isWrapping style={[styles.wrappingRow, styles.facts]}>
          <Fact icon={Cloud} text={formatCloudFigure(formatter, outlook, isAmongForecasts)} />
          {circumstances.status !== 'none' && (
            <Fact
              icon={Sun}
              text={
                circumstances.isSunUpAtMax
                  ? t('spots.altitude', { altitude })
                  : t('eclipse.belowHorizon')
              }
            />
          )}
          <QualityDots quality={quality} />
        </Row>
      </Card>
      {/* A sibling of the card: screen readers cannot reach a control nested in another. */}
      <View style={styles.toggle}>
        <CompareToggle observation={observation} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  card: { gap: SPACING.sm },
  wrappingRow: { columnGap: SPACING.md, rowGap: SPACING.xs },
  duration: { minWidth: 72, textAlign: 'right' },
  facts: { marginTop: SPACING.xs, paddingRight: COMPARE_TOGGLE_WIDTH + SPACING.xs },
  fact: { flexShrink: 1 },
  toggle: { position: 'absolute', right: SPACING.lg, bottom: SPACING.xs },
});
