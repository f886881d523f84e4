import type { TFunction } from 'i18next';
import { z } from 'zod';
import { createIntegerSchema, MIN_YEAR } from '../../portfolio/itemRules';
import type { CardRef } from '../../services/api/types';
import { SPORTS } from './sports';

export const MAX_NAME_LENGTH = 300;
export const MAX_CARD_NUMBER_LENGTH = 40;
const MAX_PRINT_RUN = 1_000_000;

export const createYearSchema = (t: TFunction) => {
  const maxYear = new Date().getFullYear() + 1;
  return createIntegerSchema(
    MIN_YEAR,
    maxYear,
    t('result.details.invalidYear', { min: MIN_YEAR, max: maxYear }),
  );
};

export const createCardDetailsSchema = (t: TFunction) => {
  const text = z.string().trim();
  const optionalText = text.transform(value => value || null);
  const printRun = createIntegerSchema(
    1,
    MAX_PRINT_RUN,
    t('result.details.invalidSerial'),
  );
  return z
    .object({
      player: text.regex(/[\p{L}\p{N}]/u, t('result.details.missingPlayer')),
      team: text,
      sport: z.enum(SPORTS),
      year: createYearSchema(t),
      set: text,
      subset: optionalText,
      cardNumber: text.transform(value => value.replace(/^#\s*/, '')),
      manufacturer: text,
      parallel: optionalText,
      serialNumber: printRun,
      serialTotal: printRun,
      rookie: z.boolean(),
      autograph: z.boolean(),
      memorabilia: z.boolean(),
      insert: z.boolean(),
      shortPrint: z.boolean(),
    })
    .refine(
      ({ serialNumber, serialTotal }) =>
        (serialNumber ?? 0) <= (serialTotal ?? 0),
      {
        path: ['serialNumber'],
        error: t('result.details.serialAboveTotal'),
      },
    );
};

export type CardDetailsFields = z.input<
  ReturnType<typeof createCardDetailsSchema>
>;

export const toCardDetailsFields = (
  card: Partial<CardRef>,
): CardDetailsFields => ({
  player: card.player ?? '',
  team: card.team ?? '',
  sport: card.sport ?? 'other',
  year: String(card.year ?? ''),
  set: card.set ?? '',
  subset: card.subset ?? '',
  cardNumber: card.cardNumber ?? '',
  manufacturer: card.manufacturer ?? '',
  parallel: card.parallel ?? '',
  serialNumber: String(card.serialNumber ?? ''),
  serialTotal: String(card.serialTotal ?? ''),
  rookie: card.rookie ?? false,
  autograph: card.autograph ?? false,
  memorabilia: card.memorabilia ?? false,
  insert: card.insert ?? false,
  shortPrint: card.shortPrint ?? false,
});
