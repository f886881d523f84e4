import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { toIsoDate } from '../portfolio/dates';
import { ignoreApiError } from '../services/api/apiError';
import type { ApiClient } from '../services/api/client';
import type { Quota } from '../services/api/types';
import type { KeyValueStorage } from '../services/platform';
import { createPersistOptions } from './persistOptions';

export interface QuotaState {
  quota: Quota | null;
  setQuota(quota: Quota): void;
  refreshQuota(): Promise<void>;
}

export const createQuotaStore = (storage: KeyValueStorage, api: ApiClient) =>
  createStore<QuotaState>()(
    persist(
      (set, get) => ({
        quota: null,
        setQuota: quota => set({ quota }),
        refreshQuota: () =>
          api.get('/quota').then(get().setQuota, ignoreApiError),
      }),
      createPersistOptions<QuotaState>(storage, 'quota'),
    ),
  );

/** Null until the server has reported a quota. The count of an earlier day no longer applies. */
export const selectRemainingScans = ({ quota }: QuotaState): number | null => {
  if (quota === null) {
    return null;
  }
  const usedCount = quota.date < toIsoDate(Date.now()) ? 0 : quota.used;
  return Math.max(0, quota.limit - usedCount);
};
