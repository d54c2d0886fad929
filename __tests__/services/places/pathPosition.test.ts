import { getObservation } from '../../../services/places/observation';
import { getPathPosition } from '../../../services/places/pathPosition';
import { createPointPlace } from '../../../services/places/pointPlace';
import { findTown } from '../../support/places';

/** The path at 08:48 UT, from "Eclipse Predictions by Fred Espenak, NASA's GSFC". */
const NASA_PATH = {
  center: { lat: 35.71833, lon: -5.01 },
  northernLimit: { lat: 36.78, lon: -5.32 },
  widthKm: 237,
  durationS: 293.8,
};

function getPositionAt(point: { lat: number; lon: number }) {
  const place = createPointPlace({ ...point, elevationM: 0 });
  return getPathPosition(getObservation('2027-08-02', place))!;
}

test('the central line is half the width of the path from the edge', () => {
  const { edgeDistanceKm } = getPositionAt(NASA_PATH.center);
  expect(Math.abs(edgeDistanceKm - NASA_PATH.widthKm / 2)).toBeLessThan(2);
});

test('there is nothing to gain on the central line', () => {
  expect(getPositionAt(NASA_PATH.center).gainS).toBe(0);
});

test('the limit is one half-width from the central line', () => {
  expect(getPositionAt(NASA_PATH.northernLimit).offset).toBeCloseTo(1, 1);
});

test('the central duration is found from the limit', () => {
  const { centralDurationS } = getPositionAt(NASA_PATH.northernLimit);
  expect(Math.abs(centralDurationS - NASA_PATH.durationS)).toBeLessThan(2);
});

test('a place that the umbra reaches after sunset has no position', () => {
  expect(getPathPosition(getObservation('2026-08-12', findTown('Tunis')))).toBeNull();
});
