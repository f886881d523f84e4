import { describeCard, joinWords } from '../components/card/describeCard';
import type { CardRef, GradedCondition } from '../services/api/types';

/** A search of completed sales, to open in the user's browser. */
export const buildSoldListingsUrl = (
  card: CardRef,
  slab?: GradedCondition | null,
): string => {
  const grade =
    slab && slab.grader !== 'other' && `${slab.grader} ${slab.grade}`;
  const keywords = joinWords(
    describeCard(card),
    card.player,
    card.parallel,
    grade,
  );
  return `https://www.ebay.com/sch/i.html?_nkw=${encodeURIComponent(keywords)}&LH_Sold=1&LH_Complete=1`;
};
