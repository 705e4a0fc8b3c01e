const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const MARKER_BYTE_COUNT = 2;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** Skips the header segments, in which an EXIF thumbnail has an end marker of its own. */
function findScanOffset(bytes: Uint8Array): number {
  let offset = MARKER_BYTE_COUNT;
  for (;;) {
    const [prefix, marker, lengthHigh = 0, lengthLow = 0] = bytes.subarray(offset, offset + 4);
    // Padding ends the search early, which can only make a file count as complete.
    if (prefix !== MARKER_PREFIX || marker === MARKER_PREFIX || marker === START_OF_SCAN) {
      return offset;
    }
    offset += MARKER_BYTE_COUNT + lengthHigh * 256 + lengthLow;
  }
}

/** False for a truncated file. Data may follow the marker, such as the video of a motion photo. */
export function hasEndMarker(jpeg: Uint8Array): boolean {
  let offset = jpeg.indexOf(MARKER_PREFIX, findScanOffset(jpeg));
  while (offset !== -1 && jpeg[offset + 1] !== END_OF_IMAGE) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset !== -1;
}
