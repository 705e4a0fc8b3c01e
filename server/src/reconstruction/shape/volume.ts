import { projectPoint, type Projection } from '../math/projection.js';
import { writeVector, type Vector3 } from '../math/vector.js';

/** Occupancy logits of a cubic grid, positive inside the build. */
export interface Volume {
  /** Voxels along each axis. */
  side: number;
  /** Voxel (x, y, z) is at index `(x * side + y) * side + z`. */
  logits: Float32Array;
}

export function getVoxelCoordinates(index: number, side: number): Vector3 {
  return [Math.floor(index / (side * side)), Math.floor(index / side) % side, index % side];
}

/** Returns the up to 6 voxels that share a face with `voxel`. */
export function listAdjacentVoxels(voxel: number, side: number): number[] {
  const voxels: number[] = [];
  for (const stride of [1, side, side * side]) {
    const coordinate = Math.floor(voxel / stride) % side;
    if (coordinate > 0) voxels.push(voxel - stride);
    if (coordinate < side - 1) voxels.push(voxel + stride);
  }
  return voxels;
}

/** Converts voxel coordinates, which are integers at a voxel's centre, to the grid's -1..1. */
export function convertVoxelToGrid(point: Vector3, side: number): Vector3 {
  return [
    (2 * point[0] + 1) / side - 1,
    (2 * point[1] + 1) / side - 1,
    (2 * point[2] + 1) / side - 1,
  ];
}

export function convertGridToVoxel(point: Vector3, side: number): Vector3 {
  return [
    ((point[0] + 1) * side - 1) / 2,
    ((point[1] + 1) * side - 1) / 2,
    ((point[2] + 1) * side - 1) / 2,
  ];
}

/** Trilinear sample at voxel coordinates, each at least 0 and below `side - 1`. */
export function sampleVolume({ side, logits }: Volume, x: number, y: number, z: number): number {
  const index = (Math.floor(x) * side + Math.floor(y)) * side + Math.floor(z);
  const fractionY = y - Math.floor(y);
  const fractionZ = z - Math.floor(z);
  const near = sampleSlice(logits, index, side, fractionY, fractionZ);
  const far = sampleSlice(logits, index + side * side, side, fractionY, fractionZ);
  return near + (far - near) * (x - Math.floor(x));
}

function sampleSlice(
  logits: Float32Array,
  index: number,
  side: number,
  fractionY: number,
  fractionZ: number
): number {
  const lower = logits[index] + (logits[index + 1] - logits[index]) * fractionZ;
  const upper =
    logits[index + side] + (logits[index + side + 1] - logits[index + side]) * fractionZ;
  return lower + (upper - lower) * fractionY;
}

/** Returns the indices of the voxels whose logit is between `min` and `max`. */
export function listVoxels({ logits }: Volume, min: number, max = Infinity): number[] {
  const voxels: number[] = [];
  for (let voxel = 0; voxel < logits.length; voxel++) {
    if (logits[voxel] > min && logits[voxel] < max) voxels.push(voxel);
  }
  return voxels;
}

/** Returns u, v and camera depth for each of `voxels`. `projection` takes grid coordinates. */
export function projectVoxels(
  voxels: number[],
  side: number,
  projection: Projection
): Float32Array {
  const projected = new Float32Array(3 * voxels.length);
  const centers = Float64Array.from(
    { length: side },
    (_, x) => convertVoxelToGrid([x, 0, 0], side)[0]
  );
  // Reused, because a vector for each of several 100,000 voxels takes most of the time.
  const point: [number, number, number] = [NaN, NaN, NaN];
  for (let index = 0; index < voxels.length; index++) {
    const row = (voxels[index] / side) | 0;
    point[0] = centers[(row / side) | 0];
    point[1] = centers[row % side];
    point[2] = centers[voxels[index] - row * side];
    writeVector(projected, index, projectPoint(projection, point));
  }
  return projected;
}

/** Returns 1 for each voxel in `state` and 0 for the others. */
export function selectVoxels({ logits }: Volume, state: 'solid' | 'empty'): Uint8Array {
  const solidValue = state === 'solid' ? 1 : 0;
  const cells = new Uint8Array(logits.length);
  for (let voxel = 0; voxel < logits.length; voxel++)
    cells[voxel] = logits[voxel] > 0 ? solidValue : 1 - solidValue;
  return cells;
}
