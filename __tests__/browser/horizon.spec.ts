import type { Page } from '@playwright/test';

import { expect, getDevState, openApp, setDevState, test, type AppState } from './support/app';

function openHorizonCheck(page: Page, state: AppState = {}): Promise<void> {
  return openApp(page, {
    town: 'Tarifa',
    path: '/horizon',
    settings: { safetyAcknowledged: true },
    ...state,
  });
}

function getTransform(page: Page, testId: string) {
  return page.getByTestId(testId).evaluate((element) => {
    const { a, b, f } = new DOMMatrix(getComputedStyle(element).transform);
    return { rotationDeg: (Math.atan2(b, a) * 180) / Math.PI, translationY: f };
  });
}

/** The tolerance covers Tarifa's magnetic declination and the rounding of its 95° azimuth. */
async function expectArrowRotation(page: Page, expectedDeg: number): Promise<void> {
  await expect
    .poll(async () =>
      Math.abs((await getTransform(page, 'compass-arrow')).rotationDeg - expectedDeg),
    )
    .toBeLessThan(1);
}

test('acceptance 12: denied location and no motion sensors give a static azimuth and no level line', async ({
  page,
}) => {
  await openHorizonCheck(page, {
    dev: { permissions: { location: 'denied' }, orientation: { sensors: 'missing' } },
  });
  await expect(page.getByText('No compass available')).toBeVisible();
  await expect(page.getByTestId('horizon-instruction')).toHaveText('Face east');
  await expect(page.getByTestId('horizon-azimuth')).toContainText('95° E');
  await expectArrowRotation(page, 95);
  await expect(page.getByTestId('level-line')).toHaveCount(0);
});

for (const [text, dev] of [
  ['The live compass needs location', { permissions: { location: 'denied' } }],
  ['No compass available', { orientation: { sensors: 'missing' } }],
  ['The sensors are not responding', { orientation: { sensors: 'timedOut' } }],
] as const) {
  test(`the static view explains "${text}"`, async ({ page }) => {
    await openHorizonCheck(page, { dev });
    await expect(page.getByText(text)).toBeVisible();
    await expect(page.getByTestId('level-line')).toHaveCount(0);
  });
}

test('the dial returns to north-up after a sample timeout', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { headingDeg: 50 } } });
  await expectArrowRotation(page, 45);
  await setDevState(page, 'orientation', { sensors: 'timedOut' });
  await expect(page.getByTestId('level-line')).toHaveCount(0);
  await expectArrowRotation(page, 95);
});

test('Try again restarts sensors that have become available', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { sensors: 'missing' } } });
  await expect(page.getByText('No compass available')).toBeVisible();
  await setDevState(page, 'orientation', { sensors: 'working' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('level-line')).toBeVisible();
});

test('the arrow and the instruction follow the heading at any tilt', async ({ page }) => {
  await openHorizonCheck(page);
  for (const { instruction, arrowDeg, ...pose } of [
    { headingDeg: 20, pitchDeg: -90, instruction: 'Turn right', arrowDeg: 75 },
    { headingDeg: 95, pitchDeg: 0, instruction: 'This is the direction', arrowDeg: 0 },
    { headingDeg: 155, pitchDeg: 40, instruction: 'Turn left', arrowDeg: -60 },
    { headingDeg: 265, pitchDeg: 88, instruction: 'Turn around', arrowDeg: -170 },
  ]) {
    await setDevState(page, 'orientation', pose);
    await expect(page.getByTestId('horizon-instruction')).toHaveText(instruction);
    await expectArrowRotation(page, arrowDeg);
  }
});

test('the arrow rotates by the smaller angle when the heading crosses north', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { headingDeg: 355 } } });
  await expectArrowRotation(page, 100);
  await setDevState(page, 'orientation', { headingDeg: 5 });
  for (let sampleIndex = 0; sampleIndex < 20; sampleIndex++) {
    const { rotationDeg } = await getTransform(page, 'compass-arrow');
    expect(Math.abs(rotationDeg - 95)).toBeLessThan(7);
  }
  await expectArrowRotation(page, 90);
});

test('the level line turns against the roll of the device', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { pitchDeg: 10, rollDeg: 20 } } });
  await expect
    .poll(async () => (await getTransform(page, 'level-line')).rotationDeg)
    .toBeCloseTo(-20, 0);
});

test('the level line lies on the horizon when the device is upright', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { pitchDeg: 30 } } });
  const skyWindow = await page.getByRole('img', { name: /The Sun’s path/ }).boundingBox();
  const getHeightAboveHorizon = async () =>
    skyWindow!.height - (await getTransform(page, 'level-line')).translationY;
  await expect.poll(getHeightAboveHorizon).toBeGreaterThan(50);
  await setDevState(page, 'orientation', { pitchDeg: 0 });
  await expect.poll(getHeightAboveHorizon).toBeCloseTo(0, 0);
});

test('the calibration notice stays until the compass is calibrated', async ({ page }) => {
  await openHorizonCheck(page, { dev: { orientation: { compass: 'uncalibrated' } } });
  await expect(page.getByText('Calibrate the compass')).toBeInViewport();
  await setDevState(page, 'orientation', { compass: 'calibrated' });
  await expect(page.getByText(/calibrat/i)).toHaveCount(0);
});

test('an overhead Sun is described instead of pointed at', async ({ page }) => {
  await openHorizonCheck(page, { town: 'Luxor' });
  await expect(page.getByTestId('level-line')).toBeVisible();
  await expect(page.getByTestId('horizon-instruction')).toHaveText('Almost straight overhead');
  await expect(page.getByTestId('compass-arrow')).toHaveCount(0);
});

test('the low-Sun warning leads through the safety sheet to the obstacle guide', async ({
  page,
}) => {
  await openApp(page, { town: 'Bilbao', event: '2026-08-12' });
  await page.getByRole('button', { name: 'Horizon Check', exact: true }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByTestId('horizon-label')).toContainText('Hills');
  await expect(page.getByTestId('obstacle-building')).toHaveText(/Building, 10\sm7\d\sm/);
});

test('a place that sees no eclipse is not asked for location', async ({ page }) => {
  await openHorizonCheck(page, { town: 'Cairo', event: '2026-08-12' });
  await expect(page.getByRole('button', { name: 'Choose another place' })).toBeVisible();
  expect(await getDevState(page, 'permissions')).toMatchObject({ location: 'undetermined' });
});
