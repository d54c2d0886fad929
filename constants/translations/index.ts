import { about } from './about';
import { common } from './common';
import { eclipse } from './eclipse';
import { format } from './format';
import { home } from './home';
import { more } from './more';
import { safety } from './safety';

/** Each property name is the first segment of its translation keys, as in `home.lowSun.title`. */
export const TRANSLATIONS = { about, common, eclipse, format, home, more, safety };
