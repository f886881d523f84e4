import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/platform';

/** Options for zustand's `persist`. `startStores` hydrates, so that creating a store does no I/O. */
export const createPersistOptions = <State>(
  storage: KeyValueStorage,
  name: string,
): PersistOptions<State, Partial<State>> => ({
  name,
  version: 1,
  storage: createJSONStorage(() => ({
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    // `set` returns this promise. On a full disk the state still holds until the app exits.
    setItem: (key, value) =>
      storage
        .setItem(key, value)
        .catch(error => console.warn(`Could not store ${key}.`, error)),
  })),
  skipHydration: true,
});
