/** Country names from Unicode CLDR, through Node's ICU, which has European Portuguese. */
import { LANGUAGES, LOCALE_TAGS } from '../../../constants/languages';
import { readGazetteer } from '../gazetteer';
import { writeBundledTable } from '../step';

function getCountryNames(countryCode: string) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(LOCALE_TAGS[language], { type: 'region' }).of(countryCode),
    ]),
  );
}

export function runStep(): void {
  const countryCodes = [...new Set(readGazetteer().map((entry) => entry.countryCode))].sort();
  writeBundledTable(
    'countries.json',
    Object.fromEntries(countryCodes.map((code) => [code, getCountryNames(code)])),
  );
}
