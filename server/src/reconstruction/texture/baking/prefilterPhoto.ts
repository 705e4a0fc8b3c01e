import { projectPoint, transformProjection } from '../../math/projection.js';
import { crossVectors, getLength, readVector } from '../../math/vector.js';
import { openRaster } from '../../raster/openRaster.js';
import type { Layer } from './bakeLayers.js';

/** Beyond this, bilinear samples skip pixels and thin joints break up into dashes. */
const MAX_PIXELS_PER_TEXEL = 1.4;

/** Downscales a photo that is much finer at the model's origin than the texture. */
export async function prefilterPhoto(
  { pixels, projection }: Layer,
  texelsPerMeter: number
): Promise<Layer> {
  const opticalAxis = readVector(projection.slice(8), 0);
  const focalLength = getLength(crossVectors(readVector(projection, 0), opticalAxis));
  const [, , distance] = projectPoint(projection, [0, 0, 0]);
  const scale = (MAX_PIXELS_PER_TEXEL * texelsPerMeter * distance) / focalLength;
  if (scale >= 1) return { pixels, projection };

  const width = Math.ceil(pixels.width * scale);
  const height = Math.ceil(pixels.height * scale);
  const data = await openRaster(pixels).resize(width, height, { fit: 'fill' }).raw().toBuffer();
  return {
    pixels: { ...pixels, width, height, data },
    projection: transformProjection(
      projection,
      [width / pixels.width, height / pixels.height],
      [0, 0]
    ),
  };
}
