import { createFakeAccountServer } from '../../../tests/support/fakeAccountServer';
import { createFakeVault } from '../../../tests/support/fakeVault';
import {
  createSignedInDevice,
  flushTasks,
  listItems,
} from '../../../tests/support/signedInDevice';
import { CARD, createItem } from '../../../tests/support/vaultFixtures';
import { createAddition, createCardCorrection, createUpdate } from './changes';
import type { LocalChange } from './outbox';

const ITEM = createItem({ quantity: 3 });
const SNAPSHOT = {
  date: '2026-06-01',
  totalValue: 120,
  currency: 'USD',
  itemCount: 3,
} as const;

const createSyncedDevice = async () => {
  const server = createFakeAccountServer();
  server.getUser().vault.putItem(ITEM);
  server.getUser().vault.putSnapshot(SNAPSHOT);
  const { stores } = await createSignedInDevice(server);
  const syncChanges = async (...changes: LocalChange[]) => {
    await stores.vault.getState().commitChanges(changes);
    await stores.sync.getState().syncVault();
    await flushTasks();
  };
  return { server, stores, syncChanges };
};

it.each([
  ['an addition', createAddition({ card: CARD })],
  ['a card correction', createCardCorrection(ITEM.id, CARD)],
])('sends the card with %s', async (_, change) => {
  const { server, syncChanges } = await createSyncedDevice();
  await syncChanges(change);
  expect(server.getUser().vault.receivedChanges[0].card).toEqual(CARD);
});

describe('after the server was restored from an empty backup', () => {
  const createRestoredDevice = async () => {
    const device = await createSyncedDevice();
    const serverVault = createFakeVault();
    device.server.getUser().vault = serverVault;
    return { ...device, serverVault };
  };

  it('keeps the item on the server and the device', async () => {
    const { stores, serverVault, syncChanges } = await createRestoredDevice();
    await syncChanges();
    expect([[...serverVault.items.values()], listItems(stores)]).toMatchObject([
      [{ quantity: 3 }],
      [{ quantity: 3 }],
    ]);
  });

  it('resends the item with its card and the lost cursor', async () => {
    const { stores, serverVault, syncChanges } = await createRestoredDevice();
    const lostCursor = stores.vault.getState().replica.cursor;
    await syncChanges();
    expect(serverVault.receivedChanges).toMatchObject([
      { kind: 'resend', itemId: ITEM.id, card: CARD, lostCursor },
    ]);
  });

  it('resends the snapshots in the same sync', async () => {
    const { serverVault, syncChanges } = await createRestoredDevice();
    await syncChanges();
    expect(serverVault.snapshots).toEqual([SNAPSHOT]);
  });

  it('applies an unsent edit of a lost item without a rejection', async () => {
    const { stores, syncChanges } = await createRestoredDevice();
    await syncChanges(createUpdate(ITEM.id, { quantity: 4 }));
    expect([
      listItems(stores)[0].quantity,
      stores.sync.getState().rejectedCount,
    ]).toEqual([4, 0]);
  });

  it('keeps the replica until the server has acknowledged the resend', async () => {
    const { server, stores, syncChanges } = await createRestoredDevice();
    const { replica } = stores.vault.getState();
    server.droppedRoutes.add('PUT /vault');
    await syncChanges();
    expect(stores.vault.getState().replica).toEqual(replica);
  });
});
