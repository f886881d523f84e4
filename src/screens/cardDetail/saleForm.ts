import { isExists } from 'date-fns/isExists';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createAmountSchema } from '../../components/form/amountSchema';
import { toIsoDate } from '../../portfolio/dates';
import { createQuantitySchema, MIN_YEAR } from '../../portfolio/itemRules';

type DateParts = Record<'day' | 'month' | 'year', string>;

export const toDateParts = (isoDate: string): DateParts => {
  const [year, month, day] = isoDate
    .split('-')
    .map(part => String(Number(part)));
  return { day, month, year };
};

/** Null unless the parts name an existing day that is not in the future. */
const parsePastDate = (parts: DateParts): string | null => {
  const [year, monthIndex, day] = [
    Number(parts.year),
    Number(parts.month) - 1,
    Number(parts.day),
  ];
  const date = new Date(year, monthIndex, day);
  return year >= MIN_YEAR &&
    isExists(year, monthIndex, day) &&
    date <= new Date()
    ? toIsoDate(date)
    : null;
};

export const createSaleSchema = (t: TFunction, maxQuantity: number) =>
  z.object({
    amount: createAmountSchema(t).pipe(z.number(t('common.invalidAmount'))),
    quantity: createQuantitySchema(t, maxQuantity),
    date: z
      .object({ day: z.string(), month: z.string(), year: z.string() })
      .transform(parsePastDate)
      .pipe(z.string(t('vault.sale.invalidDate'))),
  });
