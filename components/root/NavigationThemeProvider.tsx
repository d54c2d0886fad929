import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import type { ReactNode } from 'react';

import { THEMES, type ThemeColors } from '../../constants/theme';
import { useThemeName } from '../ui/theme';

function createNavigationTheme(baseTheme: Theme, { background }: ThemeColors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES = {
  night: createNavigationTheme(DarkTheme, THEMES.night),
  daylight: createNavigationTheme(DefaultTheme, THEMES.daylight),
};

/** Colours the navigators' containers, which show during a transition and default to light grey. */
export function NavigationThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider value={NAVIGATION_THEMES[useThemeName()]}>{children}</ThemeProvider>;
}
