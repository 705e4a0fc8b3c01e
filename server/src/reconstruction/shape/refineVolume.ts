import type { FrameView } from '../alignment/frame.js';
import { fillCavities } from './fillCavities.js';
import { fuseDepthDetail } from './fuseDepthDetail.js';
import { removeFragments } from './removeFragments.js';
import { restoreSilhouettes } from './restoreSilhouettes.js';
import type { Volume } from './volume.js';

/** Training weighted solid voxels more than empty ones, so the network's logits are this much too high. */
const LOGIT_BIAS = 0.6;

/** Corrects the shape network's output with the evidence of `views`, which are in the grid's frame. */
export function refineVolume(
  volume: Volume,
  views: FrameView[],
  mirroredViews: FrameView[]
): Volume {
  const logits = volume.logits.slice();
  for (let voxel = 0; voxel < logits.length; voxel++) logits[voxel] -= LOGIT_BIAS;
  const restored = restoreSilhouettes({ ...volume, logits }, views);
  return fillCavities(removeFragments(fuseDepthDetail(restored, [...views, ...mirroredViews])));
}
