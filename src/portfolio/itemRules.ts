import type { TFunction } from 'i18next';
import { z } from 'zod';

// These limits repeat server/waxfolio/vault/fields.py, because an edit is accepted while offline.
export const MAX_QUANTITY = 999;
export const MAX_LABEL_LENGTH = 60;
export const MAX_TAG_COUNT = 20;
export const MAX_NOTES_LENGTH = 2000;

/** The earliest year of a card, and so of a sale. */
export const MIN_YEAR = 1880;

/** Removes NUL and unpaired surrogates, which a paste can bring in and the server cannot store. */
export const cleanText = (text: string): string =>
  [...text]
    .filter(
      character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character),
    )
    .join('')
    .trim();

export const createTextSchema = (t: TFunction, maxLength: number) =>
  z
    .string()
    .overwrite(cleanText)
    .max(maxLength, t('vault.form.tooLong', { max: maxLength }));

/** A folder name or certificate number; null when empty. */
export const createLabelSchema = (t: TFunction) =>
  createTextSchema(t, MAX_LABEL_LENGTH).transform(text => text || null);

/** Turns the text of a field into a whole number in the range, or into null when it is empty. */
export const createIntegerSchema = (
  min: number,
  max: number,
  message: string,
) =>
  z
    .string()
    .trim()
    .refine(
      text =>
        text === '' ||
        (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max),
      message,
    )
    .transform(text => (text === '' ? null : Number(text)));

export const createQuantitySchema = (t: TFunction, max = MAX_QUANTITY) => {
  const message = t('vault.form.invalidQuantity', { max });
  return createIntegerSchema(1, max, message).pipe(z.number(message));
};

/** Reuses the spelling of an existing folder or tag that differs only in case. */
export const matchExistingName = (
  name: string,
  existingNames: string[],
): string =>
  existingNames.find(
    existing => existing.toLowerCase() === name.toLowerCase(),
  ) ?? name;
