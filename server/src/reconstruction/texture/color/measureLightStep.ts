import type { Vector3 } from '../../math/vector.js';

/** Added to sRGB values before taking ratios, so that noise in dark areas has little effect. */
const DARK_OFFSET = 16;
/** Larger differences mean different bricks, not different light. */
const MAX_CHROMA_DIFFERENCE = 0.28;
const MAX_LOG_BRIGHTNESS_RATIO = 0.6;

/**
 * Returns the logarithms of the red, green and blue gains that turn the light on sRGB `source` into
 * the light on `target`, or null if the two are not the same brick colour. A weak channel, such as
 * the blue of a yellow brick, mostly measures gloss, so it follows the brightness instead.
 */
export function measureLightStep(source: Vector3, target: Vector3): Vector3 | null {
  const sourceBrightness = Math.max(source[0], source[1], source[2]) + DARK_OFFSET;
  const targetBrightness = Math.max(target[0], target[1], target[2]) + DARK_OFFSET;
  const brightnessStep = Math.log(targetBrightness / sourceBrightness);
  if (Math.abs(brightnessStep) > MAX_LOG_BRIGHTNESS_RATIO) return null;

  const step: [number, number, number] = [brightnessStep, brightnessStep, brightnessStep];
  for (let channel = 0; channel < 3; channel++) {
    const sourceChroma = (source[channel] + DARK_OFFSET) / sourceBrightness;
    const targetChroma = (target[channel] + DARK_OFFSET) / targetBrightness;
    if (Math.abs(targetChroma - sourceChroma) > MAX_CHROMA_DIFFERENCE) return null;
    step[channel] += (targetChroma - sourceChroma) * Math.max(sourceChroma, targetChroma);
  }
  return step;
}
