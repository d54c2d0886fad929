import * as fc from 'fast-check';

import { rateFactors, type Benchmarks, type Factors } from '../../../services/spots/rule';
import { createUniformArbitrary } from '../../support/arbitraries';

const BENCHMARKS: Benchmarks = { longestDurationS: 380, countryTopScore: 4 };
const IDEAL: Factors = {
  durationS: 380,
  cloudPct: 0,
  sunAltitudeDeg: 80,
  clearanceDeg: 80,
  marginKm: 120,
  isAtEdge: false,
};

const factorsArbitrary = fc.record({
  durationS: createUniformArbitrary(1, 400),
  cloudPct: createUniformArbitrary(0, 100),
  sunAltitudeDeg: createUniformArbitrary(0, 90),
  clearanceDeg: createUniformArbitrary(-2, 15),
  marginKm: createUniformArbitrary(0, 40),
  isAtEdge: fc.constant(false),
});
const gainArbitrary = fc.oneof(fc.constant(0), createUniformArbitrary(0, 10));

function rateChanges(changes: Partial<Factors>, benchmarks: Partial<Benchmarks> = {}) {
  return rateFactors({ ...IDEAL, ...changes }, { ...BENCHMARKS, ...benchmarks });
}

test('quality is a whole number from 1 to 5', () => {
  fc.assert(
    fc.property(factorsArbitrary, (factors) => {
      expect([1, 2, 3, 4, 5]).toContain(rateChanges(factors).quality);
    }),
  );
});

test('a place that is no worse on any factor never scores lower', () => {
  const gainsArbitrary = fc.tuple(gainArbitrary, gainArbitrary, gainArbitrary, gainArbitrary);
  fc.assert(
    fc.property(factorsArbitrary, gainsArbitrary, (factors, gains) => {
      const improved = {
        durationS: factors.durationS + gains[0],
        cloudPct: factors.cloudPct - gains[1],
        clearanceDeg: factors.clearanceDeg + gains[2],
        marginKm: factors.marginKm + gains[3],
      };
      expect(rateChanges(improved).score).toBeGreaterThanOrEqual(rateChanges(factors).score);
    }),
  );
});

test('five points of cloud move the score by under half a step', () => {
  fc.assert(
    fc.property(createUniformArbitrary(0, 95), (cloudPct) => {
      const loss = rateChanges({ cloudPct }).score - rateChanges({ cloudPct: cloudPct + 5 }).score;
      expect(loss).toBeLessThan(0.5);
    }),
  );
});

test('unknown cloud never scores above known cloud', () => {
  fc.assert(
    fc.property(factorsArbitrary, (factors) => {
      const { score } = rateChanges({ ...factors, cloudPct: null });
      expect(score).toBeLessThanOrEqual(rateChanges(factors).score);
    }),
  );
});

test('an ideal place is a Best Spot of quality 5', () => {
  expect(rateChanges({})).toMatchObject({ quality: 5, badge: 'best' });
});

test.each<Partial<Factors>>([
  { durationS: 100 },
  { cloudPct: 50 },
  { clearanceDeg: 2 },
  { marginKm: 5 },
])('%o alone lowers the quality', (changes) => {
  expect(rateChanges(changes).quality).toBeLessThan(5);
});

test.each<[Partial<Factors>, string]>([
  [{ durationS: null }, 'notTotal'],
  [{ isAtEdge: true }, 'atEdge'],
  [{ clearanceDeg: -0.1 }, 'sunHidden'],
  [{ cloudPct: null }, 'unknownCloud'],
  [{ clearanceDeg: null, sunAltitudeDeg: 9 }, 'unknownSkyline'],
])('%o rules out a badge as %s', (changes, exclusion) => {
  expect(rateChanges(changes)).toMatchObject({ badge: null, exclusion });
});

test('a high Sun needs no terrain data', () => {
  expect(rateChanges({ clearanceDeg: null, sunAltitudeDeg: 38 }).badge).toBe('best');
});

test.each([
  [34, 'best'],
  [35, 'great'],
])('the top place of a country with %i%% cloud is %s', (cloudPct, expected) => {
  expect(rateChanges({ cloudPct }, { countryTopScore: 1 }).badge).toBe(expected);
});

test('the top place of a country is not Best with a score under 3.5', () => {
  expect(rateChanges({ durationS: 120 }, { countryTopScore: 1 }).badge).toBe('great');
});

test('a good place is not Best when its country has far better ones', () => {
  expect(rateChanges({ durationS: 220 }, { countryTopScore: 5 }).badge).toBe('great');
});

test('a place in no country is not Best', () => {
  expect(rateChanges({}, { countryTopScore: null }).badge).toBe('great');
});
