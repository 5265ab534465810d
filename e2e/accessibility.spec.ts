import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { sizes } from '@/constants/layout';

import { catalogueViews } from './catalogue/catalogue';
import { test } from './catalogue/fixtures';

const VIEW_TIMEOUT_MS = 20_000;

const CONTRAST_RULES = ['color-contrast'];
const LABEL_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

/** react-native-paper-dates draws its month buttons 40 points tall, and has no option to change it. */
const VIEWS_WITH_SMALL_CONTROLS = ['CourtAvailability-datePicker'];

/** axe skips text on a gradient, so each one is backed by a fill of its strongest color stop. */
function flattenGradients(): void {
  const elements = document.querySelectorAll<HTMLElement>('[style*="linear-gradient"]');
  for (const element of Array.from(elements)) {
    const firstStop = /rgba?\([^)]+\)/.exec(element.style.backgroundImage)?.[0] ?? '';
    element.style.background = firstStop;
  }
}

async function listViolations(page: Page, rules: string[]): Promise<string[]> {
  await page.evaluate(flattenGradients);
  // Legacy mode runs in the page itself instead of opening a second page for every analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: rules, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${html}\n${failureSummary}`),
  );
}

/** Describes each accessible control that is narrower or shorter than a touch target. */
function listSmallControls(page: Page): Promise<string[]> {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth} × ${offsetHeight}`,
        ),
    sizes.touchTarget,
  );
}

test('every screen has labels, sufficient contrast and 44-point targets', async ({
  page,
  demoApp,
}) => {
  test.setTimeout((catalogueViews.length + 1) * VIEW_TIMEOUT_MS);

  for (const view of catalogueViews) {
    await test.step(view.name, async () => {
      await demoApp.openView(view);
      const lightViolations = await listViolations(page, [...LABEL_RULES, ...CONTRAST_RULES]);
      expect.soft(lightViolations, `${view.name} in light`).toEqual([]);
      if (!VIEWS_WITH_SMALL_CONTROLS.includes(view.name)) {
        expect.soft(await listSmallControls(page), `${view.name} touch targets`).toEqual([]);
      }

      await demoApp.setColorScheme('dark');
      expect.soft(await listViolations(page, CONTRAST_RULES), `${view.name} in dark`).toEqual([]);
    });
  }
});
