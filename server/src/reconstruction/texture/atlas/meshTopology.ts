import {
  crossVectors,
  getLength,
  normalizeVector,
  readVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import type { TriangleMesh } from '../../mesh/triangleMesh.js';

export const NO_EDGE = -1;

export interface TriangleMeasures {
  /** Unit x, y, z per triangle; zero for a degenerate triangle. */
  normals: Float32Array;
  areas: Float32Array;
}

/** A corner is an index into `indices`. It also names the half-edge from it to the next corner. */
export interface MeshTopology extends TriangleMesh, TriangleMeasures {
  /** Per half-edge, the half-edge of the adjacent triangle, or `NO_EDGE`. */
  oppositeEdges: Int32Array;
}

export function getTriangle(corner: number): number {
  return Math.floor(corner / 3);
}

export function getNextCorner(corner: number): number {
  return corner % 3 === 2 ? corner - 2 : corner + 1;
}

export function measureTriangles({ positions, indices }: TriangleMesh): TriangleMeasures {
  const normals = new Float32Array(indices.length);
  const areas = new Float32Array(indices.length / 3);
  for (let triangle = 0; triangle < areas.length; triangle++) {
    const origin = readVector(positions, indices[3 * triangle]);
    const cross = crossVectors(
      subtractVectors(readVector(positions, indices[3 * triangle + 1]), origin),
      subtractVectors(readVector(positions, indices[3 * triangle + 2]), origin)
    );
    writeVector(normals, triangle, normalizeVector(cross));
    areas[triangle] = getLength(cross) / 2;
  }
  return { normals, areas };
}

/** On a non-manifold edge, half-edges are paired in index order. */
function findOppositeEdges({ positions, indices }: TriangleMesh): Int32Array {
  const oppositeEdges = new Int32Array(indices.length).fill(NO_EDGE);
  // A linked list per vertex of the half-edges that leave it.
  const firstEdges = new Int32Array(positions.length / 3).fill(NO_EDGE);
  const nextEdges = new Int32Array(indices.length);
  for (let edge = 0; edge < indices.length; edge++) {
    const end = indices[getNextCorner(edge)];
    for (let other = firstEdges[end]; other !== NO_EDGE; other = nextEdges[other]) {
      if (indices[getNextCorner(other)] === indices[edge] && oppositeEdges[other] === NO_EDGE) {
        oppositeEdges[other] = edge;
        oppositeEdges[edge] = other;
        break;
      }
    }
    nextEdges[edge] = firstEdges[indices[edge]];
    firstEdges[indices[edge]] = edge;
  }
  return oppositeEdges;
}

export function createTopology(mesh: TriangleMesh): MeshTopology {
  return { ...mesh, ...measureTriangles(mesh), oppositeEdges: findOppositeEdges(mesh) };
}
