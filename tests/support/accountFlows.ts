import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import type { VaultItem } from '../../src/services/api/types';
import {
  createFakeAccountServer,
  EMAIL,
  SIGN_IN_CODE,
} from './fakeAccountServer';
import { renderApp } from './renderApp';

export const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

export const openTab = async (name: string) =>
  userEvent.press(await screen.findByRole('tab', { name }));

export const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Completes the sign-in screen, which must be open. */
export const enterCredentials = async (code = SIGN_IN_CODE) => {
  await fillField('Email', EMAIL);
  await pressButton('Send code');
  await fillField('Six-digit code', code);
};

export const renderSignedOutApp = async () => {
  const server = createFakeAccountServer();
  return { server, ...(await renderApp({ network: server.network })) };
};

/** Ends on the Settings tab. */
export const renderSignedInApp = async (items: VaultItem[] = []) => {
  const app = await renderSignedOutApp();
  items.forEach(app.server.getUser().vault.putItem);
  await openTab('Settings');
  await pressButton('Sign in');
  await enterCredentials();
  await screen.findByText('Free plan');
  return app;
};
