import type { Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  findText,
  openTab,
  signIn,
  startApp,
  tapButton,
} from './support/flows';
import { chooseFile, reinstallApp, setAirplaneMode } from './support/phone';
import { getHeadline, getRow, openVaultWith, TROUT } from './support/vault';

const COLLECTION = [
  'Player,Year,Set,Card number,Grade,Paid,Value,Sold for,Notes',
  'Mike Trout,2020,Topps Chrome,1,PSA 9,€90,,,=1+1',
  'Ken Griffey Jr.,1989,Upper Deck,1,,£20,,,',
  'Ken Griffey Jr.,1989,Upper Deck,1,,£20,,,',
  'Shohei Ohtani,2018,Topps Chrome,150,,$5,,$80,',
  'Al Kay,1999,Ace,7,,,12.50,,"Gift, from Sam"',
  'Bo Day,1999,Ace,8,,cheap,,,',
];

const writeCsv = async (lines: string[]) => {
  const path = test.info().outputPath('cards.csv');
  await writeFile(path, lines.join('\n'));
  return path;
};

const previewFile = async (page: Page, path: string) => {
  await openTab(page, 'Settings');
  await tapButton(page, /Import a CSV file/);
  await chooseFile(page, path, () => tapButton(page, 'Choose a file'));
};

const finishImport = async (page: Page, buttonName: string) => {
  await tapButton(page, buttonName);
  await tapButton(page, 'Open Vault');
};

const exportVault = async (page: Page, fileName: string) => {
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await tapButton(page, /Export your Vault/);
  const path = test.info().outputPath(fileName);
  await (await download).saveAs(path);
  return path;
};

const startSignedIn = async (page: Page) => {
  await startApp(page);
  await signIn(page);
};

test('a collection is imported, exported and imported again unchanged', async ({
  page,
}) => {
  await startSignedIn(page);
  await previewFile(page, await writeCsv(COLLECTION));
  await finishImport(page, 'Import 5 cards');
  await expect(getHeadline(page)).toHaveText('$282.50');
  const firstPath = await exportVault(page, 'first.csv');

  await previewFile(page, firstPath);
  await expect(page.getByRole('tab', { name: '4 Duplicates' })).toBeVisible();
  await expect(findText(page, 'Nothing to import')).toBeVisible();

  await reinstallApp(page);
  await startSignedIn(page);
  await previewFile(page, firstPath);
  await finishImport(page, 'Import 5 cards');
  await expect(getHeadline(page)).toHaveText('$282.50');
  const secondPath = await exportVault(page, 'second.csv');
  expect(await readFile(secondPath, 'utf8')).toBe(
    await readFile(firstPath, 'utf8'),
  );
});

test('a rejected row shows its line and its reason', async ({ page }) => {
  await startSignedIn(page);
  await previewFile(page, await writeCsv(COLLECTION));
  await page.getByRole('tab', { name: '1 Rejected' }).click();
  await expect(findText(page, 'Line 7')).toBeVisible();
  await expect(findText(page, "Paid: “cheap” isn't an amount.")).toBeVisible();
});

test('the user names an unknown column and an ambiguous date format', async ({
  page,
}) => {
  await startSignedIn(page);
  const lines = [
    'Who;Year;Set;No;Date',
    'Mike Trout;2020;Topps Chrome;1;01/02/2024',
  ];
  await previewFile(page, await writeCsv(lines));
  await tapButton(page, /Choose the column/);
  await tapButton(page, /^Who/);
  await page.getByRole('radio', { name: 'Player' }).click();
  await tapButton(page, 'Update preview');
  await tapButton(page, /January or February/);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await finishImport(page, 'Import 1 card');
  await expect(getRow(page, 'Mike Trout')).toBeVisible();
});

test('an import that lost its connection continues', async ({ page }) => {
  await startSignedIn(page);
  await previewFile(page, await writeCsv(COLLECTION));
  await expect(findText(page, 'Import 5 cards')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Import 5 cards');
  await expect(findText(page, 'The import stopped')).toBeVisible();
  await setAirplaneMode(page, false);
  await finishImport(page, 'Continue');
  await expect(getHeadline(page)).toHaveText('$282.50');
});

test('an export is refused while it would miss an unsent edit', async ({
  page,
}) => {
  await openVaultWith(page, [TROUT]);
  await setAirplaneMode(page, true);
  await getRow(page, 'Mike Trout').click();
  await tapButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await openTab(page, 'Settings');
  await tapButton(page, /Export your Vault/);
  await expect(findText(page, /the export would miss them/)).toBeVisible();
});
