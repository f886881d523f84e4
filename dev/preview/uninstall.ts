import { clear as clearPhotoFiles } from 'idb-keyval';
import { appStorage, keychain } from './previewPlatform';

const PENDING_KEY = 'isUninstallPending';

/** Takes effect at the next launch, since the running app could write its data again. */
export const requestUninstall = () =>
  sessionStorage.setItem(PENDING_KEY, 'true');

export const completeUninstall = async () => {
  if (sessionStorage.getItem(PENDING_KEY) !== null) {
    await Promise.all([
      appStorage.clear(),
      keychain.clearToken(),
      clearPhotoFiles(),
    ]);
    sessionStorage.removeItem(PENDING_KEY);
  }
};
