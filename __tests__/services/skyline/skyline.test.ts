import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { formatHorizonLabel } from '../../../services/skyline/horizonLabel';
import { getApparentAltitudeDeg } from '../../../services/skyline/refraction';
import { getSkyline } from '../../../services/skyline/skyline';
import { findTown } from '../../support/places';

const english = createFormatter({ language: 'en', timeFormat: '24' });
const PALMA = findTown('Palma');

test('refraction lifts a body 34′ below the horizon onto it', () => {
  expect(getApparentAltitudeDeg(-34 / 60)).toBeCloseTo(0, 1);
});

test.each([
  ['Palma', '2026-08-12', /^Marginal: check on site/],
  ['Banyalbufar', '2026-08-12', /^Open sea to the west$/],
  ['Sóller', '2026-08-12', /^Hills hide the Sun/],
  ['Ólafsvík', '2026-08-12', /^Hills reach \d+° toward the Sun, which is 25° up$/],
  ['Zaragoza', '2026-08-12', /^Low skyline to the west, with the Sun 6° up$/],
  ['Luxor', '2027-08-02', /^The Sun is 82° up/],
] as const)('the Horizon Label of %s on %s matches %s', (name, eventId, expected) => {
  expect(formatHorizonLabel(english, getObservation(eventId, findTown(name)))).toMatch(expected);
});

test('the Horizon Label is translated', () => {
  const romanian = createFormatter({ language: 'ro', timeFormat: '24' });
  const observation = getObservation('2027-08-02', findTown('Melilla'));
  expect(formatHorizonLabel(romanian, observation)).toBe('Mare deschisă spre est');
});

test("a town outside an event's path has no label for that event", () => {
  expect(formatHorizonLabel(english, getObservation('2027-08-02', PALMA))).toBeNull();
});

test("a point at a town's coordinates has its skyline", () => {
  const point = createPointPlace({ lat: PALMA.lat, lon: PALMA.lon });
  expect(getSkyline(getObservation('2026-08-12', point))?.verdict).toBe('marginal');
});

test('a point a kilometre from a town has no skyline', () => {
  const point = createPointPlace({ lat: PALMA.lat + 0.01, lon: PALMA.lon });
  expect(getSkyline(getObservation('2026-08-12', point))).toBeNull();
});
