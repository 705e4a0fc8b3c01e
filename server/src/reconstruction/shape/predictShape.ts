import type { FrameView } from '../alignment/frame.js';
import type { NetworkRunner } from '../networks/networkRunner.js';
import { convertToPlanar } from '../networks/planarLayout.js';

import { MAP_SIZE } from '../networks/viewNetwork.js';
import type { Volume } from './volume.js';

const VOLUME_SIDE = 128;
/** Mask, depth, depth error, normal and colour. */
const MAP_CHANNEL_COUNT = 9;

/** Runs the shape network on the cube -1..1 of the frame that `views` are in. */
export async function predictShape(runNetwork: NetworkRunner, views: FrameView[]): Promise<Volume> {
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
