export * from './createI18n';
export * from './formatters';
export * from './I18nProvider';
export * from './parseDecimal';
