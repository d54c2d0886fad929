import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Stat {
  value: string;
  label: string;
  testID?: string;
}

/** Labelled figures in one row, wrapping two at a time when the row is too narrow. */
export function StatGrid({ stats }: { stats: Stat[] }) {
  const pairs = stats.flatMap((_, index) =>
    index % 2 === 0 ? [stats.slice(index, index + 2)] : [],
  );
  return (
    <Row isWrapping gap="md" align="flex-start">
      {pairs.map((pair, index) => (
        <Row key={index} gap="md" align="flex-start" style={styles.cell}>
          {pair.map(({ value, label, testID }) => (
            <Column key={label} accessible style={styles.stat} testID={testID}>
              <Text variant="figure">{value}</Text>
              <Text variant="footnote" color="muted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  stat: { flexGrow: 1, flexShrink: 1 },
});
