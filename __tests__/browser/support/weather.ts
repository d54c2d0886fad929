import type { Page } from '@playwright/test';

import type { ForecastDevState } from '../../../dev/standIns/forecast';
import { getDevState, openApp, type AppState } from './app';

/** Opens Weather for Tarifa with the clock stopped on the day before the eclipse. */
export async function openWeather(page: Page, state: AppState = {}): Promise<void> {
  const defaults = { path: '/weather', town: 'Tarifa', time: '2027-08-01T06:00Z', clockRate: 0 };
  await openApp(page, { ...defaults, ...state });
}

export async function getRequestCount(page: Page): Promise<number> {
  return (await getDevState<ForecastDevState>(page, 'forecast')).requestCount;
}
