import { startApp } from '../support/flows';
import { setAirplaneMode, showSample } from '../support/phone';
import { translate } from '../support/translation';
import { test } from './support/fixtures';

test('a batch', async ({ page, user, capture, captureAllPages }) => {
  const totalLabel = new RegExp(translate('batch.total', { amount: '.*' }));
  await startApp(page);
  await user.select('scan.captureMode.manual');
  await user.select('scan.scanMode.batch');
  await user.tapCard(totalLabel);
  await capture('batch-review-empty');
  await user.goBack();
  await user.tap('batch.options.title');
  await user.fill('batch.options.searchReleases', '2018');
  await page.getByText('2018 Topps Chrome').first().waitFor();
  await capture('batch-options');
  await user.close();

  for (const [index, name] of ['ambiguous', 'hockey', 'football'].entries()) {
    await showSample(page, name);
    await user.tap('scan.capture');
    await page
      .getByRole('button', {
        name: translate('batch.reviewCount', { count: index + 1 }),
      })
      .waitFor();
  }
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
  await startApp(page);
  await user.select('scan.captureMode.manual');
  await user.select('scan.scanMode.batch');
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
