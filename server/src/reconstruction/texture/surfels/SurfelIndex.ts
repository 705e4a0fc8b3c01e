import type { Vector3 } from '../../math/vector.js';
import { NO_SURFEL, type Surfels } from './createSurfels.js';

/** Cell coordinates wrap around at this power of two. */
const GRID_SIZE = 64;
const MIN_NORMAL_COSINE = 0.4;
const CELLS_PER_RADIUS = 1.5;

function getCell(x: number, y: number, z: number): number {
  const mask = GRID_SIZE - 1;
  return ((x & mask) * GRID_SIZE + (y & mask)) * GRID_SIZE + (z & mask);
}

/** A spatial hash for nearest-surfel queries within `radius` metres. */
export class SurfelIndex {
  /** A linked list of surfels per cell. */
  private readonly firstSurfels = new Int32Array(GRID_SIZE ** 3).fill(NO_SURFEL);
  private readonly nextSurfels: Int32Array;
  private readonly cellSize: number;

  constructor(
    private readonly surfels: Pick<Surfels, 'count' | 'positions' | 'normals'>,
    radius: number
  ) {
    this.cellSize = radius / CELLS_PER_RADIUS;
    const coordinates = surfels.positions.map((value) => Math.floor(value / this.cellSize));
    this.nextSurfels = new Int32Array(surfels.count);
    for (let surfel = 0; surfel < surfels.count; surfel++) {
      const cell = getCell(
        coordinates[3 * surfel],
        coordinates[3 * surfel + 1],
        coordinates[3 * surfel + 2]
      );
      this.nextSurfels[surfel] = this.firstSurfels[cell];
      this.firstSurfels[cell] = surfel;
    }
  }

  /** Returns the surfel nearest to `point` that faces roughly along `normal`, or `NO_SURFEL`. */
  findNearest(point: Vector3, normal: Vector3): number {
    // Most points lie on the surface, where the smallest block is enough.
    const nearest = this.searchBlock(point, normal, 2);
    return nearest === NO_SURFEL
      ? this.searchBlock(point, normal, 2 * CELLS_PER_RADIUS + 1)
      : nearest;
  }

  /** Searches the sphere around `point` that a block of `side` cells along each axis always holds. */
  private searchBlock(point: Vector3, normal: Vector3, side: number): number {
    const { cellSize, firstSurfels, nextSurfels } = this;
    const { positions, normals } = this.surfels;
    const radiusInCells = (side - 1) / 2;
    const firstX = Math.floor(point[0] / cellSize - radiusInCells);
    const firstY = Math.floor(point[1] / cellSize - radiusInCells);
    const firstZ = Math.floor(point[2] / cellSize - radiusInCells);
    let nearest = NO_SURFEL;
    let minSquaredDistance = radiusInCells * cellSize * radiusInCells * cellSize;
    for (let step = 0; step < side * side * side; step++) {
      const cell = getCell(
        firstX + Math.floor(step / (side * side)),
        firstY + (Math.floor(step / side) % side),
        firstZ + (step % side)
      );
      for (let surfel = firstSurfels[cell]; surfel !== NO_SURFEL; surfel = nextSurfels[surfel]) {
        const index = 3 * surfel;
        const deltaX = positions[index] - point[0];
        const deltaY = positions[index + 1] - point[1];
        const deltaZ = positions[index + 2] - point[2];
        const squaredDistance = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
        if (squaredDistance >= minSquaredDistance) continue;
        const cosine =
          normals[index] * normal[0] +
          normals[index + 1] * normal[1] +
          normals[index + 2] * normal[2];
        if (cosine < MIN_NORMAL_COSINE) continue;
        nearest = surfel;
        minSquaredDistance = squaredDistance;
      }
    }
    return nearest;
  }
}
