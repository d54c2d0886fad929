import type { Page } from '@playwright/test';

import type { DeviceRequest } from '../../dev/standIns/device';
import type { DevNotificationState } from '../../dev/standIns/notifications';
import { expect, getDevState, openApp, test } from './support/app';

async function pickTown(page: Page, text: string, name: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: new RegExp(`^${name} ·`) }).click();
}

async function getDeviceRequest(page: Page): Promise<string> {
  return (await getDevState<{ lastRequest: DeviceRequest }>(page, 'device')).lastRequest.content;
}

async function listScheduledTitles(page: Page): Promise<string[]> {
  const { scheduled } = await getDevState<DevNotificationState>(page, 'notifications');
  return scheduled.map(({ title }) => title);
}

test.describe('on a Romanian phone', () => {
  test.use({ locale: 'ro-RO', timezoneId: 'Europe/Bucharest' });

  test('a planner in Bucharest chooses Sfax and sets reminders', async ({ page }) => {
    const home = page.getByTestId('home-screen');

    await test.step('completes onboarding', async () => {
      await openApp(page);
      await page.getByRole('button', { name: 'Continuă' }).click();
      await page.getByRole('button', { name: 'Am înțeles' }).click();
      await pickTown(page, 'bucuresti', 'București');
    });

    await test.step('learns that totality is abroad', async () => {
      await expect(home.getByTestId('verdict')).toContainText('Parțială');
      await expect(home.getByTestId('destination-recommended')).toContainText(
        /Libia.*Verifică alertele oficiale de călătorie/s,
      );
      await expect(home.getByTestId('destination-alternative')).toContainText('Altă țară: Tunisia');
    });

    await test.step('compares a listed spot with a town from the search', async () => {
      await page.getByRole('tab', { name: 'Locuri' }).click();
      await page.getByRole('button', { name: 'Țară: Toate țările' }).click();
      await page.getByRole('radio', { name: /^Tunisia/ }).click();
      await page.getByRole('checkbox', { name: 'Compară Sfax' }).click();
      await page.getByTestId('open-compare').click();
      await page.getByRole('button', { name: 'Adaugă un loc' }).click();
      await pickTown(page, 'malaga', 'M[aá]laga');
      await page.getByRole('button', { name: /Sfax câștigă/ }).click();
    });

    await test.step('shares and selects the winner', async () => {
      await expect(page.getByTestId('rating-card')).toContainText('De ce este un loc de top');
      await page.getByRole('button', { name: 'Trimite', exact: true }).click();
      expect(await getDeviceRequest(page)).toContain('Ore locale (UTC+1)');
      await page.getByRole('button', { name: 'Alege acest loc' }).click();
      await expect(home.getByRole('heading', { name: 'Sfax' })).toBeVisible();
    });

    await test.step('turns on the suggested reminders', async () => {
      await home.getByTestId('reminders-row').click();
      await page.getByRole('button', { name: /mementouri sugerate/ }).click();
      await expect
        .poll(() => listScheduledTitles(page))
        .toContainEqual(expect.stringContaining('Totalitatea începe la'));
    });
  });
});

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-ES', timezoneId: 'Europe/Madrid' });

  test('a resident of Granada learns that 99% is not total and saves a beach', async ({ page }) => {
    const home = page.getByTestId('home-screen');
    const spot = page.getByTestId('spot-screen');

    await test.step('completes onboarding with the device location', async () => {
      await openApp(page, { dev: { position: { lat: 37.176, lon: -3.598, elevationM: 690 } } });
      await page.getByRole('button', { name: 'Continuar' }).click();
      await page.getByRole('button', { name: 'Entendido' }).click();
      await page.getByRole('button', { name: 'Usar mi ubicación' }).click();
      await expect(home.getByTestId('place-name')).toHaveText('Cerca de Granada');
    });

    await test.step('opens the nearest recommended spot', async () => {
      await expect(home.getByTestId('nearest-totality')).toContainText('Casi, pero no es total');
      await home.getByTestId('destination-recommended').click();
      await expect(spot.getByTestId('verdict')).toContainText('Total');
    });

    await test.step('saves it with a note', async () => {
      await spot.getByRole('button', { name: 'Guardar lugar' }).click();
      await page.getByRole('textbox', { name: 'Nombre' }).fill('La playa');
      await page.getByRole('textbox', { name: 'Nota' }).fill('Salir a las seis');
      await page.getByRole('button', { name: 'Guardar', exact: true }).click();
      await expect(spot.getByTestId('spot-note')).toContainText('Salir a las seis');
    });

    await test.step('asks for directions and selects it', async () => {
      await spot.getByRole('button', { name: 'Ruta' }).click();
      expect(await getDeviceRequest(page)).toMatch(/^geo:36\.\d+,-4\.\d+/);
      await spot.getByRole('button', { name: 'Elegir como mi lugar' }).click();
      await expect(home.getByText('La totalidad empieza en')).toBeVisible();
    });

    await test.step('finds the plan after a restart', async () => {
      await page.goto('/');
      await expect(home.getByTestId('place-name')).toHaveText('La playa');
      await page.getByRole('tab', { name: 'Lugares' }).click();
      await expect(page.getByTestId('spot-row').filter({ hasText: 'La playa' })).toContainText(
        'tu lugar',
      );
    });
  });
});
