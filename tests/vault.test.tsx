import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { toIsoDate } from '../src/portfolio/dates';
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
} from './support/accountFlows';
import { createItem } from './support/vaultFixtures';
import { openCardDetail } from './support/vaultFlows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openEditor = async () => {
  const app = await openCardDetail();
  await pressButton('Edit');
  return app;
};

test('the summary gives the total, its change and the unpriced count', async () => {
  const { server } = await renderSignedInApp([
    createItem(),
    createItem({ valuation: null }),
  ]);
  server.getUser().vault.putSnapshot({
    date: toIsoDate(subDays(Date.now(), 30)),
    totalValue: 32,
    currency: 'USD',
    itemCount: 1,
  });
  await openTab('Vault');
  expect(await screen.findByText('+25.0%')).toBeOnTheScreen();
  expect(screen.getByText('1 card unpriced')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Value chart: from \$32\.00 .* to \$40\.00/),
  ).toBeOnTheScreen();
});

test("saving the editor keeps another device's edit of another field", async () => {
  const { item, serverVault } = await openEditor();
  await fillField('Notes', 'Sharp corners');
  serverVault.putItem({ ...item, quantity: 4 });
  await pressButton('Save');
  await waitFor(() =>
    expect(serverVault.items.get(item.id)).toMatchObject({
      notes: 'Sharp corners',
      quantity: 4,
    }),
  );
});

test('a failed write is shown, and the typed text stays', async () => {
  const { platform } = await openEditor();
  platform.storage.setMany = () => Promise.reject(new Error('Disk full'));
  await fillField('Notes', 'Sharp corners');
  await pressButton('Save');
  expect(
    await screen.findByText(/Couldn't save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Sharp corners');
});

test('leaving the editor with typed text asks first', async () => {
  await openEditor();
  await fillField('Notes', 'Sharp corners');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('signing out warns about unsent changes', async () => {
  const { controls } = await openEditor();
  act(() => controls.setOnline(false));
  await fillField('Quantity', '2');
  await pressButton('Save');
  await screen.findByText('$80.00');
  await pressButton('Back');
  await openTab('Settings');
  await pressButton(/Sign out/);
  expect(
    await screen.findByText(/1 change to your Vault isn't backed up/),
  ).toBeOnTheScreen();
});

test('corrected card details show before they are synced', async () => {
  const { server } = await openCardDetail();
  server.usersByToken.clear();
  await pressButton('Edit card details');
  await fillField('Player', 'Shohei Ohtani');
  await pressButton('Use these details');
  expect(
    await screen.findByRole('heading', { name: 'Shohei Ohtani' }),
  ).toBeOnTheScreen();
});

test('a price refresh whose download fails reports an error', async () => {
  const { server } = await openCardDetail();
  server.droppedRoutes.add('GET /vault');
  await pressButton('Refresh price');
  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /Something went wrong/,
  );
});
