import { openForecastCache } from '../../database/forecastCache';
import { createForecast } from '../support/forecasts';
import { MemoryStore, openTestDatabase } from '../support/memoryStore';

const FORECAST = { ...createForecast([10, null]), isSample: true };

/** 400 entries with ids and fetch times 1..400. */
function createFullStore(): MemoryStore {
  const store = new MemoryStore();
  const fetchTimesMs = Array.from({ length: 400 }, (_, index) => 400 - index);
  openForecastCache(store).putForecasts(
    new Map(fetchTimesMs.map((fetchedAtMs) => [String(fetchedAtMs), { ...FORECAST, fetchedAtMs }])),
  );
  return store;
}

test('a forecast survives a restart with its nulls and its sample mark', () => {
  const store = new MemoryStore();
  openForecastCache(store).putForecasts(new Map([['tarifa', FORECAST]]));
  expect(openForecastCache(store).getState().getForecast('tarifa')).toEqual(FORECAST);
});

test.each([
  ['truncated JSON', '{"hours":['],
  ['no hours', JSON.stringify(createForecast([]))],
  ['cloud above 100%', JSON.stringify(createForecast([250]))],
])('an entry with %s is dropped and the others are kept', (_description, json) => {
  const store = new MemoryStore({
    'forecast:v1:bad': json,
    'forecast:v1:good': JSON.stringify(FORECAST),
  });
  const { getForecast } = openForecastCache(store).getState();
  expect([getForecast('bad'), getForecast('good')]).toEqual([null, FORECAST]);
  expect(store.getAllKeys()).toEqual(['forecast:v1:good']);
});

test('a failed write keeps the forecast in memory and reports no storage failure', () => {
  const store = new MemoryStore();
  const { forecasts, storage } = openTestDatabase(store);
  store.isFull = true;
  forecasts.putForecasts(new Map([['tarifa', FORECAST]]));
  expect(forecasts.getState().getForecast('tarifa')).toEqual(FORECAST);
  expect(storage.status.getState().hasFailedWrites).toBe(false);
});

test('a full cache evicts its oldest entry', () => {
  const store = createFullStore();
  openForecastCache(store).putForecasts(new Map([['new', FORECAST]]));
  expect(store.getAllKeys()).toHaveLength(400);
  expect(store.getAllKeys()).not.toContain('forecast:v1:1');
});

test('a full cache accepts a forecast that was fetched after the clock was set back', () => {
  const store = createFullStore();
  openForecastCache(store).putForecasts(new Map([['new', { ...FORECAST, fetchedAtMs: 0 }]]));
  expect(store.getAllKeys()).toContain('forecast:v1:new');
});
