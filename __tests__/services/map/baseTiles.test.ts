import type { Coordinates } from '../../../services/geo/sphere';
import { listVisibleTiles } from '../../../services/map/baseTiles';
import { projectCoordinates } from '../../../services/map/projection';
import { findTown } from '../../support/places';

/** Applies the even-odd rule, as the drawing does. */
function isDrawnAsSea(coordinates: Coordinates, zoom: number): boolean {
  const [x, y] = projectCoordinates(coordinates);
  const rings = listVisibleTiles({ width: 1, height: 1, camera: { x, y, zoom } }).flatMap(
    ({ sea }) => sea,
  );
  const crossings = rings.flatMap(({ line }) =>
    line.slice(1).filter(([x2, y2], index) => {
      const [x1, y1] = line[index]!;
      return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
    }),
  );
  return crossings.length % 2 === 1;
}

test.each(['Cádiz', 'Ceuta', 'Palma', 'Luxor', 'Bucharest', 'Chicago'])(
  '%s is on land from close up',
  (name) => {
    expect(isDrawnAsSea(findTown(name), 12)).toBe(false);
  },
);

test.each([2, 5, 7, 12])('the Alboran Sea is sea at zoom %d', (zoom) => {
  expect(isDrawnAsSea({ lat: 36, lon: -4 }, zoom)).toBe(true);
});
