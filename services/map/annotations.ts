/** Places markers and labels greedily, in order of importance, so that none overlap. */
import { MARKER_RADIUS, PIN_SIZE } from '../../constants/map';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import type { Bounds, Point } from '../../database/bundled/mapGeometry';
import type { PathOverlay } from '../../database/bundled/pathOverlays';
import type { Town } from '../../database/bundled/towns';
import type { Place } from '../../database/place';
import type { Coordinates } from '../geo/sphere';
import type { Formatter } from '../i18n/formatter';
import { toScreenPoint, type Viewport } from './camera';
import { CollisionIndex } from './collisionIndex';
import { listCountryLabels, listMarkerLabels, listOverlayLabels } from './labelCandidates';
import { listLabelsAround, type MapLabel } from './labelShapes';
import { placeMarkers, type MapMarker } from './markers';
import { containsBounds, getBoundsAround, getPointDistance, padBounds } from './planar';
import { projectCoordinates } from './projection';
import { listProminentTowns } from './prominentTowns';

export const TOWN_DOT_RADIUS = 2;

const EDGE_MARGIN_PT = 3;
const LABEL_PADDING_PT = 2;
const TOWN_CLEARANCE_PT = 6;
const MIN_CITY_POPULATION = 300_000;
const LANDMARK_CITY_COUNT = 8;
const MARKER_NAME_MIN_ZOOM = 4.5;

export interface AnnotationInput {
  viewport: Viewport;
  /** The screen areas that controls cover, which labels avoid. */
  controlBoxes: Bounds[];
  labelledOverlays: PathOverlay[];
  markers: MapMarker[];
  pin: Coordinates | null;
  /** False over map tiles, which name countries and towns themselves. */
  hasPlaceNames: boolean;
  formatter: Formatter;
}

/** In screen points. */
export interface Annotations {
  markers: MapMarker[];
  towns: { place: Town; point: Point }[];
  labels: MapLabel[];
}

function getPinBox([x, y]: Point): Bounds {
  return [
    x - PIN_SIZE.width / 2,
    y - PIN_SIZE.height,
    x + PIN_SIZE.width / 2,
    y - MARKER_RADIUS - LABEL_PADDING_PT,
  ];
}

export function placeAnnotations(input: AnnotationInput): Annotations {
  const { viewport, controlBoxes, labelledOverlays, pin, hasPlaceNames, formatter } = input;
  const viewBox = padBounds([0, 0, viewport.width, viewport.height], -EDGE_MARGIN_PT);
  const collisions = new CollisionIndex();
  const markers = placeMarkers(input.markers, viewport);
  const annotations: Annotations = { markers, towns: [], labels: [] };

  function placeLabel(positions: MapLabel[]): boolean {
    const label = positions.find(({ box }) => {
      const paddedBox = padBounds(box, LABEL_PADDING_PT);
      return containsBounds(viewBox, paddedBox) && collisions.isFree(paddedBox);
    });
    if (!label) return false;
    collisions.addBox(label.box);
    annotations.labels.push(label);
    return true;
  }

  function placeTown(town: Town): void {
    const point = toScreenPoint(viewport, projectCoordinates(town));
    const clearance = getBoundsAround(point, TOWN_CLEARANCE_PT);
    if (!containsBounds(viewBox, clearance) || !collisions.isFree(clearance)) return;
    const kind = town.population >= MIN_CITY_POPULATION ? 'city' : 'town';
    const name = formatter.formatPlaceName(town);
    if (!placeLabel(listLabelsAround(kind, name, point, TOWN_DOT_RADIUS))) return;
    collisions.addBox(getBoundsAround(point, TOWN_DOT_RADIUS));
    annotations.towns.push({ place: town, point });
  }

  for (const box of controlBoxes) collisions.addBox(box);
  if (pin) collisions.addBox(getPinBox(toScreenPoint(viewport, projectCoordinates(pin))));
  for (const { point } of markers) collisions.addBox(getBoundsAround(point, MARKER_RADIUS));
  const namedMarkers = markers.filter(({ kind }) => hasPlaceNames || kind === 'saved');
  const towns = hasPlaceNames ? listProminentTowns(viewport) : [];
  const placeMarkerName = (marker: MapMarker) => placeLabel(listMarkerLabels(marker, formatter));

  namedMarkers.filter(({ kind }) => kind === 'selected').forEach(placeMarkerName);
  if (viewport.camera.zoom >= MARKER_NAME_MIN_ZOOM) {
    // The largest cities orient the reader, so their names outrank those of the other markers.
    towns.slice(0, LANDMARK_CITY_COUNT).forEach(placeTown);
    namedMarkers.filter(({ kind }) => kind !== 'selected').forEach(placeMarkerName);
  }
  labelledOverlays
    .flatMap((overlay) => listOverlayLabels(overlay, viewport, formatter))
    .reverse()
    .forEach(placeLabel);
  if (hasPlaceNames) listCountryLabels(viewport, formatter).forEach(placeLabel);
  towns.forEach(placeTown);
  return annotations;
}

/** Returns the marker or town nearest to `screenPoint`, if it is within a touch target. */
export function findPlaceAt({ markers, towns }: Annotations, screenPoint: Point): Place | null {
  const [nearest] = [...markers, ...towns]
    .map(({ place, point }) => ({ place, distance: getPointDistance(point, screenPoint) }))
    .sort((first, second) => first.distance - second.distance);
  return nearest && nearest.distance <= MIN_TOUCH_SIZE / 2 ? nearest.place : null;
}
