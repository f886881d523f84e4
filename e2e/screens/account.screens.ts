import { enterCredentials, signIn, startApp } from '../support/flows';
import { createEmail } from '../support/mail';
import { configurePurchases, launchApp } from '../support/phone';
import { test } from './support/fixtures';

test('onboarding', async ({ page, user, capture }) => {
  await launchApp(page);
  await user.waitFor('onboarding.skip');
  await capture('onboarding-1');
  await user.tap('onboarding.continue');
  await capture('onboarding-2');
  await user.tap('onboarding.continue');
  await capture('onboarding-3');
});

test('signing in', async ({ page, user, capture, captureAllPages }) => {
  await startApp(page);
  await user.openTab('settings');
  await captureAllPages('settings-signed-out');
  await user.tap('account.signIn');
  await capture('sign-in-email');
  await user.fill('account.email.label', 'collector@');
  await user.tap('account.email.submit');
  await capture('sign-in-email-invalid');
  await user.fill('account.email.label', createEmail());
  await user.tap('account.email.submit');
  await user.fill('account.code.label', '481');
  await capture('sign-in-code');
  await user.fill('account.code.label', '000000');
  await user.waitFor('errors.code_incorrect');
  await capture('sign-in-code-incorrect');
  await user.tap('account.code.changeEmail');
  await enterCredentials(page);
  await captureAllPages('settings-free');
});

test('a paywall without plans', async ({ page, user, captureAllPages }) => {
  await startApp(page);
  await configurePurchases(page, { outcome: 'refused', plans: [] });
  await user.openTab('settings');
  await captureAllPages('settings-no-store');
  await user.tapRow('settings.upgrade');
  await user.waitFor('paywall.outcomes.unavailable');
  await captureAllPages('paywall-no-plans');
});

test('settings and paywall', async ({
  page,
  user,
  capture,
  captureAllPages,
}) => {
  await startApp(page);
  await signIn(page);
  for (const name of ['language', 'currency', 'appearance'] as const) {
    await user.tapRow(`settings.${name}`);
    await capture(`settings-sheet-${name}`);
    await user.close();
  }
  await user.tapRow('settings.about.title');
  await captureAllPages('settings-about');
  await user.goBack();
  await user.tapRow('account.signOut.action');
  await capture('settings-sign-out');
  await user.tap('common.actions.cancel');
  await user.tapRow('account.delete.action');
  await capture('settings-delete-account');
  await user.tap('common.actions.cancel');

  await user.tapRow('settings.upgrade');
  await captureAllPages('paywall');
  await configurePurchases(page, { outcome: 'refused' });
  await user.tap('paywall.startTrial');
  await user.waitFor('paywall.outcomes.refused');
  await capture('paywall-refused');
  await configurePurchases(page, { outcome: 'purchased' });
  await user.tap('paywall.startTrial');
  await user.waitFor('settings.proBenefits');
  await launchApp(page);
  await user.openTab('settings');
  await captureAllPages('settings-pro');
  await user.tapRow('settings.proBenefits');
  await capture('paywall-pro');
});
