import { convertToRadians } from '../math/scalar.js';
import { computeCovariance } from '../math/statistics.js';
import {
  addVectors,
  dotVectors,
  normalizeVector,
  readVector,
  type Vector3,
} from '../math/vector.js';
import type { FaceNeighbors } from './quadMesh.js';

/** A face joins a region if it meets one of these limits. Distances from the plane are in voxels. */
const MEMBER_LIMITS = [
  { minCosine: Math.cos(convertToRadians(18)), maxDistance: 1 },
  { minCosine: Math.cos(convertToRadians(7)), maxDistance: 2.2 },
];
/** A region within this angle of a lattice axis is turned onto it. */
const MIN_AXIS_COSINE = Math.cos(convertToRadians(9));
/** Brick slopes are steeper than this, so a region with less tilt is a warped wall and stays smooth. */
const MAX_SLOPE_COSINE = Math.cos(convertToRadians(22));
/** Limits of a flat region along the lattice, and of any other. `maxBend` is for `measureBend`. */
const AXIS_LIMITS = { minFaceCount: 12, maxBend: convertToRadians(7.5) };
const SLOPE_LIMITS = { minFaceCount: 200, maxBend: convertToRadians(4.5) };

/** The points p with `normal . p = offset`. */
export interface Plane {
  normal: Vector3;
  offset: number;
}

export interface SurfaceFaces {
  centers: Float32Array;
  normals: Float32Array;
  neighbors: FaceNeighbors;
}

interface Region {
  faces: number[];
  plane: Plane;
}

/** Returns for each face the plane of the flat region that it belongs to, or null on curved surface. */
export function findPlanes(surface: SurfaceFaces): (Plane | null)[] {
  const faceCount = surface.centers.length / 3;
  const planes = new Array<Plane | null>(faceCount).fill(null);
  // The faces of a rejected region may join another region, but do not seed one.
  const isVisited = new Uint8Array(faceCount);
  const isTaken = new Uint8Array(faceCount);
  for (const seed of sortByFlatness(surface)) {
    if (isVisited[seed]) continue;
    const region = growRegion(surface, seed, isTaken);
    const plane = isFlat(region, surface) ? region.plane : null;
    for (const face of region.faces) {
      isVisited[face] = 1;
      isTaken[face] = plane ? 1 : 0;
      planes[face] = plane;
    }
  }
  return planes;
}

function sortByFlatness({ normals, neighbors: { offsets, faces } }: SurfaceFaces): number[] {
  const minCosines = new Float32Array(normals.length / 3).fill(1);
  for (let face = 0; face < minCosines.length; face++) {
    const normal = readVector(normals, face);
    for (let index = offsets[face]; index < offsets[face + 1]; index++) {
      minCosines[face] = Math.min(
        minCosines[face],
        dotVectors(normal, readVector(normals, faces[index]))
      );
    }
  }
  return [...minCosines.keys()].sort((a, b) => minCosines[b] - minCosines[a]);
}

function growRegion(
  { centers, normals, neighbors }: SurfaceFaces,
  seed: number,
  isTaken: Uint8Array
): Region {
  const faces = [seed];
  isTaken[seed] = 1;
  let normalSum = readVector(normals, seed);
  let centerSum = readVector(centers, seed);
  const fitPlane = (): Plane => {
    const normal = snapToAxis(normalizeVector(normalSum));
    return { normal, offset: dotVectors(normal, centerSum) / faces.length };
  };
  let plane = fitPlane();
  for (const face of faces) {
    for (let index = neighbors.offsets[face]; index < neighbors.offsets[face + 1]; index++) {
      const neighbor = neighbors.faces[index];
      if (isTaken[neighbor]) continue;
      const normal = readVector(normals, neighbor);
      const center = readVector(centers, neighbor);
      if (!isNearPlane(plane, center, normal)) continue;
      faces.push(neighbor);
      isTaken[neighbor] = 1;
      normalSum = addVectors(normalSum, normal);
      centerSum = addVectors(centerSum, center);
    }
    plane = fitPlane();
  }
  return { faces, plane };
}

export function getPlaneDistance({ normal, offset }: Plane, point: Vector3): number {
  return Math.abs(dotVectors(normal, point) - offset);
}

function isNearPlane(plane: Plane, center: Vector3, normal: Vector3): boolean {
  const cosine = dotVectors(normal, plane.normal);
  const distance = getPlaneDistance(plane, center);
  return MEMBER_LIMITS.some(
    ({ minCosine, maxDistance }) => cosine > minCosine && distance < maxDistance
  );
}

/** Returns the cosine to the nearest lattice axis. */
function getAxisCosine(normal: Vector3): number {
  return Math.max(Math.abs(normal[0]), Math.abs(normal[1]), Math.abs(normal[2]));
}

function snapToAxis(normal: Vector3): Vector3 {
  return getAxisCosine(normal) > MIN_AXIS_COSINE
    ? [Math.round(normal[0]), Math.round(normal[1]), Math.round(normal[2])]
    : normal;
}

function isFlat({ faces, plane }: Region, surface: SurfaceFaces): boolean {
  const cosine = getAxisCosine(plane.normal);
  const isAlongLattice = cosine > MIN_AXIS_COSINE;
  if (!isAlongLattice && cosine > MAX_SLOPE_COSINE) return false;
  const { minFaceCount, maxBend } = isAlongLattice ? AXIS_LIMITS : SLOPE_LIMITS;
  return faces.length >= minFaceCount && measureBend(faces, surface) < maxBend;
}

/**
 * Returns the standard deviation, in radians, of the part of the normals that varies linearly with
 * position. It is high on a strip of a wheel and low on a wavy wall.
 */
function measureBend(faces: number[], { centers, normals }: SurfaceFaces): number {
  const bends = [0, 1, 2].map((axis) => {
    const coordinates = faces.map((face) => centers[3 * face + axis]);
    const components = faces.map((face) => normals[3 * face + axis]);
    return (
      computeCovariance(coordinates, components) /
      Math.sqrt(computeCovariance(coordinates, coordinates) || 1)
    );
  });
  return Math.hypot(...bends);
}
