import { validateBytes } from 'gltf-validator';
import { PlaneGeometry, TorusKnotGeometry } from 'three';
import { describe, expect, it } from 'vitest';

import { computeBounds } from '../../../src/reconstruction/mesh/triangleMesh.js';
import { encodeModel } from '../../../src/reconstruction/modelFiles/encodeModel.js';
import { readGlb } from '../../../src/reconstruction/modelFiles/glb.js';
import { resizeModel } from '../../../src/reconstruction/modelFiles/resizeModel.js';
import {
  createCube,
  createImage,
  createTexturedMesh,
  matchValues,
  weldGeometries,
} from '../texture/sceneFactories.js';

const FLAT_NORMAL = [128, 128, 255] as const;

async function listValidatorMessages(glb: Buffer) {
  return (await validateBytes(new Uint8Array(glb))).issues.messages;
}

function encodeCube() {
  return encodeModel(createTexturedMesh(createCube(), FLAT_NORMAL), Infinity);
}

describe('encodeModel', () => {
  it.each([
    { name: 'a model without a normal map', createMesh: () => createTexturedMesh() },
    {
      name: 'a curved model with a normal map',
      createMesh: () =>
        createTexturedMesh(weldGeometries(new TorusKnotGeometry(0.05, 0.012)), FLAT_NORMAL),
    },
    {
      name: 'a model of 65,536 vertices',
      createMesh: () => createTexturedMesh(weldGeometries(new PlaneGeometry(0.1, 0.1, 255, 255))),
    },
  ])('writes a GLB that the Khronos validator accepts for $name', async ({ createMesh }) => {
    const { glb } = await encodeModel(createMesh(), Infinity);

    expect(await listValidatorMessages(glb)).toEqual([]);
  });

  it('uses no glTF extension', async () => {
    const { glb } = await encodeCube();

    expect((await validateBytes(new Uint8Array(glb))).info.extensionsUsed).toBeUndefined();
  });

  it('lowers the JPEG quality until the GLB fits maxGlbBytes', async () => {
    const baseColor = createImage(256, (x, y) => [(x * y) % 256, (x * 37) % 256, (y * 91) % 256]);
    const mesh = { ...createTexturedMesh(), baseColor };
    const maxGlbBytes = 0.7 * (await encodeModel(mesh, Infinity)).glb.length;

    const { glb } = await encodeModel(mesh, maxGlbBytes);

    expect(glb.length).toBeLessThanOrEqual(maxGlbBytes);
  });

  it('omits the normal map when no JPEG quality fits maxGlbBytes', async () => {
    const maxGlbBytes = (await encodeModel(createTexturedMesh(), Infinity)).glb.length;

    const { model } = await encodeModel(createTexturedMesh(createCube(), FLAT_NORMAL), maxGlbBytes);

    expect(model.normalMap).toBeNull();
  });

  it('rejects when the mesh alone exceeds maxGlbBytes', async () => {
    await expect(encodeModel(createTexturedMesh(), 100)).rejects.toThrow(
      'a mesh of 24 vertices exceeds maxGlbBytes 100'
    );
  });
});

describe('resizeModel', () => {
  it('scales the GLB and keeps it centred on y = 0', async () => {
    const { glb } = await resizeModel((await encodeCube()).glb, 2.5);

    expect(computeBounds((await readGlb(glb)).positions)).toEqual({
      min: matchValues([-0.125, 0, -0.125], 1e-6),
      max: matchValues([0.125, 0.25, 0.125], 1e-6),
    });
  });

  it('scales the USDZ', async () => {
    const { usdz } = await resizeModel((await encodeCube()).glb, 2.5);

    expect(usdz.toString('latin1')).toContain('(0.125,0.25,0.125)');
  });

  it('returns an identical GLB when scaleFactor is 1', async () => {
    const { glb } = await encodeCube();

    expect((await resizeModel(glb, 1)).glb).toEqual(glb);
  });

  it.each([0, -1, NaN, Infinity])('rejects a scaleFactor of %d', async (scaleFactor) => {
    await expect(resizeModel((await encodeCube()).glb, scaleFactor)).rejects.toThrow(RangeError);
  });
});
