import { getForecastStatus } from '../../../services/weather/forecastStatus';

const INITIAL_STATE = {
  isEclipseVisible: true,
  windowState: 'open',
  hasOutlook: false,
  isCached: false,
  isFetching: false,
  hasFailed: false,
} as const;

test.each([
  [{}, 'loading'],
  [{ isEclipseVisible: false, windowState: 'upcoming' }, 'notVisible'],
  [{ windowState: 'upcoming' }, 'upcoming'],
  [{ windowState: 'closed', hasFailed: true }, 'closed'],
  [{ isCached: true, hasOutlook: true, hasFailed: true }, 'ready'],
  [{ isCached: true, hasFailed: true }, 'failed'],
  [{ isCached: true }, 'noValues'],
  [{ isCached: true, isFetching: true }, 'loading'],
] as const)('%j gives the status %s', (changes, expected) => {
  expect(getForecastStatus({ ...INITIAL_STATE, ...changes })).toBe(expected);
});
