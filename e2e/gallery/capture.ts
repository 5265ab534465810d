import { expect } from '@playwright/test';

import { catalogueViews } from '../catalogue/catalogue';
import { test } from '../catalogue/fixtures';
import { writeContactSheets, type Capture } from './contactSheets';
import { galleryStates } from './states';

const LANDSCAPE_SCREENS = ['QueueBoard'];

for (const { name, viewport, colorSchemes, includesVariants, openView } of galleryStates) {
  test(name, async ({ browser, page, demoApp }) => {
    const groups = colorSchemes.map((colorScheme) => ({ colorScheme, captures: [] as Capture[] }));
    const landscape = { width: viewport.height, height: viewport.width };

    for (const view of catalogueViews.filter(({ isVariant }) => includesVariants || !isVariant)) {
      const size = LANDSCAPE_SCREENS.includes(view.screenName) ? landscape : viewport;
      await page.setViewportSize(size);
      // A view that fails to open is still captured, which shows where it stopped.
      await expect.soft(openView(demoApp, view), view.name).resolves.toBeUndefined();
      for (const { colorScheme, captures } of groups) {
        await demoApp.setColorScheme(colorScheme);
        captures.push({ name: view.name, image: await page.screenshot(), width: size.width });
      }
    }

    for (const { colorScheme, captures } of groups) {
      await writeContactSheets(browser, `${name}-${colorScheme}`, captures);
    }
  });
}
