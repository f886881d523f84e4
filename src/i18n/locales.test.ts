import openApi from '../../server/openapi.json';
import { LANGUAGES } from '../stores/settingsStore';
import { resources } from './createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;

const flattenMessages = (messages: object, prefix = ''): [string, string][] =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );

const getPlaceholders = (message = '') =>
  [...(message.match(PLACEHOLDER) ?? [])].sort();

const english = new Map(flattenMessages(resources.en.translation));

const getExpectedKeys = (language: string) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...english.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
      : key,
  );
  return [...new Set(keys)];
};

/** A plural form that English lacks, such as `_many`, corresponds to `_other`. */
const getEnglishMessage = (key: string) =>
  english.get(key) ?? english.get(key.replace(PLURAL_SUFFIX, '_other'));

describe.each(LANGUAGES)('%s', language => {
  const messages = new Map(flattenMessages(resources[language].translation));
  const expectedKeys = getExpectedKeys(language);

  test('has a message for every key and plural form', () => {
    expect(expectedKeys.filter(key => !messages.get(key))).toEqual([]);
  });

  test('has no extra key or plural form', () => {
    const keys = [...messages.keys()];
    expect(keys.filter(key => !expectedKeys.includes(key))).toEqual([]);
  });

  test('has the placeholders of the English message', () => {
    for (const [key, message] of messages) {
      expect({ [key]: getPlaceholders(message) }).toEqual({
        [key]: getPlaceholders(getEnglishMessage(key)),
      });
    }
  });
});

test.each(['ErrorCode', 'IdentificationError'] as const)(
  'every %s of the server has a message',
  schemaName => {
    const codes = openApi.components.schemas[schemaName].enum;
    expect(codes.filter(code => !english.has(`errors.${code}`))).toEqual([]);
  },
);
