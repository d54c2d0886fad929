import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as contactTable from '../../components/eclipse/ContactTable';
import { liveStore, renderLiveApp } from '../support/liveApp';
import { openTestDatabase } from '../support/memoryStore';
import { findTown } from '../support/places';
import { SCREENS } from '../support/screens';

function storeOnboardedUser(): void {
  const database = openTestDatabase(liveStore);
  database.settings.update({ eventOverride: '2027-08-02', safetyAcknowledged: true });
  database.selections.put('2027-08-02', findTown('Tarifa'));
  database.comparisons.put('2027-08-02', [findTown('Tarifa'), findTown('Luxor')]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
});

test('a fresh install leads through onboarding to Home', async () => {
  await renderLiveApp();
  await fireEvent.press(await screen.findByText('Continue'));
  await fireEvent.press(await screen.findByText('I understand'));
  await fireEvent.changeText(await screen.findByLabelText('Search for a place'), 'luxor');
  await fireEvent.press(await screen.findByText('Luxor'));
  expect(await screen.findByTestId('verdict')).toHaveTextContent('Total · 6m 21s');
});

test.each(SCREENS)('$path opens without a console error', async ({ path, testId }) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  storeOnboardedUser();
  await renderLiveApp();
  await screen.findByTestId('home-screen');
  await act(() => router.navigate(path));
  expect(await screen.findByTestId(testId)).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('the error screen recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const brokenTable = jest.spyOn(contactTable, 'ContactTable').mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  storeOnboardedUser();
  await renderLiveApp();
  const retryButton = await screen.findByText('Try again');
  brokenTable.mockRestore();
  consoleError.mockRestore();
  await fireEvent.press(retryButton);
  expect(await screen.findByTestId('place-name')).toHaveTextContent('Tarifa');
});
