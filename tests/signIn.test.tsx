import { act, screen } from '@testing-library/react-native';
import {
  enterCredentials,
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  renderSignedOutApp,
} from './support/accountFlows';
import { SIGN_IN_CODE } from './support/fakeAccountServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openSignIn = async () => {
  const app = await renderSignedOutApp();
  await openTab('Settings');
  await pressButton('Sign in');
  return app;
};

test('a malformed email address is refused beside the field', async () => {
  await openSignIn();
  await fillField('Email', 'collector');
  await pressButton('Send code');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an email address/,
  );
});

test('a wrong code is refused, and the right one then works', async () => {
  await openSignIn();
  await enterCredentials('000000');
  expect(await screen.findByRole('alert')).toHaveTextContent(/isn't right/);
  await fillField('Six-digit code', SIGN_IN_CODE);
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('a pasted code may contain spaces', async () => {
  await openSignIn();
  await enterCredentials(' 123 456 ');
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('the code is kept for a retry when the server is unreachable', async () => {
  const { server } = await openSignIn();
  server.droppedRoutes.add('POST /auth/verify');
  await enterCredentials();
  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach/);
  server.droppedRoutes.clear();
  await pressButton('Sign in');
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  await openSignIn();
  await enterCredentials('1');
  expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
  for (let second = 0; second < 30; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  await pressButton('Send a new code');
  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

test('leaving Sign in during a save keeps the result and saves nothing', async () => {
  const { server } = await renderSignedOutApp();
  await pressButton('Capture');
  await pressButton('Save to Vault');
  await pressButton('Close');
  expect(
    await screen.findByRole('button', {
      name: 'Save to Vault',
      disabled: false,
    }),
  ).toBeOnTheScreen();
  expect(server.getUser().vault.items.size).toBe(0);
});

test('an expired session can be renewed only for its own account', async () => {
  const { server, controls } = await renderSignedInApp();
  server.usersByToken.clear();
  await act(async () => controls.setOnline(false));
  await act(async () => controls.setOnline(true));
  await pressButton('Sign in');
  expect(await screen.findByLabelText('Email')).toHaveProp('readOnly', true);
  await pressButton('Send code');
  await screen.findByLabelText('Six-digit code');
  expect(screen.queryByText('Use another email')).toBeNull();
});
