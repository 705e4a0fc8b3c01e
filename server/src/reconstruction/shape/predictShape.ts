import { convertViewToFrame, type Frame } from '../alignment/frame.js';
import type { PosedView } from '../alignment/posedView.js';
import type { NetworkRunner } from '../networks/networkRunner.js';
import { convertToPlanar } from '../networks/planarLayout.js';

import { MAP_SIZE } from '../networks/viewNetwork.js';
import { downsampleRaster } from '../raster/filters.js';
import { mapRaster } from '../raster/raster.js';
import type { Volume } from './volume.js';

const VOLUME_SIDE = 128;
/** Mask, depth, depth error, normal and colour. */
const MAP_CHANNEL_COUNT = 9;

/** Runs the shape network on the cube -1..1 of `grid`. */
export async function predictShape(
  runNetwork: NetworkRunner,
  views: PosedView[],
  grid: Frame
): Promise<Volume> {
  const inputs = views.map((posedView) => {
    const { projection, mask, depth, depthError, normal } = convertViewToFrame(posedView, grid);
    const color = downsampleRaster(posedView.surface.view.image);
    return { projection, maps: [mask, depth, depthError, normal, color] };
  });
  const outputs = await runNetwork('shape', {
    maps: {
      data: convertToPlanar(inputs.flatMap(({ maps }) => maps)),
      dimensions: [views.length, MAP_CHANNEL_COUNT, MAP_SIZE, MAP_SIZE],
    },
    projections: {
      data: Float32Array.from(inputs.flatMap(({ projection }) => projection)),
      dimensions: [views.length, 3, 4],
    },
  });
  return { side: VOLUME_SIDE, logits: outputs.occupancy_logit };
}
