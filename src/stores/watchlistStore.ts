import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { getErrorCode, type ApiErrorCode } from '../services/api/apiError';
import type { ApiClient } from '../services/api/client';
import type {
  CardRef,
  Money,
  PriceSummary,
  WatchedCard,
} from '../services/api/types';
import { createSerialQueue } from '../services/createSerialQueue';
import type { KeyValueStorage } from '../services/platform';
import { createPersistOptions } from './persistOptions';
import type { SessionStore } from './sessionStore';
import type { SettingsStore } from './settingsStore';

/** The functions that change the list reject with an ApiError, after undoing their change. */
export interface WatchlistState {
  /** The account that `cards` was loaded for; null until the first refresh succeeds. */
  accountId: string | null;
  cards: WatchedCard[];
  announcedCrossingIds: string[];
  /** Why the last refresh failed; null after a success. */
  errorCode: ApiErrorCode | null;
  refreshWatchlist(): Promise<void>;
  watchCard(card: CardRef, price?: PriceSummary | null): Promise<void>;
  unwatchCard(id: string): Promise<void>;
  setTarget(id: string, target: Money | null): Promise<void>;
  dismissCrossings(crossingIds: string[]): Promise<void>;
}

interface Dependencies {
  storage: KeyValueStorage;
  api: ApiClient;
  session: SessionStore;
  settings: SettingsStore;
}

type ListEdit = (cards: WatchedCard[]) => WatchedCard[];

export const EMPTY_WATCHLIST = {
  accountId: null,
  cards: [],
  announcedCrossingIds: [],
  errorCode: null,
};

export const createWatchedCard = (
  card: CardRef,
  price: PriceSummary | null = null,
): WatchedCard => ({
  id: card.id,
  card,
  price,
  target: null,
  isReached: false,
  crossing: null,
});

export const findWatchedCard = ({ cards }: WatchlistState, cardId: string) =>
  cards.find(({ id, card }) => card.id === cardId || id === cardId);

export const createWatchlistStore = ({
  storage,
  api,
  session,
  settings,
}: Dependencies) =>
  createStore<WatchlistState>()(
    persist(
      (set, get) => {
        const runExclusively = createSerialQueue();
        // Edits that are shown already, and that the server has not confirmed yet.
        const pendingEdits = new Set<ListEdit>();
        let confirmedCards: WatchedCard[] = [];
        const getAccountId = () => session.getState().account?.id ?? null;

        const showCards = (cards: WatchedCard[]) => {
          confirmedCards = cards;
          set({
            cards: [...pendingEdits].reduce((list, edit) => edit(list), cards),
          });
        };

        const loadCards = async () => {
          const accountId = getAccountId();
          if (session.getState().token === null) {
            return;
          }
          try {
            const { cards } = await api.post('/watchlist/refresh', {
              query: { currency: settings.getState().currency },
            });
            if (accountId === getAccountId()) {
              showCards(cards);
              set({ accountId, errorCode: null });
            }
          } catch (error) {
            set({ errorCode: getErrorCode(error) });
          }
        };

        const sendEdit = (edit: ListEdit, sendRequest: () => Promise<void>) => {
          const accountId = getAccountId();
          const cards = pendingEdits.size > 0 ? confirmedCards : get().cards;
          pendingEdits.add(edit);
          showCards(cards);
          return runExclusively(async () => {
            try {
              await sendRequest();
              confirmedCards = edit(confirmedCards);
            } finally {
              pendingEdits.delete(edit);
              showCards(accountId === getAccountId() ? confirmedCards : []);
            }
            await loadCards();
          });
        };

        return {
          ...EMPTY_WATCHLIST,

          refreshWatchlist: () => runExclusively(loadCards),

          watchCard: (card, price) =>
            sendEdit(
              cards => [
                createWatchedCard(card, price),
                ...cards.filter(({ id }) => id !== card.id),
              ],
              () =>
                api.put('/watchlist/cards/{card_ref_id}', {
                  path: { card_ref_id: card.id },
                }),
            ),

          unwatchCard: id =>
            sendEdit(
              cards => cards.filter(card => card.id !== id),
              () =>
                api.delete('/watchlist/cards/{card_ref_id}', {
                  path: { card_ref_id: id },
                }),
            ),

          // The server decides a target's direction, so the list changes only with its answer.
          setTarget: (id, target) =>
            sendEdit(
              cards => cards,
              () =>
                api.put('/watchlist/cards/{card_ref_id}/target', {
                  path: { card_ref_id: id },
                  body: { target },
                }),
            ),

          dismissCrossings: crossingIds =>
            sendEdit(
              cards =>
                cards.map(card =>
                  card.crossing && crossingIds.includes(card.crossing.id)
                    ? { ...card, crossing: null }
                    : card,
                ),
              () => api.post('/watchlist/seen', { body: { crossingIds } }),
            ),
        };
      },
      createPersistOptions<WatchlistState>(storage, 'watchlist'),
    ),
  );
