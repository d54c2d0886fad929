import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

/** A heading with a paragraph, for screens that are read rather than scanned. */
export function TextSection({ title, body }: { title: string; body: string }) {
  return (
    <Column gap="xs" style={styles.section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="muted">{body}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: SPACING.xs },
});
