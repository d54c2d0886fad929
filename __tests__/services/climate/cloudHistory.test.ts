import { placeSchema } from '../../../database/place';
import { getCloudHistory, getEventMonthCloudPct } from '../../../services/climate/cloudHistory';
import { getDestination } from '../../../services/geo/sphere';
import { createPointPlace } from '../../../services/places/pointPlace';
import { findTown } from '../../support/places';

const TARIFA = findTown('Tarifa');
/** Iceland's western tip, with only sea to its west. */
const LATRABJARG = findTown('Látrabjarg');

// ERA5's August means, read bilinearly from the 1° grid.
test.each([
  ['Luxor', 2],
  ['Sfax', 11],
  ['Seville', 13],
  ['Tarifa', 19],
])('%s has %i%% cloud in August', (name, expectedPct) => {
  expect(getEventMonthCloudPct('2027-08-02', findTown(name))).toBe(expectedPct);
});

test('a stored copy of a town has twelve months of its own', () => {
  const history = getCloudHistory(placeSchema.parse(TARIFA));
  expect(history?.monthlyPct).toHaveLength(12);
  expect(history?.sourceTown).toBeNull();
});

test('a point 199 km from the nearest town takes its history and names it', () => {
  expect(getCloudHistory(createPointPlace(getDestination(LATRABJARG, 270, 199)))).toEqual({
    monthlyPct: getCloudHistory(LATRABJARG)!.monthlyPct,
    sourceTown: LATRABJARG,
  });
});

test('a point 201 km from the nearest town has no history', () => {
  expect(getCloudHistory(createPointPlace(getDestination(LATRABJARG, 270, 201)))).toBeNull();
});
