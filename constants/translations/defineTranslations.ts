interface Catalog {
  [key: string]: string | Catalog;
}

/** Romanian has a third plural form: every `_other` key needs a `_few` sibling. */
type RomanianCatalog<English> = {
  [
    Key in keyof English as Key | (Key extends `${infer Stem}_other` ? `${Stem}_few` : never)
  ]: English[Key] extends string ? string : RomanianCatalog<English[Key]>;
};

interface Translations<English> {
  en: English;
  es: NoInfer<English>;
  pt: NoInfer<English>;
  ro: NoInfer<RomanianCatalog<English>>;
}

/** Makes a missing or extra key in any language a compile error. */
export function defineTranslations<English extends Catalog>(
  translations: Translations<English>,
): Translations<English> {
  return translations;
}
