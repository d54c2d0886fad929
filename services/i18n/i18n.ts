// Hermes has no Intl.PluralRules. Without it i18next drops Romanian's `few` form.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { LOCALE_TAGS, type Language } from '../../constants/languages';
import { TRANSLATIONS } from '../../constants/translations';

function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([section, catalogs]) => [section, catalogs[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: LOCALE_TAGS[language],
    resources: { [LOCALE_TAGS[language]]: { translation } },
    fallbackLng: false,
    initAsync: false,
    // Output is rendered as native text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Partial<Record<Language, i18n>> = {};

/** One instance per language, so that no caller depends on a global current language. */
export function getI18n(language: Language): i18n {
  instances[language] ??= createI18n(language);
  return instances[language];
}
