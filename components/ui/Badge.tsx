import { RADII, SPACING } from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';

const CONTENT_COLORS = {
  filled: 'onAccent',
  outlined: 'accent',
  neutral: 'muted',
  danger: 'danger',
} as const;

interface Props {
  label: string;
  variant: keyof typeof CONTENT_COLORS;
  icon?: IconComponent;
  testID?: string;
}

export function Badge({ label, variant, icon, testID }: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.base, styles[variant]]} testID={testID}>
      {icon && <Icon icon={icon} size={13} color={CONTENT_COLORS[variant]} />}
      <Text variant="footnoteStrong" color={CONTENT_COLORS[variant]}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: RADII.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  filled: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  outlined: { borderColor: colors.accent },
  neutral: { borderColor: colors.muted },
  danger: { borderColor: colors.danger },
}));
