import { convertAmount, roundToCents } from '../../portfolio/money';
import type { Conversion } from '../../portfolio/valuation';
import type { CardRef, Money, Scan } from '../../services/api/types';
import { getConfirmedCard, isWaiting, type ScanEntry } from './scanEntry';

/** Copies of one card that become one Vault item. */
export interface BatchGroup {
  card: CardRef;
  slab: Scan['slab'];
  ownValue: Money | null;
  entries: ScanEntry[];
}

export interface Batch {
  groups: BatchGroup[];
  /** Ambiguous, failed, or with an unsure parallel. */
  unsureEntries: ScanEntry[];
  waitingEntries: ScanEntry[];
}

// Serial numbers and slab certificates belong to one copy, so such copies stay apart.
const getGroupKey = (card: CardRef, slab: Scan['slab']): string =>
  JSON.stringify([
    card.id,
    card.autograph,
    card.memorabilia,
    card.serialNumber,
    slab,
  ]);

export const summarizeBatch = (batchEntries: ScanEntry[]): Batch => {
  const groupsByKey = new Map<string, BatchGroup>();
  const unsureEntries: ScanEntry[] = [];
  const waitingEntries: ScanEntry[] = [];

  for (const entry of batchEntries) {
    const card = getConfirmedCard(entry);
    if (card === null) {
      (isWaiting(entry) ? waitingEntries : unsureEntries).push(entry);
      continue;
    }
    const slab = entry.scan?.slab ?? null;
    const key = getGroupKey(card, slab);
    const group: BatchGroup = groupsByKey.get(key) ?? {
      card,
      slab,
      ownValue: null,
      entries: [],
    };
    group.ownValue ??= entry.ownValue;
    group.entries.push(entry);
    groupsByKey.set(key, group);
  }
  return { groups: [...groupsByKey.values()], unsureEntries, waitingEntries };
};

/** `unitValues` holds each group's market value. Cards without a value are counted, not summed. */
export const sumBatch = (
  groups: BatchGroup[],
  unitValues: (Money | null)[],
  { currency, rates }: Conversion,
) => {
  let amount = 0;
  let cardCount = 0;
  let unpricedCount = 0;
  groups.forEach(({ entries, ownValue }, index) => {
    const unitValue = unitValues[index] ?? ownValue;
    const unitAmount = unitValue && convertAmount(unitValue, currency, rates);
    cardCount += entries.length;
    if (unitAmount === null) {
      unpricedCount += entries.length;
    } else {
      amount += unitAmount * entries.length;
    }
  });
  return {
    total: { amount: roundToCents(amount), currency },
    cardCount,
    unpricedCount,
  };
};

/**
 * The scans that are already in the Vault, which happens when the app is killed between a save and
 * the removal of its scans. A merged item names only the first scan of its group.
 */
export const listSavedScanIds = (
  entries: ScanEntry[],
  vaultScanIds: ReadonlySet<string | null>,
): string[] => {
  const { groups } = summarizeBatch(entries.filter(entry => entry.isInBatch));
  return [
    ...groups.map(group => group.entries),
    ...entries.filter(entry => !entry.isInBatch).map(entry => [entry]),
  ]
    .filter(([first]) => vaultScanIds.has(first.id))
    .flatMap(copies => copies.map(entry => entry.id));
};
