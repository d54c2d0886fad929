/** Lays out the Sun's track and the skyline, with azimuth along x and altitude along y. */
import type { Milestone } from '../eclipse';
import type { Observation } from '../places/observation';
import { getSkyline } from './skyline';
import { getHalfSpanDeg, getSunPoint, getSunTrack, type SkyPoint } from './sunTrack';

/** The height that a label needs above its marker. */
const LABEL_HEIGHT = 48;
const GROUND_HEIGHT = 30;
const MIN_TOP_ALTITUDE_DEG = 12;
const MAX_GRID_LINE_COUNT = 3;
const GRID_STEPS_DEG = [5, 10, 20, 30, 45];
const AZIMUTH_TICK_FRACTIONS = [-0.7, 0, 0.7];

interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartMarker extends ChartPoint {
  milestone: Milestone;
  isPeak: boolean;
}

export interface SkylineChart {
  width: number;
  horizonY: number;
  trackPoints: ChartPoint[];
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

/** The visible outer contacts, then the peak, which is drawn over them. */
function listMarkers(observation: Observation, projectSkyPoint: Projection): ChartMarker[] {
  const { milestones, visiblePeak } = observation.circumstances;
  if (!visiblePeak) return [];
  const contacts = milestones.filter(
    ({ id, isVisible }) => isVisible && (id === 'c1' || id === 'c4'),
  );
  return [...contacts, visiblePeak].map((milestone) => ({
    ...projectSkyPoint(getSunPoint(observation, milestone.timeMs)),
    milestone,
    isPeak: milestone === visiblePeak,
  }));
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
  const projectSkyPoint: Projection = ({ offsetDeg, altitudeDeg }) => ({
    x: (width / 2) * (1 + offsetDeg / halfSpanDeg),
    y: horizonY - ((horizonY - LABEL_HEIGHT) * altitudeDeg) / topAltitudeDeg,
  });

  const countGridLines = (stepDeg: number) => Math.floor(topAltitudeDeg / stepDeg);
  const gridStepDeg = GRID_STEPS_DEG.find(
    (stepDeg) => countGridLines(stepDeg) <= MAX_GRID_LINE_COUNT,
  )!;
  const trackPoints = track.map(projectSkyPoint);

  return {
    width,
    horizonY,
    trackPoints,
    trackPath: toPathData(trackPoints, width / 2),
    skylinePath: toPathData(skyline.map(projectSkyPoint)),
    markers: listMarkers(observation, projectSkyPoint),
    gridLines: Array.from({ length: countGridLines(gridStepDeg) }, (_, index) => {
      const altitudeDeg = (index + 1) * gridStepDeg;
      return { y: projectSkyPoint({ offsetDeg: 0, altitudeDeg }).y, altitudeDeg };
    }),
    azimuthTicks: AZIMUTH_TICK_FRACTIONS.map((fraction) => {
      const offsetDeg = fraction * halfSpanDeg;
      const azimuthDeg = observation.circumstances.sunAzMaxDeg + offsetDeg;
      return { x: projectSkyPoint({ offsetDeg, altitudeDeg: 0 }).x, azimuthDeg };
    }),
  };
}
