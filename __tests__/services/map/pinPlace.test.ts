import { resolvePinPlace } from '../../../services/map/pinPlace';
import { getSavedPlace } from '../../../services/savedSpots/savedPlace';
import { RIDGE_SPOT } from '../../support/savedSpots';

const RIDGE = getSavedPlace(RIDGE_SPOT);

test('a pin on a renamed spot takes the new name', () => {
  const renamed = getSavedPlace({ ...RIDGE_SPOT, name: 'Summit' });
  expect(resolvePinPlace(RIDGE, [renamed])).toBe(renamed);
});

test('a pin on a deleted spot becomes a plain point', () => {
  expect(resolvePinPlace(RIDGE, []).key).toBe('point:36.06000,-5.56000');
});
