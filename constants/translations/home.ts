import { defineTranslations } from './defineTranslations';

export const home = defineTranslations({
  en: {
    followLive: 'Follow it live',
    details: 'How good is this place?',
    detailsHint: 'Rating, skyline, cloud and directions',
    findSun: 'Where will the Sun be?',
    findSunHint: 'Find it with the compass and level',
    nextEclipse: 'The next one is on {{date}}.',
    planNext: 'Plan the next eclipse',
    lookBack: 'These were the times here on {{date}}.',
  },
  es: {
    followLive: 'Seguirlo en directo',
    details: '¿Es un buen lugar?',
    detailsHint: 'Valoración, horizonte, nubes y cómo llegar',
    findSun: '¿Dónde estará el Sol?',
    findSunHint: 'Encuéntralo con la brújula y el nivel',
    nextEclipse: 'El próximo será el {{date}}.',
    planNext: 'Planear el próximo eclipse',
    lookBack: 'Estas fueron las horas aquí el {{date}}.',
  },
  pt: {
    followLive: 'Acompanhar em direto',
    details: 'Este local é bom?',
    detailsHint: 'Avaliação, horizonte, nuvens e como chegar',
    findSun: 'Onde vai estar o Sol?',
    findSunHint: 'Encontre-o com a bússola e o nível',
    nextEclipse: 'O próximo é a {{date}}.',
    planNext: 'Planear o próximo eclipse',
    lookBack: 'Estas foram as horas aqui a {{date}}.',
  },
  ro: {
    followLive: 'Urmărește în direct',
    details: 'Cât de bun este locul?',
    detailsHint: 'Evaluare, orizont, nori și traseu',
    findSun: 'Unde va fi Soarele?',
    findSunHint: 'Află cu busola și nivela',
    nextEclipse: 'Următoarea are loc pe {{date}}.',
    planNext: 'Planifică următoarea eclipsă',
    lookBack: 'Acestea au fost orele aici pe {{date}}.',
  },
});
