import type { PlatformServices } from '../../src/services/platform';
import { createStores, type Stores } from '../../src/stores/createStores';
import { startStores } from '../../src/stores/startStores';
import {
  createFakeAccountServer,
  EMAIL,
  SIGN_IN_CODE,
} from './fakeAccountServer';
import { createMemoryPlatform } from './memoryPlatform';

const stopFunctions: (() => void)[] = [];

export const stopDevices = () =>
  stopFunctions.splice(0).forEach(stop => stop());

afterEach(stopDevices);

/** Calling this again with the same `platform` is a restart. */
export const launchStores = async (
  platform: PlatformServices,
): Promise<Stores> => {
  const stores = createStores(platform);
  stopFunctions.push(await startStores(stores));
  return stores;
};

/** Resolves once the promise chains of the fake network and the memory storage have run. */
export const flushTasks = () =>
  new Promise<void>(resolve => setTimeout(resolve, 5));

export const createSignedInDevice = async (
  server = createFakeAccountServer(),
) => {
  const { platform, controls } = createMemoryPlatform({
    network: server.network,
  });
  const stores = await launchStores(platform);
  stores.settings.getState().updateSettings({ hasCompletedOnboarding: true });
  await stores.accountService.signIn(EMAIL, SIGN_IN_CODE);
  await flushTasks();
  return { server, controls, stores, platform };
};

export const listItems = ({ vault }: Stores) => [
  ...vault.getState().itemsById.values(),
];
