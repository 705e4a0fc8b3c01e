import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../shared/errors/ApiError.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_PIXEL_COUNT = 25_000_000;

export interface DecodedJpeg {
  /** Upright sRGB pixels without metadata. */
  image: Sharp;
  /** The upright size of the input, in pixels. */
  width: number;
  height: number;
}

/** Accepts any prefix of a JPEG file, so that the first chunk of an upload can be checked. */
export function assertJpegSignature(data: Buffer): void {
  const prefix = data.subarray(0, JPEG_SIGNATURE.length);
  if (!prefix.equals(JPEG_SIGNATURE.subarray(0, prefix.length))) {
    throw new ApiError('photo_format_unsupported', 'The file is not a JPEG');
  }
}

function throwDecodeError(error: Error): never {
  throw new ApiError('photo_unreadable', `The JPEG cannot be decoded: ${error.message}`);
}

/** Decodes the whole file and reduces it to at most `maxSide` pixels a side. It never enlarges. */
export async function decodeJpeg(data: Buffer, maxSide: number): Promise<DecodedJpeg> {
  if (data.length === 0) throw new ApiError('photo_unreadable', 'The file is empty');
  assertJpegSignature(data);
  // The pixel limit is checked below, for its own error code; `metadata` reads only the header.
  const input = sharp(data, { limitInputPixels: false });
  const { width, height } = (await input.metadata().catch(throwDecodeError)).autoOrient;
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('photo_too_large', `${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  const { data: pixels, info } = await input
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodeError);
  return { image: sharp(pixels, { raw: info }), width, height };
}
