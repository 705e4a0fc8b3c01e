import type { FrameView } from '../alignment/frame.js';
import type { NetworkRunner } from '../networks/networkRunner.js';
import { convertToPlanar } from '../networks/planarLayout.js';
import { MAP_SIZE } from '../networks/viewNetwork.js';
import type { Volume } from './volume.js';

const VOLUME_SIDE = 128;
/** Mask, depth, depth error, normal and colour. */
const MAP_CHANNEL_COUNT = 9;

/** With this many photos, they alone show the parts that are on one side only well enough to keep them. */
const MIN_BLEND_VIEW_COUNT = 3;
const REAL_VIEW_WEIGHT = 0.25;
const MAX_LOGIT_DECREASE = 1.2;

/** Predicts the occupancy of the cube -1..1 in the frame of the views. */
export async function predictShape(
  runNetwork: NetworkRunner,
  views: FrameView[],
  mirroredViews: FrameView[]
): Promise<Volume> {
  const volume = await runShapeNetwork(runNetwork, [...views, ...mirroredViews]);
  if (mirroredViews.length === 0 || views.length < MIN_BLEND_VIEW_COUNT) return volume;

  // The mirrored silhouettes would carve away a one-sided part, such as a driver or a roof load.
  const { logits: realLogits } = await runShapeNetwork(runNetwork, views);
  const { logits } = volume;
  for (let voxel = 0; voxel < logits.length; voxel++) {
    const blended = REAL_VIEW_WEIGHT * realLogits[voxel] + (1 - REAL_VIEW_WEIGHT) * logits[voxel];
    logits[voxel] = Math.max(blended, realLogits[voxel] - MAX_LOGIT_DECREASE);
  }
  return volume;
}

async function runShapeNetwork(runNetwork: NetworkRunner, views: FrameView[]): Promise<Volume> {
  const maps = views.flatMap((view) => [
    view.mask,
    view.depth,
    view.depthError,
    view.normal,
    view.color,
  ]);
  const outputs = await runNetwork('shape', {
    maps: {
      data: convertToPlanar(maps),
      dimensions: [views.length, MAP_CHANNEL_COUNT, MAP_SIZE, MAP_SIZE],
    },
    projections: {
      data: Float32Array.from(views.flatMap(({ projection }) => projection)),
      dimensions: [views.length, 3, 4],
    },
  });
  return { side: VOLUME_SIDE, logits: outputs.occupancy_logit };
}
