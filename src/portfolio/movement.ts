import type { Money } from '../services/api/types';
import type { LocalItem } from '../services/sync/outbox';
import type { PeriodDays } from './history';
import { roundToCents } from './money';
import {
  createGain,
  getLineAmount,
  type Conversion,
  type Gain,
} from './valuation';

export interface Mover {
  item: LocalItem;
  movement: Gain;
}

/** How far the market moved an item's value in the period, or since it was added if that is later. */
export const getPriceMovement = (
  { valuation, quantity }: LocalItem,
  periodDays: PeriodDays,
  conversion: Conversion,
): Gain | null => {
  if (!valuation?.periodStartAmounts) {
    return null;
  }
  const startValue = {
    amount: valuation.periodStartAmounts[`days${periodDays}`],
    currency: valuation.currency,
  };
  return createGain(
    getLineAmount(valuation, quantity, conversion),
    getLineAmount(startValue, quantity, conversion).amount,
  );
};

/** The items whose value moved, from the largest rise to the largest fall. */
export const getMovers = (
  items: LocalItem[],
  periodDays: PeriodDays,
  conversion: Conversion,
): Mover[] =>
  items
    .flatMap(item => {
      const movement = getPriceMovement(item, periodDays, conversion);
      return movement?.currency === conversion.currency && movement.amount !== 0
        ? [{ item, movement }]
        : [];
    })
    .sort((first, second) => second.movement.amount - first.movement.amount);

export const selectTopMovers = (movers: Mover[], count: number) => ({
  risers: movers.slice(0, count).filter(({ movement }) => movement.amount > 0),
  fallers: movers
    .slice(-count)
    .filter(({ movement }) => movement.amount < 0)
    .reverse(),
});

/** Whatever prices do not explain came from cards that were added, removed or regraded. */
export const splitChange = ({ amount, currency }: Money, movers: Mover[]) => {
  const priceAmount = roundToCents(
    movers.reduce((sum, { movement }) => sum + movement.amount, 0),
  );
  return {
    fromPrices: { amount: priceAmount, currency },
    fromCards: { amount: roundToCents(amount - priceAmount), currency },
  };
};
