import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  findText,
  openTab,
  startApp,
  tapButton,
} from './support/flows';
import { launchApp, setAirplaneMode } from './support/phone';
import { runServerCommand } from './support/server';

// A real sale replaces a card's sample sales for the whole run, so no other test uses these cards.
const TROUT = '2016 Topps Heritage Mike Trout #500';
const GRIFFEY = '1990 Topps Ken Griffey Jr. #336';

const importSale = async (title: string, price: number) => {
  const path = test.info().outputPath('sales.csv');
  const today = new Date().toISOString().slice(0, 10);
  await writeFile(
    path,
    'sale_id,sold_at,title,price,currency,marketplace,sale_type\n' +
      `${title},${today},${title},${price},USD,test,auction`,
  );
  await runServerCommand('waxfolio', 'import-sales', path);
};

/** Stars the first search result on a new account, and opens the watchlist. */
const watchCard = async (page: Page, query: string) => {
  await startApp(page);
  await openTab(page, 'Search');
  await page
    .getByRole('textbox', { name: 'Player, set or number' })
    .fill(query);
  await page.getByRole('button', { name: 'Add to watchlist' }).first().click();
  await enterCredentials(page);
  await expect(findText(page, 'Added to your watchlist')).toBeVisible();
  await tapButton(page, 'Open watchlist');
};

const setTarget = async (page: Page, amount: string) => {
  await tapButton(page, /Set a target/);
  await page.getByRole('textbox', { name: 'Target price' }).fill(amount);
  await tapButton(page, 'Save');
  await expect(findText(page, /^Target \$/)).toBeVisible();
};

test('an open app shows a notice when a price crosses its target', async ({
  page,
}) => {
  await watchCard(page, TROUT);
  await setTarget(page, '10');
  await Promise.all([
    importSale(TROUT, 8),
    expect(findText(page, 'Mike Trout fell to $8.00.')).toBeVisible({
      timeout: 60_000,
    }),
  ]);
});

test('a crossing while the app was closed is reported until it is seen', async ({
  page,
}) => {
  await watchCard(page, GRIFFEY);
  await setTarget(page, '900');
  await page.goto('about:blank');
  await importSale(GRIFFEY, 950);

  await launchApp(page);
  await openTab(page, 'Vault');
  await tapButton(page, /Target price reached/);
  await expect(findText(page, /^Reached \$950\.00/)).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'Target price reached')).toBeHidden();
});

test('the watchlist is readable after an offline restart', async ({ page }) => {
  await watchCard(page, TROUT);
  await expect(findText(page, 'Set a target')).toBeVisible();
  await setAirplaneMode(page, true);
  await launchApp(page);
  await openTab(page, 'Search');
  await tapButton(page, 'Open watchlist');
  await expect(findText(page, '2016 Topps Heritage #500')).toBeVisible();
});
