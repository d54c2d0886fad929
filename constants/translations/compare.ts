import { defineTranslations } from './defineTranslations';

export const compare = defineTranslations({
  en: {
    title: 'Compare',
    size: '{{size}} of {{max}} places',
    add: 'Add a place',
    addSelected: 'Add {{name}}',
    remove: 'Remove {{name}}',
    added: 'Added to the comparison ({{size}} of {{max}}).',
    view: 'View',
    best: 'Best of these places',
    refusal: {
      full: 'You can compare up to {{max}} places. Remove one to add another.',
      duplicate: '{{name}} is already in the comparison.',
    },
    empty: {
      title: 'Which place is best?',
      body: 'Add {{min}} to {{max}} places to see their totality, Sun and cloud side by side.',
    },
    single: {
      title: 'Add one more place',
      body: 'With a second place you will see which comes out ahead, and why.',
    },
    atMaximum: 'At maximum eclipse',
    column: { clearSky: 'Clear sky in {{month}}', time: 'Local time' },
    ahead: {
      title: '{{name}} comes out ahead',
      longestAndClearest: 'The longest totality and usually the clearest sky.',
      longest: 'The longest totality and the best rating overall.',
      clearest: 'Not the longest totality, but usually the clearest sky.',
      balanced: 'The best balance of duration, cloud, horizon and distance from the edge.',
      onlyTotal: 'Totality is missed or in doubt at every other place here.',
    },
    level: {
      title: 'Little to choose between {{first}} and {{second}}',
      reason: 'They rate almost the same. Pick the easier trip.',
    },
    clearer: {
      title: 'The forecast favours {{name}}',
      reason: '{{cloud}} cloud at maximum. {{topName}} rates higher, but expects {{topCloud}}.',
    },
    none: {
      title: 'None of these is sure of totality',
      reason: 'Add a place well inside the path to see the corona.',
    },
  },
  es: {
    title: 'Comparar',
    size: '{{size}} de {{max}} lugares',
    add: 'Añadir un lugar',
    addSelected: 'Añadir {{name}}',
    remove: 'Quitar {{name}}',
    added: 'Añadido a la comparación ({{size}} de {{max}}).',
    view: 'Ver',
    best: 'El mejor de estos lugares',
    refusal: {
      full: 'Puedes comparar hasta {{max}} lugares. Quita uno para añadir otro.',
      duplicate: '{{name}} ya está en la comparación.',
    },
    empty: {
      title: '¿Qué lugar es mejor?',
      body: 'Añade de {{min}} a {{max}} lugares para comparar su totalidad, su Sol y sus nubes.',
    },
    single: {
      title: 'Añade un lugar más',
      body: 'Con un segundo lugar verás cuál sale ganando y por qué.',
    },
    atMaximum: 'En el máximo del eclipse',
    column: { clearSky: 'Despejado en {{month}}', time: 'Hora local' },
    ahead: {
      title: '{{name}} sale ganando',
      longestAndClearest: 'La totalidad más larga y, por lo general, el cielo más despejado.',
      longest: 'La totalidad más larga y la mejor valoración en conjunto.',
      clearest: 'No tiene la totalidad más larga, pero suele tener el cielo más despejado.',
      balanced: 'El mejor equilibrio entre duración, nubes, horizonte y distancia al límite.',
      onlyTotal: 'En los demás lugares no se ve la totalidad o es dudosa.',
    },
    level: {
      title: '{{first}} casi empata con {{second}}',
      reason: 'Su valoración es casi igual. Elige el viaje más fácil.',
    },
    clearer: {
      title: 'La previsión favorece a {{name}}',
      reason:
        'Un {{cloud}} de nubes en el máximo. {{topName}} tiene mejor valoración, pero espera un {{topCloud}}.',
    },
    none: {
      title: 'Ninguno tiene asegurada la totalidad',
      reason: 'Añade un lugar bien dentro de la franja para ver la corona.',
    },
  },
  pt: {
    title: 'Comparar',
    size: '{{size}} de {{max}} locais',
    add: 'Adicionar um local',
    addSelected: 'Adicionar {{name}}',
    remove: 'Remover {{name}}',
    added: 'Adicionado à comparação ({{size}} de {{max}}).',
    view: 'Ver',
    best: 'O melhor destes locais',
    refusal: {
      full: 'Pode comparar até {{max}} locais. Remova um para adicionar outro.',
      duplicate: '{{name}} já está na comparação.',
    },
    empty: {
      title: 'Qual é o melhor local?',
      body: 'Adicione {{min}} a {{max}} locais para ver a totalidade, o Sol e as nuvens lado a lado.',
    },
    single: {
      title: 'Adicione mais um local',
      body: 'Com um segundo local verá qual fica à frente e porquê.',
    },
    atMaximum: 'No máximo do eclipse',
    column: { clearSky: 'Céu limpo em {{month}}', time: 'Hora local' },
    ahead: {
      title: '{{name}} fica à frente',
      longestAndClearest: 'A totalidade mais longa e, em geral, o céu mais limpo.',
      longest: 'A totalidade mais longa e a melhor avaliação global.',
      clearest: 'Não tem a totalidade mais longa, mas costuma ter o céu mais limpo.',
      balanced: 'O melhor equilíbrio entre duração, nuvens, horizonte e distância ao limite.',
      onlyTotal: 'Nos outros locais a totalidade não se vê ou é incerta.',
    },
    level: {
      title: '{{first}} e {{second}} quase empatam',
      reason: 'A avaliação é quase igual. Escolha a viagem mais fácil.',
    },
    clearer: {
      title: 'A previsão favorece {{name}}',
      reason:
        '{{cloud}} de nuvens no máximo. {{topName}} tem melhor avaliação, mas espera {{topCloud}}.',
    },
    none: {
      title: 'Nenhum tem a totalidade garantida',
      reason: 'Adicione um local bem dentro da faixa para ver a coroa solar.',
    },
  },
  ro: {
    title: 'Compară',
    size: '{{size}} din {{max}} locuri',
    add: 'Adaugă un loc',
    addSelected: 'Adaugă {{name}}',
    remove: 'Scoate {{name}}',
    added: 'Adăugat în comparație ({{size}} din {{max}}).',
    view: 'Vezi',
    best: 'Cel mai bun dintre aceste locuri',
    refusal: {
      full: 'Poți compara cel mult {{max}} locuri. Scoate unul ca să adaugi altul.',
      duplicate: '{{name}} este deja în comparație.',
    },
    empty: {
      title: 'Care loc e mai bun?',
      body: 'Adaugă între {{min}} și {{max}} locuri ca să le compari totalitatea, Soarele și norii.',
    },
    single: {
      title: 'Mai adaugă un loc',
      body: 'Cu al doilea loc vei vedea care câștigă și de ce.',
    },
    atMaximum: 'La maximul eclipsei',
    column: { clearSky: 'Cer senin în {{month}}', time: 'Ora locală' },
    ahead: {
      title: '{{name}} câștigă',
      longestAndClearest: 'Cea mai lungă totalitate și, de obicei, cel mai senin cer.',
      longest: 'Cea mai lungă totalitate și cea mai bună evaluare generală.',
      clearest: 'Nu are cea mai lungă totalitate, dar are de obicei cel mai senin cer.',
      balanced: 'Cel mai bun echilibru între durată, nori, orizont și distanța față de margine.',
      onlyTotal: 'În celelalte locuri totalitatea nu se vede sau este nesigură.',
    },
    level: {
      title: '{{first}} și {{second}} sunt aproape la egalitate',
      reason: 'Au aproape aceeași evaluare. Alege drumul mai ușor.',
    },
    clearer: {
      title: 'Prognoza favorizează {{name}}',
      reason:
        '{{cloud}} nori la maxim. {{topName}} are o evaluare mai bună, dar se anunță {{topCloud}}.',
    },
    none: {
      title: 'Niciunul nu are totalitatea asigurată',
      reason: 'Adaugă un loc aflat bine în interiorul benzii ca să vezi coroana solară.',
    },
  },
});
