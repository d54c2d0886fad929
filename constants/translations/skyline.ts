import { defineTranslations } from './defineTranslations';

export const skyline = defineTranslations({
  en: {
    title: 'The Sun and the skyline',
    drawing:
      'The Sun’s track during the eclipse. At maximum its altitude is {{altitude}}, to the {{direction}}.',
    label: {
      hidden: 'Hills hide the Sun: they reach {{skyline}}, and it is only {{altitude}} up',
      marginal: 'Marginal: check on site. The Sun is within 1° of the skyline to the {{direction}}',
      openSea: 'Open sea to the {{direction}}',
      highSun: 'The Sun is {{altitude}} up, high above the terrain',
      hills: 'Hills reach {{skyline}} toward the Sun, which is {{altitude}} up',
      lowLand: 'Low skyline to the {{direction}}, with the Sun {{altitude}} up',
    },
    caveat:
      'The terrain map misses buildings, trees and nearby slopes. Check the view when you arrive.',
    noData:
      'There is no terrain data for this place, so the horizon is drawn flat. Check the view when you arrive.',
  },
  es: {
    title: 'El Sol y el horizonte',
    drawing:
      'Recorrido del Sol durante el eclipse. En el máximo su altura es de {{altitude}}, hacia el {{direction}}.',
    label: {
      hidden: 'El relieve tapa el Sol: llega a {{skyline}} y el Sol está a solo {{altitude}}',
      marginal:
        'Muy justo: compruébalo allí. El Sol queda a menos de 1° del horizonte hacia el {{direction}}',
      openSea: 'Mar abierto hacia el {{direction}}',
      highSun: 'El Sol está a {{altitude}}, muy por encima del relieve',
      hills: 'El relieve llega a {{skyline}} hacia el Sol, que está a {{altitude}}',
      lowLand: 'Horizonte bajo hacia el {{direction}}, con el Sol a {{altitude}}',
    },
    caveat:
      'El mapa del relieve no recoge edificios, árboles ni laderas cercanas. Comprueba la vista al llegar.',
    noData:
      'No hay datos del relieve de este lugar, así que el horizonte se dibuja plano. Comprueba la vista al llegar.',
  },
  pt: {
    title: 'O Sol e o horizonte',
    drawing:
      'Trajeto do Sol durante o eclipse. No máximo do eclipse, a altura é de {{altitude}}, a {{direction}}.',
    label: {
      hidden: 'O relevo tapa o Sol: chega aos {{skyline}} e o Sol está apenas a {{altitude}}',
      marginal:
        'À justa: verifique no local. O Sol fica a menos de 1° do horizonte a {{direction}}',
      openSea: 'Mar aberto a {{direction}}',
      highSun: 'O Sol está a {{altitude}}, muito acima do relevo',
      hills: 'O relevo chega a {{skyline}} na direção do Sol, que está a {{altitude}}',
      lowLand: 'Horizonte baixo a {{direction}}, com o Sol a {{altitude}}',
    },
    caveat:
      'O mapa do relevo não inclui edifícios, árvores nem encostas próximas. Verifique a vista ao chegar.',
    noData:
      'Não há dados do relevo para este local, por isso o horizonte aparece plano. Verifique a vista ao chegar.',
  },
  ro: {
    title: 'Soarele și orizontul',
    drawing:
      'Traseul Soarelui în timpul eclipsei. La maxim, înălțimea sa este de {{altitude}}, spre {{direction}}.',
    label: {
      hidden:
        'Relieful ascunde Soarele: urcă la {{skyline}}, iar Soarele este la doar {{altitude}}',
      marginal:
        'La limită: verifică la fața locului. Soarele este la mai puțin de 1° de orizont, spre {{direction}}',
      openSea: 'Mare deschisă spre {{direction}}',
      highSun: 'Soarele este la {{altitude}}, mult deasupra reliefului',
      hills: 'Relieful urcă la {{skyline}} spre Soare, care este la {{altitude}}',
      lowLand: 'Orizont jos spre {{direction}}, cu Soarele la {{altitude}}',
    },
    caveat:
      'Harta reliefului nu include clădiri, copaci sau pante apropiate. Verifică vizibilitatea când ajungi.',
    noData:
      'Nu există date de relief pentru acest loc, așa că orizontul apare plat. Verifică vizibilitatea când ajungi.',
  },
});
