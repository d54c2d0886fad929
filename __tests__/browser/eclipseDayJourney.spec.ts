import { GLASSES_OFF, GLASSES_ON } from '../support/cueTexts';
import { getReferenceTown } from '../support/reference';
import { expect, openApp, setClock, test } from './support/app';
import { listSpokenTexts, listWakeLocks, sweepClock } from './support/sky';

const LUXOR = getReferenceTown('Luxor');

test('a new user follows eclipse day at Luxor with no network', async ({ page }) => {
  const { lat, lon, elevationM } = LUXOR;
  const glassesState = page.getByTestId('glasses-state');
  await openApp(page, {
    time: new Date(LUXOR.c1! - 1_800_000).toISOString(),
    clockRate: 0,
    dev: { network: { mode: 'offline' }, position: { lat, lon, elevationM } },
  });

  await test.step('onboarding takes three taps', async () => {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'I understand' }).click();
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByTestId('place-name')).toContainText('Luxor');
  });

  await test.step('Weather falls back to the August average', async () => {
    await page.getByRole('tab', { name: 'Weather' }).click();
    await expect(page.getByText('Weather unavailable offline')).toBeVisible();
    await expect(page.getByText('In a typical August')).toBeVisible();
  });

  await test.step('the safety sheet takes one tap and no scrolling', async () => {
    await page.getByRole('tab', { name: 'Sky' }).click();
    const acknowledgeButton = page.getByRole('button', { name: 'I understand' });
    await expect(acknowledgeButton).toBeInViewport({ ratio: 1 });
    await acknowledgeButton.click();
  });

  await test.step('Live follows the position and keeps the screen on, with no tap', async () => {
    await expect(page.getByTestId('sky-caption')).toHaveText('Live · following your position');
    expect(await listWakeLocks(page)).toEqual(['eclipseDay']);
  });

  await test.step('the cues take one tap and no scrolling', async () => {
    const cueSwitch = page.getByRole('switch', { name: 'Spoken cues' });
    await expect(cueSwitch).toBeInViewport({ ratio: 0.5 });
    await cueSwitch.click();
    expect(await listSpokenTexts(page)).toEqual(['Spoken cues are ready.']);
  });

  await test.step('Horizon Check says that the Sun is overhead', async () => {
    await page.getByRole('button', { name: 'Horizon Check' }).click();
    await expect(page.getByText('Almost straight overhead')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('glasses come off after C2', async () => {
    await sweepClock(page, LUXOR.c2! - 120_000, LUXOR.c2!);
    await expect(glassesState).toHaveText('Glasses on');
    await sweepClock(page, LUXOR.c2!, LUXOR.c2! + 10_000);
    await expect(glassesState).toHaveText('Glasses off');
    await expect(page.getByTestId('sky-countdown')).toBeInViewport({ ratio: 1 });
    expect((await listSpokenTexts(page)).at(-1)).toBe(GLASSES_OFF);
  });

  await test.step('glasses go on before C3', async () => {
    await sweepClock(page, LUXOR.c2! + 10_000, LUXOR.c3! - 10_000);
    await expect(glassesState).toHaveText('Glasses on');
    expect((await listSpokenTexts(page)).at(-1)).toBe(GLASSES_ON);
  });

  await test.step('after C4, Sky offers a replay', async () => {
    await setClock(page, LUXOR.c4! + 60_000, 0);
    await page.getByRole('button', { name: 'Replay it in Preview' }).click();
    await expect(page.getByTestId('sky-caption')).toContainText('not live');
  });
});
