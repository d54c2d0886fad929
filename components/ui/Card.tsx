import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  title?: string;
  /** `list` suits rows that carry their own vertical padding; `none` suits a full-bleed drawing. */
  padding?: 'regular' | 'list' | 'none';
  onPress?: () => void;
}

export function Card({ title, padding = 'regular', style, children, ...props }: Props) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, styles[padding], style]} {...props}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  regular: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  none: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.line },
}));
