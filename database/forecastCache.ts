import { createStore } from 'zustand/vanilla';

import { MAX_CACHED_FORECASTS } from '../constants/weather';
import { forecastSchema, type Forecast } from './forecast';
import type { KeyValueStore } from './keyValueStore';
import { parseJson } from './parseJson';

export const FORECAST_KEY_PREFIX = 'forecast:v1:';

/**
 * Forecasts by location id, each under its own key and read on first use. The state is replaced
 * on every write, so that subscribers read again.
 */
export function openForecastCache(store: KeyValueStore) {
  const loadedForecasts = new Map<string, Forecast>();

  /** A null `forecast` removes the entry. */
  function writeEntry(id: string, forecast: Forecast | null): void {
    if (forecast) loadedForecasts.set(id, forecast);
    else loadedForecasts.delete(id);
    try {
      if (forecast) store.set(FORECAST_KEY_PREFIX + id, JSON.stringify(forecast));
      else store.remove(FORECAST_KEY_PREFIX + id);
    } catch {
      // The in-memory copy serves this session, and the next one fetches again.
    }
  }

  function getForecast(id: string): Forecast | null {
    const loadedForecast = loadedForecasts.get(id);
    if (loadedForecast) return loadedForecast;
    const json = store.getString(FORECAST_KEY_PREFIX + id);
    if (json === undefined) return null;
    const forecast = parseJson(json, forecastSchema);
    if (forecast) loadedForecasts.set(id, forecast);
    else writeEntry(id, null);
    return forecast;
  }

  function listIds(): string[] {
    const storedIds = store
      .getAllKeys()
      .filter((key) => key.startsWith(FORECAST_KEY_PREFIX))
      .map((key) => key.slice(FORECAST_KEY_PREFIX.length));
    return [...new Set([...storedIds, ...loadedForecasts.keys()])];
  }

  /** Removes the oldest entries so that `incoming` fits within MAX_CACHED_FORECASTS. */
  function evictEntries(incoming: ReadonlyMap<string, Forecast>): void {
    const otherIds = listIds().filter((id) => !incoming.has(id));
    const excessCount = otherIds.length + incoming.size - MAX_CACHED_FORECASTS;
    if (excessCount <= 0) return;
    otherIds
      .map((id) => ({ id, fetchedAtMs: getForecast(id)?.fetchedAtMs ?? 0 }))
      .sort((first, second) => first.fetchedAtMs - second.fetchedAtMs)
      .slice(0, excessCount)
      .forEach(({ id }) => writeEntry(id, null));
  }

  const { setState, ...observable } = createStore(() => ({ getForecast }));
  return {
    ...observable,
    putForecasts(forecasts: ReadonlyMap<string, Forecast>): void {
      evictEntries(forecasts);
      forecasts.forEach((forecast, id) => writeEntry(id, forecast));
      setState({ getForecast }, true);
    },
  };
}

export type ForecastCache = ReturnType<typeof openForecastCache>;
