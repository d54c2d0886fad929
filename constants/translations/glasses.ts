import { defineTranslations } from './defineTranslations';

export const glasses = defineTranslations({
  en: { on: 'Glasses on' },
  es: { on: 'Gafas puestas' },
  pt: { on: 'Óculos postos' },
  ro: { on: 'Cu ochelari' },
});
