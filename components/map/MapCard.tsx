import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card } from '../ui/Card';

interface Props {
  children: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  testID?: string;
}

/** A card over the map, which scrolls where large text or a small phone leaves it no room. */
export function MapCard({ children, footer, testID }: Props) {
  return (
    <Card padding="none" style={styles.card} testID={testID}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
