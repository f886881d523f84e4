import type { Currency, ExchangeRates, Money } from '../services/api/types';

export const roundToCents = (amount: number): number =>
  Math.round(amount * 100) / 100;

/** Without a rate for either currency, returns `money` in its own currency. */
export const convertMoney = (
  money: Money,
  currency: Currency,
  rates: ExchangeRates,
): Money => {
  const sourceRate = rates[money.currency];
  const targetRate = rates[currency];
  if (money.currency === currency || !sourceRate || !targetRate) {
    return money;
  }
  return {
    amount: roundToCents((money.amount / sourceRate) * targetRate),
    currency,
  };
};

/** Null when a rate is missing. */
export const convertAmount = (
  money: Money,
  currency: Currency,
  rates: ExchangeRates,
): number | null => {
  const converted = convertMoney(money, currency, rates);
  return converted.currency === currency ? converted.amount : null;
};

export const multiplyMoney = (
  { amount, currency }: Money,
  factor: number,
): Money => ({
  amount: roundToCents(amount * factor),
  currency,
});
