import { MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/units';
import type { TimeWindow, VisibleCircumstances } from '../eclipse';
import { clamp } from '../math/clamp';
import { interpolateLinear } from '../math/interpolate';

const DIAMOND_RING_SPAN_MS = 40 * MS_PER_SECOND;
const HORIZON_SPAN_MS = 6 * MS_PER_MINUTE;

/** Relative track lengths. Each interval's weight is added to that of the whole eclipse. */
const WEIGHTS = { eclipse: 52, totality: 30, diamondRing: 9, horizon: 16 };

/** A piecewise-linear map between time and scrubber progress, 0 at C1 and 1 at C4. */
export interface Timeline {
  timesMs: number[];
  progresses: number[];
}

interface WeightedInterval extends TimeWindow {
  weight: number;
}

function listIntervals({ c1, c2, c3, c4, milestones }: VisibleCircumstances): WeightedInterval[] {
  const intervals = [{ startMs: c1, endMs: c4, weight: WEIGHTS.eclipse }];
  function addInterval(startMs: number, endMs: number, weight: number): void {
    intervals.push({ startMs: Math.max(c1, startMs), endMs: Math.min(c4, endMs), weight });
  }

  if (c2 !== null) {
    addInterval(c2 - DIAMOND_RING_SPAN_MS, c2, WEIGHTS.diamondRing);
    addInterval(c2, c3, WEIGHTS.totality);
    addInterval(c3, c3 + DIAMOND_RING_SPAN_MS, WEIGHTS.diamondRing);
  }
  for (const { id, timeMs } of milestones) {
    if (id === 'sunrise') addInterval(timeMs, timeMs + HORIZON_SPAN_MS, WEIGHTS.horizon);
    if (id === 'sunset') addInterval(timeMs - HORIZON_SPAN_MS, timeMs, WEIGHTS.horizon);
  }
  return intervals.filter(({ startMs, endMs }) => startMs < endMs);
}

/** Stretches totality, the diamond rings and a horizon crossing, which last only moments. */
export function buildTimeline(circumstances: VisibleCircumstances): Timeline {
  const intervals = listIntervals(circumstances);
  const sumWeightsUntil = (timeMs: number) =>
    intervals.reduce(
      (sum, { startMs, endMs, weight }) =>
        sum + interpolateLinear(timeMs, [startMs, endMs], [0, weight]),
      0,
    );
  const boundariesMs = new Set(intervals.flatMap(({ startMs, endMs }) => [startMs, endMs]));
  const timesMs = [...boundariesMs].sort((first, second) => first - second);
  const totalWeight = sumWeightsUntil(circumstances.c4);
  return { timesMs, progresses: timesMs.map((timeMs) => sumWeightsUntil(timeMs) / totalWeight) };
}

export function getProgressAt({ timesMs, progresses }: Timeline, timeMs: number): number {
  'worklet';
  return interpolateLinear(timeMs, timesMs, progresses);
}

export function getTimeAt({ timesMs, progresses }: Timeline, progress: number): number {
  'worklet';
  return interpolateLinear(progress, progresses, timesMs);
}

/** The deepest moment at which the Sun's disk is still in view. */
export function getPreviewStartMs({ visiblePeak, c1, c4 }: VisibleCircumstances): number {
  if (visiblePeak.id === 'max') return visiblePeak.timeMs;
  const direction = visiblePeak.id === 'sunset' ? -1 : 1;
  return clamp(visiblePeak.timeMs + (direction * HORIZON_SPAN_MS) / 2, c1, c4);
}
