import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext } from '../ui/theme';
import { useSetting } from './appContext';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const preference = useSetting('theme');
  const systemThemeName = useColorScheme() === 'light' ? 'daylight' : 'night';
  const themeName = preference === 'system' ? systemThemeName : preference;
  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'night' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
