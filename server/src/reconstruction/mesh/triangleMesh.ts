import { readVector, writeVector, type Vector3 } from '../math/vector.js';

/** An indexed, welded mesh. Triangles are counter-clockwise seen from outside. */
export interface TriangleMesh {
  /** x, y, z per vertex. */
  positions: Float32Array;
  /** Three vertex indices per triangle. */
  indices: Uint32Array;
}

export interface Bounds {
  min: Vector3;
  max: Vector3;
}

export function computeBounds(positions: Float32Array): Bounds {
  const min = [Infinity, Infinity, Infinity];
  const max = [-Infinity, -Infinity, -Infinity];
  for (let index = 0; index < positions.length; index++) {
    min[index % 3] = Math.min(min[index % 3], positions[index]);
    max[index % 3] = Math.max(max[index % 3], positions[index]);
  }
  return { min: readVector(min, 0), max: readVector(max, 0) };
}

export function transformMesh(
  mesh: TriangleMesh,
  transformPoint: (point: Vector3) => Vector3
): TriangleMesh {
  const positions = new Float32Array(mesh.positions.length);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    writeVector(positions, vertex, transformPoint(readVector(mesh.positions, vertex)));
  }
  return { positions, indices: mesh.indices };
}
