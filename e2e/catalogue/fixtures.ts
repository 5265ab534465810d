import { test as baseTest } from '@playwright/test';

import { DemoApp } from './DemoApp';
import { loadDemoIds, signInDemoUsers, type DemoIds, type DemoUsers } from './demoData';
import { startDemoServer } from './demoServer';

/** Includes compiling the server. */
const SERVER_TIMEOUT_MS = 15 * 60 * 1000;

type DemoData = { users: DemoUsers; ids: DemoIds };

export const test = baseTest.extend<{ demoApp: DemoApp }, { demoData: DemoData }>({
  geolocation: { latitude: 30.2672, longitude: -97.7431 },
  permissions: ['geolocation'],
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: 15_000,
  navigationTimeout: 90_000,

  demoData: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, runTests) => {
      const stopServer = await startDemoServer();
      try {
        const users = await signInDemoUsers();
        await runTests({ users, ids: await loadDemoIds(users) });
      } finally {
        await stopServer();
      }
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  demoApp: async ({ page, demoData: { users, ids } }, runTest) => {
    const demoApp = new DemoApp(page, users, ids);
    await demoApp.loadBundle();
    await runTest(demoApp);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
