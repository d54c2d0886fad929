import type { Page } from '@playwright/test';

import type { DevNotificationState } from '../../dev/standIns/notifications';
import { createChoices } from '../support/reminderChoices';
import {
  expect,
  getDevState,
  openApp,
  setClock,
  setDevState,
  test,
  type AppState,
} from './support/app';

const WITH_REMINDERS: AppState = {
  town: 'Tarifa',
  path: '/reminders',
  records: { 'reminders:v1:2027-08-02': createChoices({ c2: [5], max: [5] }) },
  dev: { permissions: { notifications: 'granted' } },
};
const TARIFA_TITLES = ['Totality begins at 10:45:09', 'Maximum at 10:47:28'];

function pollTitles(page: Page, list: 'scheduled' | 'delivered') {
  return expect.poll(async () => {
    const state = await getDevState<DevNotificationState>(page, 'notifications');
    return state[list].map(({ title }) => title);
  });
}

async function selectTown(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /Change place/ }).click();
  await page.getByTestId('search-screen').locator('input').fill(name);
  await page.getByTestId('search-screen').getByText(name, { exact: true }).first().click();
}

test('acceptance 4: a partial city has no duration and no C2 or C3 reminder', async ({ page }) => {
  await openApp(page, { town: 'Seville' });
  await expect(page.getByTestId('home-screen')).toContainText('Partial');
  await expect(page.getByTestId('stat-duration')).toHaveText('—Totality');
  await page.getByTestId('reminders-row').click();
  await expect(page.getByRole('switch', { name: 'First contact' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Maximum' })).toBeVisible();
  await expect(page.getByTestId('reminders-screen')).not.toContainText('Totality');
});

test('acceptance 9: a 15-minute reminder arrives 15 minutes before maximum', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/reminders' });
  await page.getByRole('switch', { name: 'Maximum' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText('15 min');
  await expect(page.getByTestId('planned-reminder')).toHaveText('Maximum15 min before10:32');
  await pollTitles(page, 'scheduled').toEqual(['Maximum at 10:47:28']);

  await setClock(page, '2027-08-02T08:32:27Z', 0);
  await pollTitles(page, 'delivered').toEqual([]);
  await setClock(page, '2027-08-02T08:32:28Z', 0);
  await pollTitles(page, 'delivered').toEqual(['Maximum at 10:47:28']);
  await expect(page.getByTestId('planned-reminder')).toHaveCount(0);
});

test('a totality reminder is suspended at a partial place and restored afterwards', async ({
  page,
}) => {
  await openApp(page, { ...WITH_REMINDERS, path: '/' });
  await selectTown(page, 'Seville');
  await pollTitles(page, 'scheduled').toEqual(['Maximum at 10:47:33']);
  await expect(page.getByTestId('reminders-row')).toContainText('1 set');
  await selectTown(page, 'Tarifa');
  await pollTitles(page, 'scheduled').toEqual(TARIFA_TITLES);
});

test('reminders are rescheduled in a newly chosen language', async ({ page }) => {
  await openApp(page, { ...WITH_REMINDERS, path: '/more' });
  await page.getByRole('radio', { name: 'Română' }).click();
  await pollTitles(page, 'scheduled').toEqual([
    'Totalitatea începe la 10:45:09',
    'Maximul eclipsei la 10:47:28',
  ]);
});

test('the suggested reminders survive a restart without duplicates', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/reminders' });
  await page.getByRole('button', { name: 'Set 3 suggested reminders' }).click();
  await pollTitles(page, 'scheduled').toHaveLength(3);
  await page.reload();
  await expect(page.getByTestId('planned-reminder')).toContainText(['09:40', '09:25', '10:40']);
  await pollTitles(page, 'scheduled').toHaveLength(3);
});

test('tapping a delivered notification opens Sky', async ({ page }) => {
  await openApp(page, { ...WITH_REMINDERS, path: '/', settings: { safetyAcknowledged: true } });
  await page.getByTestId('reminders-row').click();
  await pollTitles(page, 'scheduled').toEqual(TARIFA_TITLES);
  await setClock(page, '2027-08-02T08:40:10Z');
  await page.getByTestId('dev-handle').click();
  await page.getByTestId('delivered-notifications').getByRole('button').click();
  await expect(page.getByTestId('sky-screen')).toBeVisible();
  await expect(page.getByTestId('reminders-screen')).toHaveCount(0);
});

test('a tap that launches the app opens Sky', async ({ page }) => {
  await openApp(page, {
    town: 'Tarifa',
    settings: { safetyAcknowledged: true },
    dev: { notifications: { hasPendingTap: true } },
  });
  await expect(page.getByTestId('sky-screen')).toBeVisible();
});

test('denied notifications show a banner that links to the system settings', async ({ page }) => {
  await openApp(page, { ...WITH_REMINDERS, dev: { permissions: { notifications: 'denied' } } });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await getDevState(page, 'device')).toMatchObject({ lastRequest: { kind: 'settings' } });
});

test('granting notifications later schedules the stored choices', async ({ page }) => {
  await openApp(page, { ...WITH_REMINDERS, dev: { permissions: { notifications: 'denied' } } });
  await setDevState(page, 'permissions', { notifications: 'granted' });
  await pollTitles(page, 'scheduled').toEqual(TARIFA_TITLES);
  await expect(page.getByText('Notifications are off')).toHaveCount(0);
});

test('without exact alarms a notice stays until they are allowed', async ({ page }) => {
  await openApp(page, WITH_REMINDERS);
  await expect(page.getByText('Reminders can be late')).toBeVisible();
  await page.getByRole('button', { name: 'Allow exact alarms' }).click();
  await expect(page.getByText('Reminders can be late')).toHaveCount(0);
});

test('a scheduling failure is shown and can be retried', async ({ page }) => {
  await openApp(page, {
    ...WITH_REMINDERS,
    dev: { ...WITH_REMINDERS.dev, notifications: { isSchedulingFailing: true } },
  });
  await expect(page.getByText('Some reminders are not scheduled')).toBeVisible();
  await setDevState(page, 'notifications', { isSchedulingFailing: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await pollTitles(page, 'scheduled').toEqual(TARIFA_TITLES);
});

for (const { town, time, text, switchCount } of [
  { town: 'Tunis', time: '2026-08-01', text: 'below horizon', switchCount: 1 },
  { town: 'Cairo', time: '2026-08-01', text: 'No eclipse from here', switchCount: 0 },
  { town: 'Palma', time: '2026-08-12T18:00Z', text: '19:38:05 · passed', switchCount: 3 },
  { town: 'Palma', time: '2027-01-08', text: 'Plan the next eclipse', switchCount: 0 },
]) {
  test(`Reminders says "${text}" for ${town} on ${time}`, async ({ page }) => {
    await openApp(page, { town, time, event: '2026-08-12', path: '/reminders' });
    await expect(page.getByTestId('reminders-screen')).toContainText(text);
    await expect(page.getByRole('switch')).toHaveCount(switchCount);
  });
}
