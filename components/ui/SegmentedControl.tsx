import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Fills the width of a column. In a row, Yoga would leave no width for the siblings. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isFullWidth,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isFullWidth && styles.growingSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'background' : 'muted'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    maxWidth: '100%',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  segment: { flexShrink: 1, padding: SPACING.xs },
  growingSegment: { flexGrow: 1 },
  thumb: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  selectedThumb: { backgroundColor: colors.text },
}));
