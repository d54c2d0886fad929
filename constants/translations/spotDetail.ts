import { defineTranslations } from './defineTranslations';

export const spotDetail = defineTranslations({
  en: { share: { event: 'Solar eclipse of {{date}}', times: 'Local times ({{offset}})' } },
  es: { share: { event: 'Eclipse de Sol del {{date}}', times: 'Horas locales ({{offset}})' } },
  pt: { share: { event: 'Eclipse do Sol de {{date}}', times: 'Horas locais ({{offset}})' } },
  ro: { share: { event: 'Eclipsa de Soare din {{date}}', times: 'Ore locale ({{offset}})' } },
});
