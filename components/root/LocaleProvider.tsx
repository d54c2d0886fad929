import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createFormatter, type Formatter } from '../../services/i18n/formatter';
import { getI18n } from '../../services/i18n/i18n';
import { useSetting } from './appContext';

const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called inside LocaleProvider');
  return formatter;
}

export function LocaleProvider({ children }: { children: ReactNode }) {
  const language = useSetting('language');
  const timeFormat = useSetting('timeFormat');
  const formatter = useMemo(
    () => createFormatter({ language, timeFormat }),
    [language, timeFormat],
  );
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
