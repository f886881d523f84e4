import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getHeadlineValue } from '../../pricing/headline';
import { createPriceQuoteOptions } from '../../queries/prices';
import { useStores } from '../../stores/hooks';
import { useConversion } from '../../stores/portfolioHooks';
import { sumBatch, summarizeBatch } from '../../stores/scans/batch';
import { useBatchEntries } from '../../stores/scans/hooks';

/** The current batch, merged into groups, with its running total. */
export const useBatch = () => {
  const { api } = useStores();
  const conversion = useConversion();
  const entries = useBatchEntries();
  const batch = useMemo(() => summarizeBatch(entries), [entries]);
  const quotes = useQueries({
    queries: batch.groups.map(({ card, slab }) =>
      createPriceQuoteOptions(api, card.id, conversion.currency, slab),
    ),
  });
  const unitValues = quotes.map(quote => getHeadlineValue(quote.data));
  return {
    ...batch,
    ...sumBatch(batch.groups, unitValues, conversion),
    entries,
    isPricing: quotes.some(quote => quote.isPending),
    hasSampleData: quotes.some(quote => quote.data?.isSample),
  };
};
