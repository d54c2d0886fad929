import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Mountain from 'lucide-react-native/icons/mountain';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import type { Observation } from '../../services/places/observation';
import { getRating } from '../../services/spots/rating';
import { describeFactor, FACTOR_IDS, formatRatingReason } from '../../services/spots/ratingReasons';
import { MAX_QUALITY, type FactorId } from '../../services/spots/rule';
import { useFormatter } from '../root/LocaleProvider';
import { Card, Divider } from '../ui/Card';
import { FractionBar } from '../ui/FractionBar';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { QualityDots } from './QualityDots';

const FACTOR_ICONS = {
  duration: Timer,
  cloud: CloudSun,
  clearance: Mountain,
  margin: MoveHorizontal,
};

function FactorRow({ observation, factorId }: { observation: Observation; factorId: FactorId }) {
  const formatter = useFormatter();
  const { value, detail, fraction } = describeFactor(formatter, observation, factorId);
  return (
    <Row accessible gap="md" testID={`factor-${factorId}`}>
      <IconTile icon={FACTOR_ICONS[factorId]} />
      <Column gap="xs" isFlexible>
        <Row gap="sm" justify="space-between">
          <Text>{formatter.t(`rating.factor.${factorId}`)}</Text>
          <Text variant="bodyStrong" style={styles.value}>
            {value}
          </Text>
        </Row>
        <FractionBar fraction={fraction} />
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** Explains a place's rating. Renders nothing where the eclipse is not visible. */
export function RatingCard({ observation }: { observation: Observation }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { status } = observation.circumstances;
  if (status === 'none') return null;

  const { badge, quality } = getRating(observation);
  return (
    <Card title={t(`rating.title.${badge ?? 'none'}`)} testID="rating-card">
      <Row gap="sm">
        <QualityDots quality={quality} />
        <Text aria-hidden variant="caption" color="muted">
          {t('rating.quality', { quality, max: MAX_QUALITY })}
        </Text>
      </Row>
      <Text>{formatRatingReason(formatter, observation)}</Text>
      {status === 'total' && (
        <Column gap="lg">
          <Divider />
          {FACTOR_IDS.map((factorId) => (
            <FactorRow key={factorId} observation={observation} factorId={factorId} />
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
