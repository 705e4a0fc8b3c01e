import { labelComponents } from '../math/connectedComponents.js';
import { sumValues } from '../math/statistics.js';
import type { Volume } from './volume.js';

const MIN_COMPONENT_FRACTION = 0.002;

export function removeFragments({ side, logits }: Volume): Volume {
  const cells = new Uint8Array(logits.length);
  for (let voxel = 0; voxel < logits.length; voxel++) cells[voxel] = logits[voxel] > 0 ? 1 : 0;
  const { labels, sizes } = labelComponents(cells, side);
  const minSize = MIN_COMPONENT_FRACTION * sumValues(sizes);
  return {
    side,
    logits: logits.map((logit, voxel) =>
      logit > 0 && sizes[labels[voxel]] < minSize ? -logit : logit
    ),
  };
}
