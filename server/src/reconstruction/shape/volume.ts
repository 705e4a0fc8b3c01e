import type { Vector3 } from '../math/vector.js';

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

/** Converts voxel coordinates, which are integers at a voxel's centre, to the grid's -1..1. */
export function convertVoxelToGrid(point: Vector3, side: number): Vector3 {
  return [
    (2 * point[0] + 1) / side - 1,
    (2 * point[1] + 1) / side - 1,
    (2 * point[2] + 1) / side - 1,
  ];
}
