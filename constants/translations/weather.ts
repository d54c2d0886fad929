import { defineTranslations } from './defineTranslations';

export const weather = defineTranslations({
  en: {
    stat: { forecast: 'Cloud forecast', history: '{{month}} cloud', unknown: 'Cloud' },
    basis: {
      forecast: 'Forecast {{age}}',
      history: 'Cloud is the {{month}} average, not a forecast',
      mixed: '{{month}} average where there is no forecast',
      unknown: 'No cloud data here',
    },
    age: {
      now: 'updated just now',
      minutes: 'updated {{minutes}} min ago',
      hours: 'updated {{hours}} h ago',
      days_one: 'updated {{count}} day ago',
      days_other: 'updated {{count}} days ago',
      unknown: 'of unknown age',
    },
    sample: 'Sample data',
    credit: 'Based on Open-Meteo.com',
  },
  es: {
    stat: { forecast: 'Nubes previstas', history: 'Nubes en {{month}}', unknown: 'Nubes' },
    basis: {
      forecast: 'Previsión {{age}}',
      history: 'La nubosidad es la media de {{month}}, no una previsión',
      mixed: 'media de {{month}} donde no hay previsión',
      unknown: 'No hay datos de nubosidad aquí',
    },
    age: {
      now: 'recién actualizada',
      minutes: 'actualizada hace {{minutes}} min',
      hours: 'actualizada hace {{hours}} h',
      days_one: 'actualizada hace {{count}} día',
      days_other: 'actualizada hace {{count}} días',
      unknown: 'de antigüedad desconocida',
    },
    sample: 'Datos de ejemplo',
    credit: 'Basado en Open-Meteo.com',
  },
  pt: {
    stat: { forecast: 'Nuvens previstas', history: 'Nuvens em {{month}}', unknown: 'Nuvens' },
    basis: {
      forecast: 'Previsão {{age}}',
      history: 'A nebulosidade é a média de {{month}}, não uma previsão',
      mixed: 'média de {{month}} onde não há previsão',
      unknown: 'Sem dados de nebulosidade aqui',
    },
    age: {
      now: 'atualizada agora mesmo',
      minutes: 'atualizada há {{minutes}} min',
      hours: 'atualizada há {{hours}} h',
      days_one: 'atualizada há {{count}} dia',
      days_other: 'atualizada há {{count}} dias',
      unknown: 'de data desconhecida',
    },
    sample: 'Dados de exemplo',
    credit: 'Com base em Open-Meteo.com',
  },
  ro: {
    stat: { forecast: 'Nori prognozați', history: 'Nori în {{month}}', unknown: 'Nori' },
    basis: {
      forecast: 'Prognoză {{age}}',
      history: 'Nebulozitatea este media lunii {{month}}, nu o prognoză',
      mixed: 'media lunii {{month}} unde nu există prognoză',
      unknown: 'Nu există date despre nori aici',
    },
    age: {
      now: 'actualizată chiar acum',
      minutes: 'actualizată acum {{minutes}} min',
      hours: 'actualizată acum {{hours}} h',
      days_one: 'actualizată acum o zi',
      days_few: 'actualizată acum {{count}} zile',
      days_other: 'actualizată acum {{count}} de zile',
      unknown: 'cu vechime necunoscută',
    },
    sample: 'Date de exemplu',
    credit: 'Pe baza Open-Meteo.com',
  },
});
