import { useTranslation } from 'react-i18next';
import { getHeadlineValue } from '../../pricing/headline';
import { usePriceQuote } from '../../queries/prices';
import type { GradedCondition } from '../../services/api/types';
import { Skeleton } from '../Skeleton';
import { ValueLabel } from './PriceLabel';

interface QuoteLabelProps {
  cardId: string;
  slab?: GradedCondition | null;
}

/** A `ValueLabel` that loads its card's price; empty when that fails. */
export const QuoteLabel = ({ cardId, slab }: QuoteLabelProps) => {
  const { t } = useTranslation();
  const { data: quote, isPending } = usePriceQuote(cardId, slab);
  if (quote === undefined) {
    return isPending ? <Skeleton width={52} /> : null;
  }
  return (
    <ValueLabel
      value={getHeadlineValue(quote)}
      caption={quote.isSample ? t('result.value.sampleData') : undefined}
    />
  );
};
