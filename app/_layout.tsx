import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useOptionalSelection } from '../components/plans/useSelection';
import { StorageBanner } from '../components/root/StorageBanner';
import { useAppFonts } from '../components/root/useAppFonts';
import { useColors } from '../components/ui/theme';
import { ToastProvider } from '../components/ui/Toast';
import { useWidgetSync } from '../components/widget/useWidgetSync';

export { ErrorScreen as ErrorBoundary } from '../components/root/ErrorScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const colors = useColors();
  const areFontsReady = useAppFonts();
  const isOnboarded = useOptionalSelection() !== null;
  useWidgetSync();

  useEffect(() => {
    if (areFontsReady) void SplashScreen.hideAsync();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ToastProvider>
      <StorageBanner />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Protected guard={isOnboarded} redirectTo="/onboarding">
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
      </Stack>
    </ToastProvider>
  );
}
