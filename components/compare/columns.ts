import type { EventId } from '../../constants/eclipses';
import type { ComparisonRow, Metric } from '../../services/compare/comparisonRows';
import { joinDetails, NO_VALUE, type Formatter } from '../../services/i18n/formatter';
import { getLongestDurationS } from '../../services/spots/rating';

const ZENITH_DEG = 90;

interface Cell {
  value: string;
  detail?: string | null;
  /** The length of the cell's bar, from 0 to 1. */
  fraction?: number;
  isBest?: boolean;
}

export interface TableColumn {
  id: string;
  label: string;
  createCell: (row: ComparisonRow) => Cell;
}

function createMetricCell(
  { values, bestMetrics }: ComparisonRow,
  metric: Metric,
  formatValue: (value: number) => string,
  fullScale?: number,
): Cell {
  const value = values[metric];
  if (value === null) return { value: NO_VALUE };
  return {
    value: formatValue(value),
    fraction: fullScale === undefined ? undefined : value / fullScale,
    isBest: bestMetrics.includes(metric),
  };
}

/** What a planner weighs months ahead. */
export function createPlanningColumns(formatter: Formatter, eventId: EventId): TableColumn[] {
  const { t, formatDuration, formatDegrees, formatPercent, formatExtent } = formatter;
  return [
    {
      id: 'duration',
      label: t('eclipse.totality'),
      createCell(row) {
        const { circumstances } = row.observation;
        return circumstances.status === 'total'
          ? createMetricCell(row, 'durationS', formatDuration, getLongestDurationS(eventId))
          : { value: NO_VALUE, detail: formatExtent(circumstances) ?? t('eclipse.status.none') };
      },
    },
    {
      id: 'altitude',
      label: t('eclipse.sunAltitude'),
      createCell: (row) =>
        row.observation.circumstances.isSunUpAtMax
          ? createMetricCell(row, 'altitudeDeg', formatDegrees, ZENITH_DEG)
          : { value: NO_VALUE, detail: t('eclipse.belowHorizon') },
    },
    {
      id: 'clear-sky',
      label: t('compare.column.clearSky', { month: formatter.formatEventDate(eventId, 'month') }),
      createCell: (row) => createMetricCell(row, 'clearSkyPct', formatPercent, 100),
    },
  ];
}

/** The moment of maximum eclipse. */
export function createMaximumColumns(formatter: Formatter): TableColumn[] {
  const { t, formatTime, formatUtcOffset, formatAzimuth, formatPercent } = formatter;
  return [
    {
      id: 'time',
      label: t('compare.column.time'),
      createCell: ({ observation: { circumstances, utcOffsetMin } }) => ({
        value: circumstances.max === null ? NO_VALUE : formatTime(circumstances.max, utcOffsetMin),
        detail: joinDetails(
          formatUtcOffset(utcOffsetMin),
          circumstances.max !== null && !circumstances.isSunUpAtMax && t('eclipse.belowHorizon'),
        ),
      }),
    },
    {
      id: 'azimuth',
      label: t('eclipse.azimuth'),
      createCell: ({ observation: { circumstances } }) => ({
        value: circumstances.max === null ? NO_VALUE : formatAzimuth(circumstances.sunAzMaxDeg),
      }),
    },
    {
      id: 'forecast',
      label: t('weather.stat.forecast'),
      createCell: (row) => createMetricCell(row, 'forecastCloudPct', formatPercent),
    },
  ];
}
