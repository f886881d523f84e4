import { expect, test } from './support/fixtures';
import {
  enterCode,
  expireToken,
  findText,
  scanSample,
  signIn,
  signInAsPro,
  startApp,
  tapButton,
} from './support/flows';
import {
  chooseFile,
  getSamplePath,
  launchApp,
  setAirplaneMode,
  setDeviceState,
  showSample,
} from './support/phone';

test.beforeEach(({ page }) => startApp(page));

test('acceptance 1: daily quota', async ({ page }) => {
  await expect(findText(page, '3 scans left')).toBeVisible();
  await scanSample(page, 'base');
  await expect(findText(page, 'Mike Trout')).toBeVisible();
  await expect(findText(page, '2020 Topps Chrome #1')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, '2 scans left')).toBeVisible();
});

test('acceptance 2: quota exhausted', async ({ page }) => {
  for (const name of ['base', 'rookie', 'hockey']) {
    await scanSample(page, name);
    await expect(findText(page, 'Save to Vault')).toBeVisible();
    await tapButton(page, 'Back');
  }
  await scanSample(page, 'soccer');
  await expect(
    findText(page, "You've used today's 3 free scans."),
  ).toBeVisible();
  await tapButton(page, 'Close');
  await tapButton(page, 'Recent scans');
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(3);
});

test('acceptance 7: camera denied', async ({ page }) => {
  await setDeviceState(page, { cameraPermission: 'denied' });
  await launchApp(page);
  await expect(findText(page, 'Camera access is off')).toBeVisible();
  await expect(findText(page, 'Open settings')).toBeVisible();
  await chooseFile(page, getSamplePath('base'), () =>
    tapButton(page, 'Choose from gallery'),
  );
  await expect(findText(page, 'Mike Trout')).toBeVisible();
});

test('acceptance 9: low confidence', async ({ page }) => {
  await scanSample(page, 'ambiguous');
  await expect(findText(page, 'Which one is it?')).toBeVisible();
  await expect(page.getByTestId('candidate')).toHaveCount(3);
  await page.getByTestId('candidate').last().click();
  await expect(findText(page, 'Save to Vault')).toBeVisible();
});

test('acceptance 11: free-tier gating', async ({ page }) => {
  await signIn(page);
  await scanSample(page, 'base');
  await expect(page.getByTestId('blurred-graded-table')).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toBeVisible();
  await expect(findText(page, '$150')).toBeHidden();

  await tapButton(page, 'See graded prices with Pro');
  await tapButton(page, 'Start free trial');
  await expect(findText(page, '$150')).toBeVisible();
  await expect(findText(page, 'Centering')).toBeVisible();
  await expect(page.getByTestId('blurred-graded-table')).toBeHidden();
  await expect(page.getByTestId('ad-banner')).toBeHidden();
});

test('the permission is checked again on return from the system settings', async ({
  page,
}) => {
  await setDeviceState(page, { cameraPermission: 'denied' });
  await launchApp(page);
  await expect(findText(page, 'Camera access is off')).toBeVisible();
  const setVisibility = (visibilityState: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  await setVisibility('hidden');
  await setDeviceState(page, { cameraPermission: 'granted' });
  await setVisibility('visible');
  await expect(page.getByRole('button', { name: 'Capture' })).toBeVisible();
});

test('the back settles an ambiguous card for one scan of the quota', async ({
  page,
}) => {
  await scanSample(page, 'ambiguous');
  await tapButton(page, /Scan the back/);
  await showSample(page, 'ambiguous', 'back');
  await tapButton(page, 'Capture');
  await expect(findText(page, 'Save to Vault')).toBeVisible();
  await expect(findText(page, '2018 Topps Chrome #150')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, '2 scans left')).toBeVisible();
});

test.describe('after the token has expired', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    email = await signIn(page);
    await scanSample(page, 'ambiguous');
    await expect(findText(page, 'Which one is it?')).toBeVisible();
    await expireToken(page);
  });

  test('a pick continues after sign-in', async ({ page }) => {
    await page.getByTestId('candidate').last().click();
    await enterCode(page, email);
    await expect(findText(page, 'Save to Vault')).toBeVisible();
  });

  test('a back is uploaded after sign-in, without another photo', async ({
    page,
  }) => {
    await tapButton(page, /Scan the back/);
    await showSample(page, 'ambiguous', 'back');
    await tapButton(page, 'Capture');
    await tapButton(page, /Sign in to finish this scan/);
    await enterCode(page, email);
    await expect(findText(page, 'Save to Vault')).toBeVisible();
  });
});

test("a slab's headline is its own grade, for a free user too", async ({
  page,
}) => {
  await scanSample(page, 'slab');
  await expect(findText(page, 'Estimated value, PSA 9')).toBeVisible();
});

test('a blurry photo gets advice and uses no quota', async ({ page }) => {
  await scanSample(page, 'blurry');
  await expect(findText(page, 'Hold steady, avoid glare.')).toBeVisible();
  await tapButton(page, 'Take another photo');
  await expect(findText(page, '3 scans left')).toBeVisible();
});

test('a photo without a card offers Search', async ({ page }) => {
  await scanSample(page, 'no-card');
  await tapButton(page, 'Search for the card');
  await page
    .getByRole('textbox', { name: 'Player, set or number' })
    .fill('trout 2020 chrome');
  await tapButton(page, /2020 Topps Chrome #1/);
  await expect(findText(page, 'Estimated value, raw')).toBeVisible();
});

test('the result of an offline scan is announced after reconnecting', async ({
  page,
}) => {
  await setAirplaneMode(page, true);
  await scanSample(page, 'base');
  await tapButton(page, 'Done');
  await setAirplaneMode(page, false);
  await tapButton(page, /1 scan result is ready/);
  await expect(findText(page, 'Mike Trout')).toBeVisible();
});

test('the grading gain follows the fee', async ({ page }) => {
  await signInAsPro(page);
  await scanSample(page, 'base');
  await expect(findText(page, '+$85.00')).toBeVisible();
  await tapButton(page, /Grading fee/);
  await page.getByRole('textbox', { name: 'Fee for one card' }).fill('120,50');
  await tapButton(page, 'Save');
  await expect(findText(page, '−$10.50')).toBeVisible();
});
