/** Lays out the Sun's track and the skyline, with azimuth along x and altitude along y. */
import type { Milestone } from '../eclipse';
import { normalizeSignedAngle } from '../geo/sphere';
import type { Observation } from '../places/observation';
import { getSkyline } from './skyline';
import { getHalfSpanDeg, getSunPoint, getSunTrack, type SkyPoint } from './sunTrack';

/** The height that a label needs above or below its marker. */
const LABEL_HEIGHT = 48;
const GROUND_HEIGHT = 30;
const MIN_TOP_ALTITUDE_DEG = 12;
const MAX_GRID_LINE_COUNT = 3;
const GRID_STEPS_DEG = [5, 10, 20, 30, 45];
const AZIMUTH_TICK_FRACTIONS = [-0.7, 0, 0.7];
/** A contact nearer than this to the peak is labelled on the other side, to avoid an overlap. */
const MIN_SAME_SIDE_DISTANCE = 60;

interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartMarker extends ChartPoint {
  milestone: Milestone;
  isPeak: boolean;
  isLabelOnLeft: boolean;
  isLabelBelow: boolean;
}

export interface SkylineChart {
  horizonY: number;
  /** SVG path data. */
  trackPath: string;
  skylinePath: string;
  markers: ChartMarker[];
  gridLines: { y: number; altitudeDeg: number }[];
  azimuthTicks: { x: number; azimuthDeg: number }[];
}

type Projection = (point: SkyPoint) => ChartPoint;

/** Starts a new subpath where x jumps by over `maxJump`: there the azimuth has wrapped around. */
function toPathData(points: ChartPoint[], maxJump = Infinity): string {
  return points
    .map(({ x, y }, index) => {
      const isStart = index === 0 || Math.abs(x - points[index - 1]!.x) > maxJump;
      return `${isStart ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

/** A level horizon stands in for a skyline that is unknown. */
function listSkylinePoints(observation: Observation, halfSpanDeg: number): SkyPoint[] {
  const { anglesDeg, stepDeg } = getSkyline(observation) ?? {
    anglesDeg: [0, 0],
    stepDeg: 2 * halfSpanDeg,
  };
  return anglesDeg.map((angleDeg, index) => ({
    offsetDeg: (index - (anglesDeg.length - 1) / 2) * stepDeg,
    // Averaging with the neighbours hides the steps of the stored resolution.
    altitudeDeg:
      ((anglesDeg[index - 1] ?? angleDeg) + 2 * angleDeg + (anglesDeg[index + 1] ?? angleDeg)) / 4,
  }));
}

/** Moves a contact's label away from the peak's: under the track, or else to the other side. */
function positionContactLabel(
  contact: ChartMarker,
  peak: ChartMarker,
  horizonY: number,
): ChartMarker {
  if (contact.y > peak.y && contact.y + LABEL_HEIGHT < horizonY) {
    return { ...contact, isLabelBelow: true, isLabelOnLeft: contact.x > peak.x };
  }
  const isNearPeak = Math.hypot(contact.x - peak.x, contact.y - peak.y) < MIN_SAME_SIDE_DISTANCE;
  return isNearPeak ? { ...contact, isLabelOnLeft: !peak.isLabelOnLeft } : contact;
}

function listMarkers(
  observation: Observation,
  project: Projection,
  horizonY: number,
): ChartMarker[] {
  const { milestones, visiblePeak, sunAzMaxDeg } = observation.circumstances;
  if (!visiblePeak) return [];

  function createMarker(milestone: Milestone): ChartMarker {
    const point = getSunPoint(observation, milestone.timeMs);
    // In the east the Sun climbs to the right, which leaves the upper left free.
    const isLabelOnLeft = normalizeSignedAngle(sunAzMaxDeg + point.offsetDeg) > 0;
    return {
      ...project(point),
      milestone,
      isPeak: milestone === visiblePeak,
      isLabelOnLeft,
      isLabelBelow: false,
    };
  }

  const peak = createMarker(visiblePeak);
  const contacts = milestones
    .filter(({ id, isVisible }) => isVisible && (id === 'c1' || id === 'c4'))
    .map(createMarker)
    .map((contact) => positionContactLabel(contact, peak, horizonY));
  return [...contacts, peak];
}

/** `observation` must be of a visible eclipse. */
export function layOutSkylineChart(
  observation: Observation,
  width: number,
  height: number,
): SkylineChart {
  const track = getSunTrack(observation);
  const halfSpanDeg = getHalfSpanDeg(track);
  const skyline = listSkylinePoints(observation, halfSpanDeg);
  const altitudesDeg = [...track, ...skyline].map(({ altitudeDeg }) => altitudeDeg);
  const topAltitudeDeg = Math.max(MIN_TOP_ALTITUDE_DEG, ...altitudesDeg);
  const horizonY = height - GROUND_HEIGHT;
  const project: Projection = ({ offsetDeg, altitudeDeg }) => ({
    x: (width / 2) * (1 + offsetDeg / halfSpanDeg),
    y: horizonY - ((horizonY - LABEL_HEIGHT) * altitudeDeg) / topAltitudeDeg,
  });

  const countGridLines = (stepDeg: number) => Math.floor(topAltitudeDeg / stepDeg);
  const gridStepDeg = GRID_STEPS_DEG.find(
    (stepDeg) => countGridLines(stepDeg) <= MAX_GRID_LINE_COUNT,
  )!;
  return {
    horizonY,
    trackPath: toPathData(track.map(project), width / 2),
    skylinePath: toPathData(skyline.map(project)),
    markers: listMarkers(observation, project, horizonY),
    gridLines: Array.from({ length: countGridLines(gridStepDeg) }, (_, index) => {
      const altitudeDeg = (index + 1) * gridStepDeg;
      return { y: project({ offsetDeg: 0, altitudeDeg }).y, altitudeDeg };
    }),
    azimuthTicks: AZIMUTH_TICK_FRACTIONS.map((fraction) => {
      const offsetDeg = fraction * halfSpanDeg;
      const azimuthDeg = observation.circumstances.sunAzMaxDeg + offsetDeg;
      return { x: project({ offsetDeg, altitudeDeg: 0 }).x, azimuthDeg };
    }),
  };
}
