import { computeRamp } from '../../math/scalar.js';
import {
  addVectors,
  getLength,
  readVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import { measureLightStep } from '../color/measureLightStep.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { smoothValues } from '../surfels/surfelGraph.js';
import { type Counterparts, findCounterparts } from './findCounterparts.js';
import type { Symmetry } from './findSymmetries.js';
import { type MirrorPlane, mirrorPoint } from './mirrorPlane.js';
import { convertScoreToCost, MIN_SCORE } from './selectPhotos.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

// Distances are fractions of the model's longest side.
/** A displaced mirror image that misses its counterpart by more has slid past the end of a face. */
const EXACT_MATCH_DISTANCE = 0.015;
const MAX_MATCH_DISTANCE = 0.035;
/** A mirror image is a guess, so at best it competes with a photo of this score. */
const MAX_MIRROR_SCORE = 0.29;
const MIRROR_SCORE_FACTOR = 0.8;
/** A surfel with a higher score keeps its photo even where that costs a seam. */
const MAX_REPLACEABLE_SCORE = 0.45;
/** Below `MIN_SCORE`, so that whatever is good enough on one side is mirrored to the other. */
const HIDDEN_SCORE = MIRROR_SCORE_FACTOR * MIN_SCORE;
/** A photo of this score or more is evidence of a surfel's true colour. */
const MIN_EVIDENCE_SCORE = 0.17;
/** Scores are smoothed, so that a narrow ledge is no evidence. */
const EVIDENCE_SMOOTHING_PASS_COUNT = 4;
/** Applies where that evidence differs: a symmetric shape need not have symmetric colours. */
const CONTRADICTION_FACTOR = 0.15;

function scoreMirrorImages(
  { graph, positions, modelSize }: Surface,
  map: SourceMap,
  plane: MirrorPlane,
  counterparts: Counterparts
): Float32Array {
  const smoothScores = smoothValues(graph, map.scores, EVIDENCE_SMOOTHING_PASS_COUNT);
  return map.scores.map((ownScore, surfel) => {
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
    const isContradicted =
      Math.min(ownScore, smoothScores[surfel]) >= MIN_EVIDENCE_SCORE &&
      !measureLightStep(readVector(map.colors, surfel), readVector(map.colors, counterpart));
    const colorFactor = isContradicted ? CONTRADICTION_FACTOR : 1;
    return (
      match *
      colorFactor *
      Math.min(MIRROR_SCORE_FACTOR * score, MAX_MIRROR_SCORE * Math.sqrt(score))
    );
  });
}

/** Paints hidden and barely visible regions with what the photos show at their mirror image. */
export function mirrorSources(surface: Surface, map: SourceMap, symmetry: Symmetry): SourceMap {
  const { plane } = symmetry;
  const candidates = [...map.scores.keys()].filter(
    (surfel) => map.scores[surfel] < MAX_REPLACEABLE_SCORE
  );
  const counterparts = findCounterparts(surface, symmetry, candidates);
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
