import { expect, getDevState, setClock, test } from './support/app';
import { getRequestCount, openWeather } from './support/weather';

test.describe('before the window', () => {
  test.beforeEach(async ({ page }) => {
    await openWeather(page, { time: '2027-01-08T12:00Z', comparison: ['Sfax', 'Luxor'] });
  });

  test('Weather gives the opening date', async ({ page }) => {
    await expect(page.getByText('Forecast available from 18 July 2027')).toBeVisible();
  });

  test('Weather shows the cloud history', async ({ page }) => {
    await expect(page.getByTestId('history-verdict')).toContainText('Mostly clear19%');
    await expect(page.getByRole('img', { name: /^January .* August 19%/ })).toBeVisible();
  });

  test('the comparison is ordered by average cloud', async ({ page }) => {
    await expect(page.getByTestId('weather-comparison')).toContainText('Luxor2%Sfax11%Tarifa');
  });

  test('the path chart marks the selected place', async ({ page }) => {
    await expect(page.getByTestId('path-cloud')).toContainText('Tarifa · 19%');
  });

  test('no request is made', async ({ page }) => {
    await expect(page.getByTestId('path-cloud')).toBeVisible();
    expect(await getRequestCount(page)).toBe(0);
  });
});

test('a past eclipse shows history and makes no request', async ({ page }) => {
  await openWeather(page, { town: 'Palma', event: '2026-08-12' });
  await expect(page.getByText('This eclipse has passed')).toBeVisible();
  await expect(page.getByTestId('cloud-history')).toBeVisible();
  expect(await getRequestCount(page)).toBe(0);
});

test('the forecast appears, marked uncertain, when the window opens', async ({ page }) => {
  await openWeather(page, { time: '2027-07-17T23:59:59Z' });
  await expect(page.getByTestId('history-verdict')).toBeVisible();
  await setClock(page, '2027-07-18T00:00:00Z', 0);
  await expect(page.getByText('Uncertain: 15 days ahead')).toBeVisible();
});

test('history replaces the forecast when the window closes', async ({ page }) => {
  await openWeather(page, { event: '2027-08-02', time: '2027-08-02T23:59:59Z' });
  await expect(page.getByTestId('forecast-verdict')).toBeVisible();
  await setClock(page, '2027-08-03T00:00:00Z', 0);
  await expect(page.getByText('This eclipse has passed')).toBeVisible();
});

for (const { scenario, texts } of [
  { scenario: 'clear', texts: ['Clear sky', 'The models agree', 'Sample data'] },
  { scenario: 'cloudy', texts: ['Mostly cloudy', 'Nothing clearer nearby'] },
  { scenario: 'thinHighCloud', texts: ['The cloud is only high and thin'] },
  { scenario: 'modelsDisagree', texts: ['The models disagree', 'Uncertain: models differ'] },
  { scenario: 'heat', texts: ['Dangerous heat'] },
  { scenario: 'someNulls', texts: ['—Rain—Visibility'] },
  { scenario: 'allNulls', texts: ['No forecast for the eclipse hour yet', 'In a typical August'] },
  { scenario: 'missingModel', texts: ['ICONno forecast—'] },
]) {
  test(`Weather reports the ${scenario} scenario`, async ({ page }) => {
    await openWeather(page, { dev: { forecast: { scenario } } });
    for (const text of texts) await expect(page.getByTestId('weather-screen')).toContainText(text);
  });
}

test('the hourly strip expands to detailed rows in local time', async ({ page }) => {
  await openWeather(page);
  await page.getByRole('button', { name: 'Show hourly details' }).click();
  const rows = page.getByTestId('hourly-row');
  await expect(rows).toHaveCount(7);
  await expect(rows.first()).toHaveText(/^08:00.*Low\d+%Mid\d+%High\d+%Rain\d+%Visibility\d+\skm$/);
});

test('a clearer spot nearby opens its details', async ({ page }) => {
  await openWeather(page, { dev: { forecast: { scenario: 'clearerNearby' } } });
  await page.getByTestId('clearer-nearby').getByRole('button').first().click();
  await expect(page.getByTestId('forecast-summary')).toContainText('Clear sky');
});

test('the selected, compared and nearby places share one request', async ({ page }) => {
  await openWeather(page, { comparison: ['Sfax', 'Luxor'] });
  await expect(page.getByTestId('weather-comparison')).toContainText('Forecast updated just now');
  await expect(page.getByTestId('weather-comparison')).not.toContainText('August average');
  expect(await getRequestCount(page)).toBe(1);
});

for (const path of ['/', '/spots', '/compare', '/spot?lat=25.7&lon=32.6&event=2027-08-02']) {
  test(`${path} makes one request and names the forecast as its basis`, async ({ page }) => {
    await openWeather(page, { path, comparison: ['Sfax', 'Luxor'] });
    await expect(page.getByTestId('weather-basis').first()).toContainText('Forecast updated');
    expect(await getRequestCount(page)).toBe(1);
  });
}

test('an unfocused screen refreshes only when it is shown again', async ({ page }) => {
  await openWeather(page);
  await expect(page.getByTestId('hourly-strip')).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await setClock(page, '2027-08-01T10:00Z', 0);
  await expect(page.getByTestId('weather-basis').first()).toContainText('updated 4 h ago');
  expect(await getRequestCount(page)).toBe(1);
  await page.getByRole('tab', { name: 'Weather' }).click();
  await expect(page.getByTestId('weather-basis').first()).toContainText('updated just now');
});

test('the credit opens Open-Meteo', async ({ page }) => {
  await openWeather(page);
  await page.getByRole('link', { name: 'Open-Meteo' }).first().click();
  expect(await getDevState(page, 'device')).toMatchObject({
    lastRequest: { content: 'https://open-meteo.com/' },
  });
});
