import besselianElements from './besselianElements.json';

/**
 * Besselian elements from "Eclipse Predictions by Fred Espenak, NASA's GSFC", with deltaT from
 * IERS. Polynomials are in hours of TT from `t0`, with coefficients in ascending power.
 */
interface BesselianElements {
  t0: number;
  x: number[];
  y: number[];
  /** Declination of the shadow axis, in degrees. */
  d: number[];
  l1: number[];
  l2: number[];
  /** Ephemeris hour angle of the shadow axis, in degrees. */
  mu: number[];
  tanF1: number;
  tanF2: number;
  /** TT − UT1, in seconds. */
  deltaT: number;
  /** TT − UTC, in seconds. */
  ttMinusUtc: number;
}

/** The UTC date of an eclipse, as YYYY-MM-DD. */
export type EventId = keyof typeof besselianElements;

export const BESSELIAN_ELEMENTS: Record<EventId, BesselianElements> = besselianElements;

/** All events in chronological order. */
export const EVENT_IDS = Object.keys(besselianElements).sort() as [EventId, ...EventId[]];

export type Phase = 'c1' | 'c2' | 'max' | 'c3' | 'c4';

/** Geometric altitude of the Sun's centre at sunrise and sunset. */
export const HORIZON_ALTITUDE_DEG = -0.833;

/** Below this altitude the displayed value rounds to 0°. */
export const AT_HORIZON_ALTITUDE_DEG = 0.5;

export const LOW_SUN_ALTITUDE_DEG = 10;

/** Umbral radius uncertainty in the fundamental plane: lunar valleys and the solar radius. */
export const UMBRA_MARGIN_KM = 3;

/** A total location with a shorter sure window is classified as at the edge. */
export const MIN_SURE_WINDOW_S = 20;
