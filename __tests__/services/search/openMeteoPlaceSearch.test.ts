import { createOpenMeteoPlaceSearch } from '../../../services/search/openMeteoPlaceSearch';
import { setUpLoopbackServer } from '../../support/loopbackServer';

const SAGRES = {
  id: 2263650,
  name: 'Sagres',
  latitude: 37.00864,
  longitude: -8.94311,
  elevation: 31,
  country_code: 'PT',
  timezone: 'Europe/Lisbon',
  admin1: 'Faro',
};

const server = setUpLoopbackServer();

function searchPlaces(query = 'Sagres') {
  return createOpenMeteoPlaceSearch(server.url).search(query, 'pt');
}

test('sends only the name, the count and the language', async () => {
  server.replyWith(200, {});
  await searchPlaces('São Brás & count=1 #+');
  expect([...server.queries[0]!]).toEqual([
    ['name', 'São Brás & count=1 #+'],
    ['count', '10'],
    ['language', 'pt'],
  ]);
});

test('maps a complete result', async () => {
  server.replyWith(200, { results: [SAGRES] });
  expect(await searchPlaces()).toEqual([
    {
      geonameId: 2263650,
      name: 'Sagres',
      lat: 37.00864,
      lon: -8.94311,
      elevationM: 31,
      countryCode: 'PT',
      region: 'Faro',
    },
  ]);
});

test('a reply without results means no match', async () => {
  server.replyWith(200, { generationtime_ms: 0.1 });
  expect(await searchPlaces()).toEqual([]);
});

test('an omitted coordinate is zero and other omitted fields are unknown', async () => {
  server.replyWith(200, { results: [{ id: 1, name: 'Meridian', latitude: 40 }] });
  expect(await searchPlaces()).toMatchObject([
    { lat: 40, lon: 0, elevationM: null, countryCode: null, region: null },
  ]);
});

test.each([9999, -9999])('an elevation of %d is unknown', async (elevation) => {
  server.replyWith(200, { results: [{ ...SAGRES, elevation }] });
  expect(await searchPlaces()).toMatchObject([{ elevationM: null }]);
});

test.each([
  { status: 429, body: { error: true, reason: 'Limit exceeded' }, failure: 'rejected' },
  { status: 200, body: '{"results":[{"id":', failure: 'invalidResponse' },
  { status: 200, body: { results: [{ ...SAGRES, latitude: 91 }] }, failure: 'invalidResponse' },
])('HTTP $status with $body fails as $failure', async ({ status, body, failure }) => {
  server.replyWith(status, body);
  await expect(searchPlaces()).rejects.toMatchObject({ failure });
});
