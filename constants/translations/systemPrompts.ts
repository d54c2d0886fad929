import { defineTranslations } from './defineTranslations';

/** The reasons that iOS shows in its permission prompts. Only app.config.ts reads them. */
export const systemPrompts = defineTranslations({
  en: {
    location:
      'Umbraline uses your position to work out the eclipse where you stand and to point you towards the Sun.',
    motion: 'Horizon Check uses the phone’s tilt to show how high the Sun will be.',
  },
  es: {
    location:
      'Umbraline usa tu ubicación para calcular el eclipse donde estás y orientarte hacia el Sol.',
    motion:
      'Comprobar horizonte usa la inclinación del teléfono para mostrar a qué altura estará el Sol.',
  },
  pt: {
    location:
      'O Umbraline usa a sua localização para calcular o eclipse onde se encontra e indicar a direção do Sol.',
    motion:
      'Verificar horizonte usa a inclinação do telemóvel para mostrar a que altura estará o Sol.',
  },
  ro: {
    location:
      'Umbraline îți folosește poziția ca să calculeze eclipsa acolo unde ești și să te orienteze spre Soare.',
    motion:
      'Funcția Verifică orizontul folosește înclinarea telefonului ca să arate cât de sus va fi Soarele.',
  },
});
