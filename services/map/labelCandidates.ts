/** Finds what could be labelled in a view. A candidate is a list of alternative positions. */
import { clipPolyline } from 'lineclip';

import { MARKER_RADIUS } from '../../constants/map';
import { loadBaseMap } from '../../database/bundled/baseMap';
import type { Point } from '../../database/bundled/mapGeometry';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import type { Formatter } from '../i18n/formatter';
import { getScale, getWorldBounds, toScreenPoint, type Viewport } from './camera';
import {
  createCenteredLabel,
  listLabelsAlong,
  listLabelsAround,
  type MapLabel,
} from './labelShapes';
import type { MapMarker } from './markers';
import { getOverlayGeometry } from './overlays';
import { getBoundsAround, intersectsBounds } from './planar';

const MAX_NAME_LENGTH = 22;
/** Off-centre first, so that the values form a column beside the place in the middle. */
const LINE_FRACTIONS = [0.12, 0.88, 0.25, 0.75, 0.38, 0.62, 0.5];
/** A country is named while its inscribed circle has a radius in this range. */
const COUNTRY_RADIUS_PT = { min: 9, max: 420 };
const MIN_COUNTRY_RADIUS_PER_LETTER_PT = 1.7;
/** In radii of the inscribed circle. */
const COUNTRY_OFFSETS: Point[] = [
  [0, 0],
  [0, 0.4],
  [0, -0.4],
  [0, 0.8],
  [0, -0.8],
  [-0.5, 0],
  [0.5, 0],
];

export function listMarkerLabels(marker: MapMarker, formatter: Formatter): MapLabel[] {
  const characters = [...formatter.formatPlaceName(marker.place)];
  const ellipsis = characters.length > MAX_NAME_LENGTH ? '…' : '';
  const text = characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd() + ellipsis;
  const kind = marker.kind === 'selected' ? 'selected' : 'city';
  return listLabelsAround(kind, text, marker.point, MARKER_RADIUS);
}

function formatOverlayValue({ kind, value }: PathOverlay, formatter: Formatter): string | null {
  switch (kind) {
    case 'band':
      return null;
    case 'centralLine':
      return formatter.t('map.legend.centralLine');
    case 'duration':
    case 'minorDuration':
      return formatter.formatDuration(value);
    case 'coverage':
    case 'partialLimit':
      return formatter.formatPercent(value);
  }
}

/** One candidate for each stretch of the overlay that crosses the view. */
export function listOverlayLabels(
  overlay: PathOverlay,
  viewport: Viewport,
  formatter: Formatter,
): MapLabel[][] {
  const text = formatOverlayValue(overlay, formatter);
  if (text === null) return [];
  const isPartial = overlay.kind === 'coverage' || overlay.kind === 'partialLimit';
  const viewBounds = getWorldBounds(viewport);
  return getOverlayGeometry(overlay)
    .outlines.flatMap((line) => clipPolyline(line, viewBounds))
    .map((line) => line.map((point) => toScreenPoint(viewport, point)))
    .map((line) => (line[0]![0] > line.at(-1)![0] ? line.reverse() : line))
    .map((line) =>
      listLabelsAlong(isPartial ? 'coverage' : 'totality', text, line, LINE_FRACTIONS),
    );
}

export function listCountryLabels(viewport: Viewport, formatter: Formatter): MapLabel[][] {
  const scale = getScale(viewport.camera.zoom);
  const viewBounds = getWorldBounds(viewport);
  return loadBaseMap()
    .countries.filter(
      ({ point, radius }) =>
        radius * scale >= COUNTRY_RADIUS_PT.min &&
        radius * scale <= COUNTRY_RADIUS_PT.max &&
        intersectsBounds(getBoundsAround(point, radius), viewBounds),
    )
    .map(({ countryCode, point: [x, y], radius }) => {
      const text = formatter.formatCountry(countryCode).toUpperCase();
      if (radius * scale < text.length * MIN_COUNTRY_RADIUS_PER_LETTER_PT) return [];
      return COUNTRY_OFFSETS.map(([offsetX, offsetY]) => {
        const point = toScreenPoint(viewport, [x + offsetX * radius, y + offsetY * radius]);
        return createCenteredLabel('country', text, point);
      });
    });
}
