import { defineTranslations } from './defineTranslations';

export const cloudHistory = defineTranslations({
  en: {
    period: 'In a typical {{month}}',
    figure: 'average cloud cover',
    verdict: {
      clear: 'Very little cloud',
      mostlyClear: 'Mostly clear',
      partlyCloudy: 'Sun and cloud',
      mostlyCloudy: 'Often cloudy',
      overcast: 'Usually overcast',
    },
    year: {
      title: 'Through the year',
      subtitle: 'Average cloud cover in %, 2014–2023',
      sourceTown: 'These figures are for {{town}}, {{distance}} away.',
    },
    missing: {
      title: 'No cloud history here',
      body: 'Averages cover towns and their surroundings. Choose a place nearer a town to see them.',
    },
    path: {
      title: 'Along the path',
      subtitle: 'Average {{month}} cloud, from west to east',
      noTotality: 'no totality here',
      gaps: 'The line averages the towns well inside the path, and is dotted where there are none.',
    },
    limits: {
      title: 'What averages miss',
      resolution:
        'They rank regions, not neighbouring towns: the data has one point about every 100 km.',
      mountains: 'They blend day and night. Mountains are often much cloudier at the eclipse hour.',
      dust: 'They say nothing about desert dust or sea fog.',
    },
  },
  es: {
    period: 'En un {{month}} típico',
    figure: 'de nubosidad media',
    verdict: {
      clear: 'Muy pocas nubes',
      mostlyClear: 'Poco nuboso',
      partlyCloudy: 'Nubes y claros',
      mostlyCloudy: 'A menudo nublado',
      overcast: 'Casi siempre cubierto',
    },
    year: {
      title: 'A lo largo del año',
      subtitle: 'Nubosidad media en %, 2014–2023',
      sourceTown: 'Estos datos son de {{town}}, a {{distance}}.',
    },
    missing: {
      title: 'Aquí no hay historial de nubes',
      body: 'Las medias cubren las poblaciones y sus alrededores. Elige un lugar más cerca de una para verlas.',
    },
    path: {
      title: 'A lo largo de la franja',
      subtitle: 'Nubosidad media de {{month}}, de oeste a este',
      noTotality: 'aquí no hay totalidad',
      gaps: 'La línea es la media de las poblaciones bien dentro de la franja, y es de puntos donde no hay ninguna.',
    },
    limits: {
      title: 'Lo que la media no cuenta',
      resolution: 'Compara regiones, no pueblos vecinos: hay un dato cada 100 km, más o menos.',
      mountains:
        'Mezcla día y noche. En la montaña suele haber muchas más nubes a la hora del eclipse.',
      dust: 'No dice nada de la calima ni de la niebla marina.',
    },
  },
  pt: {
    period: 'Num {{month}} típico',
    figure: 'de nebulosidade média',
    verdict: {
      clear: 'Muito poucas nuvens',
      mostlyClear: 'Pouco nublado',
      partlyCloudy: 'Sol e nuvens',
      mostlyCloudy: 'Muitas vezes nublado',
      overcast: 'Quase sempre encoberto',
    },
    year: {
      title: 'Ao longo do ano',
      subtitle: 'Nebulosidade média em %, 2014–2023',
      sourceTown: 'Estes valores são de {{town}}, a {{distance}}.',
    },
    missing: {
      title: 'Sem histórico de nuvens aqui',
      body: 'As médias abrangem as localidades e os arredores. Escolha um local mais perto de uma para as ver.',
    },
    path: {
      title: 'Ao longo da faixa',
      subtitle: 'Nebulosidade média de {{month}}, de oeste para leste',
      noTotality: 'sem totalidade aqui',
      gaps: 'A linha é a média das localidades bem dentro da faixa e fica pontilhada onde não há nenhuma.',
    },
    limits: {
      title: 'O que as médias não dizem',
      resolution:
        'Comparam regiões, não localidades vizinhas: há um valor a cada 100 km, aproximadamente.',
      mountains:
        'Misturam dia e noite. Na montanha há muitas vezes bem mais nuvens à hora do eclipse.',
      dust: 'Nada dizem sobre poeiras do deserto ou nevoeiro marítimo.',
    },
  },
  ro: {
    period: 'De obicei, în {{month}}',
    figure: 'nebulozitate medie',
    verdict: {
      clear: 'Foarte puțini nori',
      mostlyClear: 'Mai mult senin',
      partlyCloudy: 'Soare și nori',
      mostlyCloudy: 'Adesea noros',
      overcast: 'Cer acoperit',
    },
    year: {
      title: 'De-a lungul anului',
      subtitle: 'Nebulozitate medie în %, 2014–2023',
      sourceTown: 'Valorile sunt pentru {{town}}, la {{distance}}.',
    },
    missing: {
      title: 'Nu există un istoric al norilor aici',
      body: 'Mediile acoperă localitățile și împrejurimile lor. Alege un loc mai aproape de o localitate ca să le vezi.',
    },
    path: {
      title: 'De-a lungul benzii',
      subtitle: 'Nebulozitatea medie din {{month}}, de la vest la est',
      noTotality: 'fără totalitate aici',
      gaps: 'Linia este media localităților aflate bine în interiorul benzii și este punctată unde nu există niciuna.',
    },
    limits: {
      title: 'Ce nu arată mediile',
      resolution: 'Compară regiuni, nu localități vecine: există o valoare la aproximativ 100 km.',
      mountains:
        'Amestecă ziua cu noaptea. La munte sunt adesea mult mai mulți nori la ora eclipsei.',
      dust: 'Nu spun nimic despre praful deșertic sau ceața de pe mare.',
    },
  },
});
