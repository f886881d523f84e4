import { createStore } from 'zustand';
import { ApiError, type ApiErrorCode } from '../services/api/apiError';
import type { ApiClient } from '../services/api/client';
import { createSerialQueue } from '../services/createSerialQueue';
import { exchangeChanges } from '../services/sync/exchangeChanges';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';

export type SyncErrorCode = ApiErrorCode | 'storage';

export interface SyncState {
  /** Why the last sync failed; null after a success. */
  errorCode: SyncErrorCode | null;
  /** Changes that the server refused since the user last dismissed the notice. */
  rejectedCount: number;
  /** Sends the outbox and pulls the server's changes. Resolves to false on failure. */
  syncVault(): Promise<boolean>;
  /**
   * Reprices the stale items, or `itemIds` whatever their age, and resolves like `syncVault`.
   * Rejects with an ApiError if the repricing fails.
   */
  refreshPrices(itemIds?: string[]): Promise<boolean>;
  dismissRejections(): void;
}

interface Dependencies {
  api: ApiClient;
  session: SessionStore;
  vault: VaultStore;
}

export const createSyncStore = ({ api, session, vault }: Dependencies) =>
  createStore<SyncState>()((set, get) => {
    const runExclusively = createSerialQueue();
    let queuedSync: Promise<boolean> | null = null;

    const runSync = async () => {
      queuedSync = null;
      try {
        await vault
          .getState()
          .openVault(session.getState().account?.id ?? null);
        const rejectedCount = await exchangeChanges({ api, session, vault });
        set(state => ({
          errorCode: null,
          rejectedCount: state.rejectedCount + rejectedCount,
        }));
        return true;
      } catch (error) {
        set({ errorCode: error instanceof ApiError ? error.code : 'storage' });
        return false;
      }
    };

    return {
      errorCode: null,
      rejectedCount: 0,

      // Calls made during a sync share one further run, which sees all their changes.
      syncVault: () => (queuedSync ??= runExclusively(runSync)),

      refreshPrices: async itemIds => {
        let hasMore = true;
        while (hasMore) {
          ({ hasMore } = await api.post('/vault/refresh-prices', {
            body: { itemIds },
          }));
        }
        return get().syncVault();
      },

      dismissRejections: () => set({ rejectedCount: 0 }),
    };
  });
