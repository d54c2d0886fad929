import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { ComparisonRow } from '../../services/compare/comparisonRows';
import { joinDetails } from '../../services/i18n/formatter';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  row: ComparisonRow;
  onRemove: (place: Place) => void;
}

/** The name, badge and quality of a compared place. Pressing it opens Spot Detail. */
export function ComparedPlace({ row, onRemove }: Props) {
  const { t, formatPlaceName, formatCountry, formatUtcOffset } = useFormatter();
  const openSpot = useOpenSpot();
  const { eventId, place, circumstances, utcOffsetMin } = row.observation;
  const name = formatPlaceName(place);
  return (
    <Row align="flex-start" style={styles.container}>
      <Touchable onPress={() => openSpot(eventId, place)} style={styles.summary}>
        <Row isWrapping justify="space-between" style={styles.line}>
          <Text variant="heading">{name}</Text>
          {circumstances.isAtEdge && (
            <Badge variant="danger" icon={TriangleAlert} label={t('eclipse.atEdge')} />
          )}
        </Row>
        <Row isWrapping justify="space-between" style={styles.line}>
          <Text variant="caption" color="muted">
            {joinDetails(formatCountry(place.countryCode), formatUtcOffset(utcOffsetMin))}
          </Text>
        </Row>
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
  container: { marginRight: -SPACING.sm, paddingBottom: 6 },
  summary: { flex: 1, paddingLeft: SPACING.sm, paddingTop: SPACING.xs },
  line: { columnGap: SPACING.sm },
});
