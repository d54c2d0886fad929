import type { Page } from '@playwright/test';

import type { DeviceRequest } from '../../dev/standIns/device';
import { DEV_APP_STORAGE_ID } from '../../dev/storageIds';
import { expect, getDevState, openApp, test } from './support/app';

const TARIFA_PATH = '/spot?lat=36.01393&lon=-5.60695&event=2027-08-02';
const PALMA_PATH = '/spot?lat=39.56939&lon=2.65024&event=2026-08-12';

async function getLastRequest(page: Page): Promise<DeviceRequest> {
  return (await getDevState<{ lastRequest: DeviceRequest }>(page, 'device')).lastRequest;
}

function readAppStorage(page: Page) {
  return page.evaluate(
    (prefix) =>
      Object.fromEntries(
        Object.entries(localStorage).filter(([key]) => key.startsWith(`${prefix}\\`)),
      ),
    DEV_APP_STORAGE_ID,
  );
}

test("a link to a town's coordinates opens that town before onboarding", async ({ page }) => {
  await openApp(page, { path: TARIFA_PATH });
  await expect(page.getByTestId('place-name')).toHaveText('Tarifa');
  await expect(page.getByTestId('contact-c2')).toContainText('10:45:09');
  await expect(page.getByTestId('stat-central-line')).toContainText('south');
  await expect(page.getByTestId('spot-screen')).toContainText('Best Spot');
});

test('a link to the other eclipse changes nothing that is stored', async ({ page }) => {
  await openApp(page, { town: 'Luxor' });
  const expectedStorage = await readAppStorage(page);
  await page.goto(PALMA_PATH);
  await expect(page.getByTestId('contact-c2')).toContainText('20:31:06');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('place-name')).toHaveText('Luxor');
  expect(await readAppStorage(page)).toEqual(expectedStorage);
});

test('decimal commas and stray spaces in a link are read', async ({ page }) => {
  await openApp(page, { path: '/spot?lat=%2036,01393&lon=-5,60695%20&event=2027-08-02%20' });
  await expect(page.getByTestId('place-name')).toHaveText('Tarifa');
});

test('a bad link names its cause', async ({ page }) => {
  const expectedMessages = {
    'lon=-5&event=2027-08-02': 'The latitude is missing.',
    'lat=36&lon=west&event=2027-08-02': 'The longitude is not a number.',
    'lat=36&lat=37&lon=-5&event=2027-08-02': 'It gives the latitude more than once.',
    'lat=95&lon=-5&event=2027-08-02': 'The latitude must be between −90 and 90.',
    'lat=36&lon=-5&event=2024-04-08': 'not one of the eclipses',
    [`lat=36&lon=-5&event=2027-08-02&name=${'a'.repeat(61)}`]: 'longer than 60 characters',
  };
  for (const [query, message] of Object.entries(expectedMessages)) {
    await openApp(page, { path: `/spot?${query}` });
    await expect(page.getByTestId('bad-link-screen')).toContainText(message);
  }
});

test('a name with symbols, emoji and markup survives sharing', async ({ page }) => {
  const name = 'B&B #2 + 100%25 🌒 <b>{{name}}</b>';
  await openApp(page, { path: `${TARIFA_PATH}&name=${encodeURIComponent(name)}` });
  await page.getByRole('button', { name: 'Share' }).click();
  const { content } = await getLastRequest(page);
  await page.goto(`/${content.split('umbraline://')[1]}`);
  await expect(page.getByTestId('place-name')).toHaveText(name);
});

test('Directions hands the point to the maps app', async ({ page }) => {
  await openApp(page, { path: TARIFA_PATH });
  await page.getByRole('button', { name: 'Directions' }).click();
  expect(await getLastRequest(page)).toEqual({
    kind: 'url',
    content: 'geo:36.01393,-5.60695?q=36.01393,-5.60695',
  });
});

test('choosing a linked place before onboarding leads to its Home', async ({ page }) => {
  await openApp(page, { path: TARIFA_PATH });
  await page.getByRole('button', { name: 'Set as my place' }).click();
  await expect(page.getByTestId('home-screen').getByTestId('place-name')).toHaveText('Tarifa');
});

test('choosing a place for the other eclipse shows it and keeps the first plan', async ({
  page,
}) => {
  await openApp(page, { town: 'Luxor', path: PALMA_PATH });
  await page.getByRole('button', { name: 'Set as my place' }).click();
  const placeName = page.getByTestId('home-screen').getByTestId('place-name');
  await expect(placeName).toContainText('Palma');
  await page.getByRole('radio', { name: '2 Aug 2027' }).click();
  await expect(placeName).toHaveText('Luxor');
});

test('choosing a place from Spots leads to Home', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/spots' });
  await page.getByRole('button', { name: /^Luxor/ }).click();
  await page.getByRole('button', { name: 'Set as my place' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('place-name')).toHaveText('Luxor');
});

test('the selected place is still marked as selected after it is saved', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: TARIFA_PATH });
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: 'Edit spot' })).toBeVisible();
  await expect(page.getByText('This is your place')).toBeVisible();
});
