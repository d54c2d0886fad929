import * as fc from 'fast-check';

import type { EventId } from '../../../constants/eclipses';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { layOutSkylineChart } from '../../../services/skyline/skylineChart';
import { eventIdArbitrary, observerArbitrary } from '../../support/arbitraries';
import { findTown } from '../../support/places';

const WIDTH = 256;
const HEIGHT = 220;

function listMarkerIds(eventId: EventId, townName: string) {
  return layOutSkylineChart(getObservation(eventId, findTown(townName)), WIDTH, HEIGHT)
    .markers.sort((first, second) => first.x - second.x)
    .map(({ milestone }) => milestone.id);
}

test('every marker lies inside the drawing, wherever the eclipse is visible', () => {
  fc.assert(
    fc.property(eventIdArbitrary, observerArbitrary, (eventId, observer) => {
      const observation = getObservation(eventId, createPointPlace(observer));
      fc.pre(observation.circumstances.status !== 'none');
      const { markers } = layOutSkylineChart(observation, WIDTH, HEIGHT);
      expect(
        markers.filter(({ x, y }) => !(x >= 0 && x <= WIDTH && y >= 0 && y <= HEIGHT)),
      ).toEqual([]);
    }),
  );
});

test('the contacts run from left to right at Tarifa', () => {
  expect(listMarkerIds('2027-08-02', 'Tarifa')).toEqual(['c1', 'max', 'c4']);
});

test('sunset replaces the phases that Tunis has below the horizon in 2026', () => {
  expect(listMarkerIds('2026-08-12', 'Tunis')).toEqual(['c1', 'sunset']);
});
