import { ActivityIndicator } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

interface Props extends ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  isBusy?: boolean;
}

export function Button({ label, onPress, icon, variant = 'primary', isBusy }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.base, styles[variant]]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} isCentered={variant !== 'link'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  primary: { backgroundColor: colors.accentFill, borderWidth: 1, borderColor: colors.accentFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  danger: { backgroundColor: colors.dangerTint, borderWidth: 1, borderColor: colors.dangerTint },
  link: { justifyContent: 'flex-start', paddingHorizontal: 0, paddingVertical: 0 },
}));
