import { createStore } from 'zustand';

export interface ConnectivityState {
  /** The device has a network interface that is up. */
  isConnected: boolean;
  /** Also false after a request got no response, so that a weak signal counts as offline. */
  isOnline: boolean;
  setConnected(isConnected: boolean): void;
  setReachable(isReachable: boolean): void;
}

export const createConnectivityStore = () =>
  createStore<ConnectivityState>()((set, get) => ({
    isConnected: true,
    isOnline: true,
    setConnected: isConnected => set({ isConnected, isOnline: isConnected }),
    setReachable: isReachable => {
      const isOnline = isReachable && get().isConnected;
      if (isOnline !== get().isOnline) {
        set({ isOnline });
      }
    },
  }));
