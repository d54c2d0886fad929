import { M_PER_KM } from '../../constants/units';
import { COUNTRY_NAMES } from '../../database/bundled/countries';
import type { Place } from '../../database/place';
import type { LocaleSettings } from '../../database/settings';
import type { Circumstances } from '../eclipse';
import type { Coordinates } from '../geo/sphere';
import { getI18n } from './i18n';
import { createNumberFormats } from './numberFormats';
import { createTimeFormats } from './timeFormats';

/** Shown in place of a value that does not apply or is unknown. */
export const NO_VALUE = '—';

/** Joins the non-empty parts of a one-line summary. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Builds every user-visible value. Screens, notifications and the widget share it. */
export function createFormatter(settings: LocaleSettings) {
  const { language } = settings;
  const { t } = getI18n(language);
  const times = createTimeFormats(settings, t);
  const numbers = createNumberFormats(language, t);

  function formatCoordinates({ lat, lon }: Coordinates): string {
    const latitude = `${numbers.formatDegrees(Math.abs(lat), 3)}\u00A0${numbers.formatCompassPoint(lat < 0 ? 180 : 0)}`;
    const longitude = `${numbers.formatDegrees(Math.abs(lon), 3)}\u00A0${numbers.formatCompassPoint(lon < 0 ? 270 : 90)}`;
    return `${latitude} ${longitude}`;
  }

  function formatPlaceName(place: Place): string {
    switch (place.label.kind) {
      case 'town':
        return place.label.names[language];
      case 'nearTown':
        return t('format.nearTown', { town: place.label.names[language] });
      case 'text':
        return place.label.text;
      case 'coordinates':
        return formatCoordinates(place);
    }
  }

  /** "4m 39s", "98% covered" or "56% at sunset". Null when the eclipse is not visible. */
  function formatExtent(circumstances: Circumstances): string | null {
    if (circumstances.status === 'none') return null;
    if (circumstances.status === 'total') return times.formatDuration(circumstances.durationS);
    const { id } = circumstances.visiblePeak;
    const coverage = numbers.formatCoverage(circumstances.visibleObscuration);
    return t(`eclipse.coverage.${id === 'sunrise' || id === 'sunset' ? id : 'max'}`, { coverage });
  }

  return {
    t,
    language,
    ...times,
    ...numbers,
    formatCoordinates,
    formatPlaceName,
    formatExtent,
    formatCountry: (countryCode: string | null): string =>
      countryCode === null
        ? t('format.atSea')
        : (COUNTRY_NAMES[countryCode]?.[language] ?? countryCode),
    /** The altitude at maximum. A Sun that is up never reads as negative. */
    formatSunAltitude: ({ sunAltMaxDeg, isSunUpAtMax }: Circumstances): string =>
      numbers.formatDegrees(isSunUpAtMax ? Math.max(0, sunAltMaxDeg) : sunAltMaxDeg),
    formatOptionalPercent: (percent: number | null): string =>
      percent === null ? NO_VALUE : numbers.formatPercent(percent),
    formatTemperature: (temperatureC: number | null): string =>
      temperatureC === null ? NO_VALUE : `${numbers.formatNumber(temperatureC)}\u00A0°C`,
    formatVisibility: (visibilityM: number | null): string =>
      visibilityM === null ? NO_VALUE : numbers.formatDistance(visibilityM / M_PER_KM),
    /** "99 km south" */
    formatDisplacement: (distanceKm: number, bearingDeg: number): string =>
      t('format.displacement', {
        distance: numbers.formatDistance(distanceKm),
        direction: numbers.formatDirection(bearingDeg),
      }),
    /** "Total · 4m 39s", "Partial · 98% covered" or "Not visible". */
    formatVerdict: (circumstances: Circumstances) =>
      joinDetails(t(`eclipse.status.${circumstances.status}`), formatExtent(circumstances)),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
