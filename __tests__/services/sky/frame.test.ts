import {
  getSkyGeometry,
  localCircumstances,
  type VisibleCircumstances,
} from '../../../services/eclipse';
import { normalizeSignedAngle } from '../../../services/geo/sphere';
import { getSkyFrame } from '../../../services/sky/frame';
import { buildSkySamples } from '../../../services/sky/samples';
import { getProgressAt, getTimeAt } from '../../../services/sky/timeline';
import { getReferenceTown, REFERENCE_TOWNS, type ReferenceTown } from '../../support/reference';

const VISIBLE_TOWNS = REFERENCE_TOWNS.filter(({ status }) => status !== 'none');

function buildSamples(town: ReferenceTown) {
  return buildSkySamples(town, localCircumstances(town.event, town) as VisibleCircumstances);
}

function listScrubTimes(town: ReferenceTown): number[] {
  const { timeline } = buildSamples(town);
  return Array.from({ length: 1000 }, (_, step) => getTimeAt(timeline, step / 999));
}

describe.each(VISIBLE_TOWNS)('$town', (town) => {
  const samples = buildSamples(town);

  test.each([
    ['C1', town.c1!, town.biteC1Deg!],
    ['C4', town.c4!, town.biteC4Deg!],
  ])(
    'the Moon touches the Sun within 0.5° of the reference at %s',
    (_name, timeMs, expectedDeg) => {
      const { moonX, moonY } = getSkyFrame(samples, timeMs);
      const biteDeg = (Math.atan2(moonX, -moonY) * 180) / Math.PI;
      expect(Math.abs(normalizeSignedAngle(biteDeg - expectedDeg))).toBeLessThan(0.5);
    },
  );

  test('interpolation places the Moon within 0.001 solar radii', () => {
    const errors = listScrubTimes(town).map((timeMs) => {
      const frame = getSkyFrame(samples, timeMs);
      const expected = getSkyGeometry(town.event, town, timeMs);
      return Math.hypot(frame.moonX - expected.moonX, frame.moonY - expected.moonY);
    });
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });
});

describe.each(VISIBLE_TOWNS.filter(({ status }) => status === 'total'))(
  'totality at $town',
  (town) => {
    const samples = buildSamples(town);

    test.each([
      ['5 s before C2', town.c2! - 5000],
      ['1 s after C3', town.c3! + 1000],
    ])('a sliver shows %s', (_name, timeMs) => {
      expect(getSkyFrame(samples, timeMs).light).toMatchObject({ sun: 1, sliver: 1 });
    });

    test.each([
      ['1 s after C2', town.c2! + 1000],
      ['1 s before C3', town.c3! - 1000],
    ])('the Sun is covered %s', (_name, timeMs) => {
      expect(getSkyFrame(samples, timeMs).light).toMatchObject({ sun: 0, sliver: 0, diamond: 0 });
    });

    test('it takes at least a quarter of the scrubber', () => {
      const { timeline } = samples;
      expect(getProgressAt(timeline, town.c3!) - getProgressAt(timeline, town.c2!)).toBeGreaterThan(
        0.25,
      );
    });
  },
);

test.each(VISIBLE_TOWNS.filter(({ status }) => status === 'partial'))(
  '$town never shows a corona or a diamond ring',
  (town) => {
    const samples = buildSamples(town);
    const lights = listScrubTimes(town).map((timeMs) => getSkyFrame(samples, timeMs).light);
    expect(Math.max(...lights.map(({ corona, diamond }) => corona + diamond))).toBe(0);
  },
);

test.each(['Palma', 'Tunis'])('the upper limb meets the horizon at sunset in %s', (name) => {
  const town = getReferenceTown(name);
  expect(getSkyFrame(buildSamples(town), town.sunset!).sunHeight).toBeCloseTo(-1, 1);
});
