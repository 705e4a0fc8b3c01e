import { transformVector, transposeMatrix } from '../math/matrix.js';
import { normalizeVector, type Vector3 } from '../math/vector.js';
import type { ByteRaster } from '../raster/raster.js';
import { sampleColor } from '../raster/sampleColor.js';
import { NORMAL_BIAS, type TexturedMesh } from '../texture/texturedMesh.js';
import { frameMesh, type Viewpoint } from './frameMesh.js';
import { interpolateAttribute, NO_TRIANGLE, rasterizeMesh } from './rasterizeMesh.js';

// The app viewer's lights, as factors on linear colour. They are soft and sum to about 1 on a face
// turned to the camera, because the texture already holds the photos' lighting.
const SKY_INTENSITY = 0.85;
const GROUND_INTENSITY = 0.55;
const KEY_INTENSITY = 0.35;
/** In the camera's axes: right, up, towards the camera. */
const KEY_DIRECTION = normalizeVector([-0.4, 0.6, 0.7]);
const DISPLAY_GAMMA = 2.2;
const GAMMA_TABLE_RESOLUTION = 1024;
/** The factor on sRGB colour for linear factors from 0 to 2. A power per pixel is much slower. */
const GAMMA_TABLE = new Float32Array(2 * GAMMA_TABLE_RESOLUTION).map(
  (_, index) => (index / GAMMA_TABLE_RESOLUTION) ** (1 / DISPLAY_GAMMA)
);

/** Returns the factor on sRGB colour for a `normal` of any length. */
function computeShading(normal: Float32Array, keyDirection: Vector3): number {
  const length =
    Math.sqrt(normal[0] * normal[0] + normal[1] * normal[1] + normal[2] * normal[2]) || 1;
  const skyFraction = (1 + normal[1] / length) / 2;
  const keyCosine =
    (normal[0] * keyDirection[0] + normal[1] * keyDirection[1] + normal[2] * keyDirection[2]) /
    length;
  const ambient = GROUND_INTENSITY + (SKY_INTENSITY - GROUND_INTENSITY) * skyFraction;
  const irradiance = ambient + KEY_INTENSITY * Math.max(keyCosine, 0);
  return GAMMA_TABLE[Math.floor(irradiance * GAMMA_TABLE_RESOLUTION)];
}

/** Replaces `normal` by the normal that a normal map's `texel` (0..255) encodes. */
function perturbNormal(normal: Float32Array, tangent: Float32Array, texel: Float32Array): void {
  const x = normal[0];
  const y = normal[1];
  const z = normal[2];
  const alongTangent = texel[0] - NORMAL_BIAS;
  const alongBitangent = (texel[1] - NORMAL_BIAS) * tangent[3];
  const alongNormal = texel[2] - NORMAL_BIAS;
  normal[0] =
    alongTangent * tangent[0] +
    alongBitangent * (y * tangent[2] - z * tangent[1]) +
    alongNormal * x;
  normal[1] =
    alongTangent * tangent[1] +
    alongBitangent * (z * tangent[0] - x * tangent[2]) +
    alongNormal * y;
  normal[2] =
    alongTangent * tangent[2] +
    alongBitangent * (x * tangent[1] - y * tangent[0]) +
    alongNormal * z;
}

/** Renders a square RGBA image with a transparent background, at one sample per pixel. */
export function renderModel(mesh: TexturedMesh, viewpoint: Viewpoint, size: number): ByteRaster {
  const { axes, projectedMesh } = frameMesh(mesh, viewpoint, size);
  const fragments = rasterizeMesh(projectedMesh, size);
  const keyDirection = transformVector(transposeMatrix(axes), KEY_DIRECTION);
  const pixels = new Uint8ClampedArray(4 * size * size);
  const uv = new Float32Array(2);
  const normal = new Float32Array(3);
  const tangent = new Float32Array(4);
  const texel = new Float32Array(3);
  const { indices, baseColor, normalMap } = mesh;
  for (let pixel = 0; pixel < size * size; pixel++) {
    if (fragments.triangles[pixel] === NO_TRIANGLE) continue;
    interpolateAttribute(fragments, pixel, indices, mesh.uvs, uv);
    interpolateAttribute(fragments, pixel, indices, mesh.normals, normal);
    if (normalMap) {
      interpolateAttribute(fragments, pixel, indices, normalMap.tangents, tangent);
      sampleColor(normalMap.image, uv, texel);
      perturbNormal(normal, tangent, texel);
    }
    const shading = computeShading(normal, keyDirection);
    sampleColor(baseColor, uv, texel);
    for (let channel = 0; channel < 3; channel++)
      pixels[4 * pixel + channel] = texel[channel] * shading;
    pixels[4 * pixel + 3] = 255;
  }
  return { width: size, height: size, channelCount: 4, data: new Uint8Array(pixels.buffer) };
}
