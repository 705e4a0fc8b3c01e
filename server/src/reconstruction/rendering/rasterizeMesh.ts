import { type Projection, projectPoint } from '../math/projection.js';
import { transformMesh, type TriangleMesh } from '../mesh/triangleMesh.js';

export const NO_TRIANGLE = -1;

/** The nearest surface at each pixel centre. */
export interface Fragments {
  /** Side of the square image, in pixels. */
  size: number;
  /** Triangle index per pixel, or `NO_TRIANGLE`. */
  triangles: Int32Array;
  /** 1 / depth per pixel; 0 where there is no triangle. */
  inverseDepths: Float32Array;
  /** Perspective-correct barycentric weights of the triangle's second and third vertex. */
  weights: Float32Array;
}

/** Returns the mesh in u, v and depth. */
export function projectMesh(mesh: TriangleMesh, projection: Projection): TriangleMesh {
  return transformMesh(mesh, (point) => projectPoint(projection, point));
}

export function rasterizeProjection(
  mesh: TriangleMesh,
  projection: Projection,
  size: number
): Fragments {
  return rasterizeMesh(projectMesh(mesh, projection), size);
}

/** Rasterises both faces of a mesh whose positions are pixel x, pixel y and a positive depth. */
export function rasterizeMesh(mesh: TriangleMesh, size: number): Fragments {
  const fragments = {
    size,
    triangles: new Int32Array(size * size).fill(NO_TRIANGLE),
    inverseDepths: new Float32Array(size * size),
    weights: new Float32Array(2 * size * size),
  };
  for (let triangle = 0; triangle < mesh.indices.length / 3; triangle++) {
    rasterizeTriangle(mesh, triangle, fragments);
  }
  return fragments;
}

/**
 * Returns the x at which an edge crosses the scan line `y`. Both triangles of an edge pass its ends in
 * the same order, so they compute the same x and leave no gap.
 */
function intersectEdge(positions: Float32Array, top: number, bottom: number, y: number): number {
  const fraction = (y - positions[top + 1]) / (positions[bottom + 1] - positions[top + 1]);
  return positions[top] + fraction * (positions[bottom] - positions[top]);
}

function rasterizeTriangle(
  { positions, indices }: TriangleMesh,
  triangle: number,
  fragments: Fragments
): void {
  const { size, triangles, inverseDepths, weights } = fragments;
  const a = 3 * indices[3 * triangle];
  const b = 3 * indices[3 * triangle + 1];
  const c = 3 * indices[3 * triangle + 2];
  const abX = positions[b] - positions[a];
  const abY = positions[b + 1] - positions[a + 1];
  const acX = positions[c] - positions[a];
  const acY = positions[c + 1] - positions[a + 1];
  const top = abY >= 0 && acY >= 0 ? a : abY <= acY ? b : c;
  const bottom = abY < 0 && acY < 0 ? a : abY > acY ? b : c;
  const middle = a + b + c - top - bottom;
  const startRow = Math.max(Math.round(positions[top + 1]), 0);
  const endRow = Math.min(Math.round(positions[bottom + 1]), size);
  if (startRow >= endRow) return;
  const determinant = abX * acY - abY * acX;
  if (determinant === 0 || Math.min(positions[a + 2], positions[b + 2], positions[c + 2]) <= 0)
    return;

  const inverseDeterminant = 1 / determinant;
  const inverseDepthA = 1 / positions[a + 2];
  const inverseDepthB = 1 / positions[b + 2];
  const inverseDepthC = 1 / positions[c + 2];
  const aX = positions[a];
  const aY = positions[a + 1];
  for (let row = startRow; row < endRow; row++) {
    const y = row + 0.5;
    const isAboveMiddle = y <= positions[middle + 1];
    const firstX = intersectEdge(positions, top, bottom, y);
    const secondX = intersectEdge(
      positions,
      isAboveMiddle ? top : middle,
      isAboveMiddle ? middle : bottom,
      y
    );
    const startColumn = Math.max(Math.round(Math.min(firstX, secondX)), 0);
    const endColumn = Math.min(Math.round(Math.max(firstX, secondX)), size);
    const offsetY = y - aY;
    for (let column = startColumn; column < endColumn; column++) {
      const offsetX = column + 0.5 - aX;
      const weightB = (offsetX * acY - offsetY * acX) * inverseDeterminant;
      const weightC = (abX * offsetY - abY * offsetX) * inverseDeterminant;
      const inverseDepth =
        (1 - weightB - weightC) * inverseDepthA + weightB * inverseDepthB + weightC * inverseDepthC;
      const pixel = row * size + column;
      if (inverseDepth <= inverseDepths[pixel]) continue;
      triangles[pixel] = triangle;
      inverseDepths[pixel] = inverseDepth;
      const depth = 1 / inverseDepth;
      weights[2 * pixel] = weightB * inverseDepthB * depth;
      weights[2 * pixel + 1] = weightC * inverseDepthC * depth;
    }
  }
}

/**
 * Interpolates a vertex attribute of `output.length` components at a covered pixel.
 * It writes to `output` because it runs millions of times per model.
 */
export function interpolateAttribute(
  fragments: Fragments,
  pixel: number,
  indices: Uint32Array,
  attribute: Float32Array,
  output: Float32Array
): void {
  const componentCount = output.length;
  const corner = 3 * fragments.triangles[pixel];
  const a = componentCount * indices[corner];
  const b = componentCount * indices[corner + 1];
  const c = componentCount * indices[corner + 2];
  const weightB = fragments.weights[2 * pixel];
  const weightC = fragments.weights[2 * pixel + 1];
  const weightA = 1 - weightB - weightC;
  for (let component = 0; component < componentCount; component++) {
    output[component] =
      weightA * attribute[a + component] +
      weightB * attribute[b + component] +
      weightC * attribute[c + component];
  }
}
