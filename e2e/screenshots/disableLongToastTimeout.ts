import type { Page } from '@playwright/test';

import { LONG_TOAST_DURATION_MS } from '~/contexts/ToastContext';

/**
 * From the next launch on, a toast with an action stays open. A paused clock would have the same
 * effect, but it also stops the layout after a resize.
 */
export async function disableLongToastTimeout(page: Page): Promise<void> {
  await page.addInitScript((toastDurationMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, thisArg, args) =>
        args[1] === toastDurationMs ? 0 : Reflect.apply(target, thisArg, args),
    });
  }, LONG_TOAST_DURATION_MS);
}
