import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Place } from '../../database/place';
import type { Circumstances } from '../../services/eclipse';
import { joinDetails } from '../../services/i18n/formatter';
import type { Observation } from '../../services/places/observation';
import { EclipseDrawing } from '../eclipse/EclipseDrawing';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DRAWING_SIZE = 40;

function VerdictFigure({ circumstances }: { circumstances: Circumstances }) {
  const { formatDuration, formatCoverage } = useFormatter();
  if (circumstances.status === 'none') return null;
  return circumstances.status === 'total' ? (
    <Text variant="bodyStrong" color="accent">
      {formatDuration(circumstances.durationS)}
    </Text>
  ) : (
    <Text variant="bodyStrong">{formatCoverage(circumstances.visibleObscuration)}</Text>
  );
}

interface Props {
  observation: Observation;
  locality?: string | null;
  onPick: (place: Place) => void;
}

/** Memoised, because most rows stay from one keystroke to the next. */
export const PlaceRow = memo(function PlaceRow({ observation, locality, onPick }: Props) {
  const { t, formatPlaceName, formatCountry, formatVerdict } = useFormatter();
  const { place, circumstances } = observation;
  const name = formatPlaceName(place);
  const detail = joinDetails(formatCountry(place.countryCode), locality);
  const edgeWarning = circumstances.isAtEdge && t('eclipse.atEdge');

  function handlePress(): void {
    // The keyboard would cover a toast that refuses the place.
    Keyboard.dismiss();
    onPick(place);
  }

  return (
    <Touchable
      aria-label={joinDetails(name, detail, formatVerdict(circumstances), edgeWarning)}
      onPress={handlePress}
      style={styles.row}
      testID="place-row"
    >
      <EclipseDrawing observation={observation} size={DRAWING_SIZE} />
      <Column isFlexible>
        {/* The status wraps below a long name, which would otherwise break mid-word. */}
        <Row isWrapping align="baseline" style={styles.nameRow}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <Text variant="footnote" color="muted" style={styles.status}>
            {t(`eclipse.status.${circumstances.status}`)}
          </Text>
        </Row>
        <Row gap="md" align="baseline">
          <Text variant="caption" color="muted" style={styles.detail}>
            {detail}
          </Text>
          <VerdictFigure circumstances={circumstances} />
        </Row>
        {edgeWarning && (
          <Text variant="captionStrong" color="danger">
            {edgeWarning}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  name: { fontSize: 18, lineHeight: 24 },
  nameRow: { columnGap: SPACING.sm },
  status: { marginLeft: 'auto' },
  detail: { flex: 1 },
});
