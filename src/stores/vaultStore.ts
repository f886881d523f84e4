import uuid from 'react-native-uuid';
import { createStore } from 'zustand';
import type { Snapshot, VaultPage } from '../services/api/types';
import { createSerialQueue } from '../services/createSerialQueue';
import type { KeyValueStorage } from '../services/platform';
import {
  applyOutbox,
  type LocalChange,
  type LocalItem,
  type OutboxEntry,
} from '../services/sync/outbox';
import {
  applyPage,
  indexItems,
  mergeSnapshots,
} from '../services/sync/replica';
import {
  copyStoredVault,
  createVaultStorage,
  EMPTY_REPLICA,
  removeOtherReplicas,
  removeStoredVault,
  type Replica,
} from '../services/sync/vaultStorage';

interface VaultData {
  /** Null while signed out, and while an account's Vault is not loaded. */
  accountId: string | null;
  replica: Replica;
  outbox: OutboxEntry[];
  itemsById: ReadonlyMap<string, LocalItem>;
}

/**
 * Every action writes to storage first and to the state afterwards. If the write fails, the
 * action rejects and the state is unchanged.
 */
export interface VaultState extends VaultData {
  openVault(accountId: string | null): Promise<void>;
  copyVault(fromAccountId: string, toAccountId: string): Promise<void>;
  /** Removes the replica and outbox of an account whose Vault is not open. */
  removeVault(accountId: string): Promise<void>;
  commitChanges(changes: LocalChange[]): Promise<void>;
  addSnapshot(snapshot: Snapshot): Promise<void>;
  /** Ignores a page of another account, which arrives when the user signs out during a pull. */
  storePage(accountId: string, page: VaultPage): Promise<void>;
  removeFromOutbox(entries: OutboxEntry[]): Promise<void>;
}

const createData = (
  accountId: string | null,
  replica: Replica,
  outbox: OutboxEntry[],
): VaultData => ({
  accountId,
  replica,
  outbox,
  itemsById: applyOutbox(indexItems(replica), outbox),
});

export const createVaultStore = (storage: KeyValueStorage) =>
  createStore<VaultState>()((set, get) => {
    const runExclusively = createSerialQueue();

    const getVaultStorage = () => {
      const { accountId } = get();
      if (accountId === null) {
        throw new Error('Cannot write to the Vault while accountId is null.');
      }
      return createVaultStorage(storage, accountId);
    };

    return {
      ...createData(null, EMPTY_REPLICA, []),

      openVault: accountId =>
        runExclusively(async () => {
          if (accountId !== null && accountId === get().accountId) {
            return;
          }
          set(createData(null, EMPTY_REPLICA, []));
          await removeOtherReplicas(storage, accountId);
          if (accountId !== null) {
            const { readReplica, readOutbox } = createVaultStorage(
              storage,
              accountId,
            );
            set(createData(accountId, await readReplica(), await readOutbox()));
          }
        }),

      copyVault: (fromAccountId, toAccountId) =>
        runExclusively(() =>
          copyStoredVault(storage, fromAccountId, toAccountId),
        ),

      removeVault: accountId =>
        runExclusively(() => removeStoredVault(storage, accountId)),

      commitChanges: changes =>
        runExclusively(async () => {
          const { outbox, itemsById } = get();
          const firstSequence = (outbox.at(-1)?.sequence ?? 0) + 1;
          const entries = changes.map((change, index) => ({
            ...change,
            changeId: uuid.v4(),
            sequence: firstSequence + index,
          }));
          await getVaultStorage().appendToOutbox(entries);
          set({
            outbox: [...outbox, ...entries],
            itemsById: applyOutbox(itemsById, entries),
          });
        }),

      addSnapshot: snapshot =>
        runExclusively(async () => {
          const previous = get().replica;
          if (previous.snapshots.some(({ date }) => date === snapshot.date)) {
            return;
          }
          const snapshots = mergeSnapshots(previous.snapshots, [
            { ...snapshot, isUnsent: true },
          ]);
          const replica = { ...previous, snapshots };
          await getVaultStorage().writeReplica(replica, previous);
          set({ replica });
        }),

      storePage: (accountId, page) =>
        runExclusively(async () => {
          const { replica: previous, outbox } = get();
          const isUnchanged =
            previous.isComplete && page.cursor === previous.cursor;
          if (accountId !== get().accountId || isUnchanged) {
            return;
          }
          const replica = applyPage(previous, page);
          await getVaultStorage().writeReplica(replica, previous);
          set(createData(accountId, replica, outbox));
        }),

      removeFromOutbox: entries =>
        runExclusively(async () => {
          const { accountId, replica, outbox } = get();
          const changeIds = new Set(entries.map(({ changeId }) => changeId));
          const remaining = outbox.filter(
            ({ changeId }) => !changeIds.has(changeId),
          );
          if (remaining.length < outbox.length) {
            await getVaultStorage().removeFromOutbox(entries);
            set(createData(accountId, replica, remaining));
          }
        }),
    };
  });

export type VaultStore = ReturnType<typeof createVaultStore>;

/** The items that are not sold. */
export const getHeldItems = (itemsById: VaultState['itemsById']): LocalItem[] =>
  [...itemsById.values()].filter(({ sale }) => sale === null);
