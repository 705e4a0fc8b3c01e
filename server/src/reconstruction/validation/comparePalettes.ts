import { computeRamp } from '../math/scalar.js';
import { sumValues } from '../math/statistics.js';
import { readVector } from '../math/vector.js';
import { listMaskPixels } from '../views/mask.js';
import type { View } from '../views/view.js';

const HUE_BIN_COUNT = 12;
/** Saturations between which a pixel turns from grey to coloured. Warm light tints white up to the first. */
const SATURATION_RANGE = [0.2, 0.4] as const;
/** Added to the brightness (0..1) when computing saturation, so that noise on black bricks is not a colour. */
const BLACK_LEVEL = 0.1;
/** Brightnesses between which a grey pixel turns from dark to light. */
const BRIGHTNESS_RANGE = [0.15, 0.65] as const;

/** Returns the fraction (0..1) of the colours that two results of `computePalette` have in common. */
export function comparePalettes(a: Float64Array, b: Float64Array): number {
  return sumValues(a.map((fraction, bin) => Math.min(fraction, b[bin])));
}

/** Returns a histogram of the build's colours: the hues, then dark grey and light grey. */
export function computePalette({ image, mask }: Pick<View, 'image' | 'mask'>): Float64Array {
  const bins = new Float64Array(HUE_BIN_COUNT + 2);
  const pixels = listMaskPixels(mask);
  for (const pixel of pixels) {
    const [red, green, blue] = readVector(image.data, pixel);
    const brightness = Math.max(red, green, blue);
    const saturation = (brightness - Math.min(red, green, blue)) / (brightness + BLACK_LEVEL);
    const colorWeight = computeRamp(saturation, ...SATURATION_RANGE);
    const lightWeight = computeRamp(brightness, ...BRIGHTNESS_RANGE);
    const hueTurns =
      Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) / (2 * Math.PI);
    const hue = (hueTurns + 1) * HUE_BIN_COUNT;
    bins[Math.floor(hue) % HUE_BIN_COUNT] += colorWeight * (1 - (hue % 1));
    bins[Math.floor(hue + 1) % HUE_BIN_COUNT] += colorWeight * (hue % 1);
    bins[HUE_BIN_COUNT] += (1 - colorWeight) * (1 - lightWeight);
    bins[HUE_BIN_COUNT + 1] += (1 - colorWeight) * lightWeight;
  }
  return bins.map((count) => count / pixels.length);
}
