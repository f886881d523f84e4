import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { removeRunData } from './support/cleanUp';
import {
  API_PORT,
  API_URL,
  IS_MAIN_PROCESS,
  MAIL_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  PROJECT_DIRECTORY,
  RUN_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './support/environment';

const STARTUP_TIMEOUT_MS = 180_000;
const viteOptions = `--config dev/preview/vite.config.mts --outDir "${join(RUN_DIRECTORY, 'preview')}" --logLevel error`;

// Without a system Chromium, Playwright uses the one from `npx playwright install chromium`.
const executablePath =
  process.env.CHROMIUM_PATH ?? ['/usr/bin/chromium'].find(existsSync);

// Playwright skips `globalTeardown` when a server fails to start.
if (IS_MAIN_PROCESS) {
  process.once('exit', removeRunData);
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: join(PROJECT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID!),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: [
    {
      command: 'node dev/start.mjs api mail',
      cwd: PROJECT_DIRECTORY,
      env: { ...SERVER_ENVIRONMENT, API_PORT, MAIL_PORT },
      url: `${API_URL}/ready`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      // A built bundle loads in one request, which is much lighter than the dev server.
      command: `vite build ${viteOptions} && vite preview ${viteOptions}`,
      cwd: PROJECT_DIRECTORY,
      env: { API_URL, PREVIEW_PORT },
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
