import { act, screen } from '@testing-library/react-native';

import * as textModule from '../../components/ui/Text';
import type { Place } from '../../database/place';
import { liveStore, renderLiveApp } from '../support/liveApp';
import { openTestDatabase } from '../support/memoryStore';
import { getReferenceTown } from '../support/reference';

const mockLoadTable = jest.fn(() => ({}));

jest.mock('../../database/bundled/towns.json', () => mockLoadTable());
jest.mock('../../database/bundled/zoneShapes.json', () => mockLoadTable());
// Holds every deferred value at its initial one, so the tree stays as it is at first paint.
jest.mock('react', () => ({
  ...jest.requireActual<object>('react'),
  useDeferredValue: (value: unknown, initialValue = value) => initialValue,
}));

const { lat, lon, elevationM } = getReferenceTown('Sevilla');
const SEVILLE: Place = {
  key: 'point:seville',
  label: { kind: 'text', text: 'Seville' },
  lat,
  lon,
  elevationM,
  timeZone: 'Europe/Madrid',
  countryCode: 'ES',
};

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });
  openTestDatabase(liveStore).selections.put('2027-08-02', SEVILLE);
  await renderLiveApp();
  await screen.findByTestId('countdown');
});

test('the first paint of Home loads neither the town table nor the zone shapes', () => {
  expect(screen.getByTestId('contact-max')).toHaveTextContent(/10:47:33/);
  expect(mockLoadTable).not.toHaveBeenCalled();
});

test('a tick renders only the four digit groups of the countdown and their units', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  await act(() => jest.advanceTimersByTime(1000));
  expect(renderText).toHaveBeenCalledTimes(8);
});
