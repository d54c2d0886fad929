import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support/app';

async function advanceToPlaceStep(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Glasses on while any Sun shows')).toBeVisible();
  await page.getByRole('button', { name: 'I understand' }).click();
}

async function completeOnboarding(page: Page, townName: string): Promise<void> {
  await advanceToPlaceStep(page);
  await page.getByRole('textbox').fill(townName);
  await expect(page.getByRole('heading', { name: 'Towns' })).toBeVisible();
  await page.getByTestId('place-row').first().click();
  await expect(page.getByTestId('place-name')).toHaveText(townName);
}

test('acceptance 1: a fresh install on 13 August 2026 opens the 2027 event', async ({ page }) => {
  await openApp(page, { time: '2026-08-13T12:00:00Z' });
  await completeOnboarding(page, 'Luxor');
  await expect(page.getByRole('radio', { name: '2 Aug 2027' })).toBeChecked();
});

test('a fresh install on 12 August 2026 opens the 2026 event', async ({ page }) => {
  await openApp(page, { time: '2026-08-12T10:00:00Z' });
  await completeOnboarding(page, 'Palma');
  await expect(page.getByRole('radio', { name: '12 Aug 2026' })).toBeChecked();
});

test('onboarding does not return after a restart', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page, 'Tarifa');
  await page.goto('/onboarding');
  await expect(page.getByTestId('place-name')).toHaveText('Tarifa');
});

test('the device location completes onboarding', async ({ page }) => {
  await openApp(page);
  await advanceToPlaceStep(page);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByTestId('place-name')).toHaveText('Near Tarifa');
});

test('Back returns to the previous step', async ({ page }) => {
  await openApp(page);
  await advanceToPlaceStep(page);
  await page.getByTestId('onboarding-place-screen').getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Your eyes come first' })).toBeVisible();
});

test('a chosen language applies to the next step', async ({ page }) => {
  await openApp(page);
  await page.getByRole('radio', { name: 'Română' }).click();
  await page.getByRole('button', { name: 'Continuă' }).click();
  await expect(page.getByRole('button', { name: 'Am înțeles' })).toBeVisible();
});

test.describe('on a Portuguese device', () => {
  test.use({ locale: 'pt-PT' });

  test('the language defaults to Portuguese', async ({ page }) => {
    await openApp(page);
    await expect(page.getByRole('radio', { name: 'Português' })).toBeChecked();
  });
});
