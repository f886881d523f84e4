import type { TFunction } from 'i18next';
import { z } from 'zod';
import { parseDecimal } from '../../i18n';

const MAX_AMOUNT = 100_000_000;

/** Turns the text of a money field into a number, or into null when it is empty. */
export const createAmountSchema = (t: TFunction) =>
  z
    .string()
    .trim()
    .refine(
      text => text === '' || (parseDecimal(text) ?? Infinity) <= MAX_AMOUNT,
      t('common.invalidAmount'),
    )
    .transform(parseDecimal);
