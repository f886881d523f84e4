import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  findText,
  openTab,
  startApp,
  tapButton,
} from './support/flows';
import { setAirplaneMode } from './support/phone';

const fillField = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

const searchFor = (page: Page, text: string) =>
  fillField(page, 'Player, set or number', text);

const openTrout = async (page: Page) => {
  await searchFor(page, 'trout 2020 chrome');
  await tapButton(page, /2020 Topps Chrome #1/);
  await expect(findText(page, 'Estimated value, raw')).toBeVisible();
};

test.beforeEach(async ({ page }) => {
  await startApp(page);
  await openTab(page, 'Search');
});

test('a search result opens with its range and uses no quota', async ({
  page,
}) => {
  await openTrout(page);
  await expect(findText(page, /^Low \$\d+/)).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Scan');
  await expect(findText(page, '3 scans left')).toBeVisible();
});

test('the year narrows the results', async ({ page }) => {
  await searchFor(page, 'ohtani');
  await expect(findText(page, '2018 Topps Chrome #150')).toBeVisible();
  await fillField(page, 'Year', '2024');
  await expect(findText(page, '2018 Topps Chrome #150')).toBeHidden();
  await expect(findText(page, /^2024 /)).toBeVisible();
});

test('the sport narrows the results', async ({ page }) => {
  await searchFor(page, 'ohtani');
  await tapButton(page, 'Hockey');
  await expect(
    findText(page, 'No matches; try player and year.'),
  ).toBeVisible();
});

test('Search says when it is offline', async ({ page }) => {
  await setAirplaneMode(page, true);
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
});

test('the sales behind a value are listed', async ({ page }) => {
  await openTrout(page);
  await page.getByRole('button', { name: /^\d+ sales$/ }).click();
  await expect(findText(page, /Mike Trout #1/)).toBeVisible();
});

test('editing the details reprices the card', async ({ page }) => {
  await openTrout(page);
  await tapButton(page, 'Edit details');
  await fillField(page, 'Parallel', 'Unheard-of Teal');
  await tapButton(page, 'Use these details');
  await expect(findText(page, 'Set my value')).toBeVisible();
});

test('leaving edited details asks first', async ({ page }) => {
  await openTrout(page);
  await tapButton(page, 'Edit details');
  await fillField(page, 'Team', 'Angels');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Team' })).toHaveValue(
    'Angels',
  );
});

test('"Not my card" opens Search with the player', async ({ page }) => {
  await openTrout(page);
  await tapButton(page, 'Not my card');
  await expect(
    page.getByRole('textbox', { name: 'Player, set or number' }),
  ).toHaveValue('Mike Trout');
});

test("a card added by hand is saved with the user's value after signing in", async ({
  page,
}) => {
  await searchFor(page, 'Zyx Quorrel');
  await tapButton(page, 'Add a card by hand');
  await tapButton(page, 'Use these details');
  await tapButton(page, 'Set my value');
  await fillField(page, 'Value of one card', '12,50');
  await tapButton(page, 'Save');
  await tapButton(page, 'Save to Vault');
  await enterCredentials(page);
  await openTab(page, 'Vault');
  await expect(findText(page, 'Zyx Quorrel')).toBeVisible();
  await expect(findText(page, '$12.50')).toBeVisible();
});
