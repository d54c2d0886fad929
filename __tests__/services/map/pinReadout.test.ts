import type { EventId } from '../../../constants/eclipses';
import type { Place } from '../../../database/place';
import { createFormatter } from '../../../services/i18n/formatter';
import { getPinReadout } from '../../../services/map/pinReadout';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { findTown } from '../../support/places';

const FORMATTER = createFormatter({ language: 'en', timeFormat: '24' });

function readPin(place: Place, selectedTown = 'Tarifa', eventId: EventId = '2027-08-02') {
  const selection = getObservation(eventId, findTown(selectedTown));
  return getPinReadout(FORMATTER, getObservation(eventId, place), selection);
}

// The reference table gives Luxor 6m 21s, Tarifa 4m 39s and Seville a partial eclipse.
test.each([
  ['Luxor', 'Tarifa', /^1m\s42s more totality than Tarifa/],
  ['Seville', 'Tarifa', /^4m\s39s less totality than Tarifa/],
  ['Tarifa', 'Seville', /^4m\s39s more totality than Seville/],
  ['Seville', 'Madrid', /% more of the Sun covered than Madrid/],
])('a pin on %s is compared with %s', (pinTown, selectedTown, expectedText) => {
  expect(readPin(findTown(pinTown), selectedTown).gain?.text).toMatch(expectedText);
});

test('a pin on the selected place has no gain', () => {
  expect(readPin(findTown('Tarifa')).gain).toBeNull();
});

test('where the Sun sets before maximum, the time is that of sunset', () => {
  expect(readPin(findTown('Tunis'), 'Palma', '2026-08-12').stats[0]?.label).toBe('Sunset');
});

test('a pin that sees no eclipse has no figures', () => {
  const { stats } = readPin(createPointPlace({ lat: -40, lon: -150 }));
  expect(stats.map(({ value }) => value)).toEqual(['—', '—', '—', '—']);
});

test('a Sun between −0.833° and 0° is reported at 0°, not below the horizon', () => {
  expect(readPin(findTown('Warsaw'), 'Palma', '2026-08-12').stats[1]).toEqual({
    label: 'Sun altitude',
    value: '0°',
  });
});
