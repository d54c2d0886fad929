import { defineTranslations } from './defineTranslations';

export const rating = defineTranslations({
  en: {
    badge: { best: 'Best Spot', great: 'Great Spot' },
    quality: 'Viewing quality {{quality}} of {{max}}',
    title: {
      best: 'Why it is a Best Spot',
      great: 'Why it is a Great Spot',
      none: 'Why it has no badge',
    },
    verdict: {
      best: 'Among the best places in its country.',
      great: 'Well worth the trip.',
      cloudyGreat: 'Well worth the trip, though too cloudy for a Best Spot.',
      lowScore: 'Total, but other places offer more.',
      notTotal:
        'The Sun is never fully covered here. Only places inside the path of totality earn a badge.',
      atEdge: 'This close to the edge of the path, totality may not happen at all.',
      sunHidden: 'By the terrain map, the Sun is behind the skyline during totality.',
      unknownCloud:
        'There is no cloud history for a place this remote, so it gets the lowest rating rather than a guess.',
      unknownSkyline:
        'The Sun is low enough for a hill to hide it, and this exact point has no terrain data. With an open view it is better than its rating.',
    },
    tradeOff: {
      none: 'You give up next to nothing: {{duration}} of totality, and only {{cloud}} cloud on average.',
      duration:
        'The trade-off is time: {{duration}} of totality, where the longest is {{longest}}.',
      cloud:
        'The trade-off is the weather: {{duration}} of totality, but {{cloud}} cloud on average.',
      clearance:
        'The trade-off is the low Sun: {{duration}} of totality, but only {{clearance}} above the skyline.',
      margin: 'The trade-off is the edge: it is only {{margin}} inside the path.',
    },
    factor: {
      duration: 'Totality',
      cloud: 'Clear sky',
      clearance: 'Sun above the skyline',
      margin: 'Inside the path',
    },
    detail: {
      duration: '{{share}} of this eclipse’s longest, {{longest}}',
      cloud: '{{cloud}} cloud on average in {{month}}',
      borrowedCloud: '{{cloud}} cloud on average in {{month}} at {{town}}',
      mountainCloud: 'Mountains are often cloudier by day',
      noCloud: 'No town nearby to take a history from',
      clearance: {
        ample: 'Well above the terrain',
        above: 'Low: you need an open view',
        marginal: 'Marginal: check on site',
        hidden: 'Behind the terrain',
      },
      highSun: 'No terrain data, but the Sun is high',
      noSkyline: 'Sun {{altitude}} up, skyline unknown',
      safeMargin: 'Well away from the edge',
      thinMargin: 'Near the edge: each kilometre inward adds time',
    },
  },
  es: {
    badge: { best: 'Lugar óptimo', great: 'Gran lugar' },
    quality: 'Calidad: {{quality}} de {{max}}',
    title: {
      best: 'Por qué es un lugar óptimo',
      great: 'Por qué es un gran lugar',
      none: 'Por qué no tiene distintivo',
    },
    verdict: {
      best: 'Entre los mejores lugares de su país.',
      great: 'Bien merece el viaje.',
      cloudyGreat: 'Bien merece el viaje, aunque es demasiado nuboso para ser óptimo.',
      lowScore: 'Es total, pero otros lugares ofrecen más.',
      notTotal:
        'Aquí el Sol nunca queda cubierto del todo. Solo reciben distintivo los lugares de la franja de totalidad.',
      atEdge: 'Tan cerca del límite de la franja, puede que no llegue a haber totalidad.',
      sunHidden: 'Según el mapa del relieve, el Sol queda tras el horizonte durante la totalidad.',
      unknownCloud:
        'No hay historial de nubes para un lugar tan remoto, así que recibe la nota más baja en vez de una suposición.',
      unknownSkyline:
        'El Sol está tan bajo que un monte podría taparlo, y no hay datos del relieve de este punto. Con la vista despejada es mejor que su nota.',
    },
    tradeOff: {
      none: 'Apenas renuncias a nada: {{duration}} de totalidad y solo un {{cloud}} de nubes de media.',
      duration:
        'La pega es la duración: {{duration}} de totalidad, cuando la más larga es de {{longest}}.',
      cloud:
        'La pega son las nubes: {{duration}} de totalidad, pero un {{cloud}} de nubosidad media.',
      clearance:
        'La pega es el Sol bajo: {{duration}} de totalidad, pero a solo {{clearance}} sobre el horizonte.',
      margin: 'La pega es el límite: está solo {{margin}} dentro de la franja.',
    },
    factor: {
      duration: 'Totalidad',
      cloud: 'Cielo despejado',
      clearance: 'Sol sobre el horizonte',
      margin: 'Dentro de la franja',
    },
    detail: {
      duration: '{{share}} de la más larga de este eclipse, {{longest}}',
      cloud: '{{cloud}} de nubes de media en {{month}}',
      borrowedCloud: '{{cloud}} de nubes de media en {{month}} en {{town}}',
      mountainCloud: 'En la montaña suele haber más nubes de día',
      noCloud: 'No hay ninguna localidad cerca con historial',
      clearance: {
        ample: 'Bien por encima del relieve',
        above: 'Bajo: necesitas una vista despejada',
        marginal: 'Muy justo: compruébalo allí',
        hidden: 'Detrás del relieve',
      },
      highSun: 'Sin datos del relieve, pero el Sol está alto',
      noSkyline: 'Sol a {{altitude}}, horizonte desconocido',
      safeMargin: 'Bien lejos del límite',
      thinMargin: 'Cerca del límite: cada kilómetro hacia dentro suma tiempo',
    },
  },
  pt: {
    badge: { best: 'Local de topo', great: 'Ótimo local' },
    quality: 'Qualidade: {{quality}} em {{max}}',
    title: {
      best: 'Porque é um local de topo',
      great: 'Porque é um ótimo local',
      none: 'Porque não tem distinção',
    },
    verdict: {
      best: 'Entre os melhores locais do seu país.',
      great: 'Vale bem a viagem.',
      cloudyGreat: 'Vale bem a viagem, embora seja demasiado nublado para um local de topo.',
      lowScore: 'É total, mas outros locais oferecem mais.',
      notTotal:
        'Aqui o Sol nunca fica totalmente coberto. Só os locais na faixa de totalidade recebem distinção.',
      atEdge: 'Tão perto do limite da faixa, a totalidade pode nem acontecer.',
      sunHidden: 'Segundo o mapa do relevo, o Sol fica atrás do horizonte durante a totalidade.',
      unknownCloud:
        'Não há histórico de nuvens para um local tão remoto, por isso recebe a nota mais baixa em vez de um palpite.',
      unknownSkyline:
        'O Sol está tão baixo que um monte pode tapá-lo, e não há dados do relevo para este ponto. Com vista desimpedida, é melhor do que a nota indica.',
    },
    tradeOff: {
      none: 'Quase não abdica de nada: {{duration}} de totalidade e apenas {{cloud}} de nuvens em média.',
      duration:
        'O senão é a duração: {{duration}} de totalidade, quando a mais longa é de {{longest}}.',
      cloud:
        'O senão são as nuvens: {{duration}} de totalidade, mas {{cloud}} de nebulosidade média.',
      clearance:
        'O senão é o Sol baixo: {{duration}} de totalidade, mas apenas {{clearance}} acima do horizonte.',
      margin: 'O senão é o limite: fica apenas {{margin}} dentro da faixa.',
    },
    factor: {
      duration: 'Totalidade',
      cloud: 'Céu limpo',
      clearance: 'Sol acima do horizonte',
      margin: 'Dentro da faixa',
    },
    detail: {
      duration: '{{share}} da mais longa deste eclipse, {{longest}}',
      cloud: '{{cloud}} de nuvens em média em {{month}}',
      borrowedCloud: '{{cloud}} de nuvens em média em {{month}} ({{town}})',
      mountainCloud: 'Na montanha costuma haver mais nuvens de dia',
      noCloud: 'Não há nenhuma localidade próxima com histórico',
      clearance: {
        ample: 'Bem acima do relevo',
        above: 'Baixo: precisa de vista desimpedida',
        marginal: 'À justa: verifique no local',
        hidden: 'Atrás do relevo',
      },
      highSun: 'Sem dados do relevo, mas o Sol está alto',
      noSkyline: 'Sol a {{altitude}}, horizonte desconhecido',
      safeMargin: 'Bem longe do limite',
      thinMargin: 'Perto do limite: cada quilómetro para dentro dá mais tempo',
    },
  },
  ro: {
    badge: { best: 'Loc de top', great: 'Loc foarte bun' },
    quality: 'Calitate: {{quality}} din {{max}}',
    title: {
      best: 'De ce este un loc de top',
      great: 'De ce este un loc foarte bun',
      none: 'De ce nu este recomandat',
    },
    verdict: {
      best: 'Printre cele mai bune locuri din țara sa.',
      great: 'Merită din plin drumul.',
      cloudyGreat: 'Merită din plin drumul, deși este prea noros pentru un loc de top.',
      lowScore: 'Eclipsa este totală, dar alte locuri oferă mai mult.',
      notTotal:
        'Aici Soarele nu este acoperit complet. Doar locurile din banda de totalitate sunt recomandate.',
      atEdge: 'Atât de aproape de marginea benzii, totalitatea poate lipsi cu totul.',
      sunHidden:
        'După harta reliefului, Soarele este în spatele orizontului în timpul totalității.',
      unknownCloud:
        'Nu există un istoric al norilor pentru un loc atât de izolat, așa că primește nota minimă, nu o presupunere.',
      unknownSkyline:
        'Soarele este atât de jos încât un deal îl poate ascunde, iar acest punct nu are date de relief. Cu vedere liberă, locul este mai bun decât nota sa.',
    },
    tradeOff: {
      none: 'Nu renunți aproape la nimic: {{duration}} de totalitate și doar {{cloud}} nori în medie.',
      duration:
        'Compromisul este durata: {{duration}} de totalitate, față de maximul de {{longest}}.',
      cloud: 'Compromisul este vremea: {{duration}} de totalitate, dar {{cloud}} nori în medie.',
      clearance:
        'Compromisul este Soarele jos: {{duration}} de totalitate, dar la doar {{clearance}} deasupra orizontului.',
      margin: 'Compromisul este marginea: se află la doar {{margin}} în interiorul benzii.',
    },
    factor: {
      duration: 'Totalitate',
      cloud: 'Cer senin',
      clearance: 'Soarele peste orizont',
      margin: 'În interiorul benzii',
    },
    detail: {
      duration: '{{share}} din maximul acestei eclipse, {{longest}}',
      cloud: '{{cloud}} nori în medie în {{month}}',
      borrowedCloud: '{{cloud}} nori în medie în {{month}} la {{town}}',
      mountainCloud: 'La munte sunt adesea mai mulți nori ziua',
      noCloud: 'Nicio localitate apropiată nu are istoric',
      clearance: {
        ample: 'Mult deasupra reliefului',
        above: 'Jos: ai nevoie de vedere liberă',
        marginal: 'La limită: verifică la fața locului',
        hidden: 'În spatele reliefului',
      },
      highSun: 'Fără date de relief, dar Soarele este sus',
      noSkyline: 'Soarele la {{altitude}}, orizont necunoscut',
      safeMargin: 'Departe de margine',
      thinMargin: 'Aproape de margine: fiecare kilometru spre interior adaugă timp',
    },
  },
});
