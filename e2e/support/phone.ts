import type { Page } from '@playwright/test';
import { join } from 'node:path';
import type {} from '../../dev/preview/controls';
import type { DeviceState } from '../../dev/preview/deviceState';
import type { PurchaseSettings } from '../../dev/standIns/fakeBilling';
import { PROJECT_DIRECTORY } from './environment';

export type Side = 'front' | 'back';

export const getSamplePath = (name: string, side: Side = 'front'): string =>
  join(PROJECT_DIRECTORY, 'dev/samples', `${name}-${side}.jpg`);

/** Opens the app. The sample picker is a development aid, and would cover part of the screen. */
export const launchApp = async (page: Page) => {
  await page.goto('/');
  await page.addStyleTag({ content: '.sample-picker { display: none }' });
  await page.locator('#root > *').first().waitFor();
};

export const reinstallApp = async (page: Page) => {
  await page.evaluate(() => window.preview.uninstall());
  await launchApp(page);
};

export const setDeviceState = (page: Page, state: Partial<DeviceState>) =>
  page.evaluate(value => window.preview.setDeviceState(value), state);

export const setAirplaneMode = (page: Page, isAirplaneMode: boolean) =>
  setDeviceState(page, { isAirplaneMode });

/** Puts a card of dev/samples under the camera; `no-card` clears the table. */
export const showSample = (page: Page, name: string, side: Side = 'front') =>
  setDeviceState(page, { cameraImage: `${name}-${side}.jpg` });

/** Applies until the next launch. */
export const configurePurchases = (page: Page, settings: PurchaseSettings) =>
  page.evaluate(value => window.preview.configurePurchases(value), settings);

/** Answers the gallery or document picker that `openPicker` opens. */
export const chooseFile = async (
  page: Page,
  path: string,
  openPicker: () => Promise<void>,
) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await fileChooser.setFiles(path);
};
