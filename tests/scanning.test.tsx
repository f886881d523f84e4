import { act, screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { AppState, Text, type AppStateStatus } from 'react-native';
import { createQuote } from '../dev/fakeServer/fixtures';
import type { Scan } from '../src/services/api/types';
import type { CameraProps } from '../src/services/platform';
import { enterCredentials, openTab, pressButton } from './support/accountFlows';
import { createFakeScanServer } from './support/fakeScanServer';
import { renderApp } from './support/renderApp';
import { createCandidate } from './support/scanFixtures';
import { CARD } from './support/vaultFixtures';

const SERVER_ERROR = { status: 500, code: 'internal_error' } as const;
const GOLD_CARD = { ...CARD, id: 'gold', parallel: 'Gold', serialTotal: 50 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});
afterEach(() => jest.useRealTimers());

const launchApp = async (result: Partial<Scan> = {}) => {
  const server = createFakeScanServer();
  server.result = result;
  server.responses.set('/cards/gold/price', {
    ...createQuote('gold'),
    rawMid: 900,
    rawHigh: 1000,
  });
  const app = await renderApp({ network: server.network });
  return { ...app, server };
};

const selectOption = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('radio', { name }));

const setAppState = (status: AppStateStatus) =>
  act(() => {
    AppState.currentState = status;
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(status));
  });

test('a scan that fails twice can be tried again with the same photo', async () => {
  const { server } = await launchApp();
  server.faults.push(SERVER_ERROR, SERVER_ERROR);
  await pressButton('Capture');
  expect(
    await screen.findByText("Couldn't identify; try again"),
  ).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('Mike Trout')).toBeOnTheScreen();
});

test('a blurry photo gets advice', async () => {
  await launchApp({
    status: 'failed',
    errorCode: 'blurry_image',
    candidates: [],
  });
  await pressButton('Capture');
  expect(
    await screen.findByText('Hold steady, avoid glare.'),
  ).toBeOnTheScreen();
});

describe('an ambiguous scan', () => {
  const scanPlayers = async (players: string[], confidence: number) => {
    const candidates = players.map((player, index) =>
      createCandidate({
        confidence,
        card: { ...CARD, id: `${index}`, player },
      }),
    );
    await launchApp({ status: 'ambiguous', confidence, candidates });
    await pressButton('Capture');
  };

  test.each([0.004, 0.013, 0.29])(
    'of one player at confidence %d shows no percentage',
    async confidence => {
      await scanPlayers(['Mike Trout', 'Mike Trout'], confidence);
      expect(await screen.findByText('Player found')).toBeOnTheScreen();
      expect(screen.queryByText(/% match/)).toBeNull();
    },
  );

  test('with a likely candidate shows its confidence', async () => {
    await scanPlayers(['Mike Trout', 'Mike Trout'], 0.4);
    expect(await screen.findByText('40% match')).toBeOnTheScreen();
  });

  test('of different players shows its low confidence', async () => {
    await scanPlayers(['Mike Trout', 'Steve Trout'], 0.013);
    expect(await screen.findByText('1% match')).toBeOnTheScreen();
  });
});

test('an unsure parallel has no value until the user picks one', async () => {
  const { server } = await launchApp({
    candidates: [createCandidate({ isParallelUnsure: true })],
  });
  server.responses.set(`/cards/${CARD.id}/parallels`, {
    results: [CARD, GOLD_CARD].map(card => ({ card, price: null })),
  });
  await pressButton('Capture');
  await screen.findByText('Which parallel is it?');
  expect(screen.queryByTestId('headline-amount')).toBeNull();
  await selectOption(/Gold/);
  expect(await screen.findByText('$900.00')).toBeOnTheScreen();
});

test('choosing the short-print variation reprices the card', async () => {
  const shortPrintVariation = { ...GOLD_CARD, shortPrint: true };
  await launchApp({
    candidates: [createCandidate({ shortPrintVariation })],
  });
  await pressButton('Capture');
  await pressButton(/Could it be the short print/);
  expect(await screen.findByText('$900.00')).toBeOnTheScreen();
});

test('Result says why a flag is set', async () => {
  const candidate = createCandidate({
    memorabiliaKind: 'swatch',
    flagReasons: [{ flag: 'memorabilia', reason: 'material_window' }],
  });
  await launchApp({ candidates: [candidate] });
  await pressButton('Capture');
  expect(
    await screen.findByText('Material window in the photo'),
  ).toBeOnTheScreen();
});

test('a refused back keeps the result and can be scanned again', async () => {
  const { server } = await launchApp({ isBackHelpful: true });
  await pressButton('Capture');
  await pressButton(/Scan the back/);
  server.result = {
    isBackHelpful: true,
    backImageUrl: null,
    backErrorCode: 'blurry_image',
  };
  await pressButton('Capture');
  expect(await screen.findByText('Scan the back again')).toBeOnTheScreen();
  expect(screen.getByText('Mike Trout')).toBeOnTheScreen();
});

test('a full queue refuses the next photo with a message', async () => {
  const { controls } = await launchApp();
  act(() => controls.setOnline(false));
  await selectOption('Batch');
  for (let index = 0; index < 21; index++) {
    await pressButton('Capture');
  }
  expect(
    await screen.findByText(/The queue is full: it holds 20 scans/),
  ).toBeOnTheScreen();
}, 60_000);

test('the camera stops while another tab is shown', async () => {
  const Camera = ({ isActive }: CameraProps) => (
    <Text>{isActive ? 'running' : 'stopped'}</Text>
  );
  const { user } = await renderApp({ Camera });
  await screen.findByText('running');
  await user.press(screen.getByRole('tab', { name: 'Search' }));
  expect(
    screen.getByText('stopped', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a Pro user past the limit is told to wait, without a Paywall', async () => {
  const { server } = await launchApp();
  server.limit = 0;
  server.getUser().account.isPro = true;
  await openTab('Settings');
  await pressButton('Sign in');
  await enterCredentials();
  await openTab('Scan');
  await screen.findByText('Daily limit reached; resumes tomorrow.');
  await pressButton('Capture');
  expect(screen.queryByText('Waxfolio Pro')).toBeNull();
  expect(server.uploads).toEqual([]);
});

const spendQuotaAndDisconnect = async () => {
  const { server, controls } = await launchApp();
  server.limit = 1;
  await pressButton('Capture');
  await screen.findByText('Mike Trout');
  await pressButton('Back');
  await screen.findByText('0 scans left');
  act(() => controls.setOnline(false));
};

test('the quota renews at midnight while offline in the foreground', async () => {
  jest.setSystemTime(new Date(2026, 5, 1, 23, 59));
  await spendQuotaAndDisconnect();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('1 scan left')).toBeOnTheScreen();
});

test('the quota renews at midnight after timers were suspended', async () => {
  jest.setSystemTime(new Date(2026, 5, 1, 12));
  await spendQuotaAndDisconnect();
  setAppState('background');
  jest.setSystemTime(new Date(2026, 5, 1, 23, 59));
  setAppState('active');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText('1 scan left')).toBeOnTheScreen();
});

test("yesterday's spent quota does not block an offline scan", async () => {
  await spendQuotaAndDisconnect();
  setAppState('background');
  jest.setSystemTime(addDays(Date.now(), 1));
  setAppState('active');
  await pressButton('Capture');
  expect(
    await screen.findByText('Will identify when online'),
  ).toBeOnTheScreen();
});

test('the app recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  const Camera = () => {
    if (isBroken) {
      throw new Error('Render failed.');
    }
    return null;
  };
  const { user } = await renderApp({ Camera });
  const restartButton = await screen.findByRole('button', {
    name: 'Restart Waxfolio',
  });
  isBroken = false;
  await user.press(restartButton);
  expect(await screen.findByText('3 scans left')).toBeOnTheScreen();
  consoleError.mockRestore();
});
