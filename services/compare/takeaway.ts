import type { Formatter } from '../i18n/formatter';
import type { Observation } from '../places/observation';
import type { ComparisonRow } from './comparisonRows';

/** Unrounded viewing qualities closer than this are reported as a tie. */
const TIE_SCORE_TOLERANCE = 0.05;
/** A forecast this many percentage points clearer outweighs a higher rating. */
const DECISIVE_FORECAST_GAP_PCT = 30;

interface Takeaway {
  title: string;
  reason: string;
  /** Null when no single place is ahead. */
  recommended: Observation | null;
}

function hasSureTotality({ observation: { circumstances }, rating }: ComparisonRow): boolean {
  return circumstances.sureWindow !== null && rating.exclusion !== 'sunHidden';
}

/** The first row that is decisively clearer than `topRow`, with none decisively clearer than it. */
function findClearerForecast(topRow: ComparisonRow, eligibleRows: ComparisonRow[]) {
  const topCloudPct = topRow.values.forecastCloudPct;
  if (topCloudPct === null) return undefined;
  const candidates = eligibleRows
    .map((row) => ({ row, topCloudPct, cloudPct: row.values.forecastCloudPct ?? Infinity }))
    .filter(({ cloudPct }) => topCloudPct - cloudPct >= DECISIVE_FORECAST_GAP_PCT);
  const minCloudPct = Math.min(...candidates.map(({ cloudPct }) => cloudPct));
  return candidates.find(({ cloudPct }) => cloudPct - minCloudPct < DECISIVE_FORECAST_GAP_PCT);
}

function getReasonKey({ bestMetrics }: ComparisonRow) {
  const isClearest = bestMetrics.includes('clearSkyPct');
  if (bestMetrics.includes('durationS')) return isClearest ? 'longestAndClearest' : 'longest';
  return isClearest ? 'clearest' : 'balanced';
}

/** Says which place to choose and why. `rows` must be in descending order of rating. */
export function createTakeaway(formatter: Formatter, rows: ComparisonRow[]): Takeaway {
  const { t, formatPlaceName, formatPercent } = formatter;
  const formatName = (row: ComparisonRow) => formatPlaceName(row.observation.place);
  const eligibleRows = rows.filter(hasSureTotality);
  const [topRow, secondRow] = eligibleRows;
  if (!topRow) {
    return { title: t('compare.none.title'), reason: t('compare.none.reason'), recommended: null };
  }

  const clearer = findClearerForecast(topRow, eligibleRows);
  if (clearer) {
    return {
      title: t('compare.clearer.title', { name: formatName(clearer.row) }),
      reason: t('compare.clearer.reason', {
        cloud: formatPercent(clearer.cloudPct),
        topName: formatName(topRow),
        topCloud: formatPercent(clearer.topCloudPct),
      }),
      recommended: clearer.row.observation,
    };
  }
  if (secondRow && topRow.rating.score - secondRow.rating.score < TIE_SCORE_TOLERANCE) {
    return {
      title: t('compare.level.title', { first: formatName(topRow), second: formatName(secondRow) }),
      reason: t('compare.level.reason'),
      recommended: null,
    };
  }
  return {
    title: t('compare.ahead.title', { name: formatName(topRow) }),
    reason: t(`compare.ahead.${secondRow ? getReasonKey(topRow) : 'onlyTotal'}`),
    recommended: topRow.observation,
  };
}
