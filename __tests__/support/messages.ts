import type { Language } from '../../constants/languages';
import { TRANSLATIONS } from '../../constants/translations';

function flattenCatalog(node: unknown, path: string): [key: string, text: string][] {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    flattenCatalog(child, `${path}.${key}`),
  );
}

export function listMessages(language: Language) {
  return Object.entries(TRANSLATIONS).flatMap(([section, catalogs]) =>
    flattenCatalog(catalogs[language], section),
  );
}
