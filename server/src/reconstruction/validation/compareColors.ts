import { computeRamp } from '../math/scalar.js';
import { computeMean, sumValues } from '../math/statistics.js';
import { dotVectors, subtractVectors, type Vector3 } from '../math/vector.js';

const HUE_BIN_COUNT = 12;
/** Saturations between which a colour's chroma rises from 0 to 1. Warm light tints white up to the first. */
const SATURATION_RANGE = [0.2, 0.45] as const;
/** Added to the brightness (0..1) when computing saturation, so that noise on black bricks is not a colour. */
const BLACK_LEVEL = 0.1;
/** Brightnesses between which a grey turns from dark to light. */
const BRIGHTNESS_RANGE = [0.15, 0.65] as const;
/** Relative to chroma. It is below 1 because exposure and shading change the brightness. */
const BRIGHTNESS_WEIGHT = 0.5;

interface ColorDescriptor {
  hueRadians: number;
  /** 0 for a grey, 1 for a saturated colour. */
  chroma: number;
  brightness: number;
}

/** Returns the fraction (0..1) of the histograms of two lists of sRGB colours that does not overlap. */
export function measureHistogramDistance(a: Vector3[], b: Vector3[]): number {
  const [binsA, binsB] = [a, b].map(computeHistogram);
  return 1 - sumValues(binsA.map((fraction, bin) => Math.min(fraction, binsB[bin])));
}

/**
 * Returns the mean distance from an sRGB colour of one list to the nearest in the other. Unlike
 * `measureHistogramDistance`, it is 0 for the same colours in different proportions.
 */
export function measureNearestColorDistance(a: Vector3[], b: Vector3[]): number {
  const [pointsA, pointsB] = [a, b].map((colors) => colors.map(convertToColorPoint));
  return computeMean([
    ...pointsA.map((point) => findNearestDistance(point, pointsB)),
    ...pointsB.map((point) => findNearestDistance(point, pointsA)),
  ]);
}

function describeColor([red, green, blue]: Vector3): ColorDescriptor {
  const brightness = Math.max(red, green, blue);
  const saturation = (brightness - Math.min(red, green, blue)) / (brightness + BLACK_LEVEL);
  return {
    hueRadians: Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue),
    chroma: computeRamp(saturation, ...SATURATION_RANGE),
    brightness,
  };
}

/** The bins are the hues, then dark grey and light grey. They sum to 1. */
function computeHistogram(colors: Vector3[]): Float64Array {
  const bins = new Float64Array(HUE_BIN_COUNT + 2);
  for (const { hueRadians, chroma, brightness } of colors.map(describeColor)) {
    const lightWeight = computeRamp(brightness, ...BRIGHTNESS_RANGE);
    const hue = (hueRadians / (2 * Math.PI) + 1) * HUE_BIN_COUNT;
    bins[Math.floor(hue) % HUE_BIN_COUNT] += chroma * (1 - (hue % 1));
    bins[Math.floor(hue + 1) % HUE_BIN_COUNT] += chroma * (hue % 1);
    bins[HUE_BIN_COUNT] += (1 - chroma) * (1 - lightWeight);
    bins[HUE_BIN_COUNT + 1] += (1 - chroma) * lightWeight;
  }
  return bins.map((count) => count / colors.length);
}

/** Returns the colour's position in a cylinder whose axis holds the greys. */
function convertToColorPoint(color: Vector3): Vector3 {
  const { hueRadians, chroma, brightness } = describeColor(color);
  return [
    chroma * Math.cos(hueRadians),
    chroma * Math.sin(hueRadians),
    BRIGHTNESS_WEIGHT * brightness,
  ];
}

function findNearestDistance(point: Vector3, candidates: Vector3[]): number {
  let minSquaredDistance = Infinity;
  for (const candidate of candidates) {
    const difference = subtractVectors(point, candidate);
    minSquaredDistance = Math.min(minSquaredDistance, dotVectors(difference, difference));
  }
  return Math.sqrt(minSquaredDistance);
}
