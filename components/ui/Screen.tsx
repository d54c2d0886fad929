import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { createThemedStyles } from './theme';

interface Props {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Drawn behind everything, including the status bar. */
  backdrop?: ReactNode;
  /** `fixed` is for content that scrolls itself; `fullBleed` also drops the margins and insets. */
  layout?: 'scroll' | 'fixed' | 'fullBleed';
  children: ReactNode;
  testID?: string;
}

export function Screen({ header, footer, backdrop, layout = 'scroll', children, testID }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, layout !== 'fullBleed' && safeAreaPadding]} testID={testID}>
      {backdrop}
      {header !== undefined && <View style={[styles.column, styles.bar]}>{header}</View>}
      {layout === 'scroll' ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, layout === 'fixed' && styles.column]}>{children}</View>
      )}
      {footer !== undefined && <View style={[styles.column, styles.bar]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
  },
  bar: { paddingVertical: SPACING.md },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.xl },
}));
