import { findMinimum } from '../../math/statistics.js';
import type { Surface } from '../surfels/sampleSurface.js';
import type { MirrorPlane } from './mirrorPlane.js';

/** Rays along the model's longest side. */
const RAY_RESOLUTION = 40;
const MIN_AXIS_COSINE = 0.6;
/** A midpoint supports the planes within this fraction of the model's longest side. */
const VOTE_RADIUS = 0.025;
const MIN_SUPPORT = 0.25;
/** Most builds have one mirror plane, so the better axis needs less evidence than the other. */
const MIN_BEST_GLOBAL_SUPPORT = 0.4;
const MIN_SECOND_GLOBAL_SUPPORT = 0.7;

export interface Symmetry {
  plane: MirrorPlane;
  /** Whether the whole shape is symmetric, rather than only some of its faces. */
  isGlobal: boolean;
}

/** For a grid of rays along `axis`, returns the midpoints between entering and leaving the model. */
function listMidpoints({ count, positions, normals, modelSize }: Surface, axis: 0 | 2): number[] {
  const rays = new Map<number, { min: number; max: number }>();
  const scale = RAY_RESOLUTION / modelSize;
  for (let surfel = 0; surfel < count; surfel++) {
    const cosine = normals[3 * surfel + axis];
    if (Math.abs(cosine) < MIN_AXIS_COSINE) continue;
    const row = Math.round(positions[3 * surfel + 1] * scale);
    const column = Math.round(positions[3 * surfel + 2 - axis] * scale);
    const key = row * 2 * RAY_RESOLUTION + column;
    const ray = rays.get(key) ?? { min: Infinity, max: -Infinity };
    if (cosine > 0) ray.max = Math.max(ray.max, positions[3 * surfel + axis]);
    else ray.min = Math.min(ray.min, positions[3 * surfel + axis]);
    rays.set(key, ray);
  }
  return [...rays.values()]
    .filter(({ min, max }) => min < max)
    .map(({ min, max }) => (min + max) / 2);
}

/** Returns the weighted fraction of `midpoints` that lie within `radius` of `offset`. */
function measureSupport(midpoints: number[], offset: number, radius: number): number {
  let support = 0;
  for (const midpoint of midpoints) {
    const distance = (midpoint - offset) / radius;
    support += Math.max(1 - distance * distance, 0) / midpoints.length;
  }
  return support;
}

/**
 * Returns the lattice planes about which much of the shape is symmetric, best first. Voting finds the
 * plane of a house that stands off-centre on its baseplate, which the bounding box would miss.
 */
export function findSymmetries(surface: Surface): Symmetry[] {
  const radius = VOTE_RADIUS * surface.modelSize;
  return ([0, 2] as const)
    .map((axis) => {
      const midpoints = listMidpoints(surface, axis);
      const offset = findMinimum(
        midpoints,
        (candidate) => -measureSupport(midpoints, candidate, radius)
      );
      return { axis, offset, support: measureSupport(midpoints, offset, radius) };
    })
    .sort((a, b) => b.support - a.support)
    .filter(({ support }) => support > MIN_SUPPORT)
    .map(({ axis, offset, support }, rank) => ({
      plane: { axis, offset },
      isGlobal: support > (rank === 0 ? MIN_BEST_GLOBAL_SUPPORT : MIN_SECOND_GLOBAL_SUPPORT),
    }));
}
