import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { LANGUAGES, type Language } from '../../constants/languages';
import type { LocalizedNames } from '../../database/place';
import { normalizeName } from '../../services/search/normalizeName';
import type { GazetteerEntry } from './gazetteer';
import { correctSpelling, isRomanized } from './spelling';

/** Below this, GeoNames' translations are mostly obsolete, Latin or another place's. */
const MIN_EXONYM_POPULATION = 150_000;
/** Countries where the English alternates are older than the gazetteer's names. */
const OUTDATED_ENGLISH_COUNTRY_CODES = new Set('AZ DZ ET IR PT SD TN TR UA XK'.split(' '));
/** Countries whose towns the other three languages spell as English does. */
const ENGLISH_SPELLING_COUNTRY_CODES = new Set(['IE', 'MA', 'SO']);
const UNUSABLE_ALTERNATE =
  /\p{Script=Cyrillic}|[,(]| city$|^(Comuna|Gmina|Statul) |Distri[ct]|Municip|Provinc/u;
/** The letters of Spanish, Portuguese and Romanian: matches "Teherán" but not "Tehrān". */
const EXONYM_SPELLING = /^[ -ÿășț]+$/i;

function readNameTable(fileName: string): Map<string, LocalizedNames> {
  const [, ...rows] = parse(readFileSync(join(__dirname, 'sources', fileName)), { comment: '#' });
  return new Map(
    rows.map(([id = '', en = '', es = '', pt = '', ro = '']) => [id, { en, es, pt, ro }]),
  );
}

/** GeoNames alternate names (CC BY 4.0). A blank cell means the gazetteer's name. */
const ALTERNATE_NAMES = readNameTable('townNames.csv');
const EVERYDAY_NAMES = readNameTable('everydayNames.csv');

function countNonAsciiCharacters(name: string): number {
  return name.replace(/[ -~]/g, '').length;
}

function isExonymTrusted(entry: GazetteerEntry, language: Language): boolean {
  if (language === 'en') return !OUTDATED_ENGLISH_COUNTRY_CODES.has(entry.countryCode);
  return entry.isCapital || entry.population >= MIN_EXONYM_POPULATION;
}

/** Returns the GeoNames alternate in `language` if it improves on the gazetteer's name. */
function findAlternateName(entry: GazetteerEntry, language: Language): string | null {
  const alternate = ALTERNATE_NAMES.get(String(entry.id))?.[language];
  if (!alternate || alternate === entry.name || UNUSABLE_ALTERNATE.test(alternate)) return null;
  const isImprovement =
    normalizeName(alternate) === normalizeName(entry.name)
      ? countNonAsciiCharacters(alternate) >= countNonAsciiCharacters(entry.name)
      : isExonymTrusted(entry, language);
  return isImprovement ? alternate : null;
}

function deriveNames(entry: GazetteerEntry): LocalizedNames {
  const { countryCode } = entry;
  const en = correctSpelling(findAlternateName(entry, 'en') ?? entry.name, countryCode);

  function deriveName(language: Language): string {
    const alternate = findAlternateName(entry, language);
    if (isRomanized(countryCode))
      return alternate && EXONYM_SPELLING.test(alternate) ? alternate : en;
    if (ENGLISH_SPELLING_COUNTRY_CODES.has(countryCode)) return alternate ?? en;
    return correctSpelling(alternate ?? entry.name, countryCode);
  }

  return { en, es: deriveName('es'), pt: deriveName('pt'), ro: deriveName('ro') };
}

export function getTownNames(entry: GazetteerEntry): LocalizedNames {
  const names = EVERYDAY_NAMES.get(String(entry.id));
  if (!names) return deriveNames(entry);
  const { en, es, pt, ro } = names;
  return { en, es: es || en, pt: pt || en, ro: ro || en };
}

/** Lists the usable GeoNames alternates, including those that `getTownNames` does not display. */
export function listAlternateNames(id: GazetteerEntry['id']): string[] {
  const names = ALTERNATE_NAMES.get(String(id));
  return LANGUAGES.map((language) => names?.[language] ?? '').filter(
    (name) => name !== '' && !UNUSABLE_ALTERNATE.test(name),
  );
}
