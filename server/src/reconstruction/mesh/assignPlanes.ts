import { findMinimum } from '../math/statistics.js';
import { dotVectors, readVector } from '../math/vector.js';
import { getPlaneDistance, type Plane, type SurfaceFaces } from './findPlanes.js';

const ASSIGNMENT_ITERATION_COUNT = 6;
/** A face at this distance from a plane, or with this 1 - cosine to it, costs as much as a curved face. */
const DISTANCE_SCALE_VOXELS = 1.3;
const NORMAL_SCALE = 0.5;
/** Cost of each neighbour with another plane. It straightens the borders between regions. */
const BORDER_COST = 0.2;
/** Keeps the far ends of a slightly tilted wall on its plane. */
const MAX_MEMBER_COST = 0.4;

/**
 * Reassigns the faces on the borders of the flat regions by iterated conditional modes. Planes spread
 * over rounded edges until they meet, and absorb small dents and bumps.
 */
export function assignPlanes(
  initialPlanes: (Plane | null)[],
  surface: SurfaceFaces
): (Plane | null)[] {
  const { offsets, faces } = surface.neighbors;
  const planes = [...initialPlanes];
  const isSettled = new Uint8Array(planes.length);
  for (let iteration = 0; iteration < ASSIGNMENT_ITERATION_COUNT; iteration++) {
    for (let face = 0; face < planes.length; face++) {
      if (isSettled[face]) continue;
      isSettled[face] = 1;
      const plane = choosePlane(face, initialPlanes[face], planes, surface);
      if (plane === planes[face]) continue;
      planes[face] = plane;
      for (let index = offsets[face]; index < offsets[face + 1]; index++)
        isSettled[faces[index]] = 0;
    }
  }
  return planes;
}

function choosePlane(
  face: number,
  initialPlane: Plane | null,
  planes: (Plane | null)[],
  surface: SurfaceFaces
): Plane | null {
  const { offsets, faces } = surface.neighbors;
  const candidates = [planes[face]];
  for (let index = offsets[face]; index < offsets[face + 1]; index++) {
    if (!candidates.includes(planes[faces[index]])) candidates.push(planes[faces[index]]);
  }
  if (candidates.length === 1) return candidates[0];
  return findMinimum(candidates, (plane) => {
    let cost = plane ? computeFitCost(face, plane, surface) : 1;
    if (plane && plane === initialPlane) cost = Math.min(cost, MAX_MEMBER_COST);
    for (let index = offsets[face]; index < offsets[face + 1]; index++) {
      if (planes[faces[index]] !== plane) cost += BORDER_COST;
    }
    return cost;
  });
}

function computeFitCost(face: number, plane: Plane, { centers, normals }: SurfaceFaces): number {
  const distance = getPlaneDistance(plane, readVector(centers, face)) / DISTANCE_SCALE_VOXELS;
  const tilt = (1 - dotVectors(plane.normal, readVector(normals, face))) / NORMAL_SCALE;
  return distance * distance + tilt * tilt;
}
