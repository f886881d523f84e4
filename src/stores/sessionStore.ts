import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Account } from '../services/api/types';
import type { PlatformServices } from '../services/platform';
import { createPersistOptions } from './persistOptions';

export interface SessionState {
  deviceId: string;
  token: string | null;
  account: Account | null;
  /** The account has no valid token. Its Vault, outbox and scan queue stay on the device. */
  isExpired: boolean;
  /** A store receipt that the server has neither accepted nor rejected yet. */
  pendingReceipt: string | null;
  loadCredentials(): Promise<void>;
  startSession(token: string, account: Account): Promise<void>;
  expireSession(rejectedToken: string): void;
  endSession(): Promise<void>;
}

export const createSessionStore = ({
  storage,
  keychain,
  device,
}: Pick<PlatformServices, 'storage' | 'keychain' | 'device'>) =>
  createStore<SessionState>()(
    persist(
      (set, get) => ({
        deviceId: '',
        token: null,
        account: null,
        isExpired: false,
        pendingReceipt: null,

        loadCredentials: async () => {
          const { account, isExpired } = get();
          // The iOS keychain outlives an uninstall, so a token without a stored account is stale.
          // An unreadable token, as after an Android backup restore, only needs a new sign-in.
          const token =
            account && !isExpired
              ? await keychain.getToken().catch(() => null)
              : null;
          set({
            deviceId: await device.getId(),
            token,
            isExpired: account !== null && token === null,
          });
        },

        startSession: async (token, account) => {
          await keychain.setToken(token);
          set({ token, account, isExpired: false });
        },

        expireSession: rejectedToken => {
          if (rejectedToken === get().token) {
            set({ token: null, isExpired: true });
          }
        },

        endSession: async () => {
          set({
            token: null,
            account: null,
            isExpired: false,
            pendingReceipt: null,
          });
          await keychain.clearToken();
        },
      }),
      {
        ...createPersistOptions<SessionState>(storage, 'session'),
        partialize: ({ account, isExpired, pendingReceipt }) => ({
          account,
          isExpired,
          pendingReceipt,
        }),
      },
    ),
  );

export type SessionStore = ReturnType<typeof createSessionStore>;

export const selectIsPro = ({ account }: SessionState): boolean =>
  account?.isPro ?? false;
