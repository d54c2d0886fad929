import * as fc from 'fast-check';

import { LANGUAGES, type Language } from '../../../constants/languages';
import { getTown, loadTownTable } from '../../../database/bundled/towns';
import { searchTowns } from '../../../services/search/townSearch';

function listNames(text: string, language: Language = 'en'): string[] {
  return searchTowns(text, language).towns.map(({ label }) => label.names[language]);
}

test.each([
  ['malaga', 'Málaga'],
  ['Bucuresti', 'Bucharest'],
  ['Bucureşti', 'Bucharest'],
  ['TANGER', 'Tangier'],
  ['Sevilha', 'Seville'],
  ['Ma\u0301laga', 'Málaga'],
  ['  cluj   napoca ', 'Cluj-Napoca'],
  ['L’Hospitalet', "L'Hospitalet de Llobregat"],
  ['l hospitalet', "L'Hospitalet de Llobregat"],
  ['St. Petersburg', 'Saint Petersburg'],
  ['Tg Mures', 'Târgu Mureș'],
  ['Sf. Gheorghe', 'Sfântu Gheorghe'],
  ['Pto. de Sta. María', 'El Puerto de Santa María'],
  ['isafjordur', 'Ísafjörður'],
  ['lodz', 'Łódź'],
  ['Qinā', 'Qena'],
  ['makkah', 'Mecca'],
  ['donost', 'San Sebastián'],
  ['Eivissa', 'Ibiza'],
  ['wien', 'Vienna'],
  ['valle de los reyes', 'Valley of the Kings'],
  ['frontera', 'Jerez de la Frontera'],
  ['lux', 'Luxor'],
  ['mad', 'Madrid'],
  ['alm', 'Almería'],
  ['Córdoba, Spain', 'Córdoba'],
  ['cordoba espa', 'Córdoba'],
  ['Tarifa (Cádiz)', 'Tarifa'],
])('%j finds %s first', (text, expectedName) => {
  expect(listNames(text)[0]).toBe(expectedName);
  expect(searchTowns(text, 'en').isApproximate).toBe(false);
});

test.each([
  ['Tripoli', ['LY', 'LB', 'GR']],
  ['Tripoli, Lebanon', ['LB']],
  ['tripoli libia', ['LY']],
])('%j finds towns in %j', (text, expectedCountryCodes) => {
  const countryCodes = searchTowns(text, 'en').towns.map(({ countryCode }) => countryCode);
  expect(countryCodes).toEqual(expectedCountryCodes);
});

test.each(['Barcleona', 'Abrcelona', 'Barcelna', 'Varcelona', 'Barrcelona', 'Barcelonna'])(
  'the typo %j suggests Barcelona',
  (text) => expect(listNames(text)[0]).toBe('Barcelona'),
);

test('the start of an alias is omitted beside other matches', () => {
  expect(listNames('marv')).toEqual(['Marvdasht']);
});

test('a match with a typo is marked as approximate', () => {
  expect(searchTowns('Tarfia', 'en').isApproximate).toBe(true);
});

test('a village is listed under its whole name even when many cities start with it', () => {
  expect(listNames('Ea')).toContain('Ea');
});

test.each(['zzzzzz', '|', '#', '...', 'طنجة'])('%j finds nothing', (text) => {
  expect(listNames(text)).toEqual([]);
});

test('any town is found by its name in any language', () => {
  const towns = fc.nat(loadTownTable().ids.length - 1).map(getTown);
  fc.assert(
    fc.property(towns, fc.constantFrom(...LANGUAGES), (town, language) => {
      expect(searchTowns(town.label.names[language], 'en').towns).toContain(town);
    }),
    { numRuns: 2000 },
  );
});
