import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useCompass } from '../../../components/horizon/useCompass';
import { AppContext } from '../../../components/root/appContext';
import { devClock } from '../../../dev/standIns/clock';
import { devLocation } from '../../../dev/standIns/location';
import { devOrientation } from '../../../dev/standIns/orientation';
import type { AppServices } from '../../../services/appServices';
import type { Attitude } from '../../../services/orientation/orientation';
import { openTestDatabase } from '../../support/memoryStore';
import { createAttitude } from '../../support/poses';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
// Real timers would run the spring animations past the end of the test.
jest.useFakeTimers();

const TARIFA = { lat: 36.01393, lon: -5.60695 };

async function renderCompass() {
  const listeners = new Set<(attitude: Attitude) => void>();
  const orientation: AppServices['orientation'] = {
    ...devOrientation,
    watchAttitude(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const services = { clock: devClock, location: devLocation, orientation } as AppServices;
  const context = { services, database: openTestDatabase() };
  const recordRender = jest.fn();
  jest.mocked(useIsFocused).mockReturnValue(true);
  const hook = await renderHook(
    () => {
      recordRender();
      return useCompass(TARIFA, 95);
    },
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <AppContext value={context}>{children}</AppContext>
      ),
    },
  );
  const emitHeading = (headingDeg: number) =>
    act(() =>
      listeners.forEach((listener) => listener(createAttitude({ headingDeg, altitudeDeg: 20 }))),
    );
  return { ...hook, listeners, recordRender, emitHeading };
}

test('does not render for samples that keep the same turn', async () => {
  const { result, recordRender, emitHeading } = await renderCompass();
  await emitHeading(10);
  expect(result.current.turn).toBe('right');
  recordRender.mockClear();
  for (let headingDeg = 11; headingDeg < 70; headingDeg++) await emitHeading(headingDeg);
  expect(recordRender).not.toHaveBeenCalled();
});

test('stops the sensors when the screen loses focus', async () => {
  const { listeners, rerender } = await renderCompass();
  expect(listeners.size).toBe(1);
  jest.mocked(useIsFocused).mockReturnValue(false);
  await rerender(undefined);
  expect(listeners.size).toBe(0);
});
