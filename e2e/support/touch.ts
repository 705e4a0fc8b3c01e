import type { Page } from '@playwright/test';

const STEP_COUNT = 16;

/** x and y in points from the top left corner of the screen. */
type Point = readonly [number, number];

export interface FingerPath {
  from: Point;
  to: Point;
}

/** Moves one finger along each path at the same time. Playwright's own touch input only taps. */
export async function dragFingers(page: Page, ...paths: FingerPath[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        x: from[0] + (to[0] - from[0]) * fraction,
        y: from[1] + (to[1] - from[1]) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
