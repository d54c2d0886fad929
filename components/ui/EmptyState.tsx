import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button, type ButtonAction } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  title: string;
  body: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, body, action }: Props) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} size={64} />
      <Column gap="sm">
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="muted" isCentered>
          {body}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
});
