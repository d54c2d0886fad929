import 'i18next';

import type { TRANSLATIONS } from '../../constants/translations';

type Sections = typeof TRANSLATIONS;

declare module 'i18next' {
  interface CustomTypeOptions {
    enableSelector: false;
    resources: { translation: { [Section in keyof Sections]: Sections[Section]['en'] } };
  }
}
