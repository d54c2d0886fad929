import { EVENT_IDS } from '../../../constants/eclipses';
import { createFormatter } from '../../../services/i18n/formatter';
import { getObservation } from '../../../services/places/observation';
import type { GeocodedPlace } from '../../../services/search/placeSearch';
import { createTownRow, listGeocodedRows } from '../../../services/search/resultRows';
import { listSuggestedPlaces } from '../../../services/search/suggestions';
import { searchTowns } from '../../../services/search/townSearch';
import { findTown } from '../../support/places';

const formatter = createFormatter({ language: 'en', timeFormat: '24' });
const TARIFA: GeocodedPlace = {
  geonameId: 2510599,
  name: 'Tarifa',
  region: 'Andalusia',
  countryCode: 'ES',
  lat: 36.01393,
  lon: -5.60695,
  elevationM: 22,
};

test('namesakes in one country have different localities', () => {
  const localities = searchTowns('Springfield', 'en')
    .towns.filter(({ label }) => label.names.en === 'Springfield')
    .map((town) => createTownRow(town, formatter).locality);
  expect(localities[0]).toMatch(/^\d+\skm west of Boston$/);
  expect(new Set(localities).size).toBe(4);
});

test('an online result that is already displayed is omitted', () => {
  expect(listGeocodedRows([TARIFA], [findTown('Tarifa')])).toEqual([]);
});

test('an online result that is bundled becomes the bundled town', () => {
  expect(listGeocodedRows([TARIFA], [])[0]?.place).toBe(findTown('Tarifa'));
});

test('an online result takes its missing fields from the bundled data', () => {
  const result = { ...TARIFA, geonameId: 1, name: 'Castle', countryCode: null, elevationM: null };
  expect(listGeocodedRows([result], [])[0]?.place).toMatchObject({
    label: { kind: 'text', text: 'Castle' },
    countryCode: 'ES',
    timeZone: 'Europe/Madrid',
    elevationM: 22,
  });
});

test.each(EVENT_IDS)('the empty search suggests eight places with totality on %s', (eventId) => {
  const statuses = listSuggestedPlaces(eventId).map(
    (place) => getObservation(eventId, place).circumstances.status,
  );
  expect(statuses).toEqual(Array(8).fill('total'));
});
