import { MS_PER_HOUR } from '../../constants/units';
import type { ForecastHour } from '../../database/forecast';
import type { VisibleCircumstances } from '../eclipse';
import type { ForecastOutlook } from './cloudOutlook';
import { interpolateHours } from './hourlyValues';

const SKY_COVERS = [
  { cover: 'clear', maxPct: 15 },
  { cover: 'mostlyClear', maxPct: 35 },
  { cover: 'partlyCloudy', maxPct: 60 },
  { cover: 'mostlyCloudy', maxPct: 85 },
] as const;

const HOT_TEMPERATURE_C = 35;
const EXTREME_TEMPERATURE_C = 40;

type SkyCover = (typeof SKY_COVERS)[number]['cover'] | 'overcast';
export type CloudVerdict = SkyCover | 'highCloud';

export function getSkyCover(cloudPct: number): SkyCover {
  return SKY_COVERS.find(({ maxPct }) => cloudPct <= maxPct)?.cover ?? 'overcast';
}

/** `highCloud` requires all three layers to be known: an unknown layer is not a clear one. */
export function getCloudVerdict(
  { cloudPct, forecast }: ForecastOutlook,
  maxMs: number,
): CloudVerdict {
  const cover = getSkyCover(cloudPct);
  const [low, mid, high] = (['cloudLowPct', 'cloudMidPct', 'cloudHighPct'] as const).map(
    (layer) => {
      const layerPct = interpolateHours(forecast.hours, maxMs, (hour) => hour[layer]);
      return layerPct === null ? null : getSkyCover(layerPct);
    },
  );
  const hasOnlyHighCloud = low === 'clear' && mid === 'clear' && high !== null && high !== 'clear';
  return cover !== 'clear' && hasOnlyHighCloud ? 'highCloud' : cover;
}

export function getConditionsAt(hours: ForecastHour[], timeMs: number) {
  const hourEndMs = Math.ceil(timeMs / MS_PER_HOUR) * MS_PER_HOUR;
  return {
    temperatureC: interpolateHours(hours, timeMs, (hour) => hour.temperatureC),
    visibilityM: interpolateHours(hours, timeMs, (hour) => hour.visibilityM),
    precipPct: hours.find((hour) => hour.timeMs === hourEndMs)?.precipPct ?? null,
  };
}

interface HeatRisk {
  level: 'hot' | 'extreme';
  peakTemperatureC: number;
}

/** Considers every hour within one hour of C1..C4, the time that an observer spends outdoors. */
export function getHeatRisk(
  hours: ForecastHour[],
  { c1, c4 }: Pick<VisibleCircumstances, 'c1' | 'c4'>,
): HeatRisk | null {
  const temperaturesC = hours
    .filter(({ timeMs }) => timeMs >= c1 - MS_PER_HOUR && timeMs <= c4 + MS_PER_HOUR)
    .flatMap(({ temperatureC }) => temperatureC ?? []);
  const peakTemperatureC = Math.round(Math.max(...temperaturesC));
  if (peakTemperatureC < HOT_TEMPERATURE_C) return null;
  return { level: peakTemperatureC < EXTREME_TEMPERATURE_C ? 'hot' : 'extreme', peakTemperatureC };
}
