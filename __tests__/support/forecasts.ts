import type { Forecast, ForecastHour } from '../../database/forecast';

/** Parses a UTC time of day, "HH:MM", on 2 August 2027. */
export function parseEclipseDayTime(time: string): number {
  return Date.parse(`2027-08-02T${time}Z`);
}

/** One hour for each of `cloudTotalsPct`, from 06:00 UTC. Tarifa's maximum is at 08:47 UTC. */
export function createForecast(
  cloudTotalsPct: (number | null)[],
  hourOverrides: Partial<ForecastHour> = {},
): Forecast {
  return {
    hours: cloudTotalsPct.map((cloudTotalPct, index) => ({
      timeMs: Date.UTC(2027, 7, 2, 6 + index),
      cloudTotalPct,
      cloudLowPct: cloudTotalPct,
      cloudMidPct: 0,
      cloudHighPct: 0,
      precipPct: 0,
      visibilityM: 20_000,
      temperatureC: 25,
      ...hourOverrides,
    })),
    modelCloudPct: null,
    isSample: false,
    fetchedAtMs: parseEclipseDayTime('00:00'),
  };
}
