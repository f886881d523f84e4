import { expect, test } from './support/fixtures';
import { startApp, tapButton } from './support/flows';
import {
  chooseFile,
  getSamplePath,
  launchApp,
  setAirplaneMode,
  showSample,
} from './support/phone';

/** Longer than leaving the frame and coming to rest take together. */
const RECAPTURE_DURATION_MS = 2500;

test.beforeEach(({ page }) => startApp(page));

test('a card under the camera is identified without a tap', async ({
  page,
}) => {
  await showSample(page, 'base');
  await expect(page.getByText('Mike Trout')).toBeVisible();
});

test('returning from Result does not capture the same card again', async ({
  page,
}) => {
  await showSample(page, 'base');
  await expect(page.getByText('Mike Trout')).toBeVisible();
  await tapButton(page, 'Back');
  await page.waitForTimeout(RECAPTURE_DURATION_MS);
  await expect(page.getByText('Got it. Show the next card')).toBeVisible();
  await expect(page.getByText('2 scans left')).toBeVisible();
});

test('the back of a card is not captured as a new card', async ({ page }) => {
  await showSample(page, 'ambiguous');
  await tapButton(page, /Scan the back/);
  await showSample(page, 'ambiguous', 'back');
  await tapButton(page, 'Capture');
  await expect(page.getByText('Save to Vault')).toBeVisible();
  await tapButton(page, 'Back');
  await page.waitForTimeout(RECAPTURE_DURATION_MS);
  await expect(page.getByText('Got it. Show the next card')).toBeVisible();
  await expect(page.getByText('2 scans left')).toBeVisible();
});

test('a photo from the gallery is identified', async ({ page }) => {
  await chooseFile(page, getSamplePath('rookie'), () =>
    tapButton(page, 'Choose from gallery'),
  );
  await expect(page.getByText('Victor Wembanyama')).toBeVisible();
});

test('a photo taken offline is uploaded after a restart', async ({ page }) => {
  await setAirplaneMode(page, true);
  await showSample(page, 'base');
  await expect(
    page.getByText('Will identify when online', { exact: true }),
  ).toBeVisible();
  await showSample(page, 'no-card');
  await launchApp(page);
  await setAirplaneMode(page, false);
  await expect(page.getByText('2 scans left')).toBeVisible();
});
