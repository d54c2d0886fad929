/** The layout of Horizon Check's sky drawing. Lengths are in points, with y increasing downwards. */
import { getSkyGeometry, type SkyGeometry } from '../eclipse';
import { normalizeSignedAngle } from '../geo/sphere';
import type { Observation } from '../places/observation';
import { getHalfSpanDeg, getSunPoint, getSunTrack, type SkyPoint } from '../skyline/sunTrack';
import type { HorizonTarget } from './target';

/** A narrower view would magnify compass noise. */
const MIN_HALF_SPAN_DEG = 30;
const GAUGE_MAXIMA_DEG = [15, 30, 45, 60, 75, 90];
const TOP_MARGIN = 40;

const SEQUENCE_SAMPLE_COUNT = 30;
const SEQUENCE_SPACING = 20;
const TARGET_CLEARANCE = 30;

interface WindowPoint {
  x: number;
  y: number;
}

export interface SkyProjection {
  width: number;
  horizonY: number;
  maxAltitudeDeg: number;
  /** Points per degree. The two axes have different scales. */
  azimuthScale: number;
  altitudeScale: number;
  /** The azimuth of the window's centre, relative to the Sun's azimuth at maximum. */
  centerOffsetDeg: number;
}

export interface SunImage extends WindowPoint {
  geometry: SkyGeometry;
}

/** Centres `target` horizontally and fits the Sun's whole path. */
export function createSkyProjection(
  observation: Observation,
  target: HorizonTarget,
  width: number,
  horizonY: number,
): SkyProjection {
  const track = getSunTrack(observation);
  const highestDeg = Math.max(...track.map(({ altitudeDeg }) => altitudeDeg));
  const maxAltitudeDeg = GAUGE_MAXIMA_DEG.find((maximumDeg) => maximumDeg >= highestDeg) ?? 90;
  return {
    width,
    horizonY,
    maxAltitudeDeg,
    azimuthScale: width / 2 / Math.max(MIN_HALF_SPAN_DEG, getHalfSpanDeg(track)),
    altitudeScale: (horizonY - TOP_MARGIN) / maxAltitudeDeg,
    centerOffsetDeg: getSunPoint(observation, target.milestone.timeMs).offsetDeg,
  };
}

export function projectAltitude(
  { horizonY, altitudeScale }: SkyProjection,
  altitudeDeg: number,
): number {
  'worklet';
  return horizonY - altitudeDeg * altitudeScale;
}

export function projectPoint(
  projection: SkyProjection,
  { offsetDeg, altitudeDeg }: SkyPoint,
): WindowPoint {
  const { width, centerOffsetDeg, azimuthScale } = projection;
  return {
    x: width / 2 + normalizeSignedAngle(offsetDeg - centerOffsetDeg) * azimuthScale,
    y: projectAltitude(projection, altitudeDeg),
  };
}

export function getSunImage(
  observation: Observation,
  projection: SkyProjection,
  timeMs: number,
): SunImage {
  return {
    ...projectPoint(projection, getSunPoint(observation, timeMs)),
    geometry: getSkyGeometry(observation.eventId, observation.place, timeMs),
  };
}

/** The Sun at moments before and after `target`, above the horizon and spaced so none overlap. */
export function listSequenceImages(
  observation: Observation,
  target: HorizonTarget,
  projection: SkyProjection,
): SunImage[] {
  const { c1, c4 } = observation.circumstances;
  if (c1 === null) return [];
  const targetMs = target.milestone.timeMs;
  return [c1, c4].flatMap((contactMs) => {
    const images: SunImage[] = [];
    let previous = getSunImage(observation, projection, targetMs);
    for (let index = 1; index <= SEQUENCE_SAMPLE_COUNT; index++) {
      const timeMs = targetMs + ((contactMs - targetMs) * index) / SEQUENCE_SAMPLE_COUNT;
      const image = getSunImage(observation, projection, timeMs);
      const minDistance = images.length === 0 ? TARGET_CLEARANCE : SEQUENCE_SPACING;
      if (Math.hypot(image.x - previous.x, image.y - previous.y) < minDistance) continue;
      images.push(image);
      previous = image;
    }
    return images.filter(({ y }) => y < projection.horizonY);
  });
}
