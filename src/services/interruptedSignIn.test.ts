import { EMAIL, SIGN_IN_CODE } from '../../tests/support/fakeAccountServer';
import { createDeviceOfLostAccount } from '../../tests/support/lostAccount';
import {
  flushTasks,
  launchStores,
  stopDevices,
} from '../../tests/support/signedInDevice';
import type { PlatformServices } from './platform';

/** Covers every write of a sign-in and of the sync that follows it. */
const WRITE_COUNTS = Array.from({ length: 25 }, (_, index) => index);

/** Writes after the first `setLimit(writeCount)` never happen or resolve, as after a kill. */
const limitWrites = (platform: PlatformServices) => {
  const { storage, keychain } = platform;
  let remainingCount = Infinity;
  const limit =
    <Parameters extends unknown[]>(
      write: (...values: Parameters) => Promise<void>,
    ) =>
    (...values: Parameters) =>
      remainingCount-- > 0 ? write(...values) : new Promise<void>(() => {});
  return {
    setLimit: (writeCount: number) => (remainingCount = writeCount),
    limitedPlatform: {
      ...platform,
      keychain: { ...keychain, setToken: limit(keychain.setToken) },
      storage: {
        ...storage,
        setItem: limit(storage.setItem),
        setMany: limit(storage.setMany),
        removeMany: limit(storage.removeMany),
      },
    },
  };
};

const signInUntilKilled = async (
  platform: PlatformServices,
  writeCount: number,
) => {
  const { limitedPlatform, setLimit } = limitWrites(platform);
  const { accountService } = await launchStores(limitedPlatform);
  await flushTasks();
  setLimit(writeCount);
  accountService.signIn(EMAIL, SIGN_IN_CODE);
  await flushTasks();
  stopDevices();
};

it.each(WRITE_COUNTS)(
  "a lost account's items each return once if a kill ends the sign-in after %i writes",
  async writeCount => {
    const { server, platform } = await createDeviceOfLostAccount();
    stopDevices();
    await signInUntilKilled(platform, writeCount);

    const { session, accountService, sync } = await launchStores(platform);
    if (session.getState().isExpired) {
      await accountService.signIn(EMAIL, SIGN_IN_CODE);
    }
    await sync.getState().syncVault();

    const items = [...server.getUser().vault.items.values()];
    expect(items.map(({ folder }) => folder).sort()).toEqual([
      'Synced',
      'Unsent',
    ]);
  },
);
