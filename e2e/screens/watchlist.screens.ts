import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/types';
import { signIn, startApp } from '../support/flows';
import { launchApp, setAirplaneMode } from '../support/phone';
import { test } from './support/fixtures';
import { editResponses, failRequests } from './support/requests';

const CROSSING_ID = randomUUID();

const waitForToastToHide = (page: Page) =>
  expect(page.getByTestId('toast')).not.toBeInViewport();

const addCrossing = ({ cards }: Schemas['Watchlist']) => {
  const watched = cards.find(({ target }) => target !== null)!;
  watched.isReached = true;
  watched.crossing = {
    ...watched.target!,
    id: CROSSING_ID,
    crossedAt: new Date().toISOString(),
  };
};

test('the watchlist', async ({ page, user, capture }) => {
  await startApp(page);
  await user.openTab('vault');
  await user.tap('watchlist.open');
  await capture('watchlist-signed-out');
  await user.goBack();
  await signIn(page);
  await user.openTab('vault');
  await user.tap('watchlist.open');
  await capture('watchlist-empty');
  await user.tap('watchlist.empty.action');
  for (const player of ['McDavid', 'Mahomes', 'Hamilton']) {
    await user.fill('search.query', player);
    await page.getByRole('button', { name: player }).first().waitFor();
    await user.tap('watchlist.add');
  }
  await capture('search-watched');
  await waitForToastToHide(page);

  await user.openTab('vault');
  await user.tap('watchlist.open');
  await user.tapRow('watchlist.target.set');
  await user.fill('watchlist.target.title', '800');
  await capture('watchlist-target');
  const restoreTargets = await failRequests(page, '/watchlist/cards/*/target');
  await user.tap('common.actions.save');
  await user.waitFor('errors.internal_error');
  await capture('watchlist-target-error');
  restoreTargets();
  await user.tap('common.actions.save');
  await capture('watchlist');

  await editResponses(page, '/watchlist/refresh', addCrossing);
  await launchApp(page);
  await user.openTab('vault');
  await capture('watchlist-toast');
  await waitForToastToHide(page);
  await capture('vault-price-alert');
  await user.tap('watchlist.openWithAlerts', { count: 1 });
  await setAirplaneMode(page, true);
  await capture('watchlist-reached-offline');
});
