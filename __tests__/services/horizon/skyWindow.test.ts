import * as fc from 'fast-check';

import {
  createSkyProjection,
  getSunImage,
  listSequenceImages,
} from '../../../services/horizon/skyWindow';
import { getHorizonTarget } from '../../../services/horizon/target';
import { getObservation } from '../../../services/places/observation';
import { eventIdArbitrary, observerArbitrary } from '../../support/arbitraries';
import { findTown } from '../../support/places';

const WIDTH = 288;
const HEIGHT = 200;

const town = findTown('Tarifa');
const sceneArbitrary = fc
  .tuple(eventIdArbitrary, observerArbitrary)
  .map(([eventId, observer]) => getObservation(eventId, { ...town, ...observer }))
  .filter(({ circumstances }) => circumstances.status !== 'none')
  .map((observation) => {
    const target = getHorizonTarget(observation)!;
    return {
      observation,
      target,
      projection: createSkyProjection(observation, target, WIDTH, HEIGHT),
    };
  });

test('the target is horizontally centred', () => {
  fc.assert(
    fc.property(sceneArbitrary, ({ observation, target, projection }) => {
      expect(getSunImage(observation, projection, target.milestone.timeMs).x).toBeCloseTo(
        WIDTH / 2,
      );
    }),
  );
});

test('every image of the sequence is inside the window', () => {
  fc.assert(
    fc.property(sceneArbitrary, ({ observation, target, projection }) => {
      const images = listSequenceImages(observation, target, projection);
      expect(images.filter(({ x, y }) => !(x > 0 && x < WIDTH && y > 0 && y < HEIGHT))).toEqual([]);
    }),
  );
});
