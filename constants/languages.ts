export const LANGUAGES = ['en', 'es', 'pt', 'ro'] as const;

export type Language = (typeof LANGUAGES)[number];

/** BCP 47 tags. pt-PT matters: its plural rule for zero differs from Brazilian Portuguese. */
export const LOCALE_TAGS: Record<Language, string> = { en: 'en', es: 'es', pt: 'pt-PT', ro: 'ro' };

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  ro: 'Română',
};
