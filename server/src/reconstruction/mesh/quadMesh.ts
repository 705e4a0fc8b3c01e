import {
  crossVectors,
  dotVectors,
  normalizeVector,
  readVector,
  subtractVectors,
  writeVector,
  type Vector3,
} from '../math/vector.js';
import type { TriangleMesh } from './triangleMesh.js';

/** An indexed, welded mesh. Faces are counter-clockwise seen from outside. */
export interface QuadMesh {
  /** x, y, z per vertex. */
  positions: Float32Array;
  /** Four vertex indices per face. */
  quads: Uint32Array;
}

/** The faces that share a vertex with face `f` are `faces[offsets[f]]` to `faces[offsets[f + 1] - 1]`. */
export interface FaceNeighbors {
  offsets: Uint32Array;
  faces: Uint32Array;
}

export function findFaceNeighbors({ positions, quads }: QuadMesh): FaceNeighbors {
  // A linked list per vertex of the corners (indices into `quads`) that use it.
  const firstCorners = new Int32Array(positions.length / 3).fill(-1);
  const nextCorners = new Int32Array(quads.length);
  for (let corner = 0; corner < quads.length; corner++) {
    nextCorners[corner] = firstCorners[quads[corner]];
    firstCorners[quads[corner]] = corner;
  }
  const offsets = new Uint32Array(quads.length / 4 + 1);
  const faces: number[] = [];
  for (let corner = 0; corner < quads.length; corner++) {
    const face = corner >> 2;
    for (let other = firstCorners[quads[corner]]; other >= 0; other = nextCorners[other]) {
      const neighbor = other >> 2;
      if (neighbor !== face && !faces.includes(neighbor, offsets[face])) faces.push(neighbor);
    }
    offsets[face + 1] = faces.length;
  }
  return { offsets, faces: new Uint32Array(faces) };
}

/** Returns x, y, z per face. */
export function computeFaceCenters({ positions, quads }: QuadMesh): Float32Array {
  const centers = new Float32Array((3 * quads.length) / 4);
  for (let corner = 0; corner < quads.length; corner++) {
    for (let axis = 0; axis < 3; axis++)
      centers[3 * (corner >> 2) + axis] += positions[3 * quads[corner] + axis] / 4;
  }
  return centers;
}

/** Returns a unit x, y, z per face. */
export function computeFaceNormals({ positions, quads }: QuadMesh): Float32Array {
  const normals = new Float32Array((3 * quads.length) / 4);
  const getDiagonal = (corner: number): Vector3 =>
    subtractVectors(readVector(positions, quads[corner + 2]), readVector(positions, quads[corner]));
  for (let face = 0; face < quads.length / 4; face++) {
    writeVector(
      normals,
      face,
      normalizeVector(crossVectors(getDiagonal(4 * face), getDiagonal(4 * face + 1)))
    );
  }
  return normals;
}

/** Splits each quad along the diagonal that makes its smaller triangle largest, so that none is folded over. */
export function triangulateQuads(mesh: QuadMesh): TriangleMesh {
  const { positions, quads } = mesh;
  const normals = computeFaceNormals(mesh);
  const getCornerArea = (face: number, corner: number): number => {
    const origin = readVector(positions, quads[4 * face + corner]);
    const next = readVector(positions, quads[4 * face + ((corner + 1) % 4)]);
    const previous = readVector(positions, quads[4 * face + ((corner + 3) % 4)]);
    const cross = crossVectors(subtractVectors(next, origin), subtractVectors(previous, origin));
    return dotVectors(cross, readVector(normals, face));
  };
  const indices = new Uint32Array((6 * quads.length) / 4);
  for (let face = 0; face < quads.length / 4; face++) {
    const [a, b, c, d] = quads.subarray(4 * face, 4 * face + 4);
    const areaWithDiagonalAc = Math.min(getCornerArea(face, 1), getCornerArea(face, 3));
    const areaWithDiagonalBd = Math.min(getCornerArea(face, 0), getCornerArea(face, 2));
    indices.set(
      areaWithDiagonalAc >= areaWithDiagonalBd ? [a, b, c, a, c, d] : [a, b, d, b, c, d],
      6 * face
    );
  }
  return { positions, indices };
}
