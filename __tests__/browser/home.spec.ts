import { expect, openApp, setClock, test } from './support/app';

test('acceptance 2: an explicit event selection survives a restart', async ({ page }) => {
  await openApp(page, { town: 'Tarifa' });
  await expect(page.getByRole('radio', { name: '2 Aug 2027' })).toBeChecked();
  await page.getByRole('radio', { name: '12 Aug 2026' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '12 Aug 2026' })).toBeChecked();
});

for (const { town, event, texts } of [
  { town: 'Luxor', event: '2027-08-02', texts: ['Total · 6m 21s', '13:05:', 'UTC+3'] },
  { town: 'Tangier', event: '2027-08-02', texts: ['08:47:', 'UTC+0'] },
  { town: 'Ceuta', event: '2027-08-02', texts: ['10:47:', 'UTC+2'] },
  { town: 'Almería', event: '2027-08-02', texts: ['Partial · 99.9%', 'At the edge', 'Move south'] },
  { town: 'Palma', event: '2026-08-12', texts: ['Total · 1m 36s', 'Low Sun'] },
  { town: 'Tunis', event: '2026-08-12', texts: ['Partial · 56% at sunset', 'below horizon'] },
  { town: 'Cairo', event: '2026-08-12', texts: ['Not visible', 'Choose another place'] },
] as const) {
  test(`Home reports ${town} on ${event}`, async ({ page }) => {
    await openApp(page, { town, event });
    for (const text of texts) await expect(page.getByTestId('home-screen')).toContainText(text);
  });
}

test('the countdown follows the clock through the eclipse', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', time: '2027-07-23T08:00:00Z', clockRate: 0 });
  await expect(page.getByTestId('countdown')).toHaveText('10days00hours45min09sec');
  await setClock(page, '2027-08-02T08:48:00Z');
  await expect(page.getByText('Totality ends in')).toBeVisible();
  await setClock(page, '2027-08-02T10:01:00Z');
  await expect(page.getByText('Eclipse passed')).toBeVisible();
});

test('Home links to Live from the eve of the eclipse until it has passed', async ({ page }) => {
  const liveButton = page.getByRole('button', { name: 'Follow it live' });
  await openApp(page, { town: 'Tarifa', time: '2027-08-01T18:00:00Z' });
  await expect(liveButton).toBeVisible();
  await setClock(page, '2027-08-02T10:01:00Z');
  await expect(liveButton).toHaveCount(0);
});

test('the glasses rule is shown with the countdown from C1 to C4', async ({ page }) => {
  await openApp(page, { town: 'Tarifa' });
  for (const [time, expectedCount] of [
    ['07:41', 1],
    ['07:40', 0],
    ['08:48', 1],
    ['10:01', 0],
    ['10:00', 1],
  ] as const) {
    await setClock(page, `2027-08-02T${time}:00Z`, 0);
    await expect(page.getByText('Glasses on while any Sun shows')).toHaveCount(expectedCount);
  }
});

test('the altitude agrees with the contact table when maximum is just before sunset', async ({
  page,
}) => {
  await openApp(page, { town: 'Warsaw', event: '2026-08-12' });
  await expect(page.getByTestId('stat-altitude')).toHaveText('0°Sun altitude');
  await expect(page.getByTestId('contact-max')).not.toContainText('below horizon');
});

test('at 320 pt the second column of stats is aligned', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { town: 'Tarifa' });
  const altitudeBox = await page.getByTestId('stat-altitude').boundingBox();
  const cloudBox = await page.getByTestId('stat-cloud').boundingBox();
  expect(cloudBox!.x).toBe(altitudeBox!.x);
});
