import { expect, openApp, setDevState, test } from './support/app';

test('the 12-hour format applies to Home', async ({ page }) => {
  await openApp(page, { town: 'Luxor', path: '/more' });
  await page.getByRole('radio', { name: '12 h' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('contact-c2')).toContainText('1:02:07 PM');
});

test('the Daylight theme changes the background', async ({ page }) => {
  await openApp(page, { town: 'Luxor', path: '/more' });
  await page.getByRole('radio', { name: 'Daylight' }).click();
  await expect(page.getByTestId('more-screen')).toHaveCSS('background-color', 'rgb(250, 246, 236)');
});

test('a failed write is reported and saved on retry', async ({ page }) => {
  await openApp(page, { town: 'Luxor', path: '/more', dev: { disk: { isFull: true } } });
  await page.getByRole('radio', { name: '12 h' }).click();
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await setDevState(page, 'disk', { isFull: false });
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: '12 h' })).toBeChecked();
});
