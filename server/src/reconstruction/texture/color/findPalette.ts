import { computeQuantiles, findMinimum } from '../../math/statistics.js';
import { getLength, subtractVectors, type Vector3 } from '../../math/vector.js';

const MAX_COLOR_COUNT = 10;
const SAMPLE_COUNT = 600;
const CLUSTER_RADIUS = 0.2;
/** Rarer colours are highlights, stickers or mixtures at an edge. */
const MIN_CLUSTER_FRACTION = 0.015;
const DARK_OFFSET = 40;
const BRIGHTNESS_WEIGHT = 0.55;

/** Maps sRGB to a space in which the lit and shaded faces of one brick colour are close. */
function describeColor([red, green, blue]: Vector3): Vector3 {
  const brightness = Math.max(red, green, blue) + DARK_OFFSET;
  return [
    (red - green) / brightness,
    (green - blue) / brightness,
    BRIGHTNESS_WEIGHT * Math.log(brightness),
  ];
}

export function measureColorDistance(first: Vector3, second: Vector3): number {
  return getLength(subtractVectors(describeColor(first), describeColor(second)));
}

function computeMedianColor(colors: Vector3[]): Vector3 {
  const [red, green, blue] = [0, 1, 2].flatMap((channel) =>
    computeQuantiles(
      colors.map((color) => color[channel]),
      [0.5]
    )
  );
  return [red, green, blue];
}

/** Returns the main brick colours among sRGB `colors`, most frequent first. */
export function findPalette(colors: Vector3[]): Vector3[] {
  const stride = Math.ceil(colors.length / SAMPLE_COUNT);
  const samples = colors.filter((_, index) => index % stride === 0);
  let clusters = samples.map((center) =>
    samples.filter((color) => measureColorDistance(color, center) < CLUSTER_RADIUS)
  );
  const palette: Vector3[] = [];
  while (palette.length < MAX_COLOR_COUNT && clusters.length > 0) {
    const largest = new Set(findMinimum(clusters, (cluster) => -cluster.length));
    palette.push(computeMedianColor([...largest]));
    clusters = clusters
      .map((cluster) => cluster.filter((color) => !largest.has(color)))
      .filter((cluster) => cluster.length > MIN_CLUSTER_FRACTION * samples.length);
  }
  return palette;
}
