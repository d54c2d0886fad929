import * as fc from 'fast-check';

import { LANGUAGES } from '../../../constants/languages';
import { createFormatter } from '../../../services/i18n/formatter';
import { getGeocoderQuery, parseQuery } from '../../../services/search/query';

function expectCoordinates(text: string, lat: number, lon: number, decimals = 4): void {
  expect(parseQuery(text)).toEqual({
    kind: 'coordinates',
    coordinates: {
      lat: expect.closeTo(lat, decimals) as number,
      lon: expect.closeTo(lon, decimals) as number,
    },
  });
}

describe('coordinates', () => {
  test.each([
    '36.014, -5.604',
    '36.014,-5.604',
    '36.014 -5.604',
    '36.014-5.604',
    '  36.014 ;\t-5.604\n',
    '+36.014/-5.604',
    '(36.014, -5.604).',
    '36,014 -5,604',
    '36,014, -5,604',
    '36,014,-5,604',
    '36,014; -5,604',
    '36.014, −5.604',
    '36.014, –5.604',
    '36.014, - 5.604',
    '\u202a36.014,\u00a0-5.604\u202c',
    '36.014°, -5.604°',
    '36.014° N, 5.604° W',
    '36.014°N - 5.604°W',
    '36,014º N 5,604º O',
    '36,014 N 5,604 V',
    '36.014n5.604w',
    'N36.014 W5.604',
    'N 36.014 W 005.604',
    '5.604 W 36.014 N',
    '36,014 norte 5,604 oeste',
    'Lat: 36.014, Long: -5.604',
    'lon=-5.604 lat=36.014',
    'Latitud 36.014 N Longitud 5.604 O',
    "36°00.84'N 5°36.24'W",
    'N 36° 00.840 W 005° 36.240',
    'N36 00,84 W5 36,24',
    '36 0.84, -5 36.24',
    `36°00'50.4"N 5°36'14.4"W`,
    '36° 0′ 50,4″ N, 5° 36′ 14,4″ O',
    '36°00’50.4”N 5°36’14.4”W',
    "36°00'50.4''N 5°36'14.4''W",
    '36 0 50.4 N 5 36 14.4 W',
    '36:00:50.4N 5:36:14.4W',
  ])('reads %j', (text) => expectCoordinates(text, 36.014, -5.604));

  test.each([
    ["35°42'N 0°38'W", 35.7, -0.63333],
    ["35°42' -0°38'", 35.7, -0.63333],
    ['25,699 32,642', 25.699, 32.642],
    ['25,699, 32,642', 25.699, 32.642],
    ['25.699,32.642', 25.699, 32.642],
    ['25,699 N 32,642 L', 25.699, 32.642],
    ['25.699 N 32.642', 25.699, 32.642],
    ['7.3 S 72.4 E', -7.3, 72.4],
    ["36°N 5°30'W", 36, -5.5],
    ['36, 5', 36, 5],
    ['-90 180', -90, 180],
  ])('reads %j as %d, %d', (text, lat, lon) => expectCoordinates(text, lat, lon));

  test('reads back what the app displays in any language', () => {
    const formatters = LANGUAGES.map((language) => createFormatter({ language, timeFormat: '24' }));
    const createDegreesArbitrary = (limit: number) =>
      fc.integer({ min: -1000 * limit, max: 1000 * limit }).map((value) => value / 1000);
    fc.assert(
      fc.property(
        fc.constantFrom(...formatters),
        createDegreesArbitrary(90),
        createDegreesArbitrary(180),
        (formatter, lat, lon) =>
          expectCoordinates(formatter.formatCoordinates({ lat, lon }), lat, lon),
      ),
    );
  });

  test.each([
    ['91, 5', 'latitudeRange'],
    ["90°01'N 5°W", 'latitudeRange'],
    ['36, -181', 'longitudeRange'],
    ["35°60'N 0°38'W", 'minutesRange'],
    [`35°42'61"N 0°38'00"W`, 'minutesRange'],
    ['36,5', 'ambiguousSeparator'],
    ['36,014,5', 'ambiguousSeparator'],
    ['36 5 7', 'ambiguousSeparator'],
    ['36.014 - 5.604', 'ambiguousDash'],
    ['36.014 N -5.604 W', 'conflictingSign'],
    ['36.014 N 5.604 S', 'sameAxis'],
    ['36.014', 'incomplete'],
    ['36.014, -', 'incomplete'],
    ["35°42'N", 'incomplete'],
    ['35° 42', 'incomplete'],
    ['35 42 N', 'incomplete'],
    ['35 42 W', 'incomplete'],
    ['N 35 42', 'incomplete'],
    ['36.014.5', 'incomplete'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseQuery(text)).toEqual({ kind: 'invalid', error });
  });
});

describe('links', () => {
  test.each([
    'geo:36.014,-5.604',
    'geo:36.014,-5.604,22;u=35?z=12',
    'geo:0,0?q=36.014,-5.604(Ridge)',
    'https://www.google.com/maps/@36.014,-5.604,15z',
    'https://www.google.com/maps/place/Tarifa/@36.2,-5.9,12z/data=!4m6!3m5!8m2!3d36.014!4d-5.604!16z',
    'https://www.google.com/maps/search/?api=1&query=36.014%2C-5.604',
    'https://www.google.com/maps/search/36.014,+-5.604?entry=tts',
    'https://www.google.com/maps/dir/36.5,-6.2/36.014,-5.604/@36.2,-5.9,10z',
    'maps.google.com/?q=36.014,-5.604&x=%E0%',
    'Dropped pin\nhttps://maps.apple.com/?ll=36.014,-5.604&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=36.014,-5.604&name=Ridge',
    'https://www.openstreetmap.org/#map=15/36.014/-5.604',
    'https://www.openstreetmap.org/?mlat=36.014&mlon=-5.604#map=9/36.2/-5.9',
    'https://www.bing.com/maps?cp=36.014%7E-5.604',
    'https://waze.com/ul?ll=36.014%2C-5.604',
    'umbraline://spot?lon=-5.604&lat=36.014&event=2027-08-02',
  ])('reads %j', (text) => expectCoordinates(text, 36.014, -5.604));

  test.each([
    ['https://maps.app.goo.gl/AbCdEf', 'linkWithoutCoordinates'],
    ['maps.app.goo.gl/AbCdEf', 'linkWithoutCoordinates'],
    ['geo:0,0?q=Tarifa', 'linkWithoutCoordinates'],
    ['https://yandex.com/maps/?ll=-5.604,36.014', 'linkWithoutCoordinates'],
    ['geo:136,-5', 'latitudeRange'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseQuery(text)).toEqual({ kind: 'invalid', error });
  });
});

test.each(['Tarifa', '6th of October City', 'O Grove', 'St. Gallen', 'Biel/Bienne', 'Sur', 'N'])(
  '%j is a name',
  (text) => expect(parseQuery(text)).toEqual({ kind: 'name', text }),
);

test.each([101, 1_000_000])('a name of %d characters is too long', (length) => {
  expect(parseQuery('a'.repeat(length))).toEqual({ kind: 'invalid', error: 'tooLong' });
});

describe('getGeocoderQuery', () => {
  test('drops the qualifier', () => expect(getGeocoderQuery('Sagres, Portugal')).toBe('Sagres'));

  test.each([
    'Meet at 36.014, -5.604',
    '8C8P297W+HC',
    '///index.home.raft',
    'goo.gl/maps/abc',
    'ab',
  ])('withholds %j', (text) => expect(getGeocoderQuery(text)).toBeNull());
});
