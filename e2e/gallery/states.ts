import type { Page } from '@playwright/test';

import { forwardRequest, PHONE_VIEWPORT, type DemoApp, type Responder } from '../catalogue/DemoApp';
import type { CatalogueView } from '../catalogue/types';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_TEXT_SCALE = 1.3;

const LONGEST_NAMES = {
  'Riverside Pickleball': 'Greater Hill Country Community Racquet and Pickleball Pavilion',
  'Maya Okafor': 'Maximiliana Okafor-Featherstonehaugh III',
  'Rosa Castillo': 'Rosalinda Guadalupe Castillo de la Torre',
  'Alex Whitfield': 'Alexandros Whitfield-Papadimitrakopoulos',
  'Net Gains': 'The Wednesday Evening Kitchen Irregulars',
  'Tuesday Open Play': 'Tuesday Intermediate and Advanced Open Play and Social Mixer',
  'After-Work Rally': 'After-Work Rally for Improvers, Returning Players and Guests',
};

interface GalleryState {
  name: string;
  viewport: { width: number; height: number };
  colorSchemes: ('light' | 'dark')[];
  /** Variants need their data, so a state without data covers only the main views. */
  includesVariants: boolean;
  openView: (app: DemoApp, view: CatalogueView) => Promise<void>;
}

/** The app reaches no screen without sign-in and the profile, so those requests always succeed. */
function exemptAccount(responder: Responder): Responder {
  return (route, url) => (/\/(me|auth\/code)$/.test(url) ? forwardRequest : responder)(route, url);
}

/** `reviver` is `JSON.parse`'s, and changes the values of each response. */
function rewriteResponses(reviver: (key: string, value: unknown) => unknown): Responder {
  return async (route, url) => {
    const response = await route.fetch({ url });
    const body = await response.text();
    await route.fulfill({ response, body: body && JSON.stringify(JSON.parse(body, reviver)) });
  };
}

const removeItems = rewriteResponses((key, value) => {
  if (key === 'items') return [];
  return key === 'nextCursor' ? null : value;
});

const lengthenNames = rewriteResponses((_key, value) =>
  typeof value === 'string'
    ? Object.entries(LONGEST_NAMES).reduce((text, names) => text.replace(...names), value)
    : value,
);

const failRequest: Responder = (route) => route.abort('timedout');

/**
 * A browser has no system text size, so this scales the rendered text instead. Layouts that widen
 * with `fontScale` on a phone keep their default size here.
 */
function scaleText(page: Page): Promise<void> {
  return page.evaluate((scale) => {
    const sizes = Array.from(
      document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'),
    )
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('Jakarta'))
      .map(({ element, style }) => ({ element, font: style.fontSize, line: style.lineHeight }));
    for (const { element, font, line } of sizes) {
      element.style.fontSize = `calc(${font} * ${scale})`;
      element.style.lineHeight = `calc(${line} * ${scale})`;
    }
  }, LARGE_TEXT_SCALE);
}

const defaults: Omit<GalleryState, 'name' | 'openView'> = {
  viewport: PHONE_VIEWPORT,
  colorSchemes: ['light', 'dark'],
  includesVariants: false,
};

export const galleryStates: GalleryState[] = [
  {
    ...defaults,
    name: 'content',
    includesVariants: true,
    openView: (app, view) => app.openView(view),
  },
  {
    ...defaults,
    name: 'loading',
    openView: (app, view) =>
      app.openView(
        view,
        exemptAccount(async (route) => app.ignoreRequest(route.request())),
      ),
  },
  { ...defaults, name: 'empty', openView: (app, view) => app.openView(view, removeItems) },
  {
    ...defaults,
    name: 'error',
    openView: (app, view) => app.openView(view, exemptAccount(failRequest)),
  },
  {
    ...defaults,
    name: 'offline',
    async openView(app, view) {
      await app.page.context().setOffline(false);
      await app.openView(view);
      await app.page.context().setOffline(true);
      await app.waitUntilIdle();
    },
  },
  {
    name: 'narrow',
    viewport: NARROW_VIEWPORT,
    colorSchemes: ['light'],
    includesVariants: true,
    openView: (app, view) => app.openView(view, lengthenNames),
  },
  {
    ...defaults,
    name: 'large-text',
    colorSchemes: ['light'],
    async openView(app, view) {
      await app.openView(view);
      await scaleText(app.page);
    },
  },
];
