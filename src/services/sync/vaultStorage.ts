import type { Snapshot, VaultItem } from '../api/types';
import { listKeys, readValues, removeKeys } from '../jsonStorage';
import type { KeyValueStorage } from '../platform';
import type { OutboxEntry } from './outbox';

/** The format version is part of every key. docs/sync.md describes the layout. */
const KEY_PREFIX = 'vault/v1/';

export interface LocalSnapshot extends Snapshot {
  isUnsent?: boolean;
}

/** The device's copy of the server's state, which a pull from cursor 0 rebuilds. */
export interface Replica {
  cursor: number;
  /** A pull has reached the last page, so the items are the whole Vault. */
  isComplete: boolean;
  snapshots: LocalSnapshot[];
  chunks: VaultItem[][];
}

export const EMPTY_REPLICA: Replica = {
  cursor: 0,
  isComplete: false,
  snapshots: [],
  chunks: [],
};

interface Manifest extends Pick<Replica, 'cursor' | 'isComplete'> {
  chunkCount: number;
}

export const createVaultStorage = (
  storage: KeyValueStorage,
  accountId: string,
) => {
  const manifestKey = `${KEY_PREFIX}${accountId}/manifest`;
  const snapshotsKey = `${KEY_PREFIX}${accountId}/snapshots`;
  const outboxPrefix = `${KEY_PREFIX}${accountId}/outbox/`;
  const getChunkKey = (index: number) =>
    `${KEY_PREFIX}${accountId}/items/${index}`;
  const getOutboxKey = (entry: OutboxEntry) => outboxPrefix + entry.changeId;

  const readReplica = async (): Promise<Replica> => {
    try {
      const [{ chunkCount, ...manifest }] = await readValues<Manifest>(
        storage,
        [manifestKey],
      );
      const [snapshots] = await readValues<LocalSnapshot[]>(storage, [
        snapshotsKey,
      ]);
      const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
        getChunkKey(index),
      );
      return {
        ...manifest,
        snapshots,
        chunks: await readValues<VaultItem[]>(storage, chunkKeys),
      };
    } catch (error) {
      if (error instanceof SyntaxError) {
        return EMPTY_REPLICA;
      }
      throw error;
    }
  };

  /** One transaction, so the cursor never gets ahead of the items. */
  const writeReplica = (replica: Replica, previous: Replica) => {
    const { cursor, isComplete, snapshots, chunks } = replica;
    const manifest: Manifest = {
      cursor,
      isComplete,
      chunkCount: chunks.length,
    };
    const entries = { [manifestKey]: JSON.stringify(manifest) };
    if (snapshots !== previous.snapshots || previous === EMPTY_REPLICA) {
      entries[snapshotsKey] = JSON.stringify(snapshots);
    }
    chunks.forEach((chunk, index) => {
      if (chunk !== previous.chunks[index]) {
        entries[getChunkKey(index)] = JSON.stringify(chunk);
      }
    });
    return storage.setMany(entries);
  };

  const readOutbox = async () => {
    const keys = await listKeys(storage, outboxPrefix);
    const entries = await readValues<OutboxEntry>(storage, keys);
    return entries.sort((first, second) => first.sequence - second.sequence);
  };

  const appendToOutbox = (entries: OutboxEntry[]) =>
    storage.setMany(
      Object.fromEntries(
        entries.map(entry => [getOutboxKey(entry), JSON.stringify(entry)]),
      ),
    );

  const removeFromOutbox = (entries: OutboxEntry[]) =>
    removeKeys(storage, entries.map(getOutboxKey));

  return {
    readReplica,
    writeReplica,
    readOutbox,
    appendToOutbox,
    removeFromOutbox,
  };
};

/**
 * Removes the replica of every account but `accountId`. Outboxes stay: they exist nowhere else,
 * and are sent when their account signs in again.
 */
export const removeOtherReplicas = async (
  storage: KeyValueStorage,
  accountId: string | null,
) => {
  const keys = await listKeys(storage, KEY_PREFIX);
  await removeKeys(
    storage,
    keys.filter(
      key =>
        !key.startsWith(`${KEY_PREFIX}${accountId}/`) &&
        !key.includes('/outbox/'),
    ),
  );
};

/** Stores the replica and outbox of `fromAccountId` under `toAccountId` too. */
export const copyStoredVault = async (
  storage: KeyValueStorage,
  fromAccountId: string,
  toAccountId: string,
) => {
  const source = createVaultStorage(storage, fromAccountId);
  const target = createVaultStorage(storage, toAccountId);
  await target.writeReplica(await source.readReplica(), EMPTY_REPLICA);
  await target.appendToOutbox(await source.readOutbox());
};

export const removeStoredVault = async (
  storage: KeyValueStorage,
  accountId: string,
) => removeKeys(storage, await listKeys(storage, `${KEY_PREFIX}${accountId}/`));
