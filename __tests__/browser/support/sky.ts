import type { Page } from '@playwright/test';

import type { Utterance } from '../../../dev/standIns/speech';
import type { ReferenceTown } from '../../support/reference';
import { getDevState, openApp, type AppState } from './app';

/** Opens Sky on a stopped clock, with `town` both selected and the device's position. */
export async function openSky(
  page: Page,
  town: ReferenceTown,
  timeMs: number,
  state: AppState = {},
) {
  const { lat, lon, elevationM } = town;
  await openApp(page, {
    path: '/sky',
    town: town.town,
    event: town.event,
    time: new Date(timeMs).toISOString(),
    clockRate: 0,
    ...state,
    settings: { safetyAcknowledged: true, ...state.settings },
    dev: { position: { lat, lon, elevationM }, ...state.dev },
  });
}

export async function listUtterances(page: Page): Promise<Utterance[]> {
  return (await getDevState<{ utterances: Utterance[] }>(page, 'speech')).utterances;
}

export async function listSpokenTexts(page: Page): Promise<string[]> {
  return (await listUtterances(page)).map(({ text }) => text);
}

export async function listWakeLocks(page: Page): Promise<string[]> {
  return (await getDevState<{ tags: string[] }>(page, 'keepAwake')).tags;
}

/** Steps the dev clock through every second of an interval, yielding once a simulated minute. */
export async function sweepClock(page: Page, startMs: number, endMs: number): Promise<void> {
  await page.evaluate(
    async ([firstMs, lastMs]) => {
      for (let second = 0; firstMs + second * 1000 <= lastMs; second++) {
        globalThis.devStores.clock!.setState({ simulatedMs: firstMs + second * 1000, rate: 0 });
        if (second % 60 === 0) await new Promise((resolve) => setTimeout(resolve));
      }
    },
    [startMs, endMs] as const,
  );
}

/** react-native-web derives AppState from the document's visibility. */
export async function setAppVisibility(page: Page, value: 'visible' | 'hidden'): Promise<void> {
  await page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}
