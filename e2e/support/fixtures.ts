import { test as base, type BrowserContext, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { Backend } from './Backend';

interface Fixtures {
  apiUrl: string;
  app: AppDriver;
  backend: Backend;
}

/** Chromium logs every 4xx and 5xx response, including those that the app expects and handles. */
const IGNORED_CONSOLE_ERROR = /^Failed to load resource/;

function collectErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !IGNORED_CONSOLE_ERROR.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** A test that uses `app` also fails on any console error or uncaught exception. */
export const test = base.extend<Fixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,
  apiUrl: process.env.E2E_API_URL ?? '',

  backend: async ({ request, apiUrl }, provide) => {
    await provide(new Backend(request, apiUrl));
  },

  app: async ({ context, page, apiUrl }, provide) => {
    // Intercepts Metro's sockets, so that an edit does not reload the app during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});
    const errors = collectErrors(context);
    await provide(new AppDriver(page, apiUrl));
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },
});

export { expect };
