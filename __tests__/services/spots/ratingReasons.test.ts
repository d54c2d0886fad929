import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { describeFactor, formatRatingReason } from '../../../services/spots/ratingReasons';
import { findTown } from '../../support/places';

const formatter = createFormatter({ language: 'en', timeFormat: '24' });

test.each([
  ['Luxor', '2027-08-02', 'You give up next to nothing: 6m\u00A021s'],
  [
    'Tarifa',
    '2027-08-02',
    'The trade-off is time: 4m\u00A039s of totality, where the longest is 6m\u00A023s',
  ],
  ['Abha', '2027-08-02', 'too cloudy for a Best Spot'],
  ['Oviedo', '2026-08-12', 'The trade-off is the weather'],
  ['Palma', '2026-08-12', 'The trade-off is the low Sun'],
  ['Bilbao', '2026-08-12', 'totality may not happen at all'],
  ['Seville', '2027-08-02', 'never fully covered'],
] as const)('the reason for %s on %s says "%s"', (name, eventId, expected) => {
  expect(formatRatingReason(formatter, getObservation(eventId, findTown(name)))).toContain(
    expected,
  );
});

test('a point names the town that its cloud figure comes from', () => {
  const observation = getObservation('2027-08-02', createPointPlace({ lat: 36.02, lon: -5.6 }));
  expect(describeFactor(formatter, observation, 'cloud').detail).toContain('at Tarifa');
});

test('a mountain town warns that its days are cloudier than its average', () => {
  const observation = getObservation('2027-08-02', findTown('Abha'));
  expect(describeFactor(formatter, observation, 'cloud').detail).toContain('Mountains');
});

test.each(['cloud', 'clearance'] as const)(
  'unknown %s has no value and an empty bar',
  (factorId) => {
    const midAtlantic = getObservation('2026-08-12', createPointPlace({ lat: 53, lon: -18 }));
    expect(describeFactor(formatter, midAtlantic, factorId)).toMatchObject({
      value: '—',
      fraction: 0,
    });
  },
);
