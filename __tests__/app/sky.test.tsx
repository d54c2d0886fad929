import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import SkyRoute from '../../app/(tabs)/sky';
import { EclipseDayProvider } from '../../components/eclipseDay/EclipseDayProvider';
import { ReminderSyncProvider } from '../../components/reminders/ReminderSyncProvider';
import { AppProviders } from '../../components/root/AppProviders';
import { ToastProvider } from '../../components/ui/Toast';
import { devServices } from '../../dev/standIns';
import { setDevClock } from '../../dev/standIns/clock';
import { permissionStore } from '../../dev/standIns/permissions';
import { MemoryStore, openTestDatabase } from '../support/memoryStore';
import { findTown } from '../support/places';
import { getReferenceTown } from '../support/reference';

// The notification stand-in subscribes at import, which would leave a real interval running.
jest.mock('../../services/clock/systemClock', () => ({
  createSystemClock: () => ({ getTimeMs: () => 0, subscribe: () => () => undefined }),
}));

const TARIFA = getReferenceTown('Tarifa');

async function renderSky(timeMs: number): Promise<void> {
  const store = new MemoryStore();
  openTestDatabase(store).selections.put('2027-08-02', findTown('Tarifa'));
  const services = { ...devServices, store };
  permissionStore.setState({ location: 'granted' });
  setDevClock(timeMs, 0);

  function Layout() {
    return (
      <AppProviders services={services}>
        <ToastProvider>
          <ReminderSyncProvider>
            <EclipseDayProvider>
              <Stack />
            </EclipseDayProvider>
          </ReminderSyncProvider>
        </ToastProvider>
      </AppProviders>
    );
  }

  await renderRouter({ _layout: Layout, sky: SkyRoute, other: () => null }, { initialUrl: '/sky' });
  await fireEvent.press(await screen.findByText('I understand'));
  await fireEvent(screen.getByTestId('sky-content'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
}

test('Live turns from glasses off to glasses on before C3', async () => {
  await renderSky(TARIFA.max!);
  expect(await screen.findByText('Glasses off')).toBeOnTheScreen();
  await act(() => setDevClock(TARIFA.c3! - 12_000));
  expect(screen.getByTestId('glasses-state')).toHaveTextContent('Glasses on');
});

describe('a change of the glasses state', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  beforeEach(async () => {
    await renderSky(TARIFA.max!);
    await screen.findByText('Glasses off');
    announce.mockClear();
  });

  test('is announced once to a screen reader', async () => {
    await act(() => setDevClock(TARIFA.c3! - 12_000));
    await act(() => setDevClock(TARIFA.c3! + 12_000));
    expect(announce.mock.calls).toEqual([['Glasses on']]);
  });

  test('is not announced while Sky is unfocused', async () => {
    await act(() => router.push('/other'));
    await act(() => setDevClock(TARIFA.c3! - 12_000));
    expect(screen.getByTestId('glasses-state', { includeHiddenElements: true })).toHaveTextContent(
      'Glasses on',
    );
    expect(announce).not.toHaveBeenCalled();
  });
});

test('a screen reader can step the Preview scrubber', async () => {
  await renderSky(Date.parse('2027-01-08'));
  await fireEvent.press(screen.getByText('Preview the eclipse'));
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByTestId('preview-time')).toHaveTextContent(/^10:48/);
});

test('the rehearsal counts down to totality at real speed', async () => {
  await renderSky(Date.parse('2027-01-08'));
  await fireEvent.press(screen.getByText('Rehearse'));
  await act(() => setDevClock(Date.parse('2027-01-08') + 9500));
  expect(screen.getByTestId('sky-countdown')).toHaveTextContent('Totality would begin in1:00');
});
