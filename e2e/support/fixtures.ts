import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { configurePaymentGateway, setServerTime } from './devServer';
import { PREVIEW_URL } from './environment';
import type { TestUser } from './users';

export { expect };

/** Every test starts with the server's clock frozen here: Tuesday, 7:00 AM in Chicago. */
export const START_TIME = '2027-06-01T07:00:00-05:00';

type OpenApp = (user: TestUser, path?: string) => Promise<Page>;

interface Fixtures {
  /** Opens the deep link `path` in `page`, signed in as `user`. */
  openApp: OpenApp;
  /** Does the same on another phone, and returns its page. */
  openSecondApp: OpenApp;
  /** Resets the server's fakes, and fails the test if the app throws. */
  isolateTest: void;
}

/** The localStorage item in which the fake token store keeps a signed-in user. */
export function createStoredCredentials({ token, id }: TestUser) {
  return { name: 'dev-credentials', value: JSON.stringify({ token, userId: id }) };
}

async function openSignedIn(page: Page, user: TestUser, path = '/'): Promise<Page> {
  const credentials = createStoredCredentials(user);
  await page.context().setStorageState({
    cookies: [],
    origins: [{ origin: PREVIEW_URL, localStorage: [credentials] }],
  });
  await page.goto(path);
  return page;
}

export const test = baseTest.extend<Fixtures>({
  isolateTest: [
    async ({ page }, runTest) => {
      const uncaughtErrors: Error[] = [];
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await setServerTime(START_TIME);
      await configurePaymentGateway(null);
      await runTest();
      expect(uncaughtErrors).toEqual([]);
    },
    { auto: true },
  ],

  openApp: ({ page }, runTest) => runTest((user, path) => openSignedIn(page, user, path)),

  openSecondApp: async ({ browser }, runTest) => {
    const contexts: BrowserContext[] = [];
    await runTest(async (user, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      return openSignedIn(await context.newPage(), user, path);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
