import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';

import { EclipseDayProvider } from '../components/eclipseDay/EclipseDayProvider';
import { useOptionalSelection } from '../components/plans/useSelection';
import { NotificationTapHandler } from '../components/reminders/NotificationTapHandler';
import { ReminderSyncProvider } from '../components/reminders/ReminderSyncProvider';
import { NavigationThemeProvider } from '../components/root/NavigationThemeProvider';
import { StorageBanner } from '../components/root/StorageBanner';
import { useAppFonts } from '../components/root/useAppFonts';
import { ToastProvider } from '../components/ui/Toast';
import { useWidgetSync } from '../components/widget/useWidgetSync';

export { ErrorScreen as ErrorBoundary } from '../components/root/ErrorScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const isOnboarded = useOptionalSelection() !== null;
  useWidgetSync();

  useEffect(() => {
    if (areFontsReady) void SplashScreen.hideAsync();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ToastProvider>
      <ReminderSyncProvider>
        <StorageBanner />
        <EclipseDayProvider>
          <NavigationThemeProvider>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isOnboarded} redirectTo="/onboarding">
                <Stack.Screen name="(tabs)" />
                <Stack.Screen name="horizon" />
                <Stack.Screen name="reminders" />
              </Stack.Protected>
              <Stack.Protected guard={!isOnboarded} redirectTo="/">
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
              {/* From iOS 26 a swipe anywhere goes back, which would compete with panning. */}
              <Stack.Screen name="map" options={{ fullScreenGestureEnabled: false }} />
            </Stack>
          </NavigationThemeProvider>
        </EclipseDayProvider>
        {isOnboarded && <NotificationTapHandler />}
      </ReminderSyncProvider>
    </ToastProvider>
  );
}
