import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { THEMES } from '../../constants/theme';
import { DevPanel } from './DevPanel';

/** From this width, public/index.html makes the page body phone-sized. */
const MIN_DOCKED_WIDTH = 900;

export function DevFrame({ children }: { children: ReactNode }) {
  const isDocked = useWindowDimensions().width >= MIN_DOCKED_WIDTH && Platform.OS === 'web';
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={styles.app}>{children}</View>
      {(isDocked || isOpen) && (
        <View style={isDocked ? styles.dockedPanel : StyleSheet.absoluteFill}>
          <DevPanel />
        </View>
      )}
      {!isDocked && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          testID="dev-handle"
          hitSlop={8}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.handle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  dockedPanel: { position: 'absolute', top: 0, bottom: 0, left: 420, width: 420 },
  handle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 10,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    opacity: 0.5,
    backgroundColor: THEMES.night.muted,
  },
});
