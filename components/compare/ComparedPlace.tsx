import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { ComparisonRow } from '../../services/compare/comparisonRows';
import { joinDetails } from '../../services/i18n/formatter';
import { formatSpotWarning } from '../../services/spots/spotSummary';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { QualityDots } from '../spots/QualityDots';
import { RecommendationBadge } from '../spots/RecommendationBadge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BestMark } from './BestFrame';

interface Props {
  row: ComparisonRow;
  onRemove: (place: Place) => void;
}

/** The name, badge and quality of a compared place. Pressing it opens Spot Detail. */
export function ComparedPlace({ row, onRemove }: Props) {
  const formatter = useFormatter();
  const { t, formatPlaceName, formatCountry, formatUtcOffset } = formatter;
  const openSpot = useOpenSpot();
  const { eventId, place, utcOffsetMin } = row.observation;
  const name = formatPlaceName(place);
  const warning = formatSpotWarning(formatter, row.observation);
  return (
    <Row align="flex-start" style={styles.container}>
      <Touchable onPress={() => openSpot(eventId, place)} style={styles.summary}>
        <Row isWrapping justify="space-between" style={styles.line}>
          <Text variant="heading">{name}</Text>
          <View>
            <RecommendationBadge badge={row.rating.badge} />
          </View>
        </Row>
        <Row isWrapping justify="space-between" style={styles.line}>
          <Text variant="caption" color="muted">
            {joinDetails(formatCountry(place.countryCode), formatUtcOffset(utcOffsetMin))}
          </Text>
          <Row gap="sm">
            {row.bestMetrics.includes('quality') && (
              <View accessible role="img" aria-label={t('compare.best')}>
                <BestMark />
              </View>
            )}
            <QualityDots quality={row.rating.quality} />
          </Row>
        </Row>
        {warning !== null && (
          <Text variant="footnoteStrong" color="danger">
            {warning}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon={X}
        variant="plain"
        label={t('compare.remove', { name })}
        onPress={() => onRemove(place)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: -SPACING.sm, paddingBottom: 10 },
  summary: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.sm, paddingTop: SPACING.xs },
  line: { columnGap: SPACING.sm },
});
