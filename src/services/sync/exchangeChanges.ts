import type { SessionStore } from '../../stores/sessionStore';
import type { VaultStore } from '../../stores/vaultStore';
import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { Snapshot } from '../api/types';
import { createInsertion } from './changes';
import type { OutboxEntry } from './outbox';

/** Small enough for a request or a page to finish within the timeout on a slow connection. */
const PUSH_BATCH_SIZE = 200;
const PULL_PAGE_SIZE = 1000;

interface Dependencies {
  api: ApiClient;
  session: SessionStore;
  vault: VaultStore;
}

const pushChanges = (
  api: ApiClient,
  entries: OutboxEntry[],
  snapshots: Snapshot[],
) =>
  api.put('/vault', {
    body: {
      changes: entries.map(({ changeId, itemId, kind, fields }) => ({
        changeId,
        itemId,
        kind,
        fields,
      })),
      snapshots: snapshots.map(({ date, totalValue, currency, itemCount }) => ({
        date,
        totalValue,
        currency,
        itemCount,
      })),
    },
  });

/** One round of push and pull for the open Vault. Returns the number of rejected changes. */
export const exchangeChanges = async ({
  api,
  session,
  vault,
}: Dependencies): Promise<number> => {
  const {
    accountId,
    outbox,
    replica,
    commitChanges,
    storePage,
    removeFromOutbox,
  } = vault.getState();
  if (accountId === null) {
    return 0;
  }

  // The account can change during any request, and its data must never mix with another's.
  const assertSession = () => {
    const { account, token } = session.getState();
    if (account?.id !== accountId || token === null) {
      throw new ApiError(
        'unauthorized',
        `No token for accountId ${accountId}.`,
      );
    }
  };

  const unsentEntries = [...outbox];
  const unsentSnapshots = replica.snapshots.filter(({ isUnsent }) => isUnsent);
  let rejectedCount = 0;
  while (unsentEntries.length + unsentSnapshots.length > 0) {
    assertSession();
    const { rejected } = await pushChanges(
      api,
      unsentEntries.splice(0, PUSH_BATCH_SIZE),
      unsentSnapshots.splice(0, PUSH_BATCH_SIZE),
    );
    rejectedCount += rejected.length;
  }

  let { cursor } = replica;
  let hasMore = true;
  while (hasMore) {
    assertSession();
    const page = await api.get('/vault', {
      query: { cursor, limit: PULL_PAGE_SIZE },
    });
    assertSession();
    if (page.isReset) {
      // The server was restored, and this device may hold the only copy of what the backup lacks.
      await commitChanges(
        [...vault.getState().itemsById.values()].map(createInsertion),
      );
    }
    await storePage(accountId, page);
    ({ cursor, hasMore } = page);
  }

  // Only now does the replica hold these changes; removing them earlier would undo them on screen.
  await removeFromOutbox(outbox);
  return rejectedCount;
};
