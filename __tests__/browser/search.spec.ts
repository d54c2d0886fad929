import type { Page } from '@playwright/test';

import { expect, getDevState, openApp, setDevState, test, type AppState } from './support/app';

async function openSearch(page: Page, text: string, state: AppState = {}): Promise<void> {
  await openApp(page, { town: 'Madrid', path: '/search', ...state });
  await page.getByRole('textbox').fill(text);
}

function getRow(page: Page, name: string) {
  return page.getByTestId('place-row').filter({ has: page.getByText(name, { exact: true }) });
}

test('acceptance 3: a city in the path shows Total, a duration and four contacts', async ({
  page,
}) => {
  await openApp(page, { town: 'Madrid' });
  await page.getByTestId('place-name').click();
  await page.getByRole('textbox').pressSequentially('tarif');
  await getRow(page, 'Tarifa').click();
  await expect(page.getByTestId('verdict')).toHaveText('Total · 4m 39s');
  for (const time of ['09:40:54', '10:45:09', '10:49:48', '12:00:46']) {
    await expect(page.getByTestId('home-screen')).toContainText(time);
  }
});

for (const { text, name, expected } of [
  { text: 'TANGER', name: 'Tangier', expected: 'TangierTotalMorocco4m 50s' },
  { text: 'sevilha', name: 'Seville', expected: 'SevillePartialSpain98%' },
  { text: 'almeria', name: 'Almería', expected: 'AlmeríaPartialSpain99.9%At the edge' },
]) {
  test(`the result for "${text}" shows its country and eclipse`, async ({ page }) => {
    await openSearch(page, text);
    await expect(getRow(page, name)).toHaveText(expected);
  });
}

test('clearing the search restores the suggestions', async ({ page }) => {
  await openSearch(page, 'zzzzzz');
  await expect(page.getByText('No place by that name')).toBeVisible();
  await page.getByRole('button', { name: 'Clear the search' }).click();
  await expect(getRow(page, 'Luxor')).toContainText('6m 21s');
});

test('pasted coordinates become a place in their own time zone', async ({ page }) => {
  await openSearch(page, "35°42'N 0°38'W");
  await expect(getRow(page, 'Near Oran')).toContainText('0.633° W');
  await getRow(page, 'Near Oran').click();
  await expect(page.getByTestId('home-screen')).toContainText('Algeria · local time, UTC+1');
});

test('impossible coordinates get a message naming the cause', async ({ page }) => {
  await openSearch(page, '136.014, -5.604');
  await expect(page.getByRole('alert')).toContainText('Latitude out of range');
});

test('only names reach the geocoder', async ({ page }) => {
  const sentNames: (string | null)[] = [];
  await page.route('https://geocoding-api.open-meteo.com/**', (route) => {
    sentNames.push(new URL(route.request().url()).searchParams.get('name'));
    return route.fulfill({ json: {} });
  });
  await page.clock.install();
  await openSearch(page, '', { dev: { network: { mode: 'live' } } });
  for (const text of [
    '36.014, -5.604',
    'Meet at 36.014',
    'https://maps.app.goo.gl/abc',
    'Zermatt',
  ]) {
    await page.getByRole('textbox').fill(text);
    await page.clock.runFor(2000);
  }
  await expect.poll(() => sentNames).toEqual(['Zermatt']);
});

test('a place found online can be selected', async ({ page }) => {
  await openSearch(page, 'zermatt');
  await getRow(page, 'Zermatt').click();
  await expect(page.getByTestId('home-screen')).toContainText('Switzerland · local time, UTC+2');
});

test('a failed online search leaves the bundled results', async ({ page }) => {
  await openSearch(page, 'malaga', { dev: { network: { mode: 'offline' } } });
  await expect(page.getByText('Search unavailable')).toBeVisible();
  await expect(getRow(page, 'Málaga')).toBeVisible();
});

test('a failed online search can be retried', async ({ page }) => {
  await openSearch(page, 'zermatt', { dev: { network: { mode: 'failing' } } });
  await expect(page.getByText('Search unavailable')).toBeVisible();
  await setDevState(page, 'network', { mode: 'normal' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(getRow(page, 'Zermatt')).toBeVisible();
});

test('a denied location offers the system settings', async ({ page }) => {
  await openSearch(page, '', { dev: { permissions: { location: 'denied' } } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('alert')).toContainText('Search for your town instead');
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await getDevState(page, 'device')).toMatchObject({ lastRequest: { kind: 'settings' } });
});

test('a missing location fix is reported', async ({ page }) => {
  await openSearch(page, '', { dev: { position: { hasFix: false } } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('alert')).toContainText('No position available');
});

test('an approximate location fix is used with a warning', async ({ page }) => {
  await openSearch(page, '', { dev: { position: { accuracyM: 3000 } } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByTestId('place-name')).toHaveText('Near Tarifa');
  await expect(page.getByText('known only to within 3 km')).toBeVisible();
});

test('a search for a comparison keeps the selected place', async ({ page }) => {
  await openSearch(page, 'luxor', {
    path: '/search?purpose=compare&event=2027-08-02',
    comparison: ['Tarifa'],
  });
  await getRow(page, 'Luxor').click();
  await expect(page.getByTestId('place-name')).toHaveText('Madrid');
  await page.goto('/compare');
  await expect(page.getByTestId('compare-screen')).toContainText('Luxor');
});

test('"Use my location" is disabled while a fix is pending', async ({ page }) => {
  await openSearch(page, '', { dev: { position: { fixDelayMs: 60_000 } } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('button', { name: 'Finding your position…' })).toBeDisabled();
});
