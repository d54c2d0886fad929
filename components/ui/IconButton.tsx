import { RADII } from '../../constants/theme';
import { Icon, type IconComponent } from './Icon';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outlined', isDisabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.base, variant === 'outlined' && styles.outlined]}
    >
      <Icon icon={icon} color={variant === 'plain' ? 'muted' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { alignItems: 'center', borderRadius: RADII.pill },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
}));
