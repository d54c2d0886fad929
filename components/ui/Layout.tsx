import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: Props) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: Props & { isWrapping?: boolean }) {
  return (
    <Column align="center" style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
