import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Observation } from '../../services/places/observation';
import { getPathPosition } from '../../services/places/pathPosition';
import { useFormatter } from '../root/LocaleProvider';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { PathProfile } from './PathProfile';

/** Renders nothing for a place beyond an end of the path. */
export function PathPositionCard({ observation }: { observation: Observation }) {
  const { t, formatCompassPoint, formatDisplacement, formatDistance, formatDuration } =
    useFormatter();
  const position = useMemo(() => getPathPosition(observation), [observation]);
  if (!position) return null;

  const { centralLine, edgeDistanceKm, centralDurationS, gainS } = position;
  const side = edgeDistanceKm > 0 ? 'inside' : 'outside';
  const stats = [
    {
      value: formatDisplacement(centralLine.distanceKm, centralLine.bearingDeg),
      label: t('spotDetail.path.toCentralLine'),
      testID: 'stat-central-line',
    },
    {
      value: formatDistance(Math.abs(edgeDistanceKm)),
      label: t(`spotDetail.path.edge.${side}`),
      testID: 'stat-edge',
    },
  ];
  return (
    <Card testID="path-position">
      <Column>
        <PathProfile offset={position.offset} label={t('spotDetail.path.drawing')} />
        <Row aria-hidden>
          <Column isFlexible>
            <Text variant="footnote" color="muted">
              {formatCompassPoint(centralLine.bearingDeg + 180)}
            </Text>
          </Column>
          <Text variant="footnote" color="accent">
            {t('map.legend.centralLine')}
          </Text>
          <Column isFlexible align="flex-end">
            <Text variant="footnote" color="muted">
              {formatCompassPoint(centralLine.bearingDeg)}
            </Text>
          </Column>
        </Row>
      </Column>
      <Row isWrapping gap="md" justify="space-between">
        {stats.map(({ value, label, testID }) => (
          <Column key={testID} accessible style={styles.stat} testID={testID}>
            <Text variant="figure">{value}</Text>
            <Text variant="footnote" color="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {t(`spotDetail.path.gain.${gainS > 0 ? side : 'none'}`, {
          duration: formatDuration(centralDurationS),
          gain: formatDuration(gainS),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
});
