import { screen } from '@testing-library/react-native';

import { liveStore, renderLiveApp } from '../support/liveApp';
import { openTestDatabase } from '../support/memoryStore';
import { findTown } from '../support/places';

test('a notification tap that launches the app opens Sky', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
  Object.assign(jest.requireMock<object>('expo-notifications'), {
    getLastNotificationResponse: jest.fn().mockReturnValueOnce({}),
    clearLastNotificationResponse: jest.fn(),
  });
  const database = openTestDatabase(liveStore);
  database.settings.update({ safetyAcknowledged: true });
  database.selections.put('2027-08-02', findTown('Tarifa'));
  await renderLiveApp();
  expect(await screen.findByTestId('sky-screen')).toBeOnTheScreen();
});
