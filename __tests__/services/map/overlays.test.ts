import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import type { OverlayKind } from '../../../constants/map';
import type { Line, Point } from '../../../database/bundled/mapGeometry';
import { loadPathOverlays, type PathOverlay } from '../../../database/bundled/pathOverlays';
import { localCircumstances, type Circumstances } from '../../../services/eclipse';
import {
  getBearingDeg,
  getDestination,
  getDistanceKm,
  type Coordinates,
} from '../../../services/geo/sphere';
import { getOverlay, getOverlayGeometry } from '../../../services/map/overlays';
import { interpolatePoint } from '../../../services/map/planar';
import { projectCoordinates, unprojectPoint } from '../../../services/map/projection';
import { clamp } from '../../../services/math/clamp';

/**
 * From the path tables of Fred Espenak, NASA's GSFC. Their older elements and deltaT move the path
 * by about 1 km.
 */
const NASA_POINTS = [
  ['2026-08-12', 'band', 89.0667, 38.1483],
  ['2026-08-12', 'band', 65.5933, -22.12],
  ['2026-08-12', 'band', 42.9083, -2.085],
  ['2026-08-12', 'band', 42.2633, -7.2367],
  ['2026-08-12', 'centralLine', 87.8233, 33],
  ['2026-08-12', 'centralLine', 41.8167, -3.185],
  ['2027-08-02', 'band', 36.78, -5.32],
  ['2027-08-02', 'band', 24.695, 32.2367],
  ['2027-08-02', 'centralLine', 35.7183, -5.01],
  ['2027-08-02', 'centralLine', 11.8517, 49.7683],
] as const;

function listSegments(overlay: PathOverlay): [Point, Point][] {
  return getOverlayGeometry(overlay).outlines.flatMap((line: Line) =>
    line.slice(1).map((end, index): [Point, Point] => [line[index]!, end]),
  );
}

function getDistanceToOverlayKm(overlay: PathOverlay, coordinates: Coordinates): number {
  const [x, y] = projectCoordinates(coordinates);
  const distancesKm = listSegments(overlay).map(([start, end]) => {
    const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
    const fraction = ((x - start[0]) * dx + (y - start[1]) * dy) / (dx * dx + dy * dy);
    const nearest = interpolatePoint(start, end, clamp(fraction, 0, 1));
    return getDistanceKm(coordinates, unprojectPoint(nearest));
  });
  return Math.min(...distancesKm);
}

/** Lists the segment midpoints at which `isInside` is the same `offsetKm` to either side. */
function findDisagreements(
  eventId: EventId,
  kinds: OverlayKind[],
  offsetKm: number,
  isInside: (circumstances: Circumstances, value: number) => boolean,
): Coordinates[] {
  const overlays = loadPathOverlays(eventId).filter(({ kind }) => kinds.includes(kind));
  expect(overlays).not.toHaveLength(0);
  return overlays.flatMap((overlay) =>
    listSegments(overlay).flatMap(([start, end]) => {
      const middle = unprojectPoint(interpolatePoint(start, end, 0.5));
      const [left, right] = [-90, 90].map((turnDeg) => {
        const probe = getDestination(
          middle,
          getBearingDeg(middle, unprojectPoint(end)) + turnDeg,
          offsetKm,
        );
        return isInside(localCircumstances(eventId, { ...probe, elevationM: 0 }), overlay.value);
      });
      return left === right ? [middle] : [];
    }),
  );
}

test.each(NASA_POINTS)("the %s %s passes NASA's point %d, %d", (eventId, kind, lat, lon) => {
  expect(getDistanceToOverlayKm(getOverlay(eventId, kind), { lat, lon })).toBeLessThan(1.5);
});

describe.each(EVENT_IDS)('%s', (eventId) => {
  test('the eclipse is total 200 m to one side of the drawn edge only', () => {
    expect(findDisagreements(eventId, ['band'], 0.2, ({ status }) => status === 'total')).toEqual(
      [],
    );
  });

  test('each duration line is within 300 m of its duration', () => {
    const isLonger = ({ durationS }: Circumstances, value: number) => (durationS ?? 0) > value;
    const disagreements = findDisagreements(eventId, ['duration', 'minorDuration'], 0.3, isLonger);
    expect(disagreements).toEqual([]);
  });

  test('each coverage line and the partial limit are within 1 km of their coverage', () => {
    const isDeeper = (sample: Circumstances, value: number) =>
      100 * sample.visibleObscuration > value;
    expect(findDisagreements(eventId, ['coverage', 'partialLimit'], 1, isDeeper)).toEqual([]);
  });

  test.each(['band', 'centralLine'] as const)('the %s is in one piece', (kind) => {
    expect(getOverlayGeometry(getOverlay(eventId, kind)).outlines).toHaveLength(1);
  });
});

test('the 2026 central line ends where the Sun sets as totality begins', () => {
  const [line] = getOverlayGeometry(getOverlay('2026-08-12', 'centralLine')).outlines;
  const [southernEnd] = line!.map(unprojectPoint).sort((first, second) => first.lat - second.lat);
  const { sunAltMaxDeg } = localCircumstances('2026-08-12', { ...southernEnd!, elevationM: 0 });
  // Sunset is at −0.833°, and the Sun sinks about 0.14° in the 46 s from there to maximum.
  expect(sunAltMaxDeg).toBeCloseTo(-0.97, 1);
});
