/** The Sun relative to the observer's horizon. Altitudes are geometric, of the Sun's centre. */
import { HORIZON_ALTITUDE_DEG } from '../../constants/eclipses';
import { RAD_PER_DEG } from '../../constants/units';
import { normalizeBearing } from '../geo/sphere';
import { clamp } from '../math/clamp';
import type { ContactPair } from './contacts';
import { getShadowState, type ShadowModel, type ShadowState } from './shadow';
import type { VisibleCircumstances } from './types';

const SIN_HORIZON_ALTITUDE = Math.sin(HORIZON_ALTITUDE_DEG * RAD_PER_DEG);
const SIN_ALTITUDE_TOLERANCE = 1e-7;
const MAX_ITERATIONS = 60;

export interface HorizonCrossings {
  sunrise: ShadowState | null;
  sunset: ShadowState | null;
}

function getSinAltitude(model: ShadowModel, state: ShadowState): number {
  return model.sinLat * state.sinD + model.cosLat * state.cosD * state.cosH;
}

export function isSunUp(model: ShadowModel, state: ShadowState): boolean {
  return getSinAltitude(model, state) > SIN_HORIZON_ALTITUDE;
}

export function getSunAltitudeDeg(model: ShadowModel, state: ShadowState): number {
  return Math.asin(clamp(getSinAltitude(model, state), -1, 1)) / RAD_PER_DEG;
}

/** Clockwise from true north. */
export function getSunAzimuthDeg(model: ShadowModel, state: ShadowState): number {
  const east = -state.cosD * state.sinH;
  const north = model.cosLat * state.sinD - model.sinLat * state.cosD * state.cosH;
  return normalizeBearing(Math.atan2(east, north) / RAD_PER_DEG);
}

/** Regula falsi between a state with the Sun up and a state with the Sun down. */
function findCrossing(model: ShadowModel, sunUp: ShadowState, sunDown: ShadowState): ShadowState {
  let above = sunUp;
  let below = sunDown;
  let estimate = sunUp;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const sinAbove = getSinAltitude(model, above);
    const fraction = (sinAbove - SIN_HORIZON_ALTITUDE) / (sinAbove - getSinAltitude(model, below));
    estimate = getShadowState(model, above.t + fraction * (below.t - above.t));
    const residual = getSinAltitude(model, estimate) - SIN_HORIZON_ALTITUDE;
    if (Math.abs(residual) < SIN_ALTITUDE_TOLERANCE) break;
    if (residual > 0) above = estimate;
    else below = estimate;
  }
  return estimate;
}

/** Splits an interval at the Sun's meridian transit, so that altitude is monotonic in each part. */
function splitAtTransit(model: ShadowModel, interval: ContactPair): ContactPair[] {
  const { ingress, egress } = interval;
  if (ingress.sinH * egress.sinH >= 0) return [interval];
  const hoursToTransit = Math.asin(Math.abs(ingress.sinH)) / model.elements.mu.k1;
  const transit = getShadowState(model, ingress.t + hoursToTransit);
  return [
    { ingress, egress: transit },
    { ingress: transit, egress },
  ];
}

/** Finds sunrise and sunset within `interval`. Near polar midnight both can occur. */
export function findHorizonCrossings(model: ShadowModel, interval: ContactPair): HorizonCrossings {
  const crossings: HorizonCrossings = { sunrise: null, sunset: null };
  for (const { ingress, egress } of splitAtTransit(model, interval)) {
    const isUpAtStart = isSunUp(model, ingress);
    if (isUpAtStart === isSunUp(model, egress)) continue;
    if (isUpAtStart) crossings.sunset = findCrossing(model, ingress, egress);
    else crossings.sunrise = findCrossing(model, egress, ingress);
  }
  return crossings;
}

/** False before C1, and not valid after C4. */
export function isSunUpAt({ milestones }: VisibleCircumstances, timeMs: number): boolean {
  const latest = milestones.findLast((milestone) => milestone.timeMs <= timeMs);
  return latest !== undefined && latest.isVisible && latest.id !== 'sunset';
}
