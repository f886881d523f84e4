import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderSignedInApp,
} from './support/accountFlows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a double tap on Save saves the card once', async () => {
  const { server } = await renderSignedInApp();
  await openTab('Scan');
  await pressButton('Capture');
  const button = await screen.findByRole('button', { name: 'Save to Vault' });
  fireEvent.press(button);
  fireEvent.press(button);
  await openTab('Vault');
  await screen.findAllByText('Mike Trout');
  expect(server.getUser().vault.items.size).toBe(1);
});

test('signing out warns about a batch that is identified but not saved', async () => {
  await renderSignedInApp();
  await openTab('Scan');
  await userEvent.press(await screen.findByRole('radio', { name: 'Batch' }));
  await pressButton('Capture');
  await screen.findByText('Mike Trout');
  await openTab('Settings');
  await pressButton('Sign out');
  expect(
    await screen.findByText(/1 scan isn't saved to your Vault yet/),
  ).toBeOnTheScreen();
});
