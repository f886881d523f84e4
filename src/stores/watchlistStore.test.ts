import { createFakeAccountServer } from '../../tests/support/fakeAccountServer';
import {
  createSignedInDevice,
  flushTasks,
  launchStores,
  stopDevices,
} from '../../tests/support/signedInDevice';
import { CARD } from '../../tests/support/vaultFixtures';
import type { Stores } from './createStores';

const listCardIds = ({ watchlist }: Stores) =>
  watchlist.getState().cards.map(({ id }) => id);

const createWatchingDevice = async () => {
  const device = await createSignedInDevice();
  await device.stores.watchlist.getState().watchCard(CARD);
  return device;
};

test('a star shows before the server answers', async () => {
  const { stores } = await createSignedInDevice();
  const request = stores.watchlist.getState().watchCard(CARD);
  expect(listCardIds(stores)).toEqual([CARD.id]);
  await request;
});

test('a star that the server did not get is undone', async () => {
  const server = createFakeAccountServer();
  const { stores } = await createSignedInDevice(server);
  server.droppedRoutes.add(`PUT /watchlist/cards/${CARD.id}`);
  await expect(stores.watchlist.getState().watchCard(CARD)).rejects.toThrow();
  expect(listCardIds(stores)).toEqual([]);
});

test('the list survives a restart without a connection', async () => {
  const { platform, controls } = await createWatchingDevice();
  stopDevices();
  controls.setOnline(false);
  expect(listCardIds(await launchStores(platform))).toEqual([CARD.id]);
});

test('signing out removes the list from the device', async () => {
  const { stores, platform } = await createWatchingDevice();
  await stores.accountService.signOut();
  await flushTasks();
  expect(listCardIds(stores)).toEqual([]);
  expect(await platform.storage.getItem('watchlist')).not.toContain(CARD.id);
});
