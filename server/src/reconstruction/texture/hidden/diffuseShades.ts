import { HIDDEN } from '../sources/sourceMap.js';
import type { SurfelGraph } from '../surfels/surfelGraph.js';

/** A photo's shade reaches about the square root of this many surfels into a hidden area. */
const PASS_COUNT = 16;

/**
 * Diffuses the `shades` of visible surfels into nearby hidden ones of the same palette entry, in
 * place. Without this, a small hidden area would stand out in a shadow.
 */
export function diffuseShades(
  { offsets, neighbors }: SurfelGraph,
  labels: Uint8Array,
  entries: Uint8Array,
  shades: Float32Array
): void {
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (let surfel = 0; surfel < labels.length; surfel++) {
      if (labels[surfel] !== HIDDEN) continue;
      let sum = shades[surfel];
      let count = 1;
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        if (entries[neighbors[link]] !== entries[surfel]) continue;
        sum += shades[neighbors[link]];
        count++;
      }
      shades[surfel] = sum / count;
    }
  }
}
