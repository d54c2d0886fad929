import { MIN_SURE_WINDOW_S, UMBRA_MARGIN_KM, type EventId } from '../../constants/eclipses';
import { EARTH_EQUATORIAL_RADIUS_KM, MS_PER_SECOND } from '../../constants/units';
import { findContacts, findMaximum, type ContactPair } from './contacts';
import { getMagnitude, getObscuration } from './coverage';
import {
  findHorizonCrossings,
  getSunAltitudeDeg,
  getSunAzimuthDeg,
  isSunUp,
  type HorizonCrossings,
} from './horizon';
import type { Observer } from './observer';
import { createShadowModel, toEpochMs, type ShadowModel, type ShadowState } from './shadow';
import type { Circumstances, Milestone, MilestoneId, TimeWindow } from './types';

const UMBRA_MARGIN = UMBRA_MARGIN_KM / EARTH_EQUATORIAL_RADIUS_KM;

function createMilestone(model: ShadowModel, id: MilestoneId, state: ShadowState): Milestone {
  const isVisible = id === 'sunrise' || id === 'sunset' || isSunUp(model, state);
  return { id, timeMs: toEpochMs(model, state.t), isVisible };
}

/** Returns C2 and C3 when the Sun is up for part of that interval. */
function findVisibleTotality(
  model: ShadowModel,
  maximum: ShadowState,
  radiusOffset: number,
): ContactPair | null {
  const umbra = findContacts(model, maximum, 'umbra', radiusOffset);
  return umbra && (isSunUp(model, umbra.ingress) || isSunUp(model, umbra.egress)) ? umbra : null;
}

function findSureWindow(model: ShadowModel, maximum: ShadowState): TimeWindow | null {
  const contacts = findContacts(model, maximum, 'umbra', -UMBRA_MARGIN);
  if (!contacts) return null;
  const startMs = toEpochMs(model, contacts.ingress.t);
  const endMs = toEpochMs(model, contacts.egress.t);
  return endMs - startMs >= MIN_SURE_WINDOW_S * MS_PER_SECOND ? { startMs, endMs } : null;
}

/** Finds the deepest moment with the Sun up, or null when the Sun is down throughout. */
function findVisiblePeak(
  model: ShadowModel,
  maximum: ShadowState,
  { sunrise, sunset }: HorizonCrossings,
): { id: MilestoneId; state: ShadowState } | null {
  if (isSunUp(model, maximum)) return { id: 'max', state: maximum };
  if (sunset && (!sunrise || getMagnitude(sunset) > getMagnitude(sunrise))) {
    return { id: 'sunset', state: sunset };
  }
  return sunrise && { id: 'sunrise', state: sunrise };
}

function listMilestones(
  model: ShadowModel,
  maximum: ShadowState,
  penumbra: ContactPair,
  umbra: ContactPair | null,
  { sunrise, sunset }: HorizonCrossings,
): Milestone[] {
  const milestones = [createMilestone(model, 'c1', penumbra.ingress)];
  if (umbra) milestones.push(createMilestone(model, 'c2', umbra.ingress));
  milestones.push(createMilestone(model, 'max', maximum));
  if (umbra) milestones.push(createMilestone(model, 'c3', umbra.egress));
  milestones.push(createMilestone(model, 'c4', penumbra.egress));
  if (sunrise) milestones.push(createMilestone(model, 'sunrise', sunrise));
  if (sunset) milestones.push(createMilestone(model, 'sunset', sunset));
  return milestones.sort((first, second) => first.timeMs - second.timeMs);
}

/**
 * Computes what `observer` sees of an eclipse.
 *
 * @throws RangeError when `eventId` is unknown or a field of `observer` is out of range.
 */
export function localCircumstances(eventId: EventId, observer: Observer): Circumstances {
  const model = createShadowModel(eventId, observer);
  const maximum = findMaximum(model);
  const notVisible: Circumstances = {
    locationKey: `${observer.lat},${observer.lon},${observer.elevationM}`,
    eventId,
    status: 'none',
    c1: null,
    c2: null,
    max: null,
    c3: null,
    c4: null,
    durationS: null,
    magnitude: getMagnitude(maximum),
    obscuration: getObscuration(maximum),
    sunAltMaxDeg: getSunAltitudeDeg(model, maximum),
    sunAzMaxDeg: getSunAzimuthDeg(model, maximum),
    isSunUpAtMax: isSunUp(model, maximum),
    visibleObscuration: 0,
    visiblePeak: null,
    sureWindow: null,
    isAtEdge: false,
    milestones: [],
  };

  const penumbra = findContacts(model, maximum, 'penumbra');
  if (!penumbra) return notVisible;
  const crossings = findHorizonCrossings(model, penumbra);
  const peak = findVisiblePeak(model, maximum, crossings);
  if (!peak) return notVisible;

  const umbra = findVisibleTotality(model, maximum, 0);
  const partial: Circumstances = {
    ...notVisible,
    status: 'partial',
    c1: toEpochMs(model, penumbra.ingress.t),
    max: toEpochMs(model, maximum.t),
    c4: toEpochMs(model, penumbra.egress.t),
    visibleObscuration: getObscuration(peak.state),
    visiblePeak: createMilestone(model, peak.id, peak.state),
    isAtEdge: !umbra && findVisibleTotality(model, maximum, UMBRA_MARGIN) !== null,
    milestones: listMilestones(model, maximum, penumbra, umbra, crossings),
  };
  if (!umbra) return partial;

  const c2 = toEpochMs(model, umbra.ingress.t);
  const c3 = toEpochMs(model, umbra.egress.t);
  const sureWindow = findSureWindow(model, maximum);
  return {
    ...partial,
    status: 'total',
    c2,
    c3,
    durationS: (c3 - c2) / MS_PER_SECOND,
    sureWindow,
    isAtEdge: sureWindow === null,
  };
}
