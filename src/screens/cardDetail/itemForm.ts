import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createAmountSchema } from '../../components/form/amountSchema';
import { parseDecimal } from '../../i18n/parseDecimal';
import {
  cleanText,
  createLabelSchema,
  createQuantitySchema,
  createTextSchema,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
} from '../../portfolio/itemRules';
import type { Currency, ItemFields } from '../../services/api/types';
import { createOwnValue } from '../../services/sync/changes';
import type { LocalItem } from '../../services/sync/outbox';

export const GRADERS = ['PSA', 'BGS', 'SGC', 'CGC', 'other'] as const;

export const splitTags = (text: string): string[] => [
  ...new Set(text.split(',').map(cleanText).filter(Boolean)),
];

const isValidGrade = (grade: number | null) =>
  grade !== null && grade >= 1 && grade <= 10 && Number.isInteger(grade * 2);

export const createItemSchema = (t: TFunction) =>
  z.object({
    quantity: createQuantitySchema(t),
    purchasePrice: createAmountSchema(t),
    ownValue: createAmountSchema(t),
    grading: z
      .object({
        condition: z.enum(['raw', 'graded']),
        grader: z.enum(GRADERS),
        grade: z.string().transform(parseDecimal),
      })
      .refine(
        ({ condition, grade }) => condition === 'raw' || isValidGrade(grade),
        {
          path: ['grade'],
          error: t('vault.form.invalidGrade'),
        },
      ),
    certNumber: createLabelSchema(t),
    folder: z.string().nullable(),
    tags: z
      .string()
      .transform(splitTags)
      .refine(
        tags =>
          tags.length <= MAX_TAG_COUNT &&
          tags.every(tag => tag.length <= MAX_LABEL_LENGTH),
        t('vault.form.invalidTags', {
          maxCount: MAX_TAG_COUNT,
          maxLength: MAX_LABEL_LENGTH,
        }),
      ),
    notes: createTextSchema(t, MAX_NOTES_LENGTH),
  });

export type ItemFormInput = z.input<ReturnType<typeof createItemSchema>>;
export type ItemFormOutput = z.output<ReturnType<typeof createItemSchema>>;

export const toFormInput = (
  item: LocalItem,
  formatDecimal: (value: number) => string,
): ItemFormInput => ({
  quantity: String(item.quantity),
  purchasePrice: item.purchasePrice
    ? formatDecimal(item.purchasePrice.amount)
    : '',
  ownValue: item.ownValue ? formatDecimal(item.ownValue.amount) : '',
  grading: {
    condition: item.condition,
    grader: item.grader ?? 'PSA',
    grade: item.grade === null ? '' : formatDecimal(item.grade),
  },
  certNumber: item.certNumber ?? '',
  folder: item.folder,
  tags: item.tags.join(', '),
  notes: item.notes,
});

/** An amount stays in the currency in which it was entered. */
export const getFieldCurrencies = (
  item: LocalItem,
  defaultCurrency: Currency,
) => ({
  purchasePrice: item.purchasePrice?.currency ?? defaultCurrency,
  ownValue: item.ownValue?.currency ?? defaultCurrency,
});

/** Only the edited fields, so that another device's edits of the others survive. */
export const toChangedFields = (
  { purchasePrice, ownValue, grading, ...output }: ItemFormOutput,
  editedNames: (keyof ItemFormInput)[],
  currencies: ReturnType<typeof getFieldCurrencies>,
): ItemFields => {
  const fieldsByName: Record<keyof ItemFormInput, ItemFields> = {
    quantity: { quantity: output.quantity },
    purchasePrice: {
      purchasePrice:
        purchasePrice === null
          ? null
          : { amount: purchasePrice, currency: currencies.purchasePrice },
    },
    ownValue: {
      ownValue:
        ownValue === null
          ? null
          : createOwnValue({ amount: ownValue, currency: currencies.ownValue }),
    },
    grading:
      grading.condition === 'graded'
        ? grading
        : { condition: 'raw', grader: null, grade: null, certNumber: null },
    certNumber:
      grading.condition === 'graded' ? { certNumber: output.certNumber } : {},
    folder: { folder: output.folder },
    tags: { tags: output.tags },
    notes: { notes: output.notes },
  };
  return Object.assign({}, ...editedNames.map(name => fieldsByName[name]));
};
