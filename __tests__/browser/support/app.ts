import { test as baseTest, expect, type Page } from '@playwright/test';

import type { EventId } from '../../../constants/eclipses';
import type { Settings } from '../../../database/settings';
import { DEV_APP_STORAGE_ID, DEV_PANEL_STORAGE_ID } from '../../../dev/storageIds';
import { MemoryStore, openTestDatabase } from '../../support/memoryStore';
import { findTown } from '../../support/places';

export { expect };

/** Fails a test that logs a console error, throws in the page or requests another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(message.text());
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Unexpected request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export interface AppState {
  path?: string;
  /** Name of the selected bundled town. Omit it for a fresh install. */
  town?: string;
  event?: EventId;
  /** Names of the compared bundled towns. */
  comparison?: string[];
  settings?: Partial<Settings>;
  /** Further stored records by key. A string is stored verbatim. */
  records?: Record<string, unknown>;
  /** ISO time at which the dev clock starts. */
  time?: string;
  clockRate?: number;
  /** Initial state of dev stores, by store name. */
  dev?: Record<string, object>;
}

function createClockState(time: string | number, rate: number) {
  return { simulatedMs: new Date(time).getTime(), realMs: Date.now(), rate };
}

function listStorageEntries(state: AppState): string[][] {
  const { town, event, comparison, settings, time = '2027-01-08T12:00:00Z', clockRate = 1 } = state;
  const store = new MemoryStore();
  const database = openTestDatabase(store);
  const eventId = event ?? '2027-08-02';
  if (event || settings) database.settings.update({ eventOverride: event ?? null, ...settings });
  if (town) database.selections.put(eventId, findTown(town));
  if (comparison)
    database.comparisons.put(
      eventId,
      comparison.map((name) => findTown(name)),
    );
  for (const [key, value] of Object.entries(state.records ?? {})) {
    store.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  const devState = { clock: createClockState(time, clockRate), ...state.dev };
  // MMKV's browser build prefixes each localStorage key with its id and a backslash.
  return [
    ...[...store.entries].map(([key, json]) => [`${DEV_APP_STORAGE_ID}\\${key}`, json]),
    ...Object.entries(devState).map(([name, value]) => [
      `${DEV_PANEL_STORAGE_ID}\\${name}`,
      JSON.stringify(value),
    ]),
  ];
}

/** Replaces everything stored with `state`, then launches the app. */
export async function openApp(page: Page, state: AppState = {}): Promise<void> {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate((entries) => {
    localStorage.clear();
    for (const [key = '', json = ''] of entries) localStorage.setItem(key, json);
  }, listStorageEntries(state));
  await page.goto(state.path ?? '/');
  await page.locator('[data-testid$="-screen"]:visible').first().waitFor();
}

export async function setDevState(page: Page, storeName: string, changes: object): Promise<void> {
  await page.evaluate(([name, state]) => globalThis.devStores[name]!.setState(state), [
    storeName,
    changes,
  ] as const);
}

export async function getDevState<State>(page: Page, storeName: string): Promise<State> {
  return (await page.evaluate(
    (name) => globalThis.devStores[name]!.getState(),
    storeName,
  )) as State;
}

export async function setClock(page: Page, time: string | number, rate = 1): Promise<void> {
  await setDevState(page, 'clock', createClockState(time, rate));
}

/** Imitates the phone's text size setting for the text that is currently rendered. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.evaluate((factor) => {
    const sizes = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, scale);
}
