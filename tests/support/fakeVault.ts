import type {
  Schemas,
  Snapshot,
  VaultItem,
  VaultPage,
} from '../../src/services/api/types';
import { createItem, createPage } from './vaultFixtures';

/** One account's Vault on the fake server. The end-to-end tests cover the real one. */
export const createFakeVault = () => {
  const items = new Map<string, VaultItem>();
  const snapshots: Snapshot[] = [];
  /** One entry per revision, so a cursor is an index. */
  const revisions: Partial<VaultPage>[] = [];

  const putItem = (item: VaultItem) => {
    items.set(item.id, item);
    revisions.push({ items: [item] });
  };

  const putSnapshot = (snapshot: Snapshot) => {
    snapshots.push(snapshot);
    revisions.push({ snapshots: [snapshot] });
  };

  const applyChanges = (
    body: Schemas['VaultChanges'],
  ): Schemas['ChangeResult'] => {
    const rejected: Schemas['RejectedChange'][] = [];
    for (const { changeId, itemId, kind, fields } of body.changes) {
      if (kind === 'delete') {
        items.delete(itemId);
        revisions.push({ deletedItemIds: [itemId] });
      } else if (fields?.cardRefId === 'unknown') {
        rejected.push({ changeId, code: 'not_found' });
      } else {
        putItem(createItem({ id: itemId, ...items.get(itemId), ...fields }));
      }
    }
    body.snapshots.forEach(putSnapshot);
    return { rejected };
  };

  const getPage = (requestedCursor: number, limit: number): VaultPage => {
    const isReset = requestedCursor > revisions.length;
    const cursor = isReset ? 0 : requestedCursor;
    const entries = revisions.slice(cursor, cursor + limit);
    return createPage({
      items: entries
        .flatMap(entry => entry.items ?? [])
        .filter(({ id }) => items.has(id)),
      deletedItemIds: entries.flatMap(entry => entry.deletedItemIds ?? []),
      snapshots: entries.flatMap(entry => entry.snapshots ?? []),
      cursor: cursor + entries.length,
      hasMore: cursor + limit < revisions.length,
      isReset,
    });
  };

  const refreshPrices = (): Schemas['PriceRefreshResult'] => {
    items.forEach(item =>
      putItem({ ...item, lastPricedAt: new Date().toISOString() }),
    );
    return { refreshedCount: items.size, hasMore: false };
  };

  return {
    items,
    snapshots,
    putItem,
    putSnapshot,
    applyChanges,
    getPage,
    refreshPrices,
  };
};
