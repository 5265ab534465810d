import { existsSync } from 'node:fs';
import { defineConfig } from '@playwright/test';

import {
  API_URL,
  E2E_API_PORT,
  E2E_DATABASE_URL,
  E2E_PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';
import { DEVELOPMENT_SERVER_ARGUMENTS } from './scripts/environment';

const BUILD_TIMEOUT_MS = 15 * 60 * 1000;

const serverCommand = [
  process.env.DEV_SERVER_PATH ?? `cargo ${DEVELOPMENT_SERVER_ARGUMENTS.join(' ')} --`,
  `--database-url "${E2E_DATABASE_URL}"`,
  `--port ${E2E_API_PORT}`,
  '--reset-database',
  '--no-demo-data',
];

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export const apiServer = {
  name: 'server',
  command: serverCommand.join(' '),
  url: `${API_URL}/health`,
  timeout: BUILD_TIMEOUT_MS,
};

export const previewServer = {
  name: 'preview',
  command: `expo start dev --go --no-dev --port ${E2E_PREVIEW_PORT}`,
  env: { CI: '1', EXPO_PUBLIC_API_PORT: String(E2E_API_PORT) },
  url: `${PREVIEW_URL}/status`,
  timeout: BUILD_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.ts',
  // The tests share the server's clock and payment gateway.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync) },
  },
  webServer: [apiServer, previewServer],
});
