import { defineTranslations } from './defineTranslations';

export const safety = defineTranslations({
  en: {
    title: 'Eye safety',
    summary: {
      glasses: {
        title: 'Glasses on while any Sun shows',
        body: 'Even at 99%, the crescent can burn your retina, and you would feel no pain.',
      },
      totality: {
        title: 'Off only during totality',
        body: 'That is only inside the path, between second and third contact (C2 and C3).',
      },
      sky: {
        title: 'The sky outranks the clock',
        body: 'Whatever this app says, if you can see any bright Sun, glasses stay on.',
      },
    },
    guide: {
      choosing: {
        title: 'Choosing glasses',
        body: 'Buy eclipse glasses that meet ISO 12312-2 and name their maker, from a seller you trust: anyone can print the logo. Throw away a scratched or torn pair. Sunglasses and home-made filters pass thousands of times too much light.',
      },
      using: {
        title: 'Using them',
        body: 'Put them on before you look up, and look away before you take them off. They go over your spectacles. Stay with children the whole time.',
      },
      optics: {
        title: 'Cameras, binoculars and telescopes',
        body: 'They need a solar filter of their own, on the front. Never look through one unfiltered, even with eclipse glasses on.',
      },
      stillSunlight: {
        title: 'Still direct sunlight',
        body: 'Baily’s beads and the diamond ring need glasses. So does a Sun behind cloud or low on the horizon.',
      },
      pinhole: {
        title: 'No glasses?',
        body: 'Turn your back to the Sun and let it shine through a pinhole onto a card. Watch the image on the card; never look through the hole.',
      },
      symptoms: {
        title: 'If your sight changes',
        body: 'Symptoms can appear hours later. See an eye specialist promptly.',
      },
    },
    source: 'Based on advice from NASA and the American Astronomical Society.',
  },
  es: {
    title: 'Seguridad ocular',
    summary: {
      glasses: {
        title: 'Gafas puestas mientras se vea algo de Sol',
        body: 'Incluso al 99%, lo que queda puede quemarte la retina sin que sientas dolor.',
      },
      totality: {
        title: 'Sin gafas solo en la totalidad',
        body: 'Es decir, solo dentro de la franja, entre el segundo y el tercer contacto (C2 y C3).',
      },
      sky: {
        title: 'El cielo manda sobre el reloj',
        body: 'Diga lo que diga esta app, si ves algo de Sol brillante, sigue con las gafas puestas.',
      },
    },
    guide: {
      choosing: {
        title: 'Elegir las gafas',
        body: 'Compra gafas de eclipse que cumplan la ISO 12312-2 e indiquen el fabricante, en un comercio de confianza: cualquiera puede imprimir el sello. Tíralas si están rayadas o rotas. Las gafas de sol y los filtros caseros dejan pasar miles de veces más luz de la que es segura.',
      },
      using: {
        title: 'Cómo usarlas',
        body: 'Póntelas antes de mirar arriba y aparta la vista antes de quitártelas. Van sobre tus gafas graduadas. Vigila a los niños en todo momento.',
      },
      optics: {
        title: 'Cámaras, prismáticos y telescopios',
        body: 'Necesitan su propio filtro solar, en la parte delantera. Nunca mires por ellos sin filtro, ni siquiera con gafas de eclipse.',
      },
      stillSunlight: {
        title: 'Sigue siendo luz directa',
        body: 'Las perlas de Baily y el anillo de diamantes se miran con gafas. También el Sol tras las nubes o cerca del horizonte.',
      },
      pinhole: {
        title: '¿No tienes gafas?',
        body: 'Ponte de espaldas al Sol y deja que su luz pase por un agujerito hasta una cartulina. Mira la imagen en la cartulina, nunca por el agujero.',
      },
      symptoms: {
        title: 'Si notas cambios en la vista',
        body: 'Los síntomas pueden aparecer horas después. Acude cuanto antes a un oftalmólogo.',
      },
    },
    source: 'Basado en los consejos de la NASA y la American Astronomical Society.',
  },
  pt: {
    title: 'Segurança ocular',
    summary: {
      glasses: {
        title: 'Óculos postos enquanto se vir algum Sol',
        body: 'Mesmo a 99%, o que resta pode queimar a retina sem que sinta dor.',
      },
      totality: {
        title: 'Sem óculos só na totalidade',
        body: 'Ou seja, só dentro da faixa, entre o segundo e o terceiro contacto (C2 e C3).',
      },
      sky: {
        title: 'O céu manda mais do que o relógio',
        body: 'Diga esta app o que disser, se vir algum Sol brilhante, mantenha os óculos.',
      },
    },
    guide: {
      choosing: {
        title: 'Escolher os óculos',
        body: 'Compre óculos de eclipse que cumpram a ISO 12312-2 e indiquem o fabricante, numa loja de confiança: qualquer pessoa pode imprimir o selo. Deite fora os que estiverem riscados ou rasgados. Óculos de sol e filtros caseiros deixam passar milhares de vezes mais luz do que é seguro.',
      },
      using: {
        title: 'Como usá-los',
        body: 'Ponha-os antes de olhar para cima e desvie o olhar antes de os tirar. Usam-se por cima dos óculos graduados. Vigie sempre as crianças.',
      },
      optics: {
        title: 'Câmaras, binóculos e telescópios',
        body: 'Precisam de um filtro solar próprio, à frente. Nunca olhe por eles sem filtro, nem com óculos de eclipse.',
      },
      stillSunlight: {
        title: 'Continua a ser luz direta',
        body: 'As pérolas de Baily e o anel de diamante veem-se com óculos. O Sol atrás de nuvens ou junto ao horizonte também.',
      },
      pinhole: {
        title: 'Não tem óculos?',
        body: 'Vire as costas ao Sol e deixe a luz passar por um furinho até uma cartolina. Observe a imagem na cartolina, nunca pelo furo.',
      },
      symptoms: {
        title: 'Se notar alterações na visão',
        body: 'Os sintomas podem surgir horas depois. Consulte um oftalmologista sem demora.',
      },
    },
    source: 'Com base nos conselhos da NASA e da American Astronomical Society.',
  },
  ro: {
    title: 'Protecția ochilor',
    summary: {
      glasses: {
        title: 'Cu ochelari cât timp se vede Soarele',
        body: 'Chiar și la 99%, secera rămasă îți poate arde retina fără să simți durere.',
      },
      totality: {
        title: 'Fără ochelari doar în totalitate',
        body: 'Adică numai în interiorul benzii, între al doilea și al treilea contact (C2 și C3).',
      },
      sky: {
        title: 'Cerul contează mai mult decât ceasul',
        body: 'Orice ar spune aplicația, dacă vezi vreo parte strălucitoare din Soare, păstrează ochelarii.',
      },
    },
    guide: {
      choosing: {
        title: 'Alegerea ochelarilor',
        body: 'Cumpără ochelari de eclipsă conformi cu ISO 12312-2, cu numele producătorului, de la un vânzător de încredere: oricine poate tipări sigla. Aruncă-i dacă sunt zgâriați sau rupți. Ochelarii de soare și filtrele improvizate lasă să treacă de mii de ori prea multă lumină.',
      },
      using: {
        title: 'Cum îi folosești',
        body: 'Pune-i înainte să privești în sus și întoarce privirea înainte să îi scoți. Se poartă peste ochelarii de vedere. Supraveghează copiii tot timpul.',
      },
      optics: {
        title: 'Aparate foto, binocluri și telescoape',
        body: 'Au nevoie de propriul filtru solar, montat în față. Nu privi niciodată prin ele fără filtru, nici măcar cu ochelari de eclipsă.',
      },
      stillSunlight: {
        title: 'Tot lumină directă este',
        body: 'Perlele lui Baily și inelul cu diamant se privesc cu ochelari. La fel și Soarele aflat după nori sau aproape de orizont.',
      },
      pinhole: {
        title: 'Nu ai ochelari?',
        body: 'Stai cu spatele la Soare și lasă lumina să treacă printr-un orificiu mic pe un carton. Privește imaginea de pe carton, niciodată prin orificiu.',
      },
      symptoms: {
        title: 'Dacă ți se schimbă vederea',
        body: 'Simptomele pot apărea după câteva ore. Mergi cât mai repede la oftalmolog.',
      },
    },
    source: 'Pe baza recomandărilor NASA și ale American Astronomical Society.',
  },
});
