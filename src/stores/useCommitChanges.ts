import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { LocalChange } from '../services/sync/outbox';
import { useStores } from './hooks';

/** Returns a function that writes to the Vault. If the write fails, it tells the user and resolves to false. */
export const useCommitChanges = () => {
  const { t } = useTranslation();
  const { platform, vault } = useStores();
  return async (
    changes: LocalChange[],
    successMessage?: string,
  ): Promise<boolean> => {
    try {
      await vault.getState().commitChanges(changes);
    } catch {
      platform.haptics.trigger('error');
      showToast(t('vault.errors.storage'), 'error');
      return false;
    }
    platform.haptics.trigger('success');
    if (successMessage !== undefined) {
      showToast(successMessage);
    }
    return true;
  };
};
