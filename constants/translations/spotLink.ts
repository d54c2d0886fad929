import { defineTranslations } from './defineTranslations';

export const spotLink = defineTranslations({
  en: {
    title: 'This link cannot be opened',
    advice: 'Ask the sender to share it again.',
    param: {
      lat: 'latitude',
      lon: 'longitude',
      event: 'eclipse date',
      name: 'name',
      elevation: 'elevation',
      saved: 'saved spot',
    },
    reason: {
      missing: 'The {{param}} is missing.',
      repeated: 'It gives the {{param}} more than once.',
      notNumber: 'The {{param}} is not a number.',
      outOfRange: 'The {{param}} must be between {{min}} and {{max}}.',
      unknownEvent: 'Its date is not one of the eclipses in Umbraline ({{dates}}).',
      tooLong: 'The name is longer than {{max}} characters.',
    },
  },
  es: {
    title: 'No se puede abrir este enlace',
    advice: 'Pide que te lo envíen de nuevo.',
    param: {
      lat: 'la latitud',
      lon: 'la longitud',
      event: 'la fecha del eclipse',
      name: 'el nombre',
      elevation: 'la altitud',
      saved: 'el lugar guardado',
    },
    reason: {
      missing: 'Falta {{param}}.',
      repeated: 'Indica {{param}} más de una vez.',
      notNumber: 'El valor de {{param}} no es un número.',
      outOfRange: 'El valor de {{param}} debe estar entre {{min}} y {{max}}.',
      unknownEvent: 'Su fecha no es la de ningún eclipse de Umbraline ({{dates}}).',
      tooLong: 'El nombre tiene más de {{max}} caracteres.',
    },
  },
  pt: {
    title: 'Não é possível abrir esta ligação',
    advice: 'Peça que lha enviem de novo.',
    param: {
      lat: 'a latitude',
      lon: 'a longitude',
      event: 'a data do eclipse',
      name: 'o nome',
      elevation: 'a altitude',
      saved: 'o local guardado',
    },
    reason: {
      missing: 'Falta {{param}}.',
      repeated: 'Indica {{param}} mais de uma vez.',
      notNumber: 'Nesta ligação, {{param}} não é um número.',
      outOfRange: 'Nesta ligação, {{param}} tem de estar entre {{min}} e {{max}}.',
      unknownEvent: 'A data não é a de nenhum eclipse do Umbraline ({{dates}}).',
      tooLong: 'O nome tem mais de {{max}} caracteres.',
    },
  },
  ro: {
    title: 'Linkul nu poate fi deschis',
    advice: 'Cere să-ți fie trimis din nou.',
    param: {
      lat: 'latitudinea',
      lon: 'longitudinea',
      event: 'data eclipsei',
      name: 'numele',
      elevation: 'altitudinea',
      saved: 'locul salvat',
    },
    reason: {
      missing: 'Lipsește {{param}}.',
      repeated: 'Conține {{param}} de mai multe ori.',
      notNumber: 'În acest link, {{param}} nu este un număr.',
      outOfRange: 'În acest link, {{param}} trebuie să fie între {{min}} și {{max}}.',
      unknownEvent: 'Data nu este a niciunei eclipse din Umbraline ({{dates}}).',
      tooLong: 'Numele are peste {{max}} de caractere.',
    },
  },
});
