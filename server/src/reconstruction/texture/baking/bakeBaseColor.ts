import type { CalibratedPhoto } from '../../buildGeometry.js';
import { readVector, writeVector } from '../../math/vector.js';
import type { ByteRaster } from '../../raster/raster.js';
import type { ColorCorrection } from '../color/correctColors.js';
import { drawBrickJoints } from '../hidden/drawBrickJoints.js';
import { fillHiddenSurfels } from '../hidden/fillHiddenSurfels.js';
import { mirrorProjection } from '../sources/mirrorPlane.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import { bakeLayers, type BakeTarget } from './bakeLayers.js';
import { fillGutters } from './extendPixels.js';
import { prefilterPhoto } from './prefilterPhoto.js';
import { removeBackground } from './removeBackground.js';
import { sharpenPhoto } from './sharpenPhoto.js';

export async function bakeBaseColor(
  target: BakeTarget,
  photos: CalibratedPhoto[],
  map: SourceMap,
  correction: ColorCorrection,
  sharpeningAmount: number
): Promise<ByteRaster> {
  const texelsPerMeter = target.atlas.uvsPerMeter * target.texels.size;
  const photoLayers = await Promise.all(
    photos.map(async (photo) => {
      const layer = removeBackground(await prefilterPhoto(photo, texelsPerMeter), photo.crop);
      return sharpenPhoto(layer, sharpeningAmount);
    })
  );
  const layers = map.sources.map(({ photoIndex, mirrorPlane }) => {
    const { pixels, projection } = photoLayers[photoIndex];
    return {
      pixels,
      projection: mirrorPlane ? mirrorProjection(mirrorPlane, projection) : projection,
    };
  });

  const fill = fillHiddenSurfels(target.surface, map, correction.colors);
  // Each plain colour is a label of its own, without a layer, so that its border is sharp.
  const labels = map.labels.slice();
  const gains = correction.gains.slice();
  map.labels.forEach((label, surfel) => {
    if (label !== HIDDEN) return;
    labels[surfel] = layers.length + fill.entries[surfel];
    writeVector(gains, surfel, readVector(fill.colors, surfel));
  });
  const baseColor = bakeLayers(target, { ...map, labels, gains }, layers);
  drawBrickJoints(baseColor, target, map.labels);
  fillGutters(baseColor, target.texels);
  return baseColor;
}
