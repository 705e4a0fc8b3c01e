import {
  dotVectors,
  getLength,
  readVector,
  scaleVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import { computeMedianVector } from '../computeMedianVector.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import { groupSurfels } from '../surfels/groupSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import type { SurfelGraph } from '../surfels/surfelGraph.js';
import { SurfelIndex } from '../surfels/SurfelIndex.js';
import type { Symmetry } from './findSymmetries.js';
import { mirrorDirection, type MirrorPlane, mirrorPoint } from './mirrorPlane.js';

// Distances are fractions of the model's longest side.
/** The shape counts as symmetric where its mirror image is this near to it. */
const SYMMETRY_TOLERANCE = 0.035;
/** Without global symmetry, most of a chart must match its mirror image this closely. */
const CLOSE_MATCH_DISTANCE = 0.02;
const CLOSE_MATCH_COSINE = 0.93;
const MIN_CLOSE_MATCH_FRACTION = 0.55;
/** A narrow ledge has no counterpart of its own, and is mirrored with the wall around it. */
const PROPAGATION_PASS_COUNT = 2;

export interface Counterparts {
  /** Per surfel, the surfel at its mirror image, or `NO_SURFEL`. */
  surfels: Int32Array;
  /** Per surfel, the x, y, z offset that puts its mirror image on the surface. */
  displacements: Float32Array;
}

function isCloseMatch(
  { normals, modelSize }: Surface,
  plane: MirrorPlane,
  { surfels, displacements }: Counterparts,
  surfel: number
): boolean {
  if (surfels[surfel] === NO_SURFEL) return false;
  const mirroredNormal = mirrorDirection(plane, readVector(normals, surfel));
  return (
    dotVectors(mirroredNormal, readVector(normals, surfels[surfel])) > CLOSE_MATCH_COSINE &&
    getLength(readVector(displacements, surfel)) < CLOSE_MATCH_DISTANCE * modelSize
  );
}

function findNearestMirrorImages(
  surface: Surface,
  plane: MirrorPlane,
  candidates: number[]
): Counterparts {
  const { count, positions, normals } = surface;
  const index = new SurfelIndex(surface, SYMMETRY_TOLERANCE * surface.modelSize);
  const surfels = new Int32Array(count).fill(NO_SURFEL);
  const displacements = new Float32Array(3 * count);
  for (const surfel of candidates) {
    const point = mirrorPoint(plane, readVector(positions, surfel));
    const counterpart = index.findNearest(
      point,
      mirrorDirection(plane, readVector(normals, surfel))
    );
    if (counterpart === NO_SURFEL) continue;
    const normal = readVector(normals, counterpart);
    const distance = dotVectors(subtractVectors(readVector(positions, counterpart), point), normal);
    surfels[surfel] = counterpart;
    writeVector(displacements, surfel, mirrorDirection(plane, scaleVector(normal, distance)));
  }
  return { surfels, displacements };
}

/** Gives each unpaired candidate the counterpart of a paired neighbour, in place. */
function propagateCounterparts(
  { offsets, neighbors }: SurfelGraph,
  { surfels, displacements }: Counterparts,
  candidates: number[]
): void {
  const previous = surfels.slice();
  for (const surfel of candidates) {
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      const neighbor = neighbors[link];
      if (surfels[surfel] !== NO_SURFEL || previous[neighbor] === NO_SURFEL) continue;
      surfels[surfel] = previous[neighbor];
      writeVector(displacements, surfel, readVector(displacements, neighbor));
    }
  }
}

/** Pairs each of the `candidates` with a surfel on the opposite side, where the shape is symmetric. */
export function findCounterparts(
  surface: Surface,
  { plane, isGlobal }: Symmetry,
  candidates: number[]
): Counterparts {
  const counterparts = findNearestMirrorImages(surface, plane, candidates);
  const { surfels, displacements } = counterparts;
  for (const chartSurfels of groupSurfels(candidates, (surfel) => surface.charts[surfel])) {
    const matches = chartSurfels.filter((surfel) =>
      isCloseMatch(surface, plane, counterparts, surfel)
    );
    if (!isGlobal && matches.length < MIN_CLOSE_MATCH_FRACTION * chartSurfels.length) {
      for (const surfel of chartSurfels) surfels[surfel] = NO_SURFEL;
    }
    const paired = chartSurfels.filter((surfel) => surfels[surfel] !== NO_SURFEL);
    if (paired.length === 0) continue;
    // One displacement per chart keeps straight lines straight.
    const median = computeMedianVector(paired.map((surfel) => readVector(displacements, surfel)));
    for (const surfel of paired) writeVector(displacements, surfel, median);
  }
  for (let pass = 0; pass < PROPAGATION_PASS_COUNT; pass++)
    propagateCounterparts(surface.graph, counterparts, candidates);
  return counterparts;
}
