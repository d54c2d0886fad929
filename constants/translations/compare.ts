import { defineTranslations } from './defineTranslations';

export const compare = defineTranslations({
  en: {
    refusal: {
      full: 'You can compare up to {{max}} places. Remove one to add another.',
      duplicate: '{{name}} is already in the comparison.',
    },
  },
  es: {
    refusal: {
      full: 'Puedes comparar hasta {{max}} lugares. Quita uno para añadir otro.',
      duplicate: '{{name}} ya está en la comparación.',
    },
  },
  pt: {
    refusal: {
      full: 'Pode comparar até {{max}} locais. Remova um para adicionar outro.',
      duplicate: '{{name}} já está na comparação.',
    },
  },
  ro: {
    refusal: {
      full: 'Poți compara cel mult {{max}} locuri. Scoate unul ca să adaugi altul.',
      duplicate: '{{name}} este deja în comparație.',
    },
  },
});
