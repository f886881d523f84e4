import type { Page } from '@playwright/test';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../support/environment';
import { test as base, expect } from '../../support/fixtures';
import { findControlFaults } from './controlAudit';
import { createUser, type User } from './user';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'screenshots');
const SETTLE_DURATION_MS = 400;

export interface ScreenOptions {
  insets: { top: number; bottom: number };
  /** Each state is captured once for each entry, into that subdirectory. */
  schemesByDirectory: Record<string, 'light' | 'dark'>;
}

interface ScreenFixtures {
  user: User;
  /** Saves the current state as `name`, and audits its controls. */
  capture(name: string): Promise<void>;
  /** Like `capture`, with one more picture for each page that the screen scrolls. */
  captureAllPages(name: string): Promise<void>;
}

/** Scrolls the frontmost scroll view by `pageCount` pages. Returns false if it did not move. */
const scrollByPages = (page: Page, pageCount: number) =>
  page.evaluate(count => {
    const view = document
      .elementsFromPoint(innerWidth / 2, innerHeight * 0.6)
      .find(element => getComputedStyle(element).overflowY === 'auto');
    if (view === undefined) {
      return false;
    }
    const initialOffset = view.scrollTop;
    view.scrollTop += count * view.clientHeight * 0.9;
    return Math.abs(view.scrollTop - initialOffset) > 20;
  }, pageCount);

export const test = base.extend<ScreenOptions & ScreenFixtures>({
  insets: [{ top: 0, bottom: 0 }, { option: true }],
  schemesByDirectory: [{}, { option: true }],

  page: async ({ page, insets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(page);
  },

  user: ({ page }, provide) => provide(createUser(page)),

  capture: ({ page, schemesByDirectory }, provide) =>
    provide(async name => {
      for (const [directory, colorScheme] of Object.entries(
        schemesByDirectory,
      )) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DURATION_MS);
        await page.screenshot({
          path: join(OUTPUT_DIRECTORY, directory, `${name}.png`),
          // A phone draws no focus ring after a tap.
          style: '* { outline: none !important }',
        });
      }
      expect.soft(await findControlFaults(page), name).toEqual([]);
    }),

  captureAllPages: ({ page, capture }, provide) =>
    provide(async name => {
      let pageCount = 1;
      await capture(name);
      while (await scrollByPages(page, 1)) {
        pageCount += 1;
        await capture(`${name}-page-${pageCount}`);
      }
      await scrollByPages(page, -pageCount);
    }),
});
