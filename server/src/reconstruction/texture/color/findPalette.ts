import { findMinimum } from '../../math/statistics.js';
import type { Vector3 } from '../../math/vector.js';
import { computeMedianVector } from '../computeMedianVector.js';

export const NO_PALETTE_ENTRY = 255;

const MAX_COLOR_COUNT = 8;
const SAMPLE_COUNT = 500;
/** In the units of `describeColor`. */
const CLUSTER_RADIUS = 0.2;
const MAX_MATCH_DISTANCE = 1.8 * CLUSTER_RADIUS;
/** Rarer colours are highlights, stickers or mixtures at an edge. */
const MIN_CLUSTER_FRACTION = 0.02;
/** Added to the brightness, so that noise and gloss do not split black into several colours. */
const CHROMA_OFFSET = 40;
const BRIGHTNESS_OFFSET = 90;
const BRIGHTNESS_WEIGHT = 0.65;

/** Maps sRGB to a space in which the lit and shaded faces of one brick colour are close. */
function describeColor(color: Vector3): Vector3 {
  const brightness = Math.max(color[0], color[1], color[2]);
  return [
    (color[0] - color[1]) / (brightness + CHROMA_OFFSET),
    (color[1] - color[2]) / (brightness + CHROMA_OFFSET),
    BRIGHTNESS_WEIGHT * Math.log(brightness + BRIGHTNESS_OFFSET),
  ];
}

function measureSquaredDistance(a: Vector3, b: Vector3): number {
  return (
    (a[0] - b[0]) * (a[0] - b[0]) + (a[1] - b[1]) * (a[1] - b[1]) + (a[2] - b[2]) * (a[2] - b[2])
  );
}

/** Returns the main brick colours among sRGB `colors`, most frequent first. */
export function findPalette(colors: Vector3[]): Vector3[] {
  const stride = Math.ceil(colors.length / SAMPLE_COUNT);
  const samples = colors.filter((_, index) => index % stride === 0);
  const descriptors = samples.map(describeColor);
  let clusters = descriptors.map((center) =>
    samples.filter(
      (_, index) =>
        measureSquaredDistance(descriptors[index], center) < CLUSTER_RADIUS * CLUSTER_RADIUS
    )
  );
  const palette: Vector3[] = [];
  while (palette.length < MAX_COLOR_COUNT && clusters.length > 0) {
    const largest = new Set(findMinimum(clusters, (cluster) => -cluster.length));
    palette.push(computeMedianVector([...largest]));
    clusters = clusters
      .map((cluster) => cluster.filter((color) => !largest.has(color)))
      .filter((cluster) => cluster.length > MIN_CLUSTER_FRACTION * samples.length);
  }
  return palette;
}

/** Returns a function from an sRGB colour to its index in `palette`, or `NO_PALETTE_ENTRY`. */
export function createColorClassifier(palette: Vector3[]): (color: Vector3) => number {
  const descriptors = palette.map(describeColor);
  const entries = [...palette.keys()];
  return (color) => {
    const descriptor = describeColor(color);
    const nearest = findMinimum(entries, (entry) =>
      measureSquaredDistance(descriptors[entry], descriptor)
    );
    const distance = Math.sqrt(measureSquaredDistance(descriptors[nearest], descriptor));
    return distance < MAX_MATCH_DISTANCE ? nearest : NO_PALETTE_ENTRY;
  };
}
