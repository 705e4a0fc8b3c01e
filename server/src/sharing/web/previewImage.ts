import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 630;
/** Fits the centred square to which some chat apps crop the image. */
const THUMBNAIL_SIZE = 560;
const WORDMARK_PATH = fileURLToPath(
  new URL('../../../public/images/wordmark.png', import.meta.url)
);

function createBackdropSvg(glowColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <pattern id="rings" width="44" height="44" patternUnits="userSpaceOnUse">
      <circle cx="28" cy="22" r="9" fill="none" stroke="#2F343F" stroke-width="2"/>
    </pattern>
    <linearGradient id="fade" x2="0" y2="0.85">
      <stop stop-color="#141A26" stop-opacity="0"/><stop offset="1" stop-color="#141A26"/>
    </linearGradient>
    <radialGradient id="glow" r="0.65">
      <stop stop-color="${glowColor}" stop-opacity="0.42"/>
      <stop offset="1" stop-color="${glowColor}" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="shadow">
      <stop stop-opacity="0.45"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#141A26"/>
    <rect width="100%" height="100%" fill="url(#rings)"/>
    <rect width="100%" height="100%" fill="url(#fade)"/>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <ellipse cx="50%" cy="82%" rx="24%" ry="12%" fill="url(#shadow)"/>
  </svg>`;
}

/** Returns the opaque JPEG for link previews: chat apps handle neither WebP nor alpha reliably. */
export async function renderPreviewImage(thumbnail: Buffer, glowColor: string): Promise<Buffer> {
  const resizedThumbnail = await sharp(thumbnail)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(Buffer.from(createBackdropSvg(glowColor)))
    .composite([{ input: resizedThumbnail }, { input: WORDMARK_PATH, gravity: 'southwest' }])
    .jpeg({ quality: 88 })
    .toBuffer();
}
