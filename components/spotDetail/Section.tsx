import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail?: string;
  children: ReactNode;
}

/** Groups the cards that answer one question. */
export function Section({ title, detail, children }: Props) {
  return (
    <Column gap="md" style={styles.section}>
      <Column>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.lg },
});
