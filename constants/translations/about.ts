import { defineTranslations } from './defineTranslations';

export const about = defineTranslations({
  en: {
    title: 'About',
    tagline: 'Where to stand, when to look, and when it is safe.',
    version: 'Version {{version}}',
    privacy: {
      title: 'Privacy',
      body: 'There is no account and no tracking. Your places, notes and reminders stay on this phone. Only map tiles, online place searches and forecasts use the network, and a forecast request gives the position to about a kilometre.',
    },
    accuracy: {
      title: 'Accuracy',
      body: 'Times are calculated on this phone for a smooth Moon, as in official tables. The Moon’s real mountains can shift totality by a few seconds, and by more near the edge of the path. Keep the phone’s clock set automatically.',
    },
    credits: 'Credits',
    subject: {
      predictions: 'Eclipse predictions',
      places: 'Towns',
      sites: 'Viewing sites',
      zones: 'Time zone boundaries',
      coasts: 'Coasts and borders',
      cloud: 'Cloud history',
      terrain: 'Terrain',
      forecast: 'Forecasts and online search',
      fonts: 'Typefaces',
    },
  },
  es: {
    title: 'Acerca de',
    tagline: 'Dónde ponerte, cuándo mirar y cuándo es seguro.',
    version: 'Versión {{version}}',
    privacy: {
      title: 'Privacidad',
      body: 'No hay cuenta ni seguimiento. Tus lugares, notas y avisos se quedan en este teléfono. Solo usan la red los mapas, la búsqueda de lugares en línea y las previsiones, que envían la posición con una precisión de un kilómetro aproximadamente.',
    },
    accuracy: {
      title: 'Precisión',
      body: 'Las horas se calculan en este teléfono para una Luna lisa, como en las tablas oficiales. El relieve real de la Luna puede mover la totalidad unos segundos, y más cerca del límite de la franja. Mantén la hora del teléfono en automático.',
    },
    credits: 'Créditos',
    subject: {
      predictions: 'Predicciones de eclipses',
      places: 'Localidades',
      sites: 'Lugares de observación',
      zones: 'Límites de husos horarios',
      coasts: 'Costas y fronteras',
      cloud: 'Nubosidad histórica',
      terrain: 'Relieve',
      forecast: 'Previsiones y búsqueda en línea',
      fonts: 'Tipografías',
    },
  },
  pt: {
    title: 'Acerca',
    tagline: 'Onde ficar, quando olhar e quando é seguro.',
    version: 'Versão {{version}}',
    privacy: {
      title: 'Privacidade',
      body: 'Não há conta nem rastreio. Os seus locais, notas e lembretes ficam neste telemóvel. Só usam a rede os mapas, a pesquisa de locais online e as previsões, que enviam a posição com uma precisão de cerca de um quilómetro.',
    },
    accuracy: {
      title: 'Precisão',
      body: 'As horas são calculadas neste telemóvel para uma Lua lisa, como nas tabelas oficiais. O relevo real da Lua pode desviar a totalidade alguns segundos, e mais ainda junto ao limite da faixa. Mantenha a hora do telemóvel em automático.',
    },
    credits: 'Créditos',
    subject: {
      predictions: 'Previsões de eclipses',
      places: 'Localidades',
      sites: 'Locais de observação',
      zones: 'Limites dos fusos horários',
      coasts: 'Costas e fronteiras',
      cloud: 'Histórico de nebulosidade',
      terrain: 'Relevo',
      forecast: 'Previsões e pesquisa online',
      fonts: 'Tipos de letra',
    },
  },
  ro: {
    title: 'Despre',
    tagline: 'Unde să stai, când să privești și când este sigur.',
    version: 'Versiunea {{version}}',
    privacy: {
      title: 'Confidențialitate',
      body: 'Nu există cont și nici urmărire. Locurile, notițele și mementourile rămân pe acest telefon. Doar hărțile, căutarea online și prognozele folosesc rețeaua, iar o cerere de prognoză trimite poziția cu o precizie de aproximativ un kilometru.',
    },
    accuracy: {
      title: 'Precizie',
      body: 'Orele sunt calculate pe acest telefon pentru o Lună netedă, ca în tabelele oficiale. Relieful real al Lunii poate deplasa totalitatea cu câteva secunde, iar lângă marginea benzii cu mai mult. Lasă ora telefonului pe reglare automată.',
    },
    credits: 'Surse',
    subject: {
      predictions: 'Predicțiile eclipselor',
      places: 'Localități',
      sites: 'Locuri de observare',
      zones: 'Limitele fusurilor orare',
      coasts: 'Țărmuri și granițe',
      cloud: 'Istoricul nebulozității',
      terrain: 'Relief',
      forecast: 'Prognoze și căutare online',
      fonts: 'Fonturi',
    },
  },
});
