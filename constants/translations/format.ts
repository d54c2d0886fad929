import { defineTranslations } from './defineTranslations';

const DATE_PATTERNS = {
  short: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  weekday: 'EEE d MMM',
  month: 'LLLL',
  monthInitial: 'LLLLL',
};
const IBERIAN_DATE_PATTERNS = { ...DATE_PATTERNS, long: "d 'de' MMMM 'de' yyyy" };
const DURATIONS = { seconds: '{{seconds}}s', minutesSeconds: '{{minutes}}m\u00A0{{seconds}}s' };

export const format = defineTranslations({
  en: {
    ...DURATIONS,
    datePattern: DATE_PATTERNS,
    compassShort: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
    compass: {
      n: 'north',
      ne: 'north-east',
      e: 'east',
      se: 'south-east',
      s: 'south',
      sw: 'south-west',
      w: 'west',
      nw: 'north-west',
    },
    displacement: '{{distance}} {{direction}}',
    nearTown: 'Near {{town}}',
    atSea: 'At sea',
  },
  es: {
    ...DURATIONS,
    datePattern: IBERIAN_DATE_PATTERNS,
    compassShort: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SO', w: 'O', nw: 'NO' },
    compass: {
      n: 'norte',
      ne: 'noreste',
      e: 'este',
      se: 'sureste',
      s: 'sur',
      sw: 'suroeste',
      w: 'oeste',
      nw: 'noroeste',
    },
    displacement: '{{distance}} al {{direction}}',
    nearTown: 'Cerca de {{town}}',
    atSea: 'En el mar',
  },
  pt: {
    ...DURATIONS,
    datePattern: IBERIAN_DATE_PATTERNS,
    compassShort: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SO', w: 'O', nw: 'NO' },
    compass: {
      n: 'norte',
      ne: 'nordeste',
      e: 'leste',
      se: 'sudeste',
      s: 'sul',
      sw: 'sudoeste',
      w: 'oeste',
      nw: 'noroeste',
    },
    displacement: '{{distance}} a {{direction}}',
    nearTown: 'Perto de {{town}}',
    atSea: 'No mar',
  },
  ro: {
    ...DURATIONS,
    datePattern: DATE_PATTERNS,
    compassShort: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SV', w: 'V', nw: 'NV' },
    compass: {
      n: 'nord',
      ne: 'nord-est',
      e: 'est',
      se: 'sud-est',
      s: 'sud',
      sw: 'sud-vest',
      w: 'vest',
      nw: 'nord-vest',
    },
    displacement: '{{distance}} spre {{direction}}',
    nearTown: 'Lângă {{town}}',
    atSea: 'Pe mare',
  },
});
