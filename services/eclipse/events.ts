import { lightFormat } from 'date-fns/lightFormat';

import { EVENT_IDS, type EventId } from '../../constants/eclipses';
import { MS_PER_DAY } from '../../constants/units';

/** The first event after `eventId` that has not ended at `nowMs`. */
export function getNextEventId(eventId: EventId, nowMs: number): EventId | null {
  return EVENT_IDS.find((id) => id > eventId && nowMs < getEventEndMs(id)) ?? null;
}

/** The first event on or after the device's local date, or the last event when all have passed. */
export function getDefaultEventId(nowMs: number): EventId {
  const localDate = lightFormat(nowMs, 'yyyy-MM-dd');
  return EVENT_IDS.reduce((current, next) => (current < localDate ? next : current));
}

/** The end of the event's UTC day. */
export function getEventEndMs(eventId: EventId): number {
  return Date.parse(eventId) + MS_PER_DAY;
}

/** 0 for January. */
export function getEventMonthIndex(eventId: EventId): number {
  return new Date(eventId).getUTCMonth();
}

export function parseEventId(value: unknown): EventId | null {
  return EVENT_IDS.find((id) => id === value) ?? null;
}
