import { dotVectors, readVector } from '../math/vector.js';
import type { Plane, SurfaceFaces } from './findPlanes.js';
import { computeFaceCenters, type QuadMesh } from './quadMesh.js';

const FIT_ITERATION_COUNT = 6;
/** Weights of a face's pulls on its vertices, relative to the tangent plane of a curved face. */
const PLANE_WEIGHT = 30;
/** Towards the face's centre, which keeps the vertices evenly spaced. */
const CENTER_WEIGHT = 0.04;
/** Towards the face's original centre, which keeps thin parts from shrinking. */
const ORIGIN_WEIGHT = 0.02;
/** A symmetric matrix (xx, xy, xz, yy, yz, zz) and a right side (x, y, z). */
const QUADRIC_SIZE = 9;

/**
 * Moves each vertex to the least-squares intersection of its faces' planes. A face without an entry
 * in `planes` has the plane through its centre with its normal in `surface`.
 */
export function fitVertices(
  mesh: QuadMesh,
  surface: SurfaceFaces,
  planes: (Plane | null)[]
): QuadMesh {
  const { quads } = mesh;
  let positions = mesh.positions;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const centers = computeFaceCenters({ positions, quads });
    positions = minimizeQuadrics(accumulateQuadrics(mesh, centers, surface, planes));
  }
  return { positions, quads };
}

function accumulateQuadrics(
  { positions, quads }: QuadMesh,
  centers: Float32Array,
  surface: SurfaceFaces,
  planes: (Plane | null)[]
): Float64Array {
  const quadrics = new Float64Array((QUADRIC_SIZE * positions.length) / 3);
  const faceQuadric = new Float64Array(QUADRIC_SIZE);
  const pointWeight = CENTER_WEIGHT + ORIGIN_WEIGHT;
  for (let face = 0; face < planes.length; face++) {
    const plane = planes[face];
    const normal = plane ? plane.normal : readVector(surface.normals, face);
    const offset = plane ? plane.offset : dotVectors(normal, readVector(centers, face));
    const weight = plane ? PLANE_WEIGHT : 1;
    let index = 0;
    for (let row = 0; row < 3; row++) {
      for (let column = row; column < 3; column++) {
        faceQuadric[index++] =
          weight * normal[row] * normal[column] + (row === column ? pointWeight : 0);
      }
      faceQuadric[6 + row] =
        weight * offset * normal[row] +
        CENTER_WEIGHT * centers[3 * face + row] +
        ORIGIN_WEIGHT * surface.centers[3 * face + row];
    }
    for (let corner = 4 * face; corner < 4 * face + 4; corner++) {
      const start = QUADRIC_SIZE * quads[corner];
      for (let term = 0; term < QUADRIC_SIZE; term++) quadrics[start + term] += faceQuadric[term];
    }
  }
  return quadrics;
}

/** Solves each vertex's 3 x 3 system by Gaussian elimination. */
function minimizeQuadrics(quadrics: Float64Array): Float32Array {
  const positions = new Float32Array((3 * quadrics.length) / QUADRIC_SIZE);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const start = QUADRIC_SIZE * vertex;
    const xx = quadrics[start];
    const yFactor = quadrics[start + 1] / xx;
    const zFactor = quadrics[start + 2] / xx;
    const yy = quadrics[start + 3] - yFactor * quadrics[start + 1];
    const yz = quadrics[start + 4] - yFactor * quadrics[start + 2];
    const zz = quadrics[start + 5] - zFactor * quadrics[start + 2];
    const rightY = quadrics[start + 7] - yFactor * quadrics[start + 6];
    const rightZ = quadrics[start + 8] - zFactor * quadrics[start + 6];
    const z = (rightZ * yy - rightY * yz) / (zz * yy - yz * yz);
    const y = (rightY - yz * z) / yy;
    positions[3 * vertex] = quadrics[start + 6] / xx - yFactor * y - zFactor * z;
    positions[3 * vertex + 1] = y;
    positions[3 * vertex + 2] = z;
  }
  return positions;
}
