import * as fc from 'fast-check';

import { EVENT_IDS } from '../../../constants/eclipses';
import type { Bounds } from '../../../database/bundled/mapGeometry';
import { toScreenPoint, toWorldPoint, zoomCamera } from '../../../services/map/camera';
import { getPlaceCamera, getWholePathCamera } from '../../../services/map/framing';
import { getOverlay, getOverlayGeometry } from '../../../services/map/overlays';
import { containsBounds, getBounds, padBounds } from '../../../services/map/planar';
import { projectCoordinates, unprojectPoint } from '../../../services/map/projection';
import { getScaleBar } from '../../../services/map/scaleBar';

const SIZE = { width: 390, height: 844 };

test('the projection is Web Mercator below 80°', () => {
  // The top edge of tile row 1 at zoom 2 is atan(sinh(π/2)) = 66.51326° N.
  expect(projectCoordinates({ lat: 66.51326, lon: -90 })).toEqual([0.25, expect.closeTo(0.25, 6)]);
});

test('unprojectPoint inverts projectCoordinates up to the poles', () => {
  const getDegrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(getDegrees(90), getDegrees(180), (lat, lon) => {
      const result = unprojectPoint(projectCoordinates({ lat, lon }));
      expect(Math.hypot(result.lat - lat, result.lon - lon)).toBeLessThan(1e-9);
    }),
  );
});

test.each([-1.5, 2, 20])('zooming by %d keeps the point under the focus', (zoomChange) => {
  const camera = { x: 0.48, y: 0.39, zoom: 7 };
  const focus = toWorldPoint({ ...SIZE, camera }, [295, 222]);
  const zoomedCamera = zoomCamera(camera, zoomChange, 100, -200);
  expect(toScreenPoint({ ...SIZE, camera: zoomedCamera }, focus).map(Math.round)).toEqual([
    295, 222,
  ]);
});

test.each(EVENT_IDS)('the whole %s path fits between the controls', (eventId) => {
  const clearArea: Bounds = [12, 68, 322, 660];
  const viewport = { ...SIZE, camera: getWholePathCamera(eventId, SIZE, clearArea) };
  const points = getOverlayGeometry(getOverlay(eventId, 'band')).outlines.flat();
  const screenBounds = getBounds(points.map((point) => toScreenPoint(viewport, point)));
  expect(containsBounds(padBounds(clearArea, 1), screenBounds)).toBe(true);
});

test('a place far from the path is still at the centre of its camera', () => {
  const { x, y } = getPlaceCamera('2027-08-02', { lat: 51.5, lon: -0.1 }, SIZE);
  const { lat, lon } = unprojectPoint([x, y]);
  expect([lat, lon]).toEqual([expect.closeTo(51.5), expect.closeTo(-0.1)]);
});

test('the scale bar allows for latitude', () => {
  // At zoom 10 a point spans 152.7 m on the equator, and half of that at 60°.
  const [x, y] = projectCoordinates({ lat: 60, lon: 0 });
  const { distanceKm, width } = getScaleBar({ x, y, zoom: 10 }, 84);
  expect(distanceKm).toBe(5);
  expect(width).toBeCloseTo(5000 / 76.35, 1);
});
