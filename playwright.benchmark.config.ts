import { defineConfig } from '@playwright/test';

import { E2E_PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';
import testConfig, { apiServer, previewServer } from './playwright.config';

const exportServer = {
  ...previewServer,
  cwd: 'dev',
  command: `expo export --platform web && expo serve --port ${E2E_PREVIEW_PORT}`,
  url: PREVIEW_URL,
};

// `npm run bench:app` prints the table in docs/app-timings.md.
export default defineConfig({
  ...testConfig,
  testMatch: 'benchmark/measure.ts',
  globalSetup: undefined,
  timeout: 20 * 60 * 1000,
  use: { ...testConfig.use, actionTimeout: 30_000 },
  webServer: [apiServer, exportServer],
});
