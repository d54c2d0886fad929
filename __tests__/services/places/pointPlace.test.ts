import * as fc from 'fast-check';

import { getTimeZoneRow } from '../../../database/bundled/timeZones';
import { getTown, loadTownTable } from '../../../database/bundled/towns';
import { getDistanceKm } from '../../../services/geo/sphere';
import { findTownsWithin } from '../../../services/places/nearbyTowns';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { findTimeZone } from '../../../services/places/timeZoneLookup';
import { observerArbitrary } from '../../support/arbitraries';
import { REFERENCE_TOWNS } from '../../support/reference';

const TOWNS = loadTownTable().ids.map((_, index) => getTown(index));

test.each(REFERENCE_TOWNS)('a point at $town has the reference UTC offset', (town) => {
  expect(getObservation(town.event, createPointPlace(town)).utcOffsetMin).toBe(
    town.utcOffsetH * 60,
  );
});

test('the zone shapes agree with the GeoNames offset for over 99.9% of towns', () => {
  const getOffsets = (timeZone: string) => JSON.stringify(getTimeZoneRow(timeZone).offsetsMin);
  const mismatches = TOWNS.filter(
    (town) => getOffsets(findTimeZone(town)) !== getOffsets(town.timeZone),
  );
  expect(mismatches.length / TOWNS.length).toBeLessThan(0.001);
});

test('every point on the globe has an offset', () => {
  fc.assert(
    fc.property(observerArbitrary, (point) => {
      const { utcOffsetMin } = getObservation('2027-08-02', createPointPlace(point));
      expect(Math.abs(utcOffsetMin)).toBeLessThanOrEqual(14 * 60);
    }),
    { numRuns: 1000 },
  );
});

test('a point takes its name and elevation from a nearby town', () => {
  expect(createPointPlace({ lat: 36.02, lon: -5.61 })).toMatchObject({
    label: { kind: 'nearTown', names: { en: 'Tarifa' } },
    elevationM: 22,
  });
});

test('a point on the high seas has a nautical zone and no country', () => {
  expect(createPointPlace({ lat: 30, lon: -45 })).toMatchObject({
    timeZone: 'Etc/GMT+3',
    countryCode: null,
  });
});

test('the spatial index finds the same towns as a linear scan', () => {
  fc.assert(
    fc.property(observerArbitrary, (center) => {
      const expectedCount = TOWNS.filter((town) => getDistanceKm(center, town) <= 1500).length;
      expect(findTownsWithin(center, 1500)).toHaveLength(expectedCount);
    }),
    { numRuns: 20 },
  );
});
