import type { Projection } from '../../math/projection.js';
import type { ByteRaster } from '../../raster/raster.js';
import { sampleColor } from '../../raster/sampleColor.js';
import {
  type Fragments,
  interpolateAttribute,
  NO_TRIANGLE,
} from '../../rendering/rasterizeMesh.js';
import { getCellSize, getFirstTexel } from '../atlas/atlasGrid.js';
import type { Atlas } from '../atlas/createAtlas.js';
import { REFLECTION_SIZE, removeReflection } from '../color/reflection.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { CellBlend, GAIN, REFLECTION, type SurfelAttributes, WEIGHT } from './CellBlend.js';

/** A 3-channel image and the projection from the model frame to its pixels. */
export interface Layer {
  pixels: ByteRaster;
  projection: Projection;
}

export interface BakeTarget {
  atlas: Atlas;
  texels: Fragments;
  surface: Surface;
}

// Scratch buffers of the per-texel loop.
const point = new Float32Array(3);
const uv = new Float32Array(2);
const color = new Float32Array(3);
const reflection = new Float32Array(REFLECTION_SIZE);
const uvProjection = new Float64Array(12);

/** Writes to `uvProjection` the projection to the uv of `layer` with the displacement of `surfel`. */
function selectLayer(
  { pixels, projection }: Layer,
  displacements: Float32Array,
  surfel: number
): void {
  const sides = [pixels.width, pixels.height, 1];
  for (let row = 0; row < 3; row++) {
    let translation = projection[4 * row + 3];
    for (let axis = 0; axis < 3; axis++) {
      uvProjection[4 * row + axis] = projection[4 * row + axis] / sides[row];
      translation += projection[4 * row + axis] * displacements[3 * surfel + axis];
    }
    uvProjection[4 * row + 3] = translation / sides[row];
  }
}

/** Writes to `color` what the selected layer's `pixels` show at `point`. */
function sampleLayer(pixels: ByteRaster): void {
  const x = point[0];
  const y = point[1];
  const z = point[2];
  const scale =
    1 / (uvProjection[8] * x + uvProjection[9] * y + uvProjection[10] * z + uvProjection[11]);
  uv[0] =
    (uvProjection[0] * x + uvProjection[1] * y + uvProjection[2] * z + uvProjection[3]) * scale;
  uv[1] =
    (uvProjection[4] * x + uvProjection[5] * y + uvProjection[6] * z + uvProjection[7]) * scale;
  sampleColor(pixels, uv, color);
}

function removeBlendedReflection(blend: CellBlend, column: number): void {
  const inverseWeight = 1 / blend.getValue(WEIGHT, column);
  for (let offset = 0; offset < REFLECTION_SIZE; offset++) {
    reflection[offset] = blend.getValue(REFLECTION + offset, column) * inverseWeight;
  }
  removeReflection(color, reflection, 0);
}

/** Adds the selected label's weighted red, green, blue and weight to `sums` for each texel of a cell. */
function accumulateLayer(
  { atlas, texels }: BakeTarget,
  firstTexel: number,
  blend: CellBlend,
  layer: Layer | undefined,
  sums: Float64Array
): void {
  const cellSize = getCellSize(texels.size);
  if (!layer) color.fill(1);
  for (let row = 0; row < cellSize; row++) {
    blend.selectRow(row);
    for (let column = 0; column < cellSize; column++) {
      const texel = firstTexel + row * texels.size + column;
      if (texels.triangles[texel] === NO_TRIANGLE) continue;
      if (layer) {
        interpolateAttribute(texels, texel, atlas.indices, atlas.positions, point);
        sampleLayer(layer.pixels);
        if (blend.getValue(REFLECTION, column) > 0) removeBlendedReflection(blend, column);
      }
      // Cubing the weight narrows the band in which two photos overlap and could ghost.
      const weight = blend.getValue(WEIGHT, column);
      const squaredWeight = weight * weight;
      const index = 4 * (row * cellSize + column);
      sums[index] += squaredWeight * blend.getValue(GAIN, column) * color[0];
      sums[index + 1] += squaredWeight * blend.getValue(GAIN + 1, column) * color[1];
      sums[index + 2] += squaredWeight * blend.getValue(GAIN + 2, column) * color[2];
      sums[index + 3] += squaredWeight * weight;
    }
  }
}

function writeCell(
  sums: Float64Array,
  firstTexel: number,
  size: number,
  output: Uint8ClampedArray
): void {
  const cellSize = getCellSize(size);
  for (let row = 0; row < cellSize; row++) {
    for (let column = 0; column < cellSize; column++) {
      const source = 4 * (row * cellSize + column);
      if (sums[source + 3] === 0) continue;
      const target = 3 * (firstTexel + row * size + column);
      const inverseWeight = 1 / sums[source + 3];
      output[target] = sums[source] * inverseWeight;
      output[target + 1] = sums[source + 1] * inverseWeight;
      output[target + 2] = sums[source + 2] * inverseWeight;
    }
  }
}

/**
 * Paints each chart texel with `layers[label]` times the gain, cross-fading where labels meet.
 * A label without a layer is painted with the gain alone.
 */
export function bakeLayers(
  target: BakeTarget,
  attributes: SurfelAttributes,
  layers: Layer[]
): ByteRaster {
  const { size } = target.texels;
  const cellSize = getCellSize(size);
  const blend = new CellBlend(target.surface, attributes, cellSize);
  const sums = new Float64Array(4 * cellSize * cellSize);
  const output = new Uint8ClampedArray(3 * size * size);
  target.surface.cellSurfels.forEach((surfel, cell) => {
    if (surfel === NO_SURFEL) return;
    const firstTexel = getFirstTexel(cell, size);
    sums.fill(0);
    for (const nearestSurfel of blend.selectCell(cell)) {
      const label = attributes.labels[nearestSurfel];
      const layer = layers.at(label);
      blend.selectLabel(label);
      if (layer) selectLayer(layer, attributes.displacements, nearestSurfel);
      accumulateLayer(target, firstTexel, blend, layer, sums);
    }
    writeCell(sums, firstTexel, size, output);
  });
  return { width: size, height: size, channelCount: 3, data: new Uint8Array(output.buffer) };
}
