import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation, type Observation } from '../../../services/places/observation';
import { createPointPlace } from '../../../services/places/pointPlace';
import { querySpots, summarizeCountries, type SpotSort } from '../../../services/spots/spotQuery';
import { getCloudOutlook } from '../../../services/weather/cloudOutlook';
import { findTown } from '../../support/places';

const { formatPlaceName } = createFormatter({ language: 'en', timeFormat: '24' });

function observeTowns(...names: string[]): Observation[] {
  return names.map((name) => getObservation('2027-08-02', findTown(name)));
}

function queryNames(
  observations: Observation[],
  sort: SpotSort,
  countryCode: string | null = null,
) {
  const outlooks = new Map(
    observations.map((entry) => [entry.place.key, getCloudOutlook(entry, null)]),
  );
  const query = { sort, countryCode, outlooks, origin: findTown('Seville') };
  return querySpots(observations, query).map(({ place }) => formatPlaceName(place));
}

test.each<[SpotSort, string[]]>([
  ['duration', ['Luxor', 'Abha', 'Sfax', 'Tarifa', 'Cádiz']],
  ['altitude', ['Luxor', 'Abha', 'Sfax', 'Tarifa', 'Cádiz']],
  ['weather', ['Luxor', 'Sfax', 'Cádiz', 'Tarifa', 'Abha']],
  ['quality', ['Luxor', 'Sfax', 'Tarifa', 'Cádiz', 'Abha']],
  ['distance', ['Cádiz', 'Tarifa', 'Sfax', 'Luxor', 'Abha']],
])('the %s sort gives %j', (sort, expected) => {
  expect(queryNames(observeTowns('Tarifa', 'Abha', 'Cádiz', 'Luxor', 'Sfax'), sort)).toEqual(
    expected,
  );
});

test('the altitude sort puts a higher Sun before a longer totality', () => {
  expect(queryNames(observeTowns('Tarifa', 'Cairo'), 'altitude')).toEqual(['Cairo', 'Tarifa']);
});

test('equal quality is ordered by duration', () => {
  expect(queryNames(observeTowns('Tarifa', 'Tangier'), 'quality')).toEqual(['Tangier', 'Tarifa']);
});

test('partial places follow total ones, the most covered first', () => {
  expect(queryNames(observeTowns('Bucharest', 'Seville', 'Málaga'), 'duration')).toEqual([
    'Málaga',
    'Seville',
    'Bucharest',
  ]);
});

test('unknown cloud sorts after the cloudiest place', () => {
  const ocean = getObservation(
    '2027-08-02',
    createPointPlace({ lat: 32, lon: -33, name: 'Ocean' }),
  );
  expect(queryNames([ocean, ...observeTowns('Reykjavík')], 'weather').at(-1)).toBe('Ocean');
});

test('the altitude sort puts a high Sun with no eclipse last', () => {
  const places = [createPointPlace({ lat: 25, lon: -80, name: 'Florida' }), findTown('Palencia')];
  const observations = places.map((place) => getObservation('2026-08-12', place));
  expect(queryNames(observations, 'altitude')).toEqual(['Palencia', 'Florida']);
});

test('the weather sort puts a clear sky with no eclipse last', () => {
  const observations = ['Cairo', 'Reykjavík'].map((name) =>
    getObservation('2026-08-12', findTown(name)),
  );
  expect(queryNames(observations, 'weather').at(-1)).toBe('Cairo');
});

test('the country filter keeps only that country', () => {
  expect(queryNames(observeTowns('Tarifa', 'Tangier', 'Luxor'), 'duration', 'MA')).toEqual([
    'Tangier',
  ]);
});

test('a country summary has the spot count and the longest totality', () => {
  expect(summarizeCountries(observeTowns('Seville', 'Bucharest', 'Tarifa'))).toEqual([
    { countryCode: 'ES', spotCount: 2, longestDurationS: expect.closeTo(278.6, 0) as number },
    { countryCode: 'RO', spotCount: 1, longestDurationS: null },
  ]);
});
