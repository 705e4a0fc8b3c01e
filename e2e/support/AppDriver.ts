import { expect, type Locator, type Page, type Route } from '@playwright/test';

import type { TestUser } from './Backend';
import { emulatePhone, LARGE_PHONE } from './phones';
import { saveVariants } from './screenshots';
import { PREVIEW_CONTROLS_KEY, SECURE_KEY_PREFIX } from '../../mobile/dev/preview/storageKeys';
import type { PreviewControls } from '../../mobile/dev/previewControls';

declare function setPreviewControls(changes: Partial<PreviewControls>): void;

type TabName = 'Explore' | 'Search' | 'Capture' | 'My Builds' | 'Profile';

/** A prefix of an API request's path, or a pattern for its path and query. */
type PathMatcher = string | RegExp;

export interface LaunchOptions {
  /** Launches signed out when absent. */
  user?: TestUser;
  /** The path of a deep link, such as `/b/BUILD_ID`. */
  path?: string;
  controls?: Partial<PreviewControls>;
}

/** Includes Metro's bundling time when the preview is not an export. */
const LAUNCH_TIMEOUT_MS = 120_000;
const REFRESH_TOKEN_KEY = `${SECURE_KEY_PREFIX}refreshToken`;

/** Runs in the page. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
}

/** Operates the app in the browser preview, as one phone. */
export class AppDriver {
  private readonly stalledRoutes: Route[] = [];
  private user?: TestUser;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string
  ) {}

  /** Starts a fresh installation. Call it again to continue as another user. */
  async launch({ user, path: linkPath = '/', controls }: LaunchOptions = {}): Promise<void> {
    // Any document of the preview's origin gives access to its storage before the app runs.
    await this.page.goto('/blank.html');
    await this.clearAppData();
    await this.page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), {
      key: PREVIEW_CONTROLS_KEY,
      value: JSON.stringify({ ...controls, apiUrl: this.apiUrl }),
    });
    if (user) {
      await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: REFRESH_TOKEN_KEY,
        value: user.refreshToken,
      });
    }
    this.user = user;
    await emulatePhone(this.page, LARGE_PHONE);
    await this.restart(linkPath);
  }

  /** Kills the app and starts it cold, from `linkPath`. Its storage and controls are kept. */
  async restart(linkPath = '/'): Promise<void> {
    await this.page.goto(linkPath, { timeout: LAUNCH_TIMEOUT_MS });
    const control = this.page.getByRole('button').or(this.page.getByRole('tab'));
    await expect(control.first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async setControls(changes: Partial<PreviewControls>): Promise<void> {
    await this.page.evaluate((controls) => setPreviewControls(controls), changes);
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Answers the matching API requests with status 500. */
  async failRequests(pathMatcher: PathMatcher): Promise<void> {
    const json = { code: 'internal_error', message: 'Failed by the test' };
    await this.interceptRequests(pathMatcher, (route) => route.fulfill({ status: 500, json }));
  }

  /** Leaves the matching API requests pending, without a timeout. */
  async stallRequests(pathMatcher: PathMatcher): Promise<void> {
    await this.page.addInitScript(disableRequestTimeout);
    await this.page.evaluate(disableRequestTimeout);
    await this.interceptRequests(pathMatcher, (route) => this.stalledRoutes.push(route));
  }

  /** Undoes `failRequests` and `stallRequests`, and sends the stalled requests to the server. */
  async restoreRequests(): Promise<void> {
    await Promise.all(this.stalledRoutes.splice(0).map((route) => route.continue()));
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  /** The stand-in for the system share sheet. A shared file is also a Playwright download. */
  getShareSheet(): Locator {
    return this.page.getByRole('dialog', { name: 'System share sheet' });
  }

  /**
   * Writes the current state to `screenshots/<name>.<scheme>.<size>.png`, four files in all.
   * `prepareViewport` runs at each size, for example to scroll.
   */
  async saveScreenshots(name: string, prepareViewport?: () => Promise<void>): Promise<void> {
    await saveVariants(this.page, name, prepareViewport);
  }

  private async interceptRequests(
    pathMatcher: PathMatcher,
    handler: (route: Route) => unknown
  ): Promise<void> {
    const isMatch = (path: string): boolean =>
      typeof pathMatcher === 'string' ? path.startsWith(pathMatcher) : pathMatcher.test(path);
    await this.page.route(
      ({ origin, pathname, search }) => origin === this.apiUrl && isMatch(`${pathname}${search}`),
      handler
    );
  }

  private async clearAppData(): Promise<void> {
    // The app has rotated the previous user's token, and a later launch needs the current one.
    const token = await this.page.evaluate((key) => localStorage.getItem(key), REFRESH_TOKEN_KEY);
    if (this.user && token) {
      this.user.refreshToken = token;
    }
    await this.page.evaluate(async () => {
      localStorage.clear();
      await Promise.all((await caches.keys()).map((name) => caches.delete(name)));
    });
  }
}
