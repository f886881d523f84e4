import { createAddition } from '../../src/services/sync/changes';
import { createFakeAccountServer } from './fakeAccountServer';
import { createSignedInDevice, flushTasks } from './signedInDevice';
import { CARD, createItem } from './vaultFixtures';

/** A device with one synced item and one unsent, whose account a restore has removed. */
export const createDeviceOfLostAccount = async () => {
  const server = createFakeAccountServer();
  server
    .getUser()
    .vault.putItem(createItem({ folder: 'Synced', notes: 'Synced' }));
  const device = await createSignedInDevice(server);
  server.usersByEmail.clear();
  server.usersByToken.clear();
  await device.stores.vault
    .getState()
    .commitChanges([createAddition({ card: CARD, folder: 'Unsent' })]);
  await flushTasks();
  return device;
};
