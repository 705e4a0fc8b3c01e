import type { CalibratedPhoto, CropMaps } from '../../buildGeometry.js';
import type { ByteRaster } from '../../raster/raster.js';
import { interpolateAttribute, NO_TRIANGLE } from '../../rendering/rasterizeMesh.js';
import { getMapProjection } from '../getMapProjection.js';
import { type MirrorPlane, mirrorProjection } from '../sources/mirrorPlane.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import { NORMAL_BIAS } from '../texturedMesh.js';
import { bakeLayers, type BakeTarget, type Layer } from './bakeLayers.js';
import { fillGutters } from './extendPixels.js';
import { measureGrooves } from './measureGrooves.js';

/** Keeps a normal in front of the surface. */
const MIN_OUTWARD_COMPONENT = 0.6;
/** Tilt per unit of groove depth. More makes joints sparkle under a glossy renderer. */
const GROOVE_SLOPE = 2.4;

/** Encodes a photo's predicted normals in the model frame. */
function createNormalLayer(crop: CropMaps, mirrorPlane: MirrorPlane | null): Layer {
  const { normal } = crop;
  const encoded = normal.data.map(
    (value, index) => NORMAL_BIAS * (1 + (index % 3 === mirrorPlane?.axis ? -value : value))
  );
  const pixelProjection = getMapProjection(crop, normal);
  return {
    pixels: { ...normal, data: new Uint8Array(encoded) },
    projection: mirrorPlane ? mirrorProjection(mirrorPlane, pixelProjection) : pixelProjection,
  };
}

/** Rewrites model-frame normals as tangent-space ones, in place, and tilts them into the grooves. */
function convertToTangentSpace(
  { data }: ByteRaster,
  { atlas, texels }: BakeTarget,
  grooveDepths: Float32Array
): void {
  const { size } = texels;
  const normal = new Float32Array(3);
  const tangent = new Float32Array(4);
  for (let texel = 0; texel < size * size; texel++) {
    if (texels.triangles[texel] === NO_TRIANGLE) continue;
    interpolateAttribute(texels, texel, atlas.indices, atlas.normals, normal);
    interpolateAttribute(texels, texel, atlas.indices, atlas.tangents, tangent);
    const isInterior = texel >= size && texel < size * (size - 1);
    let right = isInterior ? GROOVE_SLOPE * (grooveDepths[texel + 1] - grooveDepths[texel - 1]) : 0;
    let up = isInterior
      ? GROOVE_SLOPE * (grooveDepths[texel - size] - grooveDepths[texel + size])
      : 0;
    let outward = 0;
    for (let axis = 0; axis < 3; axis++) {
      const predicted = data[3 * texel + axis] / NORMAL_BIAS - 1;
      const second = (axis + 1) % 3;
      const third = (axis + 2) % 3;
      right += predicted * tangent[axis];
      up += predicted * (normal[second] * tangent[third] - normal[third] * tangent[second]);
      outward += predicted * normal[axis];
    }
    outward = Math.max(outward, MIN_OUTWARD_COMPONENT);
    const scale = NORMAL_BIAS / Math.sqrt(right * right + up * up + outward * outward);
    data[3 * texel] = Math.round(NORMAL_BIAS + right * scale);
    data[3 * texel + 1] = Math.round(NORMAL_BIAS + up * scale);
    data[3 * texel + 2] = Math.round(NORMAL_BIAS + outward * scale);
  }
}

/**
 * Bakes the relief that the mesh lacks. Studs and edges come from the normals predicted for the photo
 * that paints each region, so they line up with the colours; joints come from `baseColor`.
 */
export async function bakeNormalMap(
  target: BakeTarget,
  photos: CalibratedPhoto[],
  map: SourceMap,
  baseColor: ByteRaster
): Promise<ByteRaster> {
  const grooveDepths = await measureGrooves(baseColor, target.texels.size);
  const layers = map.sources.map(({ photoIndex, mirrorPlane }) =>
    createNormalLayer(photos[photoIndex].crop, mirrorPlane)
  );
  const gains = new Float32Array(map.colors.length);
  map.labels.forEach((label, surfel) => {
    gains.fill(label === HIDDEN ? NORMAL_BIAS : 1, 3 * surfel, 3 * surfel + 3);
  });
  const reflections = new Float32Array(map.reflections.length);
  const normalMap = bakeLayers(target, { ...map, gains, reflections }, layers);
  convertToTangentSpace(normalMap, target, grooveDepths);
  fillGutters(normalMap, target.texels);
  return normalMap;
}
