import * as fc from 'fast-check';

import type { EventId } from '../../../constants/eclipses';
import { localCircumstances, type Observer } from '../../../services/eclipse';
import { listCues } from '../../../services/eclipseDay/cueSchedule';
import { getGlassesOffWindow } from '../../../services/eclipseDay/glasses';
import { getDestination, getDistanceKm } from '../../../services/geo/sphere';
import {
  createUniformArbitrary,
  eventIdArbitrary,
  observerArbitrary,
} from '../../support/arbitraries';
import { GLASSES_OFF, GLASSES_ON } from '../../support/cueTexts';
import { createEclipseDayHarness } from '../../support/eclipseDayHarness';
import { getReferenceTown, REFERENCE_POINTS } from '../../support/reference';

const POINTS_NEAR_PATH = REFERENCE_POINTS.filter(
  ({ status, edgeKm }) =>
    status === 'total' || (status === 'partial' && (edgeKm ?? -Infinity) > -30),
);

interface AccurateFix extends Observer {
  timeMs: number;
  /** How far the fix was dated ahead of the clock on arrival. */
  clockLagMs: number;
}

/** True when `fix` is recent and inside its sure window by both the clock's time and its own. */
function isInsideSureWindow(eventId: EventId, fix: AccurateFix, nowMs: number): boolean {
  const { sureWindow } = localCircumstances(eventId, fix);
  const latestTimeMs = Math.max(nowMs, nowMs + fix.clockLagMs, fix.timeMs);
  return (
    sureWindow !== null &&
    nowMs - fix.timeMs < 600_000 &&
    nowMs > sureWindow.startMs &&
    nowMs < sureWindow.endMs - 9000 &&
    latestTimeMs < sureWindow.endMs - 7000
  );
}

const stepArbitrary = fc.record({
  advanceMs: fc.oneof(
    { weight: 4, arbitrary: createUniformArbitrary(0, 5000) },
    { weight: 1, arbitrary: createUniformArbitrary(-60_000, 120_000) },
  ),
  cuesEnabled: fc.constantFrom(true, true, true, false),
  fix: fc.option(
    fc.record({
      distanceKm: fc.constantFrom(0, 0, 0, 0.015, 0.4, 5, 100),
      bearingDeg: createUniformArbitrary(0, 360),
      accuracyM: fc.constantFrom(5, 5, 5, 5, 500, 501, null),
      ageMs: fc.constantFrom(0, 0, 0, 0, 0, 590_000, 600_000, -2000, -9000, -30_000),
    }),
    { freq: 2 },
  ),
});

test('no sequence of fixes and clock changes says or shows "glasses off" outside the sure window', async () => {
  let glassesOffCount = 0;
  const property = fc.asyncProperty(
    fc.noBias(fc.constantFrom(...POINTS_NEAR_PATH)),
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (point, steps) => {
      let nowMs = (point.c2 ?? point.max!) - 5000;
      const harness = createEclipseDayHarness({ startMs: nowMs, eventId: point.event });
      // The last fresh accurate fix and any later cached ones, unless a coarse fix refuted them.
      let accurateFixes: AccurateFix[] = [];

      function assertSafeState(): void {
        const lastCommand = harness
          .listSpokenTexts()
          .findLast((text) => text === GLASSES_OFF || text === GLASSES_ON);
        if (lastCommand !== GLASSES_OFF && harness.getGlassesState() !== 'off') return;
        expect(accurateFixes.some((fix) => isInsideSureWindow(point.event, fix, nowMs))).toBe(true);
      }

      for (const { advanceMs, cuesEnabled, fix } of steps) {
        harness.database.settings.update({ cuesEnabled });
        if (fix) {
          const observer = { ...point, ...getDestination(point, fix.bearingDeg, fix.distanceKm) };
          const timeMs = nowMs - fix.ageMs;
          if (fix.accuracyM !== null && fix.accuracyM <= 500) {
            if (fix.ageMs <= 0) accurateFixes = [];
            accurateFixes.push({ ...observer, timeMs, clockLagMs: -fix.ageMs });
          } else if (fix.ageMs <= 0) {
            accurateFixes = accurateFixes.filter(
              (other) => getDistanceKm(other, observer) <= 0.501,
            );
          }
          await harness.sendFix(observer, { accuracyM: fix.accuracyM, timeMs });
          assertSafeState();
        }
        nowMs += advanceMs;
        await harness.setClock(nowMs);
        assertSafeState();
      }
      if (harness.listSpokenTexts().includes(GLASSES_OFF)) glassesOffCount++;
    },
  );
  await fc.assert(property, { numRuns: 400 });
  expect(glassesOffCount).toBeGreaterThan(40);
});

test('glasses are off only well inside the totality computed from DE421', () => {
  const margins = REFERENCE_POINTS.flatMap((point) => {
    const offWindow = getGlassesOffWindow(localCircumstances(point.event, point));
    return offWindow
      ? [
          {
            startMs: offWindow.startMs - (point.c2 ?? NaN),
            endMs: (point.c3 ?? NaN) - offWindow.endMs,
          },
        ]
      : [];
  });
  expect(margins.length).toBeGreaterThan(100);
  expect(Math.min(...margins.map(({ startMs }) => startMs))).toBeGreaterThan(3000);
  expect(Math.min(...margins.map(({ endMs }) => endMs))).toBeGreaterThan(12_000);
});

test('cues near the path are at least five seconds apart', () => {
  const gapsMs = POINTS_NEAR_PATH.flatMap((point) => {
    const cues = listCues(localCircumstances(point.event, point), true);
    return cues.slice(1).map(({ timeMs }, index) => timeMs - cues[index]!.timeMs);
  });
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(5000);
});

test('a place without a sure window has no totality cue', () => {
  fc.assert(
    fc.property(eventIdArbitrary, observerArbitrary, (eventId, observer) => {
      const circumstances = localCircumstances(eventId, observer);
      fc.pre(circumstances.sureWindow === null);
      expect(listCues(circumstances, true).map(({ id }) => id)).not.toContain('totality');
    }),
  );
});

test('Tunis in 2026, where the umbra arrives after sunset, has only the C1 and sunset cues', () => {
  const cues = listCues(localCircumstances('2026-08-12', getReferenceTown('Tunis')), true);
  expect(cues.map(({ id }) => id)).toEqual(['c1', 'sunset']);
});
