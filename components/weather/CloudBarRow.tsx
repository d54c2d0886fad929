import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatter } from '../root/LocaleProvider';
import { FractionBar } from '../ui/FractionBar';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChartColors } from './useChartColors';

interface Props {
  label: string;
  detail?: string;
  cloudPct: number | null;
  isHighlighted?: boolean;
  onPress?: () => void;
}

/** A labelled cloud figure with a bar on a 0..100% scale. */
export function CloudBarRow({ label, detail, cloudPct, isHighlighted, ...props }: Props) {
  const { formatOptionalPercent } = useFormatter();
  const colors = useChartColors();
  const Container = props.onPress ? Touchable : View;
  const barColor = isHighlighted ? colors.sun : colors.cloud;
  return (
    <Container accessible style={styles.row} {...props}>
      <Column isFlexible gap="xs">
        <Row gap="sm" align="flex-end">
          <Row isFlexible isWrapping align="baseline" style={styles.labels}>
            <Text variant="bodyStrong">{label}</Text>
            {Boolean(detail) && (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            )}
          </Row>
          <Text variant="bodyStrong" color={isHighlighted ? 'accent' : 'text'}>
            {formatOptionalPercent(cloudPct)}
          </Text>
        </Row>
        {/* An empty track would read as a clear sky, so an unknown value has none. */}
        {cloudPct !== null && <FractionBar fraction={cloudPct / 100} color={barColor} />}
      </Column>
      {props.onPress && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  labels: { columnGap: SPACING.sm },
});
