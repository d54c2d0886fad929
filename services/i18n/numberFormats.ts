import type { TFunction } from 'i18next';

import { LOCALE_TAGS, type Language } from '../../constants/languages';
import { M_PER_KM } from '../../constants/units';
import { normalizeBearing } from '../geo/sphere';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

const MAX_PARTIAL_COVERAGE_PCT = 99.9;
const DECIMAL_COVERAGE_THRESHOLD_PCT = 99;
const DECIMAL_DISTANCE_THRESHOLD_KM = 10;

function getCompassPoint(bearingDeg: number) {
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45) % COMPASS_POINTS.length]!;
}

export function createNumberFormats(language: Language, t: TFunction) {
  const numberFormat = new Intl.NumberFormat(LOCALE_TAGS[language], { maximumFractionDigits: 5 });

  function formatNumber(value: number, maxDecimals = 0): string {
    const magnitude = Number(Math.abs(value).toFixed(maxDecimals));
    return `${value < 0 && magnitude > 0 ? '−' : ''}${numberFormat.format(magnitude)}`;
  }

  function formatDistance(distanceKm: number): string {
    return `${formatNumber(distanceKm, distanceKm < DECIMAL_DISTANCE_THRESHOLD_KM ? 1 : 0)}\u00A0km`;
  }

  /** "SW" */
  function formatCompassPoint(bearingDeg: number): string {
    return t(`format.compassShort.${getCompassPoint(bearingDeg)}`);
  }

  return {
    formatNumber,
    formatCompassPoint,
    formatPercent: (percent: number) => `${formatNumber(percent)}%`,
    formatDegrees: (angleDeg: number, maxDecimals = 0) => `${formatNumber(angleDeg, maxDecimals)}°`,
    /** Coverage of a partial phase, rounded down so that it never reads as total. */
    formatCoverage: (obscuration: number): string => {
      const percent = Math.min(MAX_PARTIAL_COVERAGE_PCT, Math.floor(obscuration * 1000) / 10);
      const displayed =
        percent >= DECIMAL_COVERAGE_THRESHOLD_PCT || percent < 1 ? percent : Math.floor(percent);
      return `${formatNumber(displayed, 1)}%`;
    },
    formatDistance,
    /** "70 m" or "1.4 km" */
    formatLength: (lengthM: number) =>
      lengthM < M_PER_KM ? `${formatNumber(lengthM)}\u00A0m` : formatDistance(lengthM / M_PER_KM),
    /** "south-west" */
    formatDirection: (bearingDeg: number): string =>
      t(`format.compass.${getCompassPoint(bearingDeg)}`),
    /** "95° E" */
    formatAzimuth: (azimuthDeg: number) =>
      `${normalizeBearing(Math.round(azimuthDeg))}°\u00A0${formatCompassPoint(azimuthDeg)}`,
  };
}
