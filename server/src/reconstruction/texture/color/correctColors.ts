import { readVector, type Vector3, writeVector } from '../../math/vector.js';
import type { Observation } from '../sources/observeSurfels.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import type { SurfelGraph } from '../surfels/surfelGraph.js';
import { balanceLight } from './balanceLight.js';
import { equalizePhotos } from './equalizePhotos.js';
import { levelSeams } from './levelSeams.js';

/** Red, green and blue per surfel; 0 for a hidden one. */
export interface ColorCorrection {
  gains: Float32Array;
  /** The source map's colours times `gains`. */
  colors: Float32Array;
}

function listVisibleColors(labels: Uint8Array, colors: Float32Array): Vector3[] {
  const visibleColors: Vector3[] = [];
  labels.forEach((label, surfel) => {
    if (label !== HIDDEN) visibleColors.push(readVector(colors, surfel));
  });
  return visibleColors;
}

/** Corrects the light between photos, then along seams, then of the whole build. */
export function correctColors(
  graph: SurfelGraph,
  map: SourceMap,
  observations: Observation[]
): ColorCorrection {
  const applyGains = (gains: Float32Array): Float32Array =>
    map.colors.map((value, index) => value * gains[index]);

  const photoGains = equalizePhotos(observations);
  const equalizingGains = new Float32Array(map.colors.length);
  map.labels.forEach((label, surfel) => {
    if (label !== HIDDEN)
      writeVector(equalizingGains, surfel, photoGains[map.sources[label].photoIndex]);
  });
  const seamGains = levelSeams(graph, map.labels, applyGains(equalizingGains));
  const levelingGains = equalizingGains.map((gain, index) => gain * seamGains[index]);
  const buildGain = balanceLight(listVisibleColors(map.labels, applyGains(levelingGains)));
  const gains = levelingGains.map((gain, index) => gain * buildGain[index % 3]);
  return { gains, colors: applyGains(gains) };
}
