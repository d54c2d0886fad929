import { NO_VALUE, type Formatter } from '../i18n/formatter';

const METRES_PER_KM = 1000;

/** Formats forecast values, each of which may be unknown. */
export function createWeatherFormats({ formatPercent, formatNumber, formatDistance }: Formatter) {
  return {
    formatOptionalPercent: (percent: number | null) =>
      percent === null ? NO_VALUE : formatPercent(percent),
    formatTemperature: (temperatureC: number | null) =>
      temperatureC === null ? NO_VALUE : `${formatNumber(temperatureC)}\u00A0°C`,
    formatVisibility: (visibilityM: number | null) =>
      visibilityM === null ? NO_VALUE : formatDistance(visibilityM / METRES_PER_KM),
  };
}
