import type { Page } from '@playwright/test';

import type { WidgetHostState } from '../../dev/standIns/widget';
import { getSavedPlace } from '../../services/savedSpots/savedPlace';
import { RIDGE_SPOT, RIDGE_STORAGE_KEY } from '../support/savedSpots';
import { expect, getDevState, openApp, setClock, setDevState, test } from './support/app';

// Wide enough for the dev panel, with its home screen, to stand beside the app.
test.use({ viewport: { width: 1000, height: 900 } });

const SIZES = ['small', 'medium', 'large'];

function getWidget(page: Page, size = 'medium') {
  return page.getByTestId('widget-host').getByTestId(`widget-${size}`);
}

async function getWriteCount(page: Page): Promise<number> {
  return (await getDevState<WidgetHostState>(page, 'widget')).writeCount;
}

async function openSelectedSpot(page: Page): Promise<void> {
  await openApp(page, {
    path: `/spot?lat=${RIDGE_SPOT.lat}&lon=${RIDGE_SPOT.lon}&event=2027-08-02&saved=${RIDGE_SPOT.id}`,
    records: {
      [RIDGE_STORAGE_KEY]: RIDGE_SPOT,
      'selection:v1:2027-08-02': getSavedPlace(RIDGE_SPOT),
    },
  });
  await expect(getWidget(page)).toContainText('Ridge');
}

test('acceptance 10: changing the city changes the widget’s city and countdown', async ({
  page,
}) => {
  // Between the times of day of totality at Tarifa (08:45 UTC) and at Luxor (10:02 UTC).
  await openApp(page, { town: 'Tarifa', time: '2027-01-08T09:30:00Z' });
  await expect(getWidget(page)).toContainText('TarifaTotal · 4m 39sTotality in205days');

  await page.getByTestId('place-name').click();
  await page.getByTestId('search-screen').getByRole('textbox').fill('Luxor');
  await page
    .getByTestId('place-row')
    .filter({ hasText: /^Luxor/ })
    .first()
    .click();

  for (const size of SIZES) {
    await expect(getWidget(page, size).getByTestId('widget-name')).toHaveText('Luxor');
    await expect(getWidget(page, size).getByTestId('widget-value')).toHaveText('206');
  }
  await expect(page.getByTestId('countdown')).toContainText('206days');
});

test('a timeline written in January covers eclipse day', async ({ page }) => {
  await openApp(page, { town: 'Tarifa' });
  await expect(getWidget(page)).toContainText('205days');
  for (const [time, expectedText] of [
    ['2027-07-31T12:00:00Z', 'Totality in1day'],
    ['2027-08-02T06:30:00Z', 'First contact in1:10:53at 09:40:54'],
    ['2027-08-02T08:00:00Z', 'Totality in45:09at 10:45:09'],
    ['2027-08-02T08:46:00Z', 'Totality ends in3:4710:45:09–10:49:48'],
    ['2027-08-02T09:00:00Z', 'Last contact in1:00:45at 12:00:46'],
    ['2027-08-02T10:01:00Z', 'Eclipse passed'],
  ] as const) {
    await setClock(page, time, 0);
    await expect(getWidget(page)).toContainText(expectedText);
  }
  expect(await getWriteCount(page)).toBe(1);
});

test('selecting the past event shows that it passed and counts to the next', async ({ page }) => {
  await openApp(page, { town: 'Tarifa' });
  await page.getByRole('radio', { name: '12 Aug 2026' }).click();
  await expect(getWidget(page)).toContainText('Eclipse passedNext eclipse in205days');
});

test('the widget follows the language', async ({ page }) => {
  await openApp(page, { town: 'Seville', path: '/more' });
  await page.getByRole('radio', { name: 'Română' }).click();
  await expect(getWidget(page, 'small')).toContainText('SeviliaParțialăMaximul în205zile');
});

test('renaming the selected spot renames the widget', async ({ page }) => {
  await openSelectedSpot(page);
  await page.getByRole('button', { name: 'Edit spot' }).click();
  await page.getByLabel('Name').fill('Rooftop');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(getWidget(page).getByTestId('widget-name')).toHaveText('Rooftop');
});

test('deleting the selected spot removes its name from the widget', async ({ page }) => {
  await openSelectedSpot(page);
  await page.getByRole('button', { name: 'Delete spot' }).click();
  await expect(getWidget(page).getByTestId('widget-name')).toHaveText(/^Near /);
});

test('a failed write leaves the app working and is tried again', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { town: 'Tarifa', dev: { widget: { isFailing: true } } });
  await page.clock.runFor(2000);
  await expect(page.getByTestId('countdown')).toBeVisible();
  expect(await getWriteCount(page)).toBe(0);

  await setDevState(page, 'widget', { isFailing: false });
  await page.clock.runFor(5000);
  await expect(getWidget(page)).toContainText('Tarifa');
});

test('before onboarding the widget asks for a place', async ({ page }) => {
  await openApp(page);
  await expect(getWidget(page)).toContainText('Choose where you will watch');
});

test('More leads to previews of the three sizes for the selected place', async ({ page }) => {
  await openApp(page, { town: 'Luxor', path: '/more' });
  await page.getByRole('button', { name: /^Widget/ }).click();
  await expect(page.getByTestId('widget-screen').getByTestId('widget-name')).toHaveText([
    'Luxor',
    'Luxor',
    'Luxor',
  ]);
});

test('the previews truncate no line at 320 pt', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 900 });
  await openApp(page, {
    town: 'Almería',
    path: '/widget',
    time: '2027-08-01T12:00:00Z',
    settings: { language: 'ro' },
  });
  const lines = page.getByTestId(/^widget-(small|medium|large)$/).locator('[dir="auto"]');
  await expect(lines.first()).toHaveText('Almería');
  const truncatedLines = await lines.evaluateAll((elements) =>
    elements
      .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
      .map(({ textContent }) => textContent),
  );
  expect(truncatedLines).toEqual([]);
});

for (const { platform, expectedStep } of [
  { platform: 'ios', expectedStep: 'Tap Edit, then Add Widget' },
  { platform: 'android', expectedStep: 'Tap Widgets and find Umbraline' },
]) {
  test(`the Widget page gives the steps for ${platform}`, async ({ page }) => {
    await openApp(page, { town: 'Luxor', path: '/widget', dev: { widget: { platform } } });
    await expect(page.getByTestId('widget-screen')).toContainText(expectedStep);
  });
}

test('on Android the Widget page offers exact alarms until they are allowed', async ({ page }) => {
  await openApp(page, { town: 'Luxor', path: '/widget', dev: { widget: { platform: 'android' } } });
  const allowButton = page.getByRole('button', { name: 'Allow exact alarms' });
  await allowButton.click();
  await expect(allowButton).toBeHidden();
});
