import sharp, { type Channels, type Sharp } from 'sharp';

import type { ByteRaster } from './raster.js';

/** Starts a sharp pipeline on a raster of 1 to 4 channels. */
export function openRaster({ width, height, channelCount, data }: ByteRaster): Sharp {
  return sharp(data, { raw: { width, height, channels: channelCount as Channels } });
}
