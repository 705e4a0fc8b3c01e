import { MeshoptSimplifier } from 'meshoptimizer/simplifier';

import { readVector, writeVector } from '../math/vector.js';
import type { TriangleMesh } from './triangleMesh.js';

/** Relative to the mesh's size. It is high enough that the triangle budget always decides. */
const MAX_RELATIVE_ERROR = 1;

/** Collapses edges until at most `maxTriangleCount` triangles remain, and drops unused vertices. */
export async function simplifyMesh(
  mesh: TriangleMesh,
  maxTriangleCount: number
): Promise<TriangleMesh> {
  await MeshoptSimplifier.ready;
  const indexCount = Math.min(3 * maxTriangleCount, mesh.indices.length);
  const [indices] = MeshoptSimplifier.simplify(
    mesh.indices,
    mesh.positions,
    3,
    indexCount,
    MAX_RELATIVE_ERROR
  );
  const [remap, vertexCount] = MeshoptSimplifier.compactMesh(indices);
  const positions = new Float32Array(3 * vertexCount);
  remap.forEach((target, source) => {
    if (target < vertexCount) writeVector(positions, target, readVector(mesh.positions, source));
  });
  return { positions, indices };
}
