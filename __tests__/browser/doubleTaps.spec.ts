import type { Locator, Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';

/** Delivers both taps before the next render, as a phone with a busy JavaScript thread does. */
async function tapTwice(control: Locator): Promise<void> {
  await control.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

async function openComparisonSearch(page: Page): Promise<void> {
  await openApp(page, { town: 'Seville', path: '/spots' });
  await page.getByTestId('open-compare').click();
  await page.getByRole('button', { name: 'Add a place' }).click();
}

test('Continue opens the next onboarding step once', async ({ page }) => {
  await openApp(page);
  await tapTwice(page.getByRole('button', { name: 'Continue' }));
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('onboarding-screen')).toBeVisible();
});

test('a spot opens once, and again after going back', async ({ page }) => {
  await openApp(page, { town: 'Seville' });
  await tapTwice(page.getByTestId('destination-recommended'));
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('destination-recommended').click();
  await expect(page.getByTestId('spot-screen')).toBeVisible();
});

test('a search result joins the comparison without a refusal', async ({ page }) => {
  await openComparisonSearch(page);
  await tapTwice(page.getByTestId('place-row').first());
  await expect(page.getByText('1 of 5 places')).toBeVisible();
  expect(await page.getByText('already in the comparison').count()).toBe(0);
});

test('Save creates one spot', async ({ page }) => {
  await openApp(page, {
    town: 'Seville',
    path: '/spot?lat=36.1&lon=-5.7&event=2027-08-02&name=Ridge',
  });
  await page.getByRole('button', { name: 'Save spot' }).click();
  await tapTwice(page.getByRole('button', { name: 'Save', exact: true }));
  await page.goto('/spots');
  await expect(page.getByTestId('spot-row').filter({ hasText: 'Ridge' })).toHaveCount(1);
});

test('Back closes one screen', async ({ page }) => {
  await openComparisonSearch(page);
  await tapTwice(page.getByTestId('search-screen').getByRole('button', { name: 'Back' }));
  await expect(page.getByTestId('search-screen')).toHaveCount(0);
  await expect(page.getByTestId('compare-screen')).toBeVisible();
});
