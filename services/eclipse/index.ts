export { localCircumstances } from './circumstances';
export {
  getCountdown,
  getFinalDayStartMs,
  hasFinalDayStarted,
  splitRemainingTime,
} from './countdown';
export {
  getDefaultEventId,
  getEventEndMs,
  getEventMonthIndex,
  getNextEventId,
  parseEventId,
} from './events';
export { isSunUpAt } from './horizon';
export type { Observer } from './observer';
export { findCentralLine, getEdgeDistanceKm } from './pathDistance';
export { getSkyGeometry, type SkyGeometry } from './skyGeometry';
export type * from './types';
