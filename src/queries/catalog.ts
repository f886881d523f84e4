import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { CardDetails, Sport } from '../services/api/types';
import { useConnectivity, useSettings, useStores } from '../stores/hooks';

export interface CardFilters {
  text: string;
  sport: Sport | null;
  year: number | null;
}

export const useCardSearch = ({ text, sport, year }: CardFilters) => {
  const { api } = useStores();
  const currency = useSettings(settings => settings.currency);
  const isOnline = useConnectivity(state => state.isOnline);
  const query = {
    q: text,
    sport: sport ?? undefined,
    year: year ?? undefined,
    currency,
  };
  return useQuery({
    queryKey: ['prices', 'search', query],
    queryFn: ({ signal }) => api.get('/cards/search', { query, signal }),
    select: response => response.results,
    enabled: isOnline && text !== '',
    placeholderData: keepPreviousData,
  });
};

export const useParallels = (id: string) => {
  const { api } = useStores();
  const query = { currency: useSettings(settings => settings.currency) };
  return useQuery({
    queryKey: ['prices', 'parallels', id, query],
    queryFn: ({ signal }) =>
      api.get('/cards/{card_ref_id}/parallels', {
        path: { card_ref_id: id },
        query,
        signal,
      }),
    select: response => response.results,
  });
};

export const useReleaseSearch = (text: string) => {
  const { api } = useStores();
  return useQuery({
    queryKey: ['releases', text],
    queryFn: ({ signal }) =>
      api.get('/releases', { query: { q: text }, signal }),
    select: response => response.results,
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
};

/** `editedCardId` names the card that prefilled the details, so that a cleared field stays cleared. */
export const useResolveCard = (editedCardId: string | undefined) => {
  const { api } = useStores();
  return useMutation({
    mutationFn: (body: CardDetails) =>
      api.post('/cards/resolve', { body, query: { editedCardId } }),
  });
};
