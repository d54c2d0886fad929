import { defineTranslations } from './defineTranslations';

export const home = defineTranslations({
  en: {
    changePlace: '{{place}}. Change place',
    inProgress: 'Happening now',
    nextEclipse: 'The next one is on {{date}}.',
    planNext: 'Plan the next eclipse',
    lookBack: 'These were the times here on {{date}}.',
    notVisible: {
      title: 'No eclipse from here',
      night: 'The Sun is below the horizon here while the eclipse happens.',
      outsideShadow: 'The Moon’s shadow misses this place, so the Sun stays whole.',
      action: 'Choose another place',
    },
  },
  es: {
    changePlace: '{{place}}. Cambiar de lugar',
    inProgress: 'En curso',
    nextEclipse: 'El próximo será el {{date}}.',
    planNext: 'Planear el próximo eclipse',
    lookBack: 'Estas fueron las horas aquí el {{date}}.',
    notVisible: {
      title: 'Desde aquí no hay eclipse',
      night: 'Aquí el Sol está bajo el horizonte durante el eclipse.',
      outsideShadow: 'La sombra de la Luna no pasa por aquí, así que el Sol se ve entero.',
      action: 'Elegir otro lugar',
    },
  },
  pt: {
    changePlace: '{{place}}. Mudar de local',
    inProgress: 'A decorrer',
    nextEclipse: 'O próximo é a {{date}}.',
    planNext: 'Planear o próximo eclipse',
    lookBack: 'Estas foram as horas aqui a {{date}}.',
    notVisible: {
      title: 'Daqui não há eclipse',
      night: 'Aqui o Sol está abaixo do horizonte durante o eclipse.',
      outsideShadow: 'A sombra da Lua não passa por aqui, por isso o Sol fica inteiro.',
      action: 'Escolher outro local',
    },
  },
  ro: {
    changePlace: '{{place}}. Schimbă locul',
    inProgress: 'În desfășurare',
    nextEclipse: 'Următoarea are loc pe {{date}}.',
    planNext: 'Planifică următoarea eclipsă',
    lookBack: 'Acestea au fost orele aici pe {{date}}.',
    notVisible: {
      title: 'De aici nu se vede eclipsa',
      night: 'Aici Soarele este sub orizont în timpul eclipsei.',
      outsideShadow: 'Umbra Lunii nu ajunge aici, așa că Soarele rămâne întreg.',
      action: 'Alege alt loc',
    },
  },
});
