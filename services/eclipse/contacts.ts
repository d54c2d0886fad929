/** Root finding for the maximum and the contacts. The horizon is ignored here. */
import { getAxisDistance, getShadowState, type ShadowModel, type ShadowState } from './shadow';

const MAX_ITERATIONS = 30;
/** 3.6 ms. */
const TOLERANCE_H = 1e-6;
/** Bounds the Newton step far outside the penumbra, where `curvature` approaches zero. */
const MIN_CURVATURE = 0.05;

export interface ContactPair {
  ingress: ShadowState;
  egress: ShadowState;
}

type Cone = 'penumbra' | 'umbra';

/** Minimises the angular separation, m / (L1 + L2), by Newton's method. */
export function findMaximum(model: ShadowModel): ShadowState {
  let state = getShadowState(model, 0);
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const { u, v } = state;
    const sunDiameter = state.penumbraRadius - state.umbraRadius;
    const slope =
      u * state.uRate + v * state.vRate - ((u * u + v * v) * 2 * state.radiusRate) / sunDiameter;
    const step = -slope / Math.max(state.curvature, MIN_CURVATURE);
    if (Math.abs(step) < TOLERANCE_H) break;
    state = getShadowState(model, state.t + step);
  }
  return state;
}

function getConeRadius(state: ShadowState, cone: Cone): number {
  return cone === 'penumbra' ? state.penumbraRadius : state.umbraRadius;
}

/**
 * Solves m² = radius² on one side of the maximum. Each step takes the root of the local quadratic,
 * which stays stable for grazing contacts, where the first derivative vanishes.
 */
function findContact(
  model: ShadowModel,
  maximum: ShadowState,
  cone: Cone,
  radiusOffset: number,
  side: -1 | 1,
): ShadowState {
  let state = maximum;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const { u, v, curvature } = state;
    const radius = getConeRadius(state, cone) + radiusOffset;
    const radiusRate = cone === 'penumbra' ? state.radiusRate : -state.radiusRate;
    const residual = u * u + v * v - radius * radius;
    const slope = u * state.uRate + v * state.vRate - radius * radiusRate;
    const discriminant = Math.max(0, slope * slope - curvature * residual);
    const step = (side * Math.sqrt(discriminant) - slope) / curvature;
    if (Math.abs(step) < TOLERANCE_H) break;
    state = getShadowState(model, state.t + step);
  }
  return state;
}

/**
 * Returns the states at which the observer enters and leaves `cone`, or null when it misses them.
 * `radiusOffset`, in Earth radii, is added to the cone's radius.
 */
export function findContacts(
  model: ShadowModel,
  maximum: ShadowState,
  cone: Cone,
  radiusOffset = 0,
): ContactPair | null {
  if (getAxisDistance(maximum) >= getConeRadius(maximum, cone) + radiusOffset) return null;
  return {
    ingress: findContact(model, maximum, cone, radiusOffset, -1),
    egress: findContact(model, maximum, cone, radiusOffset, 1),
  };
}
