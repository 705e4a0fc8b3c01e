/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { readFileSync } from 'node:fs';

import { parseModel } from './parseModel';
import { createGlb } from '../../test/viewer/createGlb';

// React Native's Blob rejects binary parts, and a phone has no browser image decoding.
beforeAll(() => {
  globalThis.Blob = class {
    constructor() {
      throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
    }
  };
  delete globalThis.createImageBitmap;
  delete globalThis.Image;
  delete globalThis.document;
});

function getRoundedPixel(texture, x, y) {
  const offset = (y * texture.image.width + x) * 4;
  return [...texture.image.data.slice(offset, offset + 4)].map((value) => Math.round(value / 255));
}

test('decodes the embedded texture without binary Blobs or browser image decoding', async () => {
  const { map } = (await parseModel(createGlb())).mesh.material;

  expect([map.image.width, map.image.height]).toEqual([16, 16]);
  expect(getRoundedPixel(map, 8, 1)).toEqual([1, 0, 0, 1]);
  expect(getRoundedPixel(map, 8, 14)).toEqual([0, 0, 1, 1]);
});

test("loads the dev server's red brick, as the server's GLB writer generated it", async () => {
  const model = await parseModel(readFileSync(require.resolve('../../test/viewer/redBrick.glb')));

  expect(getRoundedPixel(model.mesh.material.map, 0, 0)).toEqual([1, 0, 0, 1]);
  expect(model.size.x).toBeCloseTo(0.16);
});

test('treats the base colour as sRGB and the normal map as linear data', async () => {
  const { material } = (await parseModel(createGlb({ hasNormalMap: true }))).mesh;

  expect([material.map.colorSpace, material.normalMap.colorSpace]).toEqual(['srgb', '']);
});

test('measures the model in metres', async () => {
  const model = await parseModel(createGlb());

  expect(model.size.toArray()).toEqual([0.2, 0.1, 0.04]);
  expect(model.radius).toBeCloseTo(0.1136, 4);
  expect(model.footprintRadius).toBeCloseTo(0.102, 4);
});

test('parses bytes that start inside a larger buffer', async () => {
  const bytes = new Uint8Array([1, 2, 3, 4, ...createGlb()]).subarray(4);

  expect((await parseModel(bytes)).size.x).toBe(0.2);
});

test('rejects a model whose texture is corrupt', async () => {
  const glb = createGlb({ image: new Uint8Array(12) });

  await expect(parseModel(glb)).rejects.toThrow('Cannot decode a texture of 12 bytes');
});

test('rejects a truncated file', async () => {
  await expect(parseModel(createGlb().subarray(0, 100))).rejects.toThrow();
});
