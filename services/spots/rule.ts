/** The rule behind every viewing quality and badge. docs/recommendations.md explains its values. */
import { clamp } from '../math/clamp';
import { MARGINAL_CLEARANCE_DEG } from '../skyline/skyline';

export const MAX_QUALITY = 5;
/** A place this far inside the path has the full margin score. */
export const SAFE_MARGIN_KM = 15;
/** A Sun this far above the skyline has the full clearance score. */
export const AMPLE_CLEARANCE_DEG = 6;

const CLEAR_CLOUD_PCT = 10;
const OVERCAST_CLOUD_PCT = 90;
/** A Sun this high amply clears every bundled skyline, so it needs no terrain data. */
const HIGH_SUN_ALTITUDE_DEG = 30;

const MIN_GREAT_SCORE = 3;
const MIN_BEST_SCORE = 3.5;
export const BEST_CLOUD_LIMIT_PCT = 35;
/** A Best Spot scores within this of the top town of its country. */
const MAX_BEST_SCORE_GAP = 0.25;

export interface Factors {
  /** Null where the eclipse is not total. */
  durationS: number | null;
  /** Mean cloud cover in the event's month, or null when it is unknown. */
  cloudPct: number | null;
  sunAltitudeDeg: number;
  /** The Sun's height above the skyline, or null without terrain data. */
  clearanceDeg: number | null;
  /** Distance inside the path's edge. */
  marginKm: number;
  isAtEdge: boolean;
}

export interface Benchmarks {
  longestDurationS: number;
  /** Null at sea and in a country with no town in the path. */
  countryTopScore: number | null;
}

export type FactorId = 'duration' | 'cloud' | 'clearance' | 'margin';
export type Recommendation = 'best' | 'great';
type Exclusion = 'notTotal' | 'atEdge' | 'sunHidden' | 'unknownCloud' | 'unknownSkyline';

export interface Rating {
  /** Viewing quality from 1 to 5, unrounded. */
  score: number;
  quality: number;
  badge: Recommendation | null;
  /** What rules out a badge whatever the score. */
  exclusion: Exclusion | null;
  factors: Factors;
  /** Each from 0 to 1. */
  factorScores: Record<FactorId, number>;
}

/** Maps `worst`..`best` linearly to 0..1. */
function normalizeValue(value: number, worst: number, best: number): number {
  return clamp((value - worst) / (best - worst), 0, 1);
}

export function isClearanceUnknown({ clearanceDeg, sunAltitudeDeg }: Factors): boolean {
  return clearanceDeg === null && sunAltitudeDeg < HIGH_SUN_ALTITUDE_DEG;
}

function findExclusion(factors: Factors): Exclusion | null {
  const { durationS, cloudPct, clearanceDeg, isAtEdge } = factors;
  if (isAtEdge) return 'atEdge';
  if (durationS === null) return 'notTotal';
  if (clearanceDeg !== null && clearanceDeg <= 0) return 'sunHidden';
  if (cloudPct === null) return 'unknownCloud';
  return isClearanceUnknown(factors) ? 'unknownSkyline' : null;
}

/**
 * Rates a place. The four factor scores are multiplied, so no strength makes up for a factor that
 * spoils the eclipse. Square roots give the first seconds, degrees and kilometres the most weight.
 * Unknown cloud counts as overcast, and an unknown clearance as marginal.
 */
export function rateFactors(factors: Factors, benchmarks: Benchmarks): Rating {
  const cloudPct = factors.cloudPct ?? OVERCAST_CLOUD_PCT;
  const clearanceDeg =
    factors.clearanceDeg ??
    (isClearanceUnknown(factors) ? MARGINAL_CLEARANCE_DEG : AMPLE_CLEARANCE_DEG);
  const duration = Math.sqrt(
    normalizeValue(factors.durationS ?? 0, 0, benchmarks.longestDurationS),
  );
  const cloud = normalizeValue(cloudPct, OVERCAST_CLOUD_PCT, CLEAR_CLOUD_PCT);
  const clearance = Math.sqrt(normalizeValue(clearanceDeg, 0, AMPLE_CLEARANCE_DEG));
  const margin = Math.sqrt(normalizeValue(factors.marginKm, 0, SAFE_MARGIN_KM));
  const score = 1 + (MAX_QUALITY - 1) * duration * cloud * clearance * margin;

  const exclusion = findExclusion(factors);
  const isRecommended = exclusion === null && score >= MIN_GREAT_SCORE;
  const isBest =
    score >= MIN_BEST_SCORE &&
    score >= (benchmarks.countryTopScore ?? Infinity) - MAX_BEST_SCORE_GAP &&
    cloudPct < BEST_CLOUD_LIMIT_PCT;
  const tier = isBest ? 'best' : 'great';
  return {
    score,
    quality: Math.round(score),
    badge: isRecommended ? tier : null,
    exclusion,
    factors,
    factorScores: { duration, cloud, clearance, margin },
  };
}
