import * as fc from 'fast-check';

import { EVENT_IDS } from '../../constants/eclipses';

/** Uniform in min..max. `fc.double` is uniform over bit patterns, so it clusters near zero. */
export function createUniformArbitrary(min: number, max: number): fc.Arbitrary<number> {
  const stepCount = 1e9;
  return fc
    .noBias(fc.integer({ min: 0, max: stepCount }))
    .map((step) => min + ((max - min) * step) / stepCount);
}

export const eventIdArbitrary = fc.constantFrom(...EVENT_IDS);

export const observerArbitrary = fc.record({
  lat: createUniformArbitrary(-90, 90),
  lon: createUniformArbitrary(-180, 180),
  elevationM: fc.integer({ min: -400, max: 8800 }),
});
