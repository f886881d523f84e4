import type { TFunction } from 'i18next';
import { createItem } from '../../../tests/support/vaultFixtures';
import {
  createItemSchema,
  toChangedFields,
  toFormInput,
  type ItemFormInput,
} from './itemForm';
import { createSaleSchema } from './saleForm';

const getKey = ((key: string) => key) as TFunction;
const CURRENCIES = { purchasePrice: 'EUR', ownValue: 'EUR' } as const;

const parseForm = (edits: Partial<ItemFormInput>) =>
  createItemSchema(getKey).safeParse({
    ...toFormInput(createItem(), String),
    ...edits,
  });

const getFields = (edits: Partial<ItemFormInput>) =>
  toChangedFields(
    parseForm(edits).data!,
    Object.keys(edits) as (keyof ItemFormInput)[],
    CURRENCIES,
  );

const createGrading = (grade: string) =>
  ({ grading: { condition: 'graded', grader: 'BGS', grade } }) as const;

it.each([
  [
    { purchasePrice: '12,5' },
    { purchasePrice: { amount: 12.5, currency: 'EUR' } },
  ],
  [{ purchasePrice: '' }, { purchasePrice: null }],
  [createGrading('9,5'), { condition: 'graded', grader: 'BGS', grade: 9.5 }],
  [{ tags: ' keeper,, trade ,keeper' }, { tags: ['keeper', 'trade'] }],
  [{ notes: 'a\0b\ud83d 🏀' }, { notes: 'ab 🏀' }],
])('turns %j into only its own fields', (edits, expectedFields) => {
  expect(getFields(edits)).toEqual(expectedFields);
});

it.each([
  { quantity: '0' },
  { quantity: '1000' },
  { quantity: '1.5' },
  { purchasePrice: '-3' },
  createGrading(''),
  createGrading('9.3'),
  createGrading('10.5'),
  { tags: 'x'.repeat(61) },
  { notes: 'x'.repeat(2001) },
])('refuses invalid input %#', edits => {
  expect(parseForm(edits).success).toBe(false);
});

it.each([
  [{ day: '29', month: '2', year: '2024' }, '2024-02-29'],
  [{ day: '29', month: '2', year: '2023' }, undefined],
  [{ day: '1', month: '1', year: '2999' }, undefined],
  [{ day: '', month: '1', year: '24' }, undefined],
])('reads the sale date %j as %s', (date, expectedDate) => {
  expect(
    createSaleSchema(getKey, 1).safeParse({ amount: '5', quantity: '1', date })
      .data?.date,
  ).toBe(expectedDate);
});
