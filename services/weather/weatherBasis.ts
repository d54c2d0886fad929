import type { EventId } from '../../constants/eclipses';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../constants/units';
import { joinDetails, type Formatter } from '../i18n/formatter';
import type { CloudOutlook } from './cloudOutlook';

/** What a set of cloud figures is based on. */
interface WeatherBasis {
  /** The fetch time of the oldest forecast, or null when no figure is a forecast. */
  fetchedAtMs: number | null;
  hasHistory: boolean;
  isSample: boolean;
}

export function getWeatherBasis(outlooks: CloudOutlook[]): WeatherBasis {
  const forecasts = outlooks.flatMap((outlook) =>
    outlook.basis === 'forecast' ? [outlook.forecast] : [],
  );
  return {
    fetchedAtMs:
      forecasts.length > 0 ? Math.min(...forecasts.map(({ fetchedAtMs }) => fetchedAtMs)) : null,
    hasHistory: outlooks.some(({ basis }) => basis === 'history'),
    isSample: forecasts.some(({ isSample }) => isSample),
  };
}

function formatAge({ t }: Formatter, ageMs: number): string {
  if (ageMs < 0) return t('weather.age.unknown');
  if (ageMs < MS_PER_MINUTE) return t('weather.age.now');
  if (ageMs < MS_PER_HOUR) {
    return t('weather.age.minutes', { minutes: Math.floor(ageMs / MS_PER_MINUTE) });
  }
  if (ageMs < MS_PER_DAY) return t('weather.age.hours', { hours: Math.floor(ageMs / MS_PER_HOUR) });
  return t('weather.age.days', { count: Math.floor(ageMs / MS_PER_DAY) });
}

/** `ageMs` is null when no figure is a forecast, and negative after the clock was set back. */
export function formatWeatherBasis(
  formatter: Formatter,
  eventId: EventId,
  { ageMs, hasHistory }: { ageMs: number | null; hasHistory: boolean },
): string {
  const { t, formatEventDate } = formatter;
  const month = formatEventDate(eventId, 'month');
  if (ageMs === null) {
    return hasHistory ? t('weather.basis.history', { month }) : t('weather.basis.unknown');
  }
  return joinDetails(
    t('weather.basis.forecast', { age: formatAge(formatter, ageMs) }),
    hasHistory && t('weather.basis.mixed', { month }),
  );
}
