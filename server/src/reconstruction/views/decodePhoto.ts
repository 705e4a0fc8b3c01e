import sharp from 'sharp';

import type { ByteRaster } from '../raster/raster.js';
import { ReconstructionError } from '../ReconstructionError.js';
import type { InputPhoto, PhotoAngle } from '../types.js';

/** Larger photos are reduced: a 2048 px texture cannot hold their extra detail. */
const MAX_SIDE_PIXELS = 3072;

export interface Photo {
  angle: PhotoAngle;
  /** Upright, 3-channel sRGB. */
  pixels: ByteRaster;
}

export async function decodePhoto({ angle, image }: InputPhoto): Promise<Photo> {
  try {
    const { data, info } = await sharp(image)
      .autoOrient()
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      angle,
      pixels: { width: info.width, height: info.height, channelCount: info.channels, data },
    };
  } catch (cause) {
    throw new ReconstructionError(
      'reconstruction_failed',
      angle,
      `The ${angle} photo cannot be decoded; expected a complete JPEG, PNG or WebP file`,
      { cause }
    );
  }
}
