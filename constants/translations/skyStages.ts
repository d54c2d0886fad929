import { defineTranslations } from './defineTranslations';

export const skyStages = defineTranslations({
  en: { totality: 'Totality' },
  es: { totality: 'Totalidad' },
  pt: { totality: 'Totalidade' },
  ro: { totality: 'Totalitate' },
});
