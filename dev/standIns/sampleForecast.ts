import { MS_PER_HOUR } from '../../constants/units';
import type { ForecastHour } from '../../database/forecast';
import { clamp } from '../../services/math/clamp';
import type { ForecastLocation, LocationForecast } from '../../services/weather/forecastService';

interface Scenario {
  /** Typical low, mid and high cloud. */
  layersPct: [number, number, number];
  peakTemperatureC?: number;
  /** Difference of ECMWF, ICON and GFS from the total. Null omits the model. */
  modelOffsetsPct?: [number | null, number | null, number | null];
  /** Replaces values of the hour at `index`. */
  getOverrides?: (index: number) => Partial<ForecastHour>;
}

const UNKNOWN_VALUES = {
  cloudTotalPct: null,
  cloudLowPct: null,
  cloudMidPct: null,
  cloudHighPct: null,
  precipPct: null,
  visibilityM: null,
  temperatureC: null,
};

export const SAMPLE_SCENARIOS = {
  clear: { layersPct: [7, 2, 4] },
  partlyCloudy: { layersPct: [44, 20, 12] },
  cloudy: { layersPct: [88, 60, 30], peakTemperatureC: 23 },
  thinHighCloud: { layersPct: [2, 3, 62] },
  modelsDisagree: { layersPct: [42, 18, 10], modelOffsetsPct: [-30, 2, 41] },
  heat: { layersPct: [0, 0, 2], peakTemperatureC: 44 },
  someNulls: {
    layersPct: [22, 8, 10],
    getOverrides: (index) =>
      index === 0 ? UNKNOWN_VALUES : { precipPct: null, visibilityM: null },
  },
  allNulls: { layersPct: [0, 0, 0], getOverrides: () => UNKNOWN_VALUES },
  missingModel: { layersPct: [22, 8, 10], modelOffsetsPct: [-3, null, 6] },
} satisfies Record<string, Scenario>;

function toPercent(value: number): number {
  return clamp(Math.round(value), 0, 100);
}

function createHour(
  { lat, lon }: ForecastLocation,
  timeMs: number,
  { layersPct, peakTemperatureC = 29 }: Scenario,
): ForecastHour {
  const solarHour = ((timeMs / MS_PER_HOUR) % 24) + lon / 15;
  const [cloudLowPct = 0, cloudMidPct = 0, cloudHighPct = 0] = layersPct.map((layerPct, index) => {
    const amplitudePct = Math.min(layerPct * 0.7, 12);
    return toPercent(layerPct + amplitudePct * Math.sin(0.8 * solarHour + 9 * (lat + lon) + index));
  });
  return {
    timeMs,
    cloudTotalPct: Math.max(cloudLowPct, cloudMidPct, cloudHighPct),
    cloudLowPct,
    cloudMidPct,
    cloudHighPct,
    precipPct: toPercent(cloudLowPct - 40),
    visibilityM: 40_000 - 340 * cloudLowPct,
    temperatureC: peakTemperatureC - 5 + 5 * Math.cos(((solarHour - 15) * Math.PI) / 12),
  };
}

/** Invented weather that varies with location and hour, and is the same on every call. */
export function createSampleForecast(
  location: ForecastLocation,
  scenario: Scenario,
  includesModels: boolean,
): LocationForecast {
  const hours = location.hourTimesMs.map((timeMs, index) => ({
    ...createHour(location, timeMs, scenario),
    ...scenario.getOverrides?.(index),
  }));
  const [ECMWF = [], ICON = [], GFS = []] = (scenario.modelOffsetsPct ?? [-2, 0, 5]).map(
    (offsetPct) =>
      hours.map(({ cloudTotalPct }) =>
        cloudTotalPct === null || offsetPct === null ? null : toPercent(cloudTotalPct + offsetPct),
      ),
  );
  return { hours, modelCloudPct: includesModels ? { ECMWF, ICON, GFS } : null, isSample: true };
}
