/** Positions the skyline chart's text clear of the Sun's track, its markers and other text. */
import type { Bounds } from '../../database/bundled/mapGeometry';
import type { Formatter } from '../i18n/formatter';
import { getBoundsAround, intersectsBounds, padBounds } from '../map/planar';
import { clamp } from '../math/clamp';
import type { Observation } from '../places/observation';
import type { ChartMarker, SkylineChart } from './skylineChart';

export const LINE_HEIGHT = 14;
/** SVG text cannot be measured before it is drawn, so its width is estimated. */
const CHARACTER_WIDTH = { name: 5.8, time: 6.6 };
const MARKER_RADIUS = 11;
const LABEL_MARGIN = 6;
const ALTITUDE_AXIS_WIDTH = 30;
/** Candidate offsets from a marker to its label's centre, in order of preference. */
const Y_OFFSETS = [-28, 28, 0, -44, 44, -64, 64];
/** In units of the offset that sets a label beside its marker. */
const X_OFFSETS = [0, 0.7, -0.7, 1, -1];

export interface MarkerLabel {
  marker: ChartMarker;
  name: string;
  time: string;
  bounds: Bounds;
}

function formatMarker(
  { t, formatTime }: Formatter,
  { circumstances, utcOffsetMin }: Observation,
  { milestone, isPeak }: ChartMarker,
) {
  const isTotality = isPeak && circumstances.status === 'total';
  const timesMs = isTotality ? [circumstances.c2, circumstances.c3] : [milestone.timeMs];
  return {
    name: isTotality ? t('eclipse.totality') : t(`eclipse.milestone.${milestone.id}`),
    time: [...new Set(timesMs.map((timeMs) => formatTime(timeMs, utcOffsetMin)))].join('–'),
  };
}

function listCandidateBounds(chart: SkylineChart, marker: ChartMarker, width: number): Bounds[] {
  const minX = width / 2 + LABEL_MARGIN;
  const minY = LINE_HEIGHT + LABEL_MARGIN;
  return Y_OFFSETS.flatMap((yOffset) =>
    X_OFFSETS.map((xOffset) => {
      const x = clamp(marker.x + xOffset * (minX + MARKER_RADIUS), minX, chart.width - minX);
      const y = clamp(marker.y + yOffset, minY, chart.horizonY - LINE_HEIGHT);
      return getBoundsAround([x, y], width / 2, LINE_HEIGHT);
    }),
  );
}

/** Each marker's label, and the grid lines whose altitude label nothing else covers. */
export function layOutChartLabels(
  formatter: Formatter,
  observation: Observation,
  chart: SkylineChart,
) {
  const obstacles = [
    ...chart.trackPoints.map(({ x, y }) => getBoundsAround([x, y], LABEL_MARGIN / 2)),
    ...chart.markers.map(({ x, y }) => getBoundsAround([x, y], MARKER_RADIUS)),
  ];
  const countOverlaps = (bounds: Bounds) =>
    obstacles.filter((obstacle) => intersectsBounds(bounds, obstacle)).length;

  const markerLabels: MarkerLabel[] = [];
  // The peak is the last marker, and its label is positioned first.
  for (const marker of [...chart.markers].reverse()) {
    const { name, time } = formatMarker(formatter, observation, marker);
    const width = Math.max(name.length * CHARACTER_WIDTH.name, time.length * CHARACTER_WIDTH.time);
    const candidates = listCandidateBounds(chart, marker, width);
    const overlapCounts = candidates.map(countOverlaps);
    const bounds = candidates[overlapCounts.indexOf(Math.min(...overlapCounts))]!;
    obstacles.push(padBounds(bounds, LABEL_MARGIN));
    markerLabels.push({ marker, name, time, bounds });
  }

  const labelledGridLines = chart.gridLines.filter(
    ({ y }) => countOverlaps([0, y, ALTITUDE_AXIS_WIDTH, y + LINE_HEIGHT]) === 0,
  );
  return { markerLabels, labelledGridLines };
}
