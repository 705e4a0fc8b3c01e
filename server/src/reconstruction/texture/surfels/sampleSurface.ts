import { computeRamp } from '../../math/scalar.js';
import {
  dotVectors,
  getLength,
  normalizeVector,
  readVector,
  subtractVectors,
  writeVector,
} from '../../math/vector.js';
import { computeBounds } from '../../mesh/triangleMesh.js';
import type { Fragments } from '../../rendering/rasterizeMesh.js';
import type { Atlas } from '../atlas/createAtlas.js';
import { createSurfels, type Surfels } from './createSurfels.js';
import { linkSurfels, mapLinks, smoothValues, type SurfelGraph } from './surfelGraph.js';

const FLAT_SEAM_COST = 1.7;
const CREASE_SEAM_COST = 0.5;
/** Neighbours whose normals have a lower cosine lie across a crease. */
const CREASE_COSINE = 0.85;
/** A photo that shows a face also paints the small bumps on it. */
const NORMAL_SMOOTHING_PASS_COUNT = 1;
/** Lengths of the mean normal of a surfel and its neighbours. */
const CURVED_NORMAL_LENGTH = 0.97;
const FLAT_NORMAL_LENGTH = 0.995;

export interface Surface extends Surfels {
  graph: SurfelGraph;
  /** Per link, how conspicuous a change of photo or colour is there. */
  seamCosts: Float32Array;
  /** Per surfel, from 0 on a crease, a bump or a tight curve to 1 on a plane. */
  flatness: Float32Array;
  /** Longest side of the bounding box, in metres. */
  modelSize: number;
}

export function sampleSurface(atlas: Atlas, texels: Fragments): Surface {
  const surfels = createSurfels(atlas, texels);
  const graph = linkSurfels(atlas, surfels);
  const seamCosts = mapLinks(graph, (surfel, neighbor) => {
    const cosine = dotVectors(
      readVector(surfels.normals, surfel),
      readVector(surfels.normals, neighbor)
    );
    return (
      CREASE_SEAM_COST + (FLAT_SEAM_COST - CREASE_SEAM_COST) * computeRamp(cosine, CREASE_COSINE, 1)
    );
  });
  const normals = smoothValues(graph, surfels.normals, NORMAL_SMOOTHING_PASS_COUNT);
  const flatness = new Float32Array(surfels.count);
  for (let surfel = 0; surfel < surfels.count; surfel++) {
    const meanNormal = readVector(normals, surfel);
    flatness[surfel] = computeRamp(getLength(meanNormal), CURVED_NORMAL_LENGTH, FLAT_NORMAL_LENGTH);
    writeVector(normals, surfel, normalizeVector(meanNormal));
  }
  const { min, max } = computeBounds(atlas.positions);
  return {
    ...surfels,
    normals,
    graph,
    seamCosts,
    flatness,
    modelSize: Math.max(...subtractVectors(max, min)),
  };
}
