import { defineConfig } from '@playwright/test';

import testConfig, { previewServer } from './playwright.config';

// `npm run gallery` writes contact sheets of every screen in every state to gallery/.
// `SCREENS=checkout npm run gallery -- --grep narrow` selects screens and states.
export default defineConfig({
  ...testConfig,
  testMatch: 'gallery/capture.ts',
  timeout: 0,
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  webServer: previewServer,
});
