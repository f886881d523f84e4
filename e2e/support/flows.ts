import { expect, type Page } from '@playwright/test';
import type { PermissionStatus } from '../../src/services/platform';
import { createHeadlessDevice } from './headlessDevice';
import { createEmail, receiveSignInCode } from './mail';
import { launchApp, setDeviceState, showSample } from './phone';
import { runServerCommand } from './server';
import { translate } from './translation';

export const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Screens that are covered stay in the page, so only visible text counts. */
export const findText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/** Launches a new install and skips onboarding, which ends on the Scan tab. */
export const startApp = async (
  page: Page,
  cameraPermission: PermissionStatus = 'granted',
) => {
  await launchApp(page);
  await setDeviceState(page, { cameraPermission });
  await tapButton(page, translate('onboarding.skip'));
  await expect(
    page.getByRole('tab', { name: translate('common.tabs.scan') }),
  ).toBeVisible();
};

/** Completes the sign-in screen, which must already show `email`. */
export const enterCode = async (page: Page, email: string) => {
  await tapButton(page, translate('account.email.submit'));
  const codeField = page.getByRole('textbox', {
    name: translate('account.code.label'),
  });
  await codeField.fill(await receiveSignInCode(email));
  await expect(codeField).toBeHidden();
};

/** Completes the sign-in screen, which must be open. */
export const enterCredentials = async (page: Page, email = createEmail()) => {
  await page
    .getByRole('textbox', { name: translate('account.email.label') })
    .fill(email);
  await enterCode(page, email);
  return email;
};

/** Signs in from the Settings tab, and stays there. Returns the email address. */
export const signIn = async (page: Page, email?: string) => {
  await openTab(page, translate('common.tabs.settings'));
  await tapButton(page, translate('account.signIn'));
  return enterCredentials(page, email);
};

/** Revokes the app's token without its knowledge, which it cannot tell from an expiry. */
export const expireToken = async (page: Page) => {
  const { api } = await createHeadlessDevice(null);
  const token = await page.evaluate(() => window.preview.getToken());
  await api.post('/auth/signout', { token });
};

/** Signs in to a new Pro account, whose Vault and quota no other test shares. Ends on the Scan tab. */
export const signInAsPro = async (page: Page) => {
  await runServerCommand('waxfolio', 'grant-pro', await signIn(page));
  await launchApp(page);
  await openTab(page, translate('common.tabs.settings'));
  await expect(findText(page, translate('settings.proBenefits'))).toBeVisible();
  await openTab(page, translate('common.tabs.scan'));
};

/** Photographs a sample card with the shutter, from any tab. */
export const scanSample = async (page: Page, name: string) => {
  await openTab(page, translate('common.tabs.scan'));
  await page
    .getByRole('radio', { name: translate('scan.captureMode.manual') })
    .click();
  await showSample(page, name);
  await tapButton(page, translate('scan.capture'));
};
