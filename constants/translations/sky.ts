import { defineTranslations } from './defineTranslations';

export const sky = defineTranslations({
  en: { live: 'Live' },
  es: { live: 'En directo' },
  pt: { live: 'Em direto' },
  ro: { live: 'În direct' },
});
