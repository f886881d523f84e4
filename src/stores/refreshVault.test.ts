import { subHours } from 'date-fns';
import { createFakeAccountServer } from '../../tests/support/fakeAccountServer';
import {
  createSignedInDevice,
  flushTasks,
  listItems,
} from '../../tests/support/signedInDevice';
import { CARD, createItem } from '../../tests/support/vaultFixtures';
import { createAddition } from '../services/sync/changes';
import { refreshVault } from './refreshVault';

it.each([
  { isPro: false, ageHours: 23, isRepriced: false },
  { isPro: false, ageHours: 25, isRepriced: true },
  { isPro: true, ageHours: 5, isRepriced: false },
  { isPro: true, ageHours: 7, isRepriced: true },
])('reprices by tier and age: %j', async ({ isPro, ageHours, isRepriced }) => {
  const server = createFakeAccountServer();
  const lastPricedAt = subHours(Date.now(), ageHours).toISOString();
  server.getUser().account.isPro = isPro;
  server.getUser().vault.putItem(createItem({ lastPricedAt }));
  const { stores } = await createSignedInDevice(server);
  await refreshVault(stores);
  expect(listItems(stores)[0].lastPricedAt !== lastPricedAt).toBe(isRepriced);
});

it('records one snapshot a day', async () => {
  const { server, stores } = await createSignedInDevice();
  for (let openCount = 0; openCount < 2; openCount++) {
    await stores.vault
      .getState()
      .commitChanges([createAddition({ card: CARD })]);
    await refreshVault(stores);
    await flushTasks();
  }
  expect(server.getUser().vault.snapshots).toMatchObject([
    { totalValue: 40, itemCount: 1 },
  ]);
});

it('records no snapshot before the whole Vault is on the device', async () => {
  const server = createFakeAccountServer();
  server.droppedRoutes.add('GET /vault');
  const { stores } = await createSignedInDevice(server);
  await stores.vault.getState().commitChanges([createAddition({ card: CARD })]);
  await refreshVault(stores);
  expect(stores.vault.getState().replica.snapshots).toEqual([]);
});
