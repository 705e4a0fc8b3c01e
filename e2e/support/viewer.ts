import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './locators';

interface GlProbe {
  contexts: WebGL2RenderingContext[];
  drawCallCount: number;
}

declare const glProbe: GlProbe;

/** The bounding box of the dev server's red brick on a canvas, in points. */
export interface BrickBounds {
  centerY: number;
  width: number;
}

/** Counts WebGL contexts and draw calls, and keeps frames readable. Call it before the launch. */
export async function installGlProbe(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const probe: GlProbe = { contexts: [], drawCallCount: 0 };
    Object.assign(globalThis, { glProbe: probe });

    HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
      apply(getContext, canvas, [contextType, attributes]) {
        const context = getContext.call(canvas, contextType, {
          ...attributes,
          // Multisampling is slow in software WebGL.
          antialias: false,
          preserveDrawingBuffer: true,
        });
        if (context instanceof WebGL2RenderingContext && !probe.contexts.includes(context)) {
          probe.contexts.push(context);
        }
        return context;
      },
    });
    const { prototype } = WebGL2RenderingContext;
    prototype.drawElements = new Proxy(prototype.drawElements, {
      apply(drawElements, context, drawArguments) {
        probe.drawCallCount++;
        Reflect.apply(drawElements, context, drawArguments);
      },
    });
  });
}

export function countLiveGlContexts(page: Page): Promise<number> {
  return page.evaluate(() => glProbe.contexts.filter((context) => !context.isContextLost()).length);
}

/** Counts the draw calls of the next five display frames. */
export function countDrawCalls(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const initialCount = glProbe.drawCallCount;
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    return glProbe.drawCallCount - initialCount;
  });
}

/** The canvas of the focused screen: the preview, the viewer or the AR scene. */
function getCanvas(page: Page): Locator {
  return page.locator('canvas:not([aria-hidden=true] *)');
}

/** Waits until the focused screen's canvas has drawn a model. */
export async function waitForModel(page: Page): Promise<void> {
  const hasDrawn = (): Promise<boolean> =>
    getCanvas(page).evaluate((canvas: HTMLCanvasElement) => {
      const gl = canvas.getContext('webgl2');
      return Boolean(gl?.getParameter(gl.CURRENT_PROGRAM));
    });
  await expect.poll(hasDrawn).toBe(true);
}

/** Needs `installGlProbe`. Every value is 0 while the brick is not drawn. */
export function measureBrick(page: Page): Promise<BrickBounds> {
  return getCanvas(page).evaluate(async (canvas: HTMLCanvasElement) => {
    await new Promise(requestAnimationFrame);
    const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
    context?.drawImage(canvas, 0, 0);
    const pixels = context?.getImageData(0, 0, canvas.width, canvas.height).data ?? [];
    const columns = new Set<number>();
    const rows = new Set<number>();
    for (let index = 0; index < pixels.length / 4; index++) {
      const [red = 0, green = 0] = [pixels[4 * index], pixels[4 * index + 1]];
      if (red > 100 && green < red / 3) {
        columns.add(index % canvas.width);
        rows.add(Math.floor(index / canvas.width));
      }
    }
    return {
      centerY: rows.size && Math.min(...rows) + rows.size / 2,
      width: columns.size,
    };
  });
}

/** Starts from Build detail. */
export async function openViewer(page: Page): Promise<void> {
  await getButton(page, 'Open viewer').click();
  await expect(getButton(page, 'Reset view')).toBeVisible();
  await waitForModel(page);
}

/** Starts from the AR screen. */
export async function placeModel(page: Page): Promise<void> {
  await getButton(page, 'Place here').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await waitForModel(page);
}

/** Starts from the share sheet, and needs the clipboard permissions. */
export async function copyLink(page: Page): Promise<string> {
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Waits until the share page's model-viewer shows its model. */
export async function waitForWebModel(page: Page): Promise<void> {
  await expect(page.locator('model-viewer')).toHaveJSProperty('modelIsVisible', true, {
    // Software WebGL takes seconds of CPU time to filter the environment map.
    timeout: 90_000,
  });
}
