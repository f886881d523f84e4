import { QueryClient } from '@tanstack/react-query';
import { createAccountService } from '../services/accountService';
import { isTransientError } from '../services/api/apiError';
import { createApiClient } from '../services/api/client';
import { createSerialQueue } from '../services/createSerialQueue';
import type { PlatformServices } from '../services/platform';
import { createConnectivityStore } from './connectivityStore';
import { createQuotaStore } from './quotaStore';
import { createRatesStore } from './ratesStore';
import { createScanQueueStore } from './scans/scanQueueStore';
import { createScanSettingsStore } from './scans/scanSettingsStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createSyncStore } from './syncStore';
import { createThumbnailStore } from './thumbnailStore';
import { createVaultStore } from './vaultStore';
import { createWatchlistStore } from './watchlistStore';

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 60_000,
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error),
        retryDelay: 300,
      },
      mutations: { networkMode: 'always' },
    },
  });

/** All the state of one device. Nothing is read or sent until `startStores`. */
export const createStores = (platform: PlatformServices) => {
  const { storage, photoFiles } = platform;
  const session = createSessionStore(platform);
  const settings = createSettingsStore(platform);
  const connectivity = createConnectivityStore();
  const api = createApiClient({
    platform,
    getCredentials: session.getState,
    onTokenRejected: session.getState().expireSession,
    onReachabilityChange: connectivity.getState().setReachable,
  });
  const quota = createQuotaStore(storage, api);
  const vault = createVaultStore(storage);
  // Signing in transfers the device's scans to the account, and would miss one that is uploading.
  const runWithOwnerLock = createSerialQueue();

  return {
    platform,
    api,
    queryClient: createQueryClient(),
    accountService: createAccountService({
      api,
      session,
      settings,
      vault,
      runWithOwnerLock,
    }),
    runWithOwnerLock,
    session,
    settings,
    connectivity,
    quota,
    rates: createRatesStore(storage, api),
    vault,
    sync: createSyncStore({ api, session, vault }),
    scanQueue: createScanQueueStore(platform),
    scanSettings: createScanSettingsStore(storage),
    watchlist: createWatchlistStore({ storage, api, session, settings }),
    thumbnails: createThumbnailStore({ photoFiles, api, vault }),
  };
};

export type Stores = ReturnType<typeof createStores>;
