import type {
  Schemas,
  Snapshot,
  VaultItem,
  VaultPage,
} from '../../src/services/api/types';
import { createItem, createPage } from './vaultFixtures';

/** The revisions of each fake Vault start at a multiple of this, so no two share a cursor. */
const REVISION_SPACING = 1_000_000;
let vaultCount = 0;

/** One account's Vault on the fake server. The end-to-end tests cover the real one. */
export const createFakeVault = () => {
  const items = new Map<string, VaultItem>();
  const snapshots: Snapshot[] = [];
  const baseRevision = ++vaultCount * REVISION_SPACING;
  /** One entry per revision after `baseRevision`. */
  const revisions: Partial<VaultPage>[] = [];

  const receivedChanges: Schemas['ItemChange'][] = [];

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
    receivedChanges.push(...body.changes);
    for (const { changeId, itemId, kind, fields } of body.changes) {
      if (kind === 'delete') {
        items.delete(itemId);
        revisions.push({ deletedItemIds: [itemId] });
      } else if (
        fields?.cardRefId === 'unknown' ||
        (kind === 'update' && !items.has(itemId))
      ) {
        rejected.push({ changeId, code: 'not_found' });
      } else {
        putItem(createItem({ id: itemId, ...items.get(itemId), ...fields }));
      }
    }
    body.snapshots.forEach(putSnapshot);
    return { rejected };
  };

  const getPage = (requestedCursor: number, limit: number): VaultPage => {
    const isReset = requestedCursor > 0 && requestedCursor < baseRevision;
    const index = Math.max(requestedCursor - baseRevision, 0);
    const entries = revisions.slice(index, index + limit);
    return createPage({
      items: entries
        .flatMap(entry => entry.items ?? [])
        .filter(({ id }) => items.has(id)),
      deletedItemIds: entries.flatMap(entry => entry.deletedItemIds ?? []),
      snapshots: entries.flatMap(entry => entry.snapshots ?? []),
      cursor: baseRevision + index + entries.length,
      hasMore: index + limit < revisions.length,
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
    receivedChanges,
    putItem,
    putSnapshot,
    applyChanges,
    getPage,
    refreshPrices,
  };
};
