import { describe, expect, it } from 'vitest';

import { scaleVector, type Vector3 } from '../../../src/reconstruction/math/vector.js';
import { textureMesh } from '../../../src/reconstruction/texture/textureMesh.js';
import {
  addReflection,
  BLUE,
  createBox,
  createCube,
  createPhoto,
  matchValues,
  readTexture,
  RED,
  TABLE_COLOR,
  weldGeometries,
  YELLOW,
} from './sceneFactories.js';

const SETTINGS = { textureSize: 1024, sharpeningAmount: 0, hasNormalMap: false };
const FRONT: Vector3 = [0, 0.05, 0.4];
const BACK: Vector3 = [0, 0.05, -0.4];
const LEFT: Vector3 = [-0.4, 0.05, 0];

function textureScene(
  cameraPositions: Vector3[],
  getColor: (point: Vector3, normal: Vector3) => Vector3,
  mesh = createCube()
) {
  const photos = cameraPositions.map((position) => createPhoto(mesh, position, getColor));
  return textureMesh({ mesh, photos }, SETTINGS);
}

describe('visible surfaces', () => {
  it('paints each face from the photo that shows it', async () => {
    const model = await textureScene([FRONT, BACK], ([, , z]) => (z > 0 ? RED : BLUE));

    expect(readTexture(model, [0, 0.05, 0.05])).toEqual(RED);
    expect(readTexture(model, [0, 0.05, -0.05])).toEqual(BLUE);
  });

  it('keeps a 2 mm stripe at full contrast when a second photo is misaligned', async () => {
    const mesh = createCube();
    const photos = [
      createPhoto(mesh, FRONT, ([x]) => (Math.abs(x) < 0.001 ? BLUE : RED)),
      createPhoto(mesh, [-0.25, 0.05, 0.3], ([x]) => (Math.abs(x - 0.005) < 0.001 ? BLUE : RED)),
    ];

    const model = await textureMesh({ mesh, photos }, SETTINGS);

    expect(readTexture(model, [0, 0.05, 0.05])).toEqual(matchValues(BLUE, 12));
    expect(readTexture(model, [0.005, 0.05, 0.05])).toEqual(matchValues(RED, 2));
  });

  it('paints a top from an oblique photo rather than from the top photo', async () => {
    const mesh = createCube();
    const photos = [
      createPhoto(mesh, [0, 0.35, 0.3], () => RED),
      { ...createPhoto(mesh, [0, 0.45, 0.01], () => BLUE), angle: 'top' as const },
    ];

    const model = await textureMesh({ mesh, photos }, SETTINGS);

    expect(readTexture(model, [0, 0.1, 0])).toEqual(RED);
  });

  it('does not paint a part onto the wall behind it', async () => {
    const mesh = weldGeometries(createBox(), createBox(0.02, 0.02, 0.01).translate(0, 0.04, 0.08));

    const model = await textureScene([FRONT], ([, , z]) => (z > 0.06 ? BLUE : RED), mesh);

    expect(readTexture(model, [0.004, 0.052, 0.05])).toEqual(matchValues(RED, 2));
  });

  it('lets no table colour in when the mesh is larger than the build', async () => {
    const photos = [createPhoto(weldGeometries(createBox(0.09, 0.095)), FRONT)];

    const { baseColor } = await textureMesh({ mesh: createCube(), photos }, SETTINGS);

    const greenValues = baseColor.data.filter((_, index) => index % 3 === 1);
    expect(greenValues.reduce((max, value) => Math.max(max, value))).toBeLessThan(40);
  });

  it('gives two faces of one colour the same brightness when their photos differ in exposure', async () => {
    const mesh = createCube();
    const photos = [
      createPhoto(mesh, [0, 0.3, 0.35], () => YELLOW),
      createPhoto(mesh, [0, 0.3, -0.35], () => scaleVector(YELLOW, 0.75)),
    ];

    const model = await textureMesh({ mesh, photos }, SETTINGS);

    expect(readTexture(model, [0, 0.05, -0.05])).toEqual(
      matchValues(readTexture(model, [0, 0.05, 0.05]), 8)
    );
  });

  it('removes most of the reflection of the table from a wall at a grazing angle', async () => {
    // The reflection raises the green from 20 to 113.
    const model = await textureScene([[0.16, 0.145, 0.365]], (_, normal) =>
      normal[0] > 0.9 ? addReflection(RED, TABLE_COLOR, 0.19) : RED
    );

    const [, green] = readTexture(model, [0.05, 0.05, 0]);
    expect(green).toBeLessThan(50);
  });

  it('rejects with reconstruction_failed when no photo shows the mesh', async () => {
    const photo = createPhoto(createCube(), FRONT);
    photo.crop.mask.data.fill(0);

    await expect(
      textureMesh({ mesh: createCube(), photos: [photo] }, SETTINGS)
    ).rejects.toMatchObject({ code: 'reconstruction_failed' });
  });
});

describe('hidden surfaces', () => {
  const paintLeftWindow = ([, y, z]: Vector3, normal: Vector3) =>
    normal[0] < -0.9 && Math.abs(y - 0.05) < 0.02 && z > 0.01 && z < 0.04 ? BLUE : RED;

  it('mirrors the opposite wall of a symmetric build', async () => {
    const model = await textureScene([FRONT, BACK, LEFT], paintLeftWindow);

    expect(readTexture(model, [0.05, 0.05, 0.025])).toEqual(BLUE);
    expect(readTexture(model, [0.05, 0.05, -0.025])).toEqual(RED);
  });

  it('does not mirror a wall that an oblique photo shows in another colour', async () => {
    const mesh = createCube();
    // A black table leaves no reflection to remove.
    const photos = [[0.14, 0.05, 0.37] as const, LEFT].map((position) =>
      createPhoto(mesh, position, (_, normal) => (normal[0] < -0.9 ? BLUE : RED), [0, 0, 0])
    );

    const model = await textureMesh({ mesh, photos }, SETTINGS);

    expect(readTexture(model, [0.05, 0.05, 0])).toEqual(RED);
  });

  it('mirrors a wall of which an oblique photo shows only a thin line in another colour', async () => {
    const model = await textureScene([[0.16, 0.05, 0.37], LEFT], ([, y], normal) =>
      normal[0] > 0.9 && Math.abs(y - 0.05) < 0.0015 ? BLUE : RED
    );

    expect(readTexture(model, [0.05, 0.05, 0])).toEqual(RED);
  });

  it('continues the colour bands of the neighbouring walls when neither side is shown', async () => {
    const model = await textureScene([FRONT, BACK], ([, y]) => (y > 0.05 ? RED : BLUE));

    expect(readTexture(model, [0.05, 0.072, 0.008])).toEqual(matchValues(RED, 3));
    expect(readTexture(model, [0.05, 0.024, 0.008])).toEqual(matchValues(BLUE, 3));
  });

  it('draws a joint between the brick courses of a hidden wall', async () => {
    const model = await textureScene([FRONT, BACK], () => RED);

    const [jointRed] = readTexture(model, [0.05, 0.048, 0.008]);
    expect(jointRed).toBeLessThan(205);
  });

  it('gives the underside one colour when the walls have two', async () => {
    const model = await textureScene([FRONT, BACK], ([, , z]) => (z > 0 ? RED : BLUE));

    expect(readTexture(model, [0, 0, 0.04])).toEqual(
      matchValues(readTexture(model, [0, 0, -0.04]), 3)
    );
  });
});

describe('sharpening', () => {
  function textureSharpenedCube(getColor: (point: Vector3) => Vector3) {
    const mesh = createCube();
    const photos = [createPhoto(mesh, FRONT, getColor)];
    return textureMesh({ mesh, photos }, { ...SETTINGS, sharpeningAmount: 2 });
  }

  it('raises the contrast of a faint joint by more than half', async () => {
    const model = await textureSharpenedCube(([x]) =>
      Math.abs(x) < 0.0007 ? [210, 210, 210] : [230, 230, 230]
    );

    const [joint, brick] = [0, 0.02].map((x) => readTexture(model, [x, 0.05, 0.05])[0]);
    expect(brick - joint).toBeGreaterThan(30);
  });

  it('leaves no halo where the build meets the background', async () => {
    const model = await textureSharpenedCube(() => RED);

    expect(readTexture(model, [0.049, 0.05, 0.05])).toEqual(matchValues(RED, 2));
  });
});

describe('normal map', () => {
  async function readNormals(photo: ReturnType<typeof createPhoto>, points: Vector3[]) {
    const model = await textureMesh(
      { mesh: createCube(), photos: [photo] },
      { ...SETTINGS, hasNormalMap: true }
    );
    return points.map((point) => readTexture(model, point, model.normalMap?.image));
  }

  function createTiltedPhoto(normal: Vector3) {
    const photo = createPhoto(createCube(), FRONT);
    photo.crop.normal.data = photo.crop.normal.data.map((_, index) => normal[index % 3]);
    return photo;
  }

  it('is flat where the predicted normal is the mesh normal', async () => {
    const [texel] = await readNormals(createPhoto(createCube(), FRONT), [[0, 0.05, 0.05]]);

    expect(texel).toEqual(matchValues([127.5, 127.5, 255], 1));
  });

  it('encodes a predicted normal that tilts up and left as more green and less red', async () => {
    const [texel] = await readNormals(createTiltedPhoto([-0.36, 0.48, 0.8]), [[0, 0.05, 0.05]]);

    expect(texel).toEqual(matchValues([82, 189, 230], 2));
  });

  it('tilts the two sides of a dark joint towards each other', async () => {
    const photo = createPhoto(createCube(), FRONT, ([x]) =>
      x > 0 && x < 0.0007 ? [60, 50, 5] : YELLOW
    );

    const [left, right] = await readNormals(photo, [
      [0, 0.05, 0.05],
      [0.0007, 0.05, 0.05],
    ]);

    expect(left[0]).toBeGreaterThan(140);
    expect(right[0]).toBeLessThan(115);
  });
});
