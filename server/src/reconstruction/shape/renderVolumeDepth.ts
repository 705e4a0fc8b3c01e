import type { FrameView } from '../alignment/frame.js';
import { transformVector, transposeMatrix } from '../math/matrix.js';
import { getLength, scaleVector, type Vector3 } from '../math/vector.js';
import { createFloatRaster, type FloatRaster } from '../raster/raster.js';
import { getPixelCoordinates, listMaskPixels } from '../views/mask.js';
import { convertGridToVoxel, sampleVolume, type Volume } from './volume.js';

/** Per mask pixel, the camera depth at which its ray enters the solid; 0 where it misses. */
export function renderVolumeDepth(volume: Volume, view: FrameView): FloatRaster {
  const { mask, tangent } = view;
  const cameraToGrid = transposeMatrix(view.frameToCamera);
  const origin = convertGridToVoxel(view.position, volume.side);
  const depth = createFloatRaster(mask.width, mask.height);
  for (const pixel of listMaskPixels(mask)) {
    const [u, v] = getPixelCoordinates(pixel, mask.width);
    const ray = transformVector(cameraToGrid, [u * tangent, v * tangent, 1]);
    depth.data[pixel] = marchRay(volume, origin, scaleVector(ray, volume.side / 2));
  }
  return depth;
}

/** Returns the lowest t at which `origin + t * direction`, in voxel coordinates, is solid, or 0. */
function marchRay(volume: Volume, origin: Vector3, direction: Vector3): number {
  let start = 0;
  let end = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const lower = -origin[axis] / direction[axis];
    const upper = (volume.side - 1 - origin[axis]) / direction[axis];
    start = Math.max(start, Math.min(lower, upper));
    end = Math.min(end, Math.max(lower, upper));
  }
  const step = 1 / getLength(direction);
  let previousLogit = -Infinity;
  for (let t = start + step / 2; t < end; t += step) {
    const logit = sampleVolume(
      volume,
      origin[0] + t * direction[0],
      origin[1] + t * direction[1],
      origin[2] + t * direction[2]
    );
    if (logit > 0) return t - (step * logit) / (logit - previousLogit);
    previousLogit = logit;
  }
  return 0;
}
