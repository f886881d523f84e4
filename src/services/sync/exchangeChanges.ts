import type { SessionStore } from '../../stores/sessionStore';
import type { VaultStore } from '../../stores/vaultStore';
import { ApiError } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { ItemChange, Snapshot } from '../api/types';
import { createResends, toItemChange } from './itemChanges';

/** Small enough for a request or a page to finish within the timeout on a slow connection. */
const PUSH_BATCH_SIZE = 200;
const PULL_PAGE_SIZE = 1000;

interface Dependencies {
  api: ApiClient;
  session: SessionStore;
  vault: VaultStore;
}

const pushBatch = (
  api: ApiClient,
  changes: ItemChange[],
  snapshots: Snapshot[],
) =>
  api.put('/vault', {
    body: {
      changes,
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
  const { accountId, outbox, replica, storePage, removeFromOutbox } =
    vault.getState();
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

  /** Returns the number of rejected changes. */
  const pushChanges = async (changes: ItemChange[], snapshots: Snapshot[]) => {
    const length = Math.max(changes.length, snapshots.length);
    let count = 0;
    for (let start = 0; start < length; start += PUSH_BATCH_SIZE) {
      assertSession();
      const { rejected } = await pushBatch(
        api,
        changes.slice(start, start + PUSH_BATCH_SIZE),
        snapshots.slice(start, start + PUSH_BATCH_SIZE),
      );
      count += rejected.length;
    }
    return count;
  };

  const pullPage = async (cursor: number) => {
    assertSession();
    const page = await api.get('/vault', {
      query: { cursor, limit: PULL_PAGE_SIZE },
    });
    assertSession();
    return page;
  };

  const outboxChanges = outbox.map(toItemChange);
  let rejectedCount = await pushChanges(
    outboxChanges,
    replica.snapshots.filter(({ isUnsent }) => isUnsent),
  );

  let { cursor } = replica;
  let hasMore = true;
  while (hasMore) {
    let page = await pullPage(cursor);
    if (page.isReset) {
      // The replica may be the only copy of what the backup lacks, so it is sent before it is
      // replaced. The outbox follows, since the first push rejected its updates of lost items.
      const lostReplica = vault.getState().replica;
      rejectedCount = await pushChanges(
        [...createResends(lostReplica), ...outboxChanges],
        lostReplica.snapshots,
      );
      page = { ...(await pullPage(0)), isReset: true };
    }
    await storePage(accountId, page);
    ({ cursor, hasMore } = page);
  }

  // Only now does the replica hold these changes; removing them earlier would undo them on screen.
  await removeFromOutbox(outbox);
  return rejectedCount;
};
