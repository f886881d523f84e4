import type { VaultItem } from '../api/types';

/** Keeps a chunk of items with the longest notes and tags under Android's 2 MB per value. */
const CHUNK_CAPACITY = 50;

/**
 * Returns `chunks` with `items` inserted or replaced and `deletedItemIds` removed. A chunk that
 * did not change keeps its identity, so the caller can write only the others.
 */
export const updateChunks = (
  chunks: VaultItem[][],
  items: VaultItem[],
  deletedItemIds: string[],
): VaultItem[][] => {
  const unplacedItems = new Map(items.map(item => [item.id, item]));
  const deletedIds = new Set(deletedItemIds);

  const takeReplacement = (item: VaultItem) => {
    const replacement = unplacedItems.get(item.id) ?? item;
    unplacedItems.delete(item.id);
    return replacement;
  };

  const updatedChunks = chunks.map(chunk =>
    chunk.some(({ id }) => unplacedItems.has(id) || deletedIds.has(id))
      ? chunk.map(takeReplacement).filter(({ id }) => !deletedIds.has(id))
      : chunk,
  );

  const newItems = [...unplacedItems.values()];
  for (let index = 0; newItems.length > 0; index++) {
    const chunk = updatedChunks[index] ?? [];
    if (chunk.length < CHUNK_CAPACITY) {
      updatedChunks[index] = [
        ...chunk,
        ...newItems.splice(0, CHUNK_CAPACITY - chunk.length),
      ];
    }
  }
  return updatedChunks;
};
