import type { VaultItem } from '../../src/services/api/types';
import { openTab, pressButton, renderSignedInApp } from './accountFlows';
import { createItem } from './vaultFixtures';

/** Signs in to a Vault of one item, and opens that item. */
export const openCardDetail = async (fields: Partial<VaultItem> = {}) => {
  const item = createItem(fields);
  const app = await renderSignedInApp([item]);
  await openTab('Vault');
  await pressButton(/Mike Trout/);
  return { ...app, item, serverVault: app.server.getUser().vault };
};
