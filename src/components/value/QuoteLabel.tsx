import { useTranslation } from 'react-i18next';
import { multiplyMoney } from '../../portfolio/money';
import { getHeadlineValue } from '../../pricing/headline';
import { usePriceQuote } from '../../queries/prices';
import type { GradedCondition, Money } from '../../services/api/types';
import { Skeleton } from '../Skeleton';
import { ValueLabel } from './PriceLabel';

interface QuoteLabelProps {
  cardId: string;
  slab?: GradedCondition | null;
  /** Stands in for the price of a card without sales. */
  ownValue?: Money | null;
  quantity?: number;
}

/** A `ValueLabel` that loads its card's price; empty when that fails. */
export const QuoteLabel = ({
  cardId,
  slab,
  ownValue,
  quantity = 1,
}: QuoteLabelProps) => {
  const { t } = useTranslation();
  const { data: quote, isPending } = usePriceQuote(cardId, slab);
  const unitValue = getHeadlineValue(quote) ?? ownValue;
  if (unitValue) {
    return (
      <ValueLabel
        value={multiplyMoney(unitValue, quantity)}
        caption={quote?.isSample ? t('result.value.sample') : undefined}
      />
    );
  }
  return isPending ? (
    <Skeleton width={52} />
  ) : (
    quote && <ValueLabel value={null} />
  );
};
