import { defineTranslations } from './defineTranslations';

export const spotDetail = defineTranslations({
  en: {
    event: 'Solar eclipse of {{date}}',
    localTimes: 'Local times ({{offset}})',
    elevation: 'elevation {{metres}}\u00A0m',
    select: 'Set as my place',
    selected: 'This is your place',
    action: {
      compared: 'Added',
      openComparison: 'Added. Open the comparison',
      save: 'Save',
      edit: 'Edit',
      directions: 'Directions',
      share: 'Share',
    },
    section: { times: 'When to look', position: 'Where it is', sky: 'What could hide it' },
    path: {
      drawing: 'A cross-section of the path of totality, with this place marked',
      toCentralLine: 'To the central line',
      edge: { inside: 'To the edge', outside: 'Outside the path' },
      gain: {
        inside: 'Totality lasts {{duration}} on the central line, {{gain}} longer than here.',
        outside:
          'Totality begins at the edge of the path and grows to {{duration}} on the central line.',
        none: 'Moving closer to the central line would add nothing.',
      },
    },
  },
  es: {
    event: 'Eclipse de Sol del {{date}}',
    localTimes: 'Horas locales ({{offset}})',
    elevation: '{{metres}}\u00A0m de altitud',
    select: 'Elegir como mi lugar',
    selected: 'Este es tu lugar',
    action: {
      compared: 'Añadido',
      openComparison: 'Añadido. Abrir la comparación',
      save: 'Guardar',
      edit: 'Editar',
      directions: 'Ruta',
      share: 'Compartir',
    },
    section: { times: 'Cuándo mirar', position: 'Dónde está', sky: 'Qué puede taparlo' },
    path: {
      drawing: 'Un corte de la franja de totalidad, con este lugar señalado',
      toCentralLine: 'Hasta la línea de centralidad',
      edge: { inside: 'Hasta el límite', outside: 'Fuera de la franja' },
      gain: {
        inside: 'En la línea de centralidad la totalidad dura {{duration}}, {{gain}} más que aquí.',
        outside:
          'La totalidad empieza en el límite de la franja y llega a {{duration}} en la línea de centralidad.',
        none: 'No ganarías nada acercándote más a la línea de centralidad.',
      },
    },
  },
  pt: {
    event: 'Eclipse do Sol de {{date}}',
    localTimes: 'Horas locais ({{offset}})',
    elevation: '{{metres}}\u00A0m de altitude',
    select: 'Escolher este local',
    selected: 'Este é o seu local',
    action: {
      compared: 'Incluído',
      openComparison: 'Incluído. Abrir a comparação',
      save: 'Guardar',
      edit: 'Editar',
      directions: 'Direções',
      share: 'Partilhar',
    },
    section: { times: 'Quando olhar', position: 'Onde fica', sky: 'O que o pode tapar' },
    path: {
      drawing: 'Um corte da faixa de totalidade, com este local assinalado',
      toCentralLine: 'Até à linha central',
      edge: { inside: 'Até ao limite', outside: 'Fora da faixa' },
      gain: {
        inside: 'Na linha central a totalidade dura {{duration}}, mais {{gain}} do que aqui.',
        outside: 'A totalidade começa no limite da faixa e chega a {{duration}} na linha central.',
        none: 'Não ganharia nada em aproximar-se mais da linha central.',
      },
    },
  },
  ro: {
    event: 'Eclipsa de Soare din {{date}}',
    localTimes: 'Ore locale ({{offset}})',
    elevation: 'altitudine {{metres}}\u00A0m',
    select: 'Alege acest loc',
    selected: 'Acesta este locul tău',
    action: {
      compared: 'Adăugat',
      openComparison: 'Adăugat. Deschide comparația',
      save: 'Salvează',
      edit: 'Editează',
      directions: 'Traseu',
      share: 'Trimite',
    },
    section: { times: 'Când să privești', position: 'Unde se află', sky: 'Ce o poate ascunde' },
    path: {
      drawing: 'O secțiune prin banda de totalitate, cu acest loc marcat',
      toCentralLine: 'Până la linia centrală',
      edge: { inside: 'Până la margine', outside: 'În afara benzii' },
      gain: {
        inside:
          'Pe linia centrală totalitatea durează {{duration}}, cu {{gain}} mai mult decât aici.',
        outside:
          'Totalitatea începe la marginea benzii și ajunge la {{duration}} pe linia centrală.',
        none: 'Nu ai câștiga nimic dacă te-ai apropia de linia centrală.',
      },
    },
  },
});
