import type { Page } from '@playwright/test';
import { MAX_WAITING_SCANS } from '../support/appModules';
import { startApp } from '../support/flows';
import { setAirplaneMode, showSample } from '../support/phone';
import { translate } from '../support/translation';
import { test } from './support/fixtures';
import type { User } from './support/user';

const captureSamples = async (page: Page, user: User, names: string[]) => {
  for (const [index, name] of names.entries()) {
    await showSample(page, name);
    await user.tap('scan.capture');
    await page
      .getByRole('button', {
        name: translate('batch.reviewCount', { count: index + 1 }),
      })
      .waitFor();
  }
};

test.beforeEach(async ({ page, user }) => {
  await startApp(page);
  await user.select('scan.captureMode.manual');
  await user.select('scan.scanMode.batch');
});

test('a batch', async ({ page, user, capture, captureAllPages }) => {
  const totalLabel = new RegExp(translate('batch.total', { amount: '.*' }));
  await user.tapCard(totalLabel);
  await capture('batch-review-empty');
  await user.goBack();
  await user.tap('batch.options.title');
  await user.fill('batch.options.searchReleases', '2018');
  await page.getByText('2018 Topps Chrome').first().waitFor();
  await capture('batch-options');
  await user.close();

  await captureSamples(page, user, ['ambiguous', 'hockey', 'football']);
  await page.getByText(/Mahomes/).waitFor();
  await capture('batch-scan');
  await user.tap('batch.reviewCount', { count: 3 });
  await captureAllPages('batch-review');
  await user.tapRow('batch.review.folder');
  await capture('batch-folder');
  await user.close();
  await user.tap('batch.review.discard');
  await capture('batch-discard');
});

test('a paused batch', async ({ page, user, capture }) => {
  await user.tap('batch.options.title');
  await user.select('batch.options.sides.both.label');
  await user.close();
  await setAirplaneMode(page, true);
  await showSample(page, 'vintage');
  await user.tap('scan.capture');
  await user.waitFor('batch.flipCard');
  await capture('batch-scan-back');
  await user.tap('batch.skipBack');
  await capture('batch-scan-offline');
  await user.tap('batch.reviewCount', { count: 1 });
  await capture('batch-review-offline');
});

test('a batch of one set', async ({ page, user, capture }) => {
  await user.tap('batch.options.title');
  await user.fill('batch.options.searchReleases', '2018');
  await page.getByText('2018 Topps Chrome').first().click();
  await user.close();
  await captureSamples(page, user, ['ambiguous']);
  await page.getByText(/Ohtani/).waitFor();
  await capture('batch-scan-one-set');
});

test('a full queue', async ({ page, user, capture }) => {
  await setAirplaneMode(page, true);
  await captureSamples(page, user, Array(MAX_WAITING_SCANS).fill('base'));
  await user.waitFor('scan.hints.queueFull');
  await capture('batch-scan-queue-full');
  await user.select('scan.scanMode.single');
  await user.tap('scan.scans.title');
  await capture('scans-queue-full');
  await user.goBack();
  await user.tap('scan.capture');
  await user.waitFor('scan.queue.full', { limit: MAX_WAITING_SCANS });
  await capture('scan-queue-full');
});

test('a batch past the daily limit', async ({ page, user, capture }) => {
  await setAirplaneMode(page, true);
  await captureSamples(page, user, ['base', 'rookie', 'soccer', 'racing']);
  await setAirplaneMode(page, false);
  await user.waitFor('scan.waiting.quota.title');
  await capture('batch-scan-quota-spent');
  await user.tap('batch.reviewCount', { count: 4 });
  await user.tapCard(translate('scan.waiting.quota.title'));
  await capture('result-quota-spent');
});
