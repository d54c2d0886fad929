import { getSkylineAngleDeg, isOpenSea, type Terrain } from '../../../dev/data/terrain';
import { getDistanceKm } from '../../../services/geo/sphere';

const ORIGIN = { lat: 40, lon: 0, elevationM: 0 };

/** Sea out to `distanceKm` from the origin, then a plateau. */
function createPlateau(distanceKm: number, heightM: number): Terrain {
  return (point) => (getDistanceKm(ORIGIN, point) > distanceKm - 0.01 ? heightM : 0);
}

test('a cliff 350 m above the eye and 2 km away stands at atan(0.175)', () => {
  expect(getSkylineAngleDeg(createPlateau(2, 352), ORIGIN, 270)).toBeCloseTo(9.93, 1);
});

test("the Earth's curvature sinks a 600 m mountain 100 km away below the horizontal", () => {
  expect(getSkylineAngleDeg(createPlateau(100, 600), ORIGIN, 270)).toBeLessThan(0);
});

test('the sea horizon dips by 1.76′ × √(height in metres)', () => {
  const angleDeg = getSkylineAngleDeg(() => 0, { ...ORIGIN, elevationM: 398 }, 270);
  expect(angleDeg).toBeCloseTo((-1.76 * Math.sqrt(400)) / 60, 1);
});

test.each([
  [20, false],
  [80, true],
])('with the far shore %i km away, isOpenSea is %s', (distanceKm, expected) => {
  expect(isOpenSea(createPlateau(distanceKm, 10), ORIGIN, 270)).toBe(expected);
});

test('missing data is not open sea', () => {
  expect(isOpenSea(() => NaN, ORIGIN, 270)).toBe(false);
});
