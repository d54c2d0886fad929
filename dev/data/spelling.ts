/** Countries whose gazetteer names are scholarly romanisations, such as "Al Ḩazm". */
const ROMANIZED_COUNTRY_CODES = new Set(
  'AE AF BD BH BT BY EG ET GR IL IN IQ IR JO KW LY NP OM PK PS QA RU SA SD SY UA YE'.split(' '),
);
/** Countries where an apostrophe stands for the Cyrillic soft sign, as in "Kazan’". */
const CYRILLIC_COUNTRY_CODES = new Set(['BY', 'RU', 'UA']);
const ROMANIAN_COUNTRY_CODES = new Set(['RO', 'MD']);
/** As in the Algerian "’Aïn Deheb". */
const LEADING_AYN = /^['‘’](?=\p{Lu})/u;
const COMMA_BELOW_LETTERS: Record<string, string> = { ş: 'ș', ţ: 'ț', Ş: 'Ș', Ţ: 'Ț' };

export function isRomanized(countryCode: string): boolean {
  return ROMANIZED_COUNTRY_CODES.has(countryCode);
}

/** "Abū ‘Arīsh" becomes "Abu Arish". An apostrophe stays only between two letters. */
function simplifyRomanization(name: string, countryCode: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/['`‘’ʻʼ”]/g, CYRILLIC_COUNTRY_CODES.has(countryCode) ? '' : '’')
    .replace(/(?<!\p{L})’|’(?!\p{L})/gu, '');
}

/** Spells `name` as road signs and newspapers do for `countryCode`. */
export function correctSpelling(name: string, countryCode: string): string {
  const capitalized = name
    .replace(LEADING_AYN, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
  if (isRomanized(countryCode)) return simplifyRomanization(capitalized, countryCode);
  if (!ROMANIAN_COUNTRY_CODES.has(countryCode)) return capitalized;
  return capitalized.replace(/./g, (letter) => COMMA_BELOW_LETTERS[letter] ?? letter);
}
