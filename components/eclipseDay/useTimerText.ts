import { padTwoDigits } from '../../services/i18n/timeFormats';
import { useRemainingTime } from '../eclipse/useCountdown';

/** "4:39" or "1:04:15" until `targetMs`, which must be under a day away. Re-renders every second. */
export function useTimerText(targetMs: number): string {
  const { hours, minutes, seconds } = useRemainingTime(targetMs);
  const leadingUnits = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingUnits}:${padTwoDigits(seconds)}`;
}
