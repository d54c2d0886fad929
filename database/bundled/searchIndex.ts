import { LANGUAGES, type Language } from '../../constants/languages';

/**
 * Normalised names in strings that `indexOf` scans, so nothing is built at run time.
 * A record is `|B seville|C sevilla|#key`. The capital letter is a bit mask of the languages that
 * display the name, and the space after it means that a space precedes every word.
 */
export interface SearchIndex {
  /** Keyed by town index, most prominent town first. */
  towns: string;
  /** Keyed by ISO 3166-1 alpha-2 code. */
  countries: string;
  /** For a town with a namesake in its country, the index of a larger town nearby. */
  landmarks: Record<number, number>;
}

export interface IndexedName {
  name: string;
  /** Empty for an alias. */
  languages: readonly Language[];
}

export const NAME_BOUNDARY = '|';
/** The boundary, the language mask and a space. */
const NAME_HEADER_LENGTH = 3;
const EMPTY_MASK_CODE = 'A'.charCodeAt(0);
const KEY_PREFIX = '#';

function getLanguageBit(language: Language): number {
  return 1 << LANGUAGES.indexOf(language);
}

function encodeName({ name, languages }: IndexedName): string {
  const mask = languages.reduce((bits, language) => bits | getLanguageBit(language), 0);
  return `${String.fromCharCode(EMPTY_MASK_CODE + mask)} ${name}`;
}

export function encodeRecords(records: { key: number | string; names: IndexedName[] }[]): string {
  const fields = records.flatMap(({ key, names }) => [...names.map(encodeName), KEY_PREFIX + key]);
  return ['', ...fields, ''].join(NAME_BOUNDARY);
}

/** Returns the offset of the first letter of the name that includes `offset`. */
export function getNameOffset(records: string, offset: number): number {
  return records.lastIndexOf(NAME_BOUNDARY, offset) + NAME_HEADER_LENGTH;
}

function readLanguageMask(records: string, offset: number): number {
  return records.charCodeAt(records.lastIndexOf(NAME_BOUNDARY, offset) + 1) - EMPTY_MASK_CODE;
}

/** True when `language` displays the name that includes `offset`. */
export function isDisplayedName(records: string, offset: number, language: Language): boolean {
  return (readLanguageMask(records, offset) & getLanguageBit(language)) !== 0;
}

/** True when no language displays the name that includes `offset`. */
export function isAlias(records: string, offset: number): boolean {
  return readLanguageMask(records, offset) === 0;
}

/** Returns the key of the record whose names include `offset`. */
export function readRecordKey(records: string, offset: number): string {
  const keyOffset = records.indexOf(KEY_PREFIX, offset) + 1;
  return records.slice(keyOffset, records.indexOf(NAME_BOUNDARY, keyOffset));
}

/** Required on first use to keep it out of start-up. */
export function loadSearchIndex(): SearchIndex {
  return require('./searchIndex.json') as SearchIndex;
}
