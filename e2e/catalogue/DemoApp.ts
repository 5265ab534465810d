import { expect, type Page, type Request, type Route } from '@playwright/test';

import { API_URL, DEMO_API_URL } from '../support/environment';
import { createStoredCredentials } from '../support/fixtures';
import type { DemoIds, DemoUsers } from './demoData';
import type { CatalogueView, Step } from './types';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const IDLE_DURATION_MS = 150;
const CONTROL_ROLES = ['button', 'radio'] as const;
/** The event stream never ends, and the health check decides whether the app is online. */
const CONNECTION_PATHS = ['/events', '/health'];

/** Answers one API request in place of the demo server, whose address for it is `url`. */
export type Responder = (route: Route, url: string) => Promise<void>;

export const forwardRequest: Responder = (route, url) => route.continue({ url });

/** The app in one page, connected to the demo server. It loads the bundle only once. */
export class DemoApp {
  private responder = forwardRequest;
  private readonly pendingRequests = new Set<Request>();
  private colorScheme = 'light';
  private lastActivityAt = 0;

  constructor(
    readonly page: Page,
    private readonly users: DemoUsers,
    private readonly ids: DemoIds,
  ) {}

  async loadBundle(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) => this.handleRequest(route));
    this.page.on('requestfinished', (request) => this.ignoreRequest(request));
    this.page.on('requestfailed', (request) => this.ignoreRequest(request));
    await this.page.goto('/');
    await this.page.waitForFunction(() => 'relaunchApp' in globalThis);
  }

  /** Relaunches the app on `view`, in light and with an empty cache, and waits until its data is drawn. */
  async openView(view: CatalogueView, responder = forwardRequest): Promise<void> {
    this.responder = responder;
    this.pendingRequests.clear();
    this.colorScheme = 'light';
    await this.page.emulateMedia({ colorScheme: 'light' });
    const credentials = view.user && createStoredCredentials(this.users[view.user]);
    await this.page.evaluate(
      ({ path, credentials }) => {
        localStorage.clear();
        if (credentials) localStorage.setItem(credentials.name, credentials.value);
        history.replaceState(null, '', path);
        document.title = '';
        relaunchApp();
      },
      { path: this.resolvePath(view.path), credentials },
    );
    await this.page.waitForFunction(() => document.title !== '');
    await this.waitUntilIdle();
    for (const step of view.steps ?? []) {
      await this.runStep(step);
      await this.waitUntilIdle();
    }
    // React Navigation titles the page with the focused route's name.
    await expect(this.page).toHaveTitle(view.screenName);
  }

  /** Waits until no request has been pending for `IDLE_DURATION_MS` and the page has painted. */
  async waitUntilIdle(): Promise<void> {
    this.lastActivityAt = Date.now();
    const isIdle = async () => {
      await this.waitForRender();
      return this.pendingRequests.size === 0 && Date.now() - this.lastActivityAt > IDLE_DURATION_MS;
    };
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
  }

  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    if (colorScheme === this.colorScheme) return;
    this.colorScheme = colorScheme;
    await this.page.emulateMedia({ colorScheme });
    await this.waitUntilIdle();
  }

  /** Events arrive with the next frame, and React has rendered their updates by the one after. */
  private waitForRender(): Promise<void> {
    return this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    });
  }

  private resolvePath(path: string): string {
    return path.replace(/:(\w+Id)/g, (_, name: keyof DemoIds) => this.ids[name]);
  }

  private async runStep(step: Step): Promise<void> {
    if (typeof step === 'function') {
      await step(this.page);
      return;
    }
    const controls = CONTROL_ROLES.map((role) =>
      this.page.getByRole(role, { name: step, exact: true }),
    );
    await controls
      .reduce((union, control) => union.or(control))
      .first()
      .click();
  }

  private async handleRequest(route: Route): Promise<void> {
    const url = route.request().url().replace(API_URL, DEMO_API_URL);
    if (CONNECTION_PATHS.includes(new URL(url).pathname)) {
      await forwardRequest(route, url);
      return;
    }
    this.pendingRequests.add(route.request());
    await this.responder(route, url);
  }

  /** Stops waiting for `request`. */
  ignoreRequest(request: Request): void {
    if (this.pendingRequests.delete(request)) this.lastActivityAt = Date.now();
  }
}
