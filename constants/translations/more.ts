import { defineTranslations } from './defineTranslations';

export const more = defineTranslations({
  en: {
    language: 'Language',
    appearance: 'Appearance',
    appearanceHint: 'Daylight is easier to read in full sun.',
    theme: { night: 'Night', daylight: 'Daylight', system: 'System' },
    timeFormat: 'Time format',
    safetyHint: 'When to look, and through what',
    aboutHint: 'Privacy, accuracy and credits',
  },
  es: {
    language: 'Idioma',
    appearance: 'Aspecto',
    appearanceHint: 'El modo Día se lee mejor a pleno sol.',
    theme: { night: 'Noche', daylight: 'Día', system: 'Sistema' },
    timeFormat: 'Formato de hora',
    safetyHint: 'Cuándo mirar y con qué',
    aboutHint: 'Privacidad, precisión y créditos',
  },
  pt: {
    language: 'Idioma',
    appearance: 'Aspeto',
    appearanceHint: 'O modo Dia lê-se melhor ao sol.',
    theme: { night: 'Noite', daylight: 'Dia', system: 'Sistema' },
    timeFormat: 'Formato da hora',
    safetyHint: 'Quando olhar e com o quê',
    aboutHint: 'Privacidade, precisão e créditos',
  },
  ro: {
    language: 'Limbă',
    appearance: 'Aspect',
    appearanceHint: 'Modul Zi se citește mai ușor în plin soare.',
    theme: { night: 'Noapte', daylight: 'Zi', system: 'Sistem' },
    timeFormat: 'Formatul orei',
    safetyHint: 'Când privești și prin ce',
    aboutHint: 'Confidențialitate, precizie și surse',
  },
});
