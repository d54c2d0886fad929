import { SKY_COLORS } from '../../../constants/theme';
import { RAD_PER_DEG } from '../../../constants/units';
import { normalizeSignedAngle } from '../../../services/geo/sphere';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { createEclipseDrawing, createMilestoneGlyph } from '../../../services/widget/drawings';
import type { WidgetDisk } from '../../../services/widget/widget';
import { getReferenceTown } from '../../support/reference';

function observeTown(name: string) {
  const { event, lat, lon, elevationM } = getReferenceTown(name);
  return getObservation(event, createPointPlace({ lat, lon, elevationM }));
}

/** Samples a grid to find how much of the Sun's disk the disk painted after it covers. */
function measureCoveredPct(townName: string): number {
  const { disks } = createEclipseDrawing(observeTown(townName));
  const [sun, moon] = disks.slice(disks.findIndex(({ color }) => color === SKY_COLORS.sun));
  const steps = Array.from({ length: 400 }, (_, index) => index / 200 - 1);
  const isInside = (disk: WidgetDisk, x: number, y: number) =>
    Math.hypot(x - disk.x, y - disk.y) < disk.radius;
  const samples = steps.flatMap((x) =>
    steps.filter((y) => isInside(sun!, x, y)).map((y) => isInside(moon!, x, y)),
  );
  return (100 * samples.filter(Boolean).length) / samples.length;
}

test.each(['Tunis', 'Bucharest'])(
  'the drawing of %s covers as much of the Sun as the reference',
  (name) => {
    expect(measureCoveredPct(name)).toBeCloseTo(getReferenceTown(name).mostCoveredPct!, 0);
  },
);

test('a 99.9% eclipse keeps a visible crescent', () => {
  expect(measureCoveredPct('Almeria')).toBeLessThan(99);
});

test.each([
  ['Tarifa', true],
  ['Almeria', false],
])('the drawing of %s has hasCorona=%s', (name, expected) => {
  expect(createEclipseDrawing(observeTown(name)).hasCorona).toBe(expected);
});

test('the first contact glyph has the Moon where the observer sees it', () => {
  const observation = observeTown('Tarifa');
  const moon = createMilestoneGlyph(observation, observation.circumstances.milestones[0]!).disks.at(
    -1,
  )!;
  const angleDeg = Math.atan2(moon.x, -moon.y) / RAD_PER_DEG;
  expect(
    Math.abs(normalizeSignedAngle(angleDeg - getReferenceTown('Tarifa').biteC1Deg!)),
  ).toBeLessThan(3);
});
