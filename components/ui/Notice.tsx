import { RADII, SPACING } from '../../constants/theme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';

const ICON_COLORS = {
  info: 'muted',
  warning: 'accent',
  danger: 'danger',
} as const;

interface Props {
  tone: keyof typeof ICON_COLORS;
  icon: IconComponent;
  title: string;
  body?: string;
  action?: ButtonAction;
  testID?: string;
}

/** An inline banner for a warning, a denied permission or a failure, with the next step. */
export function Notice({ tone, icon, title, body, action, testID }: Props) {
  const styles = useStyles();
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.base, styles[tone], action && styles.withAction]}
      testID={testID}
    >
      <Icon icon={icon} color={ICON_COLORS[tone]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{title}</Text>
        {body !== undefined && (
          <Text variant="caption" color="muted" style={styles.body}>
            {body}
          </Text>
        )}
        {action && <Button variant="link" {...action} />}
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { padding: SPACING.lg, borderRadius: RADII.card },
  withAction: { paddingBottom: SPACING.xs },
  body: { marginTop: 2 },
  info: { backgroundColor: colors.raised },
  warning: { backgroundColor: colors.accentTint },
  danger: { backgroundColor: colors.dangerTint },
}));
