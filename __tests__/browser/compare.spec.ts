import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';

const FIVE_TOWNS = ['Cádiz', 'Tarifa', 'Tangier', 'Sfax', 'Luxor'];
const ORAN_PATH = '/spot?lat=35.69906&lon=-0.63588&event=2027-08-02';

function getCell(page: Page, town: string, columnId: string) {
  return page.getByTestId('compare-row').filter({ hasText: town }).getByTestId(`cell-${columnId}`);
}

function getPlaceRows(page: Page) {
  return page.getByTestId('planning-table').getByTestId('compare-row');
}

async function addTown(page: Page, town: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a place' }).click();
  const search = page.getByTestId('search-screen');
  await search.locator('input').fill(town);
  await search
    .getByRole('button', { name: new RegExp(`^${town}`) })
    .first()
    .click();
}

test('acceptance 8: a sixth place is refused with a message', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', comparison: FIVE_TOWNS, path: ORAN_PATH });
  await page.getByRole('button', { name: 'Compare' }).click();
  const toast = page.getByTestId('toast');
  await expect(toast).toContainText('You can compare up to 5 places');
  await toast.getByRole('button', { name: 'View' }).click();
  await expect(getPlaceRows(page)).toHaveText([/Luxor/, /Sfax/, /Tangier/, /Tarifa/, /Cádiz/]);
});

test('a full comparison refuses before opening the search', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', comparison: FIVE_TOWNS, path: '/compare' });
  await page.getByRole('button', { name: 'Add a place' }).click();
  await expect(page.getByTestId('toast')).toContainText('Remove one to add another');
});

test('the takeaway names the top-rated of the added places', async ({ page }) => {
  await openApp(page, { town: 'Cádiz', path: '/compare' });
  await page.getByRole('button', { name: 'Add Cádiz' }).click();
  for (const town of FIVE_TOWNS.slice(1)) await addTown(page, town);

  const takeaway = page.getByTestId('takeaway');
  await expect(takeaway).toContainText('Luxor comes out ahead');
  await expect(takeaway).toContainText('The longest totality and usually the clearest sky');
});

test('the longest duration is marked best', async ({ page }) => {
  await openApp(page, { town: 'Cádiz', comparison: FIVE_TOWNS, path: '/compare' });
  await expect(getCell(page, 'Luxor', 'duration')).toHaveAccessibleName(
    'Totality · 6m 21s · Best of these places',
  );
  await expect(getCell(page, 'Tarifa', 'duration')).toHaveAccessibleName('Totality · 4m 39s');
});

test('the takeaway opens its place for selection', async ({ page }) => {
  await openApp(page, { town: 'Cádiz', comparison: FIVE_TOWNS, path: '/compare' });
  await page.getByTestId('takeaway').click();
  await page.getByRole('button', { name: 'Set as my place' }).click();
  await expect(page.getByTestId('home-screen').getByTestId('place-name')).toHaveText('Luxor');
});

test('each maximum is in local time with its offset', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', comparison: FIVE_TOWNS, path: '/compare' });
  await expect(getCell(page, 'Tarifa', 'time')).toHaveText('10:47UTC+2');
  await expect(getCell(page, 'Tangier', 'time')).toHaveText('08:47UTC+0');
});

test('a much clearer forecast is marked and changes the takeaway', async ({ page }) => {
  await openApp(page, {
    town: 'Tarifa',
    comparison: ['Tarifa', 'Cádiz'],
    path: '/compare',
    time: '2027-07-31T12:00:00Z',
    dev: { forecast: { scenario: 'clearerNearby' } },
  });
  await expect(getCell(page, 'Cádiz', 'forecast').getByTestId('best-mark')).toBeVisible();
  await expect(page.getByTestId('takeaway')).toContainText('The forecast favours Cádiz');
});

test('a place is not added twice', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', comparison: ['Tarifa', 'Luxor'], path: '/compare' });
  await addTown(page, 'Luxor');
  await expect(page.getByTestId('toast')).toContainText('Luxor is already in the comparison');
});

test('removing all but one place invites adding another', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', comparison: ['Tarifa', 'Luxor'], path: '/compare' });
  await page.getByRole('button', { name: 'Remove Luxor' }).click();
  await expect(getPlaceRows(page)).toHaveCount(1);
  await expect(page.getByText('Add one more place')).toBeVisible();
});

test('each eclipse has its own comparison', async ({ page }) => {
  await openApp(page, {
    town: 'Tarifa',
    comparison: FIVE_TOWNS,
    path: '/compare?event=2026-08-12',
  });
  await expect(page.getByText('Which place is best?')).toBeVisible();
});

test('a maximum after sunset is marked as below the horizon', async ({ page }) => {
  await openApp(page, {
    town: 'Palma',
    event: '2026-08-12',
    path: '/compare',
    comparison: ['Palma', 'Tunis'],
  });
  await expect(getCell(page, 'Tunis', 'time')).toContainText('below horizon');
});
