import { readFileSync } from 'node:fs';

import { NodeIO } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { subtractVectors } from '../../src/reconstruction/math/vector.js';
import { computeBounds } from '../../src/reconstruction/mesh/triangleMesh.js';
import { reconstructModel } from '../../src/reconstruction/reconstructModel.js';
import type {
  InputPhoto,
  PhotoAngle,
  ReconstructionResult,
} from '../../src/reconstruction/types.js';

function readSample(name: string, angle: PhotoAngle): InputPhoto {
  return {
    angle,
    image: readFileSync(new URL(`../../dev/samples/${name}/${angle}.jpg`, import.meta.url)),
  };
}

const front = readSample('small-cottage', 'front');
const back = readSample('small-cottage', 'back');

describe('reconstructModel with two photos of a cottage and one of a car', () => {
  const stages: string[] = [];
  let result: ReconstructionResult;

  beforeAll(async () => {
    delete process.env.ORT_DISABLE_TELEMETRY;
    const photos = [readSample('fire-chief-car', 'left'), back, front];
    result = await reconstructModel({
      photos,
      quality: 'standard',
      onStage: (stage) => stages.push(stage),
    });
  }, 300_000);

  async function readPrimitive() {
    const document = await new NodeIO().readBinary(result.glb);
    return document.getRoot().listMeshes()[0].listPrimitives()[0];
  }

  it('reports the stages in order', () => {
    expect(stages).toEqual(['locating', 'shaping', 'texturing', 'finishing']);
  });

  it('leaves out the photo of the car', () => {
    expect(result.usedAngles).toEqual(['front', 'back']);
  });

  it('measures the cottage to within 1 cm', () => {
    const { width, height, depth } = result.dimensions;

    const errors = subtractVectors([width, height, depth], [0.128, 0.149, 0.176]);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.01);
  });

  it('writes a GLB that passes the Khronos validator', async () => {
    const { issues } = await validateBytes(new Uint8Array(result.glb));

    expect([issues.numErrors, issues.numWarnings]).toEqual([0, 0]);
  });

  it('centres the model and stands it on y = 0', async () => {
    const positions = (await readPrimitive()).getAttribute('POSITION')?.getArray() as Float32Array;

    const { min, max } = computeBounds(positions);
    expect([min[0] + max[0], min[1], min[2] + max[2]]).toEqual(
      new Array(3).fill(expect.closeTo(0, 5))
    );
  });

  it('stays within the standard triangle budget', async () => {
    expect((await readPrimitive()).getIndices()?.getCount()).toBeLessThanOrEqual(3 * 15_000);
  });

  it('switches off the telemetry of onnxruntime', () => {
    expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
  });
});

describe('reconstructModel with unusable input', () => {
  it('rejects with no_build_found when the front photo is a blank wall', async () => {
    const image = await sharp({
      create: { width: 1200, height: 1200, channels: 3, background: '#c8beb4' },
    })
      .jpeg()
      .toBuffer();

    await expect(
      reconstructModel({ photos: [{ angle: 'front', image }, back], quality: 'standard' })
    ).rejects.toMatchObject({ code: 'no_build_found', angle: 'front' });
  });

  it('rejects with build_out_of_frame when only one end of the build is in the photo', async () => {
    const sample = sharp(front.image);
    const { width, height } = await sample.metadata();
    const shift = Math.round(0.6 * width);
    const image = await sample
      .extract({ left: shift, top: 0, width: width - shift, height })
      .extend({ right: shift, background: '#c8beb4' })
      .toBuffer();

    await expect(
      reconstructModel({ photos: [{ angle: 'front', image }, back], quality: 'standard' })
    ).rejects.toMatchObject({ code: 'build_out_of_frame', angle: 'front' });
  });

  it('names both angles when the same photo is used twice', async () => {
    const photos = [front, back, { angle: 'top' as const, image: front.image }];

    await expect(reconstructModel({ photos, quality: 'standard' })).rejects.toMatchObject({
      code: 'reconstruction_failed',
      angle: 'top',
      message: expect.stringContaining('duplicates the front photo'),
    });
  });

  it('rejects with a RangeError when the back photo is missing', async () => {
    await expect(reconstructModel({ photos: [front], quality: 'standard' })).rejects.toThrow(
      RangeError
    );
  });
});
