import {
  createFakeAccountServer,
  EMAIL,
  SIGN_IN_CODE,
} from '../../tests/support/fakeAccountServer';
import { createDeviceOfLostAccount } from '../../tests/support/lostAccount';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import {
  createSignedInDevice,
  flushTasks,
  launchStores,
  listItems,
  stopDevices,
} from '../../tests/support/signedInDevice';
import { CARD, createItem } from '../../tests/support/vaultFixtures';
import { createAddition } from './sync/changes';

const OTHER_EMAIL = 'other@example.com';

const createExpiredDevice = async () => {
  const device = await createSignedInDevice();
  device.server.usersByToken.clear();
  await device.stores.vault
    .getState()
    .commitChanges([createAddition({ card: CARD })]);
  await flushTasks();
  return device;
};

describe('after the token has expired', () => {
  it('keeps the outbox', async () => {
    const { stores } = await createExpiredDevice();
    expect([
      stores.session.getState().isExpired,
      stores.vault.getState().outbox.length,
    ]).toEqual([true, 1]);
  });

  it('gives another account neither the cards nor the outbox', async () => {
    const { server, stores } = await createExpiredDevice();
    await stores.accountService.signIn(OTHER_EMAIL, SIGN_IN_CODE);
    await flushTasks();
    expect([
      listItems(stores),
      server.getUser(OTHER_EMAIL).vault.items.size,
    ]).toEqual([[], 0]);
  });

  it('sends the outbox when its account returns, even after another used the device', async () => {
    const { server, stores } = await createExpiredDevice();
    await stores.accountService.signIn(OTHER_EMAIL, SIGN_IN_CODE);
    await stores.accountService.signOut();
    await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    await flushTasks();
    expect(server.getUser().vault.items.size).toBe(1);
  });
});

describe('after a restore has removed the account', () => {
  const signInAgain = async () => {
    const device = await createDeviceOfLostAccount();
    await device.stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    await flushTasks();
    return device;
  };

  it("sends the outbox to the email address's new account", async () => {
    const { server } = await signInAgain();
    expect([...server.getUser().vault.items.values()]).toContainEqual(
      expect.objectContaining({ folder: 'Unsent' }),
    );
  });

  it("sends the synced items to the email address's new account", async () => {
    const { server } = await signInAgain();
    expect([...server.getUser().vault.items.values()]).toContainEqual(
      expect.objectContaining({ notes: 'Synced' }),
    );
  });

  it('keeps no data under the removed account', async () => {
    const { server, platform } = await signInAgain();
    const accountIds = (await platform.storage.getAllKeys())
      .filter(key => key.startsWith('vault/'))
      .map(key => key.split('/')[2]);
    expect(new Set(accountIds)).toEqual(new Set([server.getUser().account.id]));
  });
});

describe('after another device has deleted the account', () => {
  const signInAgain = async () => {
    const server = createFakeAccountServer();
    server.getUser().vault.putItem(createItem());
    const device = await createSignedInDevice(server);
    const otherDevice = await createSignedInDevice(server);
    await otherDevice.stores.accountService.deleteAccount();
    await device.stores.vault
      .getState()
      .commitChanges([createAddition({ card: CARD })]);
    await flushTasks();
    await device.stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    await flushTasks();
    return device;
  };

  it("sends nothing to the email address's new account", async () => {
    const { server } = await signInAgain();
    expect(server.getUser().vault.receivedChanges).toEqual([]);
  });

  it('keeps no item in storage', async () => {
    const { platform } = await signInAgain();
    const keys = await platform.storage.getAllKeys();
    expect(keys.filter(key => /\/(items|outbox)\//.test(key))).toEqual([]);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    const { server, stores, platform } = await createSignedInDevice();
    await stores.accountService.signOut();
    expect([
      server.usersByToken.size,
      await platform.keychain.getToken(),
    ]).toEqual([0, null]);
  });

  it('removes the cards even if the keychain fails', async () => {
    const server = createFakeAccountServer();
    server.getUser().vault.putItem(createItem());
    const { stores, platform } = await createSignedInDevice(server);
    platform.keychain.clearToken = () => Promise.reject(new Error('Locked'));
    await expect(stores.accountService.signOut()).rejects.toThrow('Locked');
    await flushTasks();
    expect(listItems(stores)).toEqual([]);
  });

  it('clears the notice of rejected changes', async () => {
    const { stores } = await createSignedInDevice();
    stores.sync.setState({ rejectedCount: 1 });
    await stores.accountService.signOut();
    expect(stores.sync.getState().rejectedCount).toBe(0);
  });

  it("removes the account's cards, outbox and images, also offline", async () => {
    const server = createFakeAccountServer();
    server.getUser().vault.putItem(createItem({ thumbnailUrl: '/media/1' }));
    const { controls, stores, platform } = await createSignedInDevice(server);
    controls.setOnline(false);
    server.droppedRoutes.add('POST /auth/signout');
    await stores.vault
      .getState()
      .commitChanges([createAddition({ card: CARD })]);
    await stores.accountService.signOut();
    await flushTasks();
    expect(
      (await platform.storage.getAllKeys()).filter(key =>
        key.startsWith('vault/'),
      ),
    ).toEqual([]);
    expect(await platform.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('after signing out offline', () => {
  const signOutOffline = async () => {
    const device = await createSignedInDevice();
    device.controls.setOnline(false);
    device.server.droppedRoutes.add('POST /auth/signout');
    await device.stores.accountService.signOut();
    device.server.droppedRoutes.clear();
    return device;
  };

  it('revokes the token when the connection returns', async () => {
    const { server, controls, platform } = await signOutOffline();
    controls.setOnline(true);
    await flushTasks();
    expect([
      server.usersByToken.size,
      await platform.keychain.getToken(),
    ]).toEqual([0, null]);
  });

  it('revokes the token after a restart', async () => {
    const { server, controls, platform } = await signOutOffline();
    stopDevices();
    controls.setOnline(true);
    await launchStores(platform);
    await flushTasks();
    expect(server.usersByToken.size).toBe(0);
  });

  it('stays signed out after a restart', async () => {
    const { platform } = await signOutOffline();
    const { session } = await launchStores(platform);
    expect(session.getState()).toMatchObject({ token: null, account: null });
  });

  it('leaves only the new token valid after the next sign-in', async () => {
    const { server, stores, platform } = await signOutOffline();
    await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
    expect([...server.usersByToken.keys()]).toEqual([
      await platform.keychain.getToken(),
    ]);
  });
});

it('ignores a token that the keychain kept through a reinstall', async () => {
  const { platform } = await createSignedInDevice();
  const { session } = await launchStores({
    ...platform,
    storage: createMemoryStorage(),
  });
  expect(session.getState()).toMatchObject({ token: null, account: null });
});

it("applies the account's preferences on a new device", async () => {
  const first = await createSignedInDevice();
  first.stores.settings.getState().updateSettings({ currency: 'EUR' });
  await flushTasks();
  const second = await createSignedInDevice(first.server);
  expect(second.stores.settings.getState().currency).toBe('EUR');
});

it('submits a receipt again after a restart if the first attempt got no response', async () => {
  const { server, stores, platform } = await createSignedInDevice();
  server.droppedRoutes.add('POST /billing/receipts');
  await expect(
    stores.accountService.submitReceipt('{"expiresAt":null}'),
  ).rejects.toThrow();
  server.droppedRoutes.clear();
  const { session } = await launchStores(platform);
  await flushTasks();
  expect(session.getState()).toMatchObject({
    account: { isPro: true },
    pendingReceipt: null,
  });
});
