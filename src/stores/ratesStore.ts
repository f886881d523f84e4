import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { ignoreApiError } from '../services/api/apiError';
import type { ApiClient } from '../services/api/client';
import type { ExchangeRates } from '../services/api/types';
import type { KeyValueStorage } from '../services/platform';
import { createPersistOptions } from './persistOptions';

export interface RatesState {
  /** Units per euro. A currency without a rate is absent. */
  rates: ExchangeRates;
  refreshRates(): Promise<void>;
}

export const createRatesStore = (storage: KeyValueStorage, api: ApiClient) =>
  createStore<RatesState>()(
    persist(
      set => ({
        rates: {},
        refreshRates: () =>
          api.get('/exchange-rates').then(({ rates }) => {
            set({ rates });
          }, ignoreApiError),
      }),
      createPersistOptions<RatesState>(storage, 'rates'),
    ),
  );
