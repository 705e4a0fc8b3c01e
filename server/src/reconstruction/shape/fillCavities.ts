import { labelComponents } from '../math/connectedComponents.js';
import { selectVoxels, type Volume } from './volume.js';

const FILLED_LOGIT = 1;

/** Fills enclosed empty space, whose surface nobody can see but would take triangles and texture. */
export function fillCavities(volume: Volume): Volume {
  const { labels, sizes } = labelComponents(selectVoxels(volume, 'empty'), volume.side);
  const outsideLabel = sizes.indexOf(Math.max(...sizes));
  const logits = volume.logits.slice();
  for (let voxel = 0; voxel < logits.length; voxel++) {
    if (labels[voxel] !== 0 && labels[voxel] !== outsideLabel) logits[voxel] = FILLED_LOGIT;
  }
  return { ...volume, logits };
}
