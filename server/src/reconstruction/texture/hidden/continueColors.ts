import { sumValues } from '../../math/statistics.js';
import { NO_PALETTE_ENTRY } from '../color/findPalette.js';
import { HIDDEN } from '../sources/sourceMap.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { smoothValues } from '../surfels/surfelGraph.js';
import { getCourse } from './brickPattern.js';
import { findHiddenRegions, NO_REGION } from './findHiddenRegions.js';

/** Carries votes into the hidden areas, from further than the thin rim beside them. */
const VOTE_SMOOTHING_PASS_COUNT = 3;
/** Votes per surfel, in the unit of the seam costs. */
const VISIBLE_VOTE_WEIGHT = 8;
/** For a surfel that a photo shows too obliquely to paint it. */
const GRAZING_VOTE_WEIGHT = 2;
/** The votes that each hidden surfel takes from the walls in its course, and from the whole build. */
const COURSE_VOTE_WEIGHT = 0.3;
const BUILD_VOTE_WEIGHT = 0.15;
/** In surfels. A course with less visible wall than this has fewer votes. */
const MIN_WALL_AREA = 30;
/** The `sweepCount` of `selectLabels`. The regions are few, and a colour must spread over many charts. */
const SWEEP_COUNT = 20;

/** Returns per brick course and palette entry the votes for a hidden surfel in that course. */
function countCourseVotes(
  { count, positions, normals, modelSize }: Surface,
  labels: Uint8Array,
  knownEntries: Uint8Array,
  entryCount: number
): Float32Array[] {
  const wallAreas = Array.from(
    { length: getCourse(modelSize) + 2 },
    () => new Float32Array(entryCount)
  );
  const buildAreas = new Float32Array(entryCount);
  for (let surfel = 0; surfel < count; surfel++) {
    const entry = knownEntries[surfel];
    if (entry === NO_PALETTE_ENTRY || labels[surfel] === HIDDEN) continue;
    wallAreas[getCourse(positions[3 * surfel + 1])][entry] += 1 - Math.abs(normals[3 * surfel + 1]);
    buildAreas[entry]++;
  }
  const buildWeight = BUILD_VOTE_WEIGHT / Math.max(sumValues(buildAreas), 1);
  return wallAreas.map((areas) => {
    const wallWeight = COURSE_VOTE_WEIGHT / Math.max(sumValues(areas), MIN_WALL_AREA);
    return areas.map((area, entry) => wallWeight * area + buildWeight * buildAreas[entry]);
  });
}

/**
 * Returns `knownEntries` with a palette entry for every hidden surfel. Each region takes the entry
 * that is most frequent around it and in its brick course.
 */
export function continueColors(
  surface: Surface,
  labels: Uint8Array,
  knownEntries: Uint8Array,
  entryCount: number
): Uint8Array {
  const ownVotes = new Float32Array(surface.count * entryCount);
  knownEntries.forEach((entry, surfel) => {
    if (entry === NO_PALETTE_ENTRY) return;
    const weight = labels[surfel] === HIDDEN ? GRAZING_VOTE_WEIGHT : VISIBLE_VOTE_WEIGHT;
    ownVotes[surfel * entryCount + entry] = weight;
  });
  const votes = smoothValues(surface.graph, ownVotes, VOTE_SMOOTHING_PASS_COUNT);
  const courseVotes = countCourseVotes(surface, labels, knownEntries, entryCount);

  const { count, surfelRegions, graph, seamCosts } = findHiddenRegions(surface, labels);
  const costs = Array.from({ length: entryCount }, () => new Float32Array(count));
  surfelRegions.forEach((region, surfel) => {
    if (region === NO_REGION) return;
    const priorVotes = courseVotes[getCourse(surface.positions[3 * surfel + 1])];
    for (let entry = 0; entry < entryCount; entry++) {
      costs[entry][region] -= votes[surfel * entryCount + entry] + priorVotes[entry];
    }
  });
  const regionEntries = selectLabels(graph, costs, seamCosts, SWEEP_COUNT);
  return knownEntries.map((entry, surfel) =>
    labels[surfel] === HIDDEN ? regionEntries[surfelRegions[surfel]] : entry
  );
}
