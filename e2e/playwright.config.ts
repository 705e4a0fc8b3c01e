import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './support/chromiumPath';
import { LARGE_PHONE } from './support/phones';

// Workers inherit the value. Concurrent runs must not share, and so delete, each other's results.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: `../test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: LARGE_PHONE.viewport,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Only WebGL runs on the emulated GPU. Chromium's software compositor needs far less CPU.
      args: ['--use-angle=swiftshader', '--disable-gpu-compositing', '--disable-gpu-rasterization'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 360_000,
      // SCREENSHOT_SCALE=2 gives sharper images, which take longer to render.
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
    },
  ],
});
