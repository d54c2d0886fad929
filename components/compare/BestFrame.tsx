import Check from 'lucide-react-native/icons/check';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { createThemedStyles } from '../ui/theme';

const MARK_SIZE = 16;

export function BestMark() {
  return (
    <View style={useStyles().mark}>
      <Icon icon={Check} size={12} color="onAccent" />
    </View>
  );
}

/** Tints and ticks a best value, so that colour is not the only signal. */
export function BestFrame({ isBest, style, children, ...props }: ViewProps & { isBest?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isBest && styles.bestFrame, style]} {...props}>
      {children}
      {isBest && (
        <View style={styles.corner} testID="best-mark">
          <BestMark />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  bestFrame: { backgroundColor: colors.accentTint },
  corner: { position: 'absolute', top: -5, right: -2 },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));
