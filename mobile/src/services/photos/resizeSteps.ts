type Size = { width: number; height: number };

/**
 * The sizes that reduce the long side to `maxSidePx`, by at most half in each step. Android's
 * bilinear filter skips pixels in a larger step, which makes studs and brick edges jagged.
 */
export function listResizeSteps({ width, height }: Size, maxSidePx: number): Size[] {
  const sizes: Size[] = [];
  const finalScale = maxSidePx / Math.max(width, height);
  let scale = 1;
  while (scale > finalScale) {
    scale = Math.max(scale / 2, finalScale);
    sizes.push({ width: Math.round(width * scale), height: Math.round(height * scale) });
  }
  return sizes;
}
