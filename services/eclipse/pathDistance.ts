import type { EventId } from '../../constants/eclipses';
import { RAD_PER_DEG } from '../../constants/units';
import { getDestination, normalizeBearing } from '../geo/sphere';
import { findMaximum } from './contacts';
import { isSunUp } from './horizon';
import type { Observer } from './observer';
import { createShadowModel, getAxisDistance } from './shadow';

const GRADIENT_STEP_KM = 0.5;
const TOLERANCE_KM = 0.5;
const MAX_ITERATIONS = 20;
const MAX_DISTANCE_KM = 5000;

/** A location relative to the shadow's track at its own maximum. Lengths are in Earth radii. */
interface TrackOffset {
  /** Distance from the shadow axis, positive to the left of its direction of travel. */
  crossTrack: number;
  umbraRadius: number;
  isSunUp: boolean;
}

export interface PathVector {
  distanceKm: number;
  bearingDeg: number;
}

export function getTrackOffset(eventId: EventId, observer: Observer): TrackOffset {
  const model = createShadowModel(eventId, observer);
  const maximum = findMaximum(model);
  const side = maximum.u * maximum.vRate - maximum.v * maximum.uRate >= 0 ? 1 : -1;
  return {
    crossTrack: side * getAxisDistance(maximum),
    umbraRadius: maximum.umbraRadius,
    isSunUp: isSunUp(model, maximum),
  };
}

function toPathVector(eastKm: number, northKm: number): PathVector {
  return {
    distanceKm: Math.hypot(eastKm, northKm),
    bearingDeg: normalizeBearing(Math.atan2(eastKm, northKm) / RAD_PER_DEG),
  };
}

/**
 * Finds the nearest point of the curve crossTrack = `radiusFraction` × umbraRadius, by repeated
 * linearisation in an azimuthal equidistant plane centred on `observer`.
 */
function findNearestOnCurve(
  eventId: EventId,
  observer: Observer,
  radiusFraction: number,
): PathVector | null {
  function sampleCurve(eastKm: number, northKm: number) {
    const { bearingDeg, distanceKm } = toPathVector(eastKm, northKm);
    const { lat, lon } = getDestination(observer, bearingDeg, distanceKm);
    const offset = getTrackOffset(eventId, { lat, lon, elevationM: observer.elevationM });
    return {
      residual: offset.crossTrack - radiusFraction * offset.umbraRadius,
      isSunUp: offset.isSunUp,
    };
  }

  let eastKm = 0;
  let northKm = 0;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const sample = sampleCurve(eastKm, northKm);
    const eastSample = sampleCurve(eastKm + GRADIENT_STEP_KM, northKm);
    const northSample = sampleCurve(eastKm, northKm + GRADIENT_STEP_KM);
    const eastSlope = (eastSample.residual - sample.residual) / GRADIENT_STEP_KM;
    const northSlope = (northSample.residual - sample.residual) / GRADIENT_STEP_KM;
    const scale =
      (eastSlope * eastKm + northSlope * northKm - sample.residual) /
      (eastSlope * eastSlope + northSlope * northSlope);
    const stepKm = Math.hypot(scale * eastSlope - eastKm, scale * northSlope - northKm);
    eastKm = scale * eastSlope;
    northKm = scale * northSlope;
    if (!Number.isFinite(stepKm) || Math.hypot(eastKm, northKm) > MAX_DISTANCE_KM) return null;
    if (stepKm < TOLERANCE_KM) return sample.isSunUp ? toPathVector(eastKm, northKm) : null;
  }
  return null;
}

/** Null when `observer` lies beyond an end of the path or over 5,000 km from it. */
export function findCentralLine(eventId: EventId, observer: Observer): PathVector | null {
  return findNearestOnCurve(eventId, observer, 0);
}

/**
 * Distance to the nearer of the path's northern and southern limits, positive inside the path.
 * Null when `observer` lies beyond an end of the path or over 5,000 km from it.
 */
export function getEdgeDistanceKm(eventId: EventId, observer: Observer): number | null {
  const { crossTrack, umbraRadius } = getTrackOffset(eventId, observer);
  const limit = findNearestOnCurve(eventId, observer, crossTrack >= 0 ? 1 : -1);
  if (!limit) return null;
  return Math.abs(crossTrack) < umbraRadius ? limit.distanceKm : -limit.distanceKm;
}
