import { createBackoff } from '../../services/backoff';
import type { Stores } from '../createStores';

/** Sends each local change at once, retries a failed sync, and keeps the image files current. */
export const watchVault = ({
  session,
  connectivity,
  vault,
  sync,
  thumbnails,
}: Stores) => {
  const { removeUnusedFiles, downloadMissingThumbnails } =
    thumbnails.getState();

  const canSync = () =>
    connectivity.getState().isOnline && session.getState().token !== null;
  const requestSync = () => canSync() && sync.getState().syncVault();
  const backoff = createBackoff(requestSync);

  const unsubscribeVault = vault.subscribe((state, previous) => {
    if (
      state.outbox.length > previous.outbox.length ||
      state.replica.snapshots.length > previous.replica.snapshots.length
    ) {
      requestSync();
    }
    if (state.accountId === null && previous.accountId !== null) {
      removeUnusedFiles();
    }
  });

  const unsubscribeSync = sync.subscribe(({ errorCode }) => {
    if (errorCode === null) {
      backoff.reset();
      downloadMissingThumbnails().then(removeUnusedFiles);
    } else {
      backoff.scheduleRetry();
    }
  });

  // Finishes a sign-out that a kill interrupted.
  if (vault.getState().accountId === null) {
    removeUnusedFiles();
  }

  return () => {
    backoff.reset();
    unsubscribeVault();
    unsubscribeSync();
  };
};
