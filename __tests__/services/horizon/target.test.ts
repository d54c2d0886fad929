import {
  getClearDistanceM,
  getHandMeasure,
  getHorizonTarget,
} from '../../../services/horizon/target';
import { getObservation } from '../../../services/places/observation';
import { findTown } from '../../support/places';
import { getReferenceTown, REFERENCE_POINTS } from '../../support/reference';

describe('getHorizonTarget', () => {
  test('matches the reference position of the Sun at maximum within 0.1°', () => {
    const points = REFERENCE_POINTS.filter(
      ({ status, sunAltMaxDeg }) => status === 'total' && sunAltMaxDeg! > 0 && sunAltMaxDeg! < 75,
    );
    const town = findTown('Tarifa');
    const errorsDeg = points.flatMap(
      ({ event, lat, lon, elevationM, sunAltMaxDeg, sunAzMaxDeg }) => {
        const target = getHorizonTarget(getObservation(event, { ...town, lat, lon, elevationM }))!;
        return [target.altitudeDeg - sunAltMaxDeg!, target.azimuthDeg - sunAzMaxDeg!].map(Math.abs);
      },
    );
    expect(points.length).toBeGreaterThan(100);
    expect(Math.max(...errorsDeg)).toBeLessThan(0.1);
  });

  test('is the sunset when the maximum is below the horizon', () => {
    const target = getHorizonTarget(getObservation('2026-08-12', findTown('Tunis')))!;
    expect(target).toMatchObject({ kind: 'onHorizon', altitudeDeg: 0 });
    expect(Math.abs(target.milestone.timeMs - getReferenceTown('Tunis').sunset!)).toBeLessThan(
      2000,
    );
  });

  test('is overhead at Luxor', () => {
    expect(getHorizonTarget(getObservation('2027-08-02', findTown('Luxor')))?.kind).toBe(
      'overhead',
    );
  });

  test('is null where the eclipse is not visible', () => {
    expect(getHorizonTarget(getObservation('2026-08-12', findTown('Cairo')))).toBeNull();
  });
});

test.each([
  { altitudeDeg: 0.6, unit: 'fingers', count: 1 },
  { altitudeDeg: 8, unit: 'fingers', count: 4 },
  { altitudeDeg: 10, unit: 'fists', count: 1 },
  { altitudeDeg: 24.5, unit: 'fists', count: 2.5 },
  { altitudeDeg: 38, unit: 'fists', count: 4 },
])('getHandMeasure gives $count $unit for $altitudeDeg°', ({ altitudeDeg, ...expected }) => {
  expect(getHandMeasure(altitudeDeg)).toEqual(expected);
});

// The exact distances are 10 / √3, 10 · √3 and 200 · (2 + √3) metres.
test.each([
  { heightM: 10, altitudeDeg: 60, expectedM: 6 },
  { heightM: 10, altitudeDeg: 30, expectedM: 18 },
  { heightM: 200, altitudeDeg: 15, expectedM: 750 },
])(
  'getClearDistanceM rounds up to $expectedM m at $altitudeDeg°',
  ({ heightM, altitudeDeg, expectedM }) => {
    expect(getClearDistanceM(heightM, altitudeDeg)).toBe(expectedM);
  },
);
