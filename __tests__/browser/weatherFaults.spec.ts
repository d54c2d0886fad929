import { expect, setClock, setDevState, test } from './support/app';
import { setAppVisibility } from './support/sky';
import { getRequestCount, openWeather } from './support/weather';

test('acceptance 7: offline, the cached strip shows with its age', async ({ page }) => {
  await openWeather(page, { dev: { forecast: { scenario: 'partlyCloudy' } } });
  const strip = page.getByTestId('hourly-strip');
  const loadedValues = await strip.getAttribute('aria-label');
  await setDevState(page, 'network', { mode: 'offline' });
  await setClock(page, '2027-08-01T11:00Z', 0);
  await page.reload();
  await expect(page.getByText('Showing the last saved forecast')).toBeVisible();
  await expect(strip).toHaveAttribute('aria-label', loadedValues!);
  await expect(page.getByTestId('weather-basis').first()).toContainText(
    'Forecast updated 5 h ago Sample data',
  );
});

test('a restart within 3 hours makes no request', async ({ page }) => {
  await openWeather(page);
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
  await setClock(page, '2027-08-01T08:59Z', 0);
  await page.reload();
  await expect(page.getByTestId('weather-basis').first()).toContainText('updated 2 h ago');
  expect(await getRequestCount(page)).toBe(1);
});

for (const { mode, cause } of [
  { mode: 'offline', cause: 'There is no connection' },
  { mode: 'timeout', cause: 'took too long' },
  { mode: 'failing', cause: 'busy or refused' },
  { mode: 'invalid', cause: 'could not be read' },
]) {
  test(`network mode ${mode} without a cache shows the cause and history`, async ({ page }) => {
    await openWeather(page, { dev: { network: { mode } } });
    await page.getByText('Weather unavailable offline').waitFor();
    await expect(page.getByText(cause)).toBeVisible();
    await expect(page.getByTestId('history-verdict')).toBeVisible();
    expect(await getRequestCount(page)).toBe(1);
  });
}

test('Try again loads the forecast after a failure', async ({ page }) => {
  await openWeather(page, { dev: { network: { mode: 'failing' } } });
  await expect(page.getByText('Weather unavailable offline')).toBeVisible();
  await setDevState(page, 'network', { mode: 'normal' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
});

test('reconnecting loads the forecast', async ({ page }) => {
  await openWeather(page, { dev: { network: { mode: 'offline' } } });
  await expect(page.getByText('Weather unavailable offline')).toBeVisible();
  await setDevState(page, 'network', { mode: 'normal' });
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
});

test('returning to the foreground retries a failed request', async ({ page }) => {
  await openWeather(page, { dev: { network: { mode: 'failing' } } });
  await expect(page.getByText('Weather unavailable offline')).toBeVisible();
  await setDevState(page, 'network', { mode: 'normal' });
  await setAppVisibility(page, 'hidden');
  await setAppVisibility(page, 'visible');
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
});

for (const [change, time] of [
  ['advances 3 hours', '2027-08-01T09:00Z'],
  ['is set back', '2027-07-31T06:00Z'],
] as const) {
  test(`the open screen refreshes when the clock ${change}`, async ({ page }) => {
    await openWeather(page);
    await expect(page.getByTestId('forecast-verdict')).toContainText('Clear sky');
    await setDevState(page, 'forecast', { scenario: 'cloudy' });
    await setClock(page, time, 0);
    await expect(page.getByTestId('forecast-verdict')).toContainText('Mostly cloudy');
  });
}

test('a late reply for the previous place does not change the current one', async ({ page }) => {
  await openWeather(page, { dev: { network: { mode: 'slow' }, forecast: { scenario: 'cloudy' } } });
  await expect(page.getByTestId('forecast-loading')).toBeVisible();
  await setDevState(page, 'network', { mode: 'normal' });
  await setDevState(page, 'forecast', { scenario: 'clear' });
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByTestId('search-screen').locator('input').fill('Luxor');
  await page
    .getByRole('button', { name: /^Luxor/ })
    .first()
    .click();
  await expect(page.getByTestId('forecast-verdict')).toContainText('Clear sky');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('36.01,-5.61')),
  );
  await expect(page.getByTestId('forecast-verdict')).toContainText('Clear sky');
});

test('a full disk neither hides the forecast nor raises the storage warning', async ({ page }) => {
  await openWeather(page, { dev: { disk: { isFull: true } } });
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
  await expect(page.getByText('not saved yet')).toBeHidden();
});
