import { defineTranslations } from './defineTranslations';

export const queryErrors = defineTranslations({
  en: {
    tooLong: 'That text is too long. Enter only a place name, coordinates or a map link.',
    latitudeRange: 'The latitude must be between −90 and 90. It comes before the longitude.',
    longitudeRange: 'The longitude must be between −180 and 180.',
    minutesRange: 'Minutes and seconds must be below 60.',
    ambiguousSeparator:
      'It is unclear where the latitude ends. Put a space between the two values, as in 36,014 -5,604.',
    conflictingSign:
      'A value has both a minus sign and a compass letter, so its direction is unclear. Keep one of them.',
    sameAxis: 'Both values have the same axis. One needs N or S, and the other E or W.',
    linkWithoutCoordinates:
      'This link holds no coordinates. Open it in your maps app and copy the coordinates from there.',
    incomplete: 'Enter a latitude and then a longitude, as in 36.014, -5.604 or 35°42′N 0°38′W.',
  },
  es: {
    tooLong:
      'El texto es demasiado largo. Escribe solo un lugar, unas coordenadas o un enlace de mapa.',
    latitudeRange: 'La latitud debe estar entre −90 y 90. Va antes que la longitud.',
    longitudeRange: 'La longitud debe estar entre −180 y 180.',
    minutesRange: 'Los minutos y los segundos deben ser menores que 60.',
    ambiguousSeparator:
      'No queda claro dónde acaba la latitud. Separa los dos valores con un espacio, como en 36,014 -5,604.',
    conflictingSign:
      'Un valor lleva a la vez signo menos y punto cardinal, así que su dirección no queda clara. Deja solo uno.',
    sameAxis: 'Los dos valores son del mismo eje. Uno necesita N o S, y el otro E u O.',
    linkWithoutCoordinates:
      'Este enlace no contiene coordenadas. Ábrelo en tu aplicación de mapas y cópialas desde allí.',
    incomplete:
      'Escribe la latitud y después la longitud, como en 36.014, -5.604 o 35°42′N 0°38′O.',
  },
  pt: {
    tooLong:
      'O texto é demasiado longo. Escreva apenas um local, coordenadas ou uma ligação de mapa.',
    latitudeRange: 'A latitude tem de estar entre −90 e 90. Vem antes da longitude.',
    longitudeRange: 'A longitude tem de estar entre −180 e 180.',
    minutesRange: 'Os minutos e os segundos têm de ser inferiores a 60.',
    ambiguousSeparator:
      'Não é claro onde acaba a latitude. Separe os dois valores com um espaço, como em 36,014 -5,604.',
    conflictingSign:
      'Um valor tem sinal negativo e ponto cardeal, pelo que a direção não é clara. Deixe apenas um.',
    sameAxis: 'Os dois valores são do mesmo eixo. Um precisa de N ou S, e o outro de E ou O.',
    linkWithoutCoordinates:
      'Esta ligação não contém coordenadas. Abra-a na sua aplicação de mapas e copie-as de lá.',
    incomplete:
      'Escreva a latitude e depois a longitude, como em 36.014, -5.604 ou 35°42′N 0°38′O.',
  },
  ro: {
    tooLong: 'Textul este prea lung. Scrie doar un loc, coordonate sau un link de hartă.',
    latitudeRange: 'Latitudinea trebuie să fie între −90 și 90. Se scrie înaintea longitudinii.',
    longitudeRange: 'Longitudinea trebuie să fie între −180 și 180.',
    minutesRange: 'Minutele și secundele trebuie să fie sub 60.',
    ambiguousSeparator:
      'Nu e clar unde se termină latitudinea. Pune un spațiu între cele două valori, ca în 36,014 -5,604.',
    conflictingSign:
      'O valoare are și semnul minus, și un punct cardinal, deci direcția nu e clară. Păstrează doar unul.',
    sameAxis: 'Ambele valori sunt pe aceeași axă. Una are nevoie de N sau S, cealaltă de E sau V.',
    linkWithoutCoordinates:
      'Linkul nu conține coordonate. Deschide-l în aplicația de hărți și copiază-le de acolo.',
    incomplete: 'Scrie latitudinea, apoi longitudinea, ca în 36.014, -5.604 sau 35°42′N 0°38′V.',
  },
});
