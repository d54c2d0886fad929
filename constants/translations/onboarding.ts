import { defineTranslations } from './defineTranslations';

export const onboarding = defineTranslations({
  en: {
    step: 'Step {{step}} of {{total}}',
    promise: 'Works offline. No account, no tracking.',
    safety: {
      title: 'Your eyes come first',
      body: 'Three rules keep an eclipse safe to watch.',
    },
    place: { title: 'Where will you be?', body: 'On {{date}}. You can change it later.' },
  },
  es: {
    step: 'Paso {{step}} de {{total}}',
    promise: 'Funciona sin conexión. Sin cuenta ni rastreo.',
    safety: {
      title: 'Tus ojos, lo primero',
      body: 'Tres reglas para ver un eclipse sin riesgo.',
    },
    place: { title: '¿Dónde estarás?', body: 'El {{date}}. Podrás cambiarlo.' },
  },
  pt: {
    step: 'Passo {{step}} de {{total}}',
    promise: 'Funciona sem rede. Sem conta nem rastreio.',
    safety: {
      title: 'Primeiro, os seus olhos',
      body: 'Três regras para ver um eclipse em segurança.',
    },
    place: { title: 'Onde vai estar?', body: 'A {{date}}. Pode mudar depois.' },
  },
  ro: {
    step: 'Pasul {{step}} din {{total}}',
    promise: 'Merge offline. Fără cont, fără urmărire.',
    safety: {
      title: 'Mai întâi, ochii tăi',
      body: 'Trei reguli ca să privești eclipsa în siguranță.',
    },
    place: { title: 'Unde vei fi?', body: 'Pe {{date}}. Poți schimba oricând.' },
  },
});
