import { MS_PER_HOUR } from '../../../constants/units';
import { openForecastCache } from '../../../database/forecastCache';
import { RequestError } from '../../../services/http/fetchJson';
import type { ForecastRequest } from '../../../services/weather/forecastService';
import { refreshForecasts } from '../../../services/weather/refreshForecasts';
import { createForecast } from '../../support/forecasts';
import { MemoryStore } from '../../support/memoryStore';

const CACHED_FORECAST = createForecast([10]);

function setUpRefresh() {
  const cache = openForecastCache(new MemoryStore());
  cache.putForecasts(new Map([['cached', CACHED_FORECAST]]));
  const fetchForecasts = jest.fn(({ locations }: ForecastRequest) =>
    Promise.resolve(locations.map(() => createForecast([90]))),
  );
  function runRefresh({ ageMs = 0, ids = ['cached'], includesModels = false }) {
    const clock = { getTimeMs: () => CACHED_FORECAST.fetchedAtMs + ageMs };
    const locations = ids.map((id) => ({ id, lat: 0, lon: 0, hourTimesMs: [] }));
    return refreshForecasts({ forecast: { fetchForecasts }, clock }, cache, {
      locations,
      includesModels,
    });
  }
  return { getForecast: cache.getState().getForecast, fetchForecasts, runRefresh };
}

test.each([
  ['just under 3 hours old', 3 * MS_PER_HOUR - 1, 0],
  ['3 hours old', 3 * MS_PER_HOUR, 1],
  ['from the future after the clock was set back', -1, 1],
])('a forecast %s (%i ms) causes %i requests', async (_description, ageMs, expectedCount) => {
  const { fetchForecasts, runRefresh } = setUpRefresh();
  await runRefresh({ ageMs });
  expect(fetchForecasts).toHaveBeenCalledTimes(expectedCount);
});

test('a fresh forecast without models is fetched again when models are needed', async () => {
  const { fetchForecasts, runRefresh } = setUpRefresh();
  await runRefresh({ includesModels: true });
  expect(fetchForecasts).toHaveBeenCalledTimes(1);
});

test('only stale locations are requested, in one request', async () => {
  const { fetchForecasts, runRefresh } = setUpRefresh();
  await runRefresh({ ids: ['first', 'cached', 'second'] });
  expect(fetchForecasts.mock.calls.map(([{ locations }]) => locations.map(({ id }) => id))).toEqual(
    [['first', 'second']],
  );
});

test('a reply is cached with the time of the injected clock', async () => {
  const { getForecast, runRefresh } = setUpRefresh();
  await runRefresh({ ageMs: 4 * MS_PER_HOUR });
  expect(getForecast('cached')).toMatchObject({
    hours: [{ cloudTotalPct: 90 }],
    fetchedAtMs: Date.parse('2027-08-02T04:00Z'),
  });
});

test('a failed request keeps the expired forecast', async () => {
  const { getForecast, fetchForecasts, runRefresh } = setUpRefresh();
  fetchForecasts.mockRejectedValue(new RequestError('offline', 'No connection'));
  await expect(runRefresh({ ageMs: 100 * MS_PER_HOUR })).rejects.toThrow('No connection');
  expect(getForecast('cached')).toEqual(CACHED_FORECAST);
});
