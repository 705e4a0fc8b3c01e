import { clampValue, computeRamp } from '../../math/scalar.js';
import { computeQuantiles } from '../../math/statistics.js';
import { scaleVector, type Vector3 } from '../../math/vector.js';
import { computeMedianVector } from '../computeMedianVector.js';

/** The brightest bricks, at this quantile of the strongest channel, should reach the target value. */
const HIGHLIGHT_QUANTILE = 0.95;
const TARGET_HIGHLIGHT = 232;
/** Low enough to keep a black build black. */
const MAX_EXPOSURE_GAIN = 1.28;
/** White and grey bricks under room light are less saturated than this; tan bricks are more. */
const MAX_NEUTRAL_SATURATION = 0.22;
const MIN_NEUTRAL_BRIGHTNESS = 100;
/** With this fraction of neutral surfels or more, the cast is reduced by `MAX_CAST_REDUCTION`. */
const FULL_EVIDENCE_FRACTION = 0.08;
const MAX_CAST_REDUCTION = 0.7;

function getBrightness(color: Vector3): number {
  return Math.max(color[0], color[1], color[2]);
}

function isNeutral(color: Vector3): boolean {
  const brightness = getBrightness(color);
  const saturation = 1 - Math.min(color[0], color[1], color[2]) / brightness;
  return brightness > MIN_NEUTRAL_BRIGHTNESS && saturation < MAX_NEUTRAL_SATURATION;
}

function computeWhiteBalance(colors: Vector3[]): Vector3 {
  const neutrals = colors.filter(isNeutral);
  if (neutrals.length === 0) return [1, 1, 1];
  const cast = computeMedianVector(
    neutrals.map((color) => scaleVector(color, 3 / (color[0] + color[1] + color[2])))
  );
  const exponent =
    -MAX_CAST_REDUCTION * computeRamp(neutrals.length / colors.length, 0, FULL_EVIDENCE_FRACTION);
  return [cast[0] ** exponent, cast[1] ** exponent, cast[2] ** exponent];
}

/**
 * Returns the red, green and blue gains that undo dim or tinted room light, judged from the build's
 * own sRGB `colors`. A camera exposes for the whole scene, which is mostly table.
 */
export function balanceLight(colors: Vector3[]): Vector3 {
  const [highlight] = computeQuantiles(colors.map(getBrightness), [HIGHLIGHT_QUANTILE]);
  return scaleVector(
    computeWhiteBalance(colors),
    clampValue(TARGET_HIGHLIGHT / highlight, 1, MAX_EXPOSURE_GAIN)
  );
}
