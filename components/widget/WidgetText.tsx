import { StyleSheet, Text } from 'react-native';

import { FONTS } from '../../constants/theme';
import { WIDGET_COLORS } from '../../constants/widget';

interface Props {
  size: number;
  font?: keyof typeof FONTS;
  color?: 'text' | 'muted' | 'accent';
  maxLines?: number;
  testID?: string;
  children: string;
}

/** Text as a widget host sets it: at a fixed size, shrunk to fit, and hidden when empty. */
export function WidgetText({
  size,
  font = 'regular',
  color = 'text',
  maxLines = 1,
  ...props
}: Props) {
  if (props.children === '') return null;
  return (
    <Text
      allowFontScaling={false}
      adjustsFontSizeToFit={maxLines === 1}
      numberOfLines={maxLines}
      style={[
        styles.text,
        { fontFamily: FONTS[font], fontSize: size, color: WIDGET_COLORS[color] },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], letterSpacing: -0.2 },
});
