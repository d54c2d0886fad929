import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';

interface Props {
  /** Stays in view while `children` scroll. */
  pinned?: ReactNode;
  /** The panel scrolls to its top whenever this changes. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** The content below the scene. */
export function SkyPanel({ pinned, scrollResetKey, children }: Props) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <>
      {pinned !== undefined && <View style={[styles.column, styles.pinned]}>{pinned}</View>}
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  pinned: { paddingTop: SPACING.md },
  content: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
});
