import { createPointPlace } from '../../../services/places/pointPlace';
import { getTravelNotice } from '../../../services/spots/travelNotices';
import { findTown } from '../../support/places';

test.each([
  ['Benghazi', 'advisory'],
  ['Port Sudan', 'advisory'],
  ['Sanaa', 'advisory'],
  ['Bosaso', 'advisory'],
  ['Mecca', 'mecca'],
  ['Jeddah', null],
  ['Luxor', null],
])('the travel notice of %s is %s', (name, expected) => {
  expect(getTravelNotice(findTown(name))).toBe(expected);
});

test('a point on the outskirts of Mecca has the entry restriction', () => {
  const { lat, lon } = findTown('Mecca');
  expect(getTravelNotice(createPointPlace({ lat, lon: lon + 0.08 }))).toBe('mecca');
});
