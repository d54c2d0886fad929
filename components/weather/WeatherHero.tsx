import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Observation } from '../../services/places/observation';
import type { CloudVerdict } from '../../services/weather/conditions';
import { EclipseDrawing } from '../eclipse/EclipseDrawing';
import { useFormatter } from '../root/LocaleProvider';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CloudOverlay } from './CloudOverlay';

const DRAWING_SIZE = 116;

interface Props {
  observation: Observation;
  verdict: CloudVerdict;
  /** The period that the verdict covers. */
  period: string;
  title: string;
  cloudPct: number;
  cloudLabel: string;
  testID: string;
}

export function WeatherHero(props: Props) {
  const { observation, verdict, period, title, cloudPct, cloudLabel, testID } = props;
  const { formatPercent } = useFormatter();
  return (
    <Row gap="sm" style={styles.hero} testID={testID}>
      <View aria-hidden>
        <EclipseDrawing observation={observation} size={DRAWING_SIZE} />
        <CloudOverlay verdict={verdict} />
      </View>
      <Column isFlexible gap="sm">
        <Column>
          <Text variant="captionStrong" color="accent">
            {period}
          </Text>
          <Text variant="title" role="heading">
            {title}
          </Text>
        </Column>
        <Column accessible>
          <Text variant="figureLarge" testID="cloud-figure">
            {formatPercent(cloudPct)}
          </Text>
          <Text variant="caption" color="muted">
            {cloudLabel}
          </Text>
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reversed so that the text is painted over the corona, which overflows its drawing.
  hero: { flexDirection: 'row-reverse', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
