/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeJpeg } from './encodeJpeg';

/** Holds (202, 54, 43) in Display P3, which is (220, 30, 30) in sRGB. */
const DISPLAY_P3_PATH = path.join(__dirname, '../../../test/fixtures/display-p3-red.png');

const createTransparentPng = () => Skia.Surface.Make(16, 8).makeImageSnapshot().encodeToBytes();

/** Rounds to a multiple of 5, which hides the error of JPEG compression. */
function readFirstColor({ bytes }) {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixel = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).readPixels(0, 0, info);
  return [...pixel.slice(0, 3)].map((channel) => Math.round(channel / 5) * 5);
}

test('writes a JPEG of the same size from a PNG', () => {
  const { bytes, width, height } = encodeJpeg(createTransparentPng());

  expect([...bytes.slice(0, 3), width, height]).toEqual([0xff, 0xd8, 0xff, 16, 8]);
});

test('turns transparent pixels white', () => {
  expect(readFirstColor(encodeJpeg(createTransparentPng()))).toEqual([255, 255, 255]);
});

test('keeps the colour of a Display P3 image', () => {
  const jpeg = encodeJpeg(new Uint8Array(readFileSync(DISPLAY_P3_PATH)));

  expect(readFirstColor(jpeg)).toEqual([220, 30, 30]);
});

test('throws for bytes that are not an image', () => {
  expect(() => encodeJpeg(new Uint8Array(4))).toThrow('Cannot decode encodedImage of 4 bytes');
});
