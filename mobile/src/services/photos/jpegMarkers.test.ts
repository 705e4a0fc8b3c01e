import { hasEndMarker } from './jpegMarkers';

const HEADER_WITH_THUMBNAIL = [0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
const SCAN = [0xff, 0xda, 0, 2, 0x12, 0xff, 0x00, 0x34];
const END_MARKER = [0xff, 0xd9];

const createJpeg = (...parts) => new Uint8Array([HEADER_WITH_THUMBNAIL, ...parts].flat());

test('finds the end marker of a complete file', () => {
  expect(hasEndMarker(createJpeg(SCAN, END_MARKER))).toBe(true);
});

test('finds an end marker that other data follows', () => {
  expect(hasEndMarker(createJpeg(SCAN, END_MARKER, [1, 2, 3]))).toBe(true);
});

test("ignores the thumbnail's end marker in a file that is cut off in its scan", () => {
  expect(hasEndMarker(createJpeg(SCAN))).toBe(false);
});

test('finds no end marker in a file that is cut off in its header', () => {
  expect(hasEndMarker(createJpeg([0xff, 0xdb, 0]))).toBe(false);
});
