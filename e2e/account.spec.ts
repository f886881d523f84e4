import { expect, test } from './support/fixtures';
import {
  enterCode,
  openTab,
  signIn,
  startApp,
  tapButton,
} from './support/flows';
import {
  createCredentials,
  createHeadlessDevice,
} from './support/headlessDevice';
import { reinstallApp } from './support/phone';
import { getHeadline, openVaultWith, TROUT } from './support/vault';

test('acceptance 12: restore', async ({ page }) => {
  await startApp(page);
  await signIn(page);
  await tapButton(page, /Upgrade to Pro/);
  await tapButton(page, 'Start free trial');
  await expect(page.getByText(/Pro until/)).toBeVisible();

  // A new account starts free, so Pro can come only from the restored purchase.
  await reinstallApp(page);
  await startApp(page);
  await signIn(page);
  await expect(page.getByText('Free plan')).toBeVisible();
  await tapButton(page, /Restore purchases/);
  await expect(page.getByText(/Pro until/)).toBeVisible();
});

test('signing out clears the Vault from the device', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await openTab(page, 'Settings');
  await tapButton(page, /Sign out/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await openTab(page, 'Vault');
  await expect(page.getByText('Your Vault is empty')).toBeVisible();
});

test('a deleted account starts again with an empty Vault', async ({ page }) => {
  const email = await openVaultWith(page, [TROUT]);
  await openTab(page, 'Settings');
  await tapButton(page, /Delete account/);
  await tapButton(page, 'Delete everything');
  await signIn(page, email);
  await openTab(page, 'Vault');
  await expect(page.getByText('Your Vault is empty')).toBeVisible();
});

test('an account that another device deleted starts again with an empty Vault', async ({
  page,
}) => {
  const email = await openVaultWith(page, [TROUT]);
  const { api } = await createHeadlessDevice(await createCredentials(email));
  await api.delete('/account');
  await expect(page.getByText('Sign in again to back up')).toBeVisible();
  await tapButton(page, /Sign in/);
  await enterCode(page, email);
  await expect(page.getByText('Your Vault is empty')).toBeVisible();
});

test('the currency setting converts the total', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await openTab(page, 'Settings');
  await tapButton(page, /Currency/);
  await page.getByRole('radio', { name: 'EUR' }).click();
  await openTab(page, 'Vault');
  await expect(getHeadline(page)).toHaveText(/^€3\d\.\d\d$/);
});
