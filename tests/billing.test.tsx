import { act, screen } from '@testing-library/react-native';
import { unavailableBilling } from '../src/native/unavailableBilling';
import {
  enterCredentials,
  openTab,
  pressButton,
  renderSignedInApp,
  renderSignedOutApp,
} from './support/accountFlows';
import { renderApp } from './support/renderApp';
import { createItem } from './support/vaultFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const startTrial = async () => {
  await pressButton(/Upgrade to Pro/);
  await pressButton('Start free trial');
};

test('a purchase grants Pro and removes the ad', async () => {
  await renderSignedInApp([createItem()]);
  await openTab('Vault');
  expect(await screen.findByTestId('ad-banner')).toBeOnTheScreen();
  await openTab('Settings');
  await startTrial();
  expect(await screen.findByText(/Pro until/)).toBeOnTheScreen();
  await openTab('Vault');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

test('a signed-out buyer signs in, and the purchase continues', async () => {
  await renderSignedOutApp();
  await openTab('Settings');
  await startTrial();
  await enterCredentials();
  expect(await screen.findByText(/Pro until/)).toBeOnTheScreen();
});

test('a refused payment is explained and grants nothing', async () => {
  const { controls, server } = await renderSignedInApp();
  controls.configurePurchases({ outcome: 'refused' });
  await startTrial();
  expect(await screen.findByText(/declined the payment/)).toBeOnTheScreen();
  expect(server.getUser().account.isPro).toBe(false);
});

test('a cancelled purchase leaves the Paywall open', async () => {
  const { controls, server } = await renderSignedInApp();
  controls.configurePurchases({ outcome: 'cancelled' });
  await startTrial();
  expect(
    await screen.findByRole('button', {
      name: 'Start free trial',
      disabled: false,
    }),
  ).toBeOnTheScreen();
  expect(server.getUser().account.isPro).toBe(false);
});

test("restoring grants Pro from the store's earlier purchase", async () => {
  const { platform } = await renderSignedInApp();
  await platform.billing.purchase('annual');
  await pressButton(/Restore purchases/);
  expect(await screen.findByText(/Pro until/)).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await renderSignedInApp();
  await pressButton(/Restore purchases/);
  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});

test('a Paywall without plans offers no restore', async () => {
  const { controls } = await renderSignedOutApp();
  controls.configurePurchases({ outcome: 'refused', plans: [] });
  await openTab('Settings');
  await pressButton(/Upgrade to Pro/);
  await screen.findByText(/Purchases aren't available/);
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('Settings offers no restore in a build without a store', async () => {
  await renderApp({ billing: unavailableBilling });
  await openTab('Settings');
  await screen.findByRole('button', { name: /Upgrade to Pro/ });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('Pro ends at its expiry, also offline', async () => {
  const { controls } = await renderSignedInApp();
  controls.configurePurchases({ outcome: 'purchased', durationSeconds: 20 });
  await startTrial();
  await screen.findByText(/Pro until/);
  act(() => controls.setOnline(false));
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.getByText(/Pro ended on/)).toBeOnTheScreen();
});
