import { defineTranslations } from './defineTranslations';

export const search = defineTranslations({
  en: {
    title: { select: 'Choose a place', compare: 'Compare with…' },
    field: 'Search for a place',
    placeholder: 'Town or coordinates',
    clear: 'Clear the search',
    section: {
      saved: 'Your saved spots',
      suggested: 'Great places to see it',
      towns: 'Towns',
      similar: 'Did you mean',
      coordinates: 'At these coordinates',
      online: 'More places, found online',
    },
    nearTown: '{{displacement}} of {{town}}',
    searching: 'Searching online…',
    noResults: {
      title: 'No place by that name',
      body: 'Check the spelling, try a larger town nearby, or paste coordinates such as 36.014, -5.604.',
    },
    unavailable: {
      title: 'Search unavailable',
      body: 'The online search did not answer. The towns on this phone and coordinates still work.',
    },
    location: {
      action: 'Use my location',
      busy: 'Finding your position…',
      approximate:
        'Your position is known only to within {{distance}}. Turn on precise location for exact times.',
      denied: {
        title: 'Location access is off',
        body: 'Search for your town instead, or allow location for Umbraline in settings.',
      },
      noFix: {
        title: 'No position available',
        body: 'Check that location is switched on for this phone, or search for your town.',
      },
      timeout: {
        title: 'No position yet',
        body: 'The signal is better under open sky. Try again there, or search for your town.',
      },
    },
  },
  es: {
    title: { select: 'Elige un lugar', compare: 'Comparar con…' },
    field: 'Buscar un lugar',
    placeholder: 'Ciudad o coordenadas',
    clear: 'Borrar la búsqueda',
    section: {
      saved: 'Tus lugares guardados',
      suggested: 'Buenos lugares para verlo',
      towns: 'Localidades',
      similar: 'Quizá buscabas',
      coordinates: 'En estas coordenadas',
      online: 'Más lugares, encontrados en línea',
    },
    nearTown: 'a {{displacement}} de {{town}}',
    searching: 'Buscando en línea…',
    noResults: {
      title: 'Ningún lugar con ese nombre',
      body: 'Revisa la ortografía, prueba con una localidad cercana más grande o pega unas coordenadas como 36.014, -5.604.',
    },
    unavailable: {
      title: 'Búsqueda no disponible',
      body: 'La búsqueda en línea no ha respondido. Las localidades de este teléfono y las coordenadas siguen funcionando.',
    },
    location: {
      action: 'Usar mi ubicación',
      busy: 'Buscando tu posición…',
      approximate:
        'Tu posición tiene un margen de {{distance}}. Activa la ubicación exacta para tener horas precisas.',
      denied: {
        title: 'Sin acceso a la ubicación',
        body: 'Busca tu localidad o permite que Umbraline use la ubicación en los ajustes.',
      },
      noFix: {
        title: 'Posición no disponible',
        body: 'Comprueba que la ubicación del teléfono está activada o busca tu localidad.',
      },
      timeout: {
        title: 'Aún no hay posición',
        body: 'La señal es mejor a cielo abierto. Reinténtalo allí o busca tu localidad.',
      },
    },
  },
  pt: {
    title: { select: 'Escolha um local', compare: 'Comparar com…' },
    field: 'Pesquisar um local',
    placeholder: 'Local ou coordenadas',
    clear: 'Limpar a pesquisa',
    section: {
      saved: 'Os seus locais guardados',
      suggested: 'Bons locais para o ver',
      towns: 'Localidades',
      similar: 'Talvez procure',
      coordinates: 'Nestas coordenadas',
      online: 'Mais locais, encontrados online',
    },
    nearTown: '{{displacement}} de {{town}}',
    searching: 'A pesquisar online…',
    noResults: {
      title: 'Nenhum local com esse nome',
      body: 'Verifique a ortografia, tente uma localidade maior nas proximidades ou cole coordenadas como 36.014, -5.604.',
    },
    unavailable: {
      title: 'Pesquisa indisponível',
      body: 'A pesquisa online não respondeu. As localidades deste telemóvel e as coordenadas continuam a funcionar.',
    },
    location: {
      action: 'Usar a minha localização',
      busy: 'A obter a sua posição…',
      approximate:
        'A sua posição tem uma margem de {{distance}}. Ative a localização exata para ter horas precisas.',
      denied: {
        title: 'Sem acesso à localização',
        body: 'Pesquise a sua localidade ou permita que o Umbraline use a localização nas definições.',
      },
      noFix: {
        title: 'Posição indisponível',
        body: 'Verifique se a localização do telemóvel está ligada ou pesquise a sua localidade.',
      },
      timeout: {
        title: 'Ainda sem posição',
        body: 'O sinal é melhor a céu aberto. Tente de novo lá fora ou pesquise a sua localidade.',
      },
    },
  },
  ro: {
    title: { select: 'Alege un loc', compare: 'Compară cu…' },
    field: 'Caută un loc',
    placeholder: 'Oraș sau coordonate',
    clear: 'Șterge căutarea',
    section: {
      saved: 'Locurile tale salvate',
      suggested: 'Locuri bune de observare',
      towns: 'Localități',
      similar: 'Poate căutai',
      coordinates: 'La aceste coordonate',
      online: 'Alte locuri, găsite online',
    },
    nearTown: '{{displacement}} față de {{town}}',
    searching: 'Se caută online…',
    noResults: {
      title: 'Niciun loc cu acest nume',
      body: 'Verifică ortografia, încearcă o localitate mai mare din apropiere sau lipește coordonate precum 36.014, -5.604.',
    },
    unavailable: {
      title: 'Căutare indisponibilă',
      body: 'Căutarea online nu a răspuns. Localitățile de pe telefon și coordonatele funcționează în continuare.',
    },
    location: {
      action: 'Folosește locația mea',
      busy: 'Se caută poziția ta…',
      approximate:
        'Poziția ta are o marjă de {{distance}}. Activează locația exactă pentru ore precise.',
      denied: {
        title: 'Accesul la locație este oprit',
        body: 'Caută-ți localitatea sau permite aplicației Umbraline accesul la locație din setări.',
      },
      noFix: {
        title: 'Poziție indisponibilă',
        body: 'Verifică dacă locația este pornită pe telefon sau caută-ți localitatea.',
      },
      timeout: {
        title: 'Încă nu avem poziția',
        body: 'Semnalul e mai bun sub cerul liber. Reîncearcă de acolo sau caută-ți localitatea.',
      },
    },
  },
});
