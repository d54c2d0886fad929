import * as Location from 'expo-location';

import { expoLocation } from '../../../services/location/expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

function readFix(coords: Partial<Location.LocationObjectCoords>) {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({
    timestamp: 0,
    coords: {
      latitude: 37.18,
      longitude: -3.6,
      accuracy: 12,
      altitude: 690.4,
      altitudeAccuracy: 8,
      heading: null,
      speed: null,
      ...coords,
    },
  });
  return expoLocation.getCurrentFix();
}

test.each([
  ['a measured altitude', { altitude: 690.4 }, 690],
  ['an altitude without an accuracy', { altitude: 690.4, altitudeAccuracy: null }, 690],
  ['an unknown altitude on Android', { altitude: 0, altitudeAccuracy: 0 }, null],
  ['an invalid altitude on iOS', { altitude: 12, altitudeAccuracy: -1 }, null],
  ['an altitude out of range', { altitude: 100_000 }, null],
])('%s (%j) gives elevationM %p', async (_, coords, expectedElevationM) => {
  expect((await readFix(coords)).elevationM).toBe(expectedElevationM);
});

test.each([0, -1, null])('accuracy %p is unknown', async (accuracy) => {
  expect((await readFix({ accuracy })).accuracyM).toBeNull();
});

test('getCurrentFix opens no settings dialog', async () => {
  await readFix({});
  const [options] = jest.mocked(Location.getCurrentPositionAsync).mock.lastCall!;
  expect(options?.mayShowUserSettingsDialog).toBe(false);
});

test('watchFixes opens no settings dialog', async () => {
  await expoLocation.watchFixes(jest.fn());
  const [options] = jest.mocked(Location.watchPositionAsync).mock.lastCall!;
  expect(options.mayShowUserSettingsDialog).toBe(false);
});
