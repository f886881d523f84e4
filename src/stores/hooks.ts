import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Stores } from './createStores';
import { selectRemainingScans } from './quotaStore';
import { selectIsPro } from './sessionStore';

export const StoresContext = createContext<Stores | null>(null);

export const useStores = (): Stores => {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores was called outside a StoresProvider.');
  }
  return stores;
};

const createSelectorHook = <State>(
  getStore: (stores: Stores) => StoreApi<State>,
) =>
  function useSelector<Selection>(select: (state: State) => Selection) {
    return useStore(getStore(useStores()), select);
  };

export const useSession = createSelectorHook(stores => stores.session);
export const useSettings = createSelectorHook(stores => stores.settings);
export const useConnectivity = createSelectorHook(
  stores => stores.connectivity,
);
export const useQuota = createSelectorHook(stores => stores.quota);
export const useRates = createSelectorHook(stores => stores.rates);
export const useVault = createSelectorHook(stores => stores.vault);
export const useSync = createSelectorHook(stores => stores.sync);
export const useScanQueue = createSelectorHook(stores => stores.scanQueue);
export const useScanSettings = createSelectorHook(
  stores => stores.scanSettings,
);
export const useWatchlist = createSelectorHook(stores => stores.watchlist);
export const useThumbnails = createSelectorHook(stores => stores.thumbnails);

export const useIsPro = () => useSession(selectIsPro);

export const useRemainingScans = () => useQuota(selectRemainingScans);
