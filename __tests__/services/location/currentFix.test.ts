import { requestCurrentFix } from '../../../services/location/currentFix';
import type { LocationFix } from '../../../services/location/location';

const FIX: LocationFix = { lat: 36, lon: -5.6, elevationM: 20, accuracyM: 10, timeMs: 0 };
const grantedLocation = {
  requestPermission: () => Promise.resolve('granted' as const),
  getCurrentFix: () => Promise.resolve(FIX),
};

jest.useFakeTimers();

test('returns the fix', async () => {
  expect(await requestCurrentFix(grantedLocation)).toBe(FIX);
});

test('reports a denied permission', async () => {
  const requestPermission = () => Promise.resolve('denied' as const);
  expect(await requestCurrentFix({ ...grantedLocation, requestPermission })).toBe('denied');
});

test('reports disabled location services', async () => {
  const getCurrentFix = () => Promise.reject(new Error('Location services are disabled'));
  expect(await requestCurrentFix({ ...grantedLocation, getCurrentFix })).toBe('noFix');
});

test('times out after 20 s without a fix', async () => {
  const getCurrentFix = () => new Promise<LocationFix>(() => undefined);
  const result = requestCurrentFix({ ...grantedLocation, getCurrentFix });
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toBe('timeout');
});
