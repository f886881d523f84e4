import openApi from '../../server/openapi.json';
import { getMessages } from '../../tests/support/messages';
import { LANGUAGES } from '../stores/settingsStore';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;

const getPlaceholders = (message = '') =>
  [...(message.match(PLACEHOLDER) ?? [])].sort();

const english = getMessages('en');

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
  const messages = getMessages(language);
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
