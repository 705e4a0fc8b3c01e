import type { Page } from '@playwright/test';
import path from 'node:path';

import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';
import { REPOSITORY_DIRECTORY } from './servers';

const MAX_SCREENSHOT_ATTEMPTS = 4;

/** Repeats until two screenshots are equal. A running animation gets the last attempt. */
async function saveStableScreenshot(page: Page, fileName: string): Promise<void> {
  const options = { path: path.join(REPOSITORY_DIRECTORY, 'screenshots', fileName) };
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const image = await page.screenshot(options);
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}

/** Saves one screenshot per phone and colour scheme, and ends on the default phone and scheme. */
export async function saveVariants(
  page: Page,
  name: string,
  prepareViewport?: () => Promise<void>
): Promise<void> {
  // The default phone comes first, since a resize can clamp the scroll offset.
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, phone);
    await prepareViewport?.();
    const size = `${phone.viewport.width}x${phone.viewport.height}`;
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveStableScreenshot(page, `${name}.${colorScheme}.${size}.png`);
    }
  }
  await emulatePhone(page, LARGE_PHONE);
}
