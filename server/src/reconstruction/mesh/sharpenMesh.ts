import { assignPlanes } from './assignPlanes.js';
import { filterNormals } from './filterNormals.js';
import { findPlanes } from './findPlanes.js';
import { fitVertices } from './fitVertices.js';
import {
  computeFaceCenters,
  computeFaceNormals,
  findFaceNeighbors,
  type QuadMesh,
} from './quadMesh.js';

const NORMAL_ITERATION_COUNT = 8;
/** Adjacent normals on a cylinder with a radius of r voxels are 1 / r apart, so wheels are smoothed. */
const CREASE_NORMAL_DISTANCE = 0.25;
/** One first pass smooths up to this distance, which removes the ripple of the voxel grid. */
const RIPPLE_NORMAL_DISTANCE = 1;

/** Flattens the walls of a mesh in voxel units and sharpens their edges. Curved parts stay round. */
export function sharpenMesh(mesh: QuadMesh): QuadMesh {
  const neighbors = findFaceNeighbors(mesh);
  const smoothNormals = filterNormals(
    computeFaceNormals(mesh),
    neighbors,
    1,
    RIPPLE_NORMAL_DISTANCE
  );
  const normals = filterNormals(
    smoothNormals,
    neighbors,
    NORMAL_ITERATION_COUNT,
    CREASE_NORMAL_DISTANCE
  );
  const surface = { centers: computeFaceCenters(mesh), normals, neighbors };
  return fitVertices(mesh, surface, assignPlanes(findPlanes(surface), surface));
}
