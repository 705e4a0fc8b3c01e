import { computeRamp } from '../../math/scalar.js';
import {
  addVectors,
  getLength,
  readVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import { measureLightStep } from '../color/measureLightStep.js';
import { copyReflection } from '../color/reflection.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { smoothValues, type SurfelGraph } from '../surfels/surfelGraph.js';
import { type Counterparts, findCounterparts } from './findCounterparts.js';
import type { Symmetry } from './findSymmetries.js';
import { type MirrorPlane, mirrorPoint } from './mirrorPlane.js';
import { convertScoresToCosts, MIN_SCORE } from './selectPhotos.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

// Distances are fractions of the model's longest side.
/** A displaced mirror image that misses its counterpart by more has slid past the end of a face. */
const EXACT_MATCH_DISTANCE = 0.015;
const MAX_MATCH_DISTANCE = 0.035;
/** A mirror image is a guess, so at best it competes with a photo of this score. */
const MAX_MIRROR_SCORE = 0.4;
const MIRROR_SCORE_FACTOR = 0.8;
/** A surfel with a higher score keeps its photo even where that costs a seam. */
const MAX_REPLACEABLE_SCORE = 0.55;
/** Below `MIN_SCORE`, so that whatever is good enough on one side is mirrored to the other. */
const HIDDEN_SCORE = MIRROR_SCORE_FACTOR * MIN_SCORE;
/** A photo of this score or more is evidence of a surfel's true colour. */
const MIN_EVIDENCE_SCORE = 0.17;
/** Evidence counts where most of an area agrees, so that a ledge or a displaced edge does not. */
const EVIDENCE_SMOOTHING_PASS_COUNT = 8;
const MIN_CONTRADICTED_FRACTION = 0.5;
/** Applies where that evidence differs: a symmetric shape need not have symmetric colours. */
const CONTRADICTION_FACTOR = 0.15;

/** Returns the fraction of the area around each surfel that a photo shows unlike its mirror image. */
function measureContradiction(
  graph: SurfelGraph,
  { scores, colors }: SourceMap,
  counterparts: Counterparts
): Float32Array {
  const isContradicted = new Float32Array(scores.length);
  counterparts.surfels.forEach((counterpart, surfel) => {
    if (counterpart === NO_SURFEL || scores[surfel] < MIN_EVIDENCE_SCORE) return;
    const step = measureLightStep(readVector(colors, surfel), readVector(colors, counterpart));
    isContradicted[surfel] = Number(step === null);
  });
  return smoothValues(graph, isContradicted, EVIDENCE_SMOOTHING_PASS_COUNT);
}

function scoreMirrorImages(
  { graph, positions, modelSize }: Surface,
  map: SourceMap,
  plane: MirrorPlane,
  counterparts: Counterparts
): Float32Array {
  const contradictions = measureContradiction(graph, map, counterparts);
  return contradictions.map((contradiction, surfel) => {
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
    const colorFactor = contradiction > MIN_CONTRADICTED_FRACTION ? CONTRADICTION_FACTOR : 1;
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
  const costs = [ownScores, mirrorScores].map((scores) => convertScoresToCosts(scores));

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
    copyReflection(map.reflections, counterpart, mirrored.reflections, surfel);
    writeVector(mirrored.displacements, surfel, readVector(counterparts.displacements, surfel));
  });
  return mirrored;
}
