import {
  addVectors,
  dotVectors,
  getLength,
  readVector,
  scaleVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import { computeRamp } from '../computeRamp.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { smoothValues } from '../surfels/surfelGraph.js';
import { SurfelIndex } from '../surfels/SurfelIndex.js';
import { mirrorDirection, type MirrorPlane, mirrorPoint } from './mirrorPlane.js';
import { convertScoreToCost, MIN_SCORE } from './selectPhotos.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

// Distances are fractions of the model's longest side.
/** The shape counts as symmetric where its mirror image is this near to it. */
const SYMMETRY_TOLERANCE = 0.035;
/** A displaced mirror image that misses its counterpart by more has slid past the end of a face. */
const EXACT_MATCH_DISTANCE = 0.008;
const MAX_MATCH_DISTANCE = 0.025;
/** A mirror image is a guess, so at best it competes with a photo of this score. */
const MAX_MIRROR_SCORE = 0.36;
const MIRROR_SCORE_FACTOR = 0.8;
/** A surfel with a higher score keeps its photo even where that costs a seam. */
const MAX_REPLACEABLE_SCORE = 0.5;
/** Below `MIN_SCORE`, so that whatever is good enough on one side is mirrored to the other. */
const HIDDEN_SCORE = MIRROR_SCORE_FACTOR * MIN_SCORE;

interface Counterparts {
  /** Per surfel, the surfel at its mirror image, or `NO_SURFEL`. */
  surfels: Int32Array;
  displacements: Float32Array;
}

function findCounterparts(
  surface: Surface,
  plane: MirrorPlane,
  scores: Float32Array
): Counterparts {
  const { count, positions, normals } = surface;
  const index = new SurfelIndex(surface, SYMMETRY_TOLERANCE * surface.modelSize);
  const surfels = new Int32Array(count).fill(NO_SURFEL);
  const displacements = new Float32Array(3 * count);
  for (let surfel = 0; surfel < count; surfel++) {
    if (scores[surfel] > MAX_REPLACEABLE_SCORE) continue;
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
  return { surfels, displacements: smoothValues(surface.graph, displacements, 1) };
}

function scoreMirrorImages(
  { positions, modelSize }: Surface,
  map: SourceMap,
  plane: MirrorPlane,
  counterparts: Counterparts
): Float32Array {
  return map.scores.map((_, surfel) => {
    const counterpart = counterparts.surfels[surfel];
    if (counterpart === NO_SURFEL) return 0;
    const label = map.labels[counterpart];
    if (label === HIDDEN || map.sources[label].mirrorPlane) return 0;
    const displaced = addVectors(
      readVector(positions, surfel),
      readVector(counterparts.displacements, surfel)
    );
    const residual = subtractVectors(
      mirrorPoint(plane, displaced),
      readVector(positions, counterpart)
    );
    const match = computeRamp(
      getLength(residual) / modelSize,
      MAX_MATCH_DISTANCE,
      EXACT_MATCH_DISTANCE
    );
    const score = map.scores[counterpart];
    return match * Math.min(MIRROR_SCORE_FACTOR * score, MAX_MIRROR_SCORE * Math.sqrt(score));
  });
}

/** Paints hidden and barely visible regions with what the photos show at their mirror image. */
export function mirrorSources(surface: Surface, map: SourceMap, plane: MirrorPlane): SourceMap {
  const counterparts = findCounterparts(surface, plane, map.scores);
  const mirrorScores = scoreMirrorImages(surface, map, plane, counterparts);
  const ownScores = map.scores.map((score, surfel) =>
    map.labels[surfel] === HIDDEN ? HIDDEN_SCORE : score
  );
  const costs = [ownScores, mirrorScores].map((scores) => scores.map(convertScoreToCost));

  const mirrored = structuredClone(map);
  for (const source of map.sources) {
    if (!source.mirrorPlane) mirrored.sources.push({ ...source, mirrorPlane: plane });
  }
  selectLabels(surface.graph, costs, surface.seamCosts).forEach((isMirrored, surfel) => {
    if (!isMirrored || mirrorScores[surfel] === 0) return;
    const counterpart = counterparts.surfels[surfel];
    mirrored.labels[surfel] = map.sources.length + map.labels[counterpart];
    mirrored.scores[surfel] = map.scores[counterpart];
    writeVector(mirrored.colors, surfel, readVector(map.colors, counterpart));
    writeVector(mirrored.displacements, surfel, readVector(counterparts.displacements, surfel));
  });
  return mirrored;
}
