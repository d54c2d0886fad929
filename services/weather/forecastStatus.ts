import type { ForecastWindowState } from './forecastWindow';

/** Why a place has no forecast outlook, or `ready` when it has one. */
export type ForecastStatus =
  'ready' | 'upcoming' | 'closed' | 'notVisible' | 'loading' | 'failed' | 'noValues';

interface ForecastState {
  isEclipseVisible: boolean;
  windowState: ForecastWindowState;
  /** True when the cached forecast has cloud values around maximum. */
  hasOutlook: boolean;
  isCached: boolean;
  isFetching: boolean;
  hasFailed: boolean;
}

export function getForecastStatus(state: ForecastState): ForecastStatus {
  if (!state.isEclipseVisible) return 'notVisible';
  if (state.windowState !== 'open') return state.windowState;
  if (state.hasOutlook) return 'ready';
  if (state.hasFailed) return 'failed';
  return state.isCached && !state.isFetching ? 'noValues' : 'loading';
}
