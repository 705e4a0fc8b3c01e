import {
  BoxGeometry,
  CylinderGeometry,
  DataTexture,
  Group,
  LatheGeometry,
  LinearFilter,
  LinearMipmapLinearFilter,
  Mesh,
  MeshLambertMaterial,
  MirroredRepeatWrapping,
  SRGBColorSpace,
  TorusGeometry,
  Vector2,
  Vector3,
} from 'three';

import { createContactShadow } from '~/viewer/contactShadow';

const GRAIN_RESOLUTION = 256;
const WOOD_COLOR = [206, 166, 120];

function createWoodTexture(): DataTexture {
  const pixels = new Uint8Array(GRAIN_RESOLUTION ** 2 * 4);
  for (let y = 0; y < GRAIN_RESOLUTION; y++) {
    for (let x = 0; x < GRAIN_RESOLUTION; x++) {
      const phase = y + 2.5 * Math.sin(x / 37 + y / 23) + Math.sin(x / 13 + y / 41);
      const brightness =
        0.94 +
        0.03 * Math.sin(phase / 7) +
        0.02 * Math.sin(phase / 1.7) +
        0.015 * Math.sin(phase * 1.9);
      const color = WOOD_COLOR.map((channel) => channel * brightness);
      pixels.set([...color, 255], (y * GRAIN_RESOLUTION + x) * 4);
    }
  }
  const texture = new DataTexture(pixels, GRAIN_RESOLUTION, GRAIN_RESOLUTION);
  texture.colorSpace = SRGBColorSpace;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.wrapS = MirroredRepeatWrapping;
  texture.wrapT = MirroredRepeatWrapping;
  texture.repeat.set(3, 3);
  texture.needsUpdate = true;
  return texture;
}

/** A mug 9.5 cm high, against which the model's size can be judged. */
function createMug(): Group {
  const material = new MeshLambertMaterial({ color: '#DDE6EA' });
  const profile = [
    new Vector2(0.038, 0),
    new Vector2(0.04, 0.095),
    new Vector2(0.036, 0.095),
    new Vector2(0.035, 0.07),
  ];
  const coffee = new CylinderGeometry(0.036, 0.036, 0.075, 32).translate(0, 0.0375, 0);
  return new Group().add(
    new Mesh(new LatheGeometry(profile, 32), material),
    new Mesh(
      new TorusGeometry(0.026, 0.005, 8, 16, Math.PI)
        .rotateZ(-Math.PI / 2)
        .translate(0.039, 0.05, 0),
      material
    ),
    new Mesh(coffee, new MeshLambertMaterial({ color: '#4A2C1A' })),
    createContactShadow(coffee, new Vector3(0.1, 0.095, 0.1))
  );
}

/** Lengths are in metres. The table's top is at y = 0 and reaches `halfDepth` along each z direction. */
export function createSimulatedRoom(halfDepth: number): Group {
  const table = new Mesh(
    new BoxGeometry(4 * halfDepth, 0.03, 2 * halfDepth).translate(0, -0.018, 0),
    new MeshLambertMaterial({ map: createWoodTexture() })
  );
  const mug = createMug();
  mug.position.set(0.22 * halfDepth, 0, -0.7 * halfDepth);
  return new Group().add(table, mug);
}
