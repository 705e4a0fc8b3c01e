import { findMinimum } from '../../math/statistics.js';
import { addVectors, readVector } from '../../math/vector.js';
import { HIDDEN } from '../sources/sourceMap.js';
import type { Surfels } from '../surfels/createSurfels.js';
import { groupSurfels } from '../surfels/groupSurfels.js';
import { findMainAxis, locateBrick } from './brickPattern.js';

/** In a chart with more photo than this, plain areas must follow the photo's own colour borders. */
const MIN_HIDDEN_FRACTION = 0.6;
/** A curved or small chart is more likely a wheel or a slope than a wall. */
const MIN_WALL_COSINE = 0.88;
const MIN_WALL_SURFEL_COUNT = 260;

/** Returns the groups of a chart's hidden surfels that must each have one colour. */
function listUniformAreas(
  { positions, normals }: Pick<Surfels, 'positions' | 'normals'>,
  chartSurfels: number[],
  labels: Uint8Array
): number[][] {
  const hiddenSurfels = chartSurfels.filter((surfel) => labels[surfel] === HIDDEN);
  if (hiddenSurfels.length < MIN_HIDDEN_FRACTION * chartSurfels.length) return [];
  const normal = chartSurfels.map((surfel) => readVector(normals, surfel)).reduce(addVectors);
  const axis = findMainAxis(normal);
  if (axis === 1 && normal[1] < 0) return [hiddenSurfels];
  const cosine = Math.abs(normal[axis]) / chartSurfels.length;
  if (axis === 1 || cosine < MIN_WALL_COSINE || hiddenSurfels.length < MIN_WALL_SURFEL_COUNT)
    return [];
  return groupSurfels(hiddenSurfels, (surfel) => {
    const { course, brick } = locateBrick(readVector(positions, surfel), axis);
    return `${course},${brick}`;
  });
}

/** Gives each brick of a mostly hidden wall, and each whole underside, its most frequent entry. */
export function snapToBricks(
  surfels: Pick<Surfels, 'positions' | 'normals' | 'charts'>,
  labels: Uint8Array,
  entries: Uint8Array
): Uint8Array {
  const snapped = entries.slice();
  for (const chartSurfels of groupSurfels(labels.keys(), (surfel) => surfels.charts[surfel])) {
    for (const area of listUniformAreas(surfels, chartSurfels, labels)) {
      const [representative] = findMinimum(
        groupSurfels(area, (surfel) => entries[surfel]),
        (group) => -group.length
      );
      for (const surfel of area) snapped[surfel] = entries[representative];
    }
  }
  return snapped;
}
