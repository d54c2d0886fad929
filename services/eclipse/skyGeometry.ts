import type { EventId } from '../../constants/eclipses';
import { getMoonToSunRatio, getObscuration, getSunRadius } from './coverage';
import { getSunAltitudeDeg, getSunAzimuthDeg } from './horizon';
import type { Observer } from './observer';
import { createShadowModel, getAxisDistance, getShadowState, toElementHours } from './shadow';

/** The Sun and Moon as an upright observer sees them. Lengths are in solar radii. */
export interface SkyGeometry {
  /** The Moon's centre relative to the Sun's, in screen axes: x to the right, y down. */
  moonX: number;
  moonY: number;
  moonRadius: number;
  obscuration: number;
  isSunCovered: boolean;
  sunAltDeg: number;
  sunAzDeg: number;
}

/** The elements are valid for about three hours around the event, so `timeMs` must be too. */
export function getSkyGeometry(eventId: EventId, observer: Observer, timeMs: number): SkyGeometry {
  const model = createShadowModel(eventId, observer);
  const state = getShadowState(model, toElementHours(model, timeMs));
  const parallacticAngle = Math.atan2(
    model.cosLat * state.sinH,
    model.sinLat * state.cosD - model.cosLat * state.sinD * state.cosH,
  );
  const sinQ = Math.sin(parallacticAngle);
  const cosQ = Math.cos(parallacticAngle);
  const sunRadius = getSunRadius(state);
  return {
    moonX: (state.v * sinQ - state.u * cosQ) / sunRadius,
    moonY: -(state.u * sinQ + state.v * cosQ) / sunRadius,
    moonRadius: getMoonToSunRatio(state),
    obscuration: getObscuration(state),
    isSunCovered: getAxisDistance(state) < state.umbraRadius,
    sunAltDeg: getSunAltitudeDeg(model, state),
    sunAzDeg: getSunAzimuthDeg(model, state),
  };
}
