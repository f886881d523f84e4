import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';

const FormattersContext = createContext<Formatters | null>(null);

interface I18nProviderProps {
  /** A BCP 47 tag, such as `de` or `de-AT`. */
  locale: string;
  children: ReactNode;
}

export const I18nProvider = ({ locale, children }: I18nProviderProps) => {
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(
    () => createFormatters(locale, i18n.t),
    [locale, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
};

export const useFormatters = (): Formatters => {
  const formatters = useContext(FormattersContext);
  if (formatters === null) {
    throw new Error('useFormatters was called outside an I18nProvider.');
  }
  return formatters;
};
