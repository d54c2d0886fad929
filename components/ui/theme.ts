import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { THEMES, type ThemeColors, type ThemeName } from '../../constants/theme';

/** Nest `<ThemeContext value="night">` around a surface that is dark in both themes. */
export const ThemeContext = createContext<ThemeName>('night');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): ThemeColors {
  return THEMES[useThemeName()];
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const sheets = {
    night: StyleSheet.create(buildStyles(THEMES.night)),
    daylight: StyleSheet.create(buildStyles(THEMES.daylight)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
