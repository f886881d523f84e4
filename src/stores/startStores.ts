import type { Stores } from './createStores';
import { watchAccount } from './watchers/watchAccount';
import { watchConnectivity } from './watchers/watchConnectivity';
import { watchScanCleanup } from './watchers/watchScanCleanup';
import { watchProExpiry } from './watchers/watchProExpiry';
import { watchQuotaDay } from './watchers/watchQuotaDay';
import { watchScanQueue } from './watchers/watchScanQueue';
import { watchServer } from './watchers/watchServer';
import { watchVault } from './watchers/watchVault';
import { watchWatchlist } from './watchers/watchWatchlist';

const WATCHERS = [
  watchConnectivity,
  watchAccount,
  watchProExpiry,
  watchQuotaDay,
  watchVault,
  watchWatchlist,
  watchServer,
  watchScanCleanup,
  watchScanQueue,
];

const loadStores = async (stores: Stores) => {
  const { session, settings, quota, rates, vault, thumbnails } = stores;
  await Promise.all([
    ...[
      session,
      settings,
      quota,
      rates,
      stores.scanSettings,
      stores.watchlist,
    ].map(store => store.persist.rehydrate()),
    thumbnails.getState().loadFileNames(),
    stores.scanQueue.getState().loadEntries(),
  ]);
  await session.getState().loadCredentials();
  await vault.getState().openVault(session.getState().account?.id ?? null);
};

/** Loads the stored state and starts the background work. Resolves to the function that stops it. */
export const startStores = async (stores: Stores): Promise<() => void> => {
  await loadStores(stores);
  const stopFunctions = WATCHERS.map(watch => watch(stores));
  return () => {
    stopFunctions.forEach(stop => stop());
    stores.queryClient.clear();
  };
};
