import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { renderLiveApp } from '../support/liveApp';

async function openPlaceStep(): Promise<void> {
  await renderLiveApp();
  await fireEvent.press(await screen.findByText('Continue'));
  await fireEvent.press(await screen.findByText('I understand'));
  await screen.findByText('Where will you be?');
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
});

test('completing onboarding leaves none of its steps in the history', async () => {
  await openPlaceStep();
  await fireEvent.press(screen.getByText('Luxor'));
  await screen.findByTestId('home-screen');
  expect(router.canGoBack()).toBe(false);
});

test('the title is hidden while the keyboard is open', async () => {
  await openPlaceStep();
  const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  expect(screen.queryByText('Where will you be?')).toBeNull();
});
