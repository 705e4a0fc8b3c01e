import { computeRamp } from '../../math/scalar.js';
import { computeQuantiles, sumValues } from '../../math/statistics.js';
import { readVector, scaleVector, type Vector3, writeVector } from '../../math/vector.js';
import { createColorClassifier, findPalette, NO_PALETTE_ENTRY } from '../color/findPalette.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import { extendValues } from '../surfels/extendValues.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { mapLinks, smoothValues, type SurfelGraph } from '../surfels/surfelGraph.js';
import { continueColors } from './continueColors.js';
import { snapToBricks } from './snapToBricks.js';

const SHADE_SMOOTHING_PASS_COUNT = 6;
/** The pull of a local shade towards the palette colour, relative to a fully visible neighbourhood. */
const PALETTE_WEIGHT = 0.1;
/** Shades spread within an area, and almost not at all into the next one. */
const AREA_BORDER_WEIGHT = 0.02;
/** A highlight is not continued. */
const MAX_SHADE = 1.3;
/** The local shade fades out between these normals, so that an underside is plain. */
const SHADED_NORMAL_Y = -0.5;
const UNSHADED_NORMAL_Y = -0.9;

export interface HiddenFill {
  /** Per surfel, its area of plain colour, as an index into the build's palette. */
  entries: Uint8Array;
  /** sRGB in 0..255 per surfel. */
  colors: Float32Array;
}

/** Returns per surfel the brightness of the nearby references relative to their palette colour. */
function measureLocalShade(
  graph: SurfelGraph,
  palette: Vector3[],
  entries: Uint8Array,
  isReference: Uint8Array,
  colors: Float32Array
): Float32Array {
  // Per surfel, the logarithm of that ratio, and a weight.
  const samples = new Float32Array(2 * entries.length);
  entries.forEach((entry, surfel) => {
    if (!isReference[surfel]) return;
    samples[2 * surfel] = Math.log(
      (sumValues(readVector(colors, surfel)) + 1) / (sumValues(palette[entry]) + 1)
    );
    samples[2 * surfel + 1] = 1;
  });
  const linkWeights = mapLinks(graph, (surfel, neighbor) =>
    entries[surfel] === entries[neighbor] ? 1 : AREA_BORDER_WEIGHT
  );
  const sums = extendValues(
    graph,
    smoothValues(graph, samples, SHADE_SMOOTHING_PASS_COUNT),
    isReference,
    linkWeights
  );
  return new Float32Array(entries.length).map((_, surfel) =>
    Math.exp(sums[2 * surfel] / (sums[2 * surfel + 1] + PALETTE_WEIGHT))
  );
}

/** Returns the better-scored half of the colours: at a grazing angle, glossy bricks mirror the table. */
function listFrontalColors(scores: Float32Array, colors: Float32Array): Vector3[] {
  const [medianScore] = computeQuantiles(
    scores.filter((score) => score > 0),
    [0.5]
  );
  return [...scores.keys()]
    .filter((surfel) => scores[surfel] >= medianScore)
    .map((surfel) => readVector(colors, surfel));
}

/** Colours the hidden surfels in plain areas of the build's own brick colours. */
export function fillHiddenSurfels(
  surface: Surface,
  { labels, scores }: Pick<SourceMap, 'labels' | 'scores'>,
  colors: Float32Array
): HiddenFill {
  const palette = findPalette(listFrontalColors(scores, colors));
  const classifyColor = createColorClassifier(palette);
  const knownEntries = labels.map((_, surfel) =>
    scores[surfel] === 0 ? NO_PALETTE_ENTRY : classifyColor(readVector(colors, surfel))
  );
  const entries = snapToBricks(
    surface,
    labels,
    continueColors(surface, labels, knownEntries, palette.length)
  );
  const isReference = knownEntries.map((entry, surfel) =>
    Number(labels[surfel] !== HIDDEN && entry === entries[surfel])
  );
  // Without the local shade, a patch would stand out in a shadow or a highlight.
  const shades = measureLocalShade(surface.graph, palette, entries, isReference, colors);
  const fillColors = new Float32Array(colors.length);
  entries.forEach((entry, surfel) => {
    const strength = computeRamp(
      surface.normals[3 * surfel + 1],
      UNSHADED_NORMAL_Y,
      SHADED_NORMAL_Y
    );
    const shade = Math.min(shades[surfel] ** strength, MAX_SHADE);
    writeVector(fillColors, surfel, scaleVector(palette[entry], shade));
  });
  return { entries, colors: fillColors };
}
