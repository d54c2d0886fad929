import { listForecastLocations } from '../../../services/weather/forecastLocation';
import { getObservation } from '../../../services/places/observation';
import { createOpenMeteoForecast } from '../../../services/weather/openMeteoForecast';
import { parseEclipseDayTime } from '../../support/forecasts';
import { setUpLoopbackServer } from '../../support/loopbackServer';
import { findTown } from '../../support/places';

const server = setUpLoopbackServer();

/** 06:00 to 13:00 UTC, in seconds. */
const TIMES = Array.from({ length: 8 }, (_, index) => Date.UTC(2027, 7, 2, 6 + index) / 1000);

function createSeries(firstValue: number): number[] {
  return TIMES.map((_, index) => firstValue + index);
}

function createLocationBody(series: Record<string, unknown>) {
  return { latitude: 36, longitude: -5.625, timezone: 'GMT', hourly: { time: TIMES, ...series } };
}

function fetchForecasts(townNames = ['Tarifa'], includesModels = false, signal?: AbortSignal) {
  const locations = listForecastLocations(
    townNames.map((name) => getObservation('2027-08-02', findTown(name))),
  );
  return createOpenMeteoForecast(server.url).fetchForecasts({ locations, includesModels }, signal);
}

async function fetchCloudTotals(townNames?: string[], includesModels?: boolean) {
  const forecasts = await fetchForecasts(townNames, includesModels);
  return forecasts.map(({ hours }) => hours.map((hour) => hour.cloudTotalPct));
}

test('requests several places together, with coordinates rounded to 0.01°', async () => {
  server.replyWith(200, [createLocationBody({}), createLocationBody({})]);
  await fetchForecasts(['Tarifa', 'Luxor']);
  expect(server.queries.map((query) => Object.fromEntries(query))).toEqual([
    {
      latitude: '36.01,25.7',
      longitude: '-5.61,32.64',
      hourly:
        'cloud_cover,cloud_cover_low,cloud_cover_mid,cloud_cover_high,precipitation_probability,visibility,temperature_2m',
      start_hour: '2027-08-02T06:00',
      end_hour: '2027-08-02T13:00',
      timezone: 'GMT',
      timeformat: 'unixtime',
    },
  ]);
});

test('requests the three models beside the default blend', async () => {
  server.replyWith(200, createLocationBody({}));
  await fetchForecasts(['Tarifa'], true);
  expect(server.queries[0]?.get('models')).toBe(
    'best_match,ecmwf_ifs025,icon_seamless,gfs_seamless',
  );
});

test('maps each variable to its field', async () => {
  server.replyWith(
    200,
    createLocationBody({
      cloud_cover: createSeries(2),
      cloud_cover_low: createSeries(10),
      cloud_cover_mid: createSeries(90),
      cloud_cover_high: createSeries(30),
      precipitation_probability: createSeries(40),
      visibility: createSeries(24_140),
      temperature_2m: createSeries(21.5),
    }),
  );
  const [forecast] = await fetchForecasts();
  expect(forecast).toMatchObject({ isSample: false, modelCloudPct: null });
  expect(forecast?.hours[0]).toEqual({
    timeMs: parseEclipseDayTime('06:00'),
    cloudTotalPct: 2,
    cloudLowPct: 10,
    cloudMidPct: 90,
    cloudHighPct: 30,
    precipPct: 40,
    visibilityM: 24_140,
    temperatureC: 21.5,
  });
});

test('gives each place the hours around its own maximum, matched by index', async () => {
  server.replyWith(200, [
    createLocationBody({ cloud_cover: createSeries(10) }),
    { location_id: 1, ...createLocationBody({ cloud_cover: createSeries(50) }) },
  ]);
  expect(await fetchCloudTotals(['Tarifa', 'Luxor'])).toEqual([
    [10, 11, 12, 13, 14, 15, 16],
    [51, 52, 53, 54, 55, 56, 57],
  ]);
});

test('treats null, out-of-range, non-numeric and absent values as unknown', async () => {
  server.replyWith(200, createLocationBody({ cloud_cover: [0, null, 140, -1, '5', 100] }));
  expect(await fetchCloudTotals()).toEqual([[0, null, null, null, null, 100, null]]);
});

test('treats a model that dropped out as unknown', async () => {
  server.replyWith(
    200,
    createLocationBody({
      cloud_cover_best_match: createSeries(10),
      cloud_cover_ecmwf_ifs025: createSeries(20),
      cloud_cover_gfs_seamless: createSeries(30),
    }),
  );
  const [forecast] = await fetchForecasts(['Tarifa'], true);
  expect(forecast?.hours[0]?.cloudTotalPct).toBe(10);
  expect(forecast?.modelCloudPct).toEqual({
    ECMWF: [20, 21, 22, 23, 24, 25, 26],
    ICON: Array(7).fill(null),
    GFS: [30, 31, 32, 33, 34, 35, 36],
  });
});

test('reads unsuffixed keys when only one model is left', async () => {
  server.replyWith(200, createLocationBody({ cloud_cover: createSeries(10) }));
  expect(await fetchCloudTotals(['Tarifa'], true)).toEqual([[10, 11, 12, 13, 14, 15, 16]]);
});

test.each([400, 429, 503])('reports HTTP %i as rejected, without a retry', async (status) => {
  server.replyWith(status, { error: true, reason: 'Refused' });
  await expect(fetchForecasts()).rejects.toMatchObject({ failure: 'rejected' });
  expect(server.queries).toHaveLength(1);
});

test.each([
  ['truncated JSON', '{"latitude":36,"hourly":{"time":[18'],
  ['an HTML page', '<html>Sign in to this network</html>'],
  ['no hourly block', { latitude: 36 }],
  ['too many locations', [createLocationBody({}), createLocationBody({})]],
])('reports a 200 with %s as invalid', async (_description, body) => {
  server.replyWith(200, body);
  await expect(fetchForecasts()).rejects.toMatchObject({ failure: 'invalidResponse' });
});

test('reports a dropped connection as offline', async () => {
  server.handleRequest = (response) => response.destroy();
  await expect(fetchForecasts()).rejects.toMatchObject({ failure: 'offline' });
});

test('times out when the body stalls', async () => {
  server.handleRequest = (response) => response.writeHead(200).write('{"latitude":');
  await expect(fetchForecasts()).rejects.toMatchObject({ failure: 'timeout' });
});

test('ignores a reply that is sent after the caller aborts', async () => {
  const controller = new AbortController();
  server.handleRequest = (response) => {
    controller.abort();
    response.end(JSON.stringify(createLocationBody({ cloud_cover: createSeries(10) })));
  };
  await expect(fetchForecasts(['Tarifa'], false, controller.signal)).rejects.toMatchObject({
    name: 'RequestError',
  });
});
