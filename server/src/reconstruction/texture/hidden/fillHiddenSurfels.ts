import { computeQuantiles, sumValues } from '../../math/statistics.js';
import { readVector, scaleVector, type Vector3, writeVector } from '../../math/vector.js';
import { createColorClassifier, findPalette, NO_PALETTE_ENTRY } from '../color/findPalette.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { continueColors } from './continueColors.js';
import { diffuseShades } from './diffuseShades.js';

/** A shade is a brightness relative to the palette colour. A highlight is not continued. */
const MAX_SHADE = 1.3;

export interface HiddenFill {
  /** Per surfel, its area of plain colour, as an index into the build's palette. */
  entries: Uint8Array;
  /** sRGB in 0..255 per hidden surfel. */
  colors: Float32Array;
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
  const entries = continueColors(surface, labels, knownEntries, palette.length);
  const shades = new Float32Array(surface.count).fill(1);
  entries.forEach((entry, surfel) => {
    if (labels[surfel] === HIDDEN || entry === NO_PALETTE_ENTRY) return;
    const shade = (sumValues(readVector(colors, surfel)) + 1) / (sumValues(palette[entry]) + 1);
    shades[surfel] = Math.min(shade, MAX_SHADE);
  });
  diffuseShades(surface.graph, labels, entries, shades);
  const fillColors = new Float32Array(colors.length);
  entries.forEach((entry, surfel) => {
    if (labels[surfel] !== HIDDEN) return;
    writeVector(fillColors, surfel, scaleVector(palette[entry], shades[surfel]));
  });
  return { entries, colors: fillColors };
}
