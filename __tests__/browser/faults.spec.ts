import { RIDGE_SPOT, RIDGE_STORAGE_KEY } from '../support/savedSpots';
import { expect, openApp, setClock, test } from './support/app';

const TRUNCATED_JSON = '{"name":"Rid';
const RIDGE_RECORD = { [RIDGE_STORAGE_KEY]: RIDGE_SPOT };

for (const key of [
  'settings:v1',
  'selection:v1:2026-08-12',
  'comparison:v1:2027-08-02',
  'reminders:v1:2027-08-02',
  'savedSpot:v1:truncated',
]) {
  test(`a truncated ${key} is reported and leaves the other records usable`, async ({ page }) => {
    await openApp(page, {
      town: 'Tarifa',
      path: '/spots',
      records: { ...RIDGE_RECORD, [key]: TRUNCATED_JSON },
    });
    await expect(page.getByTestId('toast')).toContainText('kept aside');
    await expect(page.getByTestId('spot-list')).toContainText('Ridge');
  });
}

test('a truncated selection leads back to onboarding', async ({ page }) => {
  await openApp(page, { records: { 'selection:v1:2027-08-02': TRUNCATED_JSON } });
  await expect(page.getByTestId('onboarding-screen')).toBeVisible();
});

test('a record of a newer version does not affect this one', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', records: { 'selection:v2:2027-08-02': { id: 1 } } });
  await expect(page.getByTestId('place-name')).toHaveText('Tarifa');
});

for (const tabName of ['Home', 'Spots', 'Sky', 'Weather']) {
  test(`${tabName} survives clock jumps in both directions`, async ({ page }) => {
    await openApp(page, { town: 'Tarifa', settings: { safetyAcknowledged: true } });
    await page.getByRole('tab', { name: tabName }).click();
    for (const time of ['2027-08-02T08:47Z', '1970-01-01', '2099-01-01', '2026-08-12T18:30Z']) {
      await setClock(page, time);
      await expect(page.getByTestId(`${tabName.toLowerCase()}-screen`)).toBeVisible();
    }
  });
}
