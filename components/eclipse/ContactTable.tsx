import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Milestone } from '../../services/eclipse';
import type { Observation } from '../../services/places/observation';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { useIsNarrowWindow } from '../ui/useIsNarrowWindow';
import { MilestoneGlyph } from './MilestoneGlyph';

const CONTACT_CODES: Partial<Record<Milestone['id'], string>> = {
  c1: 'C1',
  c2: 'C2',
  c3: 'C3',
  c4: 'C4',
};

function ContactRow({
  observation,
  milestone,
}: {
  observation: Observation;
  milestone: Milestone;
}) {
  const { t, formatTime } = useFormatter();
  const isNarrow = useIsNarrowWindow();
  const { id, isVisible } = milestone;
  const isKeyMoment =
    id === 'c2' || id === 'c3' || id === observation.circumstances.visiblePeak?.id;
  const labelColor = isVisible ? 'text' : 'muted';
  return (
    <Row gap="md" accessible style={styles.row} testID={`contact-${id}`}>
      <MilestoneGlyph observation={observation} milestone={milestone} />
      <Column isFlexible>
        <Text color={labelColor}>
          {t(`eclipse.milestone.${id}`)}
          {id in CONTACT_CODES && !isNarrow && (
            <Text variant="footnote" color="muted">{`\u00A0 ${CONTACT_CODES[id]}`}</Text>
          )}
        </Text>
        {!isVisible && (
          <Text variant="footnote" color="muted">
            {t('eclipse.belowHorizon')}
          </Text>
        )}
      </Column>
      <Text
        variant={isVisible ? 'bodyStrong' : 'body'}
        color={isVisible && isKeyMoment ? 'accent' : labelColor}
      >
        {formatTime(milestone.timeMs, observation.utcOffsetMin, 'second')}
      </Text>
    </Row>
  );
}

export function ContactTable({ observation }: { observation: Observation }) {
  return (
    <Card padding="list">
      {observation.circumstances.milestones.map((milestone) => (
        <ContactRow key={milestone.id} observation={observation} milestone={milestone} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
