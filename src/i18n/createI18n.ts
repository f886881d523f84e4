// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

export const resources = {
  de: { translation: de },
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  it: { translation: it },
  pt: { translation: pt },
};

export const getLanguageCode = (locale: string): string => locale.split('-')[0];

/** The device's regional variant of `language`, such as `de-CH`, which decides number and date formats. */
export const selectLocale = (language: string, deviceTags: string[]): string =>
  deviceTags.find(tag => getLanguageCode(tag) === language) ?? language;

export const createI18n = (locale: string): i18n => {
  const instance = createInstance();
  instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources,
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
};
