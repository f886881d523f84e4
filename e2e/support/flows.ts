import { expect, type Page } from '@playwright/test';
import type { PermissionStatus } from '../../src/services/platform';
import { createEmail, receiveSignInCode } from './mail';
import { launchApp, setDeviceState, showSample } from './phone';
import { runServerCommand } from './server';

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
  await tapButton(page, 'Skip');
  await expect(page.getByRole('tab', { name: 'Scan' })).toBeVisible();
};

/** Completes the sign-in screen, which must be open. */
export const enterCredentials = async (page: Page, email = createEmail()) => {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.fill(await receiveSignInCode(email));
  await expect(codeField).toBeHidden();
  return email;
};

/** Signs in from the Settings tab, and stays there. Returns the email address. */
export const signIn = async (page: Page, email?: string) => {
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign in');
  return enterCredentials(page, email);
};

/** Signs in to a new Pro account, whose Vault and quota no other test shares. Ends on the Scan tab. */
export const signInAsPro = async (page: Page) => {
  await runServerCommand('waxfolio', 'grant-pro', await signIn(page));
  await launchApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByText(/^Pro/).first()).toBeVisible();
  await openTab(page, 'Scan');
};

/** Photographs a sample card with the shutter, from any tab. */
export const scanSample = async (page: Page, name: string) => {
  await openTab(page, 'Scan');
  await page.getByRole('radio', { name: 'Manual' }).click();
  await showSample(page, name);
  await tapButton(page, 'Capture');
};
