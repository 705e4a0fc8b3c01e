import { clampValue } from '../math/scalar.js';
import { addScaledVector, readVector, type Vector3 } from '../math/vector.js';
import { getVoxelCoordinates, type Volume } from '../shape/volume.js';
import type { QuadMesh } from './quadMesh.js';

/** Logits saturate away from the surface, so larger magnitudes say nothing about its position. */
const MAX_LOGIT = 4;

/**
 * Returns the closed surface at logit 0 by surface nets, in voxel coordinates. Each cell of 8 voxels
 * that the surface crosses has one vertex, and each crossed edge between 2 voxels one quad.
 */
export function extractSurface(volume: Volume): QuadMesh {
  const padded = padVolume(volume);
  const { side, logits } = padded;
  const strides = [side * side, side, 1];
  const cellVertices = new Int32Array(logits.length).fill(-1);
  const positions: number[] = [];
  const quads: number[] = [];
  const getCellVertex = (cell: number): number => {
    if (cellVertices[cell] < 0) {
      cellVertices[cell] = positions.length / 3;
      const position = averageCrossings(padded, cell);
      positions.push(position[0] - 1, position[1] - 1, position[2] - 1);
    }
    return cellVertices[cell];
  };
  for (let voxel = 0; voxel < logits.length - strides[0]; voxel++) {
    const isSolid = logits[voxel] > 0;
    for (let axis = 0; axis < 3; axis++) {
      if (isSolid === logits[voxel + strides[axis]] > 0) continue;
      const firstStride = strides[(axis + (isSolid ? 1 : 2)) % 3];
      const secondStride = strides[(axis + (isSolid ? 2 : 1)) % 3];
      const a = getCellVertex(voxel);
      const b = getCellVertex(voxel - firstStride);
      const c = getCellVertex(voxel - firstStride - secondStride);
      const d = getCellVertex(voxel - secondStride);
      quads.push(a, b, c, d);
    }
  }
  return { positions: new Float32Array(positions), quads: new Uint32Array(quads) };
}

/** Adds a layer of empty voxels on every side, which closes the surface at the grid's border. */
function padVolume({ side, logits }: Volume): Volume {
  const paddedSide = side + 2;
  const paddedLogits = new Float32Array(paddedSide ** 3).fill(-MAX_LOGIT);
  for (let x = 0; x < side; x++) {
    for (let y = 0; y < side; y++) {
      const start = (x * side + y) * side;
      paddedLogits.set(
        logits.subarray(start, start + side),
        ((x + 1) * paddedSide + y + 1) * paddedSide + 1
      );
    }
  }
  return { side: paddedSide, logits: paddedLogits };
}

/** Returns the mean of the zero crossings on the 12 edges of the cell whose lowest voxel is `cell`. */
function averageCrossings(volume: Volume, cell: number): Vector3 {
  const sum = [0, 0, 0];
  let crossingCount = 0;
  for (let corner = 0; corner < 8; corner++) {
    const start = getCornerLogit(volume, cell, corner);
    for (let axis = 0; axis < 3; axis++) {
      const end = getCornerLogit(volume, cell, corner | (1 << axis));
      if (start > 0 === end > 0) continue;
      for (let bit = 0; bit < 3; bit++) sum[bit] += (corner >> bit) & 1;
      sum[axis] += start / (start - end);
      crossingCount++;
    }
  }
  return addScaledVector(
    getVoxelCoordinates(cell, volume.side),
    readVector(sum, 0),
    1 / crossingCount
  );
}

/** Bits 0, 1 and 2 of `corner` are its offsets from `cell` in x, y and z. */
function getCornerLogit({ side, logits }: Volume, cell: number, corner: number): number {
  const voxel = cell + ((corner & 1) * side + ((corner >> 1) & 1)) * side + (corner >> 2);
  return clampValue(logits[voxel], -MAX_LOGIT, MAX_LOGIT);
}
