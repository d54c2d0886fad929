import { defineTranslations } from './defineTranslations';

export const skyStages = defineTranslations({
  en: {
    wholeSun: {
      title: 'Whole Sun',
      hint: 'The Sun is still whole. There is time to check your glasses for scratches.',
    },
    advancing: {
      title: 'Partial phase',
      hint: 'Through eclipse glasses, a dark bite grows at the edge of the Sun.',
    },
    crescent: {
      title: 'Crescent Sun',
      hint: 'Gaps between leaves or fingers cast small crescents on the ground.',
    },
    thinCrescent: {
      title: 'Thin crescent',
      hint: 'The light is dim and silvery, shadows are sharp and the air is cooler.',
    },
    diamondRing: {
      title: 'Diamond ring',
      hint: 'Baily’s beads and the diamond ring shine at the Moon’s edge. Both are direct sunlight.',
    },
    totality: {
      title: 'Totality',
      hint: 'The corona is out, planets appear and the horizon glows all around.',
    },
    receding: {
      title: 'Partial phase',
      hint: 'Daylight returns as the Moon slides away from the Sun.',
    },
    atHorizon: {
      title: 'On the horizon',
      hint: 'The eclipsed Sun meets the horizon. Even this low, it is direct sunlight.',
    },
    belowHorizon: {
      title: 'Out of sight',
      hint: 'This part of the eclipse happens below the horizon.',
    },
  },
  es: {
    wholeSun: {
      title: 'Sol entero',
      hint: 'El Sol sigue entero. Hay tiempo para comprobar que las gafas no están rayadas.',
    },
    advancing: {
      title: 'Fase parcial',
      hint: 'Con las gafas de eclipse se ve crecer un mordisco oscuro en el borde del Sol.',
    },
    crescent: {
      title: 'Sol en hoz',
      hint: 'Los huecos entre las hojas o los dedos proyectan pequeñas medias lunas en el suelo.',
    },
    thinCrescent: {
      title: 'Hoz fina',
      hint: 'La luz es tenue y plateada, las sombras son nítidas y el aire refresca.',
    },
    diamondRing: {
      title: 'Anillo de diamantes',
      hint: 'Las perlas de Baily y el anillo de diamantes brillan en el borde lunar. Son luz solar directa.',
    },
    totality: {
      title: 'Totalidad',
      hint: 'Se ve la corona, aparecen planetas y todo el horizonte resplandece.',
    },
    receding: {
      title: 'Fase parcial',
      hint: 'La luz del día vuelve a medida que la Luna se retira.',
    },
    atHorizon: {
      title: 'En el horizonte',
      hint: 'El Sol eclipsado toca el horizonte. Aun tan bajo, es luz solar directa.',
    },
    belowHorizon: { title: 'Sol oculto', hint: 'Esta parte del eclipse ocurre bajo el horizonte.' },
  },
  pt: {
    wholeSun: {
      title: 'Sol inteiro',
      hint: 'O Sol ainda está inteiro. Há tempo para ver se os óculos têm riscos.',
    },
    advancing: {
      title: 'Fase parcial',
      hint: 'Com os óculos de eclipse vê-se crescer um recorte escuro no bordo do Sol.',
    },
    crescent: {
      title: 'Sol em foice',
      hint: 'Os espaços entre as folhas ou os dedos projetam pequenos crescentes no chão.',
    },
    thinCrescent: {
      title: 'Foice fina',
      hint: 'A luz é fraca e prateada, as sombras são nítidas e o ar arrefece.',
    },
    diamondRing: {
      title: 'Anel de diamante',
      hint: 'As pérolas de Baily e o anel de diamante brilham no bordo da Lua. São luz solar direta.',
    },
    totality: {
      title: 'Totalidade',
      hint: 'Vê-se a coroa, surgem planetas e todo o horizonte brilha.',
    },
    receding: {
      title: 'Fase parcial',
      hint: 'A luz do dia regressa à medida que a Lua se afasta.',
    },
    atHorizon: {
      title: 'No horizonte',
      hint: 'O Sol eclipsado toca o horizonte. Mesmo tão baixo, é luz solar direta.',
    },
    belowHorizon: {
      title: 'Sol oculto',
      hint: 'Esta parte do eclipse acontece abaixo do horizonte.',
    },
  },
  ro: {
    wholeSun: {
      title: 'Soare întreg',
      hint: 'Soarele este încă întreg. Ai timp să verifici dacă ochelarii sunt zgâriați.',
    },
    advancing: {
      title: 'Fază parțială',
      hint: 'Prin ochelarii de eclipsă se vede o mușcătură întunecată care crește la marginea Soarelui.',
    },
    crescent: {
      title: 'Seceră solară',
      hint: 'Spațiile dintre frunze sau degete proiectează mici seceri pe sol.',
    },
    thinCrescent: {
      title: 'Seceră subțire',
      hint: 'Lumina este slabă și argintie, umbrele sunt clare, iar aerul e mai rece.',
    },
    diamondRing: {
      title: 'Inelul cu diamant',
      hint: 'Perlele lui Baily și inelul cu diamant strălucesc la marginea Lunii. Sunt lumină solară directă.',
    },
    totality: {
      title: 'Totalitate',
      hint: 'Se vede coroana, apar planete, iar orizontul luminează de jur împrejur.',
    },
    receding: { title: 'Fază parțială', hint: 'Lumina zilei revine pe măsură ce Luna se retrage.' },
    atHorizon: {
      title: 'La orizont',
      hint: 'Soarele eclipsat atinge orizontul. Chiar și atât de jos, este lumină solară directă.',
    },
    belowHorizon: { title: 'Soare ascuns', hint: 'Această parte a eclipsei are loc sub orizont.' },
  },
});
