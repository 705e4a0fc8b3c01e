import type { Projection } from '../../math/projection.js';
import type { ByteRaster } from '../../raster/raster.js';
import {
  type Fragments,
  interpolateAttribute,
  NO_TRIANGLE,
} from '../../rendering/rasterizeMesh.js';
import { sampleColor } from '../../rendering/sampleColor.js';
import type { Atlas } from '../atlas/createAtlas.js';
import { ATLAS_GRID_SIZE } from '../atlas/layOutCharts.js';
import { HIDDEN } from '../sources/selectSources.js';
import { getFirstTexel, NO_SURFEL, type Surfels } from '../surfels/createSurfels.js';

export interface Layer {
  image: ByteRaster;
  projection: Projection;
}

export function bakeLayers(
  atlas: Atlas,
  texels: Fragments,
  surfels: Surfels,
  labels: Uint8Array,
  gains: Float32Array,
  layers: Layer[]
): ByteRaster {
  const size = texels.size;
  const cellSize = size / ATLAS_GRID_SIZE;
  const output = new Uint8ClampedArray(3 * size * size);
  const kernel = new Float32Array(9 * cellSize * cellSize).map((_, index) => {
    const spline = (t: number, k: number): number =>
      [(1 - t) ** 2 / 2, 0.75 - (t - 0.5) ** 2, (t * t) / 2][k];
    const texel = Math.floor(index / 9);
    return (
      spline(((texel % cellSize) + 0.5) / cellSize, index % 3) *
      spline((Math.floor(texel / cellSize) + 0.5) / cellSize, Math.floor((index % 9) / 3))
    );
  });
  const point = new Float32Array(3),
    uv = new Float32Array(2),
    color = new Float32Array(3);
  surfels.cellSurfels.forEach((surfel, cell) => {
    if (surfel === NO_SURFEL) return;
    const groups: { label: number; taps: number[]; surfels: number[] }[] = [];
    for (let tap = 0; tap < 9; tap++) {
      const other =
        surfels.cellSurfels[cell + (Math.floor(tap / 3) - 1) * ATLAS_GRID_SIZE + (tap % 3) - 1] ??
        NO_SURFEL;
      if (other === NO_SURFEL || surfels.charts[other] !== surfels.charts[surfel]) continue;
      let group = groups.find(({ label }) => label === labels[other]);
      if (!group) groups.push((group = { label: labels[other], taps: [], surfels: [] }));
      group.taps.push(tap);
      group.surfels.push(other);
    }
    const first = getFirstTexel(cell, size);
    for (let index = 0; index < cellSize * cellSize; index++) {
      const texel = first + Math.floor(index / cellSize) * size + (index % cellSize);
      if (texels.triangles[texel] === NO_TRIANGLE) continue;
      interpolateAttribute(texels, texel, atlas.indices, atlas.positions, point);
      let red = 0,
        green = 0,
        blue = 0,
        total = 0;
      for (const group of groups) {
        let w = 0,
          r = 0,
          g = 0,
          b = 0;
        for (let k = 0; k < group.taps.length; k++) {
          const weight = kernel[9 * index + group.taps[k]],
            s = 3 * group.surfels[k];
          w += weight;
          r += weight * gains[s];
          g += weight * gains[s + 1];
          b += weight * gains[s + 2];
        }
        if (group.label === HIDDEN) {
          color[0] = color[1] = color[2] = 1;
        } else {
          const { image, projection: p } = layers[group.label];
          const depth = p[8] * point[0] + p[9] * point[1] + p[10] * point[2] + p[11];
          uv[0] =
            (p[0] * point[0] + p[1] * point[1] + p[2] * point[2] + p[3]) / (depth * image.width);
          uv[1] =
            (p[4] * point[0] + p[5] * point[1] + p[6] * point[2] + p[7]) / (depth * image.height);
          sampleColor(image, uv, color);
        }
        red += w * w * r * color[0];
        green += w * w * g * color[1];
        blue += w * w * b * color[2];
        total += w * w * w;
      }
      output[3 * texel] = red / total;
      output[3 * texel + 1] = green / total;
      output[3 * texel + 2] = blue / total;
    }
  });
  return { width: size, height: size, channelCount: 3, data: new Uint8Array(output.buffer) };
}
