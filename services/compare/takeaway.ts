import type { Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import type { ComparisonRow } from './comparisonRows';

/** Unrounded viewing qualities closer than this are reported as level. */
const LEVEL_SCORE_GAP = 0.05;
/** A forecast this many percentage points clearer outweighs a higher rating. */
const DECISIVE_FORECAST_GAP_PCT = 30;

interface Takeaway {
  title: string;
  reason: string;
  /** Null when no single place is ahead. */
  winner: Observation | null;
}

function hasSureTotality({ observation: { circumstances }, rating }: ComparisonRow): boolean {
  return circumstances.sureWindow !== null && rating.exclusion !== 'sunHidden';
}

/** The first contender that is decisively clearer than `leader` and not so beaten by another. */
function findClearerForecast(leader: ComparisonRow, contenders: ComparisonRow[]) {
  const leaderCloudPct = leader.values.forecastCloudPct;
  if (leaderCloudPct === null) return undefined;
  const candidates = contenders
    .map((row) => ({ row, leaderCloudPct, cloudPct: row.values.forecastCloudPct ?? Infinity }))
    .filter(({ cloudPct }) => leaderCloudPct - cloudPct >= DECISIVE_FORECAST_GAP_PCT);
  const minCloudPct = Math.min(...candidates.map(({ cloudPct }) => cloudPct));
  return candidates.find(({ cloudPct }) => cloudPct - minCloudPct < DECISIVE_FORECAST_GAP_PCT);
}

function getStrength({ bestMetrics }: ComparisonRow) {
  const isClearest = bestMetrics.includes('clearSkyPct');
  if (bestMetrics.includes('durationS')) return isClearest ? 'longestAndClearest' : 'longest';
  return isClearest ? 'clearest' : 'balanced';
}

/** Says which place to choose and why. `rows` must be in descending order of rating. */
export function createTakeaway(formatter: Formatter, rows: ComparisonRow[]): Takeaway {
  const { t, formatPlaceName, formatPercent } = formatter;
  const formatName = (row: ComparisonRow) => formatPlaceName(row.observation.place);
  const contenders = rows.filter(hasSureTotality);
  const [leader, runnerUp] = contenders;
  if (!leader) {
    return { title: t('compare.none.title'), reason: t('compare.none.reason'), winner: null };
  }

  const clearer = findClearerForecast(leader, contenders);
  if (clearer) {
    return {
      title: t('compare.clearer.title', { name: formatName(clearer.row) }),
      reason: t('compare.clearer.reason', {
        cloud: formatPercent(clearer.cloudPct),
        leader: formatName(leader),
        leaderCloud: formatPercent(clearer.leaderCloudPct),
      }),
      winner: clearer.row.observation,
    };
  }
  if (runnerUp && leader.rating.score - runnerUp.rating.score < LEVEL_SCORE_GAP) {
    return {
      title: t('compare.level.title', { first: formatName(leader), second: formatName(runnerUp) }),
      reason: t('compare.level.reason'),
      winner: null,
    };
  }
  return {
    title: t('compare.ahead.title', { name: formatName(leader) }),
    reason: t(`compare.ahead.${runnerUp ? getStrength(leader) : 'onlyTotal'}`),
    winner: leader.observation,
  };
}
