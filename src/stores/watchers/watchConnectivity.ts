import { ignoreApiError } from '../../services/api/apiError';
import { createBackoff } from '../../services/backoff';
import type { Stores } from '../createStores';

/** Follows the device's network state, and probes the API while it does not respond. */
export const watchConnectivity = ({ platform, api, connectivity }: Stores) => {
  let isStopped = false;

  const updateProbe = () => {
    const { isConnected, isOnline } = connectivity.getState();
    if (isConnected && !isOnline && !isStopped) {
      backoff.scheduleRetry();
    } else {
      backoff.reset();
    }
  };
  // The API client reports the outcome of every request to `connectivity`.
  const backoff = createBackoff(() =>
    api.get('/health').catch(ignoreApiError).then(updateProbe),
  );

  const unsubscribeStore = connectivity.subscribe(updateProbe);
  const unsubscribePlatform = platform.connectivity.subscribe(
    connectivity.getState().setConnected,
  );

  return () => {
    isStopped = true;
    backoff.reset();
    unsubscribeStore();
    unsubscribePlatform();
  };
};
