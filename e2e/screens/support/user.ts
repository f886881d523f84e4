import { expect, type Page } from '@playwright/test';
import { findText, openTab } from '../../support/flows';
import { translate, type Key, type Values } from '../../support/translation';

type Tab = 'scan' | 'search' | 'vault' | 'settings';

/** Acts on controls by translation key, so that one script runs in any language. */
export const createUser = (page: Page) => {
  // A sheet or dialog comes last in the page.
  const tap = (key: Key, values?: Values) =>
    page
      .getByRole('button', { name: translate(key, values), exact: true })
      .last()
      .click();
  return {
    tap,
    goBack: () => tap('common.actions.back'),
    close: () => tap('common.actions.close'),
    openTab: (tab: Tab) => openTab(page, translate(`common.tabs.${tab}`)),
    /** Taps a row or banner, whose name has more text than `key`. */
    tapRow: (key: Key, values?: Values) =>
      page
        .getByRole('button', { name: translate(key, values) })
        .last()
        .click(),
    tapCard: (name: string | RegExp) =>
      page.getByRole('button', { name }).first().click(),
    select: (key: Key) =>
      page.getByRole('radio', { name: translate(key) }).click(),
    fill: (key: Key, text: string) =>
      page
        .getByRole('textbox', { name: translate(key), exact: true })
        .fill(text),
    waitFor: (key: Key, values?: Values) =>
      expect(findText(page, translate(key, values))).toBeVisible(),
  };
};

export type User = ReturnType<typeof createUser>;
