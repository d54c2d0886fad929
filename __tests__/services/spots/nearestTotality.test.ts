import * as fc from 'fast-check';

import { getEdgeDistanceKm } from '../../../services/eclipse';
import { findNearestTown } from '../../../services/places/nearbyTowns';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { getSkyline } from '../../../services/skyline/skyline';
import { findNearestTotality, getShortfall } from '../../../services/spots/nearestTotality';
import { getRating } from '../../../services/spots/rating';
import { eventIdArbitrary, observerArbitrary } from '../../support/arbitraries';
import { findTown } from '../../support/places';

const destinationsArbitrary = fc
  .tuple(eventIdArbitrary, observerArbitrary)
  .map(([eventId, observer]) =>
    findNearestTotality(getObservation(eventId, createPointPlace(observer))),
  );

function findDestinations(townName: string) {
  return findNearestTotality(getObservation('2027-08-02', findTown(townName)));
}

test.each([
  ['Seville', '2027-08-02', 'nearMiss'],
  ['Bucharest', '2027-08-02', 'partial'],
  ['Almería', '2027-08-02', 'edge'],
  ['Bilbao', '2026-08-12', 'edge'],
  ['Luxor', '2026-08-12', 'notVisible'],
  ['Luxor', '2027-08-02', null],
] as const)('the shortfall of %s on %s is %s', (name, eventId, expected) => {
  expect(getShortfall(getObservation(eventId, findTown(name)).circumstances)).toBe(expected);
});

test.each(['Seville', 'Almería', 'Cairo'])(
  '%s is offered its nearest town 15 km inside the path',
  (name) => {
    const expected = findNearestTown(
      findTown(name),
      400,
      (town) => (getEdgeDistanceKm('2027-08-02', town) ?? 0) >= 15,
    );
    expect(findDestinations(name)[0]!.observation.place).toBe(expected!.town);
  },
);

test('from anywhere, every destination has a sure totality above its skyline', () => {
  fc.assert(
    fc.property(destinationsArbitrary, (destinations) => {
      for (const { observation } of destinations) {
        expect(observation.circumstances.sureWindow).not.toBeNull();
        expect(getSkyline(observation)!.clearanceDeg).toBeGreaterThan(0);
      }
    }),
  );
});

test('from anywhere, the last destination has a badge', () => {
  fc.assert(
    fc.property(destinationsArbitrary, (destinations) => {
      expect(getRating(destinations.at(-1)!.observation).badge).not.toBeNull();
    }),
  );
});

test('no town is offered twice', () => {
  fc.assert(
    fc.property(destinationsArbitrary, (destinations) => {
      const keys = destinations.map(({ observation }) => observation.place.key);
      expect(keys).toEqual([...new Set(keys)]);
    }),
  );
});

test.each([
  ['Seville', { isInOtherCountry: false, isInOtherTimeZone: false }],
  ['Lisbon', { isInOtherCountry: true, isInOtherTimeZone: true }],
])('the nearest totality to %s has %o', (name, expected) => {
  expect(findDestinations(name)[0]).toMatchObject(expected);
});

test('Bucharest is offered its nearest recommended spot, in Libya, and Tunisia in addition', () => {
  expect(findDestinations('Bucharest').slice(-2)).toMatchObject([
    { kind: 'recommended', observation: { place: { countryCode: 'LY' } } },
    { kind: 'alternative', observation: { place: { countryCode: 'TN' } } },
  ]);
});

test('a recommended spot with no travel notice needs no alternative', () => {
  expect(findDestinations('Seville').map(({ kind }) => kind)).toEqual(['nearest', 'recommended']);
});
