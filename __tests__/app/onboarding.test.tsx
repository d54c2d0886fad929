import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';

import OnboardingRoute from '../../app/onboarding';
import { AppProviders } from '../../components/root/AppProviders';
import { ToastProvider } from '../../components/ui/Toast';
import { devServices } from '../../dev/standIns';
import { MemoryStore, openTestDatabase } from '../support/memoryStore';

async function renderOnboarding(initialUrl: string): Promise<MemoryStore> {
  const store = new MemoryStore();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={{ ...devServices, store }}>
      <ToastProvider>{children}</ToastProvider>
    </AppProviders>
  );
  await renderRouter({ onboarding: OnboardingRoute }, { initialUrl, wrapper });
  return store;
}

test('the three steps end with a stored selection', async () => {
  const store = await renderOnboarding('/onboarding');
  await fireEvent.press(screen.getByText('Continue'));
  await fireEvent.press(screen.getByText('I understand'));
  await fireEvent.changeText(screen.getByLabelText('Search for a place'), 'malaga');
  await fireEvent.press(screen.getByText('Málaga'));
  const place = openTestDatabase(store).selections.getState().get('2027-08-02');
  expect(place?.key).toBe('town:2514256');
});

test('the title gives its space to the results while the keyboard is open', async () => {
  await renderOnboarding('/onboarding?step=place');
  expect(screen.getByText('Where will you be?')).toBeOnTheScreen();
  const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByText('Where will you be?')).toBeNull();
});
