import { computeRamp } from '../../math/scalar.js';
import { readVector, type Vector3 } from '../../math/vector.js';
import type { ByteRaster } from '../../raster/raster.js';
import { interpolateAttribute, NO_TRIANGLE } from '../../rendering/rasterizeMesh.js';
import { getCellSize, getFirstTexel } from '../atlas/atlasGrid.js';
import type { BakeTarget } from '../baking/bakeLayers.js';
import { findMainAxis } from '../findMainAxis.js';
import { HIDDEN } from '../sources/sourceMap.js';
import { NO_SURFEL } from '../surfels/createSurfels.js';
import { smoothValues } from '../surfels/surfelGraph.js';
import { measureJointDistance } from './brickPattern.js';

const JOINT_HALF_WIDTH_TEXELS = 1.5;
const JOINT_DARKENING = 0.3;
/** Joints fade in over a few surfels, so that a small patch within a photo gets none. */
const FADE_PASS_COUNT = 5;

/** Returns 1 for a flat wall or top, falling to 0 for a slope, a curve or an underside. */
function measureAxisAlignment([x, y, z]: Vector3): number {
  return computeRamp(Math.max(Math.abs(x), y, Math.abs(z)), 0.96, 0.99);
}

/** Draws faint joints on large hidden walls and tops, in place, so that they read as bricks. */
export function drawBrickJoints(
  { data }: ByteRaster,
  { atlas, texels, surface }: BakeTarget,
  labels: Uint8Array
): void {
  const isHidden = new Float32Array(labels).map((label) => Number(label === HIDDEN));
  const hiddenFractions = smoothValues(surface.graph, isHidden, FADE_PASS_COUNT);
  const halfWidth = JOINT_HALF_WIDTH_TEXELS / (atlas.uvsPerMeter * texels.size);
  const cellSize = getCellSize(texels.size);
  const point = new Float32Array(3);
  surface.cellSurfels.forEach((surfel, cell) => {
    if (surfel === NO_SURFEL || !isHidden[surfel]) return;
    const normal = readVector(surface.normals, surfel);
    const axis = findMainAxis(normal);
    const darkening =
      JOINT_DARKENING *
      computeRamp(hiddenFractions[surfel], 0.6, 0.85) *
      measureAxisAlignment(normal) *
      surface.flatness[surfel];
    if (darkening === 0) return;
    const firstTexel = getFirstTexel(cell, texels.size);
    for (let index = 0; index < cellSize * cellSize; index++) {
      const texel = firstTexel + Math.floor(index / cellSize) * texels.size + (index % cellSize);
      if (texels.triangles[texel] === NO_TRIANGLE) continue;
      interpolateAttribute(texels, texel, atlas.indices, atlas.positions, point);
      const factor = 1 - darkening * computeRamp(measureJointDistance(point, axis), halfWidth, 0);
      for (let channel = 0; channel < 3; channel++) data[3 * texel + channel] *= factor;
    }
  });
}
