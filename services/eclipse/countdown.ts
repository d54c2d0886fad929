/** The countdown rule shared by Home, Sky and the widget. */
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import { getEventEndMs } from './events';
import type { Circumstances, Milestone, VisibleCircumstances } from './types';

export type Countdown =
  { kind: 'counting'; target: Milestone } | { kind: 'notVisible' } | { kind: 'passed' };

interface RemainingTime {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** The time from which the countdown follows each visible milestone: 24 hours before C1. */
export function getFinalDayStartMs(circumstances: VisibleCircumstances): number {
  return circumstances.c1 - MS_PER_DAY;
}

export function hasFinalDayStarted(circumstances: Circumstances, nowMs: number): boolean {
  return circumstances.status !== 'none' && nowMs >= getFinalDayStartMs(circumstances);
}

/** The start of visible totality, or the visible maximum at a partial location. */
function getMainMilestone({ c2, milestones, visiblePeak }: VisibleCircumstances): Milestone {
  const totalityStart = milestones.find(
    (milestone) => c2 !== null && milestone.isVisible && milestone.timeMs >= c2,
  );
  return totalityStart ?? visiblePeak;
}

export function getCountdown(circumstances: Circumstances, nowMs: number): Countdown {
  if (circumstances.status === 'none') {
    return { kind: nowMs < getEventEndMs(circumstances.eventId) ? 'notVisible' : 'passed' };
  }
  const target =
    nowMs < getFinalDayStartMs(circumstances)
      ? getMainMilestone(circumstances)
      : circumstances.milestones.find(({ isVisible, timeMs }) => isVisible && timeMs > nowMs);
  return target ? { kind: 'counting', target } : { kind: 'passed' };
}

/** Splits a duration into whole units, rounded down. A day is 24 hours. */
export function splitRemainingTime(remainingMs: number): RemainingTime {
  const clampedMs = Math.max(0, remainingMs);
  return {
    days: Math.floor(clampedMs / MS_PER_DAY),
    hours: Math.floor((clampedMs % MS_PER_DAY) / MS_PER_HOUR),
    minutes: Math.floor((clampedMs % MS_PER_HOUR) / MS_PER_MINUTE),
    seconds: Math.floor((clampedMs % MS_PER_MINUTE) / MS_PER_SECOND),
  };
}
