import { findMinimum } from '../math/statistics.js';
import {
  dotVectors,
  normalizeVector,
  readVector,
  subtractVectors,
  type Vector3,
} from '../math/vector.js';
import type { TriangleMesh } from '../mesh/triangleMesh.js';
import { measureTriangles } from '../texture/atlas/meshTopology.js';
import { frameMesh, type Viewpoint } from './frameMesh.js';
import { NO_TRIANGLE, rasterizeMesh } from './rasterizeMesh.js';

/** Each is 35 degrees off a lattice axis, so that two sides of the build show. */
const CANDIDATE_AZIMUTHS_DEGREES = [-35, 35, -55, 55];
const ELEVATION_DEGREES = 24;
const PREVIEW_SIZE = 96;

/** Per triangle, the cosine of the angle at which the most frontal camera faces it. */
function computeCoverage(mesh: TriangleMesh, cameraPositions: Vector3[]): Float32Array {
  const { normals, areas } = measureTriangles(mesh);
  return areas.map((_, triangle) => {
    const point = readVector(mesh.positions, mesh.indices[3 * triangle]);
    let coverage = 0;
    for (const cameraPosition of cameraPositions) {
      const direction = normalizeVector(subtractVectors(cameraPosition, point));
      coverage = Math.max(coverage, dotVectors(direction, readVector(normals, triangle)));
    }
    return coverage;
  });
}

/** Returns the three-quarter view of the front whose surfaces the photos cover best. */
export function selectViewpoint(mesh: TriangleMesh, cameraPositions: Vector3[]): Viewpoint {
  const coverage = computeCoverage(mesh, cameraPositions);
  const candidates = CANDIDATE_AZIMUTHS_DEGREES.map((azimuthDegrees) => ({
    azimuthDegrees,
    elevationDegrees: ELEVATION_DEGREES,
  }));
  return findMinimum(candidates, (viewpoint) => {
    const { projectedMesh } = frameMesh(mesh, viewpoint, PREVIEW_SIZE);
    const { triangles } = rasterizeMesh(projectedMesh, PREVIEW_SIZE);
    const visible = triangles.filter((triangle) => triangle !== NO_TRIANGLE);
    return -visible.reduce((sum, triangle) => sum + coverage[triangle], 0) / visible.length;
  });
}
