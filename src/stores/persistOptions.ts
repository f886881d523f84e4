import { createJSONStorage, type PersistOptions } from 'zustand/middleware';
import type { KeyValueStorage } from '../services/platform';

/** Options for zustand's `persist`. `startStores` hydrates, so that creating a store does no I/O. */
export const createPersistOptions = <State>(
  storage: KeyValueStorage,
  name: string,
): PersistOptions<State, Partial<State>> => ({
  name,
  version: 1,
  storage: createJSONStorage(() => storage),
  skipHydration: true,
});
