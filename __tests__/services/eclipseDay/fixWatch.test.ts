import { watchFreshFixes } from '../../../services/eclipseDay/fixWatch';
import type { LocationFix } from '../../../services/location/location';

function createFix(): LocationFix {
  return { lat: 25.7, lon: 32.6, elevationM: 80, accuracyM: 5, timeMs: Date.now() };
}

async function startWatch() {
  const location = {
    watchFixes: jest.fn((_listener: (fix: LocationFix) => void) => Promise.resolve(jest.fn())),
    getCurrentFix: jest.fn(() => Promise.resolve(createFix())),
  };
  const clock = {
    getTimeMs: () => Date.now(),
    subscribe(listener: () => void) {
      const timer = setInterval(listener, 1000);
      return () => clearInterval(timer);
    },
  };
  const fixTimesMs: number[] = [];
  const stopWatch = await watchFreshFixes(location, clock, ({ timeMs }) => fixTimesMs.push(timeMs));
  const emitFix = () => location.watchFixes.mock.calls[0]![0](createFix());
  return { location, fixTimesMs, stopWatch, emitFix };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test('a silent watch is supplemented with one fix a minute', async () => {
  const { fixTimesMs, emitFix } = await startWatch();
  emitFix();
  await jest.advanceTimersByTimeAsync(150_000);
  expect(fixTimesMs).toEqual([0, 60_000, 120_000]);
});

test('a watch that keeps reporting causes no request', async () => {
  const { location, emitFix } = await startWatch();
  setInterval(emitFix, 10_000);
  await jest.advanceTimersByTimeAsync(150_000);
  expect(location.getCurrentFix).not.toHaveBeenCalled();
});

test('a rejected request is repeated a minute later', async () => {
  const { location, fixTimesMs } = await startWatch();
  location.getCurrentFix.mockRejectedValueOnce(new Error('No fix'));
  await jest.advanceTimersByTimeAsync(150_000);
  expect(fixTimesMs).toEqual([120_000]);
});

test('a stopped watch causes no request', async () => {
  const { location, stopWatch } = await startWatch();
  stopWatch();
  await jest.advanceTimersByTimeAsync(150_000);
  expect(location.getCurrentFix).not.toHaveBeenCalled();
});
