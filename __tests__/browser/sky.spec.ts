import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { getReferenceTown } from '../support/reference';
import { expect, setClock, test } from './support/app';
import { listSpokenTexts, listWakeLocks, openSky, sweepClock } from './support/sky';

const TARIFA = getReferenceTown('Tarifa');
const JANUARY_MS = Date.parse('2027-01-08T12:00:00Z');
const TARIFA_CONTACTS = [
  ['First contact', '09:40:54'],
  ['Totality begins', '10:45:09'],
  ['Maximum', '10:47:28'],
  ['Totality ends', '10:49:48'],
  ['Last contact', '12:00:46'],
];

async function openPreview(page: Page, town = TARIFA): Promise<void> {
  await openSky(page, town, JANUARY_MS);
  await page.getByRole('radio', { name: 'Preview' }).click();
}

async function countSunPixels(page: Page): Promise<number> {
  const { data } = PNG.sync.read(await page.getByTestId('sky-scene').screenshot());
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) if (data[offset]! > 250) pixelCount++;
  return pixelCount;
}

test('long before the day, Live says when it starts and leads to Preview', async ({ page }) => {
  await openSky(page, TARIFA, JANUARY_MS);
  await expect(page.getByText('Live starts on 2 August 2027')).toBeVisible();
  await page.getByRole('button', { name: 'Preview the eclipse' }).click();
  await expect(page.getByTestId('sky-caption')).toHaveText('Preview of 2 Aug 2027 · not live');
});

test('Preview jumps to each contact', async ({ page }) => {
  await openPreview(page);
  for (const [name, time] of TARIFA_CONTACTS) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByTestId('preview-readout')).toContainText(`${name}${time}`);
  }
});

test('Preview gives no glasses command at any contact', async ({ page }) => {
  await openPreview(page);
  for (const [name] of TARIFA_CONTACTS) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expect(page.getByTestId('sky-screen')).not.toContainText(/glasses (on|off)/i);
  }
});

test('dragging the scrubber moves the scene and the readout', async ({ page }) => {
  await openPreview(page);
  const { x, y, width } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width * 0.1, y + 20);
  await page.mouse.down();
  await expect(page.getByTestId('sky-corona')).toHaveCSS('opacity', '0');
  await page.mouse.move(x + width * 0.42, y + 20, { steps: 8 });
  await expect(page.getByTestId('sky-corona')).toHaveCSS('opacity', '1');
  await expect(page.getByTestId('preview-readout')).toContainText('Totality10:46');
});

test('play starts from first contact', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByTestId('preview-time')).toHaveText(/^09:[45]/);
});

test('play stops on leaving Sky', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Sky' }).click();
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('the Sun sinks behind the horizon at Tunis in 2026', async ({ page }) => {
  await openPreview(page, getReferenceTown('Tunis'));
  await expect.poll(() => countSunPixels(page)).toBeGreaterThan(1000);
  await page.getByRole('radio', { name: 'Sunset' }).click();
  await expect.poll(() => countSunPixels(page)).toBe(0);
});

test('Live shows a sliver 5 s before C2 and none 1 s after', async ({ page }) => {
  await openSky(page, TARIFA, TARIFA.c2! - 5000);
  await expect(page.getByTestId('sky-sliver')).toHaveCSS('opacity', '1');
  await setClock(page, TARIFA.c2! + 1000, 0);
  for (const layer of ['sky-sun', 'sky-sliver', 'sky-diamond']) {
    await expect(page.getByTestId(layer)).toHaveCSS('opacity', '0');
  }
});

test('during the eclipse, returning to Sky leaves Preview for Live', async ({ page }) => {
  await openSky(page, TARIFA, TARIFA.c1! + 60_000);
  await page.getByRole('radio', { name: 'Preview' }).click();
  await expect(page.getByRole('button', { name: 'Happening now: go to Live' })).toBeVisible();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Sky' }).click();
  await expect(page.getByTestId('glasses-banner')).toBeVisible();
});

test('the rehearsal describes totality and then ends', async ({ page }) => {
  await openSky(page, TARIFA, JANUARY_MS);
  await page.getByRole('button', { name: 'Rehearse' }).click();
  await expect(page.getByTestId('sky-caption')).toHaveText('Rehearsal · not live');
  expect(await listWakeLocks(page)).toEqual(['rehearsal']);
  await sweepClock(page, JANUARY_MS, JANUARY_MS + 400_000);
  expect(await listSpokenTexts(page)).toEqual([
    'Rehearsal: this is not the real eclipse.',
    'Rehearsal: totality would begin in one minute.',
    'Rehearsal: the diamond ring would appear now.',
    'Rehearsal: totality would begin now.',
    'Rehearsal: this would be the middle of totality.',
    'Rehearsal: totality would end soon.',
    'Rehearsal: eye protection would be needed from now.',
  ]);
  await expect(page.getByRole('slider')).toBeVisible();
});

test('first contact ends a rehearsal and makes it unavailable', async ({ page }) => {
  await openSky(page, TARIFA, TARIFA.c1! - 20_000);
  await page.getByRole('button', { name: 'Rehearse' }).click();
  await setClock(page, TARIFA.c1! + 1000, 0);
  await expect(page.getByText('Not available during the eclipse')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rehearse' })).toHaveCount(0);
});

test('a place without an eclipse says why and offers another', async ({ page }) => {
  await openSky(page, getReferenceTown('Cairo'), JANUARY_MS);
  await expect(page.getByText('The Sun is below the horizon here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose another place' })).toBeVisible();
});

for (const [name, testId] of [
  ['Horizon Check', 'horizon-screen'],
  ['Reminders', 'reminders-screen'],
] as const) {
  test(`Sky links to ${name}`, async ({ page }) => {
    await openSky(page, TARIFA, JANUARY_MS);
    await page.getByRole('button', { name }).click();
    await expect(page.getByTestId(testId)).toBeVisible();
  });
}

test('on the eve of the eclipse, Sky has no link to itself', async ({ page }) => {
  await openSky(page, TARIFA, Date.parse('2027-08-01T18:00:00Z'));
  const sky = page.getByTestId('sky-screen');
  await expect(sky.getByTestId('countdown')).toBeVisible();
  await expect(sky.getByRole('button', { name: 'Follow it live' })).toHaveCount(0);
});
