import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import {
  findNearestTotality,
  getShortfall,
  type Destination,
} from '../../services/spots/nearestTotality';
import { formatSpotWarning } from '../../services/spots/spotSummary';
import { EclipseDrawing } from '../eclipse/EclipseDrawing';
import { useFormatter } from '../root/LocaleProvider';
import { useOpenSpot } from '../spotDetail/useOpenSpot';
import { Card, Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ThemeContext } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const DRAWING_SIZE = 44;

function DestinationRow({ destination }: { destination: Destination }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const openSpot = useOpenSpot();
  const { kind, observation, distanceKm, bearingDeg } = destination;
  const { eventId, place, circumstances, utcOffsetMin } = observation;
  const details = [
    formatter.formatDisplacement(distanceKm, bearingDeg),
    destination.isInOtherCountry &&
      t('travel.otherCountry', { country: formatter.formatCountry(place.countryCode) }),
    destination.isInOtherTimeZone &&
      t('travel.otherTimeZone', { offset: formatter.formatUtcOffset(utcOffsetMin) }),
  ];
  const warning = formatSpotWarning(formatter, observation);
  return (
    <Touchable
      onPress={() => openSpot(eventId, place)}
      style={styles.row}
      testID={`destination-${kind}`}
    >
      <View aria-hidden>
        <EclipseDrawing observation={observation} size={DRAWING_SIZE} />
      </View>
      <Column isFlexible>
        <Text variant="footnote" color="muted">
          {t(`travel.destination.${kind}`)}
        </Text>
        <Row isWrapping justify="space-between" style={styles.nameRow}>
          <Text variant="bodyStrong">{formatter.formatPlaceName(place)}</Text>
          <Text variant="bodyStrong" color="accent">
            {formatter.formatExtent(circumstances)}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join('\n')}
        </Text>
        {warning !== null && (
          <Text variant="caption" color="danger">
            {warning}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} size={18} color="muted" />
    </Touchable>
  );
}

/** Says what a place misses and where to go. Renders nothing where totality is certain. */
export function NearestTotalityCard({ observation }: { observation: Observation }) {
  const { t, formatCoverage } = useFormatter();
  const shortfall = getShortfall(observation.circumstances);
  if (shortfall === null) return null;

  const coverage = formatCoverage(observation.circumstances.visibleObscuration);
  return (
    <ThemeContext value="night">
      <Card title={t(`travel.${shortfall}.title`)} testID="nearest-totality">
        <Text>{t(`travel.${shortfall}.body`, { coverage })}</Text>
        {findNearestTotality(observation).map((destination) => (
          <Fragment key={destination.kind}>
            <Divider />
            <DestinationRow destination={destination} />
          </Fragment>
        ))}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  nameRow: { columnGap: SPACING.sm },
});
