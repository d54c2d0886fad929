import { MS_PER_SECOND } from '../../constants/units';
import {
  getCountdown,
  splitRemainingTime,
  type Circumstances,
  type Milestone,
} from '../../services/eclipse';
import { useClockValue } from '../root/useClockValue';

/** Re-renders only when the countdown moves to another target or ends. */
export function useCountdownTarget(
  circumstances: Circumstances,
): Milestone | 'notVisible' | 'passed' {
  return useClockValue((nowMs) => {
    const countdown = getCountdown(circumstances, nowMs);
    return countdown.kind === 'counting' ? countdown.target : countdown.kind;
  });
}

/** Re-renders every second, so call it in the component that draws the digits. */
export function useRemainingTime(targetMs: number) {
  const remainingS = useClockValue((nowMs) =>
    Math.max(0, Math.floor((targetMs - nowMs) / MS_PER_SECOND)),
  );
  return splitRemainingTime(remainingS * MS_PER_SECOND);
}
