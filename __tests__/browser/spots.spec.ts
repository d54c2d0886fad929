import type { Page } from '@playwright/test';

import type { SavedSpot } from '../../database/savedSpots';
import { RIDGE_SPOT } from '../support/savedSpots';
import { expect, openApp, test } from './support/app';

/** FlashList recycles rows, so their order on screen is not their order in the document. */
function listTextsTopDown(page: Page, testId: string): Promise<string[]> {
  return page.getByTestId(testId).evaluateAll((elements) =>
    elements
      .map((element) => ({ top: element.getBoundingClientRect().top, text: element.textContent }))
      .filter(({ top }) => top > 0 && top < innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text),
  );
}

async function getTopName(page: Page): Promise<string | undefined> {
  return (await listTextsTopDown(page, 'spot-name'))[0];
}

async function selectCountry(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Country:/ }).click();
  await page.getByRole('radio', { name }).click();
}

function parseDurationS(text: string): number {
  const [, minutes = '0', seconds] = /(?:(\d+)m\s)?(\d+)s/.exec(text)!;
  return 60 * Number(minutes) + Number(seconds);
}

function createSpotRecords(count: number, changes: Partial<SavedSpot> = {}) {
  const entries = Array.from({ length: count }, (_, index) => {
    const id = RIDGE_SPOT.id.slice(0, -4) + String(index).padStart(4, '0');
    return [
      `savedSpot:v1:${id}`,
      { ...RIDGE_SPOT, id, name: `Ridge ${index}`, ...changes },
    ] as const;
  });
  return Object.fromEntries(entries);
}

test('acceptance 6: sorting by duration puts the rows in descending order', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2400 });
  await openApp(page, { town: 'Madrid', event: '2026-08-12', path: '/spots' });
  await page.getByRole('radio', { name: 'Duration' }).click();
  await expect.poll(() => getTopName(page)).toBe('Látrabjarg');

  const durationsS = (await listTextsTopDown(page, 'spot-duration')).map(parseDurationS);
  expect(durationsS.length).toBeGreaterThanOrEqual(3);
  expect(durationsS).toEqual([...durationsS].sort((first, second) => second - first));
});

test('each sort key orders its top row first', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/spots' });
  await selectCountry(page, 'Spain');
  const expectedNames = {
    Distance: 'Tarifa',
    'Sun altitude': 'Cabo de Gata',
    Weather: 'Cádiz',
    Quality: 'Ceuta',
  };
  for (const [sort, expectedName] of Object.entries(expectedNames)) {
    await page.getByRole('radio', { name: sort }).click();
    await expect.poll(() => getTopName(page)).toBe(expectedName);
  }
});

test('a new sort starts from the top of the list', async ({ page }) => {
  await openApp(page, { town: 'Tarifa', path: '/spots' });
  await page.getByTestId('spot-row').first().hover();
  const topName = await getTopName(page);
  await page.mouse.wheel(0, 3000);
  await expect.poll(() => getTopName(page)).not.toBe(topName);
  await page.getByRole('radio', { name: 'Distance' }).click();
  await expect.poll(() => getTopName(page)).toBe('Tarifa');
});

test('the country filter leaves only that country', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/spots' });
  await selectCountry(page, 'Tunisia');
  await expect(page.getByTestId('spot-row').filter({ hasText: 'Sfax' })).toContainText('Best Spot');
  await expect(page.getByTestId('spot-row').filter({ hasNotText: 'Tunisia' })).toHaveCount(0);
});

test('a country with no spots in the other event stops filtering', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/spots' });
  await selectCountry(page, 'Tunisia');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('radio', { name: '12 Aug 2026' }).click();
  await page.getByRole('tab', { name: 'Spots' }).click();
  await expect(page.getByRole('button', { name: 'Country: All countries' })).toBeVisible();
});

test('a row joins the comparison in one tap', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/spots', comparison: ['Luxor'] });
  await selectCountry(page, 'Tunisia');
  await page.getByRole('checkbox', { name: 'Compare Sfax' }).click();
  await page.getByRole('button', { name: 'Compare 2' }).click();
  await expect(page.getByTestId('compare-screen')).toContainText('Sfax');
});

test('a compared row leaves the comparison in one tap', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/spots', comparison: ['Sohag', 'Sfax'] });
  await page.getByRole('checkbox', { name: 'Compare Sohag', checked: true }).click();
  await expect(page.getByRole('button', { name: 'Compare 1' })).toBeVisible();
});

test('a row opens the reasons for its rating', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/spots' });
  await selectCountry(page, 'Spain');
  await page.getByRole('button', { name: /^Tarifa/ }).click();
  await expect(page.getByTestId('rating-card')).toContainText('Why it is a Best Spot');
  await expect(page.getByTestId('factor-duration')).toContainText('4m 39s');
});

test('1,000 saved spots are collapsed to three, and virtualised when expanded', async ({
  page,
}) => {
  await openApp(page, { town: 'Seville', path: '/spots', records: createSpotRecords(1000) });
  const savedRows = page.getByTestId('spot-row').filter({ hasText: 'Ridge' });
  await expect(savedRows).toHaveCount(3);
  await page.getByRole('button', { name: 'Show all 1,000' }).click();
  await expect.poll(() => savedRows.count()).toBeGreaterThan(3);
  expect(await savedRows.count()).toBeLessThan(30);
});

test('a country with only saved spots offers the other countries', async ({ page }) => {
  const records = createSpotRecords(1, {
    lat: 45,
    lon: 25,
    countryCode: 'RO',
    timeZone: 'Europe/Bucharest',
  });
  await openApp(page, { town: 'Bucharest', path: '/spots', records });
  await selectCountry(page, 'Romania');
  await page.getByRole('button', { name: 'Show all countries' }).click();
  await expect(page.getByRole('heading', { name: 'Recommended', exact: true })).toBeVisible();
});

test('a partial place links to its nearest totality', async ({ page }) => {
  await openApp(page, { town: 'Seville' });
  await expect(page.getByTestId('nearest-totality')).toContainText(
    'Even with 98% covered there is no corona and no darkness',
  );
  await expect(page.getByTestId('destination-nearest')).toContainText(/2m\s\d\ds.*\d\d\skm south/);

  await page.getByTestId('destination-recommended').click();
  await expect(page.getByTestId('rating-card')).toContainText('Why it is a Great Spot');
});

test('from Lisbon, the nearest totality is in another country and time zone', async ({ page }) => {
  await openApp(page, { town: 'Lisbon' });
  await expect(page.getByTestId('nearest-totality')).toContainText('Another country: Spain');
  await expect(page.getByTestId('nearest-totality')).toContainText('Another time zone: UTC+2');
});
