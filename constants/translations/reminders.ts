import { defineTranslations } from './defineTranslations';

const MINUTE_LEAD_TIMES = {
  min5: '5\u00A0min',
  min15: '15\u00A0min',
  min30: '30\u00A0min',
  min60: '60\u00A0min',
};

export const reminders = defineTranslations({
  en: {
    title: 'Reminders',
    channelName: 'Eclipse reminders',
    noneSet: 'None set',
    setCount_one: '{{count}} set',
    setCount_other: '{{count}} set',
    next: 'Next reminder · {{date}}',
    schedule: 'What will arrive',
    leadTime: { ...MINUTE_LEAD_TIMES, min1440: '1\u00A0day' },
    before: '{{leadTime}} before',
    howEarly: 'How long before?',
    phasePassed: 'passed',
    pastSkipped: 'Times already past are skipped.',
    notVisible:
      'There is nothing to remind you of here. Your choices are kept for a place that sees the eclipse.',
    empty: {
      title: 'No upcoming reminders',
      body: 'Reminders work offline and with the app closed.',
      nothingAhead: 'No visible phase is far enough ahead for a reminder.',
      suggest_one: 'Set the suggested reminder',
      suggest_other: 'Set {{count}} suggested reminders',
    },
    blocked: {
      title: 'Notifications are off',
      body: 'No reminder can arrive until you allow them. Your choices are kept.',
      allow: 'Allow notifications',
    },
    inexact: {
      title: 'Reminders can be late',
      body: 'Without permission for exact alarms, Android can hold a reminder back for an hour or more.',
      allow: 'Allow exact alarms',
    },
    failed: {
      title: 'Some reminders are not scheduled',
      body: 'This phone did not accept them. Your choices are kept, and Umbraline keeps trying while it is open.',
    },
    notification: {
      c1: 'First contact at {{time}}',
      c2: 'Totality begins at {{time}}',
      max: 'Maximum at {{time}}',
      c3: 'Totality ends at {{time}}',
    },
    advice: {
      beforeLooking: 'Put eclipse glasses on before looking.',
      whileSunShows: 'Eclipse glasses stay on while any bright Sun shows.',
      beforeEnd: 'Eclipse glasses must be on before then, and whenever any bright Sun shows.',
      throughout: 'Keep eclipse glasses on throughout.',
    },
  },
  es: {
    title: 'Avisos',
    channelName: 'Avisos del eclipse',
    noneSet: 'Ninguno programado',
    setCount_one: '{{count}} programado',
    setCount_other: '{{count}} programados',
    next: 'Próximo aviso · {{date}}',
    schedule: 'Lo que recibirás',
    leadTime: { ...MINUTE_LEAD_TIMES, min1440: '1\u00A0día' },
    before: '{{leadTime}} antes',
    howEarly: '¿Con cuánta antelación?',
    phasePassed: 'ya pasó',
    pastSkipped: 'Se omiten las horas que ya han pasado.',
    notVisible:
      'Aquí no hay nada de lo que avisarte. Tus opciones se guardan para un lugar donde se vea el eclipse.',
    empty: {
      title: 'No hay avisos pendientes',
      body: 'Los avisos llegan sin cobertura y con la app cerrada.',
      nothingAhead: 'No queda ninguna fase visible con margen para un aviso.',
      suggest_one: 'Activar el aviso sugerido',
      suggest_other: 'Activar {{count}} avisos sugeridos',
    },
    blocked: {
      title: 'Las notificaciones están desactivadas',
      body: 'No llegará ningún aviso hasta que las permitas. Tus opciones se guardan.',
      allow: 'Permitir notificaciones',
    },
    inexact: {
      title: 'Los avisos pueden llegar tarde',
      body: 'Sin permiso para alarmas exactas, Android puede retrasar un aviso una hora o más.',
      allow: 'Permitir alarmas exactas',
    },
    failed: {
      title: 'Hay avisos sin programar',
      body: 'El teléfono no los ha aceptado. Tus opciones se guardan y Umbraline sigue intentándolo mientras está abierta.',
    },
    notification: {
      c1: 'Primer contacto: {{time}}',
      c2: 'Inicio de la totalidad: {{time}}',
      max: 'Máximo del eclipse: {{time}}',
      c3: 'Fin de la totalidad: {{time}}',
    },
    advice: {
      beforeLooking: 'Ponte las gafas de eclipse antes de mirar.',
      whileSunShows: 'Lleva las gafas de eclipse mientras asome algo de Sol.',
      beforeEnd:
        'Ten puestas las gafas de eclipse antes de esa hora y siempre que asome algo de Sol.',
      throughout: 'Lleva las gafas de eclipse en todo momento.',
    },
  },
  pt: {
    title: 'Lembretes',
    channelName: 'Lembretes do eclipse',
    noneSet: 'Nenhum agendado',
    setCount_one: '{{count}} agendado',
    setCount_other: '{{count}} agendados',
    next: 'Próximo lembrete · {{date}}',
    schedule: 'O que vai receber',
    leadTime: { ...MINUTE_LEAD_TIMES, min1440: '1\u00A0dia' },
    before: '{{leadTime}} antes',
    howEarly: 'Com que antecedência?',
    phasePassed: 'já passou',
    pastSkipped: 'As horas que já passaram são ignoradas.',
    notVisible:
      'Aqui não há nada a lembrar. As suas escolhas ficam guardadas para um local onde se veja o eclipse.',
    empty: {
      title: 'Sem lembretes pendentes',
      body: 'Os lembretes chegam sem rede e com a aplicação fechada.',
      nothingAhead: 'Não resta nenhuma fase visível com margem para um lembrete.',
      suggest_one: 'Ativar o lembrete sugerido',
      suggest_other: 'Ativar {{count}} lembretes sugeridos',
    },
    blocked: {
      title: 'As notificações estão desativadas',
      body: 'Nenhum lembrete chega enquanto não as permitir. As suas escolhas ficam guardadas.',
      allow: 'Permitir notificações',
    },
    inexact: {
      title: 'Os lembretes podem atrasar-se',
      body: 'Sem autorização para alarmes exatos, o Android pode reter um lembrete uma hora ou mais.',
      allow: 'Permitir alarmes exatos',
    },
    failed: {
      title: 'Há lembretes por agendar',
      body: 'O telemóvel não os aceitou. As suas escolhas ficam guardadas e o Umbraline continua a tentar enquanto estiver aberto.',
    },
    notification: {
      c1: 'Primeiro contacto: {{time}}',
      c2: 'Início da totalidade: {{time}}',
      max: 'Máximo do eclipse: {{time}}',
      c3: 'Fim da totalidade: {{time}}',
    },
    advice: {
      beforeLooking: 'Ponha os óculos de eclipse antes de olhar.',
      whileSunShows: 'Mantenha os óculos de eclipse enquanto se vir algum Sol.',
      beforeEnd:
        'Tenha os óculos de eclipse postos antes dessa hora e sempre que se vir algum Sol.',
      throughout: 'Mantenha sempre os óculos de eclipse.',
    },
  },
  ro: {
    title: 'Mementouri',
    channelName: 'Mementouri pentru eclipsă',
    noneSet: 'Niciunul programat',
    setCount_one: '{{count}} programat',
    setCount_few: '{{count}} programate',
    setCount_other: '{{count}} programate',
    next: 'Urmează · {{date}}',
    schedule: 'Ce vei primi',
    leadTime: { ...MINUTE_LEAD_TIMES, min1440: '1\u00A0zi' },
    before: 'cu {{leadTime}} înainte',
    howEarly: 'Cu cât timp înainte?',
    phasePassed: 'a trecut',
    pastSkipped: 'Orele care au trecut deja sunt omise.',
    notVisible:
      'Aici nu e nimic de amintit. Alegerile tale se păstrează pentru un loc din care se vede eclipsa.',
    empty: {
      title: 'Nu urmează niciun memento',
      body: 'Mementourile sosesc și fără semnal, cu aplicația închisă.',
      nothingAhead: 'Nicio fază vizibilă nu mai lasă timp pentru un memento.',
      suggest_one: 'Activează mementoul sugerat',
      suggest_few: 'Activează {{count}} mementouri sugerate',
      suggest_other: 'Activează {{count}} de mementouri sugerate',
    },
    blocked: {
      title: 'Notificările sunt oprite',
      body: 'Niciun memento nu poate sosi până nu le permiți. Alegerile tale se păstrează.',
      allow: 'Permite notificările',
    },
    inexact: {
      title: 'Mementourile pot întârzia',
      body: 'Fără permisiunea pentru alarme exacte, Android poate amâna un memento cu o oră sau mai mult.',
      allow: 'Permite alarmele exacte',
    },
    failed: {
      title: 'Unele mementouri nu sunt programate',
      body: 'Telefonul nu le-a acceptat. Alegerile tale se păstrează, iar Umbraline reîncearcă cât timp este deschisă.',
    },
    notification: {
      c1: 'Primul contact la {{time}}',
      c2: 'Totalitatea începe la {{time}}',
      max: 'Maximul eclipsei la {{time}}',
      c3: 'Totalitatea se încheie la {{time}}',
    },
    advice: {
      beforeLooking: 'Pune-ți ochelarii de eclipsă înainte să privești.',
      whileSunShows: 'Poartă ochelarii de eclipsă cât timp se vede o parte din Soare.',
      beforeEnd:
        'Poartă ochelarii de eclipsă înainte de această oră și oricând se vede o parte din Soare.',
      throughout: 'Poartă ochelarii de eclipsă tot timpul.',
    },
  },
});
