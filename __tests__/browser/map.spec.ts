import type { Locator, Page } from '@playwright/test';

import { expect, openApp, setDevState, test, type AppState } from './support/app';

interface Position {
  x: number;
  y: number;
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openMap(page: Page, state: AppState = {}): Promise<void> {
  await openApp(page, { town: 'Tarifa', path: '/map', ...state });
  await page.getByTestId('map-scale').waitFor();
}

async function getCenter(locator: Locator): Promise<Position> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

function getSelectedPosition(page: Page): Promise<Position> {
  return getCenter(page.getByTestId('bundled-map').getByTestId('markers-selected'));
}

async function longPress(page: Page, { x, y }: Position): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.getByTestId('pin-card').waitFor();
  await page.mouse.up();
}

/** Leaves the button down. */
async function startDrag(page: Page, { x, y }: Position, deltaY: number): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + deltaY, { steps: 20 });
}

test('acceptance 5: a dropped pin is saved, edited and deleted with the network off', async ({
  page,
  context,
}) => {
  await openApp(page, { town: 'Tarifa', comparison: ['Luxor', 'Sfax'] });
  await page.getByTestId('map-thumbnail').waitFor();
  await setDevState(page, 'network', { mode: 'offline' });
  await context.setOffline(true);

  await page.getByTestId('map-thumbnail').click();
  const tarifa = await getSelectedPosition(page);
  await longPress(page, { x: tarifa.x, y: tarifa.y - 40 });
  await getButton(page, 'Save spot').click();
  await page.getByLabel('Name').fill('Ridge');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Spots' }).click();
  const ridgeRow = page.getByTestId('spot-row').filter({ hasText: 'Ridge' });
  await ridgeRow.getByTestId('spot-name').click();
  await getButton(page, 'Edit spot').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Park at the gate');
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('spot-note')).toContainText('Park at the gate');
  await getButton(page, 'Compare').click();
  await getButton(page, 'Added. Open the comparison').click();
  await expect(getButton(page, 'Remove Ridge')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete spot').click();

  await expect(page.getByTestId('spots-screen')).toBeVisible();
  await expect(ridgeRow).toHaveCount(0);
  await page.getByTestId('open-compare').press('Enter');
  await expect(getButton(page, 'Remove Luxor')).toBeVisible();
  await expect(getButton(page, 'Remove Ridge')).toHaveCount(0);
});

test('a pin dragged from Ceuta across the border goes from UTC+2 to UTC+0', async ({ page }) => {
  await openMap(page, { path: '/map?lat=35.885&lon=-5.35' });
  await expect(page.getByTestId('pin-card')).toContainText('UTC+2');
  await getButton(page, 'Zoom in').click({ clickCount: 5 });
  await expect(page.getByTestId('map-label').getByText('Benzú')).toBeVisible();
  await startDrag(page, await getCenter(page.getByTestId('map-pin')), 100);
  await expect(page.getByTestId('pin-card')).toContainText('UTC+0');
});

test('the verdict follows a pin while it is dragged out of the path', async ({ page }) => {
  await openMap(page);
  await getButton(page, 'Drop a pin').click();
  await expect(page.getByTestId('verdict')).toHaveText('Total · 4m 39s');
  await startDrag(page, await getCenter(page.getByTestId('map-pin')), -160);
  await expect(page.getByTestId('verdict')).toContainText('Partial');
  await expect(page.getByTestId('pin-gain')).toContainText('4m 39s less totality than Tarifa');
});

test('a drag redraws only at its end, with no jump', async ({ page }) => {
  await openMap(page);
  const centralLine = page.getByTestId('overlay-centralLine');
  const initialPath = (await centralLine.getAttribute('d'))!;
  const start = await getSelectedPosition(page);
  await startDrag(page, start, 150);
  await expect.poll(async () => (await getSelectedPosition(page)).y).toBeGreaterThan(start.y + 120);
  // A pause before the release prevents a fling.
  await page.waitForTimeout(400);
  const dragged = await getSelectedPosition(page);
  await expect(centralLine).toHaveAttribute('d', initialPath);
  await page.mouse.up();
  await expect(centralLine).not.toHaveAttribute('d', initialPath);
  expect(await getSelectedPosition(page)).toEqual(dragged);
});

test('the wheel zooms about the pointer', async ({ page }) => {
  await openMap(page);
  const { x, y } = await getSelectedPosition(page);
  await page.mouse.move(x - 50, y);
  await page.mouse.wheel(0, -240);
  await expect(page.getByTestId('map-scale')).toHaveText('20 km');
  expect(await getSelectedPosition(page)).toEqual({ x: x + 50, y });
});

test('the map grows in proportion to a pinch', async ({ page, context }) => {
  await openMap(page);
  const { x, y } = await getSelectedPosition(page);
  const session = await context.newCDPSession(page);
  const getLineWidth = async () =>
    (await page.getByTestId('overlay-centralLine').boundingBox())!.width;
  async function sendTouches(type: 'touchStart' | 'touchMove', spread: number): Promise<void> {
    const touchPoints = [-spread, spread].map((offset, id) => ({ x, y: y + offset, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await sendTouches('touchStart', 20);
  for (let spread = 30; spread <= 100; spread += 10) await sendTouches('touchMove', spread);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const initialWidth = await getLineWidth();
  await sendTouches('touchMove', 200);
  await expect.poll(async () => (await getLineWidth()) / initialWidth).toBeCloseTo(2, 1);
});

test('a double tap zooms in', async ({ page }) => {
  await openMap(page);
  const { x, y } = await getSelectedPosition(page);
  await page.mouse.dblclick(x, y);
  await expect(page.getByTestId('map-scale')).toHaveText('20 km');
});

test('"Back to my place" returns from the whole path', async ({ page }) => {
  await openMap(page);
  const start = await getSelectedPosition(page);
  await getButton(page, 'Whole path').click();
  await expect(page.getByTestId('map-scale')).toHaveText('2,000 km');
  await getButton(page, 'Back to my place').click();
  await expect(page.getByTestId('map-scale')).toHaveText('50 km');
  await expect.poll(() => getSelectedPosition(page)).toEqual(start);
});

test('a tap on a marker puts the pin on its place', async ({ page }) => {
  await openMap(page);
  const { x, y } = await getSelectedPosition(page);
  await page.mouse.click(x + 4, y - 4);
  await expect(page.getByTestId('pin-card').getByRole('heading')).toHaveText('Tarifa');
});

test('the labels do not overlap in the real font', async ({ page }) => {
  await openMap(page, { town: 'Burgos', event: '2026-08-12' });
  await page.getByTestId('markers-best').waitFor();
  const boxes = await page
    .getByTestId('map-label')
    .evaluateAll((labels) =>
      labels.map((label) => label.getBoundingClientRect().toJSON() as DOMRect),
    );
  const overlaps = boxes.filter((box) =>
    boxes.some(
      (other) =>
        other !== box &&
        box.left < other.right &&
        box.right > other.left &&
        box.top < other.bottom &&
        box.bottom > other.top,
    ),
  );
  expect(boxes.length).toBeGreaterThan(20);
  expect(overlaps).toEqual([]);
});

test('a link opens the map at its point and event before onboarding', async ({ page }) => {
  await openApp(page, { path: '/map?lat=39.5694&lon=2.6502&event=2026-08-12' });
  await expect(page.getByTestId('verdict')).toHaveText('Total · 1m 36s');
});

test('a link with a bad latitude is refused', async ({ page }) => {
  await openApp(page, { path: '/map?lat=91&lon=0' });
  await expect(page.getByTestId('bad-link-screen')).toContainText(/latitude/i);
});
