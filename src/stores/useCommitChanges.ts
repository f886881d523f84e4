import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { LocalChange } from '../services/sync/outbox';
import { useStores } from './hooks';

/**
 * Returns a function that writes to the Vault and rejects if the write fails. For a sheet, which
 * covers the toasts and so shows the failure itself.
 */
export const useCommitChangesOrThrow = () => {
  const { platform, vault } = useStores();
  return async (changes: LocalChange[], successMessage?: string) => {
    try {
      await vault.getState().commitChanges(changes);
    } catch (error) {
      platform.haptics.trigger('error');
      throw error;
    }
    platform.haptics.trigger('success');
    if (successMessage !== undefined) {
      showToast(successMessage);
    }
  };
};

/** Returns a function that writes to the Vault. If the write fails, it tells the user and resolves to false. */
export const useCommitChanges = () => {
  const { t } = useTranslation();
  const commitChangesOrThrow = useCommitChangesOrThrow();
  return async (
    changes: LocalChange[],
    successMessage?: string,
  ): Promise<boolean> => {
    try {
      await commitChangesOrThrow(changes, successMessage);
      return true;
    } catch {
      showToast(t('vault.errors.storage'), 'error');
      return false;
    }
  };
};
