import {
  getLength,
  subtractVectors,
  type Vector3,
} from '../../../src/reconstruction/math/vector.js';
import {
  getVoxelCoordinates,
  sampleVolume,
  type Volume,
} from '../../../src/reconstruction/shape/volume.js';

/** Signed distance in voxels, positive inside. */
export type Solid = (point: Vector3) => number;

/** The union of `solids`, with one logit per voxel of distance. */
export function createVolume(solids: Solid[], side = 48): Volume {
  const logits = new Float32Array(side ** 3).map((_, voxel) =>
    Math.max(...solids.map((solid) => solid(getVoxelCoordinates(voxel, side))))
  );
  return { side, logits };
}

export function createSphere(center: Vector3, radius: number): Solid {
  return (point) => radius - getLength(subtractVectors(point, center));
}

export function createRoundedBox(center: Vector3, halfSize: Vector3, edgeRadius = 0): Solid {
  return (point) => {
    const excess = point.map(
      (value, axis) => Math.abs(value - center[axis]) - halfSize[axis] + edgeRadius
    );
    return (
      edgeRadius -
      Math.hypot(...excess.map((value) => Math.max(value, 0))) -
      Math.min(Math.max(...excess), 0)
    );
  };
}

export function isSolid(volume: Volume, [x, y, z]: Vector3) {
  return sampleVolume(volume, x, y, z) > 0;
}
