import type { Phase } from '../../../constants/eclipses';
import {
  findCentralLine,
  getEdgeDistanceKm,
  getSkyGeometry,
  localCircumstances,
} from '../../../services/eclipse';
import { findContacts, findMaximum } from '../../../services/eclipse/contacts';
import { createShadowModel, toEpochMs } from '../../../services/eclipse/shadow';
import { normalizeSignedAngle } from '../../../services/geo/sphere';
import { REFERENCE_POINTS, REFERENCE_TOWNS, type ReferencePoint } from '../../support/reference';

const ALL_PHASES: Phase[] = ['c1', 'c2', 'max', 'c3', 'c4'];
const OVERLAPPING_POINTS = REFERENCE_POINTS.filter((point) => point.c1 !== null);

/** The reference also lists contacts below the horizon, which `localCircumstances` omits. */
function getGeometricTimeMs(point: ReferencePoint, phase: Phase): number {
  const model = createShadowModel(point.event, point);
  const max = findMaximum(model);
  const penumbra = findContacts(model, max, 'penumbra');
  const umbra = findContacts(model, max, 'umbra');
  const states = {
    c1: penumbra?.ingress,
    c2: umbra?.ingress,
    max,
    c3: umbra?.egress,
    c4: penumbra?.egress,
  };
  return toEpochMs(model, states[phase]!.t);
}

function listTimeErrorsS(phases: Phase[]): number[] {
  return OVERLAPPING_POINTS.flatMap((point) =>
    phases
      .filter((phase) => point[phase] !== null)
      .map((phase) => Math.abs(getGeometricTimeMs(point, phase) - point[phase]!) / 1000),
  ).sort((first, second) => first - second);
}

describe('against circumstances.csv', () => {
  test('the status of all 804 points matches', () => {
    const statuses = REFERENCE_POINTS.map((point) => localCircumstances(point.event, point).status);
    expect(statuses).toHaveLength(804);
    expect(statuses).toEqual(REFERENCE_POINTS.map((point) => point.status));
  });

  test('the median contact error is within 0.05 s', () => {
    const errors = listTimeErrorsS(ALL_PHASES);
    expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.05);
  });

  test('the worst contact error is within 2 s', () => {
    expect(Math.max(...listTimeErrorsS(ALL_PHASES))).toBeLessThan(2);
  });

  test('the worst C2 and C3 error is within 0.75 s', () => {
    expect(Math.max(...listTimeErrorsS(['c2', 'c3']))).toBeLessThan(0.75);
  });

  test.each([
    ['magnitude', 0.0001],
    ['obscuration', 0.0002],
    ['sunAltMaxDeg', 0.05],
    ['sunAzMaxDeg', 0.05],
  ] as const)('%s is within %f', (field, tolerance) => {
    const errors = OVERLAPPING_POINTS.map((point) =>
      Math.abs(localCircumstances(point.event, point)[field] - point[field]!),
    );
    expect(Math.max(...errors)).toBeLessThan(tolerance);
  });

  test.each(['sunrise', 'sunset'] as const)('%s during the eclipse is within 10 s', (id) => {
    const errors = OVERLAPPING_POINTS.filter(
      (point) => point[id] !== null && point[id] > point.c1! && point[id] < point.c4!,
    ).map((point) => {
      const { milestones } = localCircumstances(point.event, point);
      return Math.abs(milestones.find((milestone) => milestone.id === id)!.timeMs - point[id]!);
    });
    expect(errors.length).toBeGreaterThan(40);
    expect(Math.max(...errors)).toBeLessThan(10_000);
  });

  test('the distance to the edge is within 0.5 km', () => {
    const errors = REFERENCE_POINTS.filter((point) => point.edgeKm !== null).map((point) =>
      Math.abs((getEdgeDistanceKm(point.event, point) ?? Infinity) - point.edgeKm!),
    );
    expect(errors).toHaveLength(192);
    expect(Math.max(...errors)).toBeLessThan(0.5);
  });

  test('central points are within 0.5 km of the central line', () => {
    const distances = REFERENCE_POINTS.filter((point) => point.kind === 'central').map(
      (point) => findCentralLine(point.event, point)!.distanceKm,
    );
    expect(distances).toHaveLength(32);
    expect(Math.max(...distances)).toBeLessThan(0.5);
  });
});

describe.each(REFERENCE_TOWNS)('$town on $event', (town) => {
  const circumstances = localCircumstances(town.event, town);

  test('has the reference status', () => {
    expect(circumstances.status).toBe(town.status);
  });

  test('has the reference contacts within 0.5 s', () => {
    const expected = ALL_PHASES.map(
      (phase): unknown => town[phase] && expect.closeTo(town[phase], -3),
    );
    expect(ALL_PHASES.map((phase) => circumstances[phase])).toEqual(expected);
  });

  test('has the reference visible coverage', () => {
    expect(circumstances.visibleObscuration * 100).toBeCloseTo(town.mostCoveredPct ?? 0, 1);
  });
});

describe.each(REFERENCE_TOWNS.filter((town) => town.status !== 'none'))('sky at $town', (town) => {
  test.each([
    ['c1', 'biteC1Deg'],
    ['c4', 'biteC4Deg'],
  ] as const)('the position angle at %s is within 0.5°', (phase, angleField) => {
    const { moonX, moonY } = getSkyGeometry(town.event, town, town[phase]!);
    const angleDeg = (Math.atan2(moonX, -moonY) * 180) / Math.PI;
    expect(Math.abs(normalizeSignedAngle(angleDeg - town[angleField]!))).toBeLessThan(0.5);
  });
});
