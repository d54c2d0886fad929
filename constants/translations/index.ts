import { about } from './about';
import { common } from './common';
import { cues } from './cues';
import { eclipse } from './eclipse';
import { format } from './format';
import { glasses } from './glasses';
import { home } from './home';
import { more } from './more';
import { safety } from './safety';
import { safetyGate } from './safetyGate';
import { sky } from './sky';
import { skyStages } from './skyStages';

/** Each property name is the first segment of its translation keys, as in `eclipse.passed`. */
export const TRANSLATIONS = {
  about,
  common,
  cues,
  eclipse,
  format,
  glasses,
  home,
  more,
  safety,
  safetyGate,
  sky,
  skyStages,
};
