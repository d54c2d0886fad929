import { defineTranslations } from './defineTranslations';

export const cues = defineTranslations({
  en: { title: 'Spoken cues' },
  es: { title: 'Guía por voz' },
  pt: { title: 'Guia por voz' },
  ro: { title: 'Ghid vocal' },
});
