import { RADII, SPACING } from '../../constants/theme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props extends ButtonAction {
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** The accessible name, when `label` is an abbreviation or needs context. */
  spokenLabel?: string;
  /** Shares the remaining width of a row. */
  isFlexible?: boolean;
}

export function Chip({
  label,
  icon,
  onPress,
  role = 'button',
  isSelected = false,
  spokenLabel,
  isFlexible,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={isFlexible && styles.flexible}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.pill, isFlexible && styles.flexiblePill, isSelected && styles.selectedPill]}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flexible: { flexGrow: 1 },
  pill: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.line,
  },
  flexiblePill: { paddingHorizontal: SPACING.xs },
  selectedPill: { backgroundColor: colors.text, borderColor: colors.text },
}));
