import * as fc from 'fast-check';

import type { EventId } from '../../../constants/eclipses';
import { findCentralLine, getEdgeDistanceKm, localCircumstances } from '../../../services/eclipse';
import {
  createUniformArbitrary,
  eventIdArbitrary,
  observerArbitrary,
} from '../../support/arbitraries';
import { getReferenceTown } from '../../support/reference';

function getTownCircumstances(name: string) {
  const town = getReferenceTown(name);
  return localCircumstances(town.event, town);
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

describe('over the whole globe', () => {
  test('every number is finite', () => {
    fc.assert(
      fc.property(eventIdArbitrary, observerArbitrary, (eventId, observer) => {
        const numbers = listNumbers([
          localCircumstances(eventId, observer),
          findCentralLine(eventId, observer),
          getEdgeDistanceKm(eventId, observer),
        ]);
        expect(numbers.every(Number.isFinite)).toBe(true);
      }),
      { numRuns: 3000 },
    );
  });

  test('contacts are in order', () => {
    fc.assert(
      fc.property(eventIdArbitrary, observerArbitrary, (eventId, observer) => {
        const { c1, c2, max, c3, c4 } = localCircumstances(eventId, observer);
        const times = listNumbers([c1, c2, max, c3, c4]);
        expect(times).toEqual([...times].sort((first, second) => first - second));
      }),
      { numRuns: 3000 },
    );
  });
});

describe('invalid input', () => {
  test.each([
    [{ lat: 90.1, lon: 0, elevationM: 0 }, /lat .* -90\.\.90, received 90.1/],
    [{ lat: 0, lon: -181, elevationM: 0 }, /lon .* -180\.\.180, received -181/],
    [{ lat: NaN, lon: 0, elevationM: 0 }, /lat .* received NaN/],
    [{ lat: 0, lon: 0, elevationM: Infinity }, /elevationM .* received Infinity/],
  ])('rejects observer %j', (observer, message) => {
    expect(() => localCircumstances('2027-08-02', observer)).toThrow(message);
  });

  test('rejects an unknown eventId', () => {
    const observer = getReferenceTown('Luxor');
    expect(() => localCircumstances('2024-04-08' as EventId, observer)).toThrow(/eventId/);
  });
});

describe('the horizon', () => {
  test('Tunis in 2026 sees first contact and sunset only', () => {
    const visible = getTownCircumstances('Tunis').milestones.filter(({ isVisible }) => isVisible);
    expect(visible.map(({ id }) => id)).toEqual(['c1', 'sunset']);
  });

  test('Tunis in 2026 peaks at sunset', () => {
    expect(getTownCircumstances('Tunis').visiblePeak?.id).toBe('sunset');
  });

  test('Tunis in 2026 lies beyond the end of the path', () => {
    expect(getEdgeDistanceKm('2026-08-12', getReferenceTown('Tunis'))).toBeNull();
  });
});

describe('the sure window', () => {
  test.each(['Bilbao', 'Almeria'])('%s is at the edge and has none', (name) => {
    expect(getTownCircumstances(name)).toMatchObject({ isAtEdge: true, sureWindow: null });
  });

  test.each(['Luxor', 'Malaga', 'Palma', 'Sevilla', 'Tunis'])('%s is not at the edge', (name) => {
    expect(getTownCircumstances(name).isAtEdge).toBe(false);
  });

  test('lies strictly inside C2..C3', () => {
    fc.assert(
      fc.property(createUniformArbitrary(34.4, 37), (lat) => {
        const { c2, c3, sureWindow } = localCircumstances('2027-08-02', {
          lat,
          lon: -5,
          elevationM: 0,
        });
        fc.pre(sureWindow !== null);
        expect(sureWindow.startMs).toBeGreaterThan(c2);
        expect(sureWindow.endMs).toBeLessThan(c3);
      }),
    );
  });

  test('the central line is south of Almería', () => {
    const { bearingDeg } = findCentralLine('2027-08-02', getReferenceTown('Almeria'))!;
    expect(Math.abs(bearingDeg - 180)).toBeLessThan(10);
  });
});
