/** Decides what the widget is about at a given time, from the rules that Home uses. */
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { EventId } from '../../constants/eclipses';
import {
  getCountdown,
  getDefaultEventId,
  getEventEndMs,
  getFinalDayStartMs,
  getNextEventId,
  hasFinalDayStarted,
  type Circumstances,
  type Milestone,
} from '../eclipse';
import type { Countdown } from '../eclipse/countdown';
import type { Observation } from '../places/observation';

/** Each event as seen from its selected place. */
export type Observations = Record<EventId, Observation>;

export interface EventState {
  observation: Observation;
  countdown: Countdown;
}

export interface WidgetState extends EventState {
  /** The next visible milestone. Before the final day the countdown can target a later one. */
  upcomingMilestone: Milestone | null;
  /** The following event, once this one has passed. */
  next: EventState | null;
}

/** Skips the maximum during totality, which is too short for the system to deliver two entries. */
function getWidgetCountdown(circumstances: Circumstances, nowMs: number): Countdown {
  const countdown = getCountdown(circumstances, nowMs);
  const isCountingToMaximum = countdown.kind === 'counting' && countdown.target.id === 'max';
  return circumstances.status === 'total' && isCountingToMaximum
    ? getCountdown(circumstances, circumstances.max)
    : countdown;
}

function getEventState(observation: Observation, nowMs: number): EventState {
  return { observation, countdown: getWidgetCountdown(observation.circumstances, nowMs) };
}

function getUpcomingMilestone({ circumstances }: Observation, nowMs: number): Milestone | null {
  if (circumstances.status === 'none') return null;
  const countdown = getWidgetCountdown(
    circumstances,
    Math.max(nowMs, getFinalDayStartMs(circumstances)),
  );
  return countdown.kind === 'counting' ? countdown.target : null;
}

/** A later event takes over on its final day, even when a past event is still selected. */
export function getWidgetState(
  observations: Observations,
  eventOverride: EventId | null,
  nowMs: number,
): WidgetState {
  const selectedEventId = eventOverride ?? getDefaultEventId(nowMs);
  const observation =
    Object.values(observations).findLast(
      (candidate) =>
        candidate.eventId > selectedEventId && hasFinalDayStarted(candidate.circumstances, nowMs),
    ) ?? observations[selectedEventId];
  const state = getEventState(observation, nowMs);
  const nextEventId =
    state.countdown.kind === 'passed' ? getNextEventId(observation.eventId, nowMs) : null;
  return {
    ...state,
    upcomingMilestone: getUpcomingMilestone(observation, nowMs),
    next: nextEventId && getEventState(observations[nextEventId], nowMs),
  };
}

/** Every time at which `getWidgetState` can change, as ascending integers. */
export function listStateChangeTimes(observations: Observations): number[] {
  return Object.values(observations)
    .flatMap(({ eventId, circumstances }) => [
      // The default event changes at the device's local midnight.
      addDays(parseISO(eventId), 1).getTime(),
      getEventEndMs(eventId),
      ...(circumstances.status === 'none' ? [] : [getFinalDayStartMs(circumstances)]),
      ...circumstances.milestones.map(({ timeMs }) => timeMs),
    ])
    .map(Math.ceil)
    .sort((first, second) => first - second);
}
