import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '../services/api/client';
import type { Currency, GradedCondition } from '../services/api/types';
import { useSettings, useStores } from '../stores/hooks';

const toPriceQuery = (currency: Currency, slab?: GradedCondition | null) => ({
  currency,
  grader: slab?.grader,
  grade: slab?.grade,
});

export const createPriceQuoteOptions = (
  api: ApiClient,
  id: string,
  currency: Currency,
  slab?: GradedCondition | null,
) => {
  const query = toPriceQuery(currency, slab);
  return queryOptions({
    queryKey: ['prices', 'quote', id, query],
    queryFn: ({ signal }) =>
      api.get('/cards/{id}/price', { path: { id }, query, signal }),
  });
};

export const usePriceQuote = (
  cardId: string,
  slab?: GradedCondition | null,
) => {
  const { api } = useStores();
  const currency = useSettings(settings => settings.currency);
  return useQuery(createPriceQuoteOptions(api, cardId, currency, slab));
};

export const useSalesHistory = (id: string, slab?: GradedCondition | null) => {
  const { api } = useStores();
  const query = toPriceQuery(
    useSettings(settings => settings.currency),
    slab,
  );
  return useQuery({
    queryKey: ['prices', 'sales', id, query],
    queryFn: ({ signal }) =>
      api.get('/cards/{id}/sales', { path: { id }, query, signal }),
  });
};
