import { expect, openApp, test, type AppState } from './support/app';

const SHEET = { name: 'Before you look up' };

const ROUTES: [name: string, state: AppState, testId: string][] = [
  ['a link to Sky', { path: '/sky' }, 'sky-screen'],
  ['a link to Horizon Check', { path: '/horizon' }, 'horizon-screen'],
  ['a notification tap', { dev: { notifications: { hasPendingTap: true } } }, 'sky-screen'],
];

for (const [name, state, testId] of ROUTES) {
  test(`the safety sheet comes first after ${name}`, async ({ page }) => {
    await openApp(page, { town: 'Tarifa', ...state });
    await expect(page.getByRole('heading', SHEET)).toBeVisible();
    await expect(page.getByTestId(testId)).toHaveCount(0);
    await page.getByRole('button', { name: 'I understand' }).click();
    await expect(page.getByTestId(testId)).toBeVisible();
  });
}

test('dismissing the sheet on the Sky tab keeps Sky closed and offers the sheet again', async ({
  page,
}) => {
  await openApp(page, { town: 'Tarifa' });
  await page.getByRole('tab', { name: 'Sky' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('sky-screen')).toHaveCount(0);
  await page.getByRole('button', { name: 'Read the three rules' }).click();
  await expect(page.getByRole('heading', SHEET)).toBeVisible();
});

test('dismissing the sheet before Horizon Check leaves a way back', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/horizon' });
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('home-screen')).toBeVisible();
});

test('the sheet returns after the full guide', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/sky' });
  await page.getByRole('button', { name: 'Read the full guide' }).click();
  await expect(page.getByRole('heading', SHEET)).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', SHEET)).toBeVisible();
});

test('one acknowledgement opens both screens after a restart', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/sky' });
  await page.getByRole('button', { name: 'I understand' }).click();
  await page.goto('/horizon');
  await expect(page.getByTestId('horizon-screen')).toBeVisible();
});
