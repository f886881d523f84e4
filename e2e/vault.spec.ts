import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  enterCredentials,
  openTab,
  scanSample,
  startApp,
  tapButton,
} from './support/flows';
import { launchApp, reinstallApp, setAirplaneMode } from './support/phone';
import {
  getHeadline,
  getRow,
  GRIFFEY,
  openVault,
  openVaultWith,
  TROUT,
} from './support/vault';

const LONG_PRESS = { delay: 800 };

const editItem = async (
  page: Page,
  player: string,
  values: Record<string, string>,
) => {
  await getRow(page, player).click();
  await tapButton(page, 'Edit');
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await tapButton(page, 'Save');
};

const saveScannedCard = async (page: Page) => {
  await startApp(page);
  await scanSample(page, 'base');
  await tapButton(page, 'Save to Vault');
  const email = await enterCredentials(page);
  await openTab(page, 'Vault');
  return email;
};

test('acceptance 3: save to Vault', async ({ page }) => {
  await saveScannedCard(page);
  await expect(page.getByText('Total value · 1 card')).toBeVisible();
  await expect(getHeadline(page)).toHaveText('$40.00');
});

test('acceptance 4: quantity edit', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await editItem(page, 'Mike Trout', { Quantity: '3' });
  await expect(getHeadline(page)).toHaveText('$120.00');
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Mike Trout')).toContainText('$120.00');
  await expect(getHeadline(page)).toHaveText('$120.00');
});

test('acceptance 5: graded valuation', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await getRow(page, 'Mike Trout').click();
  await tapButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Graded' }).click();
  await page.getByRole('textbox', { name: 'Grade' }).fill('9');
  await tapButton(page, 'Save');
  await expect(getHeadline(page)).toHaveText('$150.00');
});

test('acceptance 6: delete', async ({ page }) => {
  await openVaultWith(page, [TROUT, GRIFFEY]);
  await expect(page.getByText('Total value · 2 cards')).toBeVisible();
  await getRow(page, 'Ken Griffey').click(LONG_PRESS);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Delete this card?')).toBeVisible();
  await tapButton(page, 'Delete');
  await expect(page.getByText('Total value · 1 card')).toBeVisible();
  await expect(getHeadline(page)).toHaveText('$40.00');
});

test('acceptance 8: offline Vault', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await setAirplaneMode(page, true);
  await launchApp(page);
  await openTab(page, 'Vault');
  await expect(getRow(page, 'Mike Trout')).toContainText(
    /\$40\.00.*Priced (just now|\d+ minutes? ago)/,
  );
  await scanSample(page, 'rookie');
  await expect(
    page.getByRole('heading', { name: 'Will identify when online' }),
  ).toBeVisible();
});

test('a reinstall restores the cards, their details and their photos', async ({
  page,
}) => {
  const email = await saveScannedCard(page);
  const pushed = page.waitForResponse(
    response => response.request().postData()?.includes('Card show') ?? false,
  );
  await editItem(page, 'Mike Trout', {
    'Purchase price': '25,00',
    Notes: 'Card show',
  });
  await pushed;
  await reinstallApp(page);
  await openVault(page, email);
  await getRow(page, 'Mike Trout').click();
  await expect(page.getByText('+$15.00 · +60.0%')).toBeVisible();
  await expect(page.getByText('Card show')).toBeVisible();
  await expect(page.getByLabel('Photo of the card')).toBeVisible();
});

test('an edit appears live on another device', async ({ page, browser }) => {
  const email = await openVaultWith(page, [TROUT]);
  const otherPage = await browser.newPage();
  await openVault(otherPage, email);
  await editItem(page, 'Mike Trout', { Quantity: '2' });
  await expect(getHeadline(otherPage)).toHaveText('$80.00');
  await otherPage.close();
});

test('an offline edit survives a restart and is sent on reconnect', async ({
  page,
  browser,
}) => {
  const email = await openVaultWith(page, [TROUT]);
  await setAirplaneMode(page, true);
  await editItem(page, 'Mike Trout', { Quantity: '5' });
  await expect(getHeadline(page)).toHaveText('$200.00');
  await launchApp(page);
  await setAirplaneMode(page, false);
  const otherPage = await browser.newPage();
  await openVault(otherPage, email);
  await expect(getHeadline(otherPage)).toHaveText('$200.00');
  await otherPage.close();
});

test('a folder shows its count and value', async ({ page }) => {
  await openVaultWith(page, [TROUT, GRIFFEY]);
  await getRow(page, 'Mike Trout').click(LONG_PRESS);
  await tapButton(page, /Move to folder/);
  await page.getByRole('textbox', { name: 'New folder' }).fill('Angels');
  await tapButton(page, 'Create folder');
  await tapButton(page, 'Folder');
  await page.getByRole('radio', { name: /Angels.*1 card · \$40\.00/ }).click();
  await expect(getRow(page, 'Ken Griffey')).toBeHidden();
});

test('selling one of three copies realises its gain and keeps the others', async ({
  page,
}) => {
  await openVaultWith(page, [TROUT]);
  await editItem(page, 'Mike Trout', { Quantity: '3', 'Purchase price': '10' });
  await tapButton(page, /Mark as sold/);
  await page.getByRole('textbox', { name: 'Sale price' }).fill('45');
  await tapButton(page, 'Save');
  await expect(getHeadline(page)).toHaveText('$80.00');
  await tapButton(page, 'Back');
  await tapButton(page, 'More');
  await tapButton(page, /Sold cards/);
  await expect(getRow(page, 'Mike Trout')).toContainText('+$35.00');
});
