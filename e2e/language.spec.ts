import type { Page } from '@playwright/test';
import { getMessages } from './support/appModules';
import { expect, test } from './support/fixtures';
import { findText, openTab, startApp, tapButton } from './support/flows';
import { launchApp, showSample } from './support/phone';
import { getHeadline, getRow, openVaultWith, TROUT } from './support/vault';

// Terms such as "Rookie" are the same in both languages.
const germanMessages = new Set(getMessages('de').values());
const englishOnlyMessages = new Set(
  [...getMessages('en').values()].filter(text => !germanMessages.has(text)),
);

/** The text, accessibility labels and placeholders of every mounted screen, covered ones included. */
const getLabels = (page: Page) =>
  page
    .locator('body *')
    .evaluateAll(elements =>
      elements.flatMap(element => [
        element.textContent ?? '',
        element.getAttribute('aria-label') ?? '',
        element.getAttribute('placeholder') ?? '',
      ]),
    );

const expectGermanScreen = async (page: Page, expectedText: string) => {
  await expect(findText(page, expectedText)).toBeVisible();
  const labels = await getLabels(page);
  expect(labels.filter(label => englishOnlyMessages.has(label))).toEqual([]);
};

/** Opens a screen with its button, checks it, and goes back. */
const visitScreen = async (
  page: Page,
  buttonName: string | RegExp,
  expectedText: string,
) => {
  await tapButton(page, buttonName);
  await expectGermanScreen(page, expectedText);
  await tapButton(page, /^(Zurück|Schließen)$/);
};

const switchToGerman = async (page: Page) => {
  await openTab(page, 'Settings');
  await tapButton(page, /Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
};

test('acceptance 10: language', async ({ page }) => {
  await openVaultWith(page, [TROUT]);
  await switchToGerman(page);

  await expectGermanScreen(page, 'Sprache');
  await visitScreen(page, /Auf Pro upgraden/, 'Unbegrenzte Scans');
  await visitScreen(page, /CSV-Datei importieren/, 'Bring deine Sammlung mit');
  await visitScreen(page, /Info und Hinweise/, 'Woher die Werte kommen');

  await openTab(page, 'Tresor');
  await expectGermanScreen(page, 'Gesamtwert · 1 Karte');
  await expect(getHeadline(page)).toHaveText('40,00 $');
  await visitScreen(page, 'Analysen', 'Noch keine Preisbewegungen');
  await tapButton(page, 'Mehr');
  await visitScreen(page, /Verkaufte Karten/, 'Noch keine Karten verkauft');
  await getRow(page, 'Mike Trout').click();
  await expectGermanScreen(page, 'Als verkauft markieren');
  await visitScreen(page, 'Bearbeiten', 'Notizen');
  await tapButton(page, 'Zurück');

  await openTab(page, 'Suche');
  await expectGermanScreen(page, 'Finde jede Karte');
  await visitScreen(page, 'Merkliste öffnen', 'Merk dir deine Wunschkarten');

  await openTab(page, 'Scannen');
  await expectGermanScreen(page, 'Noch 3 Scans');
  await page.getByRole('radio', { name: 'Manuell' }).click();
  await showSample(page, 'base');
  await tapButton(page, 'Aufnehmen');
  await expectGermanScreen(page, 'Schätzwert, raw');
  await visitScreen(page, /^\d+ Verkäufe$/, 'Verkäufe');
  await visitScreen(page, 'Details ändern', 'Kartennummer');
});

test('the chosen language survives a restart', async ({ page }) => {
  await startApp(page);
  await switchToGerman(page);
  await expect(findText(page, 'Sprache')).toBeVisible();
  await launchApp(page);
  await expect(page.getByRole('tab', { name: 'Tresor' })).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('a new install starts in German', async ({ page }) => {
    await launchApp(page);
    await expectGermanScreen(page, 'Zielen. Scannen. Fertig.');
  });
});
