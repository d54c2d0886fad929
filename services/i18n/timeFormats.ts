import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { pt } from 'date-fns/locale/pt';
import { ro } from 'date-fns/locale/ro';
import type { TFunction } from 'i18next';

import type { EventId } from '../../constants/eclipses';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import type { LocaleSettings } from '../../database/settings';

const DATE_LOCALES = { en: enGB, es, pt, ro };

/** date-fns patterns. The space before AM or PM is non-breaking. */
const TIME_PATTERNS = {
  '24': { hour: 'HH:mm', minute: 'HH:mm', second: 'HH:mm:ss' },
  '12': { hour: 'h\u00A0a', minute: 'h:mm\u00A0a', second: 'h:mm:ss\u00A0a' },
};

type TimePrecision = 'hour' | 'minute' | 'second';
type DateStyle = 'short' | 'long' | 'weekday' | 'month' | 'monthInitial';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeFormats({ language, timeFormat }: LocaleSettings, t: TFunction) {
  /** Rounds to the second first, so that a time agrees with itself at every precision. */
  function formatAtOffset(timeMs: number, utcOffsetMin: number, pattern: string): string {
    const roundedMs = Math.round(timeMs / MS_PER_SECOND) * MS_PER_SECOND;
    // The zone 'Z' bypasses Intl, and with it the device's zone rules.
    return formatInTimeZone(roundedMs + utcOffsetMin * MS_PER_MINUTE, 'Z', pattern, {
      locale: DATE_LOCALES[language],
    });
  }

  function formatDate(timeMs: number, utcOffsetMin: number, style: DateStyle): string {
    return formatAtOffset(timeMs, utcOffsetMin, t(`format.datePattern.${style}`));
  }

  return {
    formatDate,
    formatEventDate: (eventId: EventId, style: DateStyle) =>
      formatDate(Date.parse(eventId), 0, style),
    formatTime: (timeMs: number, utcOffsetMin: number, precision: TimePrecision = 'minute') =>
      formatAtOffset(timeMs, utcOffsetMin, TIME_PATTERNS[timeFormat][precision]),
    /** "4m 39s", with a non-breaking space. */
    formatDuration: (durationS: number): string => {
      const minutes = Math.floor(Math.round(durationS) / 60);
      const seconds = Math.round(durationS) % 60;
      return minutes === 0
        ? t('format.seconds', { seconds })
        : t('format.minutesSeconds', { minutes, seconds: padTwoDigits(seconds) });
    },
    /** "UTC+2", "UTC−2:30" */
    formatUtcOffset: (utcOffsetMin: number): string => {
      const hours = Math.floor(Math.abs(utcOffsetMin) / 60);
      const minutes = Math.abs(utcOffsetMin) % 60;
      const sign = utcOffsetMin < 0 ? '−' : '+';
      return minutes === 0 ? `UTC${sign}${hours}` : `UTC${sign}${hours}:${padTwoDigits(minutes)}`;
    },
  };
}
