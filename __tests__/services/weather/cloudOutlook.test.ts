import { MS_PER_HOUR } from '../../../constants/units';
import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { getCloudOutlook } from '../../../services/weather/cloudOutlook';
import { formatWeatherBasis, getWeatherBasis } from '../../../services/weather/weatherBasis';
import { createForecast } from '../../support/forecasts';
import { findTown } from '../../support/places';

const TARIFA = getObservation('2027-08-02', findTown('Tarifa'));
const TARIFA_HISTORY = { basis: 'history', cloudPct: 19, score: 81, cloudAtMaxPct: null };

test('the score is 100 minus the mean cloud within an hour of maximum', () => {
  const outlook = getCloudOutlook(TARIFA, createForecast([100, 100, 20, 40, 100]));
  expect(outlook).toMatchObject({ basis: 'forecast', cloudPct: 30, score: 70 });
});

test('cloud at maximum is interpolated to 08:47:28', () => {
  const outlook = getCloudOutlook(TARIFA, createForecast([0, 0, 0, 60]));
  expect(outlook.cloudAtMaxPct).toBeCloseTo(47 + 28 / 60, 1);
});

test.each([
  ['no forecast', null],
  ['unknown cloud in one hour beside maximum', createForecast([0, 0, 0, null, 0])],
  ['no hours near maximum', createForecast([0])],
])('falls back to the August average with %s', (_description, forecast) => {
  expect(getCloudOutlook(TARIFA, forecast)).toEqual(TARIFA_HISTORY);
});

test('a point in mid-ocean without a forecast is unknown', () => {
  const observation = getObservation('2027-08-02', createPointPlace({ lat: 30, lon: -38 }));
  expect(getCloudOutlook(observation, null)).toMatchObject({ basis: 'unknown', score: null });
});

test('the basis of a list has the oldest fetch time and any sample mark', () => {
  const forecast = createForecast([0, 0, 0, 0]);
  const forecasts = [
    { ...forecast, fetchedAtMs: 9, isSample: true },
    { ...forecast, fetchedAtMs: 5 },
    null,
  ];
  expect(getWeatherBasis(forecasts.map((entry) => getCloudOutlook(TARIFA, entry)))).toEqual({
    fetchedAtMs: 5,
    hasHistory: true,
    isSample: true,
  });
});

test.each([
  [null, false, 'No cloud data here'],
  [null, true, 'Cloud is the August average, not a forecast'],
  [-1, false, 'Forecast of unknown age'],
  [0, true, 'Forecast updated just now · August average where there is no forecast'],
  [MS_PER_HOUR - 1, false, 'Forecast updated 59 min ago'],
  [23.9 * MS_PER_HOUR, false, 'Forecast updated 23 h ago'],
  [49 * MS_PER_HOUR, false, 'Forecast updated 2 days ago'],
])('ageMs=%s with hasHistory=%s reads "%s"', (ageMs, hasHistory, expected) => {
  const formatter = createFormatter({ language: 'en', timeFormat: '24' });
  expect(formatWeatherBasis(formatter, '2027-08-02', { ageMs, hasHistory })).toBe(expected);
});
