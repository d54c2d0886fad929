import { MS_PER_SECOND } from '../../constants/units';
import {
  getCountdown,
  splitRemainingTime,
  type Circumstances,
  type Milestone,
} from '../../services/eclipse';
import { padTwoDigits } from '../../services/i18n/timeFormats';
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

/** "4:39" or "1:04:15" until `targetMs`, as the systems' own timers. Re-renders every second. */
export function useTimerText(targetMs: number): string {
  const { days, hours, minutes, seconds } = useRemainingTime(targetMs);
  const totalHours = 24 * days + hours;
  const leadingUnits = totalHours > 0 ? `${totalHours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingUnits}:${padTwoDigits(seconds)}`;
}
