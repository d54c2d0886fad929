import type { ForecastRequest, ForecastService } from '../../services/weather/forecastService';
import { createOpenMeteoForecast } from '../../services/weather/openMeteoForecast';
import { createDevStore } from '../devStore';
import { simulateRequest } from './network';
import { createSampleForecast, SAMPLE_SCENARIOS } from './sampleForecast';

/** `clearerNearby` is cloudy at a request's first location, the selected one, and clear elsewhere. */
type ScenarioName = keyof typeof SAMPLE_SCENARIOS | 'clearerNearby';

export const SCENARIO_NAMES = [...Object.keys(SAMPLE_SCENARIOS), 'clearerNearby'] as ScenarioName[];

export interface ForecastDevState {
  scenario: ScenarioName;
  requestCount: number;
  lastLocationCount: number;
}

export const forecastStore = createDevStore<ForecastDevState>('forecast', {
  scenario: 'clear',
  requestCount: 0,
  lastLocationCount: 0,
});

const liveForecast = createOpenMeteoForecast();

function getScenario(name: ScenarioName, locationIndex: number) {
  if (name !== 'clearerNearby') return SAMPLE_SCENARIOS[name];
  return locationIndex === 0 ? SAMPLE_SCENARIOS.cloudy : SAMPLE_SCENARIOS.clear;
}

function createSampleForecasts({ locations, includesModels }: ForecastRequest, name: ScenarioName) {
  return locations.map((location, index) =>
    createSampleForecast(location, getScenario(name, index), includesModels),
  );
}

export const devForecast: ForecastService = {
  fetchForecasts(request, signal) {
    const { scenario, requestCount } = forecastStore.getState();
    forecastStore.setState({
      requestCount: requestCount + 1,
      lastLocationCount: request.locations.length,
    });
    return simulateRequest(
      () => createSampleForecasts(request, scenario),
      () => liveForecast.fetchForecasts(request, signal),
    );
  },
};
