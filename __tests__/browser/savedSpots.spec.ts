import type { Page } from '@playwright/test';

import { getSavedPlace } from '../../services/savedSpots/savedPlace';
import { findTown } from '../support/places';
import { RIDGE_SPOT, RIDGE_STORAGE_KEY } from '../support/savedSpots';
import { expect, getDevState, openApp, test } from './support/app';

/** Ridge is saved, selected and compared. */
const RIDGE_RECORDS = {
  [RIDGE_STORAGE_KEY]: RIDGE_SPOT,
  'selection:v1:2027-08-02': getSavedPlace(RIDGE_SPOT),
  'comparison:v1:2027-08-02': [getSavedPlace(RIDGE_SPOT), findTown('Luxor')],
};

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function countStoredSpots(page: Page): Promise<number> {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes('savedSpot:')).length,
  );
}

async function openSaveForm(page: Page): Promise<void> {
  await openApp(page, { town: 'Tarifa', path: '/spot?lat=36.06&lon=-5.56&event=2027-08-02' });
  await getButton(page, 'Save spot').click();
}

async function openRidgeFromCompare(page: Page): Promise<void> {
  await openApp(page, { records: RIDGE_RECORDS, path: '/compare' });
  await getButton(page, /^Ridge/).click();
}

test('a saved spot keeps its name and note after a restart', async ({ page }) => {
  await openSaveForm(page);
  await page.getByLabel('Name').fill(' الأقصر 🌒 <i>roof</i> ');
  await page.getByLabel('Note').fill('Fifth floor');
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(/saved=/);
  await page.reload();
  await expect(page.getByTestId('place-name')).toHaveText('الأقصر 🌒 <i>roof</i>');
  await expect(page.getByTestId('spot-note')).toContainText('Fifth floor');
});

test('invalid text is refused with a message beside each field', async ({ page }) => {
  await openSaveForm(page);
  await page.getByLabel('Name').fill('  ');
  await page.getByLabel('Note').fill('a'.repeat(501));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Give this spot a name.',
    'Use 500 characters or fewer.',
  ]);
  expect(await countStoredSpots(page)).toBe(0);
});

test('two taps on Save in one frame save once', async ({ page }) => {
  await openSaveForm(page);
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(getButton(page, 'Edit spot')).toBeVisible();
  expect(await countStoredSpots(page)).toBe(1);
});

test('closing the form asks first and keeps the typed text', async ({ page }) => {
  await openSaveForm(page);
  await page.getByLabel('Note').fill('Fifth floor');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Note')).toHaveValue('Fifth floor');
});

test('discarding an edit keeps the stored note', async ({ page }) => {
  await openRidgeFromCompare(page);
  await page.getByTestId('spot-note').click();
  await page.getByLabel('Note').fill('Mistake');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('spot-note')).toContainText('Park at the gate');
});

test('a new name reaches Compare and Home', async ({ page }) => {
  await openRidgeFromCompare(page);
  await getButton(page, 'Edit spot').click();
  await page.getByLabel('Name').fill('Summit');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Remove Summit')).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('place-name')).toHaveText('Summit');
});

test('undo returns a deleted spot to the comparison', async ({ page }) => {
  await openRidgeFromCompare(page);
  await getButton(page, 'Delete spot').click();
  await expect(page.getByText('Add one more place')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Remove Ridge')).toBeVisible();
  expect(await countStoredSpots(page)).toBe(1);
});

test('deleting the selected spot leaves its point on Home', async ({ page }) => {
  await openRidgeFromCompare(page);
  await getButton(page, 'Delete spot').click();
  await expect(page.getByTestId('spot-screen')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('place-name')).toHaveText('Near Tarifa');
});

test('saved spots are shared from Spots with their notes and links', async ({ page }) => {
  await openApp(page, { records: RIDGE_RECORDS, path: '/spots' });
  await getButton(page, 'Share saved spots').click();
  expect(await getDevState(page, 'device')).toMatchObject({
    lastRequest: { content: expect.stringContaining('Park at the gate\numbraline://spot?') },
  });
});
