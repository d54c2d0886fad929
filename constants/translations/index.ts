import { about } from './about';
import { common } from './common';
import { compare } from './compare';
import { cues } from './cues';
import { eclipse } from './eclipse';
import { format } from './format';
import { glasses } from './glasses';
import { home } from './home';
import { map } from './map';
import { more } from './more';
import { onboarding } from './onboarding';
import { queryErrors } from './queryErrors';
import { safety } from './safety';
import { safetyGate } from './safetyGate';
import { savedSpots } from './savedSpots';
import { search } from './search';
import { sky } from './sky';
import { skyStages } from './skyStages';
import { spotDetail } from './spotDetail';
import { weather } from './weather';
import { widget } from './widget';

/** Each property name is the first segment of its translation keys, as in `eclipse.passed`. */
export const TRANSLATIONS = {
  about,
  common,
  compare,
  cues,
  eclipse,
  format,
  glasses,
  home,
  map,
  more,
  onboarding,
  queryErrors,
  safety,
  safetyGate,
  savedSpots,
  search,
  sky,
  skyStages,
  spotDetail,
  weather,
  widget,
};
