import { MS_PER_HOUR } from '../../constants/units';
import type { ForecastHour } from '../../database/forecast';
import { getMean } from '../math/getMean';

/** Mean total cloud of the hours within one hour of `maxMs`. Null when any of them is unknown. */
export function getMeanCloudPct(hours: ForecastHour[], maxMs: number): number | null {
  const values = hours
    .filter(({ timeMs }) => Math.abs(timeMs - maxMs) <= MS_PER_HOUR)
    .map(({ cloudTotalPct }) => cloudTotalPct);
  if (values.length === 0 || !values.every((value) => value !== null)) return null;
  return Math.round(getMean(values));
}

/** Interpolates linearly between the hours on each side of `timeMs`. Null when either is unknown. */
export function interpolateHours(
  hours: ForecastHour[],
  timeMs: number,
  selectValue: (hour: ForecastHour, index: number) => number | null,
): number | null {
  const position = (timeMs - hours[0]!.timeMs) / MS_PER_HOUR;
  if (position < 0 || position > hours.length - 1) return null;
  const readValue = (index: number) => selectValue(hours[index]!, index);
  const before = readValue(Math.floor(position));
  const after = readValue(Math.ceil(position));
  return before === null || after === null ? null : before + (after - before) * (position % 1);
}
