import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet } from 'react-native';

import { SKY_COLORS } from '../../constants/theme';
import type { ComparisonRow } from '../../services/compare/comparisonRows';
import { createTakeaway } from '../../services/compare/takeaway';
import { EclipseDrawing } from '../eclipse/EclipseDrawing';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ThemeContext } from '../ui/theme';

export function TakeawayCard({ rows }: { rows: ComparisonRow[] }) {
  const { title, reason, recommended } = createTakeaway(useFormatter(), rows);
  const openSpot = useOpenSpot();
  const openRecommended = recommended
    ? () => openSpot(recommended.eventId, recommended.place)
    : undefined;
  return (
    <ThemeContext value="night">
      <Card onPress={openRecommended} style={styles.card} testID="takeaway">
        <Row gap="md">
          {recommended ? (
            <EclipseDrawing observation={recommended} size={52} />
          ) : (
            <Icon icon={Scale} size={28} color="accent" />
          )}
          <Column isFlexible gap="xs">
            <Row justify="space-between">
              <Text variant="heading">{title}</Text>
              {recommended && <Icon icon={ChevronRight} size={18} color="muted" />}
            </Row>
            <Text variant="caption" color="muted">
              {reason}
            </Text>
          </Column>
        </Row>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: SKY_COLORS.twilight },
});
