import { MS_PER_DAY } from '../../constants/units';
import { FORECAST_MODELS, type ForecastModel } from '../../constants/weather';
import type { Forecast } from '../../database/forecast';
import { interpolateHours } from './hourlyValues';

const MAX_AGREEING_SPREAD_PCT = 25;
const LONG_RANGE_DAYS = 4;

export interface ForecastConfidence {
  models: { model: ForecastModel; cloudPct: number | null }[];
  /** `unknown` when fewer than two models have a value. */
  agreement: 'agree' | 'disagree' | 'unknown';
  /** Whole days from the fetch to maximum. A cached forecast gains no certainty as it ages. */
  leadDays: number;
  isLongRange: boolean;
}

function getAgreement(valuesPct: number[]): ForecastConfidence['agreement'] {
  if (valuesPct.length < 2) return 'unknown';
  const spreadPct = Math.round(Math.max(...valuesPct)) - Math.round(Math.min(...valuesPct));
  return spreadPct <= MAX_AGREEING_SPREAD_PCT ? 'agree' : 'disagree';
}

export function getForecastConfidence(forecast: Forecast, maxMs: number): ForecastConfidence {
  const { hours, modelCloudPct, fetchedAtMs } = forecast;
  const models = FORECAST_MODELS.map((model) => ({
    model,
    cloudPct: interpolateHours(hours, maxMs, (_, index) => modelCloudPct?.[model][index] ?? null),
  }));
  const leadDays = Math.floor((maxMs - fetchedAtMs) / MS_PER_DAY);
  return {
    models,
    agreement: getAgreement(models.flatMap(({ cloudPct }) => cloudPct ?? [])),
    leadDays,
    isLongRange: leadDays >= LONG_RANGE_DAYS,
  };
}
