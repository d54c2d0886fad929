import { getTown, loadTownTable } from '../../database/bundled/towns';
import { findTown } from '../support/places';

test.each([
  ['Seville', 'Sevilla', 'Sevilha', 'Sevilia'],
  ['Mecca', 'La Meca', 'Meca', 'Mecca'],
  ['Tangier', 'Tánger', 'Tânger', 'Tanger'],
  ['Moscow', 'Moscú', 'Moscovo', 'Moscova'],
  ['Bucharest', 'Bucarest', 'Bucareste', 'București'],
  ['Valley of the Kings', 'Valle de los Reyes', 'Vale dos Reis', 'Valea Regilor'],
])('%s has its everyday name in each language', (en, es, pt, ro) => {
  expect(findTown(en).label.names).toEqual({ en, es, pt, ro });
});

test.each([
  { countryCodes: ['RO', 'MD'], forbidden: /[şţŞŢ]/ },
  { countryCodes: ['EG', 'LY', 'SA', 'YE'], forbidden: /[āīūḩḑşţ‘`]/i },
])('no name in $countryCodes matches $forbidden', ({ countryCodes, forbidden }) => {
  const names = loadTownTable().names.filter(
    (name, index) => forbidden.test(name) && countryCodes.includes(getTown(index).countryCode),
  );
  expect(names).toEqual([]);
});

test('every name is in the Latin script', () => {
  const otherScripts = /[\u0370-\u06ff]/;
  expect(loadTownTable().names.filter((name) => otherScripts.test(name))).toEqual([]);
});
