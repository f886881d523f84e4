import { AppState } from 'react-native';
import {
  openLiveConnection,
  type LiveEventType,
} from '../../services/liveConnection';
import type { Stores } from '../createStores';

/** While the app is online and in the foreground, keeps the stores current with the server. */
export const watchServer = (stores: Stores) => {
  const { platform, queryClient, accountService, session, connectivity } =
    stores;
  const { syncVault } = stores.sync.getState();
  const { refreshQuota } = stores.quota.getState();
  const { refreshRates } = stores.rates.getState();
  const { refreshWatchlist } = stores.watchlist.getState();
  let isInForeground = true;
  let closeLiveConnection: (() => void) | undefined;

  const handleEvent = (type: LiveEventType) => {
    if (type === 'vault') {
      syncVault();
    } else if (type === 'account') {
      accountService.refreshAccount();
    } else if (type === 'prices') {
      refreshRates();
      refreshWatchlist();
      queryClient.invalidateQueries({ queryKey: ['prices'] });
    }
  };

  const reconnectToServer = () => {
    closeLiveConnection?.();
    closeLiveConnection = undefined;
    if (!isInForeground || !connectivity.getState().isOnline) {
      return;
    }
    accountService
      .revokeRetiredToken()
      .catch(error => console.warn('Could not discard the token.', error));
    refreshQuota();
    refreshRates();
    queryClient.refetchQueries({
      type: 'active',
      predicate: query => query.state.status === 'error',
    });
    const { token } = session.getState();
    if (token !== null) {
      accountService.refreshAccount();
      syncVault();
      refreshWatchlist();
      closeLiveConnection = openLiveConnection({
        platform,
        token,
        onEvent: handleEvent,
        // The request's 401, if the token is indeed invalid, expires the session.
        onRefused: accountService.refreshAccount,
      });
    }
  };

  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status !== 'inactive' && isInForeground !== (status === 'active')) {
      isInForeground = status === 'active';
      reconnectToServer();
    }
  });
  const unsubscribeSession = session.subscribe(
    (state, previous) => state.token !== previous.token && reconnectToServer(),
  );
  const unsubscribeConnectivity = connectivity.subscribe(
    (state, previous) =>
      state.isOnline !== previous.isOnline && reconnectToServer(),
  );
  reconnectToServer();

  return () => {
    appStateSubscription.remove();
    unsubscribeSession();
    unsubscribeConnectivity();
    closeLiveConnection?.();
  };
};
