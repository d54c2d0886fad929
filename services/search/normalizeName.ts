/** Latin letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};

/** Combining accents, apostrophes, transliteration marks and invisible formatting characters. */
const IGNORED_CHARACTERS = /[\u0300-\u036f'`´‘’ʻʼʽʾʿ·\u00ad\u200b-\u200f]/g;

/** Reduces `text` to lower-case ASCII words separated by single spaces. */
export function normalizeName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[^a-z0-9]/g, (character) => ASCII_EQUIVALENTS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}
