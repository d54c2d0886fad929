import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../constants/theme';
import type { ComparisonRow } from '../../services/compare/comparisonRows';
import { joinDetails, NO_VALUE } from '../../services/i18n/formatter';
import { Card } from '../ui/Card';
import { FractionBar } from '../ui/FractionBar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { BestFrame } from './BestFrame';
import type { TableColumn } from './columns';

function TableCell({ column, row }: { column: TableColumn; row: ComparisonRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, detail, fraction, isBest } = column.createCell(row);
  // A figure that is too wide for its cell must break at its space, not between two digits.
  const wrappableValue = value.replace(/\u00A0/g, ' ');
  const plainColor = value === NO_VALUE ? 'muted' : 'text';
  return (
    <BestFrame
      accessible
      role="group"
      aria-label={joinDetails(column.label, value, detail, isBest && t('compare.best'))}
      isBest={isBest}
      style={styles.cell}
      testID={`cell-${column.id}`}
    >
      <Text
        variant="bodyStrong"
        color={isBest ? 'accent' : plainColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {wrappableValue}
      </Text>
      {detail && (
        <Text variant="footnote" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      )}
      {fraction !== undefined && (
        <View style={[styles.bar, !isBest && styles.dimmedBar]}>
          <FractionBar fraction={fraction} />
        </View>
      )}
    </BestFrame>
  );
}

interface Props {
  columns: TableColumn[];
  rows: ComparisonRow[];
  renderRowHeader: (row: ComparisonRow) => ReactNode;
  testID: string;
}

/** Each place's name takes a line above its figures, so that neither is cut on a narrow phone. */
export function ComparisonTable({ columns, rows, renderRowHeader, testID }: Props) {
  const styles = useStyles();
  return (
    <Card padding="none" testID={testID}>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.header}>
        {columns.map(({ id, label }) => (
          <Text
            key={id}
            variant="footnote"
            color="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </Row>
      {rows.map((row) => (
        <Column key={row.observation.place.key} style={styles.row} testID="compare-row">
          {renderRowHeader(row)}
          <Row gap="xs" align="flex-start">
            {columns.map((column) => (
              <TableCell key={column.id} column={column} row={row} />
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { padding: SPACING.sm, backgroundColor: colors.raised },
  label: { flex: 1, paddingLeft: SPACING.sm },
  row: { padding: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.line },
  cell: { flex: 1 },
  value: { marginRight: -SPACING.xs, letterSpacing: -0.3 },
  bar: { marginVertical: SPACING.xs },
  dimmedBar: { opacity: 0.55 },
}));
