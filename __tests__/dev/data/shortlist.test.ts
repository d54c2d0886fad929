import { selectShortlist, type RatedTown } from '../../../dev/data/shortlist';
import { rateSpot } from '../../../services/spots/recommendedSpots';
import { findTown } from '../../support/places';

function rateTown(name: string): RatedTown {
  const town = findTown(name);
  return { town, rating: rateSpot('2027-08-02', town).rating };
}

const LUXOR = rateTown('Luxor');
const KARNAK = rateTown('Karnak');

test('of two neighbours that are near equals, the larger town is listed', () => {
  expect(KARNAK.rating.score).toBeGreaterThan(LUXOR.rating.score);
  expect(selectShortlist([KARNAK, LUXOR], [])).toEqual([LUXOR]);
});

test('a featured place is added without displacing its neighbour', () => {
  expect(selectShortlist([KARNAK, LUXOR], [KARNAK])).toEqual([KARNAK, LUXOR]);
});

test('neighbours in different countries are both listed', () => {
  expect(selectShortlist([rateTown('Algeciras'), rateTown('Gibraltar')], [])).toHaveLength(2);
});
