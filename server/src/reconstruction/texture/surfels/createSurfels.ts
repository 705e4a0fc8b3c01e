import { normalizeVector } from '../../math/vector.js';
import {
  type Fragments,
  interpolateAttribute,
  NO_TRIANGLE,
} from '../../rendering/rasterizeMesh.js';
import { ATLAS_GRID_SIZE, getCellSize, getFirstTexel } from '../atlas/atlasGrid.js';
import type { Atlas } from '../atlas/createAtlas.js';

export const NO_SURFEL = -1;

/**
 * Evenly spaced surface samples, one per used atlas cell. Photos are chosen and colours corrected
 * per surfel rather than per triangle, because one triangle of a simplified mesh can span a wall.
 */
export interface Surfels {
  count: number;
  positions: Float32Array;
  normals: Float32Array;
  /** Chart index per surfel. */
  charts: Int32Array;
  /** Per atlas cell, its surfel or `NO_SURFEL`. */
  cellSurfels: Int32Array;
}

/** Returns the index offsets of a cell's texels from its first, nearest to its centre first. */
function listTexelOffsets(textureSize: number): number[] {
  const cellSize = getCellSize(textureSize);
  const center = (cellSize - 1) / 2;
  return Array.from({ length: cellSize * cellSize }, (_, index) => ({
    x: index % cellSize,
    y: Math.floor(index / cellSize),
  }))
    .sort((a, b) => Math.hypot(a.x - center, a.y - center) - Math.hypot(b.x - center, b.y - center))
    .map(({ x, y }) => y * textureSize + x);
}

export function createSurfels(atlas: Atlas, texels: Fragments): Surfels {
  const texelOffsets = listTexelOffsets(texels.size);
  const cellSurfels = new Int32Array(ATLAS_GRID_SIZE * ATLAS_GRID_SIZE).fill(NO_SURFEL);
  const [positions, normals, charts]: number[][] = [[], [], []];
  const vector = new Float32Array(3);
  for (let cell = 0; cell < cellSurfels.length; cell++) {
    const firstTexel = getFirstTexel(cell, texels.size);
    const offset = texelOffsets.find(
      (candidate) => texels.triangles[firstTexel + candidate] !== NO_TRIANGLE
    );
    if (offset === undefined) continue;
    const texel = firstTexel + offset;
    cellSurfels[cell] = charts.length;
    charts.push(atlas.triangleCharts[texels.triangles[texel]]);
    interpolateAttribute(texels, texel, atlas.indices, atlas.positions, vector);
    positions.push(vector[0], vector[1], vector[2]);
    interpolateAttribute(texels, texel, atlas.indices, atlas.normals, vector);
    normals.push(...normalizeVector([vector[0], vector[1], vector[2]]));
  }
  return {
    count: charts.length,
    positions: new Float32Array(positions),
    normals: new Float32Array(normals),
    charts: new Int32Array(charts),
    cellSurfels,
  };
}
