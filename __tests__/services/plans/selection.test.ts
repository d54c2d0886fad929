import { getSelectedPlace } from '../../../services/plans/selection';
import { findTown } from '../../support/places';

const LUXOR = findTown('Luxor');
const PALMA = findTown('Palma');

test('an event without a selection uses that of the other event', () => {
  expect(getSelectedPlace(new Map([['2026-08-12', PALMA]]), '2027-08-02')).toBe(PALMA);
});

test('a selection for 2026 does not change the one for 2027', () => {
  const selections = new Map([
    ['2027-08-02', LUXOR],
    ['2026-08-12', PALMA],
  ]);
  expect(getSelectedPlace(selections, '2027-08-02')).toBe(LUXOR);
});

test('there is no place before the first selection', () => {
  expect(getSelectedPlace(new Map(), '2027-08-02')).toBeNull();
});
