import { roundToCents } from '../portfolio/money';
import type { GradedRow, Grader, PriceQuote } from '../services/api/types';

export const DEFAULT_GRADING_FEE = 25;

export interface GradingGain {
  grade: number;
  /** The graded value, less the raw value and the fee, in the quote's currency. */
  gain: number;
}

/**
 * The gain at each likely grade, highest grade first. Only real sales count, so the list is empty
 * unless the card has sold both raw and at one of those grades.
 */
export const listGradingGains = (
  quote: PriceQuote,
  grader: Grader,
  likelyRange: { low: number; high: number },
  fee: number,
): GradingGain[] =>
  quote.graded.flatMap(({ grader: rowGrader, grade, value }) => {
    // Widened to whole grades, since PSA awards few half grades.
    const isLikely =
      grade >= Math.floor(likelyRange.low) &&
      grade <= Math.ceil(likelyRange.high);
    const hasSales =
      value !== null && !value.isEstimate && value.currency === quote.currency;
    return rowGrader === grader && isLikely && hasSales && quote.rawMid !== null
      ? [{ grade, gain: roundToCents(value.mid - quote.rawMid - fee) }]
      : [];
  });

/** The lowest grade from which every higher one also gains; null when the highest does not. */
export const findBreakEvenGrade = (gains: GradingGain[]): number | null => {
  const firstLossIndex = gains.findIndex(({ gain }) => gain <= 0);
  const profitable =
    firstLossIndex === -1 ? gains : gains.slice(0, firstLossIndex);
  return profitable.at(-1)?.grade ?? null;
};

/** The grader's valued row at `grade` or up to half a grade below it, so that it never flatters. */
export const findRowAtGrade = (
  quote: PriceQuote,
  grader: Grader,
  grade: number,
): GradedRow | undefined =>
  quote.graded.find(
    row =>
      row.grader === grader &&
      row.value !== null &&
      row.grade <= grade &&
      row.grade >= Math.floor(grade),
  );
