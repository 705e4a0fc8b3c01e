import { convertToRadians } from '../../math/scalar.js';
import {
  dotVectors,
  getLength,
  normalizeVector,
  readVector,
  writeVector,
} from '../../math/vector.js';
import { getNextCorner, getTriangle, type MeshTopology } from './meshTopology.js';

const MIN_SMOOTH_COSINE = Math.cos(convertToRadians(50));

export interface CreaseNormals {
  /** Per corner, its smoothing group: the corners of one vertex that no crease separates. */
  groups: Int32Array;
  /** Unit x, y, z, indexed by group. */
  normals: Float32Array;
}

function groupCorners({ indices, normals, oppositeEdges }: MeshTopology): Int32Array {
  const parents = new Int32Array(indices.length).map((_, corner) => corner);
  const findRoot = (corner: number): number =>
    parents[corner] === corner ? corner : findRoot(parents[corner]);
  oppositeEdges.forEach((opposite, edge) => {
    if (opposite < edge) return;
    const cosine = dotVectors(
      readVector(normals, getTriangle(edge)),
      readVector(normals, getTriangle(opposite))
    );
    if (cosine < MIN_SMOOTH_COSINE) return;
    parents[findRoot(edge)] = findRoot(getNextCorner(opposite));
    parents[findRoot(opposite)] = findRoot(getNextCorner(edge));
  });
  return parents.map(findRoot);
}

/** Normals are weighted by area, so that a large wall stays flat beside a small bevel. */
export function computeCreaseNormals(mesh: MeshTopology): CreaseNormals {
  const groups = groupCorners(mesh);
  const normals = new Float32Array(3 * groups.length);
  groups.forEach((group, corner) => {
    const triangle = getTriangle(corner);
    for (let axis = 0; axis < 3; axis++) {
      normals[3 * group + axis] += mesh.normals[3 * triangle + axis] * mesh.areas[triangle];
    }
  });
  groups.forEach((group, corner) => {
    if (group !== corner) return;
    const sum = readVector(normals, group);
    // glTF requires a unit normal on a degenerate triangle too.
    writeVector(normals, group, getLength(sum) > 0 ? normalizeVector(sum) : [0, 1, 0]);
  });
  return { groups, normals };
}
