import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  TYPOGRAPHY,
  type ColorRole,
  type TextVariant,
} from '../../constants/theme';
import { useColors } from './theme';

const LARGE_FONT_SIZE = 24;
const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const colors = useColors();
  const typography = TYPOGRAPHY[variant];
  // Inter's tabular figures also widen the hyphen, which would split words such as Cluj-Napoca.
  const hasHyphen = typeof props.children === 'string' && props.children.includes('-');
  return (
    <NativeText
      maxFontSizeMultiplier={
        typography.fontSize > LARGE_FONT_SIZE ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles.base,
        !hasHyphen && styles.tabular,
        typography,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
