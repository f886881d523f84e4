import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  findText,
  openTab,
  tapButton,
} from './support/flows';
import {
  chooseFile,
  getSamplePath,
  launchApp,
  setDeviceState,
  showSample,
} from './support/phone';
import { getHeadline, getRow } from './support/vault';

const completeOnboarding = async (
  page: Page,
  cameraPromptAnswer: 'granted' | 'denied',
) => {
  await launchApp(page);
  await setDeviceState(page, { cameraPromptAnswer });
  await tapButton(page, 'Continue');
  await expect(findText(page, "Know what it's worth")).toBeInViewport();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Start scanning');
};

const expectTroutInVault = async (page: Page) => {
  await openTab(page, 'Vault');
  await expect(getRow(page, 'Mike Trout')).toBeVisible();
  await expect(getHeadline(page)).toHaveText('$40.00');
};

test('a new user gets from onboarding to a saved card, though they first back out of signing in', async ({
  page,
}) => {
  await completeOnboarding(page, 'granted');
  await showSample(page, 'base');
  await tapButton(page, 'Save to Vault');
  await tapButton(page, 'Close');
  await tapButton(page, 'Save to Vault');
  await enterCredentials(page);
  await expectTroutInVault(page);
});

test('a new user who denies the camera saves a card from the gallery', async ({
  page,
}) => {
  await completeOnboarding(page, 'denied');
  await chooseFile(page, getSamplePath('base'), () =>
    tapButton(page, 'Choose from gallery'),
  );
  await tapButton(page, 'Save to Vault');
  await enterCredentials(page);
  await expectTroutInVault(page);
});
