import type { VaultItem, VaultPage } from '../api/types';
import { updateChunks } from './itemChunks';
import {
  EMPTY_REPLICA,
  type LocalSnapshot,
  type Replica,
} from './vaultStorage';

/** Oldest first, one per date; an entry of `additions` replaces the one of its date. */
export const mergeSnapshots = (
  snapshots: LocalSnapshot[],
  additions: LocalSnapshot[],
): LocalSnapshot[] => {
  if (additions.length === 0) {
    return snapshots;
  }
  const snapshotsByDate = new Map(
    [...snapshots, ...additions].map(snapshot => [snapshot.date, snapshot]),
  );
  return [...snapshotsByDate.values()].sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
};

export const applyPage = (previous: Replica, page: VaultPage): Replica => {
  const replica = page.isReset ? EMPTY_REPLICA : previous;
  return {
    cursor: page.cursor,
    isComplete: replica.isComplete || !page.hasMore,
    snapshots: mergeSnapshots(replica.snapshots, page.snapshots),
    chunks: updateChunks(replica.chunks, page.items, page.deletedItemIds),
  };
};

export const indexItems = ({ chunks }: Replica): Map<string, VaultItem> => {
  const itemsById = new Map<string, VaultItem>();
  chunks.forEach(chunk => chunk.forEach(item => itemsById.set(item.id, item)));
  return itemsById;
};
