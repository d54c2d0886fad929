import * as fc from 'fast-check';

import { MARKER_RADIUS } from '../../../constants/map';
import type { Bounds } from '../../../database/bundled/mapGeometry';
import type { Coordinates } from '../../../services/geo/sphere';
import { createFormatter } from '../../../services/i18n/formatter';
import { placeAnnotations, type AnnotationInput } from '../../../services/map/annotations';
import { listMarkers } from '../../../services/map/markers';
import { listVisibleOverlays } from '../../../services/map/overlays';
import { getBoundsAround, intersectsBounds } from '../../../services/map/planar';
import { projectCoordinates } from '../../../services/map/projection';
import { buildThumbnail } from '../../../services/map/thumbnail';
import { findTownsWithin } from '../../../services/places/nearbyTowns';
import { getObservation } from '../../../services/places/observation';
import { findTown } from '../../support/places';

const ENGLISH = createFormatter({ language: 'en', timeFormat: '24' });
const SEVILLE = findTown('Seville');

function annotateView(center: Coordinates, zoom: number, overrides: Partial<AnnotationInput> = {}) {
  const [x, y] = projectCoordinates(center);
  const viewport = { width: 390, height: 844, camera: { x, y, zoom } };
  return placeAnnotations({
    viewport,
    controlBoxes: [],
    labelledOverlays: listVisibleOverlays('2027-08-02', viewport),
    markers: [],
    pin: null,
    hasPlaceNames: true,
    formatter: ENGLISH,
    ...overrides,
  });
}

function listTexts(...view: Parameters<typeof annotateView>): string[] {
  return annotateView(...view).labels.map(({ text }) => text);
}

test('no label or marker overlaps another', () => {
  const markers = listMarkers({ saved: findTownsWithin(SEVILLE, 120).map(({ town }) => town) });
  const getRange = (min: number, max: number) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(getRange(35, 39), getRange(-8, -3), getRange(1, 10), (lat, lon, zoom) => {
      const annotations = annotateView({ lat, lon }, zoom, { markers });
      const boxes = [
        ...annotations.labels.map(({ box }) => box),
        ...annotations.markers.map(({ point }) => getBoundsAround(point, MARKER_RADIUS)),
      ];
      const overlaps = boxes.filter((box) =>
        boxes.some((other) => other !== box && intersectsBounds(box, other)),
      );
      expect(overlaps).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test('no label lies under a control', () => {
  const panel: Bounds = [0, 400, 390, 844];
  const { labels } = annotateView(SEVILLE, 7, { controlBoxes: [panel] });
  expect(labels).not.toHaveLength(0);
  expect(labels.filter(({ box }) => box[3] > 400)).toEqual([]);
});

test('a small town is named only from close up', () => {
  const town = findTown('Utrera');
  expect(listTexts(town, 4)).not.toContain('Utrera');
  expect(listTexts(town, 10)).toContain('Utrera');
});

test("towns and countries are named in the user's language", () => {
  const formatter = createFormatter({ language: 'ro', timeFormat: '24' });
  expect(listTexts(SEVILLE, 5, { formatter })).toEqual(
    expect.arrayContaining(['Lisabona', 'SPANIA']),
  );
});

test('lines carry their duration or coverage', () => {
  expect(listTexts(SEVILLE, 7)).toEqual(expect.arrayContaining(['4m\u00A000s', '95%']));
});

test('the selected place hides a recommendation at the same point', () => {
  const markers = listMarkers({ best: [SEVILLE], selected: [SEVILLE] });
  expect(annotateView(SEVILLE, 7, { markers }).markers).toMatchObject([{ kind: 'selected' }]);
});

test.each(['Tarifa', 'Bucharest', 'Reykjavík'])(
  'the thumbnail shows both %s and the path',
  (name) => {
    const observation = getObservation('2027-08-02', findTown(name));
    const { scene, annotations } = buildThumbnail(
      observation,
      { width: 288, height: 184 },
      ENGLISH,
    );
    expect(annotations.markers).toHaveLength(1);
    expect(scene.overlays.find(({ kind }) => kind === 'band')?.strokePath).toMatch(/^M/);
  },
);
