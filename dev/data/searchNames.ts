import { LANGUAGES, type Language } from '../../constants/languages';
import type { IndexedName } from '../../database/bundled/searchIndex';
import type { Town } from '../../database/bundled/towns';
import { normalizeName } from '../../services/search/normalizeName';
import type { GazetteerEntry } from './gazetteer';

/** Excludes airport codes and the gazetteer's lower-case machine transliterations. */
const LATIN_PROPER_NAME = /^\p{Lu}(?=.*\p{Ll})[\p{Script=Latin} '’-]+$/u;

export function normalizeNames(names: string[]): string[] {
  return [...new Set(names.map(normalizeName))].filter(Boolean);
}

export function listDisplayedNames(town: Town): string[] {
  return normalizeNames(Object.values(town.label.names));
}

/** Lists the gazetteer's aliases, except those such as "London Sutton" that name another town. */
export function listForeignNames(entry: GazetteerEntry, allTownNames: Set<string>): string[] {
  const ownWords = normalizeName(entry.name).split(' ');
  return normalizeNames(entry.aliases.filter((alias) => LATIN_PROPER_NAME.test(alias))).filter(
    (alias) => alias.split(' ').every((word) => ownWords.includes(word) || !allTownNames.has(word)),
  );
}

/** "L'Eliana" is also typed as "L Eliana", and "Saint" and "St" stand for each other. */
function listSpellings(town: Town, language: Language): string[] {
  const name = town.label.names[language];
  return normalizeNames([
    name,
    name.replace(/\b([dl])['’]/gi, '$1 '),
    name.replace(/\bSaint\b/, 'St'),
    name.replace(/\bSt[ .-]/, 'Saint '),
  ]);
}

export function listIndexedNames(town: Town, aliases: string[]): IndexedName[] {
  const spellings = LANGUAGES.map((language) => listSpellings(town, language));
  return normalizeNames([...spellings.flat(), ...aliases]).map((name) => ({
    name,
    languages: LANGUAGES.filter((_, index) => spellings[index]!.includes(name)),
  }));
}
