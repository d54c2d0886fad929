import { defineTranslations } from './defineTranslations';

export const queryErrors = defineTranslations({
  en: {
    tooLong: {
      title: 'That text is too long',
      body: 'Enter only a place name, coordinates or a map link.',
    },
    latitudeRange: {
      title: 'Latitude out of range',
      body: 'It must be between −90 and 90, and it comes before the longitude.',
    },
    longitudeRange: { title: 'Longitude out of range', body: 'It must be between −180 and 180.' },
    minutesRange: { title: 'Minutes or seconds out of range', body: 'Both must be below 60.' },
    ambiguousSeparator: {
      title: 'Where does the latitude end?',
      body: 'These numbers can be read in more than one way. Separate the two values, as in 36,014; -5,604.',
    },
    ambiguousDash: {
      title: 'Is that dash a minus sign?',
      body: 'For west, write 36.014, -5.604. For east, remove the dash.',
    },
    conflictingSign: {
      title: 'A minus sign and a compass letter',
      body: 'Together they leave the direction unclear. Keep one of them.',
    },
    sameAxis: {
      title: 'Two latitudes, or two longitudes',
      body: 'One value needs N or S, and the other E or W.',
    },
    linkWithoutCoordinates: {
      title: 'No coordinates found in this link',
      body: 'Open it in your maps app and copy the coordinates from there.',
    },
    incomplete: {
      title: 'Latitude, then longitude',
      body: 'Enter both, as in 36.014, -5.604 or 35°42′N 0°38′W.',
    },
  },
  es: {
    tooLong: {
      title: 'El texto es demasiado largo',
      body: 'Escribe solo un lugar, unas coordenadas o un enlace de mapa.',
    },
    latitudeRange: {
      title: 'Latitud fuera de rango',
      body: 'Debe estar entre −90 y 90, y va antes que la longitud.',
    },
    longitudeRange: { title: 'Longitud fuera de rango', body: 'Debe estar entre −180 y 180.' },
    minutesRange: { title: 'Minutos o segundos fuera de rango', body: 'Deben ser menores que 60.' },
    ambiguousSeparator: {
      title: '¿Dónde acaba la latitud?',
      body: 'Estos números admiten más de una lectura. Separa los dos valores, como en 36,014; -5,604.',
    },
    ambiguousDash: {
      title: '¿Ese guion es un signo menos?',
      body: 'Para el oeste, escribe 36.014, -5.604. Para el este, quita el guion.',
    },
    conflictingSign: {
      title: 'Signo menos y punto cardinal a la vez',
      body: 'Juntos no dejan clara la dirección. Deja solo uno.',
    },
    sameAxis: {
      title: 'Dos latitudes o dos longitudes',
      body: 'Un valor necesita N o S, y el otro E u O.',
    },
    linkWithoutCoordinates: {
      title: 'No se han encontrado coordenadas en el enlace',
      body: 'Ábrelo en tu aplicación de mapas y cópialas desde allí.',
    },
    incomplete: {
      title: 'Primero la latitud, luego la longitud',
      body: 'Escribe las dos, como en 36.014, -5.604 o 35°42′N 0°38′O.',
    },
  },
  pt: {
    tooLong: {
      title: 'O texto é demasiado longo',
      body: 'Escreva apenas um local, coordenadas ou uma ligação de mapa.',
    },
    latitudeRange: {
      title: 'Latitude fora do intervalo',
      body: 'Tem de estar entre −90 e 90, e vem antes da longitude.',
    },
    longitudeRange: {
      title: 'Longitude fora do intervalo',
      body: 'Tem de estar entre −180 e 180.',
    },
    minutesRange: {
      title: 'Minutos ou segundos fora do intervalo',
      body: 'Têm de ser inferiores a 60.',
    },
    ambiguousSeparator: {
      title: 'Onde acaba a latitude?',
      body: 'Estes números têm mais de uma leitura. Separe os dois valores, como em 36,014; -5,604.',
    },
    ambiguousDash: {
      title: 'Esse traço é um sinal negativo?',
      body: 'Para oeste, escreva 36.014, -5.604. Para leste, retire o traço.',
    },
    conflictingSign: {
      title: 'Sinal negativo e ponto cardeal',
      body: 'Juntos, não deixam clara a direção. Deixe apenas um.',
    },
    sameAxis: {
      title: 'Duas latitudes ou duas longitudes',
      body: 'Um valor precisa de N ou S, e o outro de E ou O.',
    },
    linkWithoutCoordinates: {
      title: 'Não foram encontradas coordenadas na ligação',
      body: 'Abra-a na sua aplicação de mapas e copie-as de lá.',
    },
    incomplete: {
      title: 'Primeiro a latitude, depois a longitude',
      body: 'Escreva as duas, como em 36.014, -5.604 ou 35°42′N 0°38′O.',
    },
  },
  ro: {
    tooLong: {
      title: 'Textul este prea lung',
      body: 'Scrie doar un loc, coordonate sau un link de hartă.',
    },
    latitudeRange: {
      title: 'Latitudine în afara intervalului',
      body: 'Trebuie să fie între −90 și 90 și se scrie înaintea longitudinii.',
    },
    longitudeRange: {
      title: 'Longitudine în afara intervalului',
      body: 'Trebuie să fie între −180 și 180.',
    },
    minutesRange: {
      title: 'Minute sau secunde în afara intervalului',
      body: 'Trebuie să fie sub 60.',
    },
    ambiguousSeparator: {
      title: 'Unde se termină latitudinea?',
      body: 'Numerele pot fi citite în mai multe feluri. Desparte cele două valori, ca în 36,014; -5,604.',
    },
    ambiguousDash: {
      title: 'Liniuța este un minus?',
      body: 'Pentru vest, scrie 36.014, -5.604. Pentru est, șterge liniuța.',
    },
    conflictingSign: {
      title: 'Și minus, și punct cardinal',
      body: 'Împreună lasă direcția neclară. Păstrează doar unul.',
    },
    sameAxis: {
      title: 'Două latitudini sau două longitudini',
      body: 'O valoare are nevoie de N sau S, cealaltă de E sau V.',
    },
    linkWithoutCoordinates: {
      title: 'Nu s-au găsit coordonate în link',
      body: 'Deschide-l în aplicația de hărți și copiază-le de acolo.',
    },
    incomplete: {
      title: 'Întâi latitudinea, apoi longitudinea',
      body: 'Scrie-le pe amândouă, ca în 36.014, -5.604 sau 35°42′N 0°38′V.',
    },
  },
});
