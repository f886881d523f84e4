import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import type { TFunction } from 'i18next';
import { getLanguageCode } from './createI18n';

interface MoneyLike {
  amount: number;
  currency: string;
}

/** An ISO date or timestamp, or milliseconds since the epoch. */
type DateInput = string | number;

// Hermes has no Intl.RelativeTimeFormat, so relative times come from date-fns.
const DATE_LOCALES: Record<string, Locale> = {
  de,
  en: enUS,
  es,
  fr,
  it,
  pt: ptBR,
};
const MIN_ROUNDED_AMOUNT = 10;
const MINUS_SIGN = '−';

// `new Date('2026-01-31')` is midnight UTC, which is the previous day in the Americas.
const toDate = (input: DateInput): Date =>
  typeof input === 'string' ? parseISO(input) : new Date(input);

const isDateOnly = (input: DateInput): boolean =>
  typeof input === 'string' && !input.includes('T');

// Hermes on iOS has no `signDisplay`.
const addSign = (value: number, magnitude: string): string => {
  if (!/[1-9]/.test(magnitude)) {
    return magnitude;
  }
  return `${value < 0 ? MINUS_SIGN : '+'}${magnitude}`;
};

export const createFormatters = (locale: string, t: TFunction) => {
  // Constructing an Intl formatter costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const formatWith = (value: number, options: Intl.NumberFormatOptions) => {
    const key = JSON.stringify(options);
    const format =
      numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, format);
    return format.format(value);
  };
  const withDigits = (count: number) => ({
    minimumFractionDigits: count,
    maximumFractionDigits: count,
  });
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, options);
    return (input: DateInput) => format.format(toDate(input));
  };

  const formatMoney = ({ amount, currency }: MoneyLike, digitCount = 2) =>
    formatWith(amount, {
      style: 'currency',
      currency,
      ...withDigits(digitCount),
    });
  const formatPercent = (ratio: number, digitCount = 0) =>
    formatWith(ratio, { style: 'percent', ...withDigits(digitCount) });
  const formatDistance = (date: Date, now: Date) =>
    formatDistanceStrict(date, now, {
      addSuffix: true,
      locale: DATE_LOCALES[getLanguageCode(locale)],
    });

  return {
    formatMoney,
    /** Without cents, except for small amounts. */
    formatRoundedMoney: (money: MoneyLike) =>
      formatMoney(
        money,
        Math.abs(money.amount) < MIN_ROUNDED_AMOUNT &&
          !Number.isInteger(money.amount)
          ? 2
          : 0,
      ),
    formatSignedMoney: ({ amount, currency }: MoneyLike, digitCount = 2) =>
      addSign(
        amount,
        formatMoney({ amount: Math.abs(amount), currency }, digitCount),
      ),
    formatPercent,
    formatSignedPercent: (ratio: number) =>
      addSign(ratio, formatPercent(Math.abs(ratio), 1)),
    formatNumber: (value: number) =>
      formatWith(value, { maximumFractionDigits: 2 }),
    /** The initial text of a decimal field, which `parseDecimal` reads back. */
    formatDecimalInput: (value: number) =>
      formatWith(value, { maximumFractionDigits: 2, useGrouping: false }),
    formatDate: createDateFormatter({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    formatDayMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatMonth: createDateFormatter({ month: 'short' }),
    formatRelativeTime: (input: DateInput, now = new Date()): string => {
      const date = toDate(input);
      if (!isDateOnly(input)) {
        return differenceInMinutes(now, date) < 1
          ? t('common.time.justNow')
          : formatDistance(date, now);
      }
      const dayCount = differenceInCalendarDays(now, date);
      if (dayCount > 1) {
        return formatDistance(date, startOfDay(now));
      }
      return t(dayCount === 1 ? 'common.time.yesterday' : 'common.time.today');
    },
  };
};

export type Formatters = ReturnType<typeof createFormatters>;
