import { CARD } from '../../../tests/support/vaultFixtures';
import { createI18n } from '../../i18n';
import {
  createCardDetailsSchema,
  toCardDetailsFields,
  type CardDetailsFields,
} from './cardDetailsSchema';

const schema = createCardDetailsSchema(createI18n('en').t);
const NEXT_YEAR = new Date().getFullYear() + 1;

const parseFields = (fields: Partial<CardDetailsFields>) =>
  schema.safeParse({ ...toCardDetailsFields(CARD), ...fields });

test('unchanged fields give back the card', () => {
  expect(CARD).toMatchObject(parseFields({}).data!);
});

test.each([
  { year: '1880' },
  { year: String(NEXT_YEAR) },
  { year: '' },
  { player: '大谷' },
  { serialNumber: '099', serialTotal: '99' },
])('accepts %j', fields => {
  expect(parseFields(fields).error).toBeUndefined();
});

test.each([
  [{ year: '1879' }, 'year'],
  [{ year: String(NEXT_YEAR + 1) }, 'year'],
  [{ year: '2e3' }, 'year'],
  [{ player: ' - ' }, 'player'],
  [{ serialNumber: '100', serialTotal: '99' }, 'serialNumber'],
  [{ serialNumber: '5' }, 'serialNumber'],
  [{ serialTotal: '0' }, 'serialTotal'],
])('rejects %j at %s', (fields, expectedField) => {
  expect(parseFields(fields).error?.issues.map(issue => issue.path[0])).toEqual(
    [expectedField],
  );
});

test('a leading # is not part of the card number', () => {
  expect(parseFields({ cardNumber: '# US1' }).data?.cardNumber).toBe('US1');
});
