import { defineTranslations } from './defineTranslations';

export const travel = defineTranslations({
  en: {
    nearMiss: {
      title: 'So close, but not total',
      body: 'Even with {{coverage}} covered there is no corona and no darkness. Keep your eclipse glasses on throughout.',
    },
    partial: {
      title: 'Only a partial eclipse here',
      body: 'At most {{coverage}} of the Sun is covered: no corona and no sudden darkness. Keep your eclipse glasses on throughout.',
    },
    edge: {
      title: 'Make sure of totality',
      body: 'At the edge, totality can be much shorter than calculated, or not happen at all. Further into the path it is certain.',
    },
    notVisible: {
      title: 'Where to see it',
      body: 'The corona and the sudden darkness appear only inside the path of totality.',
    },
    destination: {
      nearest: 'Nearest town well inside the path',
      recommended: 'Nearest recommended spot',
      alternative: 'Recommended alternative',
    },
    otherCountry: 'Another country: {{country}}',
    otherTimeZone: 'Another time zone: {{offset}}',
    notice: {
      advisory: {
        title: 'Check official travel advice',
        body: 'Ratings cover the eclipse, not safety or visas. Read your government’s advice for this country before you plan a trip.',
      },
      mecca: {
        title: 'Entry is for Muslims only',
        body: 'Non-Muslims may not enter Mecca or the holy sites around it.',
      },
    },
  },
  es: {
    nearMiss: {
      title: 'Casi, pero no es total',
      body: 'Ni con un {{coverage}} cubierto hay corona ni oscuridad. No te quites las gafas de eclipse en ningún momento.',
    },
    partial: {
      title: 'Aquí el eclipse es solo parcial',
      body: 'Se cubre como mucho un {{coverage}} del Sol: sin corona ni oscuridad repentina. No te quites las gafas de eclipse en ningún momento.',
    },
    edge: {
      title: 'Asegura la totalidad',
      body: 'En el límite, la totalidad puede durar mucho menos de lo calculado o no llegar a producirse. Más adentro de la franja no hay duda.',
    },
    notVisible: {
      title: 'Dónde verlo',
      body: 'La corona y la oscuridad repentina solo aparecen dentro de la franja de totalidad.',
    },
    destination: {
      nearest: 'Lo más cerca, bien dentro de la franja',
      recommended: 'Lugar recomendado más cercano',
      alternative: 'Alternativa recomendada',
    },
    otherCountry: 'Otro país: {{country}}',
    otherTimeZone: 'Otra zona horaria: {{offset}}',
    notice: {
      advisory: {
        title: 'Consulta los consejos oficiales de viaje',
        body: 'La valoración se refiere al eclipse, no a la seguridad ni a los visados. Lee lo que recomienda tu Gobierno sobre este país antes de planear el viaje.',
      },
      mecca: {
        title: 'Solo pueden entrar musulmanes',
        body: 'Los no musulmanes no pueden entrar en La Meca ni en los lugares santos que la rodean.',
      },
    },
  },
  pt: {
    nearMiss: {
      title: 'Quase, mas não é total',
      body: 'Mesmo com {{coverage}} coberto não há coroa nem escuridão. Mantenha sempre os óculos de eclipse postos.',
    },
    partial: {
      title: 'Aqui o eclipse é só parcial',
      body: 'Fica coberto, no máximo, {{coverage}} do Sol: sem coroa nem escuridão súbita. Mantenha sempre os óculos de eclipse postos.',
    },
    edge: {
      title: 'Garanta a totalidade',
      body: 'No limite, a totalidade pode durar muito menos do que o calculado ou nem chegar a acontecer. Mais para dentro da faixa, é certa.',
    },
    notVisible: {
      title: 'Onde o ver',
      body: 'A coroa e a escuridão súbita só surgem dentro da faixa de totalidade.',
    },
    destination: {
      nearest: 'O mais perto, bem dentro da faixa',
      recommended: 'Local recomendado mais próximo',
      alternative: 'Alternativa recomendada',
    },
    otherCountry: 'Outro país: {{country}}',
    otherTimeZone: 'Outro fuso horário: {{offset}}',
    notice: {
      advisory: {
        title: 'Consulte os conselhos oficiais de viagem',
        body: 'As notas avaliam o eclipse, não a segurança nem os vistos. Leia os conselhos do seu Governo sobre este país antes de planear a viagem.',
      },
      mecca: {
        title: 'Entrada só para muçulmanos',
        body: 'Os não muçulmanos não podem entrar em Meca nem nos lugares santos em redor.',
      },
    },
  },
  ro: {
    nearMiss: {
      title: 'Aproape, dar nu e totală',
      body: 'Nici cu {{coverage}} acoperit nu apar coroana și întunericul. Poartă ochelarii de eclipsă tot timpul.',
    },
    partial: {
      title: 'Aici eclipsa este doar parțială',
      body: 'Este acoperit cel mult {{coverage}} din Soare: fără coroană și fără întuneric brusc. Poartă ochelarii de eclipsă tot timpul.',
    },
    edge: {
      title: 'Asigură-ți totalitatea',
      body: 'La margine, totalitatea poate dura mult mai puțin decât s-a calculat sau poate lipsi cu totul. Mai în interiorul benzii este certă.',
    },
    notVisible: {
      title: 'Unde o poți vedea',
      body: 'Coroana și întunericul brusc apar doar în banda de totalitate.',
    },
    destination: {
      nearest: 'Cel mai aproape, bine în interiorul benzii',
      recommended: 'Cel mai apropiat loc recomandat',
      alternative: 'Alternativă recomandată',
    },
    otherCountry: 'Altă țară: {{country}}',
    otherTimeZone: 'Alt fus orar: {{offset}}',
    notice: {
      advisory: {
        title: 'Verifică alertele oficiale de călătorie',
        body: 'Notele privesc eclipsa, nu siguranța sau vizele. Citește recomandările guvernului tău pentru această țară înainte să plănuiești drumul.',
      },
      mecca: {
        title: 'Accesul este permis doar musulmanilor',
        body: 'Nemusulmanii nu pot intra în Mecca și nici în locurile sfinte din jur.',
      },
    },
  },
});
