import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { writeUsdz } from '../../../src/reconstruction/modelFiles/writeUsdz.js';

const MODEL = {
  positions: new Float32Array([0, 0, 0, 0.1, 0, 0, 0, 0.1, 0]),
  indices: new Uint32Array([0, 1, 2]),
  normals: new Float32Array([0, 0, 1, 0, 0, 1, 0, 0, 1]),
  uvs: new Float32Array([0, 1, 1, 1, 0, 0.25]),
  baseColor: Buffer.from('base colour bytes'),
  normalMap: { image: Buffer.from('normal map bytes'), tangents: new Float32Array(12) },
};

function readLayer(usdz: Buffer) {
  return strFromU8(unzipSync(usdz)['model.usda']);
}

describe('writeUsdz', () => {
  it('stores the layer first, then its textures', () => {
    expect(Object.keys(unzipSync(writeUsdz(MODEL)))).toEqual([
      'model.usda',
      'textures/baseColor.jpg',
      'textures/normal.jpg',
    ]);
  });

  it('stores each file uncompressed at a multiple of 64 bytes', () => {
    const usdz = writeUsdz(MODEL);

    const offsets = ['#usda 1.0', 'base colour bytes', 'normal map bytes'].map((content) =>
      usdz.indexOf(content)
    );

    expect(offsets.map((offset) => offset % 64)).toEqual([0, 0, 0]);
  });

  it('moves the texture origin to the bottom left corner', () => {
    expect(readLayer(writeUsdz(MODEL))).toContain('primvars:st = [(0,0),(1,0),(0,0.75)]');
  });

  it('refers to no normal map when the model has none', () => {
    expect(readLayer(writeUsdz({ ...MODEL, normalMap: null }))).not.toMatch(
      /normal\.jpg|inputs:normal/
    );
  });
});
