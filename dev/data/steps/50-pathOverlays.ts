/** Traces each event's lines from `localCircumstances`, for an observer at sea level. */
import { EVENT_IDS, type EventId } from '../../../constants/eclipses';
import { WORLD_SIZE_AT_ZOOM_0, type OverlayKind } from '../../../constants/map';
import { KM_PER_DEG } from '../../../constants/units';
import { encodeLines, type Line, type Point } from '../../../database/bundled/mapGeometry';
import { OVERLAY_DECIMALS, type PathOverlay } from '../../../database/bundled/pathOverlays';
import { localCircumstances, type Observer } from '../../../services/eclipse';
import { getTrackOffset } from '../../../services/eclipse/pathDistance';
import { filterSegments, getBounds, interpolatePoint } from '../../../services/map/planar';
import { unprojectPoint } from '../../../services/map/projection';
import { sampleGrid, traceRegion } from '../map/traceRegion';
import { writeBundledTable } from '../step';

/** At the equator. Elsewhere a world unit is shorter, so the tolerances are tighter. */
const WORLD_UNITS_PER_KM = 1 / (360 * KM_PER_DEG);
const EDGE_TOLERANCE = 0.03 * WORLD_UNITS_PER_KM;
const DURATION_TOLERANCE = 0.1 * WORLD_UNITS_PER_KM;
const COVERAGE_TOLERANCE = 0.4 * WORLD_UNITS_PER_KM;

const DURATION_STEPS_S = [5, 10, 15, 30, 60];
const MAX_DURATION_LINE_COUNT = 13;
const TYPICAL_HALF_WIDTH = 160 * WORLD_UNITS_PER_KM;
const MIN_LINE_SPACING_PT = { duration: 7, minorDuration: 16 };
const CENTRAL_LINE_MIN_ZOOM = 3;

const HORIZON_LINE_MIN_ZOOM = 4;
const COVERAGE_LEVELS = [
  { percent: 20, minZoom: 0 },
  { percent: 40, minZoom: 0 },
  { percent: 60, minZoom: 0 },
  { percent: 80, minZoom: 0 },
  { percent: 10, minZoom: 4 },
  { percent: 30, minZoom: 4 },
  { percent: 50, minZoom: 4 },
  { percent: 70, minZoom: 4 },
  { percent: 90, minZoom: 3 },
  { percent: 95, minZoom: 4.5 },
  { percent: 99, minZoom: 6 },
];

interface Sample {
  durationS: number;
  coveragePct: number;
  isLeftOfTrack: boolean;
}

function toObserver(point: Point): Observer {
  const { lat, lon } = unprojectPoint(point);
  return { lat, lon, elevationM: 0 };
}

function getSample(eventId: EventId, point: Point): Sample {
  const observer = toObserver(point);
  const { durationS, visibleObscuration } = localCircumstances(eventId, observer);
  return {
    durationS: durationS ?? 0,
    coveragePct: 100 * visibleObscuration,
    isLeftOfTrack: durationS !== null && getTrackOffset(eventId, observer).crossTrack > 0,
  };
}

function createOverlay(kind: OverlayKind, lines: Line[], value = 0, minZoom = 0): PathOverlay {
  const encodedLines = encodeLines(lines, OVERLAY_DECIMALS);
  return { kind, value, minZoom, bounds: getBounds(lines.flat()), encodedLines };
}

/** Duration follows a semicircle across the band, so its lines crowd together near the edges. */
function listDurationLevels(maxDurationS: number) {
  const stepS = DURATION_STEPS_S.find((step) => maxDurationS / step <= MAX_DURATION_LINE_COUNT)!;
  const getOffset = (durationS: number) =>
    TYPICAL_HALF_WIDTH * Math.sqrt(1 - (durationS / maxDurationS) ** 2);
  return Array.from({ length: Math.floor(maxDurationS / stepS) }, (_, index) => {
    const durationS = (index + 1) * stepS;
    const kind = index % 2 === 0 ? 'minorDuration' : 'duration';
    const neighbourS = durationS - (kind === 'duration' ? 2 : 1) * stepS;
    const spacingAtZoom0 = (getOffset(neighbourS) - getOffset(durationS)) * WORLD_SIZE_AT_ZOOM_0;
    const minZoom = Math.log2(MIN_LINE_SPACING_PT[kind] / spacingAtZoom0);
    return { kind, durationS, minZoom: Number(minZoom.toFixed(1)) } as const;
  });
}

/** Keeps the part of the outline of the band's left half that the shadow axis passes over. */
function extractCentralLine(eventId: EventId, leftHalfRings: Line[]): Line[] {
  function isOnAxis(point: Point): boolean {
    const { crossTrack, umbraRadius } = getTrackOffset(eventId, toObserver(point));
    return Math.abs(crossTrack) < umbraRadius / 1000;
  }
  return leftHalfRings.flatMap((ring) => {
    const offAxisIndex = ring.findIndex((point) => !isOnAxis(point));
    const rotatedRing = [...ring.slice(offAxisIndex, -1), ...ring.slice(0, offAxisIndex)];
    return filterSegments(rotatedRing, (start, end) => isOnAxis(start) && isOnAxis(end));
  });
}

/** Where the horizon limits the coverage the lines run close together, so those parts come later. */
function createCoverageOverlays(eventId: EventId, rings: Line[], percent: number, minZoom: number) {
  if (minZoom >= HORIZON_LINE_MIN_ZOOM) return [createOverlay('coverage', rings, percent, minZoom)];
  const listParts = (isSunUp: boolean) =>
    rings.flatMap((ring) =>
      filterSegments(
        ring,
        (start, end) =>
          getTrackOffset(eventId, toObserver(interpolatePoint(start, end, 0.5))).isSunUp ===
          isSunUp,
      ),
    );
  return [
    createOverlay('coverage', listParts(true), percent, minZoom),
    createOverlay('coverage', listParts(false), percent, HORIZON_LINE_MIN_ZOOM),
  ];
}

function traceOverlays(eventId: EventId): PathOverlay[] {
  const samples = sampleGrid((point) => getSample(eventId, point));
  const maxDurationS = samples.reduce((max, { durationS }) => Math.max(max, durationS), 0);
  const traceWhere = (isMatch: (sample: Sample) => boolean, tolerance: number) =>
    traceRegion((point) => isMatch(getSample(eventId, point)), samples.map(isMatch), tolerance);

  const band = traceWhere((sample) => sample.durationS > 0, EDGE_TOLERANCE);
  const leftHalf = traceWhere((sample) => sample.isLeftOfTrack, EDGE_TOLERANCE);
  const partialZone = traceWhere((sample) => sample.coveragePct > 0, COVERAGE_TOLERANCE);
  return [
    createOverlay('band', band),
    createOverlay('centralLine', extractCentralLine(eventId, leftHalf), 0, CENTRAL_LINE_MIN_ZOOM),
    ...listDurationLevels(maxDurationS).map(({ kind, durationS, minZoom }) => {
      const rings = traceWhere((sample) => sample.durationS > durationS, DURATION_TOLERANCE);
      return createOverlay(kind, rings, durationS, minZoom);
    }),
    createOverlay('partialLimit', partialZone),
    ...COVERAGE_LEVELS.flatMap(({ percent, minZoom }) => {
      const rings = traceWhere((sample) => sample.coveragePct > percent, COVERAGE_TOLERANCE);
      return createCoverageOverlays(eventId, rings, percent, minZoom);
    }),
  ];
}

export function runStep(): void {
  writeBundledTable(
    'pathOverlays.json',
    Object.fromEntries(EVENT_IDS.map((eventId) => [eventId, traceOverlays(eventId)])),
  );
}
