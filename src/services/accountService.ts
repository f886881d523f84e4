import type { SessionStore } from '../stores/sessionStore';
import type { SettingsStore } from '../stores/settingsStore';
import type { VaultStore } from '../stores/vaultStore';
import { getErrorCode, ignoreApiError } from './api/apiError';
import type { ApiClient } from './api/client';
import type { Account, Schemas } from './api/types';
import { createSerialQueue, type SerialQueue } from './createSerialQueue';

interface Dependencies {
  api: ApiClient;
  session: SessionStore;
  settings: SettingsStore;
  vault: VaultStore;
  runWithOwnerLock: SerialQueue;
}

export const createAccountService = ({
  api,
  session,
  settings,
  vault,
  runWithOwnerLock,
}: Dependencies) => {
  // Account responses are applied in request order, so an old one never undoes a purchase.
  const runExclusively = createSerialQueue();

  const getPreferences = () => {
    const { language, currency } = settings.getState();
    return { language, currency };
  };

  const storeAccount = (account: Account) => {
    if (account.id !== session.getState().account?.id) {
      return;
    }
    session.setState({ account });
    const { language, currency, hasUnsentPreferences } = settings.getState();
    if (
      !hasUnsentPreferences ||
      (language === account.language && currency === account.currency)
    ) {
      settings.setState({
        language: account.language,
        currency: account.currency,
        hasUnsentPreferences: false,
      });
    }
  };

  /** The receipt stays stored until the server answers, so a lost connection loses no purchase. */
  const submitReceipt = (receipt: string) => {
    session.setState({ pendingReceipt: receipt });
    return runExclusively(async () => {
      try {
        storeAccount(
          await api.post('/billing/receipts', { body: { receipt } }),
        );
        session.setState({ pendingReceipt: null });
      } catch (error) {
        if (getErrorCode(error) === 'receipt_rejected') {
          session.setState({ pendingReceipt: null });
        }
        throw error;
      }
    });
  };

  const fetchAccount = () =>
    settings.getState().hasUnsentPreferences
      ? api.patch('/account', { body: getPreferences() })
      : api.get('/account');

  const refreshAccount = async () => {
    const { token, pendingReceipt } = session.getState();
    if (token === null) {
      return;
    }
    if (pendingReceipt !== null) {
      await submitReceipt(pendingReceipt).catch(ignoreApiError);
    }
    await runExclusively(() =>
      fetchAccount().then(storeAccount, ignoreApiError),
    );
  };

  const sendRevocation = async () => {
    const { retiredToken: token, discardRetiredToken } = session.getState();
    if (token === null) {
      return;
    }
    try {
      await api.post('/auth/signout', { token });
    } catch (error) {
      if (getErrorCode(error) !== 'unauthorized') {
        return ignoreApiError(error);
      }
    }
    await discardRetiredToken(token);
  };

  let revocation: Promise<void> | null = null;
  /** The token stays stored until the server has revoked or rejected it. Concurrent calls share a request. */
  const revokeRetiredToken = () =>
    (revocation ??= sendRevocation().finally(() => {
      revocation = null;
    }));

  const openAccount = async ({
    token,
    account,
    isPreviousAccountDeleted,
  }: Schemas['SignIn']) => {
    const { copyVault, openVault, removeVault } = vault.getState();
    const previous = session.getState().account;
    // After a deletion or a restore has removed an account, its email address gets a new one.
    const isReplacement =
      previous?.email === account.email && previous.id !== account.id;
    if (isReplacement && !isPreviousAccountDeleted) {
      // The replica's cursor is unknown to the new account, so the next sync resends the items.
      await copyVault(previous.id, account.id);
    }
    await session.getState().startSession(token, account);
    storeAccount(account);
    await openVault(account.id);
    if (isReplacement) {
      await removeVault(previous.id);
    }
  };

  const clearAccountData = async () => {
    const { outbox, removeFromOutbox, openVault } = vault.getState();
    await removeFromOutbox(outbox);
    await Promise.all([session.getState().endSession(), openVault(null)]);
    await revokeRetiredToken();
  };

  return {
    refreshAccount,
    submitReceipt,
    revokeRetiredToken,

    requestCode: (email: string) =>
      api.post('/auth/request-code', {
        body: { email, language: getPreferences().language },
      }),

    signIn: (email: string, code: string) =>
      runWithOwnerLock(async () => {
        // Revoke before `startSession` overwrites the keychain entry.
        await revokeRetiredToken();
        const previousAccountId = session.getState().account?.id;
        await openAccount(
          await api.post('/auth/verify', {
            body: { email, code, previousAccountId, ...getPreferences() },
          }),
        );
      }),

    /** Discards unsent changes. Offline, the token is revoked once the connection returns. */
    signOut: clearAccountData,

    deleteAccount: async () => {
      await api.delete('/account');
      await clearAccountData();
    },
  };
};
