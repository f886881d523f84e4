import type { Schemas } from '../../src/services/api/types';
import { startApp } from '../support/flows';
import { setAirplaneMode } from '../support/phone';
import { translate } from '../support/translation';
import { test } from './support/fixtures';
import { editResponses, failRequests, holdRequests } from './support/requests';

test.beforeEach(async ({ page, user }) => {
  await startApp(page);
  await user.openTab('search');
});

test('search', async ({ page, user, capture }) => {
  await capture('search-intro');
  const releaseSearch = await holdRequests(page, '/cards/search');
  await user.fill('search.query', 'trout');
  await capture('search-loading');
  releaseSearch();
  await page.getByText('Mike Trout').first().waitFor();
  await capture('search-results');
  await user.fill('search.query', 'Zyx Quorrel');
  await user.waitFor('search.noMatches');
  await capture('search-no-matches');
  await failRequests(page, '/cards/search');
  await user.fill('search.query', 'jordan');
  await user.waitFor('common.loadFailed');
  await capture('search-error');
  await setAirplaneMode(page, true);
  await capture('search-offline');
});

test('a catalog card', async ({ page, user, capture, captureAllPages }) => {
  await user.fill('search.query', 'trout 2020 chrome');
  const releasePrice = await holdRequests(page, '/cards/*/price');
  await user.tapCard(/2020 Topps Chrome #1/);
  await capture('result-loading');
  releasePrice();
  await user.waitFor('result.value.rawTitle');
  await capture('result-catalog');
  await user.tapRow('common.attributes.parallel');
  await user.waitFor('result.parallel.unlisted');
  await capture('result-parallels');
  await user.close();
  const saleCount = translate('result.value.saleCount_other', { count: '' });
  const restoreSales = await failRequests(page, '/cards/*/sales');
  await user.tapCard(new RegExp(`^\\d+${saleCount}$`));
  await user.waitFor('common.loadFailed');
  await capture('sales-error');
  restoreSales();
  await user.tap('common.actions.retry');
  await user.waitFor('result.sales.currentValue');
  await capture('sales');
  await user.goBack();
  await user.tap('result.notMyCard');
  await capture('search-not-my-card');
  await user.goBack();
  await user.tap('result.editDetails');
  await captureAllPages('edit-details');
  await user.fill('result.details.player', '');
  await user.fill('result.details.year', '12');
  await user.tap('result.details.submit');
  await capture('edit-details-invalid');
  await user.goBack();
  await capture('edit-details-discard');
});

test('a card without a price', async ({ page, user, capture }) => {
  await user.fill('search.query', 'Zyx Quorrel');
  await user.waitFor('search.noMatches');
  await user.tap('search.addByHand');
  await user.tap('result.details.submit');
  await user.waitFor('result.value.setOwnValue');
  await capture('result-no-sales');
  await user.tap('result.value.setOwnValue');
  await user.fill('result.value.ownValueLabel', '12');
  await capture('result-own-value-sheet');
  await user.tap('common.actions.save');
  await capture('result-own-value');
  await user.goBack();
  await failRequests(page, '/cards/*/price');
  await user.fill('search.query', 'mcdavid');
  await user.tapCard(/Connor McDavid/);
  await user.waitFor('result.value.loadFailed');
  await capture('result-price-error');
});

test('the error boundary', async ({ page, user, capture }) => {
  await editResponses<{ results: Partial<Schemas['PricedCard']>[] }>(
    page,
    '/cards/search',
    ({ results }) => delete results[0].card,
  );
  await user.fill('search.query', 'trout');
  await user.waitFor('common.crash.title');
  await capture('crash');
  await user.tap('common.crash.restart');
  await user.waitFor('common.tabs.vault');
});
