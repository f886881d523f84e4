import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import { getErrorCode } from '../services/api/apiError';
import type { Account } from '../services/api/types';
import type { PlatformServices } from '../services/platform';
import { createPersistOptions } from './persistOptions';

export interface SessionState {
  deviceId: string;
  token: string | null;
  account: Account | null;
  /** The account has no valid token. Its Vault, outbox and scan queue stay on the device. */
  isExpired: boolean;
  /** The token of an ended session. It stays in the keychain until the server has revoked it. */
  retiredToken: string | null;
  /** A store receipt that the server has neither accepted nor rejected yet. */
  pendingReceipt: string | null;
  loadCredentials(): Promise<void>;
  startSession(token: string, account: Account): Promise<void>;
  expireSession(rejectedToken: string): void;
  endSession(): Promise<void>;
  discardRetiredToken(revokedToken: string): Promise<void>;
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
        retiredToken: null,
        pendingReceipt: null,

        loadCredentials: async () => {
          const { account, isExpired } = get();
          // An unreadable token, as after an Android backup restore, only needs a new sign-in.
          const storedToken = await keychain.getToken().catch(() => null);
          const token = account && !isExpired ? storedToken : null;
          set({
            deviceId: await device.getId(),
            token,
            isExpired: account !== null && token === null,
            // Left by an offline sign-out, or by an uninstall, which the iOS keychain outlives.
            retiredToken: account === null ? storedToken : null,
          });
        },

        startSession: async (token, account) => {
          // The keychain holds one token, so a revocation that is still running must not clear it.
          set({ retiredToken: null });
          await keychain.setToken(token);
          set({ token, account, isExpired: false });
        },

        expireSession: rejectedToken => {
          if (rejectedToken === get().token) {
            set({ token: null, isExpired: true });
          }
        },

        endSession: async () => {
          const { token } = get();
          set({
            token: null,
            retiredToken: token,
            account: null,
            isExpired: false,
            pendingReceipt: null,
          });
          if (token === null) {
            await keychain.clearToken();
          }
        },

        discardRetiredToken: async revokedToken => {
          if (revokedToken === get().retiredToken) {
            await keychain.clearToken();
            set({ retiredToken: null });
          }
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

/** Whether `error` only means that a request for one of the account's scans had no valid token. */
export const isSignInRequired = (
  { isExpired }: SessionState,
  error: unknown,
): boolean =>
  isExpired &&
  ['unauthorized', 'not_found', 'conflict'].includes(getErrorCode(error));
