import * as fc from 'fast-check';

import { getTown, loadTownTable } from '../../../database/bundled/towns';
import type { Place } from '../../../database/place';
import { findLinkedSpot, resolveLinkedPlace } from '../../../services/links/linkedPlace';
import { parseSpotLink } from '../../../services/links/parseSpotLink';
import { createSpotLink } from '../../../services/links/spotLink';
import { createPointPlace } from '../../../services/places/pointPlace';
import { observerArbitrary } from '../../support/arbitraries';
import { findTown } from '../../support/places';
import { RIDGE_SPOT } from '../../support/savedSpots';

const TARIFA_LINK = { lat: 36.0139, lon: -5.607, event: '2027-08-02' } as const;
const RIDGE_LINK = { lat: 36.06, lon: -5.56, event: '2027-08-02', name: 'Ridge' } as const;

function resolveSharedPlace(place: Place): Place {
  const { searchParams } = new URL(createSpotLink('2027-08-02', place));
  return resolveLinkedPlace(parseSpotLink(Object.fromEntries(searchParams)).link!);
}

test("a town's coordinates to four decimals resolve to the town", () => {
  expect(resolveLinkedPlace(TARIFA_LINK)).toBe(findTown('Tarifa'));
});

test("a link's own name is kept at a town's coordinates", () => {
  expect(resolveLinkedPlace({ ...TARIFA_LINK, name: 'Hotel' }).label).toEqual({
    kind: 'text',
    text: 'Hotel',
  });
});

test("a link's own elevation is kept at a town's coordinates", () => {
  expect(resolveLinkedPlace({ ...TARIFA_LINK, elevation: 11_000 }).elevationM).toBe(11_000);
});

test('a shared town resolves to itself', () => {
  const indexArbitrary = fc.noBias(fc.nat(loadTownTable().ids.length - 1));
  fc.assert(
    fc.property(indexArbitrary, (index) => {
      expect(resolveSharedPlace(getTown(index))).toBe(getTown(index));
    }),
  );
});

test('the town with the longest name resolves to itself', () => {
  const town = loadTownTable()
    .ids.map((_, index) => getTown(index))
    .reduce((longest, next) =>
      next.label.names.en.length > longest.label.names.en.length ? next : longest,
    );
  expect(resolveSharedPlace(town)).toBe(town);
});

test('a shared point keeps its key, name and elevation', () => {
  const nameArbitrary = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 20 })
    .filter((name) => !/\s/.test(name));
  fc.assert(
    fc.property(observerArbitrary, nameArbitrary, (observer, name) => {
      const place = createPointPlace({ ...observer, name });
      const { key, label, elevationM } = place;
      expect(resolveSharedPlace(place)).toMatchObject({ key, label, elevationM });
    }),
  );
});

test('a shared link finds the saved spot with its name and position', () => {
  expect(findLinkedSpot(RIDGE_LINK, [RIDGE_SPOT])).toBe(RIDGE_SPOT);
});

test('a namesake elsewhere is not the saved spot', () => {
  expect(findLinkedSpot({ ...RIDGE_LINK, lat: 36.07 }, [RIDGE_SPOT])).toBeUndefined();
});

test('the id finds a spot that has been renamed', () => {
  const renamedSpot = { ...RIDGE_SPOT, name: 'Summit' };
  expect(findLinkedSpot({ ...RIDGE_LINK, saved: RIDGE_SPOT.id }, [renamedSpot])).toBe(renamedSpot);
});
