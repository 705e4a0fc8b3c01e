import type { FaceNeighbors } from './quadMesh.js';

/** Weight of a face's own normal, where an equal neighbour has 1. */
const OWN_NORMAL_WEIGHT = 0.2;

/**
 * Edge-preserving (Perona-Malik) diffusion of unit face normals. Adjacent normals less than
 * `creaseDistance` apart are smoothed, and those further apart become a crease.
 */
export function filterNormals(
  normals: Float32Array,
  neighbors: FaceNeighbors,
  iterationCount: number,
  creaseDistance: number
): Float32Array {
  let filtered = normals;
  for (let iteration = 0; iteration < iterationCount; iteration++)
    filtered = diffuseNormals(filtered, neighbors, creaseDistance);
  return filtered;
}

function diffuseNormals(
  normals: Float32Array,
  { offsets, faces }: FaceNeighbors,
  creaseDistance: number
): Float32Array {
  const output = new Float32Array(normals.length);
  const precision = 1 / creaseDistance ** 2;
  for (let face = 0; face < normals.length / 3; face++) {
    const x = normals[3 * face];
    const y = normals[3 * face + 1];
    const z = normals[3 * face + 2];
    let sumX = x * OWN_NORMAL_WEIGHT;
    let sumY = y * OWN_NORMAL_WEIGHT;
    let sumZ = z * OWN_NORMAL_WEIGHT;
    for (let index = offsets[face]; index < offsets[face + 1]; index++) {
      const other = 3 * faces[index];
      const squaredDistance =
        2 - 2 * (x * normals[other] + y * normals[other + 1] + z * normals[other + 2]);
      const falloff = 1 + squaredDistance * precision;
      const weight = 1 / (falloff * falloff);
      sumX += weight * normals[other];
      sumY += weight * normals[other + 1];
      sumZ += weight * normals[other + 2];
    }
    const length = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ) || 1;
    output[3 * face] = sumX / length;
    output[3 * face + 1] = sumY / length;
    output[3 * face + 2] = sumZ / length;
  }
  return output;
}
