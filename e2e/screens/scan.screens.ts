import type { Scan } from '../../src/services/api/types';
import {
  expireToken,
  scanSample,
  signIn,
  signInAsPro,
  startApp,
} from '../support/flows';
import {
  launchApp,
  setAirplaneMode,
  setDeviceState,
  showSample,
} from '../support/phone';
import { translate } from '../support/translation';
import { test } from './support/fixtures';
import { editResponses, failRequests, holdRequests } from './support/requests';

test('camera permission', async ({ page, user, capture }) => {
  await startApp(page);
  for (const cameraPermission of ['undetermined', 'denied'] as const) {
    await setDeviceState(page, { cameraPermission });
    await launchApp(page);
    await user.waitFor(`scan.camera.${cameraPermission}.title`);
    await capture(`scan-camera-${cameraPermission}`);
  }
});

test('a failed camera', async ({ page, user, capture }) => {
  await startApp(page);
  await setDeviceState(page, { isCameraBusy: true });
  await user.waitFor('scan.camera.failed.title');
  await capture('scan-camera-failed');
});

test('a free day', async ({ page, user, capture, captureAllPages }) => {
  await startApp(page);
  await user.select('scan.captureMode.manual');
  await capture('scan-no-card');
  await showSample(page, 'rookie');
  await capture('scan');
  const releaseScans = await holdRequests(page, '/scans');
  await user.tap('scan.capture');
  await user.waitFor('scan.identifying');
  await capture('result-identifying');
  releaseScans();
  await user.waitFor('result.value.rawTitle');
  await captureAllPages('result-free');
  await user.tap('result.save');
  await capture('sign-in-to-save');
  await user.close();
  await user.goBack();

  await scanSample(page, 'ambiguous');
  await user.waitFor('result.ambiguous.search');
  await captureAllPages('result-ambiguous');
  await user.tapRow('result.back.title');
  await showSample(page, 'ambiguous', 'back');
  await capture('scan-back');
  await user.close();
  await user.goBack();

  await scanSample(page, 'slab');
  await user.waitFor('result.save');
  await captureAllPages('result-slab');
  await user.goBack();
  await scanSample(page, 'base');
  await user.waitFor('result.save');
  await user.goBack();
  await user.waitFor('scan.remaining', { count: 0 });
  await capture('scan-quota-spent');
  await user.tap('scan.capture');
  await user.waitFor('paywall.title');
  await capture('paywall-quota-spent');
  await user.close();
  await user.tap('scan.scans.title');
  await capture('scans');
});

test('Pro results', async ({ page, user, capture, captureAllPages }) => {
  await startApp(page);
  await signInAsPro(page);
  await scanSample(page, 'patch');
  await user.waitFor('result.condition.aspects.centering');
  await captureAllPages('result-pro');
  await user.goBack();
  await scanSample(page, 'serial');
  await user.waitFor('result.editDetails');
  await capture('result-parallel');
});

test('a card that needs a choice', async ({ page, user, capture }) => {
  await startApp(page);
  await editResponses<Scan>(page, '/scans', ({ candidates: [candidate] }) => {
    candidate.isParallelUnsure = true;
  });
  await scanSample(page, 'base');
  await user.waitFor('result.parallel.unlisted');
  await capture('result-parallel-unsure');
});

test('a possible short print', async ({ page, user, captureAllPages }) => {
  await startApp(page);
  await editResponses<Scan>(page, '/scans', ({ candidates: [candidate] }) => {
    candidate.shortPrintVariation = {
      ...candidate.card,
      subset: 'Image Variation',
      shortPrint: true,
    };
  });
  await scanSample(page, 'base');
  await user.waitFor('result.shortPrint.title');
  await captureAllPages('result-short-print');
});

test('an expired token', async ({ page, user, capture }) => {
  await startApp(page);
  await signIn(page);
  await scanSample(page, 'ambiguous');
  await user.waitFor('result.ambiguous.search');
  await expireToken(page);
  await user.tapRow('result.back.title');
  await user.tap('scan.capture');
  await user.waitFor('account.reasons.scan.title');
  await capture('result-expired-token');
  await user.tapRow('account.reasons.scan.title');
  await capture('sign-in-to-finish-scan');
});

test('a token that expires with a lost response', async ({
  page,
  user,
  capture,
}) => {
  await startApp(page);
  await signIn(page);
  await page.route(
    '**/scans',
    async route => {
      await route.fetch();
      await expireToken(page);
      await route.abort();
    },
    { times: 1 },
  );
  await scanSample(page, 'base');
  await user.waitFor('account.reasons.scan.title');
  await capture('result-sign-in-required');
});

test('a refused upload', async ({ page, user, capture }) => {
  await startApp(page);
  await failRequests(page, '/scans', { status: 503, code: 'server_busy' });
  await scanSample(page, 'chrome');
  await user.waitFor('scan.waiting.busy.title');
  await capture('result-busy');
  await user.tap('common.actions.done');
  await user.tap('scan.scans.title');
  await user.tap('scan.scans.remove', {
    name: translate('scan.scans.newScan'),
  });
  await capture('scans-remove');
  await user.tap('common.actions.remove');
  await capture('scans-empty');
});

test('failures and the queue', async ({ page, user, capture }) => {
  await startApp(page);
  for (const name of ['blurry', 'no-card']) {
    await scanSample(page, name);
    await user.waitFor('result.failed.retake');
    await capture(`result-${name}`);
    await user.tap('result.failed.retake');
  }
  const restoreScans = await failRequests(page, '/scans');
  await scanSample(page, 'hockey');
  await user.waitFor('result.failed.title');
  await capture('result-error');
  await user.goBack();
  restoreScans();

  await setAirplaneMode(page, true);
  await scanSample(page, 'soccer');
  await user.waitFor('scan.waiting.offline.title');
  await capture('result-offline');
  await user.tap('common.actions.done');
  await capture('scan-offline');
  await user.tap('scan.scans.title');
  await capture('scans-offline');
  await user.goBack();
  await user.openTab('vault');
  await capture('vault-empty-offline');
});
