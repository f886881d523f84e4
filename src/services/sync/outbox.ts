import type { CardRef, ItemFields, Money, VaultItem } from '../api/types';

/** An item as the screens see it: the server's copy with the outbox applied. */
export interface LocalItem extends Omit<VaultItem, 'valuation'> {
  /** Only the amount is known until the server has priced a new item. */
  valuation: (Money & Partial<NonNullable<VaultItem['valuation']>>) | null;
  /** The condition or card changed on this device, and `valuation` predates that change. */
  isValuationStale?: boolean;
}

export type LocalChange = { itemId: string } & (
  | {
      kind: 'create';
      fields: ItemFields;
      /** Shown until the server returns its own copy. Only its `card` is sent. */
      draft: LocalItem;
    }
  | {
      kind: 'update';
      fields: ItemFields;
      /** The card of `fields.cardRefId`. */
      card?: CardRef;
    }
  | { kind: 'delete'; fields?: undefined }
);

/** Immutable once stored: the server applies a `changeId` once, however often it is sent. */
export type OutboxEntry = LocalChange & { changeId: string; sequence: number };

const PRICED_FIELDS = ['cardRefId', 'condition', 'grader', 'grade'] as const;

const applyUpdate = (
  item: LocalItem,
  fields: ItemFields,
  card = item.card,
): LocalItem => {
  const updated = { ...item, ...fields, card };
  return PRICED_FIELDS.some(field => updated[field] !== item[field])
    ? { ...updated, isValuationStale: true }
    : updated;
};

/**
 * Replays `outbox` over the server's items. As on the server, a `create` of an existing item and an
 * `update` of a missing one have no effect.
 */
export const applyOutbox = (
  serverItems: ReadonlyMap<string, LocalItem>,
  outbox: OutboxEntry[],
): Map<string, LocalItem> => {
  const items = new Map<string, LocalItem>(serverItems);
  for (const entry of outbox) {
    const item = items.get(entry.itemId);
    if (entry.kind === 'create' && !item) {
      items.set(entry.itemId, entry.draft);
    } else if (entry.kind === 'update' && item) {
      items.set(entry.itemId, applyUpdate(item, entry.fields, entry.card));
    } else if (entry.kind === 'delete') {
      items.delete(entry.itemId);
    }
  }
  return items;
};
