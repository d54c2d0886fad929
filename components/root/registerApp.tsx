import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment, type ComponentType, type ReactNode } from 'react';

import type { AppServices } from '../../services/appServices';
import { AppProviders } from './AppProviders';
import { routeContext } from './routeContext';

/** Starts the app with `services`. `Frame` wraps the routes inside the app's providers. */
export function registerApp(
  services: AppServices,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <Frame>
          <ExpoRoot context={routeContext} />
        </Frame>
      </AppProviders>
    );
  });
}
