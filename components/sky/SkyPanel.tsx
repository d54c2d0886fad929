import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';

/** The content below the scene. `pinned` stays in view while the rest scrolls. */
export function SkyPanel({ pinned, children }: { pinned?: ReactNode; children: ReactNode }) {
  return (
    <>
      {pinned !== undefined && <View style={[styles.column, styles.pinned]}>{pinned}</View>}
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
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
