import { resources } from '../../src/i18n/createI18n';
import type { Language } from '../../src/services/api/types';

const flattenMessages = (messages: object, prefix = ''): [string, string][] =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

/** Every message of `language` by its full key, such as `vault.cardCount_one`. */
export const getMessages = (language: Language) =>
  new Map(flattenMessages(resources[language].translation));
