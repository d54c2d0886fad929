/**
 * The Moon's shadow relative to one observer, in the fundamental plane. Symbols follow Bessel's
 * method. Lengths are in equatorial Earth radii, angles in radians and `t` in hours of TT from t0.
 */
import type { EventId } from '../../constants/eclipses';
import {
  EARTH_EQUATORIAL_RADIUS_KM,
  EARTH_FLATTENING,
  M_PER_KM,
  MS_PER_HOUR,
  RAD_PER_DEG,
} from '../../constants/units';
import { getElements, type PreparedElements } from './elements';
import { assertValidObserver, type Observer } from './observer';

const AXIS_RATIO_SQUARED = (1 - EARTH_FLATTENING) ** 2;

/** The time-independent terms for one event and one observer. */
export interface ShadowModel {
  elements: PreparedElements;
  lonRad: number;
  sinLat: number;
  cosLat: number;
  /** Geocentric ρ·sin φ′ and ρ·cos φ′. */
  rhoSin: number;
  rhoCos: number;
}

export interface ShadowState {
  t: number;
  /** Offset of the shadow axis from the observer: `u` east, `v` north. */
  u: number;
  v: number;
  uRate: number;
  vRate: number;
  /** Half the second time derivative of u² + v². */
  curvature: number;
  /** L1, the penumbral radius at the observer. */
  penumbraRadius: number;
  /** −L2, the umbral radius at the observer: positive for a total eclipse. */
  umbraRadius: number;
  /** Time derivative of L1. That of L2 is equal to within 0.5%. */
  radiusRate: number;
  sinD: number;
  cosD: number;
  sinH: number;
  cosH: number;
}

export function createShadowModel(eventId: EventId, observer: Observer): ShadowModel {
  assertValidObserver(observer);
  const sinLat = Math.sin(observer.lat * RAD_PER_DEG);
  const cosLat = Math.cos(observer.lat * RAD_PER_DEG);
  const normalRadius = 1 / Math.sqrt(cosLat * cosLat + AXIS_RATIO_SQUARED * sinLat * sinLat);
  const height = observer.elevationM / M_PER_KM / EARTH_EQUATORIAL_RADIUS_KM;
  return {
    elements: getElements(eventId),
    lonRad: observer.lon * RAD_PER_DEG,
    sinLat,
    cosLat,
    rhoSin: (AXIS_RATIO_SQUARED * normalRadius + height) * sinLat,
    rhoCos: (normalRadius + height) * cosLat,
  };
}

/** Polynomials are expanded inline because this is the hot path and Hermes has no JIT. */
export function getShadowState(model: ShadowModel, t: number): ShadowState {
  const { rhoSin, rhoCos } = model;
  const { x, y, d, l1, l2, mu, tanF1, tanF2 } = model.elements;
  const declination = d.k0 + t * (d.k1 + t * d.k2);
  const hourAngle = mu.k0 + t * (mu.k1 + t * mu.k2) + model.lonRad;
  const sinD = Math.sin(declination);
  const cosD = Math.cos(declination);
  const sinH = Math.sin(hourAngle);
  const cosH = Math.cos(hourAngle);

  const rhoCosH = rhoCos * cosH;
  const xi = rhoCos * sinH;
  const eta = rhoSin * cosD - rhoCosH * sinD;
  const zeta = rhoSin * sinD + rhoCosH * cosD;
  const muXi = mu.k1 * xi;
  const xiRate = mu.k1 * rhoCosH;
  const etaRate = muXi * sinD - d.k1 * zeta;
  const zetaRate = d.k1 * eta - muXi * cosD;

  const u = x.k0 + t * (x.k1 + t * (x.k2 + t * x.k3)) - xi;
  const v = y.k0 + t * (y.k1 + t * (y.k2 + t * y.k3)) - eta;
  const uRate = x.k1 + t * (2 * x.k2 + 3 * t * x.k3) - xiRate;
  const vRate = y.k1 + t * (2 * y.k2 + 3 * t * y.k3) - etaRate;
  return {
    t,
    u,
    v,
    uRate,
    vRate,
    curvature: uRate * uRate + vRate * vRate + mu.k1 * (u * muXi - v * xiRate * sinD),
    penumbraRadius: l1.k0 + t * (l1.k1 + t * l1.k2) - zeta * tanF1,
    umbraRadius: zeta * tanF2 - (l2.k0 + t * (l2.k1 + t * l2.k2)),
    radiusRate: l1.k1 + 2 * t * l1.k2 - zetaRate * tanF1,
    sinD,
    cosD,
    sinH,
    cosH,
  };
}

/** m, the observer's distance from the shadow axis. */
export function getAxisDistance({ u, v }: ShadowState): number {
  return Math.sqrt(u * u + v * v);
}

export function toEpochMs(model: ShadowModel, t: number): number {
  return model.elements.epochMs + t * MS_PER_HOUR;
}

export function toElementHours(model: ShadowModel, timeMs: number): number {
  return (timeMs - model.elements.epochMs) / MS_PER_HOUR;
}
