import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export interface Stat {
  value: string;
  label: string;
  testID?: string;
}

/** Labelled figures in one row that wraps two at a time. Four form two columns when narrow. */
export function StatGrid({ stats }: { stats: Stat[] }) {
  const hasEqualColumns = useIsNarrowWindow() && stats.length > 3;
  const pairs = stats.flatMap((_, index) =>
    index % 2 === 0 ? [stats.slice(index, index + 2)] : [],
  );
  return (
    <Row isWrapping gap="md" align="flex-start">
      {pairs.map((pair, index) => (
        <Row
          key={index}
          gap="md"
          align="flex-start"
          justify="space-between"
          style={hasEqualColumns ? styles.fullRow : styles.cell}
        >
          {pair.map(({ value, label, testID }) => (
            <Column
              key={label}
              accessible
              style={hasEqualColumns ? styles.halfRow : styles.stat}
              testID={testID}
            >
              <Text variant="figure">{value}</Text>
              <Text variant="footnote" color="muted">
                {label}
              </Text>
            </Column>
          ))}
          {!hasEqualColumns && <View style={styles.spacer} />}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  // With flexGrow, Yoga would size each pair to the whole row, so `spacer` spreads the stats.
  stat: { flexShrink: 1 },
  spacer: { marginLeft: -SPACING.md },
  fullRow: { width: '100%' },
  halfRow: { width: '50%', flexShrink: 1 },
});
