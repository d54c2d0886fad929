import { defineTranslations } from './defineTranslations';

export const glasses = defineTranslations({
  en: {
    on: 'Glasses on',
    off: 'Glasses off',
    offDetail: 'Back on in {{time}}, or if any bright Sun shows.',
    reason: {
      beforeTotality: 'Keep them on until the Sun is fully covered.',
      afterTotality: 'Keep them on for the rest of the eclipse.',
      unconfirmed: '{{place}}: totality is due. Glasses stay on while any Sun shows.',
      edge: 'At the edge of the path. Keep them on throughout.',
      partial: 'No totality here. Keep them on throughout.',
    },
    position: {
      allow: 'Use my position',
      noPermission: {
        title: 'Live needs your position',
        body: 'Without it, Umbraline cannot confirm that you are in totality. It stays on this phone.',
      },
      noFix: {
        title: 'Waiting for a precise position',
        body: 'Stand under open sky with precise location turned on. Until then, times are for your selected place.',
      },
      slowClock: {
        title: 'This phone’s clock looks slow',
        body: 'Totality could end sooner than shown. Turn on automatic date and time.',
      },
    },
    backup: {
      title: 'The voice cannot confirm totality',
      notPermitted:
        'It needs an alert that marks the end, even with the phone locked. Allow notifications and, on Android, alarms.',
      failed:
        'This phone could not schedule the alert for the end of totality. Umbraline keeps trying.',
      allow: 'Allow the alert',
    },
  },
  es: {
    on: 'Con gafas',
    off: 'Sin gafas',
    offDetail: 'Póntelas dentro de {{time}}, o en cuanto asome el Sol.',
    reason: {
      beforeTotality: 'Déjatelas puestas hasta que el Sol esté cubierto del todo.',
      afterTotality: 'Llévalas puestas el resto del eclipse.',
      unconfirmed: '{{place}}: se espera totalidad. Lleva las gafas mientras se vea algo de Sol.',
      edge: 'En el límite de la franja. Llévalas todo el tiempo.',
      partial: 'Aquí no hay totalidad. Llévalas todo el tiempo.',
    },
    position: {
      allow: 'Usar mi posición',
      noPermission: {
        title: 'El directo necesita tu posición',
        body: 'Sin ella, Umbraline no puede confirmar que estás en la totalidad. No sale de este teléfono.',
      },
      noFix: {
        title: 'Esperando una posición precisa',
        body: 'Ponte a cielo abierto con la ubicación precisa activada. Mientras, las horas son las del lugar elegido.',
      },
      slowClock: {
        title: 'El reloj del teléfono parece atrasado',
        body: 'La totalidad podría terminar antes de lo indicado. Activa la fecha y la hora automáticas.',
      },
    },
    backup: {
      title: 'La voz no puede confirmar la totalidad',
      notPermitted:
        'Necesita una alerta que marque el final, incluso con el teléfono bloqueado. Permite las notificaciones y, en Android, las alarmas.',
      failed:
        'El teléfono no ha podido programar la alerta del fin de la totalidad. Umbraline sigue intentándolo.',
      allow: 'Permitir la alerta',
    },
  },
  pt: {
    on: 'Com óculos',
    off: 'Sem óculos',
    offDetail: 'Volte a pô-los dentro de {{time}}, ou assim que o Sol aparecer.',
    reason: {
      beforeTotality: 'Mantenha-os até o Sol estar todo coberto.',
      afterTotality: 'Mantenha-os postos até ao fim do eclipse.',
      unconfirmed: '{{place}}: prevê-se totalidade. Use os óculos enquanto se vir algum Sol.',
      edge: 'No limite da faixa. Mantenha-os sempre postos.',
      partial: 'Aqui não há totalidade. Mantenha-os sempre postos.',
    },
    position: {
      allow: 'Usar a minha posição',
      noPermission: {
        title: 'O direto precisa da sua posição',
        body: 'Sem ela, o Umbraline não pode confirmar que está na totalidade. Não sai deste telemóvel.',
      },
      noFix: {
        title: 'A aguardar uma posição exata',
        body: 'Fique a céu aberto com a localização exata ativada. Até lá, as horas são as do local escolhido.',
      },
      slowClock: {
        title: 'O relógio do telemóvel parece atrasado',
        body: 'A totalidade pode terminar antes do indicado. Ative a data e a hora automáticas.',
      },
    },
    backup: {
      title: 'A voz não pode confirmar a totalidade',
      notPermitted:
        'Precisa de um alerta que assinale o fim, mesmo com o telemóvel bloqueado. Permita as notificações e, no Android, os alarmes.',
      failed:
        'O telemóvel não conseguiu agendar o alerta do fim da totalidade. O Umbraline continua a tentar.',
      allow: 'Permitir o alerta',
    },
  },
  ro: {
    on: 'Cu ochelari',
    off: 'Fără ochelari',
    offDetail: 'Pune-i la loc în {{time}} sau imediat ce apare Soarele.',
    reason: {
      beforeTotality: 'Poartă-i până când Soarele este acoperit complet.',
      afterTotality: 'Poartă-i până la sfârșitul eclipsei.',
      unconfirmed: '{{place}}: se așteaptă totalitatea. Poartă-i cât timp se vede Soarele.',
      edge: 'La marginea benzii. Poartă-i tot timpul.',
      partial: 'Aici nu este totalitate. Poartă-i tot timpul.',
    },
    position: {
      allow: 'Folosește poziția mea',
      noPermission: {
        title: 'Live are nevoie de poziția ta',
        body: 'Fără ea, Umbraline nu poate confirma că ești în totalitate. Poziția rămâne pe acest telefon.',
      },
      noFix: {
        title: 'Se așteaptă o poziție precisă',
        body: 'Stai sub cerul liber, cu localizarea precisă activată. Până atunci, orele sunt pentru locul ales.',
      },
      slowClock: {
        title: 'Ceasul telefonului pare în urmă',
        body: 'Totalitatea s-ar putea încheia mai devreme. Activează data și ora automate.',
      },
    },
    backup: {
      title: 'Vocea nu poate confirma totalitatea',
      notPermitted:
        'Are nevoie de o alertă care să anunțe sfârșitul, chiar și cu telefonul blocat. Permite notificările și, pe Android, alarmele.',
      failed:
        'Telefonul nu a putut programa alerta pentru sfârșitul totalității. Umbraline încearcă în continuare.',
      allow: 'Permite alerta',
    },
  },
});
