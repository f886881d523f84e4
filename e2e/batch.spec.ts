import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { findText, signInAsPro, startApp, tapButton } from './support/flows';
import { launchApp, setAirplaneMode, showSample } from './support/phone';

const SAMPLE_NAMES = [
  'base',
  'rookie',
  'patch',
  'serial',
  'football',
  'hockey',
  'soccer',
  'racing',
  'vintage',
  'chrome',
];

const selectOption = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

const getReviewButton = (page: Page, scanCount: number) =>
  page.getByRole('button', { name: `Review ${scanCount} scan` });

const captureSamples = async (page: Page, names: string[]) => {
  await selectOption(page, 'Manual');
  for (const [index, name] of names.entries()) {
    await showSample(page, name);
    await tapButton(page, 'Capture');
    await expect(getReviewButton(page, index + 1)).toBeVisible();
  }
};

test.beforeEach(async ({ page }) => {
  await startApp(page);
  await selectOption(page, 'Batch');
});

test('ten sample cards are scanned without a tap and saved with one confirmation', async ({
  page,
}) => {
  await signInAsPro(page);
  for (const [index, name] of SAMPLE_NAMES.entries()) {
    await showSample(page, name);
    await expect(getReviewButton(page, index + 1)).toBeVisible();
  }
  await getReviewButton(page, 10).click();
  await tapButton(page, /^Folder/);
  await page.getByRole('textbox', { name: 'New folder' }).fill('Box 1');
  await tapButton(page, 'Create folder');
  await tapButton(page, 'Save 10 cards to Vault');

  await expect(findText(page, /Total value · 10 cards/)).toBeVisible();
  await tapButton(page, 'Folder');
  await expect(
    page.getByRole('radio', { name: /Box 1.*10 cards/ }),
  ).toBeVisible();
});

test('duplicates merge into a quantity, and the batch survives a restart', async ({
  page,
}) => {
  await captureSamples(page, ['base', 'base']);
  await launchApp(page);
  await tapButton(page, 'Total $80.00');
  await expect(findText(page, '×2')).toBeVisible();
});

test('an unsure card is resolved from the review list', async ({ page }) => {
  await captureSamples(page, ['base', 'ambiguous']);
  await getReviewButton(page, 2).click();
  await tapButton(page, /Pick the card/);
  await page.getByTestId('candidate').last().click();
  await tapButton(page, 'Keep in batch');
  await expect(findText(page, 'Save 2 cards to Vault')).toBeVisible();
});

test('a front and its back are one scan', async ({ page }) => {
  await tapButton(page, 'Batch options');
  await selectOption(page, 'Front, then back');
  await tapButton(page, 'Close');
  await captureSamples(page, ['ambiguous']);
  await expect(findText(page, 'Now flip the card over')).toBeVisible();
  await showSample(page, 'ambiguous', 'back');
  await tapButton(page, 'Capture');
  await getReviewButton(page, 1).click();
  await expect(findText(page, '2018 Topps Chrome #150')).toBeVisible();
});

test('nothing covers the card frame on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await setAirplaneMode(page, true);
  await captureSamples(page, ['base']);
  const getGaps = async () => {
    const frame = (await page.getByTestId('card-frame').boundingBox())!;
    const above = (await findText(page, '3 scans left').boundingBox())!;
    const below = (await findText(
      page,
      'Fit the card in the frame',
    ).boundingBox())!;
    return [
      frame.y - (above.y + above.height),
      below.y - (frame.y + frame.height),
    ];
  };
  await expect
    .poll(async () => Math.min(...(await getGaps())))
    .toBeGreaterThan(0);
});

test('a release filter settles a front that is ambiguous without it', async ({
  page,
}) => {
  await tapButton(page, 'Batch options');
  await page
    .getByRole('textbox', { name: 'Year and set' })
    .fill('2018 topps chrome');
  await tapButton(page, /2018 Topps Chrome Baseball/);
  await tapButton(page, 'Close');
  await captureSamples(page, ['ambiguous']);
  await getReviewButton(page, 1).click();
  await expect(findText(page, '2018 Topps Chrome #150')).toBeVisible();
});

test('at the daily limit the batch pauses and keeps its photos', async ({
  page,
}) => {
  await setAirplaneMode(page, true);
  await captureSamples(page, SAMPLE_NAMES.slice(0, 4));
  await setAirplaneMode(page, false);
  await expect(
    findText(page, 'Daily limit reached · 1 scan is waiting'),
  ).toBeVisible();
  await expect(getReviewButton(page, 4)).toBeVisible();
});
