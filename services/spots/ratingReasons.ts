import { getCloudHistory } from '../climate/cloudHistory';
import { joinDetails, NO_VALUE, type Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import { getSkyline } from '../skyline/skyline';
import { getLongestDurationS, getRating } from './rating';
import {
  AMPLE_CLEARANCE_DEG,
  BEST_CLOUD_LIMIT_PCT,
  isClearanceUnknown,
  SAFE_MARGIN_KM,
  type FactorId,
  type Rating,
} from './rule';

/** A factor that scores at least this is not worth naming as a trade-off. */
const NEGLIGIBLE_TRADE_OFF_SCORE = 0.9;
/** Above this elevation, daytime cloud tends to exceed the mean over all hours. */
const MOUNTAIN_ELEVATION_M = 1200;

interface FactorDescription {
  value: string;
  detail: string;
  /** The length of the factor's bar: 1 or more is ideal. */
  fraction: number;
}

function formatClearance({ formatDegrees }: Formatter, clearanceDeg: number): string {
  return formatDegrees(clearanceDeg, clearanceDeg < AMPLE_CLEARANCE_DEG ? 1 : 0);
}

function describeDuration(formatter: Formatter, observation: Observation): FactorDescription {
  const { t, formatDuration, formatPercent } = formatter;
  const durationS = observation.circumstances.durationS ?? 0;
  const longestDurationS = getLongestDurationS(observation.eventId);
  const fraction = durationS / longestDurationS;
  return {
    value: formatDuration(durationS),
    detail: t('rating.detail.duration', {
      share: formatPercent(Math.floor(100 * fraction)),
      longest: formatDuration(longestDurationS),
    }),
    fraction,
  };
}

function describeCloud(formatter: Formatter, observation: Observation): FactorDescription {
  const { t, formatPercent, formatEventDate, formatPlaceName } = formatter;
  const { eventId, place } = observation;
  const { cloudPct } = getRating(observation).factors;
  if (cloudPct === null)
    return { value: NO_VALUE, detail: t('rating.detail.noCloud'), fraction: 0 };

  const sourceTown = getCloudHistory(place)?.sourceTown;
  const values = { cloud: formatPercent(cloudPct), month: formatEventDate(eventId, 'month') };
  const average = sourceTown
    ? t('rating.detail.borrowedCloud', { ...values, town: formatPlaceName(sourceTown) })
    : t('rating.detail.cloud', values);
  return {
    value: formatPercent(100 - cloudPct),
    detail: joinDetails(
      average,
      place.elevationM >= MOUNTAIN_ELEVATION_M && t('rating.detail.mountainCloud'),
    ),
    fraction: 1 - cloudPct / 100,
  };
}

function describeClearance(formatter: Formatter, observation: Observation): FactorDescription {
  const { t, formatDegrees } = formatter;
  const altitude = formatDegrees(observation.circumstances.sunAltMaxDeg);
  const skyline = getSkyline(observation);
  if (skyline) {
    const { verdict, clearanceDeg } = skyline;
    const level = clearanceDeg >= AMPLE_CLEARANCE_DEG ? 'ample' : verdict;
    return {
      value: formatClearance(formatter, clearanceDeg),
      detail: t(`rating.detail.clearance.${level}`),
      fraction: clearanceDeg / AMPLE_CLEARANCE_DEG,
    };
  }
  return isClearanceUnknown(getRating(observation).factors)
    ? { value: NO_VALUE, detail: t('rating.detail.noSkyline', { altitude }), fraction: 0 }
    : { value: altitude, detail: t('rating.detail.highSun'), fraction: 1 };
}

function describeMargin(
  { t, formatDistance }: Formatter,
  observation: Observation,
): FactorDescription {
  const { marginKm } = getRating(observation).factors;
  return {
    value: formatDistance(marginKm),
    detail: t(marginKm >= SAFE_MARGIN_KM ? 'rating.detail.safeMargin' : 'rating.detail.thinMargin'),
    fraction: marginKm / SAFE_MARGIN_KM,
  };
}

const FACTOR_DESCRIBERS = {
  duration: describeDuration,
  cloud: describeCloud,
  clearance: describeClearance,
  margin: describeMargin,
};

export const FACTOR_IDS = Object.keys(FACTOR_DESCRIBERS) as FactorId[];

export function describeFactor(
  formatter: Formatter,
  observation: Observation,
  factorId: FactorId,
): FactorDescription {
  return FACTOR_DESCRIBERS[factorId](formatter, observation);
}

function getVerdictKey({ badge, factors }: Rating) {
  if (badge === null) return 'lowScore';
  return (factors.cloudPct ?? 0) >= BEST_CLOUD_LIMIT_PCT ? 'cloudyGreat' : badge;
}

function getTradeOff({ factorScores }: Rating): FactorId | 'none' {
  const weakestId = FACTOR_IDS.reduce((weakest, id) =>
    factorScores[id] < factorScores[weakest] ? id : weakest,
  );
  return factorScores[weakestId] < NEGLIGIBLE_TRADE_OFF_SCORE ? weakestId : 'none';
}

/** What rules out a badge, or else the verdict followed by the place's main trade-off. */
export function formatRatingReason(formatter: Formatter, observation: Observation): string {
  const { t, formatDuration, formatPercent, formatDistance } = formatter;
  const rating = getRating(observation);
  if (rating.exclusion) return t(`rating.verdict.${rating.exclusion}`);

  const { durationS, cloudPct, clearanceDeg, marginKm } = rating.factors;
  const tradeOff = t(`rating.tradeOff.${getTradeOff(rating)}`, {
    duration: formatDuration(durationS ?? 0),
    longest: formatDuration(getLongestDurationS(observation.eventId)),
    cloud: formatPercent(cloudPct ?? 0),
    clearance: formatClearance(formatter, clearanceDeg ?? 0),
    margin: formatDistance(marginKm),
  });
  return `${t(`rating.verdict.${getVerdictKey(rating)}`)} ${tradeOff}`;
}
