import { EVENT_IDS, type EventId } from '../../constants/eclipses';
import { MS_PER_DAY } from '../../constants/units';
import type { Place } from '../../database/place';
import { splitRemainingTime } from '../eclipse';
import type { Formatter } from '../i18n/formatter';
import { getObservation } from '../places/observation';
import { getSelectedPlace } from '../plans/selection';
import { createEmptyTimeline } from './emptyTimeline';
import { describeState, describeTimer } from './stateText';
import { createSummary } from './summary';
import type { WidgetSnapshot, WidgetTimeline } from './widget';
import {
  getWidgetState,
  listStateChangeTimes,
  type Observations,
  type WidgetState,
} from './widgetState';

/** Bounds the size of the stored timeline. Later days show the date. */
const DAY_COUNT_HORIZON_MS = 370 * MS_PER_DAY;

export interface TimelineInput {
  formatter: Formatter;
  selections: ReadonlyMap<string, Place>;
  eventOverride: EventId | null;
}

interface Period {
  state: WidgetState;
  startMs: number;
  endMs: number;
}

function getObservations(selections: TimelineInput['selections']): Observations | null {
  const observations: Partial<Observations> = {};
  for (const eventId of EVENT_IDS) {
    const place = getSelectedPlace(selections, eventId);
    if (!place) return null;
    observations[eventId] = getObservation(eventId, place);
  }
  return observations as Observations;
}

function getStateKey({ observation, countdown, upcomingMilestone, next }: WidgetState): string {
  return JSON.stringify([observation.eventId, countdown, upcomingMilestone, next?.countdown]);
}

/** Divides the time from `firstStartMs` on into consecutive periods of constant state. */
function listPeriods(
  observations: Observations,
  eventOverride: EventId | null,
  firstStartMs: number,
): Period[] {
  const changeTimes = listStateChangeTimes(observations).filter((timeMs) => timeMs > firstStartMs);
  const periods: Period[] = [];
  for (const startMs of [firstStartMs, ...changeTimes]) {
    const state = getWidgetState(observations, eventOverride, startMs);
    const previous = periods.at(-1);
    if (previous && getStateKey(previous.state) === getStateKey(state)) continue;
    if (previous) previous.endMs = startMs;
    periods.push({ state, startMs, endMs: Infinity });
  }
  return periods;
}

/** One snapshot for each day count in `period`, and one timer for the last 24 hours. */
function listSnapshots(formatter: Formatter, period: Period, horizonMs: number): WidgetSnapshot[] {
  const { t } = formatter;
  const { state, endMs } = period;
  const content = describeState(formatter, state);
  const { observation, countdown } = state.next ?? state;
  if (countdown.kind !== 'counting') return [{ ...content, startMs: period.startMs }];

  const { target } = countdown;
  const phaseLabel = t(state.next ? 'widget.nextEclipseIn' : `widget.countdownTo.${target.id}`);
  /** The first millisecond at which fewer than `days` whole days remain. */
  const getCountEndMs = (days: number) => Math.floor(target.timeMs) - days * MS_PER_DAY + 1;
  const timerStartMs = Math.max(period.startMs, getCountEndMs(1));
  const snapshots: WidgetSnapshot[] = [];

  let startMs = period.startMs;
  while (startMs < Math.min(timerStartMs, endMs)) {
    if (startMs > horizonMs) {
      snapshots.push({ ...content, startMs });
      break;
    }
    const { days } = splitRemainingTime(target.timeMs - startMs);
    const unit = t('eclipse.unit.days', { count: days });
    snapshots.push({ ...content, startMs, phaseLabel, value: String(days), unit, message: '' });
    startMs = getCountEndMs(days);
  }
  if (timerStartMs < endMs) {
    const timerContent = describeTimer(formatter, observation, target);
    snapshots.push({ ...content, ...timerContent, startMs: timerStartMs });
  }
  return snapshots;
}

/** Everything that the widget shows from `nowMs` on, with the app closed. */
export function buildTimeline(
  { formatter, selections, eventOverride }: TimelineInput,
  nowMs: number,
): WidgetTimeline {
  const startMs = Math.floor(nowMs);
  const observations = getObservations(selections);
  if (!observations) return createEmptyTimeline(formatter.language, startMs);

  const periods = listPeriods(observations, eventOverride, startMs);
  const summaries: WidgetTimeline['summaries'] = {};
  for (const { state } of periods) {
    summaries[state.observation.eventId] ??= createSummary(formatter, state.observation);
  }
  const horizonMs = startMs + DAY_COUNT_HORIZON_MS;
  const snapshots = periods.flatMap((period) => listSnapshots(formatter, period, horizonMs));
  return { summaries, snapshots };
}
