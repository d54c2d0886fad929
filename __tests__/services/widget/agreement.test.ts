import * as fc from 'fast-check';

import type { EventId } from '../../../constants/eclipses';
import { MS_PER_DAY } from '../../../constants/units';
import type { Place } from '../../../database/place';
import { getCountdown, getDefaultEventId, splitRemainingTime } from '../../../services/eclipse';
import { getObservation } from '../../../services/places/observation';
import { getCurrentEntry, type WidgetSnapshot } from '../../../services/widget/widget';
import { createUniformArbitrary } from '../../support/arbitraries';
import { findTown } from '../../support/places';
import { REFERENCE_POINTS } from '../../support/reference';
import { buildTestTimeline } from '../../support/widget';

const TEMPLATE_PLACE = findTown('Tarifa');

function readHome(place: Place, eventOverride: EventId | null, nowMs: number) {
  const eventId = eventOverride ?? getDefaultEventId(nowMs);
  const { circumstances } = getObservation(eventId, place);
  const countdown = getCountdown(circumstances, nowMs);
  if (countdown.kind !== 'counting') return { eventId, kind: countdown.kind };

  const { id, timeMs } = countdown.target;
  const { days } = splitRemainingTime(timeMs - nowMs);
  if (days > 0) return { eventId, days };
  // One widget entry spans totality, where Home also counts to the maximum.
  const isInTotality = id === 'max' && circumstances.status === 'total';
  const followingMilestone = circumstances.milestones.find(
    (milestone) => milestone.timeMs > timeMs,
  );
  return { eventId, targetMs: Math.ceil(isInTotality ? followingMilestone!.timeMs : timeMs) };
}

function readWidget({ eventId, timer, status, message, value }: WidgetSnapshot) {
  if ([status, message].includes('Eclipse passed')) return { eventId, kind: 'passed' };
  if (status === 'Not visible') return { eventId, kind: 'notVisible' };
  return timer ? { eventId, targetMs: timer.targetMs } : { eventId, days: Number(value) };
}

/** The reference points include total, edge, partial, sunrise, sunset and invisible places. */
const scenarioArbitrary = fc
  .record({
    point: fc.noBias(fc.constantFrom(...REFERENCE_POINTS)),
    isOverridden: fc.boolean(),
    leadDays: fc.oneof(createUniformArbitrary(0, 365), createUniformArbitrary(-1, 2)),
  })
  .map(({ point: { event, lat, lon, elevationM }, isOverridden, leadDays }) => ({
    place: { ...TEMPLATE_PLACE, lat, lon, elevationM },
    eventOverride: isOverridden ? event : null,
    builtAt: Math.round(Date.parse(event) - leadDays * MS_PER_DAY),
    endMs: Date.parse(event) + 2 * MS_PER_DAY,
  }));

test('agrees with Home at any moment from a year before to after last contact', () => {
  const fractionsArbitrary = fc.array(createUniformArbitrary(0, 1), {
    minLength: 20,
    maxLength: 20,
  });
  fc.assert(
    fc.property(scenarioArbitrary, fractionsArbitrary, (scenario, fractions) => {
      const { place, eventOverride, builtAt, endMs } = scenario;
      const timeline = buildTestTimeline(place, scenario);
      for (const fraction of fractions) {
        const nowMs = Math.round(builtAt + fraction * (endMs - builtAt));
        expect(readWidget(getCurrentEntry(timeline, nowMs).snapshot)).toEqual(
          readHome(place, eventOverride, nowMs),
        );
      }
    }),
    { numRuns: 200 },
  );
});

test('changes entry at the same millisecond as Home', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { place, eventOverride, builtAt, endMs } = scenario;
      const timeline = buildTestTimeline(place, scenario);
      const times = timeline.snapshots
        .flatMap(({ startMs }) => [startMs - 1, startMs])
        .filter((timeMs) => timeMs >= builtAt && timeMs <= endMs);
      expect(times.map((nowMs) => readWidget(getCurrentEntry(timeline, nowMs).snapshot))).toEqual(
        times.map((nowMs) => readHome(place, eventOverride, nowMs)),
      );
    }),
    { numRuns: 200 },
  );
});

test('replaces every timer no later than its target', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const { snapshots } = buildTestTimeline(scenario.place, scenario);
      const overrunningTimers = snapshots.filter(
        ({ timer }, index) => timer && (snapshots[index + 1]?.startMs ?? Infinity) > timer.targetMs,
      );
      expect(overrunningTimers).toEqual([]);
    }),
  );
});

test('dates snapshots with strictly ascending integers', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      const times = buildTestTimeline(scenario.place, scenario).snapshots.map(
        ({ startMs }) => startMs,
      );
      expect(times).toEqual(
        [...new Set(times.map(Math.floor))].sort((first, second) => first - second),
      );
    }),
  );
});
