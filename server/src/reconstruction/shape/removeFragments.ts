import { labelComponents } from '../math/connectedComponents.js';
import { sumValues } from '../math/statistics.js';
import {
  getVoxelCoordinates,
  listAdjacentVoxels,
  listVoxels,
  selectVoxels,
  type Volume,
} from './volume.js';

/** Fractions of the solid's volume. Smaller parts are noise; larger ones are kept even if detached. */
const MIN_PART_FRACTION = 0.0003;
const MAX_FRAGMENT_FRACTION = 0.04;
/** A bridge crosses only voxels that the network is not sure are empty. */
const BRIDGE_LIMITS = { maxVoxelCount: 14, minLogit: -4.5 };
/** For a large part that does not touch the table: it must have a support, even through low logits. */
const SUPPORT_LIMITS = { maxVoxelCount: 28, minLogit: -9 };
const BRIDGE_LOGIT = 0.7;
/** A part this close to the lowest voxel of the main body stands on the table. */
const MAX_TABLE_GAP_VOXELS = 2;
const MIN_STANDING_FRACTION = 0.003;

/**
 * Leaves no floating fragment. A detached part is joined to the rest if a short bridge is plausible,
 * kept if it is large or stands on the table, and removed otherwise.
 */
export function removeFragments(volume: Volume): Volume {
  const { side } = volume;
  const parts = listParts(volume);
  const voxelCount = sumValues(parts.map((part) => part.length));
  const getBottom = (part: number[]): number =>
    part.reduce((bottom, voxel) => Math.min(bottom, getVoxelCoordinates(voxel, side)[1]), side);
  const tableHeight = getBottom(parts[0] ?? []);

  const logits = volume.logits.slice();
  const isKept = new Uint8Array(logits.length);
  for (const part of parts) {
    const fraction = part.length / voxelCount;
    const isMainBody = part === parts[0];
    const isLarge = fraction > MAX_FRAGMENT_FRACTION;
    const isStanding =
      fraction >= MIN_STANDING_FRACTION && getBottom(part) <= tableHeight + MAX_TABLE_GAP_VOXELS;
    const limits = isLarge && !isStanding ? SUPPORT_LIMITS : BRIDGE_LIMITS;
    const bridge =
      !isMainBody && fraction >= MIN_PART_FRACTION ? findBridge(volume, part, isKept, limits) : [];
    if (isMainBody || isStanding || isLarge || bridge.length > 0) {
      for (const voxel of part) isKept[voxel] = 1;
    } else {
      for (const voxel of part) if (!isKept[voxel]) logits[voxel] *= -1;
    }
    for (const voxel of bridge.flatMap((center) => [center, ...listAdjacentVoxels(center, side)])) {
      logits[voxel] = Math.max(logits[voxel], BRIDGE_LOGIT);
      isKept[voxel] = 1;
    }
  }
  return { side, logits };
}

/** Returns the voxels of each solid component, largest first. */
function listParts(volume: Volume): number[][] {
  const { labels, sizes } = labelComponents(selectVoxels(volume, 'solid'), volume.side);
  const parts = sizes.map((): number[] => []);
  for (const voxel of listVoxels(volume, 0)) parts[labels[voxel]].push(voxel);
  return parts.slice(1).sort((a, b) => b.length - a.length);
}

/** Breadth-first search for the shortest path from `part` to a kept voxel. Empty if there is none. */
function findBridge(
  { side, logits }: Volume,
  part: number[],
  isKept: Uint8Array,
  { maxVoxelCount, minLogit }: typeof BRIDGE_LIMITS
): number[] {
  const paths = new Map(part.map((voxel) => [voxel, [voxel]]));
  for (const [voxel, path] of paths) {
    if (isKept[voxel]) return path;
    if (path.length > maxVoxelCount + 1) continue;
    for (const neighbor of listAdjacentVoxels(voxel, side)) {
      if (logits[neighbor] > minLogit && !paths.has(neighbor))
        paths.set(neighbor, [...path, neighbor]);
    }
  }
  return [];
}
