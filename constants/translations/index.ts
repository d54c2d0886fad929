import { about } from './about';
import { cloudHistory } from './cloudHistory';
import { common } from './common';
import { compare } from './compare';
import { cues } from './cues';
import { eclipse } from './eclipse';
import { forecast } from './forecast';
import { format } from './format';
import { glasses } from './glasses';
import { home } from './home';
import { horizon } from './horizon';
import { map } from './map';
import { more } from './more';
import { onboarding } from './onboarding';
import { queryErrors } from './queryErrors';
import { rating } from './rating';
import { reminders } from './reminders';
import { safety } from './safety';
import { safetyGate } from './safetyGate';
import { savedSpots } from './savedSpots';
import { search } from './search';
import { sky } from './sky';
import { skyStages } from './skyStages';
import { skyline } from './skyline';
import { spotDetail } from './spotDetail';
import { spotLink } from './spotLink';
import { spots } from './spots';
import { travel } from './travel';
import { weather } from './weather';
import { widget } from './widget';

/** Each property name is the first segment of its translation keys, as in `eclipse.passed`. */
export const TRANSLATIONS = {
  about,
  cloudHistory,
  common,
  compare,
  cues,
  eclipse,
  forecast,
  format,
  glasses,
  home,
  horizon,
  map,
  more,
  onboarding,
  queryErrors,
  rating,
  reminders,
  safety,
  safetyGate,
  savedSpots,
  search,
  sky,
  skyStages,
  skyline,
  spotDetail,
  spotLink,
  spots,
  travel,
  weather,
  widget,
};
