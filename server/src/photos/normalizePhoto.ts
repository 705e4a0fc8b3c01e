import { ApiError } from '../shared/errors/ApiError.js';
import { decodeJpeg } from './decodeJpeg.js';

const MIN_SHORT_SIDE_PX = 1024;
const MAX_LONG_SIDE_PX = 2048;
const SMALL_LONG_SIDE_PX = 480;
const MAX_ASPECT_RATIO = 2;
/** Above the app's 80, so that the second compression costs the texture little. */
const JPEG_QUALITY = 90;

export interface NormalizedPhoto {
  image: Buffer;
  smallImage: Buffer;
}

/** Returns upright sRGB JPEGs without metadata, or throws the reason for refusing the photo. */
export async function normalizePhoto(data: Buffer): Promise<NormalizedPhoto> {
  const { image, width, height } = await decodeJpeg(data, MAX_LONG_SIDE_PX);
  const shortSide = Math.min(width, height);
  if (Math.max(width, height) > shortSide * MAX_ASPECT_RATIO) {
    throw new ApiError('photo_too_wide', `${width}x${height} is wider than ${MAX_ASPECT_RATIO}:1`);
  }
  if (shortSide < MIN_SHORT_SIDE_PX) {
    throw new ApiError(
      'photo_too_small',
      `${width}x${height} has a side under ${MIN_SHORT_SIDE_PX} px`
    );
  }
  return {
    image: await image.clone().jpeg({ quality: JPEG_QUALITY }).toBuffer(),
    smallImage: await image
      .resize(SMALL_LONG_SIDE_PX, SMALL_LONG_SIDE_PX, { fit: 'inside' })
      .jpeg()
      .toBuffer(),
  };
}
