import { expect, type Page } from '@playwright/test';
import { createAddition } from './appModules';
import { openTab, signIn, startApp } from './flows';
import {
  createCredentials,
  createHeadlessDevice,
  searchCards,
} from './headlessDevice';
import { createEmail } from './mail';
import { translate } from './translation';

/** Search queries for two seed cards. Trout's sample value is 40 raw and 150 in PSA 9; Griffey's is 60 raw. */
export const TROUT = 'Mike Trout 2020 Topps Chrome 1';
export const GRIFFEY = 'Ken Griffey 1989 Upper Deck 1';

/** The total on the Vault, or the item's value on Card detail. */
export const getHeadline = (page: Page) =>
  page.getByTestId('headline-amount').filter({ visible: true });

export const getRow = (page: Page, player: string) =>
  page.getByRole('button', { name: player });

/** Starts the app on a new account that holds the first search result of each query. Returns its email address. */
export const openVaultWith = async (page: Page, queries: string[]) => {
  const email = createEmail();
  const device = await createHeadlessDevice(await createCredentials(email));
  for (const query of queries) {
    const [card] = await searchCards(device, query);
    await device.vault.getState().commitChanges([createAddition({ card })]);
  }
  expect(await device.sync.getState().syncVault()).toBe(true);
  await openVault(page, email);
  return email;
};

export const openVault = async (page: Page, email: string) => {
  await startApp(page);
  await signIn(page, email);
  await openTab(page, translate('common.tabs.vault'));
  await expect(getHeadline(page)).toBeVisible();
};
