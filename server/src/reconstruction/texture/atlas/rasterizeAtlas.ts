import type { Vector2 } from '../../math/vector.js';
import { type Fragments, NO_TRIANGLE, rasterizeMesh } from '../../rendering/rasterizeMesh.js';
import type { Atlas } from './createAtlas.js';
import { getNextCorner, getTriangle } from './meshTopology.js';

/** Returns the length of a half-edge in UV units. */
export function measureEdge({ indices, uvs }: Atlas, edge: number): number {
  const start = 2 * indices[edge];
  const end = 2 * indices[getNextCorner(edge)];
  return Math.hypot(uvs[end] - uvs[start], uvs[end + 1] - uvs[start + 1]);
}

/** Returns u, v at `fraction` along a half-edge. */
export function interpolateEdge({ indices, uvs }: Atlas, edge: number, fraction: number): Vector2 {
  const start = 2 * indices[edge];
  const end = 2 * indices[getNextCorner(edge)];
  return [
    uvs[start] + fraction * (uvs[end] - uvs[start]),
    uvs[start + 1] + fraction * (uvs[end + 1] - uvs[start + 1]),
  ];
}

function coverEdge(atlas: Atlas, edge: number, texels: Fragments): void {
  const stepCount = Math.floor(measureEdge(atlas, edge) * texels.size) + 1;
  const cornerWeights = [0, 0, 0];
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    const [u, v] = interpolateEdge(atlas, edge, fraction);
    const texel = Math.floor(v * texels.size) * texels.size + Math.floor(u * texels.size);
    if (texels.triangles[texel] !== NO_TRIANGLE) continue;
    cornerWeights[edge % 3] = 1 - fraction;
    cornerWeights[(edge + 1) % 3] = fraction;
    texels.triangles[texel] = getTriangle(edge);
    texels.weights[2 * texel] = cornerWeights[1];
    texels.weights[2 * texel + 1] = cornerWeights[2];
  }
}

/** Maps texels to surface points. Chart borders are drawn too, so that a sliver has texels. */
export function rasterizeAtlas(atlas: Atlas, textureSize: number): Fragments {
  const positions = atlas.positions.map((_, index) =>
    index % 3 === 2 ? 1 : atlas.uvs[2 * Math.floor(index / 3) + (index % 3)] * textureSize
  );
  const texels = rasterizeMesh({ positions, indices: atlas.indices }, textureSize);
  for (const edges of atlas.borderEdges) {
    for (const edge of edges) coverEdge(atlas, edge, texels);
  }
  return texels;
}
