import { GLASSES_ON_HOLD_MS } from '../../constants/eclipseDay';
import { EVENT_IDS, type EventId } from '../../constants/eclipses';
import type { Place } from '../../database/place';
import { getEventEndMs, type Circumstances } from '../eclipse';
import { getObservation, type Observation } from '../places/observation';
import { getSelectedPlace } from '../plans/selection';
import { getGlassesState, type GlassesState } from './glasses';
import { getExcessLagMs, getFixStatus, type FixStatus, type Position } from './position';

export interface LiveState {
  /** Today's event, at the device's position if `fixStatus` is trusted, else at the selected place. */
  observation: Observation;
  fixStatus: FixStatus;
  glasses: GlassesState;
  /** How much earlier glasses go on because the device clock is slow. */
  excessLagMs: number;
  /** True from C1 to C4. */
  isInProgress: boolean;
}

/** The event whose UTC day contains `nowMs`. */
function findTodaysEventId(nowMs: number): EventId | undefined {
  return EVENT_IDS.find((id) => Date.parse(id) <= nowMs && nowMs < getEventEndMs(id));
}

function isEclipseInProgress({ c1, c4 }: Circumstances, nowMs: number): boolean {
  return c1 !== null && c1 <= nowMs && nowMs <= c4;
}

/** Null except on the day of an eclipse. The selected event is deliberately not an input. */
export function getLiveState(
  selections: ReadonlyMap<string, Place>,
  position: Position | null,
  nowMs: number,
): LiveState | null {
  const eventId = findTodaysEventId(nowMs);
  if (!eventId) return null;
  const fixStatus = getFixStatus(position, nowMs);
  const isConfirmed = fixStatus === 'trusted';
  const place = isConfirmed ? position?.place : getSelectedPlace(selections, eventId);
  if (!place) return null;

  const observation = getObservation(eventId, place);
  const excessLagMs = getExcessLagMs(position, nowMs);
  return {
    observation,
    fixStatus,
    glasses: getGlassesState(observation.circumstances, isConfirmed, nowMs, excessLagMs),
    excessLagMs,
    isInProgress: isEclipseInProgress(observation.circumstances, nowMs),
  };
}

/** Returns a filter for successive states that blocks `off` for GLASSES_ON_HOLD_MS after it ends. */
export function createGlassesOnHold() {
  let wasOff = false;
  let hold: { sinceMs: number; glasses: GlassesState } | null = null;
  return function holdGlassesOn(live: LiveState | null, nowMs: number): LiveState | null {
    if (live?.glasses !== 'off') {
      if (wasOff) hold = { sinceMs: nowMs, glasses: live?.glasses ?? 'unconfirmed' };
      wasOff = false;
      return live;
    }
    if (hold && Math.abs(nowMs - hold.sinceMs) < GLASSES_ON_HOLD_MS) {
      return { ...live, glasses: hold.glasses };
    }
    wasOff = true;
    return live;
  };
}
