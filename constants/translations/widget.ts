import { defineTranslations } from './defineTranslations';

export const widget = defineTranslations({
  en: {
    name: 'Eclipse countdown',
    description: 'Counts the days, then follows each phase, without opening the app.',
    size: {
      small: { name: 'Countdown', description: 'Your place and the time left.' },
      medium: {
        name: 'Your eclipse',
        description: 'What you will see, when and for how long.',
      },
      large: { name: 'Timetable', description: 'Every contact, with the next one marked.' },
    },
    countdownTo: {
      c1: 'First contact in',
      c2: 'Totality in',
      max: 'Maximum in',
      c3: 'Totality ends in',
      c4: 'Last contact in',
      sunrise: 'Sunrise in',
      sunset: 'Sunset in',
    },
    atTime: 'at {{time}}',
    nextEclipse: 'Next eclipse',
    nextEclipseIn: 'Next eclipse in',
    nextContact: 'Next',
    empty: { message: 'Choose where you will watch', footnote: 'Tap to begin' },
    timerNotice: {
      title: 'Make it tick on the day',
      body: 'Without permission for exact alarms, the widget shows each phase’s time instead of a running timer.',
    },
    howTo: {
      title: 'Add it to your home screen',
      hold: 'Touch and hold an empty part of your home screen.',
      ios: {
        find: 'Tap Edit, then Add Widget (or tap +), and search for Umbraline.',
        add: 'Swipe to the size you want and tap Add Widget.',
      },
      android: {
        find: 'Tap Widgets and find Umbraline.',
        add: 'Drag a size onto the screen. Touch and hold it to resize it.',
      },
    },
  },
  es: {
    name: 'Cuenta atrás del eclipse',
    description: 'Cuenta los días y después sigue cada fase, sin abrir la app.',
    size: {
      small: { name: 'Cuenta atrás', description: 'Tu lugar y el tiempo que falta.' },
      medium: { name: 'Tu eclipse', description: 'Qué verás, cuándo y durante cuánto tiempo.' },
      large: { name: 'Horario', description: 'Todos los contactos, con el siguiente marcado.' },
    },
    countdownTo: {
      c1: 'Primer contacto en',
      c2: 'Totalidad en',
      max: 'Máximo en',
      c3: 'Fin de la totalidad en',
      c4: 'Último contacto en',
      sunrise: 'Salida del Sol en',
      sunset: 'Puesta de Sol en',
    },
    atTime: 'Hora: {{time}}',
    nextEclipse: 'Próximo eclipse',
    nextEclipseIn: 'Próximo eclipse en',
    nextContact: 'Siguiente',
    empty: { message: 'Elige dónde lo verás', footnote: 'Toca para empezar' },
    timerNotice: {
      title: 'Cuenta atrás en directo',
      body: 'Sin permiso para alarmas exactas, el widget muestra la hora de cada fase en vez de un temporizador.',
    },
    howTo: {
      title: 'Añádelo a tu pantalla de inicio',
      hold: 'Mantén pulsada una zona vacía de la pantalla de inicio.',
      ios: {
        find: 'Toca Editar y luego Añadir widget (o toca +), y busca Umbraline.',
        add: 'Desliza hasta el tamaño que quieras y toca Añadir widget.',
      },
      android: {
        find: 'Toca Widgets y busca Umbraline.',
        add: 'Arrastra un tamaño a la pantalla. Mantenlo pulsado para redimensionarlo.',
      },
    },
  },
  pt: {
    name: 'Contagem para o eclipse',
    description: 'Conta os dias e depois segue cada fase, sem abrir a aplicação.',
    size: {
      small: { name: 'Contagem decrescente', description: 'O seu local e o tempo que falta.' },
      medium: {
        name: 'O seu eclipse',
        description: 'O que vai ver, quando e durante quanto tempo.',
      },
      large: { name: 'Horário', description: 'Todos os contactos, com o seguinte assinalado.' },
    },
    countdownTo: {
      c1: 'Primeiro contacto em',
      c2: 'Totalidade em',
      max: 'Máximo em',
      c3: 'Fim da totalidade em',
      c4: 'Último contacto em',
      sunrise: 'Nascer do Sol em',
      sunset: 'Pôr do Sol em',
    },
    atTime: 'Hora: {{time}}',
    nextEclipse: 'Próximo eclipse',
    nextEclipseIn: 'Próximo eclipse em',
    nextContact: 'A seguir',
    empty: { message: 'Escolha onde o vai ver', footnote: 'Toque para começar' },
    timerNotice: {
      title: 'Contagem em direto',
      body: 'Sem autorização para alarmes exatos, o widget mostra a hora de cada fase em vez de um temporizador.',
    },
    howTo: {
      title: 'Adicione-o ao ecrã principal',
      hold: 'Mantenha premida uma zona vazia do ecrã principal.',
      ios: {
        find: 'Toque em Editar e em Adicionar widget (ou em +) e procure Umbraline.',
        add: 'Deslize até ao tamanho pretendido e toque em Adicionar widget.',
      },
      android: {
        find: 'Toque em Widgets e procure Umbraline.',
        add: 'Arraste um tamanho para o ecrã. Mantenha-o premido para o redimensionar.',
      },
    },
  },
  ro: {
    name: 'Până la eclipsă',
    description: 'Numără zilele, apoi urmărește fiecare fază, fără să deschizi aplicația.',
    size: {
      small: { name: 'Numărătoare inversă', description: 'Locul tău și timpul rămas.' },
      medium: { name: 'Eclipsa ta', description: 'Ce vei vedea, când și cât timp.' },
      large: { name: 'Orar', description: 'Toate contactele, cu următorul evidențiat.' },
    },
    countdownTo: {
      c1: 'Primul contact în',
      c2: 'Totalitatea în',
      max: 'Maximul în',
      c3: 'Finalul totalității în',
      c4: 'Ultimul contact în',
      sunrise: 'Răsăritul în',
      sunset: 'Apusul în',
    },
    atTime: 'la {{time}}',
    nextEclipse: 'Următoarea eclipsă',
    nextEclipseIn: 'Următoarea eclipsă în',
    nextContact: 'Urmează',
    empty: { message: 'Alege de unde vei privi', footnote: 'Atinge ca să începi' },
    timerNotice: {
      title: 'Numărătoare în timp real',
      body: 'Fără permisiunea pentru alarme exacte, widgetul arată ora fiecărei faze în locul unui cronometru.',
    },
    howTo: {
      title: 'Adaugă-l pe ecranul principal',
      hold: 'Ține apăsat pe o zonă liberă a ecranului principal.',
      ios: {
        find: 'Atinge Editează, apoi Adaugă widget (sau +), și caută Umbraline.',
        add: 'Glisează până la mărimea dorită și atinge Adaugă widget.',
      },
      android: {
        find: 'Atinge Widgeturi și caută Umbraline.',
        add: 'Trage o mărime pe ecran. Ține apăsat pe widget ca să-l redimensionezi.',
      },
    },
  },
});
