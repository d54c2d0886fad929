import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import type { ButtonAction } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props extends Required<ButtonAction> {
  /** The accessible name, when `label` needs context. */
  spokenLabel?: string;
  isActive?: boolean;
}

/** An icon above a short label. Four share a row on the narrowest phone. */
export function ActionButton({ icon, label, spokenLabel, isActive, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon icon={icon} color={isActive ? 'accent' : 'text'} />
      </View>
      <Text
        variant="footnote"
        color={isActive ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        isCentered
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, gap: SPACING.xs },
  pill: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  activePill: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
