import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { BoxGeometry } from 'three';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;

/** A 16x16 JPEG whose upper half is red and whose lower half is blue. */
export function createJpeg(): Uint8Array {
  const surface = Skia.Surface.Make(16, 16);
  if (!surface) {
    throw new Error('Skia.Surface.Make returned null');
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('#FF0000'));
  surface.getCanvas().clear(Skia.Color('#0000FF'));
  surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 16, 8), paint);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100);
}

function padToFourBytes(bytes: Buffer, paddingByte: number): Buffer {
  return Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, paddingByte)]);
}

function encodeUint32(...values: number[]): Buffer {
  return Buffer.from(new Uint32Array(values).buffer);
}

/** A textured box of 20 x 10 x 4 cm, laid out like the server's GLB files. */
export function createGlb({ image = createJpeg(), hasNormalMap = false } = {}): Uint8Array {
  const geometry = new BoxGeometry(0.2, 0.1, 0.04).translate(0, 0.05, 0);
  const arrays = [
    ...['position', 'normal', 'uv'].map((name) => geometry.getAttribute(name).array),
    new Uint16Array(geometry.getIndex()?.array ?? []),
    new Uint8Array(image),
  ];
  const sections = arrays.map((array) => padToFourBytes(Buffer.from(array.buffer), 0));
  const vertexAccessor = { componentType: FLOAT, count: 24, type: 'VEC3' };
  const document = {
    asset: { version: '2.0' },
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [
      {
        primitives: [
          { attributes: { POSITION: 0, NORMAL: 1, TEXCOORD_0: 2 }, indices: 3, material: 0 },
        ],
      },
    ],
    materials: [
      {
        pbrMetallicRoughness: { baseColorTexture: { index: 0 }, metallicFactor: 0 },
        normalTexture: hasNormalMap ? { index: 1 } : undefined,
      },
    ],
    textures: [{ source: 0 }, { source: 0 }],
    images: [{ bufferView: 4, mimeType: 'image/jpeg' }],
    accessors: [
      { ...vertexAccessor, bufferView: 0, min: [-0.1, 0, -0.02], max: [0.1, 0.1, 0.02] },
      { ...vertexAccessor, bufferView: 1 },
      { ...vertexAccessor, bufferView: 2, type: 'VEC2' },
      { bufferView: 3, componentType: UNSIGNED_SHORT, count: 36, type: 'SCALAR' },
    ],
    bufferViews: arrays.map(({ byteLength }, index) => ({
      buffer: 0,
      byteOffset: Buffer.concat(sections.slice(0, index)).length,
      byteLength,
    })),
    buffers: [{ byteLength: Buffer.concat(sections).length }],
  };

  const json = padToFourBytes(Buffer.from(JSON.stringify(document)), 0x20);
  const binary = Buffer.concat(sections);
  return Buffer.concat([
    Buffer.from('glTF'),
    encodeUint32(2, 28 + json.length + binary.length, json.length),
    Buffer.from('JSON'),
    json,
    encodeUint32(binary.length),
    Buffer.from('BIN\0'),
    binary,
  ]);
}
