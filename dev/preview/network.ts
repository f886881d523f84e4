import axios, { AxiosError } from 'axios';
import type { Connectivity, Network } from '../../src/services/platform';
import { deviceState } from './deviceState';

export const isOnline = (): boolean =>
  navigator.onLine && !deviceState.getState().isAirplaneMode;

export const connectivity: Connectivity = {
  subscribe: listener => {
    const notify = () => listener(isOnline());
    const abortController = new AbortController();
    window.addEventListener('online', notify, abortController);
    window.addEventListener('offline', notify, abortController);
    const unsubscribe = deviceState.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) {
        notify();
      }
    });
    notify();
    return () => {
      abortController.abort();
      unsubscribe();
    };
  },
};

/** Airplane mode cuts off the API only, so the page can still be reloaded. */
export const network: Network = {
  httpAdapter: async config => {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return axios.getAdapter('xhr')(config);
  },
  openSocket: url => {
    const socket = new WebSocket(url);
    const unsubscribe = connectivity.subscribe(isConnected => {
      if (!isConnected) {
        socket.close();
      }
    });
    socket.addEventListener('close', unsubscribe);
    return socket;
  },
};
