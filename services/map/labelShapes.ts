/** The positions that a label can take, in order of preference, each with the box it covers. */
import { LABEL_FONTS, type LabelKind } from '../../constants/map';
import { RAD_PER_DEG } from '../../constants/units';
import type { Bounds, Line, Point } from '../../database/bundled/mapGeometry';
import { getBoundsAround, getPointDistance, interpolatePoint } from './planar';

const NARROW_CHARACTERS = /[fijlrtI íț.,'’-]/g;
const WIDE_CHARACTERS = /[A-HJ-Zmw%]/g;
/** Counted on top of WIDE_CHARACTERS. The range holds East Asian scripts and emoji. */
const EXTRA_WIDE_CHARACTERS = /[MWm%\u2E80-\uFFFF]/g;
const LINE_HEIGHT_EM = 1.2;
const SYMBOL_GAP_PT = 3;

export interface MapLabel {
  kind: LabelKind;
  text: string;
  /** The screen point at the text's `anchor`, halfway up the text. */
  point: Point;
  anchor: 'start' | 'middle' | 'end';
  rotationDeg: number;
  box: Bounds;
}

/** SVG text cannot be measured before it is drawn, so the width is a generous estimate. */
function estimateHalfSize(kind: LabelKind, text: string): Point {
  const { fontSize, letterSpacing } = LABEL_FONTS[kind];
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const widthEm =
    0.61 * text.length -
    0.24 * countMatches(NARROW_CHARACTERS) +
    0.13 * countMatches(WIDE_CHARACTERS) +
    0.35 * countMatches(EXTRA_WIDE_CHARACTERS);
  return [(widthEm * fontSize + letterSpacing * text.length) / 2, (LINE_HEIGHT_EM * fontSize) / 2];
}

export function createCenteredLabel(
  kind: LabelKind,
  text: string,
  point: Point,
  rotationRad = 0,
): MapLabel {
  const [halfWidth, halfHeight] = estimateHalfSize(kind, text);
  const cos = Math.abs(Math.cos(rotationRad));
  const sin = Math.abs(Math.sin(rotationRad));
  const box = getBoundsAround(
    point,
    halfWidth * cos + halfHeight * sin,
    halfWidth * sin + halfHeight * cos,
  );
  return { kind, text, point, anchor: 'middle', rotationDeg: rotationRad / RAD_PER_DEG, box };
}

/** Right of, left of, above and below a symbol of `radius`. */
export function listLabelsAround(
  kind: LabelKind,
  text: string,
  [x, y]: Point,
  radius: number,
): MapLabel[] {
  const [halfWidth, halfHeight] = estimateHalfSize(kind, text);
  const gap = radius + SYMBOL_GAP_PT;
  function createLabel(point: Point, anchor: MapLabel['anchor'], centerShift: number): MapLabel {
    const box = getBoundsAround([point[0] + centerShift, point[1]], halfWidth, halfHeight);
    return { kind, text, point, anchor, rotationDeg: 0, box };
  }
  return [
    createLabel([x + gap, y], 'start', halfWidth),
    createLabel([x - gap, y], 'end', -halfWidth),
    createLabel([x, y - gap - halfHeight], 'middle', 0),
    createLabel([x, y + gap + halfHeight], 'middle', 0),
  ];
}

/** Upright labels on `line`, at the given fractions of its length. None fit on a short line. */
export function listLabelsAlong(
  kind: LabelKind,
  text: string,
  line: Line,
  fractions: number[],
): MapLabel[] {
  let length = 0;
  const distances = line.map(
    (point, index) => (length += getPointDistance(line[index - 1] ?? point, point)),
  );
  if (length < 6 * estimateHalfSize(kind, text)[0]) return [];
  return fractions.map((fraction) => {
    const endIndex = distances.findIndex((distance) => distance > fraction * length);
    const start = line[endIndex - 1]!;
    const end = line[endIndex]!;
    const remainder = fraction * length - distances[endIndex - 1]!;
    const point = interpolatePoint(start, end, remainder / getPointDistance(start, end));
    const slope = (end[1] - start[1]) / (end[0] - start[0]);
    return createCenteredLabel(kind, text, point, Math.atan(slope));
  });
}
