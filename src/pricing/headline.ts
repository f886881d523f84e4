import type {
  Currency,
  GradedCondition,
  Money,
  PriceQuote,
} from '../services/api/types';

/** The value that a card is shown with: its slab's if the quote has one, else the raw one. */
export interface Headline {
  low: number;
  mid: number;
  high: number;
  currency: Currency;
  /** Null for raw. */
  condition: GradedCondition | null;
  /** The condition whose sales support the value; null for raw. */
  basis: GradedCondition | null;
  isEstimate: boolean;
  saleCount: number;
  lastSoldAt: string;
}

export const getHeadline = (quote: PriceQuote): Headline | null => {
  const { slab, rawLow, rawMid, rawHigh, lastSoldAt } = quote;
  if (slab?.value) {
    const { grader, grade } = slab.value.basis;
    return {
      ...slab.value,
      condition: { grader: slab.grader, grade: slab.grade },
      basis: grader !== null && grade !== null ? { grader, grade } : null,
    };
  }
  if (
    rawLow === null ||
    rawMid === null ||
    rawHigh === null ||
    lastSoldAt === null
  ) {
    return null;
  }
  return {
    low: rawLow,
    mid: rawMid,
    high: rawHigh,
    currency: quote.currency,
    condition: null,
    basis: null,
    isEstimate: false,
    saleCount: quote.sampleSize,
    lastSoldAt,
  };
};

export const getHeadlineValue = (
  quote: PriceQuote | undefined,
): Money | null => {
  const headline = quote && getHeadline(quote);
  return headline
    ? { amount: headline.mid, currency: headline.currency }
    : null;
};
