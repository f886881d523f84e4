import storedVault from '../../tests/fixtures/vaultFormat1.json';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import {
  CARD,
  createItem,
  createPage,
} from '../../tests/support/vaultFixtures';
import type { KeyValueStorage } from '../services/platform';
import {
  createAddition,
  createDeletion,
  createUpdate,
} from '../services/sync/changes';
import { createVaultStore } from './vaultStore';

const ACCOUNT_ID = 'account-1';

const openVault = async (storage: KeyValueStorage) => {
  const vault = createVaultStore(storage);
  await vault.getState().openVault(ACCOUNT_ID);
  return vault;
};

const createFilledVault = async (itemCount: number) => {
  const values = new Map<string, string>();
  const storage = createMemoryStorage(values);
  const vault = await openVault(storage);
  const items = Array.from({ length: itemCount }, () => createItem());
  await vault.getState().storePage(ACCOUNT_ID, createPage({ items }));
  return { values, storage, vault, items };
};

const listChangedKeys = (
  before: Map<string, string>,
  after: Map<string, string>,
) => [...after.keys()].filter(key => before.get(key) !== after.get(key));

it('opens a Vault stored in format 1', async () => {
  const values = new Map(
    Object.entries(storedVault).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );
  const { itemsById, replica, outbox } = (
    await openVault(createMemoryStorage(values))
  ).getState();
  expect([...itemsById.values()]).toMatchObject([
    {
      card: { player: 'Mike Trout' },
      quantity: 3,
      folder: 'Angels',
      valuation: { amount: 40 },
    },
    { card: { player: 'Shohei Ohtani' }, quantity: 1 },
  ]);
  expect(replica).toMatchObject({
    cursor: 2,
    isComplete: true,
    snapshots: [{ date: '2026-06-01', totalValue: 40 }],
  });
  expect(outbox.map(({ kind }) => kind)).toEqual(['update', 'create']);
});

it('replays the outbox in order after a restart', async () => {
  const { storage, vault, items } = await createFilledVault(2);
  for (let quantity = 2; quantity <= 12; quantity++) {
    await vault
      .getState()
      .commitChanges([createUpdate(items[0].id, { quantity })]);
  }
  await vault.getState().commitChanges([createDeletion(items[1].id)]);
  expect([
    ...(await openVault(storage)).getState().itemsById.values(),
  ]).toMatchObject([{ quantity: 12 }]);
});

it('stores only the change for one edit', async () => {
  const { values, vault, items } = await createFilledVault(500);
  const before = new Map(values);
  await vault
    .getState()
    .commitChanges([createUpdate(items[0].id, { quantity: 2 })]);
  expect(
    listChangedKeys(before, values).map(
      key => JSON.parse(values.get(key)!).fields,
    ),
  ).toEqual([{ quantity: 2 }]);
});

it('rewrites one chunk for one pulled item', async () => {
  const { values, vault, items } = await createFilledVault(500);
  const before = new Map(values);
  await vault
    .getState()
    .storePage(
      ACCOUNT_ID,
      createPage({ items: [{ ...items[120], quantity: 2 }], cursor: 2 }),
    );
  expect(listChangedKeys(before, values)).toEqual([
    'vault/v1/account-1/manifest',
    'vault/v1/account-1/items/2',
  ]);
});

it('rejects and changes nothing when the write fails', async () => {
  const vault = await openVault({
    ...createMemoryStorage(),
    setMany: () => Promise.reject(new Error('Disk full')),
  });
  await expect(
    vault.getState().commitChanges([createAddition({ card: CARD })]),
  ).rejects.toThrow('Disk full');
  expect(vault.getState().itemsById.size).toBe(0);
});

it('keeps the acknowledged edit after a kill during the write of the next', async () => {
  const { storage, vault, items } = await createFilledVault(1);
  const { commitChanges } = vault.getState();
  await commitChanges([createUpdate(items[0].id, { quantity: 2 })]);
  const workingStorage = { ...storage };
  await new Promise<void>(killApp => {
    storage.setMany = () => new Promise(() => killApp());
    commitChanges([createUpdate(items[0].id, { quantity: 3 })]);
  });
  const restarted = await openVault(workingStorage);
  expect(
    [vault, restarted].map(
      store => store.getState().itemsById.get(items[0].id)?.quantity,
    ),
  ).toEqual([2, 2]);
});

it('pulls again from the start, keeping the outbox, when a chunk is damaged', async () => {
  const { values, storage, vault } = await createFilledVault(1);
  await vault.getState().commitChanges([createAddition({ card: CARD })]);
  values.set('vault/v1/account-1/items/0', '[{"id":');
  expect((await openVault(storage)).getState()).toMatchObject({
    replica: { cursor: 0, isComplete: false },
    outbox: [{ kind: 'create' }],
  });
});

it('ignores a page that arrives after the account has changed', async () => {
  const { vault } = await createFilledVault(0);
  await vault.getState().openVault('account-2');
  await vault
    .getState()
    .storePage(ACCOUNT_ID, createPage({ items: [createItem()], cursor: 2 }));
  expect(vault.getState().itemsById.size).toBe(0);
});

it('marks the value as stale after an offline change of condition', async () => {
  const { vault, items } = await createFilledVault(1);
  await vault.getState().commitChanges([
    createUpdate(items[0].id, {
      condition: 'graded',
      grader: 'PSA',
      grade: 9,
    }),
  ]);
  expect(vault.getState().itemsById.get(items[0].id)?.isValuationStale).toBe(
    true,
  );
});

it('reads an outbox of more entries than one storage call takes', async () => {
  const { storage, vault } = await createFilledVault(0);
  await vault
    .getState()
    .commitChanges(
      Array.from({ length: 1200 }, () => createAddition({ card: CARD })),
    );
  const getMany: KeyValueStorage['getMany'] = keys =>
    keys.length > 999
      ? Promise.reject(new Error('too many SQL variables'))
      : storage.getMany(keys);
  expect(
    (await openVault({ ...storage, getMany })).getState().itemsById.size,
  ).toBe(1200);
});
