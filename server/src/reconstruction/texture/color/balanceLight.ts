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
/** White bricks under a warm lamp that the camera has not corrected for are less saturated than this. */
const MAX_LAMP_SATURATION = 0.36;
/** Hues from 0 for red to 1 for yellow. Tan bricks are yellower than a lamp, and pink ones redder. */
const MIN_LAMP_HUE = 0.3;
const MAX_LAMP_HUE = 0.58;
/** Lamp colours count as white if they outnumber the neutral ones by this factor, unlike a figure's skin. */
const MIN_LAMP_PER_NEUTRAL_COLOR = 4;
const MIN_NEUTRAL_BRIGHTNESS = 100;
/** With this fraction of neutral surfels or more, the cast is reduced by `MAX_CAST_REDUCTION`. */
const FULL_EVIDENCE_FRACTION = 0.08;
const MAX_CAST_REDUCTION = 0.8;

function getBrightness(color: Vector3): number {
  return Math.max(color[0], color[1], color[2]);
}

function isNearWhite(color: Vector3, maxSaturation: number): boolean {
  const brightness = getBrightness(color);
  const saturation = 1 - Math.min(color[0], color[1], color[2]) / brightness;
  return brightness > MIN_NEUTRAL_BRIGHTNESS && saturation < maxSaturation;
}

function isLampColor(color: Vector3): boolean {
  const hue = (color[1] - color[2]) / Math.max(color[0] - color[2], 1);
  return hue > MIN_LAMP_HUE && hue < MAX_LAMP_HUE && isNearWhite(color, MAX_LAMP_SATURATION);
}

/** Returns those of `colors` that are probably white or grey bricks. */
function listNeutralColors(colors: Vector3[]): Vector3[] {
  const neutrals = colors.filter((color) => isNearWhite(color, MAX_NEUTRAL_SATURATION));
  const lampColors = colors.filter(isLampColor);
  return lampColors.length > MIN_LAMP_PER_NEUTRAL_COLOR * neutrals.length ? lampColors : neutrals;
}

function computeWhiteBalance(colors: Vector3[]): Vector3 {
  const neutrals = listNeutralColors(colors);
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
  const [red, green, blue] = computeWhiteBalance(colors);
  const [highlight] = computeQuantiles(
    colors.map((color) => Math.max(red * color[0], green * color[1], blue * color[2])),
    [HIGHLIGHT_QUANTILE]
  );
  return scaleVector(
    [red, green, blue],
    clampValue(TARGET_HIGHLIGHT / highlight, 1, MAX_EXPOSURE_GAIN)
  );
}
