import { defineConfig } from '@playwright/test';
import testConfig from './playwright.config';
import type { ScreenOptions } from './screens/support/fixtures';

export default defineConfig<ScreenOptions>({
  ...testConfig,
  testMatch: '*.screens.ts',
  timeout: 300_000,
  projects: [
    {
      name: 'english',
      use: {
        locale: 'en-US',
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        insets: { top: 47, bottom: 34 },
        schemesByDirectory: { light: 'light', dark: 'dark' },
      },
    },
    // The longest words on the smallest phone.
    {
      name: 'german',
      use: {
        locale: 'de-DE',
        viewport: { width: 360, height: 640 },
        deviceScaleFactor: 2,
        insets: { top: 24, bottom: 0 },
        schemesByDirectory: { german: 'light' },
      },
    },
  ],
});
