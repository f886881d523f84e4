import { screen, userEvent, within } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { createWatchedCard } from '../src/stores/watchlistStore';
import {
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
} from './support/accountFlows';
import { CARD } from './support/vaultFixtures';
import { openCardDetail } from './support/vaultFlows';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openTargetSheet = async () => {
  const app = await renderSignedInApp();
  app.server.getUser().watchedCards.push(createWatchedCard(CARD));
  await openTab('Vault');
  await pressButton('Open watchlist');
  await pressButton('Set a target');
  return app;
};

// A modal covers the toasts, so a sheet must show its own errors.
const findSheetText = (text: RegExp) =>
  within(screen.UNSAFE_getByType(Modal)).findByText(text);

const pressBackdrop = () =>
  userEvent.press(
    screen.getByTestId('backdrop', { includeHiddenElements: true }),
  );

const rejectWrite = () => Promise.reject(new Error('Disk full'));

test('a failed write of a sale is shown in its sheet', async () => {
  const { platform } = await openCardDetail();
  platform.storage.setMany = rejectWrite;
  await pressButton('Mark as sold');
  await fillField('Sale price per card', '55');
  await pressButton('Save');
  expect(await findSheetText(/Couldn't save on this phone/)).toBeOnTheScreen();
});

test('a failed write of an own value keeps the typed amount', async () => {
  const { platform } = await openCardDetail({ valuation: null });
  platform.storage.setMany = rejectWrite;
  await pressButton('Set my value');
  await fillField('Value of one card', '55');
  await pressButton('Save');
  expect(await findSheetText(/Couldn't save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value of one card')).toHaveDisplayValue('55');
});

test('a failed request for a target price keeps the typed amount', async () => {
  const { server } = await openTargetSheet();
  server.droppedRoutes.add(`PUT /watchlist/cards/${CARD.id}/target`);
  await fillField('Target price', '55');
  await pressButton('Save');
  expect(await findSheetText(/Can't reach Waxfolio/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Target price')).toHaveDisplayValue('55');
});

test('a tap outside a sheet closes it', async () => {
  await openCardDetail();
  await pressButton('Mark as sold');
  await pressBackdrop();
  expect(screen.queryByLabelText('Sale price per card')).toBeNull();
});

test('a tap outside a sheet keeps it open while the keyboard is visible', async () => {
  await openCardDetail();
  await pressButton('Mark as sold');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await pressBackdrop();
  expect(screen.getByLabelText('Sale price per card')).toBeOnTheScreen();
});
