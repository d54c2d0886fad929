import type { Page } from '@playwright/test';

import type { DevNotificationState } from '../../dev/standIns/notifications';
import { GLASSES_OFF, GLASSES_ON, TOTALITY_DUE } from '../support/cueTexts';
import { getReferenceTown, type ReferenceTown } from '../support/reference';
import { expect, getDevState, scaleText, setClock, setDevState, test } from './support/app';
import {
  listSpokenTexts,
  listUtterances,
  listWakeLocks,
  openSky,
  setAppVisibility,
  sweepClock,
} from './support/sky';

const TARIFA = getReferenceTown('Tarifa');
const SEVILLE = getReferenceTown('Sevilla');
const C2_MS = TARIFA.c2!;
const C3_MS = TARIFA.c3!;

const OPENING_CUES = [
  'Spoken cues are ready.',
  'First contact. Look only through eclipse glasses.',
];
const LAST_CONTACT = 'Last contact. The eclipse is over.';

async function enableCues(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Spoken cues' }).click();
  await expect(page.getByTestId('sky-caption')).toHaveText('Live · following your position');
}

async function runWholeEclipse(page: Page, town: ReferenceTown): Promise<void> {
  await openSky(page, town, town.c1! - 60_000);
  await enableCues(page);
  await sweepClock(page, town.c1! - 60_000, town.c4! + 60_000);
  await expect(page.getByText('Eclipse passed')).toBeVisible();
}

async function enterTotality(page: Page, state?: Parameters<typeof openSky>[3]): Promise<void> {
  await openSky(page, TARIFA, C2_MS - 8000, state);
  await enableCues(page);
  await setClock(page, C2_MS + 8000, 0);
  await expect(page.getByTestId('glasses-state')).toHaveText('Glasses off');
}

async function expectLastCue(page: Page, expected: string): Promise<void> {
  await expect.poll(async () => (await listSpokenTexts(page)).at(-1)).toBe(expected);
}

test('every cue is spoken at Tarifa, with glasses off only inside totality', async ({ page }) => {
  await runWholeEclipse(page, TARIFA);
  const utterances = await listUtterances(page);
  expect(utterances.map(({ text }) => text)).toEqual([
    ...OPENING_CUES,
    'Totality is due in ten minutes. Keep your glasses on.',
    'Totality is due in one minute. Keep your glasses on.',
    'Fifteen seconds. Keep your glasses on.',
    GLASSES_OFF,
    'Maximum. Look around at the horizon.',
    'Totality ends soon. Get your glasses ready.',
    GLASSES_ON,
    LAST_CONTACT,
  ]);
  expect(utterances.find(({ text }) => text === GLASSES_OFF)!.timeMs).toBeGreaterThan(C2_MS + 3000);
  expect(utterances.find(({ text }) => text === GLASSES_ON)!.timeMs).toBeLessThan(C3_MS - 12_000);
});

test('every cue of a partial eclipse is spoken at Seville', async ({ page }) => {
  await runWholeEclipse(page, SEVILLE);
  expect(await listSpokenTexts(page)).toEqual([
    ...OPENING_CUES,
    'Maximum in ten minutes. Keep your glasses on.',
    'Maximum in one minute. No totality here: keep your glasses on.',
    'Maximum. Keep your glasses on.',
    LAST_CONTACT,
  ]);
});

test('every cue of the edge of the path is spoken at Bilbao in 2026', async ({ page }) => {
  await runWholeEclipse(page, getReferenceTown('Bilbao'));
  expect(await listSpokenTexts(page)).toEqual([
    ...OPENING_CUES,
    'Maximum in ten minutes. Keep your glasses on.',
    'Maximum in one minute. This is the edge of the path: keep your glasses on.',
    'Maximum. Keep your glasses on.',
    GLASSES_ON,
    'Sunset. The eclipse continues below the horizon.',
  ]);
});

test('Live follows a phone in Seville although Tarifa is selected', async ({ page }) => {
  await openSky(page, SEVILLE, TARIFA.max!, { town: 'Tarifa' });
  await page.getByRole('button', { name: 'Use my position' }).click();
  await expect(page.getByTestId('glasses-banner')).toContainText('Glasses onNo totality here');
  await expect(page.getByRole('heading', { name: 'Near Seville' })).toBeVisible();
});

test('Live offers the position without scrolling', async ({ page }) => {
  await openSky(page, TARIFA, C2_MS - 60_000);
  await expect(page.getByRole('button', { name: 'Use my position' })).toBeInViewport({ ratio: 1 });
});

test('with location denied, Live says only that totality is due', async ({ page }) => {
  await openSky(page, TARIFA, C2_MS + 8000, {
    settings: { cuesEnabled: true },
    dev: { permissions: { location: 'denied' } },
  });
  await expect(page.getByTestId('glasses-banner')).toContainText(
    'Glasses onTarifa: totality is due',
  );
  await expect(page.getByText('Live needs your position')).toBeVisible();
  await expectLastCue(page, `Tarifa: ${TOTALITY_DUE}`);
});

for (const [name, dev] of [
  ['denied', { permissions: { notifications: 'denied' } }],
  ['failing', { notifications: { isSchedulingFailing: true } }],
] as const) {
  test(`with notifications ${name}, the voice keeps glasses on and Sky says why`, async ({
    page,
  }) => {
    await enterTotality(page, { dev });
    await expectLastCue(page, TOTALITY_DUE);
    await expect(page.getByText('The voice cannot confirm totality')).toBeVisible();
  });
}

test('with glasses off, the countdown ends at "glasses on" instead of C3', async ({ page }) => {
  await enterTotality(page);
  await setClock(page, C3_MS - 20_000, 0);
  await expect(page.getByTestId('sky-countdown')).toHaveText(/^Glasses back on in0:0[1-8]$/);
});

test('without a position, the countdown does not state that totality has begun', async ({
  page,
}) => {
  await openSky(page, TARIFA, C3_MS - 60_000);
  await expect(page.getByTestId('sky-countdown')).toContainText('Totality is due to end in');
});

test('cues enabled weeks before renew an expired location permission on the day', async ({
  page,
}) => {
  await openSky(page, TARIFA, Date.parse('2027-07-10'), {
    path: '/',
    settings: { cuesEnabled: true },
    dev: { permissions: { notifications: 'granted', exactAlarms: 'granted' } },
  });
  const getPermissions = () => getDevState(page, 'permissions');
  expect(await getPermissions()).toMatchObject({ location: 'undetermined' });
  await setClock(page, C2_MS - 8000, 0);
  await expect.poll(getPermissions).toMatchObject({ location: 'granted' });
  await expect
    .poll(() => getDevState(page, 'notifications'))
    .toMatchObject({ scheduled: [{ title: GLASSES_ON }] });
  await setClock(page, C2_MS + 8000, 0);
  await expectLastCue(page, GLASSES_OFF);
});

test('Live follows the 2027 eclipse on its day although 2026 is selected', async ({ page }) => {
  await enterTotality(page, { event: '2026-08-12' });
  await expect(page.getByText('Live shows today’s eclipse')).toBeVisible();
});

test('"glasses on" is spoken after disabling the cues and leaving Sky', async ({ page }) => {
  await enterTotality(page);
  await expectLastCue(page, GLASSES_OFF);
  await page.getByRole('switch', { name: 'Spoken cues' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  expect(await listWakeLocks(page)).toEqual(['eclipseDay']);
  await setClock(page, C3_MS - 12_000, 0);
  await expectLastCue(page, GLASSES_ON);
  await expect.poll(() => listWakeLocks(page)).toEqual([]);
});

test('in the background the screen shows glasses on and the notification fires', async ({
  page,
}) => {
  await enterTotality(page);
  await expectLastCue(page, GLASSES_OFF);
  await setAppVisibility(page, 'hidden');
  await expect(page.getByTestId('glasses-state')).toHaveText('Glasses on');
  await setClock(page, C3_MS - 12_000, 0);
  const { delivered } = await getDevState<DevNotificationState>(page, 'notifications');
  expect(delivered).toMatchObject([{ title: GLASSES_ON, isTimeCritical: true }]);
});

test('leaving the path during totality puts glasses on at once', async ({ page }) => {
  await enterTotality(page);
  await setDevState(page, 'position', { lat: SEVILLE.lat, lon: SEVILLE.lon });
  await expect(page.getByTestId('glasses-state')).toHaveText('Glasses on');
  await expectLastCue(page, GLASSES_ON);
});

test('the glasses state and the countdown fit a small phone with large Romanian text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSky(page, TARIFA, C2_MS, { settings: { language: 'ro', theme: 'daylight' } });
  await expect(page.getByTestId('glasses-state')).toHaveText('Cu ochelari');
  await scaleText(page, 1.3);
  await expect(page.getByTestId('glasses-banner')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('sky-countdown')).toBeInViewport({ ratio: 1 });
});
