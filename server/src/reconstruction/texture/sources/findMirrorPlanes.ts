import { findMinimum } from '../../math/statistics.js';
import type { Surfels } from '../surfels/createSurfels.js';
import type { MirrorPlane } from './mirrorPlane.js';

const COLUMN_RESOLUTION = 48;
const MIN_AXIS_COSINE = 0.6;
const MIN_SYMMETRIC_FRACTION = 0.3;

function listMidpoints(
  { count, positions, normals }: Surfels,
  axis: 0 | 2,
  modelSize: number
): number[] {
  const columns = new Map<number, { min: number; max: number }>();
  const quantize = (value: number): number => Math.round((value / modelSize) * COLUMN_RESOLUTION);
  for (let surfel = 0; surfel < count; surfel++) {
    const facing = normals[3 * surfel + axis];
    if (Math.abs(facing) < MIN_AXIS_COSINE) continue;
    const key =
      quantize(positions[3 * surfel + 1]) * 4 * COLUMN_RESOLUTION +
      quantize(positions[3 * surfel + 2 - axis]);
    const column = columns.get(key) ?? { min: Infinity, max: -Infinity };
    if (facing > 0) column.max = Math.max(column.max, positions[3 * surfel + axis]);
    else column.min = Math.min(column.min, positions[3 * surfel + axis]);
    columns.set(key, column);
  }
  return [...columns.values()]
    .filter(({ min, max }) => min < max)
    .map(({ min, max }) => (min + max) / 2);
}

export function findMirrorPlanes(surfels: Surfels, modelSize: number): MirrorPlane[] {
  return ([0, 2] as const).flatMap((axis) => {
    const midpoints = listMidpoints(surfels, axis, modelSize);
    const radius = 0.02 * modelSize;
    const countVotes = (offset: number): number =>
      midpoints.reduce(
        (sum, midpoint) => sum + Math.max(0, 1 - ((midpoint - offset) / radius) ** 2),
        0
      );
    const offset = findMinimum(midpoints, (candidate) => -countVotes(candidate));
    return countVotes(offset) > MIN_SYMMETRIC_FRACTION * midpoints.length ? [{ axis, offset }] : [];
  });
}
