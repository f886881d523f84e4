import type {
  Currency,
  ExchangeRates,
  GradedCondition,
  Money,
} from '../services/api/types';
import type { LocalItem } from '../services/sync/outbox';
import {
  convertAmount,
  convertMoney,
  multiplyMoney,
  roundToCents,
} from './money';

/** The currency in which to show amounts, and the rates that lead to it. */
export interface Conversion {
  currency: Currency;
  rates: ExchangeRates;
}

export interface Totals {
  value: Money;
  /** Sums in currencies that have no rate; they are not part of `value`. */
  unconvertedValues: Money[];
  cardCount: number;
  unpricedCount: number;
}

export interface Gain extends Money {
  /** Null when the base amount is 0. */
  ratio: number | null;
}

/** A sold item is worth its price. The owner's own value counts only until the card has sales. */
const getUnitValue = (item: LocalItem): Money | null =>
  item.sale ?? item.valuation ?? item.ownValue;

export const isEstimate = (item: LocalItem): boolean =>
  item.valuation !== null &&
  Boolean(item.valuation.isEstimate || item.isValuationStale);

/** Converts per copy, so that three copies are worth exactly three times the unit value shown. */
export const getLineAmount = (
  unitAmount: Money,
  quantity: number,
  { currency, rates }: Conversion,
): Money => multiplyMoney(convertMoney(unitAmount, currency, rates), quantity);

export const getItemValue = (
  item: LocalItem,
  conversion: Conversion,
): Money | null => {
  const unitValue = getUnitValue(item);
  return unitValue && getLineAmount(unitValue, item.quantity, conversion);
};

export const getTotals = (
  items: LocalItem[],
  conversion: Conversion,
): Totals => {
  const sums = new Map<Currency, number>([[conversion.currency, 0]]);
  let cardCount = 0;
  let unpricedCount = 0;
  for (const item of items) {
    const value = getItemValue(item, conversion);
    cardCount += item.quantity;
    if (value === null) {
      unpricedCount += item.quantity;
    } else {
      sums.set(value.currency, (sums.get(value.currency) ?? 0) + value.amount);
    }
  }
  const [value, ...unconvertedValues] = [...sums].map(([currency, sum]) => ({
    amount: roundToCents(sum),
    currency,
  }));
  return { value, unconvertedValues, cardCount, unpricedCount };
};

export const createGain = (value: Money, baseAmount: number): Gain => ({
  amount: roundToCents(value.amount - baseAmount),
  currency: value.currency,
  ratio: baseAmount === 0 ? null : (value.amount - baseAmount) / baseAmount,
});

/**
 * The sale price, or for a held item the current value, less the purchase price. Null when
 * either is unknown or no rate links their currencies.
 */
export const getGain = (
  item: LocalItem,
  conversion: Conversion,
): Gain | null => {
  const unitValue = getUnitValue(item);
  if (unitValue === null || item.purchasePrice === null) {
    return null;
  }
  const value = getLineAmount(unitValue, item.quantity, conversion);
  const unitCost = convertAmount(
    item.purchasePrice,
    value.currency,
    conversion.rates,
  );
  return unitCost === null ? null : createGain(value, unitCost * item.quantity);
};

/** The combined gain of the items that have one in the display currency, or null if none has. */
export const getTotalGain = (
  items: LocalItem[],
  conversion: Conversion,
): Gain | null => {
  const { currency, rates } = conversion;
  let gainAmount: number | null = null;
  let cost = 0;
  for (const item of items) {
    const gain = getGain(item, conversion);
    if (item.purchasePrice && gain?.currency === currency) {
      gainAmount = (gainAmount ?? 0) + gain.amount;
      cost +=
        convertMoney(item.purchasePrice, currency, rates).amount *
        item.quantity;
    }
  }
  return gainAmount === null
    ? null
    : createGain({ amount: cost + gainAmount, currency }, cost);
};

export const getSlab = ({
  condition,
  grader,
  grade,
}: LocalItem): GradedCondition | null =>
  condition === 'graded' && grader !== null && grade !== null
    ? { grader, grade }
    : null;
