import type { Vector2 } from '../../math/vector.js';

/** The cells that a chart occupies within its bounding rectangle. */
export interface Footprint {
  width: number;
  height: number;
  /** Row-major; 1 for an occupied cell. */
  cells: Uint8Array;
}

/** Returns the index offset in the grid of each occupied cell from the footprint's origin. */
function listCellOffsets({ width, cells }: Footprint, gridSize: number): number[] {
  const offsets: number[] = [];
  for (let cell = 0; cell < cells.length; cell++) {
    if (cells[cell]) offsets.push(Math.floor(cell / width) * gridSize + (cell % width));
  }
  return offsets;
}

function findFreeOrigin(
  grid: Uint8Array,
  gridSize: number,
  footprint: Footprint,
  offsets: number[],
  firstOrigin: number
): number | null {
  // The cell that collided at one origin most often collides at the next one too.
  let lastCollision = offsets[0];
  for (let origin = firstOrigin; origin < (gridSize - footprint.height + 1) * gridSize; origin++) {
    if (grid[origin + lastCollision] || (origin % gridSize) + footprint.width > gridSize) continue;
    const collision = offsets.find((offset) => grid[origin + offset]);
    if (collision === undefined) return origin;
    lastCollision = collision;
  }
  return null;
}

/**
 * First-fit packing, largest first, so that small charts fill the holes of large ones.
 * Returns each footprint's column and row in a square grid, or null if they do not all fit.
 */
export function packFootprints(footprints: Footprint[], gridSize: number): Vector2[] | null {
  const grid = new Uint8Array(gridSize * gridSize);
  const origins = new Array<Vector2>(footprints.length);
  const lastOriginBySize = new Map<string, number>();
  const largestFirst = [...footprints.entries()].sort(
    ([, a], [, b]) => b.width + b.height - a.width - a.height
  );
  for (const [index, footprint] of largestFirst) {
    const offsets = listCellOffsets(footprint, gridSize);
    const size = `${footprint.width}x${footprint.height}`;
    const origin = findFreeOrigin(
      grid,
      gridSize,
      footprint,
      offsets,
      lastOriginBySize.get(size) ?? 0
    );
    if (origin === null) return null;
    for (const offset of offsets) grid[origin + offset] = 1;
    lastOriginBySize.set(size, origin);
    origins[index] = [origin % gridSize, Math.floor(origin / gridSize)];
  }
  return origins;
}
