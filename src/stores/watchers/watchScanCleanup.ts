import type { Stores } from '../createStores';
import { listSavedScanIds } from '../scans/batch';

/** Removes scans that an interrupted save left behind, and all scans when their account leaves. */
export const watchScanCleanup = ({ session, vault, scanQueue }: Stores) => {
  const { entries, removeEntries } = scanQueue.getState();
  const items = [...vault.getState().itemsById.values()];
  removeEntries(
    listSavedScanIds(entries, new Set(items.map(item => item.scanId))),
  );

  return session.subscribe(({ account }, previous) => {
    if (previous.account !== null && account?.id !== previous.account.id) {
      removeEntries(scanQueue.getState().entries.map(entry => entry.id));
    }
  });
};
