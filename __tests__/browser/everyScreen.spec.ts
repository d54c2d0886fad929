import { AxeBuilder } from '@axe-core/playwright';

import { listMessages } from '../support/messages';
import { SCREENS } from '../support/screens';
import { expect, openApp, test } from './support/app';

const ALL_SCREENS = [{ path: '/', testId: 'home-screen' }, ...SCREENS];
const PLAN = { town: 'Sevilla', comparison: ['Tangier', 'Luxor'] };

const ROMANIAN_TEXTS = new Set(listMessages('ro').map(([, text]) => text));
const ENGLISH_ONLY_TEXTS = new Set(
  listMessages('en')
    .map(([, text]) => text)
    .filter((text) => !ROMANIAN_TEXTS.has(text)),
);

test('acceptance 11: Romanian applies to every screen and to city names', async ({ page }) => {
  test.slow(true, 'Restarts the app once per screen');
  await openApp(page, { ...PLAN, path: '/more', settings: { safetyAcknowledged: true } });
  await page.getByRole('radio', { name: 'Română' }).click();
  await page.getByRole('tab', { name: 'Acasă' }).click();
  await expect(page.getByTestId('place-name')).toHaveText('Sevilia');

  for (const { path, testId } of ALL_SCREENS) {
    await page.goto(path, { waitUntil: 'networkidle' });
    await expect(page.getByTestId(testId)).toContainText(/[ăâîșț]/);
    const lines = (await page.getByTestId(testId).innerText()).split('\n');
    expect(
      lines.filter((line) => ENGLISH_ONLY_TEXTS.has(line)),
      path,
    ).toEqual([]);
  }
});

for (const theme of ['night', 'daylight'] as const) {
  for (const { path, testId } of ALL_SCREENS) {
    test(`${testId} has no serious axe finding in the ${theme} theme`, async ({ page }) => {
      await openApp(page, { ...PLAN, path, settings: { theme, safetyAcknowledged: true } });
      await page.waitForLoadState('networkidle');
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect(findings).toEqual([]);
    });
  }
}
