import { createFakeAccountServer } from '../../tests/support/fakeAccountServer';
import {
  createSignedInDevice,
  flushTasks,
  launchStores,
  listItems,
  stopDevices,
} from '../../tests/support/signedInDevice';
import { CARD, createItem } from '../../tests/support/vaultFixtures';
import { createAddition, createDeletion } from '../services/sync/changes';

it('pulls every page of a large Vault on sign-in', async () => {
  const server = createFakeAccountServer();
  Array.from({ length: 2500 }, () =>
    server.getUser().vault.putItem(createItem()),
  );
  const { stores } = await createSignedInDevice(server);
  expect(listItems(stores)).toHaveLength(2500);
});

it('sends an offline edit on reconnect', async () => {
  const { server, controls, stores } = await createSignedInDevice();
  controls.setOnline(false);
  await stores.vault.getState().commitChanges([createAddition({ card: CARD })]);
  await flushTasks();
  expect(server.getUser().vault.items.size).toBe(0);
  controls.setOnline(true);
  await flushTasks();
  expect([
    server.getUser().vault.items.size,
    stores.vault.getState().outbox,
  ]).toEqual([1, []]);
});

it('keeps showing a sent change until it has been pulled', async () => {
  const { server, stores } = await createSignedInDevice();
  server.droppedRoutes.add('GET /vault');
  await stores.vault.getState().commitChanges([createAddition({ card: CARD })]);
  await flushTasks();
  expect(listItems(stores)).toHaveLength(1);
});

it.each(['setMany', 'removeMany'] as const)(
  'holds the card once after a kill at the %s of a sync',
  async operation => {
    const { controls, stores, platform } = await createSignedInDevice();
    controls.setOnline(false);
    await stores.vault
      .getState()
      .commitChanges([createAddition({ card: CARD })]);
    const workingStorage = { ...platform.storage };
    platform.storage[operation] = () => new Promise(() => {});
    controls.setOnline(true);
    await flushTasks();
    stopDevices();

    const restarted = await launchStores({
      ...platform,
      storage: workingStorage,
    });
    expect(listItems(restarted)).toHaveLength(1);
    await flushTasks();
    expect([
      listItems(restarted).length,
      restarted.vault.getState().outbox,
    ]).toEqual([1, []]);
  },
);

it('reports a rejected change and still sends the others', async () => {
  const { stores } = await createSignedInDevice();
  await stores.vault
    .getState()
    .commitChanges([
      createAddition({ card: { ...CARD, id: 'unknown' } }),
      createAddition({ card: CARD }),
    ]);
  await flushTasks();
  expect([
    stores.sync.getState().rejectedCount,
    listItems(stores).length,
  ]).toEqual([1, 1]);
});

it("keeps an item's thumbnail until the item is deleted", async () => {
  const server = createFakeAccountServer();
  const item = createItem({ thumbnailUrl: '/media/1?variant=thumbnail' });
  server.getUser().vault.putItem(item);
  const { stores, platform } = await createSignedInDevice(server);
  expect(await platform.photoFiles.listFileNames()).toHaveLength(1);
  await stores.vault.getState().commitChanges([createDeletion(item.id)]);
  await flushTasks();
  expect(await platform.photoFiles.listFileNames()).toEqual([]);
});
