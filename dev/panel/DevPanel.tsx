import type { ComponentType } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { ThemeContext } from '../../components/ui/theme';
import { SPACING, THEMES } from '../../constants/theme';

/** Each file in sections/ default-exports one card. Cards are shown in file name order. */
const sectionContext = require.context('./sections', false, /\.tsx$/);
const SECTIONS = sectionContext
  .keys()
  .sort()
  .map((key) => sectionContext<{ default: ComponentType }>(key).default);

export function DevPanel() {
  return (
    <ThemeContext value="night">
      <ScrollView style={styles.panel} contentContainerStyle={styles.content} testID="dev-panel">
        <Text variant="title">Dev panel</Text>
        {SECTIONS.map((Section, index) => (
          <Section key={index} />
        ))}
      </ScrollView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: THEMES.night.background },
  content: { padding: SPACING.md, paddingVertical: SPACING.xxl, gap: SPACING.md },
});
