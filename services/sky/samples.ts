import { getSkyGeometry, type Observer, type VisibleCircumstances } from '../eclipse';
import { buildTimeline, getTimeAt, type Timeline } from './timeline';

const STEP_COUNT = 160;

/** The geometry from C1 to C4 as plain arrays, for a worklet. Lengths are in solar radii. */
export interface SkySamples {
  timeline: Timeline;
  c2: number | null;
  c3: number | null;
  timesMs: number[];
  moonX: number[];
  moonY: number[];
  moonRadius: number[];
  /** The greatest width of the uncovered Sun. Zero at C2 and C3, and negative between them. */
  crescentWidth: number[];
  obscuration: number[];
  sunAltDeg: number[];
}

/** Every milestone is a sample, so interpolated contacts fall exactly on the tabulated times. */
export function buildSkySamples(
  observer: Observer,
  circumstances: VisibleCircumstances,
): SkySamples {
  const { eventId, c2, c3, milestones } = circumstances;
  const timeline = buildTimeline(circumstances);
  const uniqueTimesMs = new Set(milestones.map(({ timeMs }) => timeMs));
  for (let step = 1; step < STEP_COUNT; step++) {
    uniqueTimesMs.add(getTimeAt(timeline, step / STEP_COUNT));
  }
  const timesMs = [...uniqueTimesMs].sort((first, second) => first - second);
  const geometries = timesMs.map((timeMs) => getSkyGeometry(eventId, observer, timeMs));
  return {
    timeline,
    c2,
    c3,
    timesMs,
    moonX: geometries.map(({ moonX }) => moonX),
    moonY: geometries.map(({ moonY }) => moonY),
    moonRadius: geometries.map(({ moonRadius }) => moonRadius),
    crescentWidth: geometries.map(
      ({ moonX, moonY, moonRadius }) => Math.hypot(moonX, moonY) + 1 - moonRadius,
    ),
    obscuration: geometries.map(({ obscuration }) => obscuration),
    sunAltDeg: geometries.map(({ sunAltDeg }) => sunAltDeg),
  };
}
