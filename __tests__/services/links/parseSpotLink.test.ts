import { parseSpotLink, type QueryParams } from '../../../services/links/parseSpotLink';

const VALID_PARAMS = { lat: '36.06', lon: '-5.56', event: '2027-08-02' };

test.each([
  ['-5,56', -5.56],
  ['  -5.56 ', -5.56],
  ['−5.56', -5.56],
  ['- 5.56', -5.56],
  ['+5.', 5],
  ['.5', 0.5],
  ['0', 0],
  ['180', 180],
])('lon=%j is read as %d', (lon, expected) => {
  expect(parseSpotLink({ ...VALID_PARAMS, lon }).link?.lon).toBe(expected);
});

test('blank optional values and unknown parameters are ignored', () => {
  const params = { ...VALID_PARAMS, name: ' ', elevation: '', source: ['a', 'b'] };
  expect(parseSpotLink(params).link).toEqual({ lat: 36.06, lon: -5.56, event: '2027-08-02' });
});

test.each<[QueryParams, string]>([
  [{ lat: undefined }, 'missing'],
  [{ lon: ' ' }, 'missing'],
  [{ event: undefined }, 'missing'],
  [{ lat: ['36', '37'] }, 'repeated'],
  [{ lat: 'north' }, 'notNumber'],
  [{ lat: '36.06abc' }, 'notNumber'],
  [{ lat: '3 6' }, 'notNumber'],
  [{ lat: '0x10' }, 'notNumber'],
  [{ lat: 'Infinity' }, 'notNumber'],
  [{ lat: '36.06,-5.56' }, 'notNumber'],
  [{ lat: '90.001' }, 'outOfRange'],
  [{ lon: '-181' }, 'outOfRange'],
  [{ elevation: '-9999' }, 'outOfRange'],
  [{ event: '2024-04-08' }, 'unknownEvent'],
  [{ name: 'a'.repeat(61) }, 'tooLong'],
])('%j is refused as %s', (changes, reason) => {
  const [param] = Object.keys(changes);
  expect(parseSpotLink({ ...VALID_PARAMS, ...changes })).toEqual({ error: { param, reason } });
});
